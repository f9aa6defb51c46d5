import { useAuthStore } from '../state/authStore';

const STORAGE_KEY = 'tablemoot.credentials';

let secureStorage;
let restorePromise;

export function getCredentials() {
  return useAuthStore.getState().credentials;
}

async function loadCredentials(storage) {
  // An entry is unreadable after Android loses its keystore key; the user then signs in again.
  const storedText = await storage.getItem(STORAGE_KEY).catch(() => null);
  useAuthStore.setState({ credentials: JSON.parse(storedText) });
}

/**
 * Loads the stored credentials from `storage`, which later changes are also written to. The app and the background
 * task share one load, because a second one could overwrite a token refresh that is in progress.
 */
export function restoreCredentials(storage) {
  if (storage !== secureStorage) {
    secureStorage = storage;
    restorePromise = loadCredentials(storage);
  }
  return restorePromise;
}

export async function saveCredentials({ accountId, accessToken, refreshToken }) {
  const credentials = { accountId, accessToken, refreshToken };
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  useAuthStore.setState({ credentials });
}

export async function clearCredentials() {
  useAuthStore.setState({ credentials: null });
  await secureStorage.deleteItem(STORAGE_KEY);
}

/** Calls `listener(accountId, previousAccountId)` on sign-in and sign-out. Returns a function that unsubscribes. */
export function subscribeToAccount(listener) {
  return useAuthStore.subscribe(({ credentials }, previous) => {
    if (credentials?.accountId !== previous.credentials?.accountId) {
      listener(credentials?.accountId, previous.credentials?.accountId);
    }
  });
}
