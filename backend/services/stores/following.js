import { runInTransaction } from '../../adapters/database.js';
import { deleteFollow, insertFollow } from '../../models/stores.js';
import { getStore, getStoreDetail } from './detail.js';
import { lockVisibleStore } from './guards.js';

export function followStore(context, { storeId, userId }) {
  return runInTransaction(context.database, async (transaction) => {
    await lockVisibleStore(transaction, { storeId, viewerId: userId });
    await insertFollow(transaction, { storeId, userId, now: context.clock.getNow() });
    return getStoreDetail(context, transaction, { storeId, viewerId: userId });
  });
}

export async function unfollowStore(context, { storeId, userId }) {
  await deleteFollow(context.database, { storeId, userId });
  return getStore(context, { storeId, viewerId: userId });
}
