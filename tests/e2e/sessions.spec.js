import { createPlayer } from '../../backend/tests/support/players.js';
import { createSessionWithGuests } from '../../backend/tests/support/sessions.js';
import { fillSessionForm, getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a host creates a session from Plans', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend) });
  await openTab(page, 'Plans');

  await pressButton(page.getByRole('button', { name: 'Find a game' }).locator('..'), 'Host a session');
  await fillSessionForm(page, { gameName: 'Azul' });
  await pressButton(page, 'Host session');

  await expect(getVisibleText(page, '1 / 4 seats')).toBeVisible();
});

test('acceptance 3: joining a full session shows "Session full" and keeps the count', async ({ backend, openApp }) => {
  const { path } = await createSessionWithGuests(backend, { maxSeats: 2, guestCount: 1 });
  const page = await openApp({ player: await createPlayer(backend), path });

  await pressButton(page, 'Join');

  await expect(getVisibleText(page, 'Session full')).toBeVisible();
  await expect(getVisibleText(page, '2 / 2 seats')).toBeVisible();
});

test('a host cancels a session after confirming', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel session');
  await pressButton(page.getByRole('dialog', { name: 'Cancel this session?' }), 'Cancel session');

  await expect(getVisibleText(page, 'This session was cancelled')).toBeVisible();
});
