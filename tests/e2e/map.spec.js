import { CHICAGO, LONDON } from '../../backend/tests/support/places.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { hostSession } from '../../backend/tests/support/sessions.js';
import {
  completeProfileSetup,
  dragMap,
  fillSessionForm,
  getVisibleText,
  pressButton,
  signIn,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getSessionPin = (page, gameName) => page.getByRole('button', { name: `Session pin: ${gameName}` });

test('acceptance 1: a new player’s public session appears on the map of a nearby user, who joins', async ({
  backend,
  openApp,
}) => {
  const hostPage = await openApp();
  await signIn(hostPage, { backend, email: 'host@example.com' });
  await completeProfileSetup(hostPage, { displayName: 'Nia Adams', handle: 'nia' });
  await pressButton(hostPage, 'Host a session');
  await fillSessionForm(hostPage, { gameName: 'Azul' });
  await pressButton(hostPage, 'Host session');
  await getVisibleText(hostPage, '1 / 4 seats').waitFor();

  const guestPage = await openApp({ player: await createPlayer(backend), position: { lat: 51.52, lng: -0.12 } });
  await getSessionPin(guestPage, 'Azul').click();
  await pressButton(guestPage, 'Join');

  await expect(getVisibleText(guestPage, '2 / 4 seats')).toBeVisible();
});

test('acceptance 10: with location denied, the map centres on the home area and shows the banner', async ({
  backend,
  openApp,
}) => {
  const player = await createPlayer(backend, { homeLat: CHICAGO.lat, homeLng: CHICAGO.lng });
  await hostSession(player, CHICAGO);

  const page = await openApp({ player, position: null });

  await expect(getSessionPin(page, 'Azul')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Enable' })).toBeVisible();
});

test('the empty state widens the radius', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await hostSession(player, { lat: LONDON.lat, lng: LONDON.lng + 0.8 });
  const page = await openApp({ player });

  await pressButton(page, 'Look within 100 km');

  await expect(getSessionPin(page, 'Azul')).toBeVisible();
});

test('the game-type filter hides other sessions', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await hostSession(player, { gameName: 'Azul', gameType: 'board' });
  await hostSession(player, { gameName: 'Netrunner', gameType: 'card' });
  const page = await openApp({ player });

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Card' }).click();
  await pressButton(page, 'Show results');

  await expect(getSessionPin(page, 'Netrunner')).toBeVisible();
  await expect(getVisibleText(page, '1 near you')).toBeVisible();
});

test('pins that share one point open a chooser', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await hostSession(player, { gameName: 'Azul' });
  await hostSession(player, { gameName: 'Root' });
  const page = await openApp({ player });

  await pressButton(page, '2 places');

  await expect(getVisibleText(page, '2 at this spot')).toBeVisible();
});

test('"Search this area" reloads the results after a pan', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await hostSession(player);
  const page = await openApp({ player });
  await getSessionPin(page, 'Azul').waitFor();

  await dragMap(page);

  // The button can appear while the map still glides; it returns when the map settles.
  await expect(async () => {
    await pressButton(page, 'Search this area');
    await expect(getVisibleText(page, 'No games here yet')).toBeVisible({ timeout: 5000 });
  }).toPass();
});

test('the app reports the position of a player who shares it', async ({ backend, openApp }) => {
  const player = await createPlayer(backend, { locationSharing: 'approximate' });

  await openApp({ player, position: { lat: 51.4567, lng: -0.2 } });

  await expect.poll(async () => (await player.get('/me')).body.lastLat).toBe(51.46);
});
