import { runInTransaction } from '../../adapters/database.js';
import { ForbiddenError, requireAvailable } from '../../errors.js';
import { listInvitationCandidates, upsertAttendances } from '../../models/attendances.js';
import { findVisibleGroup } from '../../models/groups.js';
import { listActiveMemberIds } from '../../models/memberships.js';
import { getSessionDetail } from './detail.js';
import { assertSessionOpen, lockHostedSessionsInScope } from './guards.js';
import { notifyAboutSession } from './notifications.js';
import { promoteFromWaitlist } from './waitlist.js';

const INVITABLE_RSVPS = [null, 'requested', 'left', 'removed'];

function isInvitable(candidate) {
  return INVITABLE_RSVPS.includes(candidate.rsvp);
}

function isInAudience(candidate, session) {
  return session.visibility !== 'friends' || candidate.isFriend;
}

function listCandidates(transaction, { session, userIds }) {
  return listInvitationCandidates(transaction, { sessionId: session.id, hostId: session.hostId, userIds });
}

/** Players chosen by name are refused if they cannot be invited, whereas a group's members are skipped. */
async function assertChosenUsersInvitable(transaction, { session, userIds }) {
  const candidates = await listCandidates(transaction, { session, userIds });
  requireAvailable(candidates.length === new Set(userIds).size);
  if (candidates.some((candidate) => isInvitable(candidate) && !isInAudience(candidate, session))) {
    throw new ForbiddenError('friends_only', 'Only your friends can be invited to a friends-only session');
  }
}

async function listOrganisedMemberIds(transaction, { groupId, hostId }) {
  const group = requireAvailable(await findVisibleGroup(transaction, { groupId, viewerId: hostId }));
  if (group.viewerRole !== 'organiser') {
    throw new ForbiddenError('organiser_only', 'Only an organiser can invite the whole group');
  }
  return listActiveMemberIds(transaction, { groupId });
}

/** Resolves to the ids of the newly invited users. Inviting a group does not lift the host's removal of a member. */
async function storeInvitations(context, transaction, { session, userIds, isGroupInvitation }) {
  const candidates = await listCandidates(transaction, { session, userIds });
  const inviteeIds = candidates
    .filter((candidate) => isInvitable(candidate) && isInAudience(candidate, session))
    .filter((candidate) => !(isGroupInvitation && candidate.rsvp === 'removed'))
    .map((candidate) => candidate.id);
  const sessionId = session.id;
  await upsertAttendances(transaction, {
    sessionId,
    userIds: inviteeIds,
    rsvp: 'invited',
    now: context.clock.getNow(),
  });
  // A request that became an invitation no longer reserves a seat.
  await promoteFromWaitlist(context, transaction, { sessionId });
  return inviteeIds;
}

/** Invites `userIds` or the members of `groupId`. Each gets one notification, however many dates `scope` covers. */
export async function inviteToSession(context, { sessionId, hostId, userIds, groupId, scope }) {
  await context.rateLimiter.consume('creations', hostId);

  return runInTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    const { session, otherSessions } = await lockHostedSessionsInScope(transaction, { sessionId, hostId, scope, now });
    assertSessionOpen(session, now);
    if (userIds) {
      await assertChosenUsersInvitable(transaction, { session, userIds });
    }
    const invitation = {
      userIds: userIds ?? (await listOrganisedMemberIds(transaction, { groupId, hostId })),
      isGroupInvitation: !userIds,
    };

    const notifiedIds = new Set();
    for (const target of [session, ...otherSessions]) {
      const inviteeIds = await storeInvitations(context, transaction, { ...invitation, session: target });
      await notifyAboutSession(context, transaction, {
        session: target,
        kind: 'invite',
        userIds: inviteeIds.filter((userId) => !notifiedIds.has(userId)),
        actorId: hostId,
      });
      inviteeIds.forEach((userId) => notifiedIds.add(userId));
    }
    return getSessionDetail(context, transaction, { sessionId, viewerId: hostId });
  });
}
