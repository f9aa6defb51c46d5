import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../backend/tests/support/httpClient.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, pressButton } from './support/actions.js';
import { buildCollectionCsv, chooseImportFile, MIXED_EXPORT_CSV } from './support/collection.js';
import { expect, test } from './support/fixtures.js';
import { restartOffline } from './support/offline.js';

const MAX_MOUNTED_ROW_COUNT = 60;

const getNameInput = (page) => page.getByRole('textbox', { name: 'Game', exact: true });
const getGameRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function createPlayerWithGame(backend, name) {
  const player = await createPlayer(backend);
  await requireSuccess(player.put(`/me/collection/${randomUUID()}`, { name, gameType: 'board' }));
  return player;
}

async function addGame(page, name) {
  await pressButton(page, 'New game');
  await getNameInput(page).fill(name);
  await page.getByRole('radio', { name: 'Board' }).click();
  await pressButton(page, 'Add to collection');
}

async function deleteGame(page, name) {
  await getGameRow(page, name).click();
  await pressButton(page, 'Delete game');
  await pressButton(page, 'Delete');
}

async function listSavedNames(player) {
  const { items } = await requireSuccess(player.get('/me/collection'));
  return items.map((item) => item.name);
}

test('acceptance 6: adding and deleting a game brings the empty state back', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend), path: '/collection' });

  await addGame(page, 'Chess');
  await expect(getVisibleText(page, 'Board · 1')).toBeVisible();
  await deleteGame(page, 'Chess');

  await expect(getVisibleText(page, 'Your shelf is empty')).toBeVisible();
});

test('a suggestion for an alias fills in the full name and the type', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend), path: '/collection' });
  await pressButton(page, 'Add a game');

  await getNameInput(page).fill('40k');
  await pressButton(page, 'Choose Warhammer 40,000');

  await expect(getNameInput(page)).toHaveValue('Warhammer 40,000');
  await expect(page.getByRole('radio', { name: 'Miniature' })).toBeChecked();
});

test('editing a game’s type moves it to that group', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayerWithGame(backend, 'Hanabi'), path: '/collection' });

  await getGameRow(page, 'Hanabi').click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Card · 1')).toBeVisible();
});

test('the form refuses a name that the collection already has', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayerWithGame(backend, 'Azul'), path: '/collection' });
  await getGameRow(page, 'Azul').waitFor();

  await addGame(page, 'AZUL');

  await expect(getVisibleText(page, 'That game is already in your collection').first()).toBeVisible();
});

test('offline edits show at once, survive a restart and are saved on reconnect', async ({ backend, openApp }) => {
  const player = await createPlayerWithGame(backend, 'Azul');
  const page = await openApp({ player, path: '/collection' });
  await getGameRow(page, 'Azul').waitFor();
  await page.context().setOffline(true);

  await addGame(page, 'Chess');
  await expect(getGameRow(page, 'Chess')).toBeVisible();
  await deleteGame(page, 'Azul');
  await expect(getVisibleText(page, 'Board · 1')).toBeVisible();
  await restartOffline(page, '/collection');
  await expect(getGameRow(page, 'Chess')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listSavedNames(player)).toEqual(['Chess']);
});

test('an import adds owned games and reports the skipped rows', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend), path: '/collection' });
  await pressButton(page, 'Import from BoardGameGeek');

  await chooseImportFile(page, MIXED_EXPORT_CSV);

  await expect(getVisibleText(page, '2 games added')).toBeVisible();
  await expect(getVisibleText(page, 'Skipped · 3')).toBeVisible();
  await pressButton(page, 'See your collection');
  await expect(getGameRow(page, 'Hanabi')).toBeVisible();
});

test('an import of another kind of file names the cause', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend), path: '/collection' });
  await pressButton(page, 'Import from BoardGameGeek');

  await chooseImportFile(page, 'title,year\nAzul,2017');

  await expect(page.getByRole('status').filter({ hasText: 'objectname' })).toBeVisible();
});

test('a collection of 3,500 games mounts a bounded number of rows', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await requireSuccess(player.upload('/me/collection/import', buildCollectionCsv(3500)));
  const page = await openApp({ player, path: '/collection' });
  await getGameRow(page, 'Game 0001').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getGameRow(page, 'Game 3500')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByText(/^Game \d{4}$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
