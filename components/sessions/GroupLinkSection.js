import { useWatch } from 'react-hook-form';
import useCommunities from '../../hooks/groups/useCommunities';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import FormSection from '../form/FormSection';
import SwitchRow from '../form/SwitchRow';

const NO_GROUP_OPTION = { value: null, label: 'No group' };

/** Edits the form's `groupId` and `invitesGroup`. Renders nothing for a user without groups. */
export default function GroupLinkSection({ form, canInvite }) {
  const { data: communities } = useCommunities();
  const groupId = useWatch({ control: form.control, name: 'groupId' });
  const groups = communities?.groups.filter(({ viewerState }) => viewerState === 'active') ?? [];
  const isOrganiser = groups.some(({ id, viewerRole }) => id === groupId && viewerRole === 'organiser');
  if (groups.length === 0) {
    return null;
  }

  return (
    <FormSection title="Group">
      <FormField
        form={form}
        name="groupId"
        input={ChipGroup}
        label="Group"
        isLabelHidden
        hint="Lists the session on the group’s page, for those who can see it."
        options={[NO_GROUP_OPTION, ...groups.map(({ id, name }) => ({ value: id, label: name }))]}
      />
      {canInvite && isOrganiser && (
        <FormField
          form={form}
          name="invitesGroup"
          input={SwitchRow}
          label="Invite all members"
          isLabelHidden
          description="An invitation holds no seat"
        />
      )}
    </FormSection>
  );
}
