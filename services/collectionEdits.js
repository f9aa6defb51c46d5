import { getServerNow } from '../state/clockStore';
import { listEntries } from '../state/outboxStore';
import { applyItemEdit } from '../utils/collectionItems';
import { api } from './apiClient';
import { NetworkError } from './errors';
import { discardEdit, enqueueEdit } from './outbox';

const EDIT_KEY_PREFIX = 'collection:';

/** Saves the item `itemId` as `fields`, or deletes it without `fields`. With no connection the request is queued. */
export async function sendOrQueueItemEdit({ itemId, fields }) {
  const key = EDIT_KEY_PREFIX + itemId;
  const method = fields ? 'put' : 'delete';
  const url = `/me/collection/${itemId}`;
  try {
    await api[method](url, fields);
  } catch (error) {
    if (!(error instanceof NetworkError)) {
      throw error;
    }
    return enqueueEdit({ key, method, url, data: fields });
  }
  return discardEdit(key);
}

/** Returns the server's `items` with the edits that it has not received yet. */
export function applyQueuedEdits(items) {
  const now = getServerNow();
  return listEntries()
    .filter(({ key }) => key?.startsWith(EDIT_KEY_PREFIX))
    .map(({ key, data }) => ({ itemId: key.slice(EDIT_KEY_PREFIX.length), fields: data, now }))
    .reduce(applyItemEdit, items);
}
