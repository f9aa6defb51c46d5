import { createNotification } from '../notifications/createNotification.js';

export function notifyAboutEvent(context, transaction, { event, ...notification }) {
  const target = { targetKind: 'event', targetId: event.id, subject: event.title };
  return createNotification(context, transaction, { ...target, ...notification });
}
