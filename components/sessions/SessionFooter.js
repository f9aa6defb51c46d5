import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConfirmResults } from '../../hooks/results/resultMutations';
import { requestConfirmation } from '../../state/dialogStore';
import Footer from '../layout/Footer';
import Button from '../ui/Button';
import Row from '../ui/Row';
import JoinButton from './JoinButton';
import LeaveButton from './LeaveButton';

const WITHDRAW_DIALOG = {
  title: 'Withdraw your dispute?',
  message: 'This confirms the results as they are.',
  confirmLabel: 'Confirm results',
};

/** A button that opens the screen `routeName` for `session`. */
function ScreenButton({ session, routeName, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      style={styles.button}
      onPress={() => navigation.push(routeName, { sessionId: session.id })}
      {...buttonProps}
    />
  );
}

/** For a viewer who has disputed this revision, confirming withdraws the dispute. */
function ConfirmButton({ session }) {
  const confirmResults = useConfirmResults(session.id);
  const hasDisputed = !session.canDisputeResults;

  async function submitConfirmation() {
    if (!hasDisputed || (await requestConfirmation(WITHDRAW_DIALOG))) {
      confirmResults.mutate(session.resultsRevision);
    }
  }

  return (
    <Button
      variant={hasDisputed ? 'secondary' : 'commit'}
      label={hasDisputed ? 'Withdraw dispute' : 'Confirm results'}
      isBusy={confirmResults.isPending}
      onPress={submitConfirmation}
      style={styles.button}
    />
  );
}

function ChatButton({ session, variant }) {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="forum"
      label="Chat"
      onPress={() => navigation.push('Conversation', { conversationId: session.conversationId })}
      style={styles.button}
    />
  );
}

function FooterButtons({ session }) {
  const navigation = useNavigation();
  const hasEnded = session.status !== 'scheduled';

  function closeIfHidden({ isVisible }) {
    if (!isVisible) {
      navigation.goBack();
    }
  }

  if (session.canRecordResults) {
    const label = session.isDisputed ? 'Correct results' : 'Record results';
    return (
      <>
        <ChatButton session={session} variant="secondary" />
        <ScreenButton session={session} routeName="RecordResults" variant="commit" label={label} />
      </>
    );
  }
  if (session.canConfirmResults) {
    return (
      <>
        {session.canDisputeResults && <ScreenButton session={session} routeName="DisputeResults" label="Dispute" />}
        <ConfirmButton session={session} />
      </>
    );
  }
  return (
    <>
      {session.canLeave && <LeaveButton session={session} onLeft={closeIfHidden} style={styles.button} />}
      {session.canJoin && <JoinButton session={session} style={styles.button} />}
      {session.canEdit && <ScreenButton session={session} routeName="EditSession" label="Edit session" />}
      {session.isHost && hasEnded && <ScreenButton session={session} routeName="HostAgain" label="Host again" />}
      {Boolean(session.conversationId) && <ChatButton session={session} variant="primary" />}
    </>
  );
}

/** The pinned buttons, which follow what the server says the viewer may do. */
export default function SessionFooter({ session }) {
  if (!session.canJoin && !session.canLeave && session.viewerRsvp !== 'going') {
    return null;
  }
  return (
    <Footer>
      <Row isWrapping>
        <FooterButtons session={session} />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
