import { runInTransaction } from '../../adapters/database.js';
import { ForbiddenError, requireAvailable } from '../../errors.js';
import { listInvitationCandidates, upsertAttendances } from '../../models/attendances.js';
import { getSessionDetail } from './detail.js';
import { assertSessionOpen, lockHostedSession } from './guards.js';
import { notifyAboutSession } from './notifications.js';

const INVITABLE_RSVPS = [null, 'requested', 'left', 'removed'];

export async function inviteToSession(context, { sessionId, hostId, userIds }) {
  await context.rateLimiter.consume('creations', hostId);
  const now = context.clock.getNow();

  return runInTransaction(context.database, async (transaction) => {
    const session = await lockHostedSession(transaction, { sessionId, hostId });
    assertSessionOpen(session, now);

    const candidates = await listInvitationCandidates(transaction, { sessionId, hostId, userIds });
    requireAvailable(candidates.length === new Set(userIds).size);
    const invitees = candidates.filter((candidate) => INVITABLE_RSVPS.includes(candidate.rsvp));
    if (session.visibility === 'friends' && invitees.some((invitee) => !invitee.isFriend)) {
      throw new ForbiddenError('friends_only', 'Only your friends can be invited to a friends-only session');
    }

    const inviteeIds = invitees.map((invitee) => invitee.id);
    await upsertAttendances(transaction, { sessionId, userIds: inviteeIds, rsvp: 'invited', now });
    await notifyAboutSession(context, transaction, { session, kind: 'invite', userIds: inviteeIds, actorId: hostId });
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}
