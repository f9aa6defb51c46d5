import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import ListRow from '../ui/ListRow';

/** Opens the organiser's page. `organiserId` is null once the store or group is deleted. */
export default function OrganiserRow({ event: { organiserKind, organiserId, organiserName } }) {
  const navigation = useNavigation();
  const isStore = organiserKind === 'store';
  const openOrganiser = () =>
    isStore
      ? navigation.push('StorePage', { storeId: organiserId })
      : navigation.push('GroupPage', { groupId: organiserId });

  return (
    <ListRow
      icon={isStore ? 'storefront' : 'account-group'}
      iconColor={colors.info}
      title={organiserName}
      subtitle="Organiser"
      onPress={organiserId ? openOrganiser : undefined}
    />
  );
}
