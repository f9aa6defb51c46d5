import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../adapters/database.js';
import { createNotification } from '../../services/notifications/createNotification.js';

export function buildNotification(player, overrides) {
  return {
    userIds: [player.id],
    kind: 'sessionChanged',
    targetKind: 'session',
    targetId: randomUUID(),
    subject: 'Azul',
    ...overrides,
  };
}

export function notifyPlayer({ context }, player, overrides) {
  return runInTransaction(context.database, (transaction) =>
    createNotification(context, transaction, buildNotification(player, overrides)),
  );
}

export async function listNotifications(player, query) {
  return (await player.get('/notifications', query)).body;
}

export async function syncNotifications(player, cursor) {
  return (await player.get('/notifications/sync', cursor && { cursor })).body;
}
