import AsyncStorage from '@react-native-async-storage/async-storage';
import { getServerNow, setServerTime, useClockStore } from '../../state/clockStore';

// Cached content is labelled relative to the server's time ("Tonight"), which no response supplies offline.
const STORAGE_KEY = 'tablemoot.serverClockOffsetMs';

export async function restoreClockOffset() {
  const storedText = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  if (storedText) {
    setServerTime(Date.now() + Number(storedText));
  }
}

/** Stores how far the server's clock is from the device's. Returns a function that stops it. */
export function persistClockOffset() {
  return useClockStore.subscribe(() => {
    AsyncStorage.setItem(STORAGE_KEY, String(getServerNow() - Date.now())).catch(() => {});
  });
}
