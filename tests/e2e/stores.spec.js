import { buildStore, createStoreWithOwner } from '../../backend/tests/support/community.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { completeProfileSetup, getVisibleText, pressButton, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addDifferentHours, fillStoreForm } from './support/stores.js';

test('a new store account goes through Store Setup to its Store Page', async ({ backend, openApp }) => {
  const page = await openApp();
  await signIn(page, { backend, email: 'owner@example.com' });
  await page.getByRole('radio', { name: 'Game store' }).click();
  await completeProfileSetup(page, { displayName: 'Nia Adams', handle: 'nia' });

  await fillStoreForm(page, { name: 'Meeple House' });
  await pressButton(page, 'Create store page');

  await expect(page.getByRole('heading', { name: 'Meeple House' })).toBeVisible();
  await expect(getVisibleText(page, 'Not verified yet')).toBeVisible();
});

test('Store Setup opens the Store Page without an error when the store already exists', async ({
  backend,
  openApp,
}) => {
  const owner = await createPlayer(backend, { accountType: 'store' });
  const page = await openApp({ player: owner });
  await fillStoreForm(page, { name: 'Meeple House' });
  await owner.post('/stores', buildStore({ name: 'Meeple House' }));

  await pressButton(page, 'Create store page');

  await page.getByRole('heading', { name: 'Meeple House' }).waitFor();
  expect(await getVisibleText(page, 'You already have a store').count()).toBe(0);
});

test('an unfinished Store Setup resumes at launch and can switch to a player account', async ({ backend, openApp }) => {
  const player = await createPlayer(backend, { accountType: 'store' });
  const page = await openApp({ player });

  await pressButton(page, 'I don’t run a store');
  await pressButton(page, 'Switch to player');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  expect((await player.get('/me')).body.accountType).toBe('player');
});

test('an owner gives one day hours that end after midnight', async ({ backend, openApp }) => {
  const { owner, path } = await createStoreWithOwner(backend);
  const page = await openApp({ player: owner, path });

  await pressButton(page, 'Edit store');
  await addDifferentHours(page, { dayName: 'Tuesday', closingTime: '02:00' });
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Tomorrow 10:00 – 02:00')).toBeVisible();
});

test('a player follows a store', async ({ backend, openApp }) => {
  const { path } = await createStoreWithOwner(backend);
  const page = await openApp({ player: await createPlayer(backend), path });

  await pressButton(page, 'Follow');

  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
  await expect(getVisibleText(page, '1 follower')).toBeVisible();
});

test('Message opens a chat with the owner', async ({ backend, openApp }) => {
  const { owner, path } = await createStoreWithOwner(backend);
  await owner.patch('/me', { displayName: 'Olu Owner' });
  const page = await openApp({ player: await createPlayer(backend), path });

  await pressButton(page, 'Message');

  await expect(getVisibleText(page, 'Olu Owner').first()).toBeVisible();
});

test('"Host a session here" preselects the store', async ({ backend, openApp }) => {
  const { path } = await createStoreWithOwner(backend);
  const player = await createPlayer(backend);
  const page = await openApp({ player, path });

  await pressButton(page, /^Host a session here/);
  await page.getByRole('textbox', { name: 'Game', exact: true }).fill('Azul');
  await pressButton(page, 'Host session');
  await getVisibleText(page, 'At the table').waitFor();

  expect((await player.get(path)).body.sessions).toMatchObject([{ gameName: 'Azul' }]);
});
