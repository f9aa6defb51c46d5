import { scheduleQuerySchema } from '@tablemoot/schemas/schedule';
import { getSchedule } from '../services/schedule.js';

export function addScheduleRoutes(router, context) {
  router.get('/me/schedule', async (request, response) => {
    const query = scheduleQuerySchema.parse(request.query);
    response.json(await getSchedule(context, { ...query, viewerId: request.userId }));
  });
}
