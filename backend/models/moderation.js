import sql from 'sql-template-tag';
import { selectAudience } from './conversationAccess.js';
import { selectMessage } from './messageViews.js';

/** Resolves to `{message, audience}`. Pass `message` to `toMessage`. */
export function findMessageWithAudience(database, messageId) {
  const senderId = sql`messages.sender_id`;
  return database.queryRow(sql`
    SELECT ${selectMessage(senderId)} AS message,
      ${selectAudience({ conversationId: sql`messages.conversation_id`, actorId: senderId })} AS audience
    FROM messages JOIN users ON users.id = messages.sender_id WHERE messages.id = ${messageId}`);
}
