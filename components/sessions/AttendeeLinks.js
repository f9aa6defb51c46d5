import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

function formatAttendeeCounts({ attendees, goingCount, waitlistCount }) {
  const invitedCount = attendees.filter(({ rsvp }) => rsvp === 'invited').length;
  return joinParts(
    `${goingCount} going`,
    invitedCount > 0 && `${invitedCount} invited`,
    waitlistCount > 0 && `${waitlistCount} waiting`,
  );
}

/** The screens that those going use to prepare a session. */
export default function AttendeeLinks({ session }) {
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.push(routeName, { sessionId: session.id });
  if (!session.canViewGames || session.status !== 'scheduled' || session.resultsSavedAt) {
    return null;
  }

  return (
    <Card>
      {session.canManageAttendees && (
        <ListRow
          icon="account-plus"
          iconColor={colors.success}
          title="Invite players"
          subtitle={session.canInviteGroup ? 'Friends, or the whole group' : 'Choose from your friends'}
          onPress={() => openScreen('InvitePlayers')}
        />
      )}
      {session.canManageAttendees && session.attendees.length > 1 && (
        <ListRow
          icon="account-cog"
          iconColor={colors.info}
          title="Manage players"
          subtitle={formatAttendeeCounts(session)}
          onPress={() => openScreen('ManageAttendees')}
        />
      )}
      <ListRow
        icon="bookshelf"
        iconColor={colors.link}
        title="What can we play?"
        subtitle="Everyone’s games in one list"
        onPress={() => openScreen('SessionGames')}
      />
    </Card>
  );
}
