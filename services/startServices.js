import { startClock } from '../state/clockStore';
import { setApiUrl } from './apiClient';
import { startChat } from './chat/startChat';
import { watchConnectivity } from './connectivity';
import { restoreCredentials, subscribeToAccount } from './credentials';
import { queryClient } from './queryClient';

/** Starts the app's long-lived services. Returns a function that stops them. */
export function startServices({ device, apiUrl }) {
  setApiUrl(apiUrl);
  watchConnectivity(apiUrl);
  const stopFunctions = [startClock(), startChat({ device, apiUrl }), subscribeToAccount(() => queryClient.clear())];
  restoreCredentials(device.secureStorage);
  return () => stopFunctions.forEach((stop) => stop());
}
