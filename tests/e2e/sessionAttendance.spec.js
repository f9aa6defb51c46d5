import { requireSuccess } from '../../backend/tests/support/httpClient.js';
import { createPlayer, insertFriendship } from '../../backend/tests/support/players.js';
import { createSessionWithGuests, hostSession } from '../../backend/tests/support/sessions.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

function addCollectionItem(player, item) {
  return requireSuccess(player.put(`/me/collection/${crypto.randomUUID()}`, item));
}

test('acceptance 2: a non-friend gets no pin and "Not available" for a friends-only session', async ({
  backend,
  openApp,
}) => {
  const { host, path } = await createSessionWithGuests(backend, { gameName: 'Root', visibility: 'friends' });
  await hostSession(host, { gameName: 'Cascadia', lng: -0.15 });
  const page = await openApp({ player: await createPlayer(backend), path });
  await expect(getVisibleText(page, 'Not available')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Cascadia/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Root/ })).toHaveCount(0);
});

test('a friend accepts the invitation that the host sends', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend, { visibility: 'private' });
  const friend = await createPlayer(backend, { displayName: 'Priya Nair' });
  await insertFriendship(backend, host, friend);
  const hostPage = await openApp({ player: host, path });
  await pressButton(hostPage, /^Invite players/);
  await hostPage.getByRole('checkbox', { name: 'Priya Nair' }).click();
  await pressButton(hostPage, 'Invite 1 friend');
  await expect(getVisibleText(hostPage, '1 going · 1 invited')).toBeVisible();

  const page = await openApp({ player: friend });
  await openTab(page, 'Plans');
  await openTab(page, 'Invites · 1');
  await pressButton(page, 'Accept');

  await expect(getVisibleText(page, 'No invites')).toBeVisible();
  expect((await requireSuccess(friend.get(path))).viewerRsvp).toBe('going');
});

test('declining a private session closes its screen', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend, { visibility: 'private' });
  const invitee = await createPlayer(backend);
  await requireSuccess(host.post(`${path}/invitations`, { userIds: [invitee.id] }));
  const page = await openApp({ player: invitee, path });

  await pressButton(page, 'Decline');
  await pressButton(page.getByRole('dialog'), 'Decline');

  await expect(page.getByRole('tab', { name: 'Plans' })).toBeVisible();
  await expect(getVisibleText(page, 'Not available')).toHaveCount(0);
});

test('a host approves a player who asks to join', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend, { placeKind: 'private' });
  const page = await openApp({ player: await createPlayer(backend, { displayName: 'Kenji Sato' }), path });
  await pressButton(page, 'Ask to join');
  await expect(getVisibleText(page, /^You asked to join/)).toBeVisible();

  const hostPage = await openApp({ player: host, path });
  await pressButton(hostPage, 'Approve Kenji Sato');

  await expect(getVisibleText(hostPage, '2 / 4 seats')).toBeVisible();
});

test('a host removes an attendee', async ({ backend, openApp }) => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  const page = await openApp({ player: host, path });

  await pressButton(page, /^Manage players/);
  await pressButton(page, 'Remove Test Player');
  await pressButton(page.getByRole('dialog'), 'Remove');

  await expect(getVisibleText(page, 'Just you so far')).toBeVisible();
  expect((await requireSuccess(guests[0].get(path))).viewerRsvp).toBe('removed');
});

test('"Session full" offers the waitlist, which shows the position', async ({ backend, openApp }) => {
  const { path } = await createSessionWithGuests(backend, { maxSeats: 2, guestCount: 1 });
  await requireSuccess((await createPlayer(backend)).post(`${path}/waitlist`));
  const page = await openApp({ player: await createPlayer(backend), path });

  await pressButton(page, 'Join');
  await pressButton(page, 'Join the waitlist');

  await expect(getVisibleText(page, /^You’re #2 on the waitlist/)).toBeVisible();
});

test('"What can we play?" lists the games that suit the table first', async ({ backend, openApp }) => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 2 });
  await addCollectionItem(host, { name: 'Chess', gameType: 'board', minPlayers: 2, maxPlayers: 2 });
  await addCollectionItem(guests[0], { name: 'Wingspan', gameType: 'board', minPlayers: 1, maxPlayers: 5 });
  const page = await openApp({ player: guests[1], path });

  await pressButton(page, /^What can we play/);

  await expect(getVisibleText(page, /^(Good for 3 players|Chess|Wingspan|For another table size)$/)).toHaveText([
    'Good for 3 players',
    'Wingspan',
    'For another table size',
    'Chess',
  ]);
});
