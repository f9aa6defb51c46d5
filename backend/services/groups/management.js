import { runInTransaction } from '../../adapters/database.js';
import { updateOrganiserName } from '../../models/events.js';
import {
  deleteGroupAndConversation,
  findGroupByClientId,
  insertGroup,
  updateGroupFields,
} from '../../models/groups.js';
import { upsertMembership } from '../../models/memberships.js';
import { findNearestPlace } from '../../models/places.js';
import { lockUser, roundPoint } from '../../models/users.js';
import { cancelFutureEvents } from '../events/cancellation.js';
import { getGroupDetail } from './detail.js';
import { lockOrganisedGroup } from './guards.js';

async function resolveGroup(transaction, fields) {
  const point = await roundPoint(transaction, fields);
  const area = await findNearestPlace(transaction, point);
  return { description: '', gameTypes: [], gameNames: [], ...fields, ...point, areaName: area.name };
}

export async function createGroup(context, { creatorId, fields }) {
  await context.rateLimiter.consume('creations', creatorId);
  const { clientId = null } = fields;
  const now = context.clock.getNow();

  return runInTransaction(context.database, async (transaction) => {
    // The lock makes a concurrent repeat of clientId wait for the first request and find its group.
    await lockUser(transaction, creatorId);
    const existingGroup = await findGroupByClientId(transaction, { creatorId, clientId });
    if (existingGroup) {
      return getGroupDetail(context, transaction, { groupId: existingGroup.id, viewerId: creatorId });
    }

    const group = await resolveGroup(transaction, fields);
    const { id: groupId } = await insertGroup(transaction, { group, creatorId, clientId, now });
    await upsertMembership(transaction, { groupId, userId: creatorId, role: 'organiser', state: 'active', now });
    return getGroupDetail(context, transaction, { groupId, viewerId: creatorId });
  });
}

export function updateGroup(context, { groupId, organiserId, changes }) {
  return runInTransaction(context.database, async (transaction) => {
    const current = await lockOrganisedGroup(transaction, { groupId, organiserId });
    const group = await resolveGroup(transaction, { ...current, kind: current.groupKind, ...changes });
    await updateGroupFields(transaction, group);
    await updateOrganiserName(transaction, { kind: 'group', id: groupId, name: group.name });
    return getGroupDetail(context, transaction, { groupId, viewerId: organiserId });
  });
}

/** Requires the group's row lock. */
export async function deleteLockedGroup(context, transaction, groupId) {
  await cancelFutureEvents(context, transaction, { kind: 'group', id: groupId });
  await deleteGroupAndConversation(transaction, groupId);
}

export function deleteGroup(context, { groupId, organiserId }) {
  return runInTransaction(context.database, async (transaction) => {
    await lockOrganisedGroup(transaction, { groupId, organiserId });
    await deleteLockedGroup(context, transaction, groupId);
  });
}
