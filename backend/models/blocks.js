import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';

export function findBlockableUser(database, userId) {
  return database.queryRow(sql`SELECT id FROM users WHERE id = ${userId} AND status <> 'deleted'`);
}

export function insertBlock(database, { blockerId, blockedId, now }) {
  return database.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${blockerId}, ${blockedId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function deleteBlock(database, { blockerId, blockedId }) {
  return database.execute(sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
}

/** Latest first. `after` is the `[blockedAt, id]` of the previous page's last row. */
export function listBlockedUsers(database, { blockerId, after, limit }) {
  const [blockedAt, id] = after ?? ['infinity', null];
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, blocks.created_at AS "blockedAt"
    FROM blocks JOIN users ON users.id = blocks.blocked_id
    WHERE blocker_id = ${blockerId} AND (blocks.created_at, blocked_id) < (${blockedAt}, ${id})
    ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT ${limit}`);
}

/** Takes each of the two users out of the other's future sessions. Resolves to the ids of the sessions that changed. */
export async function removePairFromFutureSessions(transaction, { userIds, now }) {
  // Locking first makes the update see a join that was in progress.
  const sessions = await transaction.queryRows(sql`
    SELECT id FROM sessions WHERE host_id = ANY (${userIds}) AND start_at > ${now}
    ORDER BY start_at, id FOR NO KEY UPDATE`);
  const rows = await transaction.queryRows(sql`
    UPDATE attendances SET rsvp = 'left', rsvp_at = ${now} FROM sessions
    WHERE sessions.id = ANY (${sessions.map((session) => session.id)}) AND attendances.session_id = sessions.id
      AND attendances.user_id = ANY (${userIds}) AND attendances.user_id <> sessions.host_id
      AND attendances.rsvp NOT IN ('left', 'removed')
    RETURNING sessions.id`);
  return rows.map((row) => row.id);
}
