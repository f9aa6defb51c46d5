import { getSessionGames } from '../../services/api/sessions';
import usePagedQuery from '../usePagedQuery';

export default function useSessionGames(sessionId) {
  return usePagedQuery({
    queryKey: ['sessionGames', sessionId],
    fetchPage: (cursor) => getSessionGames(sessionId, { cursor }),
    meta: { isPersisted: true },
  });
}
