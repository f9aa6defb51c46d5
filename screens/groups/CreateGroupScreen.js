import GroupForm from '../../components/groups/GroupForm';
import { useCreateGroup } from '../../hooks/groups/groupMutations';
import useOwnProfile from '../../hooks/profile/useOwnProfile';

const DEFAULT_VALUES = { name: '', kind: 'group', description: '', joinPolicy: 'open', gameTypes: [], gameNames: [] };

export default function CreateGroupScreen({ navigation }) {
  const { data: profile } = useOwnProfile();
  const createGroup = useCreateGroup();

  return (
    <GroupForm
      title="New group or club"
      getSubmitLabel={(kind) => `Create ${kind}`}
      defaultValues={{ ...DEFAULT_VALUES, lat: profile.homeLat, lng: profile.homeLng, areaName: profile.homeAreaName }}
      mutation={createGroup}
      onSaved={(group) => navigation.replace('GroupPage', { groupId: group.id })}
    />
  );
}
