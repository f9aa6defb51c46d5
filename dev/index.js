import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { device } from './adapters';
import PreviewFrame from './preview/PreviewFrame';

// The browser tests set TABLEMOOT_API_URL, because each runs its own backend.
const apiUrl = globalThis.TABLEMOOT_API_URL ?? `http://${window.location.hostname}:4000`;

function PreviewApp() {
  return (
    <PreviewFrame apiUrl={apiUrl}>
      <App device={device} apiUrl={apiUrl} />
    </PreviewFrame>
  );
}

registerRootComponent(PreviewApp);
