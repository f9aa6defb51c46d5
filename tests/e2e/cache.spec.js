import sql from 'sql-template-tag';
import { createPlayer } from '../../backend/tests/support/players.js';
import { createSessionWithGuests } from '../../backend/tests/support/sessions.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { readDeviceStorage, restartOffline } from './support/offline.js';

/** Opens Plans and then the session's detail, so that both are cached. */
async function openSessionFromPlans(page) {
  await openTab(page, 'Plans');
  await pressButton(page, /Azul/);
  await getVisibleText(page, 'At the table').waitFor();
}

test('Plans and an opened session show after a cold start with no network', async ({ backend, openApp }) => {
  const { host } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host });
  await openSessionFromPlans(page);

  await restartOffline(page);

  await openSessionFromPlans(page);
  await expect(page.getByText(/You.re offline/).filter({ visible: true })).not.toHaveCount(0);
});

test('cached content shows before the server answers', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host, path });
  await getVisibleText(page, 'At the table').waitFor();

  // The handler never responds.
  await page.route(`${backend.url}/**`, () => {});
  await page.reload();

  await expect(getVisibleText(page, '1 / 4 seats')).toBeVisible();
});

test('a session that is no longer available leaves the cache', async ({ backend, openApp }) => {
  const { session, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  const page = await openApp({ player: guests[0], path });
  await getVisibleText(page, 'At the table').waitFor();
  await backend.database.execute(sql`UPDATE sessions SET is_hidden = true WHERE id = ${session.id}`);
  await page.reload();
  await getVisibleText(page, 'Not available').waitFor();

  await restartOffline(page, path);

  await expect(getVisibleText(page, 'No connection')).toBeVisible();
});

test('a block removes the host’s session from the cache', async ({ backend, openApp }) => {
  const { host, session, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: await createPlayer(backend), path });
  await expect.poll(() => readDeviceStorage(page)).toContain(session.id);
  await page.goto(`${process.env.PREVIEW_URL}/users/${host.id}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');

  await pressButton(page.getByRole('dialog', { name: 'Block Test Player?' }), 'Block');

  await expect.poll(() => readDeviceStorage(page)).not.toContain(session.id);
});

test("an offline start keeps the server's time when the device's clock differs", async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host, path });
  await getVisibleText(page, 'Starts in 3 days').waitFor();

  await restartOffline(page, path);

  await expect(getVisibleText(page, 'Starts in 3 days')).toBeVisible();
});

test('cached content refreshes when the connection returns', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host, path });
  await getVisibleText(page, 'At the table').waitFor();
  await restartOffline(page, path);
  await getVisibleText(page, '1 / 4 seats').waitFor();
  await (await createPlayer(backend)).post(`${path}/join`);

  await page.context().setOffline(false);

  await expect(getVisibleText(page, '2 / 4 seats')).toBeVisible();
});
