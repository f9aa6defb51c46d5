import { listRegistrations } from '../../services/api/events';
import usePagedQuery from '../usePagedQuery';

export default function useRegistrations(eventId) {
  return usePagedQuery({
    queryKey: ['registrations', eventId],
    fetchPage: (cursor) => listRegistrations(eventId, { cursor }),
    meta: { isPersisted: true },
  });
}
