import { colors } from '../../styles/tokens';
import ListRow from '../ui/ListRow';

export default function DisputeList({ session: { disputes, hostUserId } }) {
  return disputes.map(({ user, reason }) => (
    <ListRow
      key={user.id}
      icon="flag"
      iconColor={colors.danger}
      title={`${user.id === hostUserId ? 'Reopened' : 'Disputed'} by ${user.displayName}`}
      subtitle={reason}
    />
  ));
}
