import { readFile } from 'node:fs/promises';
import { createDirectChat } from '../../backend/tests/support/chat.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { getMessageInput } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { readDeviceStorage } from './support/offline.js';

test('Settings saves the location sharing choice', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player });
  await openTab(page, 'Profile');
  await pressButton(page, /^Settings/);

  await page.getByRole('radio', { name: 'Approximate' }).click();

  await expect(page.getByRole('radio', { name: 'Approximate' })).toBeChecked();
  expect((await player.get('/me')).body.locationSharing).toBe('approximate');
});

test('location sharing does not appear to turn off while offline', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend, { locationSharing: 'exact' }), path: '/settings' });
  await page.getByRole('radio', { name: 'Exact' }).waitFor();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: /^Off/ }).click();

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByRole('radio', { name: 'Exact' })).toBeChecked();
});

test('a notification switch is saved', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player, path: '/settings' });
  await pressButton(page, /^Notifications All on/);

  await page.getByRole('switch', { name: 'Reminders' }).click();

  await expect.poll(async () => (await player.get('/me')).body.notificationSettings).toEqual({ reminders: false });
});

test('"Download my data" hands over a file with the account', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player, path: '/settings' });
  const download = page.waitForEvent('download');

  await pressButton(page, /^Download my data/);

  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.email).toBe(player.email);
});

test('deleting the account returns to Welcome', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player, path: '/settings' });

  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByLabel('Email address')).toBeVisible();
  expect((await player.get('/me')).status).toBe(401);
});

test('deletion erases a draft when the sign-out precedes its response', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  const page = await openApp({ player: chat.sender, path: chat.path });
  await getMessageInput(page).fill('Private draft');
  await page.goto(`${process.env.PREVIEW_URL}/settings`);
  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete my account');
  await page.route(`${backend.url}/me`, async (route) => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    const response = await route.fetch();
    await page.getByLabel('Email address').waitFor();
    return route.fulfill({ response });
  });

  await pressButton(page, 'Delete for good');

  await expect.poll(() => readDeviceStorage(page)).not.toContain('Private draft');
});

test('Welcome shows the guidelines and the support address', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Community guidelines');

  await expect(getVisibleText(page, 'Keep homes private')).toBeVisible();
  await expect(getVisibleText(page, 'hello@tablemoot.test')).toBeVisible();
});
