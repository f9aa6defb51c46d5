import { lockFutureEventsOfEntrant } from '../../models/events.js';
import { lockGroupsOfUser } from '../../models/groups.js';
import { deleteMembership, findSeniorMember, setOrganiserRole } from '../../models/memberships.js';
import { deleteRegistration } from '../../models/registrations.js';
import { deleteFollowsByUser, deleteStoreRow, lockStoreByOwner } from '../../models/stores.js';
import { cancelFutureEvents } from '../events/cancellation.js';
import { promoteWaitlistedEntrants } from '../events/waitlist.js';
import { deleteLockedGroup } from '../groups/management.js';
import { notifyAboutGroup } from '../groups/notifications.js';

async function deleteOwnedStore(context, transaction, userId) {
  const store = await lockStoreByOwner(transaction, userId);
  if (store) {
    await cancelFutureEvents(context, transaction, { kind: 'store', id: store.id });
    await deleteStoreRow(transaction, store.id);
  }
}

/** A group left without an organiser passes to its longest-standing member, or is deleted when it has none. */
async function leaveAllGroups(context, transaction, userId) {
  for (const group of await lockGroupsOfUser(transaction, userId)) {
    await deleteMembership(transaction, { groupId: group.id, userId });
    const seniorMember = await findSeniorMember(transaction, group.id);
    if (!seniorMember) {
      await deleteLockedGroup(context, transaction, group.id);
    } else if (seniorMember.role !== 'organiser') {
      await setOrganiserRole(transaction, { groupId: group.id, userId: seniorMember.userId });
      await notifyAboutGroup(context, transaction, {
        group,
        kind: 'membershipPromoted',
        userIds: [seniorMember.userId],
      });
    }
  }
}

async function releaseFutureEntries(context, transaction, userId) {
  for (const event of await lockFutureEventsOfEntrant(transaction, { userId, now: context.clock.getNow() })) {
    await deleteRegistration(transaction, { eventId: event.id, userId });
    await promoteWaitlistedEntrants(context, transaction, { event });
  }
}

/** The part of account deletion that concerns stores, groups and events. Entries in started events stay. */
export async function removeUserFromCommunity(context, transaction, { userId }) {
  await deleteOwnedStore(context, transaction, userId);
  await deleteFollowsByUser(transaction, userId);
  await leaveAllGroups(context, transaction, userId);
  await releaseFutureEntries(context, transaction, userId);
}
