import { renderNotification } from './renderNotification.js';

async function sendPush({ pushGateway, logger }, notification) {
  try {
    await pushGateway.send(notification.userId, notification);
  } catch (error) {
    logger.error(error, `Push failed for notification ${notification.id}`);
  }
}

/** Call after the commit. It does not wait for the gateway, so a slow or failing one cannot affect the request. */
export function deliverNotifications(context, rows) {
  const notifications = rows.filter((row) => row.recipientStatus === 'active').map(renderNotification);
  for (const notification of notifications) {
    context.realtime.emitToUsers([notification.userId], 'notification:new', notification);
    if (notification.shouldPresent) {
      sendPush(context, notification);
    }
  }
}
