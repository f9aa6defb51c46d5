import { runInTransaction } from '../../adapters/database.js';
import { ConflictError, ForbiddenError } from '../../errors.js';
import { updateOrganiserName } from '../../models/events.js';
import { findNearestPlace } from '../../models/places.js';
import { insertStore, updateStoreFields } from '../../models/stores.js';
import { findOwnProfile, lockUser } from '../../models/users.js';
import { getTimezone } from '../timeRange.js';
import { getStoreDetail } from './detail.js';
import { lockOwnedStore } from './guards.js';

async function resolveStore(transaction, fields) {
  const area = await findNearestPlace(transaction, fields);
  return { ...fields, privatePhone: fields.privatePhone || null, areaName: area.name, timezone: getTimezone(fields) };
}

export function createStore(context, { ownerId, fields }) {
  return runInTransaction(context.database, async (transaction) => {
    await lockUser(transaction, ownerId);
    const owner = await findOwnProfile(transaction, ownerId);
    if (owner.accountType !== 'store') {
      throw new ForbiddenError('store_account_only', 'Only a store account can set up a store');
    }

    const store = await resolveStore(transaction, fields);
    const insertedStore = await insertStore(transaction, { store, ownerId, now: context.clock.getNow() });
    if (!insertedStore) {
      throw new ConflictError('store_exists', 'You already have a store');
    }
    return getStoreDetail(context, transaction, { storeId: insertedStore.id, viewerId: ownerId });
  });
}

export function updateStore(context, { storeId, ownerId, changes }) {
  return runInTransaction(context.database, async (transaction) => {
    const current = await lockOwnedStore(transaction, { storeId, ownerId });
    const store = await resolveStore(transaction, { ...current, ...changes });
    await updateStoreFields(transaction, store);
    await updateOrganiserName(transaction, { kind: 'store', id: storeId, name: store.name });
    return getStoreDetail(context, transaction, { storeId, viewerId: ownerId });
  });
}
