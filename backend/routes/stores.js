import { createStoreSchema, updateStoreSchema } from '@tablemoot/schemas/stores';
import { getStore } from '../services/stores/detail.js';
import { followStore, unfollowStore } from '../services/stores/following.js';
import { createStore, updateStore } from '../services/stores/management.js';
import { parseIdParams } from './parseIdParams.js';

export function addStoreRoutes(router, context) {
  router.post('/stores', async (request, response) => {
    const fields = createStoreSchema.parse(request.body);
    response.status(201).json(await createStore(context, { ownerId: request.userId, fields }));
  });

  router.get('/stores/:storeId', async (request, response) => {
    const { storeId } = parseIdParams(request);
    response.json(await getStore(context, { storeId, viewerId: request.userId }));
  });

  router.patch('/stores/:storeId', async (request, response) => {
    const { storeId } = parseIdParams(request);
    const changes = updateStoreSchema.parse(request.body);
    response.json(await updateStore(context, { storeId, ownerId: request.userId, changes }));
  });

  router.put('/stores/:storeId/follow', async (request, response) => {
    const { storeId } = parseIdParams(request);
    response.json(await followStore(context, { storeId, userId: request.userId }));
  });

  router.delete('/stores/:storeId/follow', async (request, response) => {
    const { storeId } = parseIdParams(request);
    response.json(await unfollowStore(context, { storeId, userId: request.userId }));
  });
}
