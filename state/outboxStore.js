import { createAccountStore } from './createAccountStore';

/**
 * The signed-in account's unsent entries, oldest first. Each has `id`, `kind`, `queueKey` and `status`.
 *
 * - kind 'message': `{text}` or `{fileName, imageUrl?}`, and `createdAt`. `id` is the message's `clientId`.
 * - kind 'messageEdit': `{key, messageId, text}`.
 * - kind 'request': `{key, method, url, data}`.
 *
 * `queueKey` is the conversation's id, or one shared key for requests. `status` is 'pending', 'delayed' (after a
 * failure that is retried) or 'refused' (with `errorMessage`; the user retries or deletes it).
 */
export const outboxStore = createAccountStore('outbox', { entries: [] });

export const useOutboxStore = outboxStore.useStore;

export function listEntries() {
  return useOutboxStore.getState().entries;
}

/** Appends `entry`. It replaces an earlier entry with the same `key`. */
export function addEntry(entry) {
  return outboxStore.update(({ entries }) => ({
    entries: [...entries.filter(({ key }) => !key || key !== entry.key), entry],
  }));
}

export function updateEntries(isMatch, changes) {
  return outboxStore.update(({ entries }) => ({
    entries: entries.map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)),
  }));
}

export function removeEntries(isMatch) {
  return outboxStore.update(({ entries }) => ({ entries: entries.filter((entry) => !isMatch(entry)) }));
}
