import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeUser, isFriendOf } from './visibility.js';

function matchesPair({ userId, otherUserId }) {
  return sql`(requester_id, addressee_id) IN ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))`;
}

/** Serialises changes to the relationship of two users. The fixed order prevents a deadlock. */
export function lockUserPair(transaction, { userId, otherUserId }) {
  return transaction.execute(sql`
    SELECT FROM users WHERE id IN (${userId}, ${otherUserId}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Resolves to 'friends', 'outgoing', 'incoming' or 'none', as seen by `userId`. */
export async function findFriendState(database, pair) {
  const friendship = await database.queryRow(sql`
    SELECT CASE
      WHEN state = 'accepted' THEN 'friends' WHEN requester_id = ${pair.userId} THEN 'outgoing' ELSE 'incoming'
    END AS "friendState"
    FROM friendships WHERE ${matchesPair(pair)} AND state <> 'declined'`);
  return friendship?.friendState ?? 'none';
}

/** Replaces a declined request, whichever of the two sent it. */
export function upsertFriendRequest(database, { requesterId, addresseeId, now }) {
  return database.execute(sql`
    INSERT INTO friendships (requester_id, addressee_id, state, created_at)
    VALUES (${requesterId}, ${addresseeId}, 'pending', ${now})
    ON CONFLICT (least(requester_id, addressee_id), greatest(requester_id, addressee_id)) DO UPDATE
    SET requester_id = excluded.requester_id, addressee_id = excluded.addressee_id, state = excluded.state,
      created_at = excluded.created_at`);
}

/** A request's notification lasts only while the request can be answered. */
function deleteRequestNotification(database, { userId, otherUserId }) {
  const userIds = [userId, otherUserId];
  return database.execute(sql`
    DELETE FROM notifications WHERE user_id = ANY (${userIds}) AND actor_id = ANY (${userIds}) AND kind = 'friendRequest'`);
}

export async function updateFriendshipState(database, pair, state) {
  await database.execute(sql`UPDATE friendships SET state = ${state} WHERE ${matchesPair(pair)}`);
  await deleteRequestNotification(database, pair);
}

export async function deleteFriendship(database, pair) {
  await database.execute(sql`DELETE FROM friendships WHERE ${matchesPair(pair)}`);
  await deleteRequestNotification(database, pair);
}

function selectFriends(userId) {
  return sql`FROM users WHERE ${isFriendOf(userId, sql`users.id`)} AND ${canSeeUser(userId)}`;
}

function selectRequests(userId, direction) {
  const [ownColumn, otherColumn] =
    direction === 'incoming' ? [sql`addressee_id`, sql`requester_id`] : [sql`requester_id`, sql`addressee_id`];
  return sql`
    FROM friendships JOIN users ON users.id = ${otherColumn}
    WHERE ${ownColumn} = ${userId} AND state = 'pending' AND ${canSeeUser(userId)}`;
}

/** Sorted by name. `after` is the `[displayName, id]` of the previous page's last item. */
export async function listFriends(database, { userId, q, after, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user ${selectFriends(userId)}
      AND strpos(normalize_name(display_name || ' @' || handle), normalize_name(${q})) > 0
      AND ${after ? sql`(normalize_name(display_name), id) > (normalize_name(${after[0]}), ${after[1]})` : sql`true`}
    ORDER BY normalize_name(display_name), id LIMIT ${limit}`);
  return rows.map((row) => row.user);
}

/** Latest first. `direction` is 'incoming' or 'outgoing'. */
export async function listFriendRequests(database, { userId, direction, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user ${selectRequests(userId, direction)}
    ORDER BY friendships.created_at DESC LIMIT ${limit}`);
  return rows.map((row) => row.user);
}

export function findFriendCounts(database, userId) {
  return database.queryRow(sql`
    SELECT (SELECT count(*) ${selectFriends(userId)}) AS "friendCount",
      (SELECT count(*) ${selectRequests(userId, 'incoming')}) AS "incomingCount",
      (SELECT count(*) ${selectRequests(userId, 'outgoing')}) AS "outgoingCount"`);
}
