import sql from 'sql-template-tag';
import { canOpenConversation, selectAudience } from './conversationAccess.js';
import { canSeeUser, isFriendOf } from './visibility.js';

function selectOpenConversation({ conversationId, viewerId }) {
  return sql`
    SELECT id, last_sequence AS "lastSequence", title IS NOT NULL AS "isAdHoc" FROM conversations
    WHERE id = ${conversationId} AND ${canOpenConversation(viewerId)}`;
}

export function findOpenConversation(database, ids) {
  return database.queryRow(selectOpenConversation(ids));
}

export function lockOpenConversation(transaction, ids) {
  return transaction.queryRow(sql`${selectOpenConversation(ids)} FOR NO KEY UPDATE`);
}

function getDirectKey(userIds) {
  return userIds.toSorted().join(':');
}

export function findDirectConversation(database, userIds) {
  return database.queryRow(sql`SELECT id FROM conversations WHERE direct_key = ${getDirectKey(userIds)}`);
}

/** Resolves to the existing row when a concurrent transaction inserted the same direct conversation. */
export function insertConversation(database, { kind, title = null, creatorId, memberIds, now }) {
  const directKey = kind === 'direct' ? getDirectKey(memberIds) : null;
  return database.queryRow(sql`
    INSERT INTO conversations (kind, title, direct_key, creator_id, created_at)
    VALUES (${kind}, ${title}, ${directKey}, ${creatorId}, ${now})
    ON CONFLICT (direct_key) DO UPDATE SET direct_key = excluded.direct_key RETURNING id`);
}

export function deleteConversation(database, conversationId) {
  return database.execute(sql`DELETE FROM conversations WHERE id = ${conversationId}`);
}

export function setMemberships(database, { conversationId, kind, userIds, isMember }) {
  return database.execute(sql`
    SELECT set_conversation_membership(${conversationId}, ${kind}, user_id, ${isMember})
    FROM unnest(${userIds}::uuid[]) AS user_id`);
}

export async function listMemberIds(database, conversationId) {
  const rows = await database.queryRows(sql`
    SELECT user_id AS "userId" FROM conversation_members WHERE conversation_id = ${conversationId}`);
  return rows.map((row) => row.userId);
}

/** The users among `userIds`, other than the viewer, that the viewer can see. */
export function listContacts(database, { viewerId, userIds }) {
  return database.queryRows(sql`
    SELECT users.id, ${isFriendOf(viewerId, sql`users.id`)} AS "isFriend" FROM users
    WHERE users.id = ANY (${userIds}) AND users.id <> ${viewerId} AND ${canSeeUser(viewerId)}`);
}

export function updateMuted(database, { conversationId, userId, isMuted }) {
  return database.execute(sql`
    UPDATE conversation_members SET is_muted = ${isMuted}
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

/** Also marks the conversation's notification read. Resolves to `{audience}` only when the position moved forward. */
export function advanceReadSequence(database, { conversationId, userId, sequence }) {
  return database.queryRow(sql`
    WITH member AS (
      UPDATE conversation_members SET read_sequence = ${sequence}
      WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND read_sequence < ${sequence}
      RETURNING user_id, conversation_id, read_sequence
    ), notification AS (
      UPDATE notifications SET is_read = true FROM member
      WHERE notifications.user_id = member.user_id AND key = 'message:' || member.conversation_id
        AND message_sequence <= member.read_sequence
    )
    SELECT ${selectAudience({ conversationId, actorId: userId })} AS audience FROM member`);
}

export async function findUserStatus(database, userId) {
  const user = await database.queryRow(sql`SELECT status FROM users WHERE id = ${userId}`);
  return user?.status;
}
