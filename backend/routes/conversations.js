import { addMembersSchema, createConversationSchema } from '@tablemoot/schemas/chat';
import { pageQuerySchema } from '@tablemoot/schemas/common';
import {
  getConversation,
  listConversations,
  listMembers,
  setConversationMuted,
} from '../services/chat/conversations.js';
import { addMembers, leaveConversation, startConversation } from '../services/chat/membership.js';
import { parseIdParams } from './parseIdParams.js';

export function addConversationRoutes(router, context) {
  router.get('/conversations', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listConversations(context, { ...page, viewerId: request.userId }));
  });

  router.post('/conversations', async (request, response) => {
    const fields = createConversationSchema.parse(request.body);
    response.json(await startConversation(context, { ...fields, creatorId: request.userId }));
  });

  router.get('/conversations/:conversationId', async (request, response) => {
    const { conversationId } = parseIdParams(request);
    response.json(await getConversation(context, { conversationId, viewerId: request.userId }));
  });

  router.get('/conversations/:conversationId/members', async (request, response) => {
    const { conversationId } = parseIdParams(request);
    const page = pageQuerySchema.parse(request.query);
    response.json(await listMembers(context, { ...page, conversationId, viewerId: request.userId }));
  });

  router.post('/conversations/:conversationId/members', async (request, response) => {
    const { conversationId } = parseIdParams(request);
    const { userIds } = addMembersSchema.parse(request.body);
    response.json(await addMembers(context, { conversationId, userIds, viewerId: request.userId }));
  });

  router.post('/conversations/:conversationId/leave', async (request, response) => {
    const { conversationId } = parseIdParams(request);
    await leaveConversation(context, { conversationId, userId: request.userId });
    response.status(204).end();
  });

  router.put('/conversations/:conversationId/mute', async (request, response) => {
    const { conversationId } = parseIdParams(request);
    response.json(await setConversationMuted(context, { conversationId, userId: request.userId, isMuted: true }));
  });

  router.delete('/conversations/:conversationId/mute', async (request, response) => {
    const { conversationId } = parseIdParams(request);
    response.json(await setConversationMuted(context, { conversationId, userId: request.userId, isMuted: false }));
  });
}
