import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket, createDirectChat, emitMessage, getHistory, waitForEvent } from '../support/chat.js';
import { createAccount, createPlayer } from '../support/players.js';
import { MINUTE_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const SERVER_DISCONNECT = 'io server disconnect';

function assertHandshakeRefused(connection, expectedCode) {
  return assert.rejects(connection, (error) => error.data.error === expectedCode);
}

test('refuses a handshake without a valid token', async () => {
  await assertHandshakeRefused(connectSocket(backend, null, 'not-a-token'), 'unauthenticated');
});

test('refuses a handshake before Profile Setup', async () => {
  await assertHandshakeRefused(connectSocket(backend, await createAccount(backend)), 'profile_required');
});

test('refuses a handshake after sign-out', async () => {
  const player = await createPlayer(backend);

  await player.post('/auth/sign-out', player.tokens);

  await assertHandshakeRefused(connectSocket(backend, player), 'unauthenticated');
});

test("closes the device's socket on sign-out", async () => {
  const player = await createPlayer(backend);
  const disconnection = waitForEvent(await connectSocket(backend, player), 'disconnect');

  await player.post('/auth/sign-out', player.tokens);

  assert.equal(await disconnection, SERVER_DISCONNECT);
});

test("gives the next account nothing of the first account's chat", async () => {
  const { sender, conversation } = await createDirectChat(backend);
  await sender.post('/auth/sign-out', sender.tokens);
  const nextSocket = await connectSocket(backend, await createPlayer(backend));

  const acks = [await getHistory(nextSocket, conversation), await emitMessage(nextSocket, conversation)];

  assert.deepEqual(
    acks.map((ack) => ack.error),
    ['not_available', 'not_available'],
  );
});

test("closes all of a user's sockets on disconnectUser", async () => {
  const player = await createPlayer(backend);
  const sockets = [await connectSocket(backend, player), await connectSocket(backend, player)];

  backend.context.realtime.disconnectUser(player.id);

  const reasons = await Promise.all(sockets.map((socket) => waitForEvent(socket, 'disconnect')));
  assert.deepEqual(reasons, [SERVER_DISCONNECT, SERVER_DISCONNECT]);
});

test('refuses an event after the token expires', async () => {
  const { senderSocket, conversation } = await createDirectChat(backend);

  backend.clock.advance(16 * MINUTE_MS);

  assert.equal((await emitMessage(senderSocket, conversation)).error, 'token_expired');
});

test('closes an idle socket when its token expires', async () => {
  const player = await createPlayer(backend);
  const token = player.getAccessToken();
  backend.clock.advance(15 * MINUTE_MS - 4000);

  const socket = await connectSocket(backend, player, token);

  assert.equal(await waitForEvent(socket, 'disconnect'), SERVER_DISCONNECT);
});

test('closes a socket that sends a frame over 100 KB', async () => {
  const { senderSocket, conversation } = await createDirectChat(backend);

  await assert.rejects(emitMessage(senderSocket, conversation, { text: 'a'.repeat(110_000) }), /disconnected/);
});
