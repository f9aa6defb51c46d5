import { subscribeToAccount } from '../credentials';
import { syncNotifications } from './syncNotifications';

/** Removes the account's notifications and reminders from the device at sign-out. Returns a function that stops it. */
export function clearOnSignOut(notifications) {
  return subscribeToAccount((accountId) => {
    if (!accountId) {
      // After a failure, the next sync repeats the removal.
      syncNotifications({ notifications }).catch(() => {});
    }
  });
}
