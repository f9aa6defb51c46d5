import { getSchedule } from '../../services/api/schedule';
import usePagedQuery from '../usePagedQuery';

/** `view` is 'upcoming', 'invites' or 'past'. */
export default function useSchedule(view) {
  return usePagedQuery({
    queryKey: ['schedule', view],
    fetchPage: (cursor) => getSchedule({ view, cursor }),
    meta: { isPersisted: true },
  });
}
