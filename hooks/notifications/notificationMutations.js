import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { openNotificationTarget } from '../../navigation/notificationTargets';
import { markNotificationsRead } from '../../services/api/notifications';
import { NOTIFICATIONS_KEY, UNREAD_COUNT_KEY } from './notificationQueries';

/** `mutate` takes notification ids, or nothing for all of them. */
function useMarkRead({ showsOwnError, onSuccess }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids) => markNotificationsRead(ids),
    meta: { skipsInvalidation: true, showsOwnError },
    onSuccess({ unreadCount }) {
      queryClient.setQueryData(UNREAD_COUNT_KEY, unreadCount);
      onSuccess?.();
      return queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
    },
  });
}

export function useMarkAllRead() {
  const { notifications } = useDevice();
  return useMarkRead({ onSuccess: notifications.dismissAll });
}

/** Returns a function that opens a notification's target and marks it read. Offline it stays unread, with no error. */
export function useOpenNotification() {
  const { mutate } = useMarkRead({ showsOwnError: true });
  return function openNotification(notification) {
    openNotificationTarget(notification);
    if (notification.id && !notification.read) {
      mutate([notification.id]);
    }
  };
}
