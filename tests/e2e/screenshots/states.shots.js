import { randomUUID } from 'node:crypto';
import { createPlayer } from '../../../backend/tests/support/players.js';
import { openTab } from '../support/actions.js';
import { restartOffline } from '../support/offline.js';
import { captureScreen, test } from './fixtures.js';

const UNKNOWN_ID = randomUUID();

const TABS = ['Map', 'Discover', 'Plans', 'Inbox', 'Profile'].map((tabName) => ({
  name: tabName.toLowerCase(),
  path: '/',
  tabName,
}));
const LISTS = ['notifications', 'friends', 'collection', 'stats'].map((name) => ({ name, path: `/${name}` }));
const DETAILS = [
  { name: 'session', path: `/sessions/${UNKNOWN_ID}` },
  { name: 'event', path: `/events/${UNKNOWN_ID}` },
  { name: 'competition', path: `/events/${UNKNOWN_ID}/competition` },
  { name: 'store', path: `/stores/${UNKNOWN_ID}` },
  { name: 'group', path: `/groups/${UNKNOWN_ID}` },
  { name: 'user', path: `/users/${UNKNOWN_ID}` },
  { name: 'conversation', path: `/conversations/${UNKNOWN_ID}` },
];
const SCREENS = [...TABS, ...LISTS, ...DETAILS];

function restartOnline(page, path) {
  return page.goto(process.env.PREVIEW_URL + path);
}

/** Runs in the page before the app starts. A cached list would show instead of the state. */
function deleteCachedQueriesExceptProfile() {
  Object.keys(localStorage)
    .filter((key) => key.startsWith('tablemoot.cache:') && !key.endsWith('["me"]'))
    .forEach((key) => localStorage.removeItem(key));
}

function failRequest(route) {
  const json = { error: 'server_error', message: 'Something went wrong on our side. Try again.' };
  return route.fulfill({ status: 500, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

/** `handleRequest` answers every API request but the profile's, without which no screen mounts. */
const STATES = [
  {
    name: 'loading',
    screens: SCREENS,
    handleRequest() {},
    getIndicator: (page) => page.getByRole('progressbar'),
  },
  {
    name: 'failed',
    screens: SCREENS,
    handleRequest: failRequest,
    getIndicator: (page) => page.getByRole('button', { name: 'Retry' }),
  },
  {
    name: 'offline',
    screens: SCREENS,
    handleRequest: (route) => route.abort(),
    restartApp: restartOffline,
    getIndicator: (page) => page.getByRole('status').filter({ hasText: 'offline' }),
  },
  {
    name: 'not-available',
    screens: DETAILS,
    handleRequest: (route) => route.continue(),
    getIndicator: (page) => page.getByRole('heading', { name: 'Not available' }),
  },
];

for (const { name: stateName, screens, handleRequest, restartApp = restartOnline, getIndicator } of STATES) {
  test(`every screen in the ${stateName} state`, async ({ backend, openApp }) => {
    const page = await openApp({ player: await createPlayer(backend), path: '/settings' });
    await page.getByRole('heading', { name: 'Settings' }).waitFor();
    await page.addInitScript(deleteCachedQueriesExceptProfile);
    await page.route((url) => url.origin === backend.url && url.pathname !== '/me', handleRequest);

    for (const { name, path, tabName } of screens) {
      await restartApp(page, path);
      if (tabName) {
        await openTab(page, tabName);
      }
      await getIndicator(page).first().waitFor();
      await captureScreen(page, `states-${stateName}-${name}`);
    }
  });
}
