import { runScheduledJobs } from '../../backend/jobs/runScheduledJobs.js';
import { createRunningSession, createSavedSession } from '../../backend/tests/support/results.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

function pickResult(page, { rowIndex, label }) {
  return page.getByRole('radiogroup').nth(rowIndex).getByRole('radio', { name: label }).click();
}

test('acceptance 4: confirmed results become final and give the winner a 100% win rate', async ({
  backend,
  openApp,
}) => {
  const { host, guests, path } = await createRunningSession(backend, { guestCount: 2 });
  const hostPage = await openApp({ player: host, path });
  await pressButton(hostPage, 'Record results');
  for (const [rowIndex, label] of ['Win', 'Loss', 'Draw'].entries()) {
    await pickResult(hostPage, { rowIndex, label });
  }
  await pressButton(hostPage, 'Save results');
  await expect(getVisibleText(hostPage, 'Yet to confirm')).toHaveCount(2);

  for (const [guestIndex, guest] of guests.entries()) {
    const page = await openApp({ player: guest });
    await openTab(page, 'Plans');
    await pressButton(page, /^Confirm your result at Azul/);
    await pressButton(page, 'Confirm results');
    await expect(getVisibleText(page, 'Confirmed')).toHaveCount(guestIndex + 2);
  }

  await hostPage.reload();
  await expect(getVisibleText(hostPage, 'Final')).toBeVisible();
  await pressButton(hostPage, 'Back');
  await openTab(hostPage, 'Profile');
  await pressButton(hostPage, /^Stats/);
  await expect(hostPage.getByRole('button', { name: /^Azul.*100%/ })).toBeVisible();
});

test('acceptance 5: unconfirmed results become final after 48 hours', async ({ backend, openApp }) => {
  const { host, path } = await createRunningSession(backend);
  const page = await openApp({ player: host, path });
  await pressButton(page, 'Record results');
  await pressButton(page, 'Everyone won');
  await pressButton(page, 'Save results');
  await expect(getVisibleText(page, /^Final in 48 hours/)).toBeVisible();

  backend.clock.advance(48 * 3_600_000);
  await runScheduledJobs(backend.context);
  await page.reload();

  await expect(getVisibleText(page, 'Final')).toBeVisible();
});

test('saving needs a result for everyone who attended, and none for a no-show', async ({ backend, openApp }) => {
  const { host, path } = await createRunningSession(backend);
  const page = await openApp({ player: host, path });
  await pressButton(page, 'Record results');
  await pickResult(page, { rowIndex: 0, label: 'Win' });
  await pressButton(page, 'Save results');
  await expect(getVisibleText(page, 'Choose a result')).toBeVisible();

  await page.getByRole('switch').nth(1).click();
  await pressButton(page, 'Save results');

  await expect(getVisibleText(page, 'Not final yet')).toBeVisible();
  await expect(getVisibleText(page, 'No-show')).toBeVisible();
});

test('a dispute lets the host correct the results', async ({ backend, openApp }) => {
  const { host, guests, path } = await createSavedSession(backend);
  const page = await openApp({ player: guests[0], path });
  await pressButton(page, 'Dispute');
  await page.getByLabel('What’s wrong?').fill('We tied on points');
  await pressButton(page, 'Send dispute');
  await expect(getVisibleText(page, 'Disputed')).toBeVisible();

  const hostPage = await openApp({ player: host });
  await openTab(hostPage, 'Plans');
  await pressButton(hostPage, /^Results disputed at Azul/);
  await expect(getVisibleText(hostPage, 'We tied on points')).toBeVisible();
  await pickResult(hostPage, { rowIndex: 0, label: 'Draw' });
  await pickResult(hostPage, { rowIndex: 1, label: 'Draw' });
  await pressButton(hostPage, 'Save results');

  await expect(getVisibleText(hostPage, 'Not final yet')).toBeVisible();
  await expect(getVisibleText(hostPage, 'Draw')).toHaveCount(2);
});

test('the host fixes a mistake in saved results', async ({ backend, openApp }) => {
  const { host, path } = await createSavedSession(backend);
  const page = await openApp({ player: host, path });
  await pressButton(page, 'Fix a mistake');
  await pressButton(page, 'Reopen results');
  await pickResult(page, { rowIndex: 0, label: 'Draw' });
  await pressButton(page, 'Save results');

  await expect(getVisibleText(page, 'Not final yet')).toBeVisible();
  await expect(getVisibleText(page, 'Draw')).toBeVisible();
});
