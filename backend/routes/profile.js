import { pointSchema } from '@tablemoot/schemas/common';
import { createProfileSchema, handleQuerySchema, updateProfileSchema } from '@tablemoot/schemas/profile';
import { checkHandle, createProfile, getOwnProfile, reportPosition, updateProfile } from '../services/profile.js';

export function addProfileSetupRoutes(router, context) {
  router.get('/handles/availability', async (request, response) => {
    const { handle } = handleQuerySchema.parse(request.query);
    response.json(await checkHandle(context, { handle, userId: request.userId }));
  });

  router.post('/me', async (request, response) => {
    const fields = createProfileSchema.parse(request.body);
    response.status(201).json(await createProfile(context, { userId: request.userId, fields }));
  });
}

export function addProfileRoutes(router, context) {
  router.get('/me', async (request, response) => {
    response.json(await getOwnProfile(context, { userId: request.userId }));
  });

  router.patch('/me', async (request, response) => {
    const changes = updateProfileSchema.parse(request.body);
    response.json(await updateProfile(context, { userId: request.userId, changes }));
  });

  router.put('/me/location', async (request, response) => {
    await reportPosition(context, { userId: request.userId, position: pointSchema.parse(request.body) });
    response.status(204).end();
  });
}
