import { getDefaultTimeRange } from '../../components/form/TimeRangeFields';
import SessionForm from '../../components/sessions/SessionForm';
import { useCreateSession } from '../../hooks/sessions/sessionMutations';
import useNow from '../../hooks/useNow';

const DEFAULT_VALUES = {
  gameName: '',
  gameType: 'board',
  visibility: 'public',
  maxSeats: 4,
  experienceLevel: 'any',
  description: '',
};

export default function HostSessionScreen({ navigation }) {
  const now = useNow();
  const createSession = useCreateSession();

  return (
    <SessionForm
      title="Host a session"
      submitLabel="Host session"
      defaultValues={{ ...DEFAULT_VALUES, ...getDefaultTimeRange(now) }}
      mutation={createSession}
      onSaved={(session) => navigation.replace('SessionDetail', { sessionId: session.id })}
    />
  );
}
