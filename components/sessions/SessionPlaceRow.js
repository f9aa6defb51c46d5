import { colors } from '../../styles/tokens';
import AddressRow from '../listings/AddressRow';
import ListRow from '../ui/ListRow';

export default function SessionPlaceRow({ session }) {
  if (!session.address) {
    return (
      <ListRow
        icon="lock"
        iconColor={colors.notice}
        title={`Private place in ${session.areaName}`}
        subtitle="The address shows once you’re going"
      />
    );
  }
  const isPrivate = session.placeKind === 'private';
  return (
    <AddressRow
      address={session.address}
      subtitle={isPrivate ? 'Only those going see this address' : session.areaName}
    />
  );
}
