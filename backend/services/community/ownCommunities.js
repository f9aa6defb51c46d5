import { listOwnGroups } from '../../models/groups.js';
import { findOwnStoreCard, listFollowedStores } from '../../models/stores.js';
import { addOpeningStatus } from '../stores/openingHours.js';

const MAX_ITEMS_PER_LIST = 200;

/** What Create Event needs to post as the store or group on `card`, and to prefill the place. */
function toEventOrganiser({ kind, id, name, address = null, areaName, lat, lng }) {
  return { organiserKind: kind, organiserId: id, name, address, areaName, lat, lng };
}

export async function getOwnCommunities({ database, clock }, { viewerId }) {
  const now = clock.getNow();
  const [store, followedStores, groups] = await Promise.all([
    findOwnStoreCard(database, viewerId),
    listFollowedStores(database, { viewerId, limit: MAX_ITEMS_PER_LIST }),
    listOwnGroups(database, { viewerId, limit: MAX_ITEMS_PER_LIST }),
  ]);
  const organisedGroups = groups.filter((group) => group.viewerRole === 'organiser');

  return {
    store: store ? addOpeningStatus(store, now) : null,
    followedStores: followedStores.map((followedStore) => addOpeningStatus(followedStore, now)),
    groups,
    eventOrganisers: (store ? [store, ...organisedGroups] : organisedGroups).map(toEventOrganiser),
  };
}
