import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { requireSuccess } from '../support/httpClient.js';
import { LONDON } from '../support/places.js';
import { createPlayer, createPlayers, insertFriendship, listNotificationKinds } from '../support/players.js';
import { createSavedSession } from '../support/results.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const blockPlayer = (blocker, blocked) => requireSuccess(blocker.put(`/blocks/${blocked.id}`));
const unblockPlayer = (blocker, blocked) => requireSuccess(blocker.delete(`/blocks/${blocked.id}`));
const listIds = (items) => items.map((item) => item.id);

test('hides the profiles in both directions', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);

  await blockPlayer(blocker, blocked);

  const responses = [await blocker.get(`/users/${blocked.id}`), await blocked.get(`/users/${blocker.id}`)];
  assert.deepEqual([responses[0].status, responses[1].status], [404, 404]);
});

test("removes the blocker's pin from the map", async () => {
  const blocker = await createPlayer(backend, { locationSharing: 'approximate' });
  const blocked = await createPlayer(backend);
  const hasPin = async () => listIds((await blocked.get('/map', LONDON)).body.pins).includes(blocker.id);
  const hadPin = await hasPin();

  await blockPlayer(blocker, blocked);

  assert.deepEqual([hadPin, await hasPin()], [true, false]);
});

test('lists a block for the blocker only, once however often it is repeated', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);

  await Promise.all([blockPlayer(blocker, blocked), blockPlayer(blocker, blocked)]);

  assert.deepEqual(listIds((await blocker.get('/blocks')).body.items), [blocked.id]);
  assert.deepEqual((await blocked.get('/blocks')).body.items, []);
});

test('pages the blocked users, latest first', async () => {
  const [blocker, first, second] = await createPlayers(backend, 3);
  await blockPlayer(blocker, first);
  backend.clock.advance(1000);
  await blockPlayer(blocker, second);

  const firstPage = (await blocker.get('/blocks', { limit: 1 })).body;
  const secondPage = (await blocker.get('/blocks', { limit: 1, cursor: firstPage.nextCursor })).body;

  assert.deepEqual(listIds([...firstPage.items, ...secondPage.items]), [second.id, first.id]);
});

test('does not restore a friendship on unblocking', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);
  await insertFriendship(backend, blocker, blocked);

  await blockPlayer(blocker, blocked);
  await unblockPlayer(blocker, blocked);

  assert.equal((await blocked.get(`/users/${blocker.id}`)).body.friendState, 'none');
});

test('ends a pending friend request', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);
  await requireSuccess(blocked.post(`/friends/${blocker.id}/request`));

  await blockPlayer(blocker, blocked);
  await unblockPlayer(blocker, blocked);

  assert.equal((await blocker.get('/friends')).body.incomingCount, 0);
});

test('does not let the blocked user lift the block', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);
  await blockPlayer(blocker, blocked);

  await unblockPlayer(blocked, blocker);

  assert.equal((await blocked.get(`/users/${blocker.id}`)).status, 404);
});

for (const blockerRole of ['host', 'guest']) {
  test(`removes the guest from a future session without a notification when the ${blockerRole} blocks`, async () => {
    const { host, guests, path } = await createSessionWithGuests(backend, { guestCount: 1 });
    const [guest] = guests;

    await (blockerRole === 'host' ? blockPlayer(host, guest) : blockPlayer(guest, host));

    assert.equal((await host.get(path)).body.goingCount, 1);
    assert.deepEqual(await listNotificationKinds(backend, guest), []);
  });
}

test('gives the freed seat to the waitlist', async () => {
  const { host, guests, path } = await createSessionWithGuests(backend, { guestCount: 1, maxSeats: 2 });
  const waitlisted = await createPlayer(backend);
  await requireSuccess(waitlisted.post(`${path}/waitlist`));

  await blockPlayer(host, guests[0]);

  assert.equal((await waitlisted.get(path)).body.viewerRsvp, 'going');
});

test("keeps both seats and the true count in a third player's session", async () => {
  const { guests, path } = await createSessionWithGuests(backend, { guestCount: 2 });

  await blockPlayer(guests[0], guests[1]);

  const { goingCount, attendees } = (await guests[1].get(path)).body;
  assert.deepEqual([goingCount, attendees.length], [3, 2]);
});

test('still names both players in results', async () => {
  const { host, guests, path } = await createSavedSession(backend);

  await blockPlayer(host, guests[0]);

  const { attendees } = (await guests[0].get(path)).body;
  assert.deepEqual(listIds(attendees.map(({ user }) => user)), [host.id, guests[0].id]);
});

test('refuses to block oneself', async () => {
  const player = await createPlayer(backend);

  assert.equal((await player.put(`/blocks/${player.id}`)).body.error, 'cannot_block_self');
});

test('refuses to block an unknown user', async () => {
  const player = await createPlayer(backend);

  assert.equal((await player.put(`/blocks/${randomUUID()}`)).status, 404);
});
