import QueryScreen from '../../components/layout/QueryScreen';
import SessionForm from '../../components/sessions/SessionForm';
import { useUpdateSession } from '../../hooks/sessions/sessionMutations';
import useSession from '../../hooks/sessions/useSession';

export default function EditSessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);
  const updateSession = useUpdateSession(sessionId);

  return (
    <QueryScreen query={sessionQuery} title="Edit session">
      {(session) => (
        <SessionForm
          title="Edit session"
          submitLabel="Save changes"
          defaultValues={session}
          mutation={updateSession}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
