import { startClock } from '../state/clockStore';
import { setApiUrl } from './apiClient';
import { persistClockOffset, restoreClockOffset } from './cache/clockOffset';
import { startCache } from './cache/startCache';
import { startChat } from './chat/startChat';
import { watchConnectivity } from './connectivity';
import { restoreCredentials } from './credentials';
import { clearOnSignOut } from './notifications/clearOnSignOut';

/** Starts the app's long-lived services and calls `onRestored` once stored data is loaded. Returns a function that stops them. */
export function startServices({ device, apiUrl, onRestored }) {
  setApiUrl(apiUrl);
  watchConnectivity(apiUrl);
  const cache = startCache();
  const stopFunctions = [
    cache.stop,
    startClock(),
    persistClockOffset(),
    startChat({ device, apiUrl }),
    clearOnSignOut(device.notifications),
  ];
  Promise.all([restoreClockOffset(), restoreCredentials(device.secureStorage)])
    .then(cache.waitUntilRestored)
    .then(onRestored);
  return () => stopFunctions.forEach((stop) => stop());
}
