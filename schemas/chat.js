import { z } from 'zod';
import { createTextSchema, idSchema, mediaUrlSchema } from './common.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_CONVERSATION_TITLE_LENGTH = 60;
export const MAX_CONVERSATION_MEMBER_COUNT = 50;
export const MEMBER_LIMIT_MESSAGE = `A group chat holds up to ${MAX_CONVERSATION_MEMBER_COUNT} people`;

const sequenceSchema = z.int32().nonnegative();
const messageTextSchema = createTextSchema({ min: 1, max: MAX_MESSAGE_LENGTH, requiredMessage: 'Write a message' });

function createUserIdsSchema({ min, requiredMessage }) {
  return z
    .array(idSchema, requiredMessage)
    .max(MAX_CONVERSATION_MEMBER_COUNT - 1, MEMBER_LIMIT_MESSAGE)
    .transform((userIds) => [...new Set(userIds)])
    .refine((userIds) => userIds.length >= min, requiredMessage);
}

export const groupConversationSchema = z.object({
  kind: z.literal('group'),
  title: createTextSchema({ min: 1, max: MAX_CONVERSATION_TITLE_LENGTH, requiredMessage: 'Name the chat' }),
  userIds: createUserIdsSchema({ min: 2, requiredMessage: 'Choose at least 2 friends' }),
});

export const createConversationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('direct'), userId: idSchema }),
  groupConversationSchema,
]);

export const addMembersSchema = z.object({
  userIds: createUserIdsSchema({ min: 1, requiredMessage: 'Choose a friend' }),
});

export const sendMessageSchema = z
  .object({
    conversationId: idSchema,
    clientId: idSchema,
    text: messageTextSchema.nullish(),
    imageUrl: mediaUrlSchema.nullish(),
  })
  .refine(({ text, imageUrl }) => Boolean(text) !== Boolean(imageUrl), {
    path: ['text'],
    error: 'Send either a message or a photo',
  });

export const editMessageSchema = z.object({ messageId: idSchema, text: messageTextSchema });
export const deleteMessageSchema = z.object({ messageId: idSchema });
export const readMessagesSchema = z.object({ conversationId: idSchema, sequence: sequenceSchema });

export const historySchema = z.object({
  conversationId: idSchema,
  before: sequenceSchema.nullish(),
  after: sequenceSchema.nullish(),
});
