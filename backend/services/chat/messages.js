import { isUniqueViolation } from '../../adapters/database.js';
import { ConflictError, NotAvailableError, requireAvailable } from '../../errors.js';
import { advanceReadSequence, findOpenConversation, findUserStatus } from '../../models/conversations.js';
import {
  CLIENT_ID_CONSTRAINT,
  eraseMessageContent,
  findMessageByClientId,
  insertMessage,
  listMessages,
  updateMessageText,
} from '../../models/messages.js';
import { redactMessage } from '../../models/messageViews.js';
import { assertActiveProfile } from '../auth/tokens.js';
import { resolveOwnedMediaId } from '../media.js';
import { deliverNotifications } from '../notifications/deliverNotifications.js';

const HISTORY_PAGE_SIZE = 50;

function getAudienceIds(audience, { isBlocked }) {
  return audience.filter((member) => member.isBlocked === isBlocked).map((member) => member.userId);
}

function emitMessage({ realtime }, event, { message, audience }) {
  realtime.emitToUsers(getAudienceIds(audience, { isBlocked: false }), event, message);
  realtime.emitToUsers(getAudienceIds(audience, { isBlocked: true }), event, redactMessage(message));
}

async function getResentMessage(database, { conversationId, senderId, clientId }) {
  const message = await findMessageByClientId(database, { senderId, clientId });
  if (message.conversationId !== conversationId) {
    throw new ConflictError('client_id_used', 'That message was already sent to another chat');
  }
  return message;
}

/** A repeat of `clientId` resolves to the stored message and delivers nothing. */
export async function sendMessage(context, { userId, conversationId, clientId, text = null, imageUrl }) {
  const { database, clock, rateLimiter } = context;
  await rateLimiter.consume('messages', userId);
  const mediaId = imageUrl
    ? await resolveOwnedMediaId(database, { url: imageUrl, ownerId: userId, fieldName: 'imageUrl' })
    : null;

  const ids = { conversationId, senderId: userId, clientId };
  let result;
  try {
    result = await insertMessage(database, { ...ids, text, mediaId, now: clock.getNow() });
  } catch (error) {
    if (isUniqueViolation(error, CLIENT_ID_CONSTRAINT)) {
      return getResentMessage(database, ids);
    }
    throw error;
  }
  if (!result) {
    assertActiveProfile(await findUserStatus(database, userId));
    throw new NotAvailableError();
  }

  emitMessage(context, 'message:new', result);
  deliverNotifications(context, result.notifications);
  return result.message;
}

export async function editMessage(context, { userId, messageId, text }) {
  await context.rateLimiter.consume('messages', userId);
  const now = context.clock.getNow();
  const result = requireAvailable(
    await updateMessageText(context.database, { messageId, senderId: userId, text, now }),
  );
  emitMessage(context, 'message:updated', result);
  return result.message;
}

export async function deleteMessage(context, { userId, messageId }) {
  await context.rateLimiter.consume('messages', userId);
  const result = requireAvailable(await eraseMessageContent(context.database, { messageId, senderId: userId }));
  emitMessage(context, 'message:updated', result);
  return result.message;
}

export async function markMessagesRead({ database, realtime }, { userId, conversationId, sequence }) {
  const { lastSequence } = requireAvailable(await findOpenConversation(database, { conversationId, viewerId: userId }));
  const position = { conversationId, userId, sequence: Math.min(sequence, lastSequence) };
  const result = await advanceReadSequence(database, position);
  if (result) {
    realtime.emitToUsers(getAudienceIds(result.audience, { isBlocked: false }), 'message:read', position);
  }
  return position;
}

/** Pages forward from `after` when it is given, and otherwise backward from `before` or the newest message. */
export async function getHistory({ database }, { userId, conversationId, before, after }) {
  const ids = { conversationId, viewerId: userId };
  const conversation = requireAvailable(await findOpenConversation(database, ids));

  // Sequences have no gaps, so a page is a range.
  const lowerBound = (after ?? 0) + 1;
  const upperBound = Math.min((before ?? Infinity) - 1, conversation.lastSequence);
  if (lowerBound > upperBound) {
    return { items: [], hasMore: false };
  }
  const firstSequence = after == null ? Math.max(lowerBound, upperBound - HISTORY_PAGE_SIZE + 1) : lowerBound;
  const lastSequence = Math.min(upperBound, firstSequence + HISTORY_PAGE_SIZE - 1);

  const items = await listMessages(database, { ...ids, firstSequence, lastSequence });
  return { items, hasMore: upperBound - lowerBound >= HISTORY_PAGE_SIZE };
}
