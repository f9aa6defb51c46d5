import { getVisibleText, pickPlace, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

test('sign-in and Profile Setup', async ({ backend, openApp }) => {
  const page = await openApp();
  await page.getByLabel('Email address').waitFor();
  await captureScreen(page, 'signIn-welcome');

  await page.getByLabel('Email address').fill('nia@example.com');
  await page.context().setOffline(true);
  await pressButton(page, 'Email me a code');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'signIn-welcome-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Try again');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByText('That code isn’t right').waitFor();
  await captureScreen(page, 'signIn-wrong-code');

  await page.getByLabel('6-digit code').fill(backend.inbox.listMails()[0].text.match(/\d{6}/)[0]);
  await page.getByLabel('Display name').fill('Nia Adams');
  await page.getByLabel('Handle').fill('nia');
  await getVisibleText(page, 'That handle is free').waitFor();
  await captureScreen(page, 'signIn-profile-setup');

  await pressButton(page, /^Home area/);
  await page.getByLabel('Search places').fill('L');
  await getVisibleText(page, 'Leeds').waitFor();
  await captureScreen(page, 'signIn-place-search');

  await pickPlace(page, 'London');
  await page.getByRole('radio', { name: 'Exact' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'signIn-profile-setup-location');
});
