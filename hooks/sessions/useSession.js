import { useQuery } from '@tanstack/react-query';
import { getSession } from '../../services/api/sessions';

export const getSessionKey = (sessionId) => ['session', sessionId];

export default function useSession(sessionId) {
  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: () => getSession(sessionId),
    meta: { isPersisted: true },
  });
}
