import { createAccount, createPlayer } from '../../backend/tests/support/players.js';
import { createSessionWithGuests } from '../../backend/tests/support/sessions.js';
import { choosePhoto, completeProfileSetup, getVisibleText, openTab, pressButton, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a new user signs in by code and sets up a profile', async ({ backend, openApp }) => {
  const page = await openApp();

  await signIn(page, { backend, email: 'new@example.com' });
  await completeProfileSetup(page, { displayName: 'Nia Adams', handle: 'nia' });
  await openTab(page, 'Profile');

  await expect(getVisibleText(page, '@nia · London')).toBeVisible();
});

test('Profile Setup previews a photo before it is saved', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createAccount(backend) });

  await choosePhoto(page);

  await expect(page.getByRole('img', { name: 'Your new photo' })).toHaveJSProperty('naturalWidth', 512);
});

test('Welcome offers a retry when the server is unreachable', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/auth/request-code', (route) => route.abort());

  await page.getByLabel('Email address').fill('new@example.com');
  await pressButton(page, 'Email me a code');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a link opened while signed out opens after sign-in', async ({ backend, openApp }) => {
  const { path } = await createSessionWithGuests(backend, { gameName: 'Root' });
  const player = await createPlayer(backend);
  const page = await openApp({ path });

  await signIn(page, { backend, email: player.email });

  await expect(page.getByRole('heading', { name: 'Root' })).toBeVisible();
});
