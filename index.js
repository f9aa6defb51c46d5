import { registerRootComponent } from 'expo';
import App from './App';
import { device } from './device';
import { registerBackgroundTask } from './device/backgroundTask';
import { syncInBackground } from './services/notifications/syncInBackground';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the backend address before bundling.');
}

function PhoneApp() {
  return <App device={device} apiUrl={apiUrl} />;
}

registerBackgroundTask(() => syncInBackground({ device, apiUrl }));
registerRootComponent(PhoneApp);
