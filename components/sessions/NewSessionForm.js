import { useNavigation } from '@react-navigation/native';
import { useCreateSession } from '../../hooks/sessions/sessionMutations';
import SessionForm from './SessionForm';

/** Creates a session and replaces the screen with its detail. */
export default function NewSessionForm({ defaultValues }) {
  const navigation = useNavigation();
  const createSession = useCreateSession();

  return (
    <SessionForm
      defaultValues={defaultValues}
      mutation={createSession}
      onSaved={(session) => navigation.replace('SessionDetail', { sessionId: session.id })}
    />
  );
}
