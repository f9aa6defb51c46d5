import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import AddressRow from '../listings/AddressRow';
import ListRow from '../ui/ListRow';

export default function SessionPlaceRow({ session }) {
  const navigation = useNavigation();

  if (!session.address) {
    return (
      <ListRow
        icon="lock"
        iconColor={colors.notice}
        title={`Private place in ${session.areaName}`}
        subtitle={
          session.viewerRsvp === 'going' ? 'The address is no longer stored' : 'The address shows once you’re going'
        }
      />
    );
  }
  if (session.storeName) {
    return (
      <AddressRow
        address={session.address}
        icon="storefront"
        title={session.storeName}
        titleColor={colors.link}
        subtitle={session.address}
        onPress={() => navigation.push('StorePage', { storeId: session.storeId })}
      />
    );
  }
  const isPrivate = session.placeKind === 'private';
  const areaName = session.address.endsWith(session.areaName) ? undefined : session.areaName;
  return <AddressRow address={session.address} subtitle={isPrivate ? 'Only those going see this address' : areaName} />;
}
