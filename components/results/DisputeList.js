import { colors } from '../../styles/tokens';
import ListRow from '../ui/ListRow';

export default function DisputeList({ disputes }) {
  return disputes.map(({ user, reason }) => (
    <ListRow
      key={user.id}
      icon="flag"
      iconColor={colors.danger}
      title={`Disputed by ${user.displayName}`}
      subtitle={reason}
    />
  ));
}
