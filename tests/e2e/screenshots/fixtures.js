import { fileURLToPath } from 'node:url';
import { insertTestPlaces } from '../../../backend/tests/support/places.js';
import { signInAs } from '../../../backend/tests/support/players.js';
import { seedScene } from '../../../dev/seed/index.js';
import { test as baseTest } from '../support/fixtures.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const NARROW_VIEWPORT = { width: 320, height: 640 };

const LONDON_DISTRICTS = [
  { name: 'Islington', lat: 51.54, lng: -0.1 },
  { name: 'Clapham', lat: 51.46, lng: -0.14 },
  { name: 'Hackney', lat: 51.55, lng: -0.05 },
  { name: 'Bermondsey', lat: 51.5, lng: -0.07 },
  { name: 'Paddington', lat: 51.52, lng: -0.18 },
];

export const test = baseTest.extend({
  /** Seeds the demo data. `demo.signInAs(handle)` resolves to a player for `openApp`; the rest is the seed's scene. */
  async demo({ backend }, use) {
    await insertTestPlaces(backend.database, LONDON_DISTRICTS);
    const scene = await seedScene(backend.context);
    await use({ ...scene, signInAs: (handle) => signInAs(backend, `${handle}@example.com`) });
  },
});

/** Resolves once the page has drawn the same picture twice in a row. */
async function saveStableScreenshot(page, path) {
  let previousImage = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

/** Saves `screenshots/<name>.png`, and the same state 320 points wide as `screenshots/narrow/<name>.png`. */
export async function captureScreen(page, name) {
  const viewport = page.viewportSize();
  await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${name}.png`);
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/narrow/${name}.png`);
  await page.setViewportSize(viewport);
}
