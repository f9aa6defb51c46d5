import sql from 'sql-template-tag';
import { canOpenConversation, isConversationWritable, selectAudience, SHARED_TITLE } from './conversationAccess.js';
import { HAS_CONTENT, selectMessage, toMessage } from './messageViews.js';
import { REPLACE_NOTIFICATION, selectNotifications } from './notifications.js';
import { isBlockedWith } from './visibility.js';

export const CLIENT_ID_CONSTRAINT = 'messages_sender_id_client_id_key';

/**
 * Checks access, stores the message and writes the members' notifications in one statement, hence one transaction.
 * The update locks the conversation's row, so sequences commit in order and without gaps.
 * Resolves to `{message, audience, notifications}`, or to undefined when the sender may not write here.
 */
export function insertMessage(database, { conversationId, senderId, clientId, text, mediaId, now }) {
  return database.queryRow(sql`
    WITH conversation AS (
      UPDATE conversations SET last_sequence = last_sequence + 1, last_message_at = ${now}
      WHERE id = ${conversationId} AND ${canOpenConversation(senderId)} AND ${isConversationWritable(senderId)}
        AND (SELECT status FROM users WHERE id = ${senderId}) = 'active'
      RETURNING id, last_sequence, ${SHARED_TITLE} AS title
    ), new_message AS (
      INSERT INTO messages (conversation_id, sequence, sender_id, client_id, text, media_id, created_at)
      SELECT id, last_sequence, ${senderId}, ${clientId}, ${text}, ${mediaId}, ${now} FROM conversation
      RETURNING *
    ), new_notifications AS (
      INSERT INTO notifications (
        user_id, key, kind, target_kind, target_id, actor_id, subject, message_sequence, created_at)
      SELECT users.id, 'message:' || conversation.id, 'message', 'conversation', conversation.id, ${senderId},
        conversation.title, conversation.last_sequence, ${now}
      FROM conversation
      JOIN conversation_members AS members ON members.conversation_id = conversation.id
      JOIN users ON users.id = members.user_id
      WHERE users.id <> ${senderId} AND users.status = 'active' AND NOT ${isBlockedWith(senderId, sql`users.id`)}
      ORDER BY users.id
      ${REPLACE_NOTIFICATION}
      RETURNING *
    )
    SELECT ${selectMessage(senderId)} AS message,
      ${selectAudience({ conversationId, actorId: senderId })} AS audience,
      (SELECT coalesce(json_agg(notification), '[]') FROM (
        ${selectNotifications({ source: sql`new_notifications`, messageSource: sql`new_message` })}
      ) AS notification) AS notifications
    FROM new_message AS messages JOIN users ON users.id = messages.sender_id`);
}

export async function findMessageByClientId(database, { senderId, clientId }) {
  const { message } = await database.queryRow(sql`
    SELECT ${selectMessage(senderId)} AS message FROM messages JOIN users ON users.id = messages.sender_id
    WHERE messages.sender_id = ${senderId} AND messages.client_id = ${clientId}`);
  return toMessage(message);
}

/** Resolves to `{message, audience}`, or to undefined when no message of the sender's matches. */
async function updateOwnMessage(database, { messageId, senderId, assignments, condition }) {
  const row = await database.queryRow(sql`
    UPDATE messages SET ${assignments} FROM conversations, users
    WHERE messages.id = ${messageId} AND messages.sender_id = ${senderId} AND ${condition}
      AND users.id = messages.sender_id AND conversations.id = messages.conversation_id
      AND ${canOpenConversation(senderId)}
    RETURNING ${selectMessage(senderId)} AS message,
      ${selectAudience({ conversationId: sql`conversations.id`, actorId: senderId })} AS audience`);
  return row && { ...row, message: toMessage(row.message) };
}

export function updateMessageText(database, { text, now, ...ids }) {
  return updateOwnMessage(database, {
    ...ids,
    assignments: sql`text = ${text}, edited_at = ${now}`,
    condition: sql`${HAS_CONTENT} AND messages.text IS NOT NULL`,
  });
}

export function eraseMessageContent(database, ids) {
  return updateOwnMessage(database, { ...ids, assignments: sql`text = NULL, media_id = NULL`, condition: sql`true` });
}

export async function listMessages(database, { conversationId, viewerId, firstSequence, lastSequence }) {
  const rows = await database.queryRows(sql`
    SELECT ${selectMessage(viewerId)} AS message FROM messages JOIN users ON users.id = messages.sender_id
    WHERE messages.conversation_id = ${conversationId} AND messages.sequence BETWEEN ${firstSequence} AND ${lastSequence}
    ORDER BY messages.sequence`);
  return rows.map((row) => toMessage(row.message));
}
