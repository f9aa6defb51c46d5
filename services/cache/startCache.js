import { Image } from 'expo-image';
import { getCredentials, subscribeToAccount } from '../credentials';
import { queryClient } from '../queryClient';
import { deleteAllRows } from './cacheRows';
import { createQueryPersister } from './createQueryPersister';

/** Keeps the query cache, in memory and on disk, to the signed-in account. `waitUntilRestored` never rejects. */
export function startCache() {
  let persister;
  let restorePromise;

  function openAccount(accountId) {
    persister = accountId ? createQueryPersister(queryClient, accountId) : null;
    restorePromise = persister?.restore();
  }

  const unsubscribe = subscribeToAccount((accountId) => {
    persister?.stop();
    queryClient.clear();
    if (!accountId) {
      deleteAllRows();
      // The image cache holds chat photos. A failure must not interrupt the sign-out.
      Image.clearDiskCache().catch(() => {});
    }
    openAccount(accountId);
  });
  // The background task may have restored the credentials before the app mounted.
  openAccount(getCredentials()?.accountId);

  return {
    waitUntilRestored: async () => restorePromise,
    stop() {
      unsubscribe();
      persister?.stop();
    },
  };
}
