import { runInTransaction } from '../../adapters/database.js';
import { ConflictError, ForbiddenError, requireAvailable } from '../../errors.js';
import {
  deleteRegistration,
  findRegistrationState,
  insertRegistration,
  updateRegistrationState,
} from '../../models/registrations.js';
import { getEventDetail } from './detail.js';
import { assertRegistrationOpen, isOrganisingStoreOwner, lockOrganisedEvent, lockVisibleEvent } from './guards.js';
import { notifyAboutEvent } from './notifications.js';
import { promoteWaitlistedEntrants } from './waitlist.js';

function assertMayEnter(event) {
  if (isOrganisingStoreOwner(event)) {
    throw new ConflictError('organiser_cannot_register', 'You’re running this event, so you don’t need an entry');
  }
  if (event.viewerRegistration === 'removed') {
    throw new ForbiddenError('registration_removed', 'The organiser removed you from this event');
  }
}

/** Puts the user at the end of the line and hands out the free entries in order, so that nobody jumps the queue. */
async function enterQueue(context, transaction, { eventId, userId }) {
  const now = context.clock.getNow();
  const event = await lockVisibleEvent(transaction, { eventId, viewerId: userId });
  assertRegistrationOpen(event, now);
  assertMayEnter(event);

  if (event.viewerRegistration === null) {
    await insertRegistration(transaction, { eventId, userId, state: 'waitlisted', now });
  }
  await promoteWaitlistedEntrants(context, transaction, { event, actingUserId: userId });
  return getEventDetail(context, transaction, { eventId, viewerId: userId });
}

export function registerForEvent(context, { eventId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    const event = await enterQueue(context, transaction, { eventId, userId });
    if (event.viewerRegistration === 'waitlisted') {
      // The rollback takes a newly queued user off the waitlist again.
      throw new ConflictError('event_full', 'Event full');
    }
    return event;
  });
}

/** Registers the user instead when an entry is free. */
export function joinEventWaitlist(context, { eventId, userId }) {
  return runInTransaction(context.database, (transaction) => enterQueue(context, transaction, { eventId, userId }));
}

/** Also leaves the waitlist. */
export function unregisterFromEvent(context, { eventId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    const event = await lockVisibleEvent(transaction, { eventId, viewerId: userId });
    assertRegistrationOpen(event, context.clock.getNow());

    // Deleting a 'removed' row would lift the organiser's ban.
    if (event.viewerRegistration !== 'removed') {
      await deleteRegistration(transaction, { eventId, userId });
      await promoteWaitlistedEntrants(context, transaction, { event });
    }
    return getEventDetail(context, transaction, { eventId, viewerId: userId });
  });
}

export function removeEntrant(context, { eventId, organiserId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    const event = await lockOrganisedEvent(transaction, { eventId, organiserId });
    assertRegistrationOpen(event, context.clock.getNow());

    const state = requireAvailable(await findRegistrationState(transaction, { eventId, userId }));
    if (state !== 'removed') {
      await updateRegistrationState(transaction, { eventId, userId, state: 'removed' });
      const notification = { event, kind: 'registrationRemoved', userIds: [userId], actorId: organiserId };
      await notifyAboutEvent(context, transaction, notification);
      await promoteWaitlistedEntrants(context, transaction, { event });
    }
    return getEventDetail(context, transaction, { eventId, viewerId: organiserId });
  });
}
