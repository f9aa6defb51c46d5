import { useApproveAttendee, useRemoveAttendee } from '../../hooks/sessions/sessionMutations';
import { colors } from '../../styles/tokens';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Section from '../ui/Section';
import UserRow from '../ui/UserRow';

/** The host's queue of players who asked to join. */
export default function JoinRequests({ session }) {
  const approveAttendee = useApproveAttendee(session.id);
  const removeAttendee = useRemoveAttendee(session.id);
  const users = session.attendees.filter(({ rsvp }) => rsvp === 'requested').map(({ user }) => user);
  if (!session.canManageAttendees || users.length === 0) {
    return null;
  }

  return (
    <Section title={`Asking to join · ${users.length}`}>
      <Card>
        {users.map((user) => (
          <UserRow
            key={user.id}
            user={user}
            actions={
              <>
                <IconButton
                  icon="close"
                  label={`Decline ${user.displayName}`}
                  color={colors.muted}
                  onPress={() => removeAttendee.mutate(user.id)}
                />
                <IconButton
                  icon="check"
                  label={`Approve ${user.displayName}`}
                  variant="primary"
                  onPress={() => approveAttendee.mutate(user.id)}
                />
              </>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
