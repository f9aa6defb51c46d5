import { MAX_COLLECTION_SIZE } from '@tablemoot/schemas/collection';
import { isUniqueViolation, runInTransaction } from '../../adapters/database.js';
import { ConflictError, ValidationError } from '../../errors.js';
import {
  countCollectionItems,
  deleteCollectionItem,
  insertMissingCollectionItems,
  listOwnCollectionItems,
  upsertCollectionItem,
} from '../../models/collections.js';
import { lockUser } from '../../models/users.js';

/** Runs `writeItems(transaction)`, and rolls it back when it takes the collection past its size limit. */
function writeWithinSizeLimit(database, userId, writeItems) {
  return runInTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const result = await writeItems(transaction);
    if ((await countCollectionItems(transaction, userId)) > MAX_COLLECTION_SIZE) {
      const message = `A collection holds up to ${MAX_COLLECTION_SIZE.toLocaleString('en-GB')} games`;
      throw new ValidationError({ collection: message }, 'collection_full');
    }
    return result;
  });
}

export async function getOwnCollection({ database }, { userId }) {
  return { items: await listOwnCollectionItems(database, userId), nextCursor: null };
}

export async function saveCollectionItem({ database, clock }, { userId, itemId, item }) {
  try {
    return await writeWithinSizeLimit(database, userId, (transaction) =>
      upsertCollectionItem(transaction, { userId, itemId, item, now: clock.getNow() }),
    );
  } catch (error) {
    throw isUniqueViolation(error, 'collection_items_user_id_name_key_key')
      ? new ConflictError('duplicate_game', 'That game is already in your collection')
      : error;
  }
}

/** All or nothing. Resolves to the number of `items` that were new. */
export function addMissingCollectionItems({ database, clock }, { userId, items }) {
  return writeWithinSizeLimit(database, userId, (transaction) =>
    insertMissingCollectionItems(transaction, { userId, items, now: clock.getNow() }),
  );
}

export function removeCollectionItem({ database }, { userId, itemId }) {
  return deleteCollectionItem(database, { userId, itemId });
}
