import sql from 'sql-template-tag';
import { isBlockedWith } from './visibility.js';

// Each function returns a condition or subquery on the `conversations` row in scope.

/** The FROM and WHERE clauses that put the members other than the viewer in scope, as `others` and `users`. */
export function fromOtherMembers(viewerId) {
  return sql`FROM conversation_members AS others JOIN users ON users.id = others.user_id
    WHERE others.conversation_id = conversations.id AND others.user_id <> ${viewerId}`;
}

/** Suspended and blocked users are hidden. A deleted user still shows as "Deleted player". */
export function isUserHiddenFrom(viewerId) {
  return sql`(users.status = 'suspended' OR ${isBlockedWith(viewerId, sql`users.id`)})`;
}

/** OFFSET 0 keeps the membership test a lookup of one row; as a join it would read all of the viewer's memberships. */
export function canOpenConversation(viewerId) {
  return sql`(
    EXISTS (SELECT FROM conversation_members WHERE conversation_id = conversations.id AND user_id = ${viewerId} OFFSET 0)
    AND CASE conversations.kind
      WHEN 'direct' THEN NOT EXISTS (SELECT ${fromOtherMembers(viewerId)} AND ${isUserHiddenFrom(viewerId)})
      WHEN 'session' THEN (SELECT NOT is_hidden FROM sessions WHERE sessions.id = conversations.id)
      ELSE conversations.title IS NOT NULL OR (SELECT NOT is_hidden FROM groups WHERE groups.id = conversations.id)
    END)`;
}

/** False for a direct conversation with a deleted user, which stays readable. */
export function isConversationWritable(viewerId) {
  return sql`(conversations.kind <> 'direct' OR EXISTS (SELECT ${fromOtherMembers(viewerId)} AND users.status = 'active'))`;
}

/** NULL for a direct conversation, whose title depends on the viewer. */
export const SHARED_TITLE = sql`CASE conversations.kind
  WHEN 'session' THEN (SELECT game_name FROM sessions WHERE sessions.id = conversations.id)
  WHEN 'group' THEN coalesce(conversations.title, (SELECT name FROM groups WHERE groups.id = conversations.id))
END`;

/** A JSON array of the active members as `{userId, isBlocked}`, where `isBlocked` is relative to `actorId`. */
export function selectAudience({ conversationId, actorId }) {
  return sql`(
    SELECT json_agg(json_build_object('userId', users.id, 'isBlocked', ${isBlockedWith(actorId, sql`users.id`)}))
    FROM conversation_members AS audience JOIN users ON users.id = audience.user_id
    WHERE audience.conversation_id = ${conversationId} AND users.status = 'active')`;
}
