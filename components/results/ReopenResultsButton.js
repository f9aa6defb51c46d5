import { useNavigation } from '@react-navigation/native';
import { useDisputeResults } from '../../hooks/results/resultMutations';
import { requestConfirmation } from '../../state/dialogStore';
import Button from '../ui/Button';

const REOPEN_REASON = 'The host is fixing a mistake';

const REOPEN_DIALOG = {
  title: 'Reopen the results?',
  message: 'You correct them, and everyone confirms again.',
  confirmLabel: 'Reopen results',
};

/** Saved results are editable only after a dispute, so the host disputes their own revision. */
export default function ReopenResultsButton({ session }) {
  const navigation = useNavigation();
  const disputeResults = useDisputeResults(session.id, {
    onSuccess: () => navigation.push('RecordResults', { sessionId: session.id }),
  });

  async function confirmReopening() {
    if (await requestConfirmation(REOPEN_DIALOG)) {
      disputeResults.mutate({ revision: session.resultsRevision, reason: REOPEN_REASON });
    }
  }

  return <Button variant="link" label="Fix a mistake" isBusy={disputeResults.isPending} onPress={confirmReopening} />;
}
