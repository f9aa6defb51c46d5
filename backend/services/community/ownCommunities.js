import { listLatestEventPlaces } from '../../models/events.js';
import { listOwnGroups } from '../../models/groups.js';
import { findOwnStoreCard, listFollowedStores } from '../../models/stores.js';
import { addOpeningStatus } from '../stores/openingHours.js';

const MAX_ITEMS_PER_LIST = 200;

/** What Create Event needs to post as the store or group on `card`, and to prefill the place. */
function toEventOrganiser({ kind, id, name, address = null, areaName, lat, lng }) {
  return { organiserKind: kind, organiserId: id, name, address, areaName, lat, lng };
}

/** A group has no address of its own, so it takes the place of its latest event. */
async function addLatestEventPlaces(database, groups) {
  const groupIds = groups.map((group) => group.id);
  const places = await listLatestEventPlaces(database, groupIds);
  return groups.map((group) => ({ ...group, ...places.find((place) => place.groupId === group.id) }));
}

export async function getOwnCommunities({ database, clock }, { viewerId }) {
  const now = clock.getNow();
  const [store, followedStores, groups] = await Promise.all([
    findOwnStoreCard(database, viewerId),
    listFollowedStores(database, { viewerId, limit: MAX_ITEMS_PER_LIST }),
    listOwnGroups(database, { viewerId, limit: MAX_ITEMS_PER_LIST }),
  ]);
  const organisedGroups = groups.filter((group) => group.viewerRole === 'organiser');
  const groupOrganisers = await addLatestEventPlaces(database, organisedGroups);

  return {
    store: store ? addOpeningStatus(store, now) : null,
    followedStores: followedStores.map((followedStore) => addOpeningStatus(followedStore, now)),
    groups,
    eventOrganisers: (store ? [store, ...groupOrganisers] : groupOrganisers).map(toEventOrganiser),
  };
}
