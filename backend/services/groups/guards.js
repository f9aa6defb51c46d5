import { ForbiddenError, requireAvailable } from '../../errors.js';
import { findVisibleGroup, lockGroup } from '../../models/groups.js';

/** Reads after the lock is held, so that the viewer's role and the counts cannot be stale. */
export async function lockVisibleGroup(transaction, { groupId, viewerId }) {
  await lockGroup(transaction, groupId);
  return requireAvailable(await findVisibleGroup(transaction, { groupId, viewerId }));
}

export async function lockOrganisedGroup(transaction, { groupId, organiserId }) {
  const group = await lockVisibleGroup(transaction, { groupId, viewerId: organiserId });
  if (group.viewerRole !== 'organiser') {
    throw new ForbiddenError('organiser_only', 'Only an organiser can do that');
  }
  return group;
}

export function isLastOrganiser(group) {
  return group.viewerRole === 'organiser' && group.organiserCount === 1;
}
