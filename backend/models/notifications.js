import sql from 'sql-template-tag';
import { isUserHiddenFrom } from './conversationAccess.js';
import { HAS_CONTENT } from './messageViews.js';
import { USER_SUMMARY } from './users.js';
import { isBlockedWith } from './visibility.js';

const MAX_UNREAD_COUNT = 999;

// Results and pairings name both people even when one has blocked the other.
const BLOCK_EXEMPT_KINDS = ['resultConfirm', 'resultDisputed', 'resultFinal', 'roundPaired'];

export const REPLACE_NOTIFICATION = sql`ON CONFLICT (user_id, key) DO UPDATE
  SET kind = excluded.kind, actor_id = excluded.actor_id, subject = excluded.subject, detail = excluded.detail,
    message_sequence = excluded.message_sequence, is_read = false, created_at = excluded.created_at,
    transaction_id = excluded.transaction_id`;

/** The sources are tables, or the common table expressions of a statement that is writing those tables. */
export function selectNotifications({ source = sql`notifications`, messageSource = sql`messages` } = {}) {
  return sql`
    SELECT notifications.id, notifications.user_id AS "userId", notifications.key, notifications.kind,
      notifications.target_kind AS "targetKind", notifications.target_id AS "targetId", notifications.subject,
      notifications.detail, notifications.is_read AS read, notifications.created_at AS "createdAt",
      (SELECT ${USER_SUMMARY} FROM users WHERE users.id = notifications.actor_id) AS actor,
      (SELECT json_build_object('text', messages.text) FROM ${messageSource} AS messages
        WHERE messages.conversation_id = notifications.target_id AND messages.sequence = notifications.message_sequence
          AND ${HAS_CONTENT}) AS message,
      recipient.notification_settings AS settings, recipient.status AS "recipientStatus",
      (SELECT is_muted AND notifications.kind = 'message' FROM conversation_members
        WHERE conversation_id = notifications.target_id AND user_id = notifications.user_id) AS "isMuted"
    FROM ${source} AS notifications JOIN users AS recipient ON recipient.id = notifications.user_id`;
}

/** Skips the actor, deleted users and users blocked with the actor. Resolves to the written notifications. */
export function upsertNotifications(database, notification) {
  const { userIds, key, kind, targetKind, targetId, actorId = null, subject = null, detail = null, now } = notification;
  return database.queryRows(sql`
    WITH new_notifications AS (
      INSERT INTO notifications (user_id, key, kind, target_kind, target_id, actor_id, subject, detail, created_at)
      SELECT users.id, ${key}, ${kind}, ${targetKind}, ${targetId}, ${actorId}, ${subject}, ${detail}, ${now}
      FROM users
      WHERE users.id = ANY (${userIds}) AND users.status <> 'deleted' AND users.id IS DISTINCT FROM ${actorId}
        AND (${BLOCK_EXEMPT_KINDS.includes(kind)} OR NOT ${isBlockedWith(actorId, sql`users.id`)})
      ORDER BY users.id
      ${REPLACE_NOTIFICATION}
      RETURNING *
    )
    ${selectNotifications({ source: sql`new_notifications` })}`);
}

function isListedFor(userId) {
  return sql`(notifications.user_id = ${userId} AND (
    notifications.kind = ANY (${BLOCK_EXEMPT_KINDS})
    OR (SELECT ${isUserHiddenFrom(userId)} FROM users WHERE users.id = notifications.actor_id) IS NOT TRUE))`;
}

export function listNotificationRows(database, { userId, cursorValues, rowLimit }) {
  const [createdAt, id] = cursorValues ?? ['infinity', null];
  return database.queryRows(sql`
    ${selectNotifications()}
    WHERE ${isListedFor(userId)} AND (notifications.created_at, notifications.id) < (${createdAt}, ${id})
    ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT ${rowLimit}`);
}

export async function getCurrentSnapshot(database) {
  const { snapshot } = await database.queryRow(sql`SELECT pg_current_snapshot()::text AS snapshot`);
  return snapshot;
}

/** The notifications committed between two snapshots, oldest first, after the `[createdAt, id]` in `position`. */
export function listNotificationRowsBetween(database, { userId, startSnapshot, endSnapshot, position, rowLimit }) {
  const [createdAt, id] = position ?? ['-infinity', null];
  return database.queryRows(sql`
    ${selectNotifications()}
    WHERE ${isListedFor(userId)} AND (notifications.created_at, notifications.id) > (${createdAt}, ${id})
      AND NOT pg_visible_in_snapshot(notifications.transaction_id, ${startSnapshot})
      AND pg_visible_in_snapshot(notifications.transaction_id, ${endSnapshot})
    ORDER BY notifications.created_at, notifications.id LIMIT ${rowLimit}`);
}

export async function countUnreadNotifications(database, userId) {
  const { unreadCount } = await database.queryRow(sql`
    SELECT count(*) AS "unreadCount" FROM (
      SELECT FROM notifications WHERE ${isListedFor(userId)} AND NOT is_read LIMIT ${MAX_UNREAD_COUNT}) AS unread`);
  return unreadCount;
}

/** Marks all of the user's notifications when `ids` is null. */
export function updateNotificationsRead(database, { userId, ids }) {
  return database.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read AND (${ids}::uuid[] IS NULL OR id = ANY (${ids}))`);
}
