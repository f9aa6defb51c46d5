import QueryScreen from '../../components/layout/QueryScreen';
import ResultsForm from '../../components/results/ResultsForm';
import { useSaveResults } from '../../hooks/results/resultMutations';
import useSession from '../../hooks/sessions/useSession';

export default function RecordResultsScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);
  const saveResults = useSaveResults(sessionId);

  function renderForm(session) {
    const attendees = session.attendees.filter(({ rsvp }) => rsvp === 'going');
    // The key resets the form when a refetch shows that the cached attendees or revision were outdated.
    const formKey = [session.resultsRevision, ...attendees.map(({ user }) => user.id)].join();
    return (
      <ResultsForm
        key={formKey}
        session={session}
        attendees={attendees}
        mutation={saveResults}
        onSaved={() => navigation.popTo('SessionDetail', { sessionId })}
      />
    );
  }

  return (
    <QueryScreen query={sessionQuery} title="Record results">
      {renderForm}
    </QueryScreen>
  );
}
