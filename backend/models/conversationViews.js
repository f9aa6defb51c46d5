import sql from 'sql-template-tag';
import {
  canOpenConversation,
  fromOtherMembers,
  isConversationWritable,
  isUserHiddenFrom,
  SHARED_TITLE,
} from './conversationAccess.js';
import { formatInstant } from './instants.js';
import { canSeeMessage, selectMessage, toMessage } from './messageViews.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

const MAX_UNREAD_COUNT = 999;
const MAX_READ_POSITION_COUNT = 50;

const SORT_TIME = sql`coalesce(conversations.last_message_at, conversations.created_at, 'epoch')`;

/** The FROM and WHERE clauses that put the viewer's conversations in scope, with their membership as `viewer`. */
function fromViewerConversations(viewerId) {
  return sql`FROM conversation_members AS viewer JOIN conversations ON conversations.id = viewer.conversation_id
    WHERE viewer.user_id = ${viewerId} AND ${canOpenConversation(viewerId)}`;
}

function selectUnreadCount(viewerId) {
  return sql`(SELECT count(*) FROM (
    SELECT FROM messages JOIN users ON users.id = messages.sender_id
    WHERE messages.conversation_id = conversations.id AND messages.sequence > viewer.read_sequence
      AND messages.sender_id <> ${viewerId} AND ${canSeeMessage(viewerId)}
    LIMIT ${MAX_UNREAD_COUNT}) AS unread)`;
}

function selectConversationFields(viewerId) {
  return sql`conversations.id, conversations.kind, ${SHARED_TITLE} AS title,
    (SELECT ${USER_SUMMARY} ${fromOtherMembers(viewerId)} AND conversations.kind = 'direct') AS "otherUser",
    (SELECT json_build_object(
        'id', id, 'gameType', game_type, 'startAt', ${formatInstant(sql`start_at`)}, 'startLocal', start_local,
        'timezone', timezone, 'timezoneLabel', timezone_label, 'status', status)
      FROM sessions WHERE sessions.id = conversations.id) AS session,
    (SELECT json_build_object('id', id, 'kind', kind) FROM groups WHERE groups.id = conversations.id) AS "group",
    (SELECT count(*) FROM conversation_members WHERE conversation_id = conversations.id) AS "memberCount",
    (SELECT ${selectMessage(viewerId)} FROM messages JOIN users ON users.id = messages.sender_id
      WHERE messages.conversation_id = conversations.id AND ${canSeeMessage(viewerId)}
      ORDER BY messages.sequence DESC LIMIT 1) AS "lastMessage",
    conversations.last_message_at AS "lastMessageAt", conversations.last_sequence AS "lastSequence",
    viewer.read_sequence AS "readSequence", ${selectUnreadCount(viewerId)} AS "unreadCount",
    (SELECT coalesce(json_agg(positions), '[]') FROM (
      SELECT others.user_id AS "userId", others.read_sequence AS sequence
      ${fromOtherMembers(viewerId)} AND NOT ${isUserHiddenFrom(viewerId)}
      ORDER BY others.read_sequence DESC LIMIT ${MAX_READ_POSITION_COUNT}) AS positions) AS "readPositions",
    viewer.is_muted AS "isMuted", ${isConversationWritable(viewerId)} AS "canSend",
    conversations.title IS NOT NULL AS "canAddMembers", conversations.title IS NOT NULL AS "canLeave",
    ${SORT_TIME} AS "sortAt"`;
}

function toConversation(row) {
  return {
    ...row,
    // Account deletion may have removed the other member of a direct conversation.
    title: row.title ?? row.otherUser?.displayName ?? 'Deleted player',
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
  };
}

export async function findConversationView(database, { conversationId, viewerId }) {
  const row = await database.queryRow(sql`
    SELECT ${selectConversationFields(viewerId)} ${fromViewerConversations(viewerId)}
      AND conversations.id = ${conversationId}`);
  return row && toConversation(row);
}

/**
 * Until its first message, a session's conversation is listed for nobody and a direct one for its creator only.
 * OFFSET 0 makes the sort come first, so that access is checked for one page instead of for every conversation.
 */
export async function listConversationViews(database, { viewerId, cursorValues, rowLimit }) {
  const [sortAt, id] = cursorValues ?? [null, null];
  const rows = await database.queryRows(sql`
    SELECT ${selectConversationFields(viewerId)} FROM (
      SELECT conversations.*, viewer AS membership, ${SORT_TIME} AS sort_at
      FROM conversation_members AS viewer JOIN conversations ON conversations.id = viewer.conversation_id
      WHERE viewer.user_id = ${viewerId}
        AND (conversations.last_sequence > 0 OR conversations.kind = 'group' OR conversations.creator_id = ${viewerId})
        AND (${id}::uuid IS NULL OR (${SORT_TIME}, conversations.id) < (${sortAt}, ${id}))
      ORDER BY sort_at DESC, conversations.id DESC OFFSET 0
    ) AS conversations, LATERAL (SELECT (membership).*) AS viewer
    WHERE ${canOpenConversation(viewerId)}
    ORDER BY sort_at DESC, conversations.id DESC LIMIT ${rowLimit}`);
  return rows.map(toConversation);
}

/** Leaves out muted conversations. */
export async function countUnreadMessages(database, viewerId) {
  const { unreadCount } = await database.queryRow(sql`
    SELECT coalesce(sum(${selectUnreadCount(viewerId)}), 0)::integer AS "unreadCount"
    ${fromViewerConversations(viewerId)}
      AND NOT viewer.is_muted AND conversations.last_sequence > viewer.read_sequence`);
  return unreadCount;
}

export function listMemberViews(database, { conversationId, viewerId, cursorValues, rowLimit }) {
  const [displayName, id] = cursorValues ?? [null, null];
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, members.read_sequence AS "readSequence"
    FROM conversation_members AS members JOIN users ON users.id = members.user_id
    WHERE members.conversation_id = ${conversationId} AND ${canSeeUser(viewerId)}
      AND (${id}::uuid IS NULL OR (users.display_name, users.id) > (${displayName}, ${id}))
    ORDER BY users.display_name, users.id LIMIT ${rowLimit}`);
}
