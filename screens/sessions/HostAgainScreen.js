import QueryScreen from '../../components/layout/QueryScreen';
import NewSessionForm from '../../components/sessions/NewSessionForm';
import { getHostAgainValues } from '../../components/sessions/sessionFormValues';
import useSession from '../../hooks/sessions/useSession';
import useNow from '../../hooks/useNow';

export default function HostAgainScreen({ route }) {
  const now = useNow();
  const sessionQuery = useSession(route.params.sessionId);

  return (
    <QueryScreen query={sessionQuery} title="Host a session">
      {(session) => <NewSessionForm defaultValues={getHostAgainValues(session, now)} />}
    </QueryScreen>
  );
}
