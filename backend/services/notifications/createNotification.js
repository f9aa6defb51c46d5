import { upsertNotifications } from '../../models/notifications.js';

/**
 * Notifies `userIds` in the transaction that causes it.
 *
 * @param notification.actorId The user who caused it, if any.
 * @param notification.subject The target's name. Like `detail`, it must hold no address and no user's name.
 * @param notification.key A repeat with the same key replaces the earlier row. Defaults to kind, target and actor.
 */
export async function createNotification({ clock }, transaction, notification) {
  const { kind, targetId, actorId } = notification;
  const key = notification.key ?? [kind, targetId, actorId].join(':');
  await upsertNotifications(transaction, { ...notification, key, now: clock.getNow() });
}
