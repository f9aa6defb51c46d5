import { countAttendances, upsertAttendances } from '../../models/attendances.js';
import { lockSession } from '../../models/sessions.js';
import {
  listFirstWaitlistEntries,
  preapproveWaitlistEntry,
  removeIneligibleWaitlistEntries,
} from '../../models/waitlist.js';
import { isSessionOpen } from './guards.js';
import { notifyAboutSession } from './notifications.js';

/** Requires the session's row lock. A repeat keeps the user's position. */
export async function addToWaitlist({ clock }, transaction, { sessionId, userId, currentRsvp }) {
  if (currentRsvp !== 'waitlisted') {
    await upsertAttendances(transaction, { sessionId, userIds: [userId], rsvp: 'waitlisted', now: clock.getNow() });
  }
  if (currentRsvp === 'invited') {
    await preapproveWaitlistEntry(transaction, { sessionId, userId });
  }
}

/**
 * Gives the free seats to the first in line. Call it in every transaction that can free a seat.
 * An entry that needs the host's approval becomes a request, and each open request reserves a seat until it is answered.
 */
export async function promoteFromWaitlist(context, transaction, { sessionId }) {
  const session = await lockSession(transaction, sessionId);
  const now = context.clock.getNow();
  const { goingCount, requestCount, waitlistCount } = await countAttendances(transaction, sessionId);
  const freeSeatCount = session.maxSeats - goingCount - (session.requiresApproval ? requestCount : 0);
  if (!isSessionOpen(session, now) || waitlistCount === 0 || freeSeatCount <= 0) {
    return;
  }

  await removeIneligibleWaitlistEntries(transaction, sessionId);
  const entries = await listFirstWaitlistEntries(transaction, { sessionId, limit: freeSeatCount });
  const needsApproval = (entry) => session.requiresApproval && !entry.isPreapproved;
  const seatedIds = entries.filter((entry) => !needsApproval(entry)).map((entry) => entry.userId);
  const requesterIds = entries.filter(needsApproval).map((entry) => entry.userId);

  await upsertAttendances(transaction, { sessionId, userIds: seatedIds, rsvp: 'going', now });
  await notifyAboutSession(context, transaction, { session, kind: 'waitlistPromoted', userIds: seatedIds });
  await upsertAttendances(transaction, { sessionId, userIds: requesterIds, rsvp: 'requested', now });
  for (const actorId of requesterIds) {
    await notifyAboutSession(context, transaction, {
      session,
      kind: 'joinRequest',
      userIds: [session.hostId],
      actorId,
    });
  }
}
