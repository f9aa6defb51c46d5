import { runInTransaction } from '../../adapters/database.js';
import { ConflictError, requireAvailable } from '../../errors.js';
import { findVisibleGroup } from '../../models/groups.js';
import {
  activateRequestedMemberships,
  deleteMembership,
  findMembership,
  listActiveMemberIds,
  setOrganiserRole,
  upsertMembership,
} from '../../models/memberships.js';
import { buildGroupDetail, getGroupDetail } from './detail.js';
import { isLastOrganiser, lockOrganisedGroup, lockVisibleGroup } from './guards.js';
import { notifyAboutGroup } from './notifications.js';

function setMembershipState({ clock }, transaction, { groupId, userId, state }) {
  return upsertMembership(transaction, { groupId, userId, state, now: clock.getNow() });
}

/** Ends a membership or request. A removed member's row stays, because their return still needs approval. */
async function endMembership(context, transaction, { groupId, userId }) {
  const membership = await findMembership(transaction, { groupId, userId });
  if (membership?.wasRemoved) {
    await setMembershipState(context, transaction, { groupId, userId, state: 'removed' });
  } else {
    await deleteMembership(transaction, { groupId, userId });
  }
}

/** Joins an open group, or asks to join. */
export function joinGroup(context, { groupId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    const group = await lockVisibleGroup(transaction, { groupId, viewerId: userId });
    const state = group.requiresApproval ? 'requested' : 'active';
    if (group.viewerState !== 'active' && group.viewerState !== state) {
      await setMembershipState(context, transaction, { groupId, userId, state });
      if (state === 'requested') {
        const userIds = await listActiveMemberIds(transaction, { groupId, roles: ['organiser'] });
        await notifyAboutGroup(context, transaction, { group, kind: 'joinRequest', userIds, actorId: userId });
      }
    }
    return getGroupDetail(context, transaction, { groupId, viewerId: userId });
  });
}

/** Also withdraws a request. */
export function leaveGroup(context, { groupId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    const group = await lockVisibleGroup(transaction, { groupId, viewerId: userId });
    if (isLastOrganiser(group)) {
      throw new ConflictError('last_organiser', 'Make someone else an organiser first, or delete the group');
    }
    await endMembership(context, transaction, { groupId, userId });

    // Leaving a group whose organisers are all suspended ends the viewer's access to it.
    const remainingGroup = await findVisibleGroup(transaction, { groupId, viewerId: userId });
    const formerGroup = { ...group, viewerRole: null, viewerState: null };
    return buildGroupDetail(context, transaction, { group: remainingGroup ?? formerGroup, viewerId: userId });
  });
}

/** Runs an organiser's `applyChange(transaction, membership)`, which resolves to the kind of notification, if any. */
function changeMembership(context, { groupId, organiserId, userId }, applyChange) {
  return runInTransaction(context.database, async (transaction) => {
    const group = await lockOrganisedGroup(transaction, { groupId, organiserId });
    const membership = requireAvailable(await findMembership(transaction, { groupId, userId }));
    const kind = await applyChange(transaction, membership);
    if (kind) {
      await notifyAboutGroup(context, transaction, { group, kind, userIds: [userId], actorId: organiserId });
    }
    return getGroupDetail(context, transaction, { groupId, viewerId: organiserId });
  });
}

export function approveMember(context, { groupId, organiserId, userId }) {
  return changeMembership(context, { groupId, organiserId, userId }, async (transaction, { state }) => {
    if (state === 'active') {
      return null;
    }
    requireAvailable(state === 'requested');
    await setMembershipState(context, transaction, { groupId, userId, state: 'active' });
    return 'membershipApproved';
  });
}

export function approveAllRequests(context, { groupId, organiserId }) {
  return runInTransaction(context.database, async (transaction) => {
    const group = await lockOrganisedGroup(transaction, { groupId, organiserId });
    const now = context.clock.getNow();
    const userIds = await activateRequestedMemberships(transaction, { groupId, viewerId: organiserId, now });
    await notifyAboutGroup(context, transaction, { group, kind: 'membershipApproved', userIds, actorId: organiserId });
    return getGroupDetail(context, transaction, { groupId, viewerId: organiserId });
  });
}

export function promoteMember(context, { groupId, organiserId, userId }) {
  return changeMembership(context, { groupId, organiserId, userId }, async (transaction, { state, role }) => {
    if (role === 'organiser') {
      return null;
    }
    requireAvailable(state === 'active');
    await setOrganiserRole(transaction, { groupId, userId });
    return 'membershipPromoted';
  });
}

/** Removes a member or declines a request. */
export function removeMember(context, { groupId, organiserId, userId }) {
  if (userId === organiserId) {
    return leaveGroup(context, { groupId, userId });
  }
  return changeMembership(context, { groupId, organiserId, userId }, async (transaction, { state }) => {
    if (state !== 'active') {
      await endMembership(context, transaction, { groupId, userId });
      return null;
    }
    await setMembershipState(context, transaction, { groupId, userId, state: 'removed' });
    return 'membershipRemoved';
  });
}
