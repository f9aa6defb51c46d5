import { runInTransaction } from '../../adapters/database.js';
import { ValidationError } from '../../errors.js';
import { findEventByClientId, insertEvent, updateEventFields } from '../../models/events.js';
import { listActiveMemberIds } from '../../models/memberships.js';
import { findNearestPlace } from '../../models/places.js';
import { listRegistrantIds } from '../../models/registrations.js';
import { listFollowerIds } from '../../models/stores.js';
import { lockUser } from '../../models/users.js';
import { assertCompetitionNotStarted } from '../competitions/guards.js';
import { lockOrganisedGroup } from '../groups/guards.js';
import { lockOwnedStore } from '../stores/guards.js';
import { resolveTimeRange } from '../timeRange.js';
import { getEventDetail } from './detail.js';
import { assertEventEditable, lockOrganisedEvent } from './guards.js';
import { notifyAboutEvent } from './notifications.js';
import { promoteWaitlistedEntrants } from './waitlist.js';

const TIME_AND_PLACE_FIELDS = ['startLocal', 'endLocal', 'address', 'lat', 'lng'];
const EVENT_DEFAULTS = { description: '', gameName: null, gameType: null, entryCap: null };

async function resolveEvent(transaction, { fields, now, currentStartAt }) {
  const timeRange = resolveTimeRange({ ...fields, point: fields, now, currentStartAt });
  const area = await findNearestPlace(transaction, fields);
  return { ...EVENT_DEFAULTS, ...fields, ...timeRange, areaName: area.name };
}

/** Refuses a store or group that the user may not post as. `audienceIds` are its followers or members. */
async function lockOrganiser(transaction, { organiserKind: kind, organiserId: id, userId }) {
  if (kind === 'store') {
    const { name } = await lockOwnedStore(transaction, { storeId: id, ownerId: userId });
    return { kind, id, name, audienceIds: await listFollowerIds(transaction, id) };
  }
  const { name } = await lockOrganisedGroup(transaction, { groupId: id, organiserId: userId });
  return { kind, id, name, audienceIds: await listActiveMemberIds(transaction, { groupId: id }) };
}

export async function createEvent(context, { creatorId, fields }) {
  await context.rateLimiter.consume('creations', creatorId);
  const { clientId = null } = fields;
  const now = context.clock.getNow();

  return runInTransaction(context.database, async (transaction) => {
    // The lock makes a concurrent repeat of clientId wait for the first request and find its event.
    await lockUser(transaction, creatorId);
    const existingEvent = await findEventByClientId(transaction, { creatorId, clientId });
    if (existingEvent) {
      return getEventDetail(context, transaction, { eventId: existingEvent.id, viewerId: creatorId });
    }

    const organiser = await lockOrganiser(transaction, { ...fields, userId: creatorId });
    const event = await resolveEvent(transaction, { fields, now });
    const { id } = await insertEvent(transaction, { event, organiser, creatorId, clientId, now });
    await notifyAboutEvent(context, transaction, {
      event: { ...event, id },
      kind: 'eventPublished',
      userIds: organiser.audienceIds,
      actorId: creatorId,
      detail: organiser.name,
    });
    return getEventDetail(context, transaction, { eventId: id, viewerId: creatorId });
  });
}

export function updateEvent(context, { eventId, organiserId, changes }) {
  return runInTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    const current = await lockOrganisedEvent(transaction, { eventId, organiserId });
    assertEventEditable(current, now);

    const fields = { ...current, kind: current.eventKind, ...changes };
    const event = await resolveEvent(transaction, { fields, now, currentStartAt: current.startAt });
    if (event.kind !== current.eventKind || event.startAt.getTime() !== current.startAt.getTime()) {
      await assertCompetitionNotStarted(transaction, eventId);
    }
    if (event.entryCap !== null && event.entryCap < current.registrationCount) {
      throw new ValidationError({ entryCap: `${current.registrationCount} players are already registered` });
    }

    await updateEventFields(transaction, event);
    if (TIME_AND_PLACE_FIELDS.some((name) => event[name] !== current[name])) {
      const userIds = await listRegistrantIds(transaction, eventId);
      await notifyAboutEvent(context, transaction, { event, kind: 'eventChanged', userIds, actorId: organiserId });
    }
    await promoteWaitlistedEntrants(context, transaction, { event });
    return getEventDetail(context, transaction, { eventId, viewerId: organiserId });
  });
}
