import { useNavigation } from '@react-navigation/native';
import useCommunities from '../../hooks/groups/useCommunities';
import MenuButton from '../ui/MenuButton';

export default function CreateMenu() {
  const navigation = useNavigation();
  const { data: communities } = useCommunities();

  const actions = [
    { label: 'Host a session', icon: 'dice-multiple', onPress: () => navigation.navigate('HostSession') },
    { label: 'Create a group', icon: 'account-group', onPress: () => navigation.navigate('CreateGroup') },
    communities?.eventOrganisers.length > 0 && {
      label: 'Create an event',
      icon: 'trophy',
      onPress: () => navigation.navigate('CreateEvent'),
    },
  ];
  return <MenuButton title="Create" label="Create" icon="plus" variant="filled" actions={actions} />;
}
