import { upsertNotifications } from '../../models/notifications.js';
import { deliverNotifications } from './deliverNotifications.js';

/**
 * Notifies `userIds` in the transaction that causes it. Socket and push delivery follow the commit.
 *
 * @param notification.actorId The user who caused it, if any.
 * @param notification.subject The target's name. Like `detail`, it must hold no address and no user's name.
 * @param notification.key A repeat with the same key replaces the earlier row. Defaults to kind, target and actor.
 */
export async function createNotification(context, transaction, notification) {
  const { kind, targetId, actorId } = notification;
  const key = notification.key ?? [kind, targetId, actorId].join(':');
  const rows = await upsertNotifications(transaction, { ...notification, key, now: context.clock.getNow() });
  transaction.afterCommit(() => deliverNotifications(context, rows));
}
