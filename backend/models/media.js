import sql from 'sql-template-tag';
import { canOpenConversation } from './conversationAccess.js';
import { canSeeMessage } from './messageViews.js';

export function insertMedia(database, { ownerId, contentType, data, now }) {
  return database.queryRow(sql`
    INSERT INTO media (owner_id, content_type, data, created_at) VALUES (${ownerId}, ${contentType}, ${data}, ${now})
    RETURNING id, '/media/' || id AS url`);
}

export function findOwnedMedia(database, { mediaId, ownerId }) {
  return database.queryRow(sql`SELECT id FROM media WHERE id = ${mediaId} AND owner_id = ${ownerId}`);
}

/** Avatars are public, and a chat image follows its message. `viewerId` is null for a caller without a token. */
export function findVisibleMedia(database, { mediaId, viewerId }) {
  return database.queryRow(sql`
    SELECT content_type AS "contentType", data FROM media
    WHERE id = ${mediaId} AND (
      owner_id = ${viewerId} OR EXISTS (SELECT FROM users WHERE avatar_media_id = media.id AND status = 'active')
      OR EXISTS (
        SELECT FROM messages
        JOIN conversations ON conversations.id = messages.conversation_id
        JOIN users ON users.id = messages.sender_id
        WHERE messages.media_id = media.id AND ${canOpenConversation(viewerId)} AND ${canSeeMessage(viewerId)})
    )`);
}
