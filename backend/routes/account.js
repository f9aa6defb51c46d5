import { deleteAccount } from '../services/account/deleteAccount.js';
import { exportAccount } from '../services/account/exportAccount.js';

export function addAccountRoutes(router, context) {
  router.get('/me/export', async (request, response) => {
    response.json(await exportAccount(context, { userId: request.userId }));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, { userId: request.userId });
    response.status(204).end();
  });
}
