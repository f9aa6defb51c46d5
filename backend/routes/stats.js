import { historyQuerySchema, statsQuerySchema } from '@tablemoot/schemas/stats';
import { getPlayHistory, getStats } from '../services/stats.js';

export function addStatsRoutes(router, context) {
  router.get('/me/stats', async (request, response) => {
    const query = statsQuerySchema.parse(request.query);
    response.json(await getStats(context, { ...query, userId: request.userId }));
  });

  router.get('/me/stats/history', async (request, response) => {
    const query = historyQuerySchema.parse(request.query);
    response.json(await getPlayHistory(context, { ...query, userId: request.userId }));
  });
}
