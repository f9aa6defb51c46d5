import GroupForm from '../../components/groups/GroupForm';
import QueryScreen from '../../components/layout/QueryScreen';
import { useUpdateGroup } from '../../hooks/groups/groupMutations';
import useGroup from '../../hooks/groups/useGroup';

export default function EditGroupScreen({ navigation, route: { params } }) {
  const updateGroup = useUpdateGroup(params.groupId);

  return (
    <QueryScreen query={useGroup(params.groupId)} title="Edit group">
      {(group) => (
        <GroupForm
          title={`Edit ${group.kind}`}
          getSubmitLabel={() => 'Save changes'}
          defaultValues={group}
          mutation={updateGroup}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
