import { createNotification } from '../notifications/createNotification.js';

export function notifyAboutSession(context, transaction, { session, ...notification }) {
  return createNotification(context, transaction, {
    targetKind: 'session',
    targetId: session.id,
    subject: session.gameName,
    ...notification,
  });
}
