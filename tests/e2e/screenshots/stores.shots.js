import { completeProfileSetup, getVisibleText, pressButton, signIn } from '../support/actions.js';
import { addDifferentHours, fillStoreForm } from '../support/stores.js';
import { captureScreen, test } from './fixtures.js';

test('Store Page', async ({ demo, openApp }) => {
  const path = `/stores/${demo.stores.dicehall.id}`;
  const page = await openApp({ player: await demo.signInAs('tom'), path });
  await getVisibleText(page, 'Upcoming events').waitFor();
  await captureScreen(page, 'stores-page');

  await getVisibleText(page, 'Host a session here').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stores-page-sessions');

  const ownerPage = await openApp({ player: await demo.signInAs('dicehall'), path });
  await pressButton(ownerPage, /^(Open|Closed) /);
  await captureScreen(ownerPage, 'stores-page-owner-hours');

  await pressButton(ownerPage, 'Edit store');
  await ownerPage.getByRole('button', { name: 'Add different hours' }).scrollIntoViewIfNeeded();
  await captureScreen(ownerPage, 'stores-edit');
});

test('Store Setup', async ({ backend, openApp }) => {
  const page = await openApp();
  await signIn(page, { backend, email: 'owner@example.com' });
  await page.getByRole('radio', { name: 'Game store' }).click();
  await captureScreen(page, 'stores-account-type');

  await completeProfileSetup(page, { displayName: 'Nia Adams', handle: 'nia' });
  await page.getByLabel('Store name').waitFor();
  await captureScreen(page, 'stores-setup');

  await pressButton(page, 'Create store page');
  await captureScreen(page, 'stores-setup-errors');

  await fillStoreForm(page, { name: 'The Extremely Well-Stocked Board Game and Miniature Emporium' });
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await addDifferentHours(page, { dayName: 'Friday', closingTime: '02:00' });
  await page.getByRole('button', { name: 'I don’t run a store' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stores-setup-hours');

  await pressButton(page, 'Create store page');
  await getVisibleText(page, 'No events yet').waitFor();
  await captureScreen(page, 'stores-page-new');
});
