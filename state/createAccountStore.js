import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** A zustand store that holds one account's state at a time, in the AsyncStorage row `tablemoot.<name>.<accountId>`. */
export function createAccountStore(name, initialState) {
  const useStore = create(() => initialState);
  let storageKey = null;
  let pendingLoad = Promise.resolve();

  const getStorageKey = (accountId) => `tablemoot.${name}.${accountId}`;

  async function readState(key) {
    const storedText = await AsyncStorage.getItem(key).catch(() => null);
    if (storedText && key === storageKey) {
      useStore.setState(JSON.parse(storedText));
    }
  }

  return {
    useStore,

    /** Switches to the stored state of `accountId`, or to the initial state when it is null. */
    load(accountId) {
      storageKey = accountId ? getStorageKey(accountId) : null;
      useStore.setState(initialState, true);
      pendingLoad = storageKey ? readState(storageKey) : Promise.resolve();
      return pendingLoad;
    },

    /** Applies `getChanges(state)` and resolves once it is stored. An update never crosses an account change. */
    async update(getChanges) {
      const key = storageKey;
      await pendingLoad;
      if (key && key === storageKey) {
        useStore.setState(getChanges);
        // With full storage the state stays in memory, and the next update writes all of it.
        await AsyncStorage.setItem(key, JSON.stringify(useStore.getState())).catch(() => {});
      }
    },

    /** Deletes the state of `accountId`, whether or not it is loaded. Resolves to the state that was stored. */
    async erase(accountId) {
      const key = getStorageKey(accountId);
      const storedText = await AsyncStorage.getItem(key).catch(() => null);
      if (key === storageKey) {
        useStore.setState(initialState, true);
      }
      await AsyncStorage.removeItem(key);
      return JSON.parse(storedText) ?? initialState;
    },
  };
}
