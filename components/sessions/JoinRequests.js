import { useApproveAttendee, useRemoveAttendee } from '../../hooks/sessions/sessionMutations';
import { requestConfirmation } from '../../state/dialogStore';
import JoinRequestRow from '../listings/JoinRequestRow';
import Card from '../ui/Card';
import Section from '../ui/Section';

/** The host's queue of players who asked to join. */
export default function JoinRequests({ session }) {
  const approveAttendee = useApproveAttendee(session.id);
  const removeAttendee = useRemoveAttendee(session.id);
  const users = session.attendees.filter(({ rsvp }) => rsvp === 'requested').map(({ user }) => user);
  if (!session.canManageAttendees || users.length === 0) {
    return null;
  }

  async function confirmDecline(user) {
    const dialog = {
      title: `Decline ${user.displayName}?`,
      message: 'They can’t ask again unless you invite them.',
      confirmLabel: 'Decline',
      isDestructive: true,
    };
    if (await requestConfirmation(dialog)) {
      removeAttendee.mutate(user.id);
    }
  }

  return (
    <Section title={`Asking to join · ${users.length}`}>
      <Card>
        {users.map((user) => (
          <JoinRequestRow
            key={user.id}
            user={user}
            isBusy={approveAttendee.isPending || removeAttendee.isPending}
            onApprove={() => approveAttendee.mutate(user.id)}
            onDecline={() => confirmDecline(user)}
          />
        ))}
      </Card>
    </Section>
  );
}
