import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createPlayer,
  createPlayers,
  insertBlock,
  insertFriendship,
  listNotificationKinds,
} from '../support/players.js';
import { hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

async function createFriendRequest() {
  const [requester, addressee] = await createPlayers(backend, 2);
  await requester.post(`/friends/${addressee.id}/request`);
  return { requester, addressee };
}

async function createPlayerWithFriends(displayNames) {
  const player = await createPlayer(backend);
  for (const displayName of displayNames) {
    await insertFriendship(backend, player, await createPlayer(backend, { displayName }));
  }
  return player;
}

const getFriendState = async (viewer, user) => (await viewer.get(`/users/${user.id}`)).body.friendState;
const listNames = (page) => page.items.map((friend) => friend.displayName);

test('lists a request as incoming for one and outgoing for the other', async () => {
  const { requester, addressee } = await createFriendRequest();

  assert.equal((await addressee.get('/friends')).body.incoming[0].id, requester.id);
  assert.equal((await requester.get('/friends')).body.outgoing[0].id, addressee.id);
});

test('notifies the addressee of a request', async () => {
  const { addressee } = await createFriendRequest();

  assert.deepEqual(await listNotificationKinds(backend, addressee), ['friendRequest']);
});

test('makes friends when the addressee accepts', async () => {
  const { requester, addressee } = await createFriendRequest();

  await addressee.post(`/friends/${requester.id}/accept`);

  assert.equal(await getFriendState(requester, addressee), 'friends');
});

for (const answer of ['accept', 'decline']) {
  test(`deletes the notification of a request on ${answer}`, async () => {
    const { requester, addressee } = await createFriendRequest();

    await addressee.post(`/friends/${requester.id}/${answer}`);

    assert.deepEqual(await listNotificationKinds(backend, addressee), []);
  });
}

test('refuses to let the requester accept', async () => {
  const { requester, addressee } = await createFriendRequest();

  assert.equal((await requester.post(`/friends/${addressee.id}/accept`)).body.error, 'no_friend_request');
});

test('makes friends of two people who request each other simultaneously', async () => {
  const [first, second] = await createPlayers(backend, 2);

  await Promise.all([first.post(`/friends/${second.id}/request`), second.post(`/friends/${first.id}/request`)]);

  assert.equal(await getFriendState(first, second), 'friends');
});

test('declines without notifying the requester', async () => {
  const { requester, addressee } = await createFriendRequest();

  const { body } = await addressee.post(`/friends/${requester.id}/decline`);

  assert.equal(body.friendState, 'none');
  assert.deepEqual(await listNotificationKinds(backend, requester), []);
});

test('lets someone who declined send their own request', async () => {
  const { requester, addressee } = await createFriendRequest();
  await addressee.post(`/friends/${requester.id}/decline`);

  assert.equal((await addressee.post(`/friends/${requester.id}/request`)).body.friendState, 'outgoing');
});

test('withdraws a request together with its notification', async () => {
  const { requester, addressee } = await createFriendRequest();

  await requester.delete(`/friends/${addressee.id}`);

  assert.equal(await getFriendState(addressee, requester), 'none');
  assert.deepEqual(await listNotificationKinds(backend, addressee), []);
});

test('hides a friends-only session after unfriending', async () => {
  const [host, friend] = await createPlayers(backend, 2);
  await insertFriendship(backend, host, friend);
  const session = await hostSession(host, { visibility: 'friends' });

  await host.delete(`/friends/${friend.id}`);

  assert.equal((await friend.get(`/sessions/${session.id}`)).status, 404);
});

test('refuses a request to oneself', async () => {
  const player = await createPlayer(backend);

  assert.equal((await player.post(`/friends/${player.id}/request`)).status, 400);
});

test('answers "Not available" to a request across a block', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);
  await insertBlock(backend, blocker, blocked);

  assert.equal((await blocked.post(`/friends/${blocker.id}/request`)).status, 404);
});

test('pages friends in name order', async () => {
  const player = await createPlayerWithFriends(['Zoe', 'Émile', 'adam']);

  const firstPage = (await player.get('/friends', { limit: 2 })).body;
  const secondPage = (await player.get('/friends', { cursor: firstPage.nextCursor })).body;

  assert.deepEqual([firstPage, secondPage].map(listNames), [['adam', 'Émile'], ['Zoe']]);
});

test('searches friends ignoring case and accents', async () => {
  const player = await createPlayerWithFriends(['Zoe', 'Émile']);

  assert.deepEqual(listNames((await player.get('/friends', { q: 'emil' })).body), ['Émile']);
});
