import { Router } from 'express';
import { NotAvailableError } from '../errors.js';
import { createAuthenticator, refuseSuspendedUser, requireProfile } from '../middleware/authentication.js';
import { addAccountRoutes } from './account.js';
import { addAuthRoutes } from './auth.js';
import { addBlockRoutes } from './blocks.js';
import { addCollectionRoutes } from './collection.js';
import { addCompetitionRoutes } from './competitions.js';
import { addConversationRoutes } from './conversations.js';
import { addDiscoverRoutes } from './discover.js';
import { addEventRoutes } from './events.js';
import { addFriendRoutes } from './friends.js';
import { addGroupRoutes } from './groups.js';
import { addHealthRoutes } from './health.js';
import { addLinkRoutes } from './links.js';
import { addMapRoutes } from './map.js';
import { addMediaDownloadRoutes, addMediaUploadRoutes } from './media.js';
import { addNotificationRoutes } from './notifications.js';
import { addPlaceRoutes } from './places.js';
import { addProfileRoutes, addProfileSetupRoutes } from './profile.js';
import { addReportRoutes } from './reports.js';
import { addResultRoutes } from './results.js';
import { addScheduleRoutes } from './schedule.js';
import { addSessionRoutes } from './sessions.js';
import { addStatsRoutes } from './stats.js';
import { addStoreRoutes } from './stores.js';
import { addUserRoutes } from './users.js';

/** A route's position decides who may call it: each `router.use` guards everything below it. */
export function createApiRouter(context) {
  const router = Router();

  addHealthRoutes(router, context);
  addAuthRoutes(router, context);
  addLinkRoutes(router);
  addMediaDownloadRoutes(router, context);

  router.use(createAuthenticator(context));
  addAccountRoutes(router, context);

  router.use(refuseSuspendedUser);
  addProfileSetupRoutes(router, context);
  addMediaUploadRoutes(router, context);
  addPlaceRoutes(router, context);

  router.use(requireProfile);
  addBlockRoutes(router, context);
  addCollectionRoutes(router, context);
  addCompetitionRoutes(router, context);
  addConversationRoutes(router, context);
  addDiscoverRoutes(router, context);
  addEventRoutes(router, context);
  addFriendRoutes(router, context);
  addGroupRoutes(router, context);
  addMapRoutes(router, context);
  addNotificationRoutes(router, context);
  addProfileRoutes(router, context);
  addReportRoutes(router, context);
  addResultRoutes(router, context);
  addScheduleRoutes(router, context);
  addSessionRoutes(router, context);
  addStatsRoutes(router, context);
  addStoreRoutes(router, context);
  addUserRoutes(router, context);

  router.use(() => {
    throw new NotAvailableError();
  });
  return router;
}
