import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket, createDirectChat, emitMessage, waitForEvent } from '../support/chat.js';
import {
  createPlayerWithDueReminder,
  createUpcomingSession,
  listGoingIds,
  listReminders,
  useDeployment,
  waitUntil,
} from '../support/faults.js';
import { createPlayer } from '../support/players.js';

const deployment = await useDeployment();
const { startServer, lockRow, waitForBlockedQueries, waitForListeners } = deployment;

/** Sends SIGTERM while one query is blocked, then unblocks it. Resolves to the exit code. */
async function stopDuringBlockedQuery(server, releaseLock) {
  await waitForBlockedQueries(1);
  const exit = server.stop('SIGTERM');
  await waitUntil(() => server.hasLogged('Backend stopping'));
  await releaseLock();
  return exit;
}

test('answers a request in progress before it exits', async () => {
  const server = await startServer();
  const { host, session, path } = await createUpcomingSession(server);
  const player = await createPlayer(server);
  const releaseLock = await lockRow('sessions', session.id);
  const pendingJoin = player.post(`${path}/join`);

  const exitCode = await stopDuringBlockedQuery(server, releaseLock);

  assert.deepEqual([exitCode, (await pendingJoin).status], [0, 200]);
  assert.deepEqual(await listGoingIds(deployment, session), [host.id, player.id].sort());
});

test('relays a message in progress to the other server before it exits', async () => {
  const [stoppedServer, otherServer] = await Promise.all([startServer(), startServer()]);
  const { recipient, senderSocket, conversation } = await createDirectChat(stoppedServer);
  const delivery = waitForEvent(await connectSocket(otherServer, recipient), 'message:new');
  await waitForListeners(2);
  const releaseLock = await lockRow('conversations', conversation.id);
  const pendingSend = Promise.allSettled([emitMessage(senderSocket, conversation, { text: 'In progress' })]);

  const exitCode = await stopDuringBlockedQuery(stoppedServer, releaseLock);

  await pendingSend;
  assert.deepEqual([exitCode, (await delivery).text], [0, 'In progress']);
});

test('finishes the jobs in progress before it exits', async () => {
  const player = await createPlayerWithDueReminder(deployment);
  const releaseLock = await lockRow('users', player.id);
  const server = await startServer();

  const exitCode = await stopDuringBlockedQuery(server, releaseLock);

  assert.equal(exitCode, 0);
  assert.equal(server.hasLogged('failed'), false);
  assert.equal((await listReminders(deployment, player)).length, 1);
});
