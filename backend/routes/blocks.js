import { pageQuerySchema } from '@tablemoot/schemas/common';
import { blockUser, getBlockedUsers, unblockUser } from '../services/blocks.js';
import { parseIdParams } from './parseIdParams.js';

function parseBlock(request) {
  return { blockerId: request.userId, blockedId: parseIdParams(request).userId };
}

export function addBlockRoutes(router, context) {
  router.get('/blocks', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await getBlockedUsers(context, { ...page, blockerId: request.userId }));
  });

  router.put('/blocks/:userId', async (request, response) => {
    await blockUser(context, parseBlock(request));
    response.status(204).end();
  });

  router.delete('/blocks/:userId', async (request, response) => {
    await unblockUser(context, parseBlock(request));
    response.status(204).end();
  });
}
