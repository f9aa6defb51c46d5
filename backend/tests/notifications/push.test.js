import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../adapters/database.js';
import { createLogger } from '../../adapters/logger.js';
import { createNotification } from '../../services/notifications/createNotification.js';
import {
  connectSocket,
  createDirectChat,
  flushEvents,
  recordEvents,
  sendMessage,
  waitForEvent,
} from '../support/chat.js';
import { buildNotification, listNotifications, notifyPlayer } from '../support/notifications.js';
import { createPlayer } from '../support/players.js';
import { startTestBackend } from '../support/startTestBackend.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('emits a new message notification as the list shows it', async () => {
  const { recipient, senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const delivery = waitForEvent(recipientSocket, 'notification:new');

  await sendMessage(senderSocket, conversation);

  assert.deepEqual([await delivery], (await listNotifications(recipient)).items);
});

test('records a push that /dev/pushes lists', async () => {
  const player = await createPlayer(backend);

  await notifyPlayer(backend, player);

  const { body } = await player.get('/dev/pushes', { userId: player.id });
  assert.deepEqual(body.items, [{ userId: player.id, payload: (await listNotifications(player)).items[0] }]);
});

test('signals a device over its socket only after it registers', async () => {
  const player = await createPlayer(backend);
  const socket = await connectSocket(backend, player);
  const signals = recordEvents(socket, 'push:signal');
  await notifyPlayer(backend, player);

  await socket.emitWithAck('push:register');
  await notifyPlayer(backend, player);

  await flushEvents(socket);
  assert.deepEqual(signals, [{ notificationId: backend.listPushes(player.id)[1].payload.id }]);
});

test('sends no push for a transaction that rolls back', async () => {
  const player = await createPlayer(backend);

  await assert.rejects(
    runInTransaction(backend.database, async (transaction) => {
      await createNotification(backend.context, transaction, buildNotification(player));
      throw new Error('Rolled back by the test');
    }),
    /Rolled back/,
  );

  assert.deepEqual(backend.listPushes(player.id), []);
});

for (const [description, silenceMessages] of Object.entries({
  'the conversation is muted': (player, path) => player.put(`${path}/mute`),
  'the category is turned off': (player) => player.patch('/me', { notificationSettings: { messages: false } }),
})) {
  test(`lists a message without a push when ${description}`, async () => {
    const { recipient, senderSocket, conversation, path } = await createDirectChat(backend);
    await silenceMessages(recipient, path);

    await sendMessage(senderSocket, conversation);

    assert.deepEqual([(await listNotifications(recipient)).items.length, backend.listPushes(recipient.id)], [1, []]);
  });
}

test('loses no notification when the gateway throws', async (testContext) => {
  const send = testContext.mock.fn(() => {
    throw new Error('Gateway unavailable');
  });
  const failingBackend = await startTestBackend({ pushGateway: { send }, logger: createLogger({ level: 'silent' }) });
  testContext.after(() => failingBackend.close());
  const { recipient, senderSocket, conversation } = await createDirectChat(failingBackend);

  await sendMessage(senderSocket, conversation);
  await notifyPlayer(failingBackend, recipient);

  assert.deepEqual([send.mock.callCount(), (await listNotifications(recipient)).items.length], [2, 2]);
});
