import { Router } from 'express';
import { NotAvailableError } from '../errors.js';
import { createAuthenticator, refuseSuspendedUser, requireProfile } from '../middleware/authentication.js';
import { addAuthRoutes } from './auth.js';
import { addHealthRoutes } from './health.js';
import { addLinkRoutes } from './links.js';
import { addMapRoutes } from './map.js';
import { addMediaDownloadRoutes, addMediaUploadRoutes } from './media.js';
import { addProfileRoutes, addProfileSetupRoutes } from './profile.js';
import { addScheduleRoutes } from './schedule.js';
import { addSessionRoutes } from './sessions.js';

/** A route's position decides who may call it: each `router.use` guards everything below it. */
export function createApiRouter(context) {
  const router = Router();

  addHealthRoutes(router, context);
  addAuthRoutes(router, context);
  addLinkRoutes(router);
  addMediaDownloadRoutes(router, context);

  router.use(createAuthenticator(context));
  router.use(refuseSuspendedUser);
  addProfileSetupRoutes(router, context);
  addMediaUploadRoutes(router, context);

  router.use(requireProfile);
  addMapRoutes(router, context);
  addProfileRoutes(router, context);
  addScheduleRoutes(router, context);
  addSessionRoutes(router, context);

  router.use(() => {
    throw new NotAvailableError();
  });
  return router;
}
