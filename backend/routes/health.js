import { checkHealth } from '../services/health.js';

export function addHealthRoutes(router, context) {
  router.get('/health', async (request, response) => {
    response.json(await checkHealth(context));
  });
}
