import { listUserIdsByRsvp } from '../../models/attendances.js';
import { insertPlays, markFinalIfDue } from '../../models/results.js';
import { notifyAboutSession } from '../sessions/notifications.js';

/** Makes the session final once everyone has confirmed or the deadline has passed. Requires its row lock. */
export async function finaliseIfDue(context, transaction, sessionId) {
  const session = await markFinalIfDue(transaction, { sessionId, now: context.clock.getNow() });
  if (session) {
    await insertPlays(transaction, sessionId);
    const userIds = await listUserIdsByRsvp(transaction, { sessionId, rsvp: 'going' });
    await notifyAboutSession(context, transaction, { session, kind: 'resultFinal', userIds });
  }
}
