import { findUserStatus } from '../models/conversations.js';
import { toMessage } from '../models/messageViews.js';
import { findMessageWithAudience } from '../models/moderation.js';

async function disconnectIfSuspended({ database, realtime }, userId) {
  if ((await findUserStatus(database, userId)) === 'suspended') {
    realtime.disconnectUser(userId);
  }
}

async function emitMessageUpdate({ database, realtime }, messageId) {
  const { message, audience } = await findMessageWithAudience(database, messageId);
  const userIds = (audience ?? []).filter((member) => !member.isBlocked).map((member) => member.userId);
  realtime.emitToUsers(userIds, 'message:updated', toMessage(message));
}

/**
 * Applies a moderator's action to open sockets; requests read the new state themselves.
 * Any database role can send `payload`, so it only names the target, whose state is read from the tables.
 */
export async function handleModerationNotification(context, payload) {
  const { targetKind, targetId } = JSON.parse(payload);
  if (targetKind === 'user') {
    await disconnectIfSuspended(context, targetId);
  } else if (targetKind === 'message') {
    await emitMessageUpdate(context, targetId);
  }
}
