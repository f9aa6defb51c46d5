import { statsQuerySchema } from '@tablemoot/schemas/stats';
import { getHeadToHead, getUserCollection, getUserProfile } from '../services/users.js';
import { parseIdParams } from './parseIdParams.js';

export function addUserRoutes(router, context) {
  router.get('/users/:userId', async (request, response) => {
    const { userId } = parseIdParams(request);
    response.json(await getUserProfile(context, { userId, viewerId: request.userId }));
  });

  router.get('/users/:userId/collection', async (request, response) => {
    const { userId } = parseIdParams(request);
    response.json(await getUserCollection(context, { userId, viewerId: request.userId }));
  });

  router.get('/users/:userId/head-to-head', async (request, response) => {
    const { userId } = parseIdParams(request);
    const query = statsQuerySchema.parse(request.query);
    response.json(await getHeadToHead(context, { ...query, userId, viewerId: request.userId }));
  });
}
