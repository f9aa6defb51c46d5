import { zodResolver } from '@hookform/resolvers/zod';
import { saveResultsSchema } from '@tablemoot/schemas/results';
import { useForm } from 'react-hook-form';
import useFormSubmission from '../../hooks/useFormSubmission';
import { colors } from '../../styles/tokens';
import FormScreen from '../layout/FormScreen';
import SessionSummary from '../sessions/SessionSummary';
import Chip from '../ui/Chip';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import AttendeeResultField from './AttendeeResultField';
import DisputeList from './DisputeList';

const SHORTCUTS = [
  { result: 'win', label: 'Everyone won' },
  { result: 'loss', label: 'Everyone lost' },
  { result: 'unranked', label: 'Not ranked' },
];

/** `attendees` are the session's going attendees. */
export default function ResultsForm({ session, attendees, mutation, onSaved }) {
  const form = useForm({
    resolver: zodResolver(saveResultsSchema),
    defaultValues: {
      revision: session.resultsRevision,
      results: attendees.map(({ user, attended, result }) => ({ userId: user.id, attended: attended ?? true, result })),
    },
  });
  const submitForm = useFormSubmission({ form, mutation, onSaved });

  function setEveryResult(result) {
    form.getValues('results').forEach(({ attended }, index) => {
      form.setValue(`results.${index}.result`, attended ? result : null, { shouldDirty: true });
    });
    form.clearErrors('results');
  }

  return (
    <FormScreen
      title={session.isDisputed ? 'Correct results' : 'Record results'}
      submitLabel="Save results"
      onSubmit={submitForm}
      isSubmitting={mutation.isPending}
    >
      <Column gap="md">
        <SessionSummary session={session} />
        <DisputeList session={session} />
        <Row isWrapping>
          {SHORTCUTS.map(({ result, label }) => (
            <Chip key={result} label={label} onPress={() => setEveryResult(result)} />
          ))}
        </Row>
        {attendees.map(({ user }, index) => (
          <AttendeeResultField
            key={user.id}
            form={form}
            index={index}
            user={user}
            isViewer={user.id === session.hostUserId}
          />
        ))}
        <Typography variant="caption" color={colors.muted} align="center">
          Tap “Attended” to mark a no-show.{'\n'}Final when everyone confirms, or in 48 hours.
        </Typography>
      </Column>
    </FormScreen>
  );
}
