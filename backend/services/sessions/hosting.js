import { createSessionSchema, isApprovalRecommended } from '@tablemoot/schemas/sessions';
import { format, parseISO } from 'date-fns';
import { runInTransaction } from '../../adapters/database.js';
import { ForbiddenError, ValidationError } from '../../errors.js';
import { listUserIdsByRsvp, upsertAttendances } from '../../models/attendances.js';
import { findVisibleGroup } from '../../models/groups.js';
import {
  findSessionByClientId,
  insertSession,
  updateSessionFields,
  updateSessionStatus,
} from '../../models/sessions.js';
import { lockUser } from '../../models/users.js';
import { resolveTimeRange } from '../timeRange.js';
import { getSessionDetail } from './detail.js';
import { assertSessionEditable, lockHostedSessionsInScope } from './guards.js';
import { notifyAboutSession } from './notifications.js';
import { resolveSessionPlace } from './place.js';
import { deriveFollowingChanges, listOccurrences } from './recurrence.js';
import { promoteFromWaitlist } from './waitlist.js';

const TIME_AND_PLACE_FIELDS = ['startLocal', 'endLocal', 'address', 'lat', 'lng'];

async function assertGroupLinkAllowed(transaction, { groupId, hostId }) {
  const group = await findVisibleGroup(transaction, { groupId, viewerId: hostId });
  if (!group?.viewerRole) {
    throw new ForbiddenError('members_only', 'Only members can link a session to this group');
  }
}

/** Completes the host's `fields` with the defaults and everything that derives from the place and times. */
async function resolveSession(transaction, { fields, hostId, now, current }) {
  if (fields.groupId && fields.groupId !== current?.groupId) {
    await assertGroupLinkAllowed(transaction, { groupId: fields.groupId, hostId });
  }
  const place = await resolveSessionPlace(transaction, { ...fields, hostId });
  const timeRange = resolveTimeRange({ ...fields, point: place, now, currentStartAt: current?.startAt });
  return {
    description: '',
    experienceLevel: 'any',
    groupId: null,
    requiresApproval: isApprovalRecommended(fields),
    ...fields,
    ...place,
    ...timeRange,
    status: timeRange.endAt > now ? 'scheduled' : 'awaitingResults',
  };
}

/** Rethrows `error`. A refusal that concerns another date than the one in the host's form names that date. */
function rethrowWithDate(error, { startLocal }) {
  if (!(error instanceof ValidationError)) {
    throw error;
  }
  const [fieldName] = Object.keys(error.fields);
  throw new ValidationError({ [fieldName]: `${format(parseISO(startLocal), 'd MMMM')}: ${error.message}` });
}

async function createOccurrence(transaction, { fields, occurrence, hostId, clientId = null, now }) {
  const session = await resolveSession(transaction, { fields: { ...fields, ...occurrence }, hostId, now });
  const { id: sessionId } = await insertSession(transaction, { session, hostId, clientId, occurrence, now });
  await upsertAttendances(transaction, { sessionId, userIds: [hostId], rsvp: 'going', now });
  return sessionId;
}

/** With a `recurrence`, creates every date and resolves to the first. */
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

    const [firstOccurrence, ...laterOccurrences] = listOccurrences(fields);
    const sessionId = await createOccurrence(transaction, {
      fields,
      occurrence: firstOccurrence,
      hostId,
      clientId,
      now,
    });
    for (const occurrence of laterOccurrences) {
      await createOccurrence(transaction, { fields, occurrence, hostId, now }).catch((error) =>
        rethrowWithDate(error, occurrence),
      );
    }
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}

function mergeChanges(current, changes) {
  const fields = { ...current, ...changes };
  if (isApprovalRecommended(fields) && !isApprovalRecommended(current)) {
    fields.requiresApproval = changes.requiresApproval ?? true;
  }
  // A session keeps the address of a store that has since been deleted.
  if (current.placeKind === 'store' && fields.placeKind === 'store' && !fields.storeId) {
    fields.placeKind = 'address';
  }
  return createSessionSchema.parse(fields);
}

async function applySessionChanges(context, transaction, { current, changes, now }) {
  assertSessionEditable(current);
  const { id: sessionId, hostId } = current;
  const fields = { ...mergeChanges(current, changes), id: sessionId };
  const session = await resolveSession(transaction, { fields, hostId, now, current });
  const goingUserIds = await listUserIdsByRsvp(transaction, { sessionId, rsvp: 'going' });
  if (session.maxSeats < goingUserIds.length) {
    throw new ValidationError({ maxSeats: `${goingUserIds.length} players are already going` });
  }

  await updateSessionFields(transaction, session);
  if (TIME_AND_PLACE_FIELDS.some((name) => session[name] !== current[name])) {
    const notification = { session, kind: 'sessionChanged', userIds: goingUserIds, actorId: hostId };
    await notifyAboutSession(context, transaction, notification);
  }
  await promoteFromWaitlist(context, transaction, { sessionId });
}

export function updateSession(context, { sessionId, hostId, changes, scope }) {
  return runInTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    const { session, otherSessions } = await lockHostedSessionsInScope(transaction, { sessionId, hostId, scope, now });

    await applySessionChanges(context, transaction, { current: session, changes, now });
    for (const other of otherSessions) {
      const otherChanges = deriveFollowingChanges({ changes, edited: session, other });
      await applySessionChanges(context, transaction, { current: other, changes: otherChanges, now }).catch((error) =>
        rethrowWithDate(error, other),
      );
    }
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}

/** `session` needs `id`, `hostId` and `gameName`, and its row lock. */
export async function cancelLockedSession(context, transaction, session) {
  await updateSessionStatus(transaction, { sessionId: session.id, status: 'cancelled' });
  const userIds = await listUserIdsByRsvp(transaction, { sessionId: session.id, rsvp: 'going' });
  const notification = { session, kind: 'sessionCancelled', userIds, actorId: session.hostId };
  await notifyAboutSession(context, transaction, notification);
}

export function cancelSession(context, { sessionId, hostId, scope }) {
  return runInTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    const { session, otherSessions } = await lockHostedSessionsInScope(transaction, { sessionId, hostId, scope, now });

    for (const target of [session, ...otherSessions].filter(({ status }) => status !== 'cancelled')) {
      assertSessionEditable(target);
      await cancelLockedSession(context, transaction, target);
    }
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}
