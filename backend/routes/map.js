import { mapQuerySchema } from '@tablemoot/schemas/map';
import { searchMap } from '../services/map.js';

export function addMapRoutes(router, context) {
  router.get('/map', async (request, response) => {
    response.json(await searchMap(context, { viewerId: request.userId, query: mapQuerySchema.parse(request.query) }));
  });
}
