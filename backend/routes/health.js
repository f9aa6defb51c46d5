import { checkHealth } from '../services/health.js';

export function addHealthRoutes(router, context) {
  router.get('/health', async (request, response) => {
    response.json(await checkHealth(context));
  });

  router.get('/about', (request, response) => {
    response.json({ supportEmail: context.config.supportEmail });
  });
}
