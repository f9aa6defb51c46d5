import { countUnreadNotifications, listNotificationRows, updateNotificationsRead } from '../../models/notifications.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';
import { timeCursorSchema } from '../../utils/timeCursor.js';
import { renderNotification } from './renderNotification.js';

export async function listNotifications({ database }, { userId, cursor, limit }) {
  const cursorValues = decodeCursor(cursor, timeCursorSchema);
  const [rows, unreadCount] = await Promise.all([
    listNotificationRows(database, { userId, cursorValues, rowLimit: limit + 1 }),
    countUnreadNotifications(database, userId),
  ]);
  const getCursorValues = ({ createdAt, id }) => [createdAt, id];
  return { ...buildPage(rows.map(renderNotification), { limit, getCursorValues }), unreadCount };
}

export async function markNotificationsRead({ database }, { userId, ids = null }) {
  await updateNotificationsRead(database, { userId, ids });
  return { unreadCount: await countUnreadNotifications(database, userId) };
}
