import { randomUUID } from 'node:crypto';
import { createPlayer } from '../../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from '../support/actions.js';
import { chooseImportFile, MIXED_EXPORT_CSV } from '../support/collection.js';
import { captureScreen, test } from './fixtures.js';

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test('Profile, Stats and Collection', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await openTab(page, 'Profile');
  await captureWithText(page, 'See all', 'profile-own');

  await pressButton(page, /^Stats/);
  await captureWithText(page, 'By game', 'stats-overview');
  await page.getByRole('button', { name: /^Jonas/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-opponents');
  await pressButton(page, /^Jonas/);
  await captureWithText(page, 'You won', 'stats-head-to-head');
  await pressButton(page, 'Close');
  await pressButton(page, /^Azul \d/);
  await captureWithText(page, 'History', 'stats-game');
  await getVisibleText(page, 'History').hover();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'stats-game-history');
  await pressButton(page, 'Back');
  await openTab(page, 'Custom');
  await captureWithText(page, 'By game', 'stats-custom-range');
  await pressButton(page, 'Back');

  await pressButton(page, 'See all');
  await captureWithText(page, 'Agricola', 'collection-list');
  await page.getByLabel('Search the collection').fill('zzz');
  await captureWithText(page, 'No games match', 'collection-no-matches');
  await page.getByLabel('Search the collection').fill('wing');
  await pressButton(page, /^Wingspan/);
  await captureWithText(page, 'Edit game', 'collection-edit');
  await pressButton(page, 'Delete game');
  await captureWithText(page, 'Keep it', 'collection-delete-dialog');
});

test('Friends and other players’ profiles', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira'), path: '/friends' });
  await captureWithText(page, '@jonas', 'friends-list');

  await pressButton(page, /@jonas/);
  await captureWithText(page, 'You won', 'profile-friend');
  await pressButton(page, 'See all');
  await captureWithText(page, 'Jonas’s collection', 'collection-other-player');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /@noor/);
  await captureWithText(page, 'Noor wants to be friends', 'profile-incoming-request');
  await pressButton(page, 'Back');
  await page.getByLabel('Find a player').fill('ma');
  await captureWithText(page, '@marcus', 'friends-search');
  await pressButton(page, /@marcus/);
  await captureWithText(page, 'Add friend', 'profile-stranger');
});

test('a new player’s empty states and first import', async ({ backend, openApp }) => {
  const displayName = 'Maximiliana Wolfeschlegelstein';
  const bio =
    'Heavy euros, 囲碁 and painting miniatures. Happy to teach anything on my shelf, and I always bring snacks.';
  const page = await openApp({ player: await createPlayer(backend, { displayName, bio, handle: 'maximiliana' }) });
  await openTab(page, 'Profile');
  await captureWithText(page, 'Start your collection', 'profile-new');
  await pressButton(page, /^Stats/);
  await captureWithText(page, 'No games yet', 'stats-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Friends/);
  await captureWithText(page, 'No friends yet', 'friends-empty');
  await pressButton(page, 'Back');

  await pressButton(page, /^Start your collection/);
  await captureWithText(page, 'Your shelf is empty', 'collection-empty');
  await pressButton(page, 'Import from BoardGameGeek');
  await captureWithText(page, 'What to add', 'collection-import');
  await chooseImportFile(page, 'title,year\nAzul,2017');
  await page.getByText(/objectname/).waitFor();
  await captureScreen(page, 'collection-import-error');

  const uploadRoutePromise = new Promise((resolve) => page.route('**/collection/import', resolve, { times: 1 }));
  await chooseImportFile(page, MIXED_EXPORT_CSV);
  await captureWithText(page, 'collection.csv', 'collection-import-progress');
  await (await uploadRoutePromise).continue();
  await captureWithText(page, '2 games added', 'collection-import-summary');

  await pressButton(page, 'See your collection');
  await pressButton(page, 'New game');
  await page.getByRole('textbox', { name: 'Game', exact: true }).fill('war');
  await captureWithText(page, 'Warhammer 40,000', 'collection-add');
  await pressButton(page, 'Choose Warhammer 40,000');
  await page.context().setOffline(true);
  await pressButton(page, 'Add to collection');
  await captureWithText(page, 'Miniature · 1', 'collection-offline');
});

test('loading, failed, offline and unavailable states', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player, path: `/users/${randomUUID()}` });
  await captureWithText(page, 'Not available', 'profile-not-available');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');

  const statsRoutePromise = new Promise((resolve) => page.route('**/me/stats*', resolve, { times: 1 }));
  await pressButton(page, /^Stats/);
  const statsRoute = await statsRoutePromise;
  await captureScreen(page, 'stats-loading');
  await page.route('**/me/stats*', (route) => route.abort());
  await statsRoute.abort();
  await captureWithText(page, 'Retry', 'stats-error');

  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureWithText(page, "You're offline. Showing what was saved.", 'profile-offline');
  await pressButton(page, /^Friends/);
  await captureWithText(page, 'No connection', 'friends-offline');
});
