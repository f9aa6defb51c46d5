import { createNavigationContainerRef } from '@react-navigation/native';
import { Linking } from 'react-native';

/** The main navigator's container. It is not ready during sign-in and setup. */
export const navigationRef = createNavigationContainerRef();

let heldUrlPromise = Promise.resolve(null);

/** Keeps the launch link, or a later one that arrives before the main navigator mounts. Returns a cleanup function. */
export function holdIncomingLinks() {
  // Android can launch a new activity, with a new link, in a process that is still running.
  heldUrlPromise = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (!navigationRef.isReady()) {
      heldUrlPromise = Promise.resolve(url);
    }
  });
  return () => subscription.remove();
}

function takeHeldUrl() {
  const urlPromise = heldUrlPromise;
  heldUrlPromise = Promise.resolve(null);
  return urlPromise;
}

/** Every route with a `path` opens from `tablemoot://<path>`, on top of the tabs. */
export function createLinking(routes) {
  const linkedRoutes = Object.entries(routes).filter(([, route]) => route.path);
  const screens = Object.fromEntries(linkedRoutes.map(([name, route]) => [name, route.path]));
  return {
    prefixes: ['tablemoot://'],
    config: { initialRouteName: 'Tabs', screens },
    getInitialURL: takeHeldUrl,
  };
}
