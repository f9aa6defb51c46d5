import { ConflictError, ForbiddenError, requireAvailable } from '../../errors.js';
import { lockEvent } from '../../models/events.js';
import { findEventView } from '../../models/eventViews.js';

export async function requireVisibleEvent(database, { eventId, viewerId }) {
  const event = await findEventView(database, { eventId, viewerId });
  requireAvailable(event?.isVisible);
  return event;
}

/** Reads after the lock is held, so that `registrationCount` cannot be stale. */
export async function lockVisibleEvent(transaction, { eventId, viewerId }) {
  await lockEvent(transaction, eventId);
  return requireVisibleEvent(transaction, { eventId, viewerId });
}

export async function lockOrganisedEvent(transaction, { eventId, organiserId }) {
  const event = await lockVisibleEvent(transaction, { eventId, viewerId: organiserId });
  if (!event.isOrganiser) {
    throw new ForbiddenError('organiser_only', 'Only the organiser can do that');
  }
  return event;
}

function assertEventNotCancelled(event) {
  if (event.status === 'cancelled') {
    throw new ConflictError('event_cancelled', 'This event was cancelled');
  }
}

export function isRegistrationOpen(event, now) {
  return event.status === 'upcoming' && event.startAt > now;
}

export function assertRegistrationOpen(event, now) {
  assertEventNotCancelled(event);
  if (!isRegistrationOpen(event, now)) {
    throw new ConflictError('registration_closed', 'Registration has closed');
  }
}

export function isEventEditable(event, now) {
  return event.status === 'upcoming' && event.endAt > now;
}

export function assertEventEditable(event, now) {
  assertEventNotCancelled(event);
  if (!isEventEditable(event, now)) {
    throw new ConflictError('event_ended', 'This event has ended');
  }
}

export function isEventFull(event) {
  return event.entryCap !== null && event.registrationCount >= event.entryCap;
}

/** A store's owner cannot enter its events. A group's organisers are players, and may enter like anyone else. */
export function isOrganisingStoreOwner(event) {
  return event.isOrganiser && event.organiserKind === 'store';
}
