import { registerWaitlistedUsers } from '../../models/registrations.js';
import { isRegistrationOpen } from './guards.js';
import { notifyAboutEvent } from './notifications.js';

/**
 * Call with the event's row lock after any change that can free an entry. Promotion stops at the start.
 * `actingUserId` gets no notification, because the response tells them.
 */
export async function promoteWaitlistedEntrants(context, transaction, { event, actingUserId }) {
  const now = context.clock.getNow();
  if (!isRegistrationOpen(event, now)) {
    return;
  }
  const promotedIds = await registerWaitlistedUsers(transaction, { eventId: event.id, now });
  const userIds = promotedIds.filter((userId) => userId !== actingUserId);
  if (userIds.length > 0) {
    await notifyAboutEvent(context, transaction, { event, kind: 'waitlistPromoted', userIds });
  }
}
