import AsyncStorage from '@react-native-async-storage/async-storage';
import { getServerNow } from '../../state/clockStore';
import { getNotificationChanges } from '../api/notifications';
import { getCredentials } from '../credentials';

// Holds `{accountId, cursor, reminderKeys}`. `reminderKeys` are the reminders that are scheduled or have fired.
const STORAGE_KEY = 'tablemoot.notificationSync';
const MAX_FIRED_KEY_COUNT = 60;
const SIGNED_OUT_RESULT = { itemCount: 0, reminderCount: 0 };

let lastSync = Promise.resolve();
let queuedSync = null;

function saveState(state) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

/** Removes what another account left on the device. */
async function loadState(notifications, accountId) {
  const state = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (state && state.accountId === accountId) {
    return state;
  }
  if (state) {
    await notifications.clearAll();
    await AsyncStorage.removeItem(STORAGE_KEY);
  }
  return { accountId, reminderKeys: [] };
}

async function fetchPage(cursor) {
  try {
    return await getNotificationChanges(cursor);
  } catch (error) {
    // The server no longer accepts the cursor.
    if (error.status === 400) {
      return getNotificationChanges();
    }
    throw error;
  }
}

/** `remindAt` is in the server's time, and the system fires by the device's clock. */
function toDeviceTime(remindAt) {
  return new Date(Date.now() + (Date.parse(remindAt) - getServerNow().getTime()));
}

async function runSync({ notifications, isOnScreen }) {
  const accountId = getCredentials()?.accountId;
  const state = await loadState(notifications, accountId);
  if (!accountId) {
    return SIGNED_OUT_RESULT;
  }

  const { isGranted } = await notifications.getPermission();
  let page = { cursor: state.cursor, hasMore: true };
  let itemCount = 0;
  let pendingKeys;
  let firedKeys;

  while (page.hasMore) {
    page = await fetchPage(page.cursor);
    if (getCredentials()?.accountId !== accountId) {
      return SIGNED_OUT_RESULT;
    }
    // A reminder that is still pending when the server's copy arrives is late, so the copy replaces it.
    pendingKeys = await notifications.listScheduledKeys();
    firedKeys = state.reminderKeys.filter((key) => !pendingKeys.includes(key));
    for (const item of page.items) {
      if (isGranted && item.shouldPresent && !firedKeys.includes(item.key) && !isOnScreen?.(item)) {
        await notifications.present(item);
      }
    }
    itemCount += page.items.length;
    await saveState({ ...state, cursor: page.cursor });
  }

  const reminders = isGranted ? page.reminders : [];
  const upcomingKeys = reminders.map((reminder) => reminder.key);
  const isObsolete = (key) => !upcomingKeys.includes(key);
  await Promise.all(pendingKeys.filter(isObsolete).map((key) => notifications.cancel(key)));
  await Promise.all(reminders.map((reminder) => notifications.schedule(reminder, toDeviceTime(reminder.remindAt))));
  const reminderKeys = [...firedKeys.filter(isObsolete).slice(-MAX_FIRED_KEY_COUNT), ...upcomingKeys];
  await saveState({ accountId, cursor: page.cursor, reminderKeys });

  await notifications.setBadgeCount(page.unreadCount);
  return { itemCount, reminderCount: page.reminders.length };
}

/**
 * Makes the device match the signed-in account: presents each new notification once and replaces the scheduled
 * reminders. Signed out, it removes both. Runs never overlap, and calls made during a run share the next one.
 *
 * @param options.notifications The device's notifications adapter.
 * @param options.isOnScreen Optional. Returns true for a notification whose content the user already sees.
 * @returns `{itemCount, reminderCount}`: how many notifications were new, and how many reminders are upcoming.
 */
export function syncNotifications(options) {
  if (!queuedSync) {
    queuedSync = lastSync.then(() => {
      queuedSync = null;
      return runSync(options);
    });
    // The callers handle a failure; it must not block the next run.
    lastSync = queuedSync.catch(() => {});
  }
  return queuedSync;
}
