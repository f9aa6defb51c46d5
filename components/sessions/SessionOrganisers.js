import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import { formatCount, joinParts } from '../../utils/text';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import UserRow from '../ui/UserRow';

function formatHostStats({ played, attendanceRate }) {
  if (attendanceRate === null) {
    return 'No games recorded yet';
  }
  return joinParts(`${formatCount(played, 'game')} played`, `${attendanceRate}% attendance`);
}

/** The host and the linked group. */
export default function SessionOrganisers({ session }) {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <UserRow
        user={session.host}
        title={`Hosted by ${session.host.displayName}`}
        subtitle={formatHostStats(session.hostStats)}
      />
      {Boolean(session.groupName) && (
        <ListRow
          icon="account-group"
          iconColor={colors.info}
          title={session.groupName}
          subtitle="A session of this group"
          onPress={() => navigation.push('GroupPage', { groupId: session.groupId })}
        />
      )}
    </Column>
  );
}
