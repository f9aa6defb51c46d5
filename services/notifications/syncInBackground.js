import { setApiUrl } from '../apiClient';
import { restoreCredentials } from '../credentials';
import { syncNotifications } from './syncNotifications';

/** The background task. The app may not have mounted, so it prepares the API client itself. */
export async function syncInBackground({ device, apiUrl }) {
  setApiUrl(apiUrl);
  await restoreCredentials(device.secureStorage);
  await syncNotifications({ notifications: device.notifications });
}
