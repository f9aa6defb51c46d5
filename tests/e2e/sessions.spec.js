import { createGroupWithMembers, createStoreWithOwner } from '../../backend/tests/support/community.js';
import { createPlayer, createPlayers } from '../../backend/tests/support/players.js';
import { playSession } from '../../backend/tests/support/results.js';
import { createSessionWithGuests } from '../../backend/tests/support/sessions.js';
import { fillSessionForm, getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const THREE_WEEKLY_DATES = { intervalWeeks: 1, occurrenceCount: 3 };

async function openHostForm(page) {
  await openTab(page, 'Plans');
  await pressButton(page, 'Create');
  await pressButton(page.getByRole('dialog'), 'Host a session');
  return page;
}

test('a host creates a session from Plans', async ({ backend, openApp }) => {
  const page = await openHostForm(await openApp({ player: await createPlayer(backend) }));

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

test('a host repeats a session every two weeks', async ({ backend, openApp }) => {
  const page = await openHostForm(await openApp({ player: await createPlayer(backend) }));
  await fillSessionForm(page, { gameName: 'Gloomhaven' });

  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await pressButton(page, 'Host session');

  await expect(getVisibleText(page, /^Mon \d+ \w+ · 19:00$/)).toHaveText([/15 Mar/, /29 Mar/, /12 Apr/]);
});

test('editing "this and following" changes the later dates', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend, { recurrence: THREE_WEEKLY_DATES });
  const page = await openApp({ player: host, path });

  await pressButton(page, 'Edit session');
  await page.getByRole('radio', { name: 'This and following' }).click();
  await pressButton(page, 'Increase seats');
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, '1 of 5 going')).toHaveCount(2);
});

test('moving a public session to a private place turns approval on', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host, path });

  await pressButton(page, 'Edit session');
  await page.getByRole('radio', { name: /^Private – shown to attendees only/ }).click();
  await pressButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Only those going see this address')).toBeVisible();

  expect((await host.get(path)).body.requiresApproval).toBe(true);
});

test('cancelling "this and following" keeps the earlier dates', async ({ backend, openApp }) => {
  const { host, session } = await createSessionWithGuests(backend, { recurrence: THREE_WEEKLY_DATES });
  const page = await openApp({ player: host, path: `/sessions/${session.otherDates[0].id}` });

  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel this and following');
  await pressButton(page, 'Cancel dates');

  await expect(getVisibleText(page, /^(Hosting|Cancelled)$/)).toHaveText(['Hosting', 'Cancelled']);
});

test('an organiser hosts at a nearby store and invites the whole group', async ({ backend, openApp }) => {
  await createStoreWithOwner(backend);
  const { organiser } = await createGroupWithMembers(backend, { memberCount: 2 });
  const page = await openHostForm(await openApp({ player: organiser }));

  await page.getByRole('textbox', { name: 'Game', exact: true }).fill('Azul');
  await page.getByRole('radio', { name: 'A game store' }).click();
  await pressButton(page, /^Store:/);
  await pressButton(page.getByRole('dialog'), /^Dice Hall/);
  await page.getByRole('radio', { name: 'Meeple Club' }).click();
  await page.getByRole('switch', { name: 'Invite all members' }).click();
  await pressButton(page, 'Host session');

  await expect(getVisibleText(page, '1 going · 2 invited')).toBeVisible();
  await expect(getVisibleText(page, '14 Mill Lane, London')).toBeVisible();
});

test('"Host again" prefills the form from a past session', async ({ backend, openApp }) => {
  const [host, guest] = await createPlayers(backend, 2);
  const session = await playSession(backend, { players: [host, guest], outcomes: ['win', 'loss'] });
  const page = await openApp({ player: host, path: `/sessions/${session.id}` });

  await pressButton(page, 'Host again');
  await pressButton(page, 'Host session');

  await expect(getVisibleText(page, 'Thu 11 Mar, 19:00 – 22:00 GMT')).toBeVisible();
});
