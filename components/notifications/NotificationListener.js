import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useOpenNotification } from '../../hooks/notifications/notificationMutations';
import { useUnreadNotificationCount } from '../../hooks/notifications/notificationQueries';
import useNotificationSync from '../../hooks/notifications/useNotificationSync';
import useReminderPrompt from '../../hooks/notifications/useReminderPrompt';

/** Connects the system's notifications to the app. Mount it once the navigator is ready to open a target. */
export default function NotificationListener() {
  const { notifications } = useDevice();
  const unreadCount = useUnreadNotificationCount();
  const handleTap = useEffectEvent(useOpenNotification());
  const { hasReminders } = useNotificationSync();
  useReminderPrompt(hasReminders);

  useEffect(() => notifications.subscribeToTaps((notification) => handleTap(notification)), [notifications]);

  useEffect(() => {
    if (unreadCount !== undefined) {
      notifications.setBadgeCount(unreadCount);
    }
  }, [notifications, unreadCount]);

  return null;
}
