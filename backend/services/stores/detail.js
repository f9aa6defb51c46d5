import { requireAvailable } from '../../errors.js';
import { listOrganiserListings } from '../../models/organiserListings.js';
import { findVisibleStore } from '../../models/stores.js';
import { addOpeningStatus } from './openingHours.js';

export async function getStoreDetail({ config, clock }, database, { storeId, viewerId }) {
  const now = clock.getNow();
  const { privatePhone, ...store } = requireAvailable(await findVisibleStore(database, { storeId, viewerId }));
  return {
    ...addOpeningStatus(store, now),
    ...(store.isOwner && { privatePhone }),
    canEdit: store.isOwner,
    canPostEvents: store.isOwner,
    canFollow: !store.isOwner,
    canMessage: !store.isOwner,
    ...(await listOrganiserListings(database, { organiser: { kind: 'store', id: storeId }, viewerId, now })),
    shareUrl: `${config.publicUrl}/links/stores/${storeId}`,
  };
}

export function getStore(context, { storeId, viewerId }) {
  return getStoreDetail(context, context.database, { storeId, viewerId });
}
