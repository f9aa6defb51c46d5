import { pageQuerySchema } from '@tablemoot/schemas/common';
import { createEventSchema, updateEventSchema } from '@tablemoot/schemas/events';
import { cancelEvent } from '../services/events/cancellation.js';
import { getEvent, getRegistrations } from '../services/events/detail.js';
import { createEvent, updateEvent } from '../services/events/publishing.js';
import {
  joinEventWaitlist,
  registerForEvent,
  removeEntrant,
  unregisterFromEvent,
} from '../services/events/registration.js';
import { parseIdParams } from './parseIdParams.js';

export function addEventRoutes(router, context) {
  router.post('/events', async (request, response) => {
    const fields = createEventSchema.parse(request.body);
    response.status(201).json(await createEvent(context, { creatorId: request.userId, fields }));
  });

  router.get('/events/:eventId', async (request, response) => {
    const { eventId } = parseIdParams(request);
    response.json(await getEvent(context, { eventId, viewerId: request.userId }));
  });

  router.patch('/events/:eventId', async (request, response) => {
    const { eventId } = parseIdParams(request);
    const changes = updateEventSchema.parse(request.body);
    response.json(await updateEvent(context, { eventId, organiserId: request.userId, changes }));
  });

  router.post('/events/:eventId/cancel', async (request, response) => {
    const { eventId } = parseIdParams(request);
    response.json(await cancelEvent(context, { eventId, organiserId: request.userId }));
  });

  router.put('/events/:eventId/registration', async (request, response) => {
    const { eventId } = parseIdParams(request);
    response.json(await registerForEvent(context, { eventId, userId: request.userId }));
  });

  router.delete('/events/:eventId/registration', async (request, response) => {
    const { eventId } = parseIdParams(request);
    response.json(await unregisterFromEvent(context, { eventId, userId: request.userId }));
  });

  router.post('/events/:eventId/waitlist', async (request, response) => {
    const { eventId } = parseIdParams(request);
    response.json(await joinEventWaitlist(context, { eventId, userId: request.userId }));
  });

  router.get('/events/:eventId/registrations', async (request, response) => {
    const { eventId } = parseIdParams(request);
    const query = pageQuerySchema.parse(request.query);
    response.json(await getRegistrations(context, { ...query, eventId, viewerId: request.userId }));
  });

  router.delete('/events/:eventId/registrations/:userId', async (request, response) => {
    const { eventId, userId } = parseIdParams(request);
    response.json(await removeEntrant(context, { eventId, userId, organiserId: request.userId }));
  });
}
