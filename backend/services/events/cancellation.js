import { runInTransaction } from '../../adapters/database.js';
import { lockFutureEventsOfOrganiser, updateEventStatus } from '../../models/events.js';
import { listRegistrantIds } from '../../models/registrations.js';
import { getEventDetail } from './detail.js';
import { assertEventEditable, lockOrganisedEvent } from './guards.js';
import { notifyAboutEvent } from './notifications.js';

async function cancelLockedEvent(context, transaction, event) {
  await updateEventStatus(transaction, { eventId: event.id, status: 'cancelled' });
  const userIds = await listRegistrantIds(transaction, event.id);
  // Without an actor, the notice also reaches an entrant who is blocked with the organiser.
  await notifyAboutEvent(context, transaction, { event, kind: 'eventCancelled', userIds });
}

export function cancelEvent(context, { eventId, organiserId }) {
  return runInTransaction(context.database, async (transaction) => {
    const event = await lockOrganisedEvent(transaction, { eventId, organiserId });
    if (event.status !== 'cancelled') {
      assertEventEditable(event, context.clock.getNow());
      await cancelLockedEvent(context, transaction, event);
    }
    return getEventDetail(context, transaction, { eventId, viewerId: organiserId });
  });
}

/** Cancels the events that have not started of `organiser`, a store or group as `{kind, id}`. */
export async function cancelFutureEvents(context, transaction, organiser) {
  for (const event of await lockFutureEventsOfOrganiser(transaction, { organiser, now: context.clock.getNow() })) {
    await cancelLockedEvent(context, transaction, event);
  }
}
