import QueryScreen from '../../components/layout/QueryScreen';
import SessionForm from '../../components/sessions/SessionForm';
import hasFollowingDates from '../../components/sessions/hasFollowingDates';
import { getEditValues } from '../../components/sessions/sessionFormValues';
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
          isEditing
          hasScopeChoice={hasFollowingDates(session)}
          defaultValues={getEditValues(session)}
          mutation={updateSession}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
