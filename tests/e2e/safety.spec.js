import sql from 'sql-template-tag';
import { requireSuccess } from '../../backend/tests/support/httpClient.js';
import { callProcedure } from '../../backend/tests/support/moderation.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { createSessionWithGuests } from '../../backend/tests/support/sessions.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 9: after A blocks B, B cannot find A in Discover or open a direct chat', async ({
  backend,
  openApp,
}) => {
  const asha = await createPlayer(backend, { displayName: 'Asha Rao', locationSharing: 'approximate' });
  const ben = await createPlayer(backend, { displayName: 'Ben Cole' });
  const benPage = await openApp({ player: ben });
  await openTab(benPage, 'Discover');
  await pressButton(benPage, /Asha Rao @/);
  await benPage.getByRole('button', { name: 'Message', exact: true }).waitFor();

  const ashaPage = await openApp({ player: asha, path: `/users/${ben.id}` });
  await pressButton(ashaPage, 'More options');
  await pressButton(ashaPage, 'Block');
  await pressButton(ashaPage.getByRole('dialog', { name: 'Block Ben Cole?' }), 'Block');
  await getVisibleText(ashaPage, 'You blocked Ben Cole').waitFor();

  await pressButton(benPage, 'Message');
  await expect(benPage.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await pressButton(benPage, 'Back');
  await benPage.getByLabel('Search Discover').fill('Asha');
  await expect(getVisibleText(benPage, 'No match for “Asha”')).toBeVisible();
});

test('unblocking empties the list of blocked users', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const blocked = await createPlayer(backend, { displayName: 'Ben Cole' });
  await requireSuccess(player.put(`/blocks/${blocked.id}`));
  const page = await openApp({ player, path: '/settings' });
  await pressButton(page, /^Blocked users/);

  await pressButton(page, 'Unblock Ben Cole');
  await pressButton(page, 'Unblock');

  await expect(getVisibleText(page, 'You haven’t blocked anyone')).toBeVisible();
});

test('a report with "also block" reaches the queue and blocks the host', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const player = await createPlayer(backend);
  const page = await openApp({ player, path });
  await pressButton(page, 'More options');
  await pressButton(page, 'Report');

  await page.getByRole('radio', { name: 'Spam, scam or fake' }).click();
  await page.getByLabel('Details').fill('Sells tickets');
  await page.getByRole('switch', { name: 'Also block the host' }).click();
  await pressButton(page, 'Send report');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  const reports = await backend.database.queryRows(sql`SELECT reason FROM moderation.open_reports`);
  expect(reports).toEqual([{ reason: 'Spam, scam or fake: Sells tickets' }]);
  expect((await player.get('/blocks')).body.items[0].id).toBe(host.id);
});

test('an open app shows a suspension at once', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player, path: '/settings' });
  await page.getByRole('radio', { name: 'Exact' }).waitFor();

  await callProcedure(backend, 'suspend_account', player.id, 'Threats');

  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
});
