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

const TITLE = 'Dispute results';

function DisputeForm({ session }) {
  const navigation = useNavigation();
  const disputeResults = useDisputeResults(session.id);
  const form = useForm({
    resolver: zodResolver(disputeResultsSchema),
    defaultValues: { revision: session.resultsRevision, reason: '' },
  });
  const submitForm = useFormSubmission({ form, mutation: disputeResults, onSaved: () => navigation.goBack() });

  return (
    <FormScreen title={TITLE} submitLabel="Send dispute" onSubmit={submitForm} isSubmitting={disputeResults.isPending}>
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
      <Banner
        icon="information"
        color={colors.info}
        message="The host can then correct the results, and the 48 hours start again."
      />
    </FormScreen>
  );
}

export default function DisputeResultsScreen({ route }) {
  const sessionQuery = useSession(route.params.sessionId);
  return (
    <QueryScreen query={sessionQuery} title={TITLE}>
      {(session) => <DisputeForm session={session} />}
    </QueryScreen>
  );
}
