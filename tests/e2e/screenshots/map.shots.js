import { createPlayer } from '../../../backend/tests/support/players.js';
import { dragMap, getVisibleText, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

test('Map with pins', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  const heading = page.getByRole('heading', { name: /\d+ near you/ });
  await heading.waitFor();
  await captureScreen(page, 'map-pins');

  await pressButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await captureScreen(page, 'map-filters');

  await pressButton(page, 'Close');
  await dragMap(page, { distance: 60 });
  await page.context().setOffline(true);
  await page.getByText('Showing saved pins').waitFor();
  await captureScreen(page, 'map-panned-offline');

  await page.context().setOffline(false);
  await heading.hover();
  await page.mouse.down();
  await page.mouse.move(100, 100, { steps: 10 });
  await page.mouse.up();
  await captureScreen(page, 'map-list');
});

test('Map without pins or location', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend), position: null });
  await getVisibleText(page, 'No games here yet').waitFor();
  await getVisibleText(page, 'Enable').waitFor();
  await captureScreen(page, 'map-empty-location-denied');
});
