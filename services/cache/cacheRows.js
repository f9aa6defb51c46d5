import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'tablemoot.cache:';
// Increment when a response changes so that the app can no longer render the earlier form.
const FORMAT_VERSION = 1;

function getAccountPrefix(accountId) {
  return `${KEY_PREFIX}${FORMAT_VERSION}:${accountId}:`;
}

// The cache is an optimisation: a full or failing disk must not affect the screens.
function ignoreStorageError() {}

function parseRow(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function writeRow(accountId, queryHash, text) {
  AsyncStorage.setItem(getAccountPrefix(accountId) + queryHash, text).catch(ignoreStorageError);
}

export function deleteRow(accountId, queryHash) {
  AsyncStorage.removeItem(getAccountPrefix(accountId) + queryHash).catch(ignoreStorageError);
}

/** Resolves to the `{text, row}` of `accountId`, and deletes every other row: other accounts', outdated or corrupt. */
export async function readRows(accountId) {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(getAccountPrefix(accountId))));
    const records = pairs.map(([key, text]) => ({ key, text, row: parseRow(text) })).filter(({ row }) => row?.state);
    const keptKeys = new Set(records.map(({ key }) => key));
    await deleteKeys(keys.filter((key) => !keptKeys.has(key)));
    return records;
  } catch {
    return [];
  }
}

export function deleteAllRows() {
  return AsyncStorage.getAllKeys()
    .then((keys) => deleteKeys(keys.filter((key) => key.startsWith(KEY_PREFIX))))
    .catch(ignoreStorageError);
}

async function deleteKeys(keys) {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}
