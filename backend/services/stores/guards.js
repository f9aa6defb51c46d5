import { ForbiddenError, requireAvailable } from '../../errors.js';
import { findVisibleStore, lockStore } from '../../models/stores.js';

export async function lockVisibleStore(transaction, { storeId, viewerId }) {
  await lockStore(transaction, storeId);
  return requireAvailable(await findVisibleStore(transaction, { storeId, viewerId }));
}

export async function lockOwnedStore(transaction, { storeId, ownerId }) {
  const store = await lockVisibleStore(transaction, { storeId, viewerId: ownerId });
  if (!store.isOwner) {
    throw new ForbiddenError('owner_only', 'Only the store’s owner can do that');
  }
  return store;
}
