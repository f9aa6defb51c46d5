import { createSessionSchema, isApprovalRecommended } from '@tablemoot/schemas/sessions';
import { runInTransaction } from '../../adapters/database.js';
import { ValidationError } from '../../errors.js';
import { listUserIdsByRsvp, upsertAttendances } from '../../models/attendances.js';
import {
  findSessionByClientId,
  insertSession,
  updateSessionFields,
  updateSessionStatus,
} from '../../models/sessions.js';
import { lockUser } from '../../models/users.js';
import { resolveTimeRange } from '../timeRange.js';
import { getSessionDetail } from './detail.js';
import { assertSessionEditable, lockHostedSession } from './guards.js';
import { notifyAboutSession } from './notifications.js';
import { resolveSessionPlace } from './place.js';

const TIME_AND_PLACE_FIELDS = ['startLocal', 'endLocal', 'address', 'lat', 'lng'];

/** Completes the host's `fields` with the defaults and everything that derives from the place and times. */
async function resolveSession(transaction, { fields, hostId, now, currentStartAt }) {
  const place = await resolveSessionPlace(transaction, { ...fields, hostId });
  const timeRange = resolveTimeRange({ ...fields, point: place, now, currentStartAt });
  return {
    description: '',
    experienceLevel: 'any',
    requiresApproval: isApprovalRecommended(fields),
    ...fields,
    ...place,
    ...timeRange,
    status: timeRange.endAt > now ? 'scheduled' : 'awaitingResults',
  };
}

export async function createSession(context, { hostId, fields }) {
  await context.rateLimiter.consume('creations', hostId);
  const { clientId = null } = fields;
  const now = context.clock.getNow();

  return runInTransaction(context.database, async (transaction) => {
    // The lock makes a concurrent repeat of clientId wait for the first request and find its session.
    await lockUser(transaction, hostId);
    const existingSession = await findSessionByClientId(transaction, { hostId, clientId });
    if (existingSession) {
      return getSessionDetail(context, transaction, { sessionId: existingSession.id, viewerId: hostId });
    }

    const session = await resolveSession(transaction, { fields, hostId, now });
    const { id: sessionId } = await insertSession(transaction, { session, hostId, clientId, now });
    await upsertAttendances(transaction, { sessionId, userIds: [hostId], rsvp: 'going', now });
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}

function mergeChanges(current, changes) {
  const fields = { ...current, ...changes };
  if (isApprovalRecommended(fields) && !isApprovalRecommended(current)) {
    fields.requiresApproval = changes.requiresApproval ?? true;
  }
  return createSessionSchema.parse(fields);
}

export function updateSession(context, { sessionId, hostId, changes }) {
  return runInTransaction(context.database, async (transaction) => {
    const current = await lockHostedSession(transaction, { sessionId, hostId });
    assertSessionEditable(current);

    const fields = { ...mergeChanges(current, changes), id: sessionId };
    const now = context.clock.getNow();
    const session = await resolveSession(transaction, { fields, hostId, now, currentStartAt: current.startAt });
    const goingUserIds = await listUserIdsByRsvp(transaction, { sessionId, rsvp: 'going' });
    if (session.maxSeats < goingUserIds.length) {
      throw new ValidationError({ maxSeats: `${goingUserIds.length} players are already going` });
    }

    await updateSessionFields(transaction, session);
    if (TIME_AND_PLACE_FIELDS.some((name) => session[name] !== current[name])) {
      const notification = { session, kind: 'sessionChanged', userIds: goingUserIds, actorId: hostId };
      await notifyAboutSession(context, transaction, notification);
    }
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}

export function cancelSession(context, { sessionId, hostId }) {
  return runInTransaction(context.database, async (transaction) => {
    const session = await lockHostedSession(transaction, { sessionId, hostId });
    if (session.status !== 'cancelled') {
      assertSessionEditable(session);
      await updateSessionStatus(transaction, { sessionId, status: 'cancelled' });
      const userIds = await listUserIdsByRsvp(transaction, { sessionId, rsvp: 'going' });
      await notifyAboutSession(context, transaction, { session, kind: 'sessionCancelled', userIds, actorId: hostId });
    }
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}
