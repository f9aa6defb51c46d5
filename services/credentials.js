import { useAuthStore } from '../state/authStore';

const STORAGE_KEY = 'tablemoot.credentials';

let secureStorage;

export function getCredentials() {
  return useAuthStore.getState().credentials;
}

/** Loads the stored credentials from `storage`, which later changes are also written to. */
export async function restoreCredentials(storage) {
  secureStorage = storage;
  // An entry is unreadable after Android loses its keystore key; the user then signs in again.
  const storedText = await storage.getItem(STORAGE_KEY).catch(() => null);
  useAuthStore.setState({ isRestored: true, credentials: JSON.parse(storedText) });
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
