import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { buildStore, createStoreWithOwner, markSuspended, publishEvent } from '../support/community.js';
import { LONDON } from '../support/places.js';
import { createPlayer, insertBlock, listNotificationKinds } from '../support/players.js';
import { hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('refuses a store from a player account', async () => {
  const player = await createPlayer(backend);

  const { body } = await player.post('/stores', buildStore());

  assert.equal(body.error, 'store_account_only');
});

test('refuses a second store', async () => {
  const { owner } = await createStoreWithOwner(backend);

  const { body } = await owner.post('/stores', buildStore());

  assert.equal(body.error, 'store_exists');
});

test('creates a store as unverified', async () => {
  const { store } = await createStoreWithOwner(backend);

  assert.equal(store.verified, false);
});

test('names the day and time of invalid hours', async () => {
  const owner = await createPlayer(backend, { accountType: 'store' });

  const { body } = await owner.post('/stores', buildStore({ hours: { tue: [['25:00', '18:00']] } }));

  assert.deepEqual(body.fields, { 'hours.tue.0.0': 'Enter a time, like 18:00' });
});

test('returns privatePhone to the owner only', async () => {
  const privatePhone = '020 7946 0111';
  const { owner, path } = await createStoreWithOwner(backend, { privatePhone });
  const player = await createPlayer(backend);

  const playerResponses = [
    await player.put(`${path}/follow`),
    await player.get(path),
    await player.get('/map', LONDON),
    await player.get('/me/communities'),
  ];

  assert.equal((await owner.get(path)).body.privatePhone, privatePhone);
  assert.ok(!JSON.stringify(playerResponses).includes(privatePhone));
});

test('keeps the fields that an edit omits', async () => {
  const { owner, store, path } = await createStoreWithOwner(backend, { privatePhone: '123' });

  const { body } = await owner.patch(path, { name: 'Dice Palace' });

  assert.deepEqual(body, { ...store, name: 'Dice Palace' });
});

test('refuses an edit by another store’s owner', async () => {
  const { path } = await createStoreWithOwner(backend);
  const { owner: otherOwner } = await createStoreWithOwner(backend);

  const { status } = await otherOwner.patch(path, { name: 'Mine' });

  assert.equal(status, 403);
});

test('shows a new name on the store’s events', async () => {
  const { owner, store, path } = await createStoreWithOwner(backend);
  await publishEvent(owner, store);

  const { body } = await owner.patch(path, { name: 'Dice Palace' });

  assert.equal(body.events[0].organiserName, 'Dice Palace');
});

test('counts a repeated follow once', async () => {
  const { path } = await createStoreWithOwner(backend);
  const player = await createPlayer(backend);
  await player.put(`${path}/follow`);

  const { body } = await player.put(`${path}/follow`);

  assert.deepEqual([body.isFollowing, body.followerCount], [true, 1]);
});

test('notifies a follower of new events until they unfollow', async () => {
  const { owner, store, path } = await createStoreWithOwner(backend);
  const follower = await createPlayer(backend);

  await follower.put(`${path}/follow`);
  await publishEvent(owner, store);
  await follower.delete(`${path}/follow`);
  await publishEvent(owner, store);

  assert.deepEqual(await listNotificationKinds(backend, follower), ['eventPublished']);
});

test('lists only the sessions at the store that the viewer may see', async () => {
  const { owner, store, path } = await createStoreWithOwner(backend);
  const host = await createPlayer(backend);
  await hostSession(host, { gameName: 'Public' });
  await hostSession(host, { gameName: 'Private', visibility: 'private' });
  await backend.database.execute(sql`UPDATE sessions SET store_id = ${store.id} WHERE host_id = ${host.id}`);

  const { body } = await owner.get(path);

  assert.deepEqual(
    body.sessions.map((session) => session.gameName),
    ['Public'],
  );
});

const HIDING_ACTIONS = {
  'its owner has blocked the viewer': ({ owner, viewer }) => insertBlock(backend, owner, viewer),
  'its owner is suspended': ({ owner }) => markSuspended(backend, owner),
  'a moderator hides it': ({ store }) =>
    backend.database.execute(sql`UPDATE stores SET is_hidden = true WHERE id = ${store.id}`),
};

for (const [cause, hideStore] of Object.entries(HIDING_ACTIONS)) {
  test(`hides a store and its events when ${cause}`, async () => {
    const { owner, store, path } = await createStoreWithOwner(backend);
    const event = await publishEvent(owner, store);
    const viewer = await createPlayer(backend);

    await hideStore({ owner, store, viewer });

    const { pins } = (await viewer.get('/map', LONDON)).body;
    assert.equal((await viewer.get(path)).status, 404);
    assert.equal((await viewer.get(`/events/${event.id}`)).status, 404);
    assert.ok(!pins.some((pin) => pin.id === store.id || pin.id === event.id));
  });
}
