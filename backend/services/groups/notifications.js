import { createNotification } from '../notifications/createNotification.js';

export function notifyAboutGroup(context, transaction, { group, ...notification }) {
  const target = { targetKind: 'group', targetId: group.id, subject: group.name };
  return createNotification(context, transaction, { ...target, ...notification });
}
