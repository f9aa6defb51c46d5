import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../adapters/database.js';
import { createNotification } from '../../services/notifications/createNotification.js';
import { buildNotification, notifyPlayer, syncNotifications } from '../support/notifications.js';
import { createPlayer } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const getKeys = (page) => page.items.map((item) => item.key);

async function createSyncedPlayer() {
  const player = await createPlayer(backend);
  return { player, cursor: (await syncNotifications(player)).cursor };
}

test('returns no history to a device without a cursor', async () => {
  const player = await createPlayer(backend);
  await notifyPlayer(backend, player);

  const { items, unreadCount } = await syncNotifications(player);

  assert.deepEqual([items, unreadCount], [[], 1]);
});

test('returns a notification once', async () => {
  const { player, cursor } = await createSyncedPlayer();
  await notifyPlayer(backend, player, { key: 'only' });

  const firstPage = await syncNotifications(player, cursor);
  const secondPage = await syncNotifications(player, firstPage.cursor);

  assert.deepEqual([getKeys(firstPage), getKeys(secondPage)], [['only'], []]);
});

test('returns a replaced notification again', async () => {
  const player = await createPlayer(backend);
  await notifyPlayer(backend, player, { key: 'repeated' });
  const { cursor } = await syncNotifications(player);

  await notifyPlayer(backend, player, { key: 'repeated' });

  assert.deepEqual(getKeys(await syncNotifications(player, cursor)), ['repeated']);
});

test('returns a notification that commits after a later one was synced', async () => {
  const { player, cursor } = await createSyncedPlayer();

  const firstPage = await runInTransaction(backend.database, async (transaction) => {
    await createNotification(backend.context, transaction, buildNotification(player, { key: 'slow' }));
    await notifyPlayer(backend, player, { key: 'fast' });
    return syncNotifications(player, cursor);
  });

  const secondPage = await syncNotifications(player, firstPage.cursor);
  assert.deepEqual([getKeys(firstPage), getKeys(secondPage)], [['fast'], ['slow']]);
});

test('returns 130 notifications once each across pages', async () => {
  const { player, cursor } = await createSyncedPlayer();
  const keys = Array.from({ length: 130 }, (_, index) => `key-${index}`);
  await Promise.all(keys.map((key) => notifyPlayer(backend, player, { key })));

  const firstPage = await syncNotifications(player, cursor);
  const secondPage = await syncNotifications(player, firstPage.cursor);

  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  assert.deepEqual([...getKeys(firstPage), ...getKeys(secondPage)].sort(), keys.sort());
});

test('marks an item of a category that is turned off as not to be presented', async () => {
  const { player, cursor } = await createSyncedPlayer();
  await player.patch('/me', { notificationSettings: { updates: false } });

  await notifyPlayer(backend, player);

  assert.equal((await syncNotifications(player, cursor)).items[0].shouldPresent, false);
});

for (const startSnapshot of ['text', '9:3:', '0:3:', '3:9:9', '3:9:7,5', '4294967296:4294967297:']) {
  test(`refuses a cursor with the snapshot ${startSnapshot}`, async () => {
    const player = await createPlayer(backend);
    const cursor = Buffer.from(JSON.stringify({ startSnapshot })).toString('base64url');

    assert.equal((await player.get('/notifications/sync', { cursor })).status, 400);
  });
}
