import { MAX_CONVERSATION_MEMBER_COUNT, MEMBER_LIMIT_MESSAGE } from '@tablemoot/schemas/chat';
import { runInTransaction } from '../../adapters/database.js';
import { ConflictError, requireAvailable, ValidationError } from '../../errors.js';
import {
  deleteConversation,
  findDirectConversation,
  insertConversation,
  listContacts,
  listMemberIds,
  lockOpenConversation,
  setMemberships,
} from '../../models/conversations.js';
import { getConversation } from './conversations.js';

async function assertFriends(database, { viewerId, userIds }) {
  const contacts = await listContacts(database, { viewerId, userIds });
  if (contacts.filter((contact) => contact.isFriend).length < userIds.length) {
    throw new ValidationError({ userIds: 'You can only add your friends' });
  }
}

/** The members of other conversations follow their session, group or pair. */
async function lockAdHocConversation(transaction, ids) {
  const conversation = requireAvailable(await lockOpenConversation(transaction, ids));
  if (!conversation.isAdHoc) {
    throw new ConflictError('members_fixed', 'The members of this chat cannot be changed here');
  }
}

function emitConversationUpdate({ realtime }, transaction, { conversationId, userIds }) {
  transaction.afterCommit(() => realtime.emitToUsers(userIds, 'conversation:updated', { conversationId }));
}

async function createConversation(context, { kind, title, creatorId, memberIds }) {
  await context.rateLimiter.consume(kind === 'direct' ? 'contacts' : 'creations', creatorId);
  return runInTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    const { id } = await insertConversation(transaction, { kind, title, creatorId, memberIds, now });
    await setMemberships(transaction, { conversationId: id, kind, userIds: memberIds, isMember: true });
    emitConversationUpdate(context, transaction, { conversationId: id, userIds: memberIds });
    return { id };
  });
}

async function openDirectConversation(context, { creatorId, userId }) {
  const [contact] = await listContacts(context.database, { viewerId: creatorId, userIds: [userId] });
  const memberIds = [creatorId, requireAvailable(contact).id];
  const existingConversation = await findDirectConversation(context.database, memberIds);
  return existingConversation ?? createConversation(context, { kind: 'direct', creatorId, memberIds });
}

async function createAdHocConversation(context, { creatorId, title, userIds }) {
  await assertFriends(context.database, { viewerId: creatorId, userIds });
  return createConversation(context, { kind: 'group', title, creatorId, memberIds: [creatorId, ...userIds] });
}

export async function startConversation(context, { creatorId, kind, ...fields }) {
  const { id } =
    kind === 'direct'
      ? await openDirectConversation(context, { ...fields, creatorId })
      : await createAdHocConversation(context, { ...fields, creatorId });
  return getConversation(context, { conversationId: id, viewerId: creatorId });
}

export async function addMembers(context, { conversationId, viewerId, userIds }) {
  await context.rateLimiter.consume('creations', viewerId);
  await runInTransaction(context.database, async (transaction) => {
    await lockAdHocConversation(transaction, { conversationId, viewerId });
    await assertFriends(transaction, { viewerId, userIds });
    await setMemberships(transaction, { conversationId, kind: 'group', userIds, isMember: true });

    const memberIds = await listMemberIds(transaction, conversationId);
    if (memberIds.length > MAX_CONVERSATION_MEMBER_COUNT) {
      throw new ConflictError('conversation_full', MEMBER_LIMIT_MESSAGE);
    }
    emitConversationUpdate(context, transaction, { conversationId, userIds: memberIds });
  });
  return getConversation(context, { conversationId, viewerId });
}

/** The last member to leave deletes the conversation. */
export function leaveConversation(context, { conversationId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    await lockAdHocConversation(transaction, { conversationId, viewerId: userId });
    await setMemberships(transaction, { conversationId, kind: 'group', userIds: [userId], isMember: false });

    const memberIds = await listMemberIds(transaction, conversationId);
    if (memberIds.length === 0) {
      await deleteConversation(transaction, conversationId);
    }
    emitConversationUpdate(context, transaction, { conversationId, userIds: [userId, ...memberIds] });
  });
}
