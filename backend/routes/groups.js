import { createGroupSchema, memberQuerySchema, updateGroupSchema } from '@tablemoot/schemas/groups';
import { getOwnCommunities } from '../services/community/ownCommunities.js';
import { getGroup, getMembers } from '../services/groups/detail.js';
import { createGroup, deleteGroup, updateGroup } from '../services/groups/management.js';
import {
  approveAllRequests,
  approveMember,
  joinGroup,
  leaveGroup,
  promoteMember,
  removeMember,
} from '../services/groups/membership.js';
import { parseIdParams } from './parseIdParams.js';

export function addGroupRoutes(router, context) {
  router.get('/me/communities', async (request, response) => {
    response.json(await getOwnCommunities(context, { viewerId: request.userId }));
  });

  router.post('/groups', async (request, response) => {
    const fields = createGroupSchema.parse(request.body);
    response.status(201).json(await createGroup(context, { creatorId: request.userId, fields }));
  });

  router.get('/groups/:groupId', async (request, response) => {
    const { groupId } = parseIdParams(request);
    response.json(await getGroup(context, { groupId, viewerId: request.userId }));
  });

  router.patch('/groups/:groupId', async (request, response) => {
    const { groupId } = parseIdParams(request);
    const changes = updateGroupSchema.parse(request.body);
    response.json(await updateGroup(context, { groupId, organiserId: request.userId, changes }));
  });

  router.delete('/groups/:groupId', async (request, response) => {
    const { groupId } = parseIdParams(request);
    await deleteGroup(context, { groupId, organiserId: request.userId });
    response.status(204).end();
  });

  router.post('/groups/:groupId/join', async (request, response) => {
    const { groupId } = parseIdParams(request);
    response.json(await joinGroup(context, { groupId, userId: request.userId }));
  });

  router.post('/groups/:groupId/leave', async (request, response) => {
    const { groupId } = parseIdParams(request);
    response.json(await leaveGroup(context, { groupId, userId: request.userId }));
  });

  router.get('/groups/:groupId/members', async (request, response) => {
    const { groupId } = parseIdParams(request);
    const query = memberQuerySchema.parse(request.query);
    response.json(await getMembers(context, { ...query, groupId, viewerId: request.userId }));
  });

  router.post('/groups/:groupId/requests/approve', async (request, response) => {
    const { groupId } = parseIdParams(request);
    response.json(await approveAllRequests(context, { groupId, organiserId: request.userId }));
  });

  router.post('/groups/:groupId/members/:userId/approve', async (request, response) => {
    const { groupId, userId } = parseIdParams(request);
    response.json(await approveMember(context, { groupId, userId, organiserId: request.userId }));
  });

  router.post('/groups/:groupId/members/:userId/promote', async (request, response) => {
    const { groupId, userId } = parseIdParams(request);
    response.json(await promoteMember(context, { groupId, userId, organiserId: request.userId }));
  });

  router.delete('/groups/:groupId/members/:userId', async (request, response) => {
    const { groupId, userId } = parseIdParams(request);
    response.json(await removeMember(context, { groupId, userId, organiserId: request.userId }));
  });
}
