import { useLeaveSession } from '../../hooks/sessions/sessionMutations';
import { requestConfirmation } from '../../state/dialogStore';
import Button from '../ui/Button';

const LABELS_BY_RSVP = {
  going: 'Leave',
  invited: 'Decline',
  requested: 'Withdraw request',
  waitlisted: 'Leave the waitlist',
};

/** The confirmation for `session`, or undefined when leaving loses nothing. */
function getDialog({ viewerRsvp, visibility }) {
  const isPrivate = visibility === 'private';
  const dialogsByRsvp = {
    going: {
      title: 'Leave this session?',
      message: isPrivate ? 'You’ll need a new invitation to come back.' : 'Your seat goes back on offer.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep my seat',
    },
    waitlisted: {
      title: 'Leave the waitlist?',
      message: 'You’ll lose your place in line.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep waiting',
    },
    invited: isPrivate
      ? { title: 'Decline the invitation?', message: 'You won’t see this session again.', confirmLabel: 'Decline' }
      : undefined,
  };
  return dialogsByRsvp[viewerRsvp];
}

/** Leaves, declines or withdraws, by the viewer's RSVP. `onLeft` gets the updated session. */
export default function LeaveButton({ session, onLeft, ...buttonProps }) {
  const leaveSession = useLeaveSession(session.id, { onSuccess: onLeft });

  async function confirmLeaving() {
    const dialog = getDialog(session);
    if (!dialog || (await requestConfirmation({ ...dialog, isDestructive: true }))) {
      leaveSession.mutate();
    }
  }

  return (
    <Button
      variant="secondary"
      label={LABELS_BY_RSVP[session.viewerRsvp]}
      isBusy={leaveSession.isPending}
      onPress={confirmLeaving}
      {...buttonProps}
    />
  );
}
