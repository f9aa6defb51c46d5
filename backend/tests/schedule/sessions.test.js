import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayer } from '../support/players.js';
import { createSessionWithGuests, hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const getItemIds = (page) => page.items.map((item) => item.id);
const listScheduleIds = async (player, view) => getItemIds((await player.get('/me/schedule', { view })).body);

test('pages upcoming sessions in order of start', async () => {
  const { host, session: later } = await createSessionWithGuests(backend);
  const earlier = await hostSession(host, { startLocal: '2027-03-04T10:00' });

  const { body: firstPage } = await host.get('/me/schedule', { limit: 1 });
  const { body: secondPage } = await host.get('/me/schedule', { limit: 1, cursor: firstPage.nextCursor });

  assert.deepEqual([firstPage, secondPage].map(getItemIds), [[earlier.id], [later.id]]);
  assert.equal(secondPage.nextCursor, null);
});

test('lists an invitation under invites only', async () => {
  const { host, path, session } = await createSessionWithGuests(backend);
  const invitee = await createPlayer(backend);
  await host.post(`${path}/invitations`, { userIds: [invitee.id] });

  assert.deepEqual(await listScheduleIds(invitee, 'invites'), [session.id]);
  assert.deepEqual(await listScheduleIds(invitee, 'upcoming'), []);
});

test('moves a session to past at its end', async () => {
  const { host, session } = await createSessionWithGuests(backend);
  backend.clock.setNow(session.endAt);

  assert.deepEqual(await listScheduleIds(host, 'past'), [session.id]);
  assert.deepEqual(await listScheduleIds(host, 'upcoming'), []);
});

test('omits a session that the player left', async () => {
  const { path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  await guests[0].post(`${path}/leave`);

  assert.deepEqual(await listScheduleIds(guests[0], 'upcoming'), []);
});

test('counts open join requests for the host only', async () => {
  const { host, guests } = await createSessionWithGuests(backend, { requiresApproval: true, guestCount: 2 });

  const getRequestCount = async (player) => (await player.get('/me/schedule')).body.items[0].requestCount;

  assert.deepEqual([await getRequestCount(host), await getRequestCount(guests[0])], [2, 0]);
});

test('refuses a malformed cursor', async () => {
  const player = await createPlayer(backend);

  assert.equal((await player.get('/me/schedule', { cursor: 'nonsense' })).status, 400);
});
