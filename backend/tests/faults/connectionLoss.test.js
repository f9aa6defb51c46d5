import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  connectSocket,
  createDirectChat,
  emitMessage,
  getHistory,
  sendMessage,
  waitForEvent,
} from '../support/chat.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createUpcomingSession, listGoingIds, useDeployment, waitUntil } from '../support/faults.js';
import { createHttpClient } from '../support/httpClient.js';
import { callProcedure } from '../support/moderation.js';
import { createPlayer } from '../support/players.js';

const ACK_TIMEOUT_MS = 3000;

const deployment = await useDeployment();
const { startServer, lockRow, waitForBlockedQueries, waitForListeners, terminateConnections } = deployment;

function waitUntilHealthy(server) {
  return waitUntil(async () => (await createHttpClient(server).get('/health')).status === 200);
}

test('rolls back a join that loses its connection, and accepts the retry', async () => {
  const server = await startServer();
  const { host, session, path } = await createUpcomingSession(server);
  const player = await createPlayer(server);
  const releaseLock = await lockRow('users', host.id);
  const interruptedJoin = player.post(`${path}/join`);
  await waitForBlockedQueries(1);

  await terminateConnections();

  assert.equal((await interruptedJoin).body.error, 'server_error');
  assert.deepEqual(await listGoingIds(deployment, session), [host.id]);
  await releaseLock();
  await waitUntil(async () => (await player.post(`${path}/join`)).status === 200);
  assert.deepEqual(await listGoingIds(deployment, session), [host.id, player.id].sort());
});

test('stores each message once when every connection ends during a send', async () => {
  const server = await startServer();
  const { sender, senderSocket, conversation } = await createDirectChat(server);
  await sendMessage(senderSocket, conversation, { text: 'Acknowledged' });
  const interruptedMessage = { clientId: randomUUID(), text: 'Interrupted' };
  const releaseLock = await lockRow('conversations', conversation.id);
  const interruptedSend = emitMessage(senderSocket, conversation, interruptedMessage);
  await waitForBlockedQueries(1);

  await terminateConnections();

  assert.equal((await interruptedSend).error, 'server_error');
  await releaseLock();
  // The server closes its sockets as its listeners reconnect, so the client retries as the app's outbox does.
  const resendAndReadHistory = async () => {
    const socket = await connectSocket(server, sender);
    await sendMessage(socket.timeout(ACK_TIMEOUT_MS), conversation, interruptedMessage);
    return (await getHistory(socket.timeout(ACK_TIMEOUT_MS), conversation)).items;
  };
  let messages;
  await waitUntil(async () => (messages = await resendAndReadHistory().catch(() => null)));
  assert.deepEqual(
    messages.map(({ text }) => text),
    ['Acknowledged', 'Interrupted'],
  );
});

test('makes clients reconnect after the relay was interrupted, and then relays again', async () => {
  const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
  const { sender, recipient, senderSocket, conversation } = await createDirectChat(firstServer);
  const recipientSocket = await connectSocket(secondServer, recipient);
  await waitForListeners(2);
  const disconnections = [senderSocket, recipientSocket].map((socket) => waitForEvent(socket, 'disconnect'));

  await terminateConnections('LISTEN "relay%');

  // socket.io-client reconnects by itself after this reason, and the app then fetches what it missed.
  assert.deepEqual(await Promise.all(disconnections), ['transport close', 'transport close']);
  const delivery = waitForEvent(await connectSocket(secondServer, recipient), 'message:new');
  const message = await sendMessage(await connectSocket(firstServer, sender), conversation);
  assert.deepEqual(await delivery, message);
});

test('closes the socket of a user who was suspended while the moderation listener was down', async () => {
  const server = await startServer();
  const player = await createPlayer(server);
  const disconnection = waitForEvent(await connectSocket(server, player), 'disconnect');

  // A stopped process cannot listen again before the suspension is announced.
  process.kill(server.pid, 'SIGSTOP');
  await terminateConnections('LISTEN "moderation"');
  await callProcedure(server, 'suspend_account', player.id, 'Threats');
  process.kill(server.pid, 'SIGCONT');

  await disconnection;
  await assert.rejects(connectSocket(server, player), /suspended/);
});

test('answers with an error while the database is silent, and recovers when it returns', async (testContext) => {
  const proxy = await startDatabaseProxy(testContext, deployment.databaseUrl);
  const server = await startServer({ databaseUrl: proxy.databaseUrl });
  const { get } = createHttpClient(server);

  proxy.startOutage();

  await waitUntil(async () => {
    assert.equal((await get('/health')).status, 500);
    return server.hasLogged('connection timeout');
  });
  proxy.endOutage();
  await waitUntilHealthy(server);
  await waitForListeners(1);
});
