import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { isConversationOnScreen } from '../../navigation/notificationTargets';
import { getCredentials } from '../../services/credentials';
import { syncNotifications } from '../../services/notifications/syncNotifications';
import { refreshScreens } from '../../services/queryClient';
import { subscribeToSocketEvents } from '../../services/socket';
import { NOTIFICATIONS_KEY } from './notificationQueries';

/**
 * Keeps the device's notifications and the screens current while the app runs. The sync is a query so that it also
 * repeats on a return to the foreground and after each mutation, any of which can add or remove a reminder.
 */
export default function useNotificationSync() {
  const queryClient = useQueryClient();
  const { notifications } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['notificationSync'],
    queryFn: () => syncNotifications({ notifications, isOnScreen: isConversationOnScreen }),
    refetchOnWindowFocus: 'always',
    // Without data, a refetch joins the first request instead of starting another, and would miss its signal.
    initialData: { itemCount: 0, reminderCount: 0 },
    initialDataUpdatedAt: 0,
  });

  useEffect(() => {
    const refreshNotifications = () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });

    const listenersByEvent = {
      'push:signal': () => refetch(),
      // Chat updates its own screens. Any other kind can affect a detail, Plans, the map, friends or stats.
      'notification:new': ({ kind }) => (kind === 'message' ? refreshNotifications() : refreshScreens()),
      // Reading a conversation also marks its notification read.
      'message:read': ({ userId }) => userId === getCredentials()?.accountId && refreshNotifications(),
      // Socket.IO does not repeat the events that were sent while it was disconnected.
      async connect() {
        const result = await refetch();
        return result.data?.itemCount > 0 ? refreshScreens() : refreshNotifications();
      },
    };
    return subscribeToSocketEvents(listenersByEvent);
  }, [queryClient, refetch]);

  return { hasReminders: data.reminderCount > 0 };
}
