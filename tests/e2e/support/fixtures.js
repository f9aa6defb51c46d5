import { test as baseTest, expect } from '@playwright/test';
import { LONDON } from '../../../backend/tests/support/places.js';
import { startTestBackend } from '../../../backend/tests/support/startTestBackend.js';

const TEST_START_TIME = '2027-03-01T12:00:00Z';

// The browser's own reports of refused or offline requests, and notices from libraries.
const IGNORED_CONSOLE_PATTERN =
  /Failed to load resource|WebSocket connection to|props\.pointerEvents is deprecated|"shadow\*" style props|Reduced motion setting/;

function initialisePage({ apiUrl, credentials }) {
  globalThis.TABLEMOOT_API_URL = apiUrl;
  if (credentials && !sessionStorage.getItem('isInitialised')) {
    localStorage.setItem('tablemoot.credentials', JSON.stringify(credentials));
  }
  sessionStorage.setItem('isInitialised', 'true');
}

export const test = baseTest.extend({
  /** A dev backend with an empty database. The helpers in backend/tests/support work with it. */
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  async backend({}, use) {
    const backend = await startTestBackend();
    backend.clock.setNow(TEST_START_TIME);
    await use(backend);
    await backend.close();
  },

  /**
   * `openApp({player, path, position})` opens the preview on a new device, signed in as `player` if given.
   * `position: null` denies the location permission. A console error or warning fails the test.
   */
  async openApp({ browser, backend }, use) {
    const contexts = [];
    const consoleProblems = [];

    await use(async ({ player, path = '/', position = LONDON } = {}) => {
      const context = await browser.newContext(
        position
          ? { permissions: ['geolocation'], geolocation: { latitude: position.lat, longitude: position.lng } }
          : { permissions: [] },
      );
      contexts.push(context);
      const credentials = player && { ...player.tokens, accountId: player.id };
      await context.addInitScript(initialisePage, { apiUrl: backend.url, credentials });

      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !IGNORED_CONSOLE_PATTERN.test(message.text())) {
          consoleProblems.push(message.text());
        }
      });
      await page.goto(process.env.PREVIEW_URL + path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
