import { discoverQuerySchema } from '@tablemoot/schemas/discover';
import { searchDiscover } from '../services/discover.js';

export function addDiscoverRoutes(router, context) {
  router.get('/discover', async (request, response) => {
    const query = discoverQuerySchema.parse(request.query);
    response.json(await searchDiscover(context, { viewerId: request.userId, query }));
  });
}
