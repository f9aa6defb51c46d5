import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DESCRIPTION_LENGTH } from '@tablemoot/schemas/common';
import {
  changeScopeSchema,
  createSessionSchema,
  isApprovalRecommended,
  MAX_SEATS,
  MIN_SEATS,
} from '@tablemoot/schemas/sessions';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  CHANGE_SCOPE_OPTIONS,
  EXPERIENCE_OPTIONS,
  PLACE_KIND_OPTIONS,
  VISIBILITY_OPTIONS,
} from '../../constants/sessionOptions';
import useFormSubmission from '../../hooks/useFormSubmission';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import FormSection from '../form/FormSection';
import RadioGroup from '../form/RadioGroup';
import Stepper from '../form/Stepper';
import SwitchRow from '../form/SwitchRow';
import TextField from '../form/TextField';
import TimeRangeFields from '../form/TimeRangeFields';
import GameField from '../games/GameField';
import FormScreen from '../layout/FormScreen';
import AddressField from '../places/AddressField';
import GroupLinkSection from './GroupLinkSection';
import RecurrenceField from './RecurrenceField';
import StoreSelect from './StoreSelect';

const formSchema = createSessionSchema.safeExtend({ ...changeScopeSchema.shape, invitesGroup: z.boolean().optional() });

/** Follows the server's default until the host sets it. */
function ApprovalField({ form }) {
  const { field } = useController({ control: form.control, name: 'requiresApproval' });
  const [visibility, placeKind] = useWatch({ control: form.control, name: ['visibility', 'placeKind'] });
  return (
    <SwitchRow
      label="Approve each player"
      description="Players ask to join, and you decide"
      value={field.value ?? isApprovalRecommended({ visibility, placeKind })}
      onChange={field.onChange}
    />
  );
}

export default function SessionForm({ isEditing = false, hasScopeChoice = false, defaultValues, mutation, onSaved }) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const submitForm = useFormSubmission({ form, mutation, onSaved });
  const placeKind = useWatch({ control: form.control, name: 'placeKind' });

  return (
    <FormScreen
      title={isEditing ? 'Edit session' : 'Host a session'}
      submitLabel={isEditing ? 'Save changes' : 'Host session'}
      onSubmit={submitForm}
      isSubmitting={mutation.isPending}
    >
      {hasScopeChoice && (
        <FormSection title="Change">
          <FormField
            form={form}
            name="scope"
            input={RadioGroup}
            label="Dates to change"
            isLabelHidden
            options={CHANGE_SCOPE_OPTIONS}
          />
        </FormSection>
      )}
      <FormSection title="What">
        <GameField form={form} />
      </FormSection>
      <FormSection title="When">
        <TimeRangeFields form={form} />
        {!isEditing && <RecurrenceField form={form} />}
      </FormSection>
      <FormSection title="Where">
        <FormField
          form={form}
          name="placeKind"
          input={RadioGroup}
          label="Kind of place"
          isLabelHidden
          options={PLACE_KIND_OPTIONS}
        />
        {placeKind === 'store' && <FormField form={form} name="storeId" input={StoreSelect} label="Store" />}
        {['address', 'private'].includes(placeKind) && <AddressField form={form} />}
      </FormSection>
      <FormSection title="Who">
        <FormField
          form={form}
          name="visibility"
          input={RadioGroup}
          label="Who can see the session"
          options={VISIBILITY_OPTIONS}
        />
        <FormField
          form={form}
          name="maxSeats"
          input={Stepper}
          label="Seats"
          isLabelHidden
          description="Including yours"
          min={MIN_SEATS}
          max={MAX_SEATS}
        />
        <ApprovalField form={form} />
      </FormSection>
      <GroupLinkSection form={form} canInvite={!isEditing} />
      <FormSection title="Details">
        <FormField
          form={form}
          name="experienceLevel"
          input={ChipGroup}
          label="Experience"
          options={EXPERIENCE_OPTIONS}
        />
        <FormField
          form={form}
          name="description"
          input={TextField}
          label="Description"
          placeholder="Expansions, snacks, what to bring…"
          hint="Everyone who sees the session can read this."
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
