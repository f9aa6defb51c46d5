import { z } from 'zod';
import {
  countUnreadNotifications,
  getCurrentSnapshot,
  listNotificationRowsBetween,
} from '../../models/notifications.js';
import { decodeCursor } from '../../utils/pagination.js';
import { timeCursorSchema } from '../../utils/timeCursor.js';
import { listUpcomingReminders } from './reminders.js';
import { renderNotification } from './renderNotification.js';

const SYNC_PAGE_SIZE = 100;

/** In `xmin:xmax:xip,…` PostgreSQL requires xmin ≤ each xip < xmax, ascending, and bounds whose low 32 bits are not 0. */
function isSnapshotValid(snapshot) {
  const [xmin, xmax, ...activeIds] = snapshot.match(/\d+/g).map(Number);
  const ids = [xmin, ...activeIds, xmax];
  const areBoundsValid = [xmin, xmax].every((id) => id % 2 ** 32 !== 0);
  return areBoundsValid && !activeIds.includes(xmax) && ids.every((id, index) => index === 0 || ids[index - 1] <= id);
}

const snapshotSchema = z
  .string()
  .regex(/^\d{1,15}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/, { abort: true })
  .refine(isSnapshotValid);

// Timestamps and sequences are assigned before the commit, so a cursor made of either would skip a slow transaction.
// A snapshot names exactly the committed transactions. endSnapshot and position are set while more pages remain.
const syncCursorSchema = z.object({
  startSnapshot: snapshotSchema,
  endSnapshot: snapshotSchema.optional(),
  position: timeCursorSchema.optional(),
});

function encodeSyncCursor(syncCursor) {
  return Buffer.from(JSON.stringify(syncCursor)).toString('base64url');
}

async function listNewNotifications(database, { userId, cursor }) {
  const syncCursor = decodeCursor(cursor, syncCursorSchema);
  const endSnapshot = syncCursor?.endSnapshot ?? (await getCurrentSnapshot(database));
  const range = { startSnapshot: endSnapshot, ...syncCursor, endSnapshot };

  const rows = await listNotificationRowsBetween(database, { ...range, userId, rowLimit: SYNC_PAGE_SIZE + 1 });
  const items = rows.slice(0, SYNC_PAGE_SIZE).map(renderNotification);
  const hasMore = rows.length > SYNC_PAGE_SIZE;
  const nextCursor = hasMore
    ? { ...range, position: [items.at(-1).createdAt, items.at(-1).id] }
    : { startSnapshot: endSnapshot };
  return { items, hasMore, cursor: encodeSyncCursor(nextCursor) };
}

/** Without `cursor` there are no items, so that a new device does not present the user's history. */
export async function syncNotifications(context, { userId, cursor }) {
  const page = await listNewNotifications(context.database, { userId, cursor });
  const [unreadCount, reminders] = await Promise.all([
    countUnreadNotifications(context.database, userId),
    listUpcomingReminders(context, userId),
  ]);
  return { ...page, unreadCount, reminders };
}
