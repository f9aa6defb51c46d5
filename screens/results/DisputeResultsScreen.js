import { zodResolver } from '@hookform/resolvers/zod';
import { disputeResultsSchema, MAX_DISPUTE_REASON_LENGTH } from '@tablemoot/schemas/results';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import FormField from '../../components/form/FormField';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import SessionSummary from '../../components/sessions/SessionSummary';
import Banner from '../../components/ui/Banner';
import { useDisputeResults } from '../../hooks/results/resultMutations';
import useSession from '../../hooks/sessions/useSession';
import useFormSubmission from '../../hooks/useFormSubmission';
import { colors } from '../../styles/tokens';

const GUEST_TEXTS = {
  title: 'Dispute results',
  submitLabel: 'Send dispute',
  notice: 'The host can then correct the results, and the 48 hours start again.',
};

const HOST_TEXTS = {
  title: 'Fix a mistake',
  submitLabel: 'Reopen results',
  notice: 'You can then correct the results, and everyone confirms again.',
};

function DisputeForm({ session }) {
  const navigation = useNavigation();
  const disputeResults = useDisputeResults(session.id);
  const form = useForm({
    resolver: zodResolver(disputeResultsSchema),
    defaultValues: { revision: session.resultsRevision, reason: '' },
  });
  const submitForm = useFormSubmission({
    form,
    mutation: disputeResults,
    onSaved: () =>
      session.isHost ? navigation.replace('RecordResults', { sessionId: session.id }) : navigation.goBack(),
  });
  const { title, submitLabel, notice } = session.isHost ? HOST_TEXTS : GUEST_TEXTS;

  return (
    <FormScreen title={title} submitLabel={submitLabel} onSubmit={submitForm} isSubmitting={disputeResults.isPending}>
      <SessionSummary session={session} />
      <FormField
        form={form}
        name="reason"
        input={TextField}
        label="What’s wrong?"
        placeholder="We tied on points, so it was a draw."
        hint="Everyone who played can read this."
        maxLength={MAX_DISPUTE_REASON_LENGTH}
        multiline
      />
      <Banner icon="information" color={colors.info} message={notice} />
    </FormScreen>
  );
}

export default function DisputeResultsScreen({ route }) {
  const sessionQuery = useSession(route.params.sessionId);
  return (
    <QueryScreen query={sessionQuery} title={GUEST_TEXTS.title}>
      {(session) => <DisputeForm session={session} />}
    </QueryScreen>
  );
}
