import { useNavigation } from '@react-navigation/native';
import { useJoinSession, useLeaveSession } from '../../hooks/sessions/sessionMutations';
import { requestConfirmation } from '../../state/dialogStore';
import Footer from '../layout/Footer';
import Button from '../ui/Button';

function JoinButton({ session }) {
  const joinSession = useJoinSession(session.id);
  const isRequest = session.requiresApproval && session.viewerRsvp !== 'invited';

  return (
    <Button
      variant="commit"
      label={isRequest ? 'Ask to join' : 'Join'}
      isBusy={joinSession.isPending}
      onPress={() => joinSession.mutate()}
    />
  );
}

function LeaveButton({ session }) {
  const leaveSession = useLeaveSession(session.id);
  const isGoing = session.viewerRsvp === 'going';

  async function leave() {
    const dialog = {
      title: 'Leave this session?',
      message: 'Your seat goes back on offer.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep my seat',
      isDestructive: true,
    };
    if (!isGoing || (await requestConfirmation(dialog))) {
      leaveSession.mutate();
    }
  }

  return (
    <Button
      variant="secondary"
      label={isGoing ? 'Leave' : 'Withdraw request'}
      isBusy={leaveSession.isPending}
      onPress={leave}
    />
  );
}

function EditButton({ session }) {
  const navigation = useNavigation();
  return <Button label="Edit session" onPress={() => navigation.navigate('EditSession', { sessionId: session.id })} />;
}

/** The pinned button, which follows what the server says the viewer may do. */
export default function SessionFooter({ session }) {
  if (!session.canJoin && !session.canLeave && !session.canEdit) {
    return null;
  }
  return (
    <Footer>
      {session.canJoin && <JoinButton session={session} />}
      {session.canLeave && <LeaveButton session={session} />}
      {session.canEdit && <EditButton session={session} />}
    </Footer>
  );
}
