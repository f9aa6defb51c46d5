import { useQuery } from '@tanstack/react-query';
import { listNotifications } from '../../services/api/notifications';
import usePagedQuery from '../usePagedQuery';

export const NOTIFICATIONS_KEY = ['notifications'];
export const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unreadCount'];

export function useNotifications() {
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    fetchPage: (cursor) => listNotifications({ cursor }),
    meta: { isPersisted: true },
  });
}

/** Undefined until it has loaded. */
export function useUnreadNotificationCount() {
  return useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: async () => (await listNotifications({ limit: 1 })).unreadCount,
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: true },
  }).data;
}
