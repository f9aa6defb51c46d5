import { useJoinSession, useJoinWaitlist } from '../../hooks/sessions/sessionMutations';
import Button from '../ui/Button';

function getJoinLabel({ viewerRsvp, requiresApproval }) {
  if (viewerRsvp === 'invited') {
    return 'Accept';
  }
  return requiresApproval ? 'Ask to join' : 'Join';
}

/** Stays enabled when the session is full. After that refusal it offers the waitlist. */
export default function JoinButton({ session, ...buttonProps }) {
  const joinSession = useJoinSession(session.id);
  const joinWaitlist = useJoinWaitlist(session.id);
  const isWaitlistOffered = joinSession.error?.code === 'session_full' && session.canJoinWaitlist !== false;
  const mutation = isWaitlistOffered ? joinWaitlist : joinSession;

  return (
    <Button
      variant={isWaitlistOffered ? 'primary' : 'commit'}
      label={isWaitlistOffered ? 'Join the waitlist' : getJoinLabel(session)}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate()}
      {...buttonProps}
    />
  );
}
