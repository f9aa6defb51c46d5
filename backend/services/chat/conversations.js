import { idSchema, searchTextSchema } from '@tablemoot/schemas/common';
import { z } from 'zod';
import { requireAvailable } from '../../errors.js';
import { findOpenConversation, updateMuted } from '../../models/conversations.js';
import {
  countUnreadMessages,
  findConversationView,
  listConversationViews,
  listMemberViews,
} from '../../models/conversationViews.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';
import { timeCursorSchema } from '../../utils/timeCursor.js';

const memberCursorSchema = z.tuple([searchTextSchema, idSchema]);

export async function getConversation({ database }, { conversationId, viewerId }) {
  return requireAvailable(await findConversationView(database, { conversationId, viewerId }));
}

export async function listConversations({ database }, { viewerId, cursor, limit }) {
  const cursorValues = decodeCursor(cursor, timeCursorSchema);
  const [rows, totalUnreadCount] = await Promise.all([
    listConversationViews(database, { viewerId, cursorValues, rowLimit: limit + 1 }),
    countUnreadMessages(database, viewerId),
  ]);
  return { ...buildPage(rows, { limit, getCursorValues: ({ sortAt, id }) => [sortAt, id] }), totalUnreadCount };
}

export async function listMembers({ database }, { conversationId, viewerId, cursor, limit }) {
  const cursorValues = decodeCursor(cursor, memberCursorSchema);
  requireAvailable(await findOpenConversation(database, { conversationId, viewerId }));
  const rows = await listMemberViews(database, { conversationId, viewerId, cursorValues, rowLimit: limit + 1 });
  return buildPage(rows, { limit, getCursorValues: ({ user }) => [user.displayName, user.id] });
}

export async function setConversationMuted(context, { conversationId, userId, isMuted }) {
  await updateMuted(context.database, { conversationId, userId, isMuted });
  return getConversation(context, { conversationId, viewerId: userId });
}
