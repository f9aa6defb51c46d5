import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_CATEGORIES } from '../constants/notificationCategories';

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent. Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel(category) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(category, {
      name: NOTIFICATION_CATEGORIES[category].label,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** `key` is the request's identifier, so a repeat replaces the earlier notification. */
async function submitRequest({ id, key, category, title, body, targetKind, targetId }, trigger) {
  await createChannel(category);
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, sound: true, data: { id: id ?? null, targetKind, targetId } },
    trigger: { ...trigger, channelId: category },
  });
}

function toPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await Promise.all(Object.keys(NOTIFICATION_CATEGORIES).map(createChannel));
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  present: (notification) => submitRequest(notification),
  schedule: (reminder, date) =>
    submitRequest(reminder, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }),
  cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),

  /** The keys of the reminders that have not fired yet. */
  async listScheduledKeys() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async clearAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },

  /**
   * Calls `listener({id, targetKind, targetId})` once for each tap, starting with the one that launched the app.
   * `id` is null for a reminder that the device scheduled. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      if (response?.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
