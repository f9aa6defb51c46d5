import { pageQuerySchema } from '@tablemoot/schemas/common';
import { readNotificationsSchema, syncQuerySchema } from '@tablemoot/schemas/notifications';
import { listNotifications, markNotificationsRead } from '../services/notifications/notificationList.js';
import { syncNotifications } from '../services/notifications/syncNotifications.js';

export function addNotificationRoutes(router, context) {
  router.get('/notifications', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listNotifications(context, { ...page, userId: request.userId }));
  });

  router.get('/notifications/sync', async (request, response) => {
    const { cursor } = syncQuerySchema.parse(request.query);
    response.json(await syncNotifications(context, { cursor, userId: request.userId }));
  });

  router.post('/notifications/read', async (request, response) => {
    const { ids } = readNotificationsSchema.parse(request.body);
    response.json(await markNotificationsRead(context, { ids, userId: request.userId }));
  });
}
