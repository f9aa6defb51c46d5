import sql from 'sql-template-tag';
import { isUserHiddenFrom } from './conversationAccess.js';
import { formatInstant } from './instants.js';
import { USER_SUMMARY } from './users.js';

/** Whether the `messages` row in scope is neither deleted nor hidden by a moderator. */
export const HAS_CONTENT = sql`(NOT messages.is_hidden AND (messages.text IS NOT NULL OR messages.media_id IS NOT NULL))`;

/** A condition on the `messages` row in scope, with its sender in scope as `users`. */
export function canSeeMessage(viewerId) {
  return sql`(${HAS_CONTENT} AND NOT ${isUserHiddenFrom(viewerId)})`;
}

/** The `messages` row in scope as JSON, with its sender in scope as `users`. Pass the result to `toMessage`. */
export function selectMessage(viewerId) {
  return sql`json_build_object(
    'id', messages.id, 'conversationId', messages.conversation_id, 'sequence', messages.sequence,
    'clientId', messages.client_id, 'sender', ${USER_SUMMARY}, 'text', messages.text,
    'imageUrl', '/media/' || messages.media_id, 'createdAt', ${formatInstant(sql`messages.created_at`)},
    'editedAt', ${formatInstant(sql`messages.edited_at`)}, 'isRemoved', NOT ${canSeeMessage(viewerId)})`;
}

/** Keeps the sequence, so that clients see no gap. */
export function redactMessage(message) {
  return { ...message, sender: null, text: null, imageUrl: null, editedAt: null, isRemoved: true };
}

export function toMessage(selectedMessage) {
  return selectedMessage.isRemoved ? redactMessage(selectedMessage) : selectedMessage;
}
