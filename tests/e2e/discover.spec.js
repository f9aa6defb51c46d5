import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../backend/tests/support/httpClient.js';
import { LONDON } from '../../backend/tests/support/places.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const EMPTY_TEXT = 'No one nearby yet — widen the radius or create a group.';
const LATITUDE_DEGREES_PER_KM = 1 / 111;

function createSharingPlayer(backend, { displayName, distanceKm = 0 }) {
  const homeLat = LONDON.lat + distanceKm * LATITUDE_DEGREES_PER_KM;
  return createPlayer(backend, { displayName, homeLat, locationSharing: 'approximate' });
}

function addGame(player, name) {
  return requireSuccess(player.put(`/me/collection/${randomUUID()}`, { name, gameType: 'board' }));
}

function getPlayerCard(page, displayName) {
  return page.getByRole('button', { name: new RegExp(`${displayName} @`) });
}

async function openDiscover(openApp, player) {
  const page = await openApp({ player });
  await openTab(page, 'Discover');
  return page;
}

test('a search by game lists only the players who own it', async ({ backend, openApp }) => {
  await addGame(await createSharingPlayer(backend, { displayName: 'Asha Rao' }), 'Wingspan');
  await addGame(await createSharingPlayer(backend, { displayName: 'Tom Okafor' }), 'Chess');
  const page = await openDiscover(openApp, await createPlayer(backend));
  await getPlayerCard(page, 'Tom Okafor').waitFor();

  await page.getByLabel('Search Discover').fill('wingspan');

  await expect(getPlayerCard(page, 'Asha Rao')).toContainText('Plays Wingspan');
  await expect(getPlayerCard(page, 'Tom Okafor')).toBeHidden();
});

test('a player row names the games in common', async ({ backend, openApp }) => {
  const viewer = await createPlayer(backend);
  await addGame(viewer, 'Azul');
  await addGame(await createSharingPlayer(backend, { displayName: 'Asha Rao' }), 'Azul');

  const page = await openDiscover(openApp, viewer);

  await expect(getPlayerCard(page, 'Asha Rao')).toContainText('1 in common: Azul');
});

test('the empty state widens the radius to reach a player 40 km away', async ({ backend, openApp }) => {
  await createSharingPlayer(backend, { displayName: 'Asha Rao', distanceKm: 40 });
  const page = await openDiscover(openApp, await createPlayer(backend));
  await expect(getVisibleText(page, EMPTY_TEXT)).toBeVisible();

  await pressButton(page, 'Widen to 50 km');

  await expect(getPlayerCard(page, 'Asha Rao')).toContainText('about 40 km');
});

test('scrolling loads the players beyond the first page', async ({ backend, openApp }) => {
  await Promise.all(Array.from({ length: 30 }, () => createSharingPlayer(backend, { displayName: 'Near Player' })));
  await createSharingPlayer(backend, { displayName: 'Far Player', distanceKm: 10 });
  const page = await openDiscover(openApp, await createPlayer(backend));
  await getPlayerCard(page, 'Near Player').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getPlayerCard(page, 'Far Player').isVisible()).toBe(true);
  }).toPass();
});
