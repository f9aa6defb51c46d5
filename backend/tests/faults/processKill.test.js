import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { connectSocket, createDirectChat, emitMessage, getHistory, sendMessage } from '../support/chat.js';
import {
  createPlayerWithDueReminder,
  createUpcomingSession,
  listGoingIds,
  listReminders,
  routeTo,
  useDeployment,
} from '../support/faults.js';
import { createPlayers } from '../support/players.js';

const deployment = await useDeployment();
const { startServer, lockRow, waitForBlockedQueries } = deployment;

test('stores each message once when its server is killed and the sender resends to another', async () => {
  const [killedServer, otherServer] = await Promise.all([startServer(), startServer()]);
  const { sender, senderSocket, conversation } = await createDirectChat(killedServer);
  await sendMessage(senderSocket, conversation, { text: 'Acknowledged' });
  const interruptedMessage = { clientId: randomUUID(), text: 'Interrupted' };
  const releaseLock = await lockRow('conversations', conversation.id);
  const missingAck = assert.rejects(emitMessage(senderSocket, conversation, interruptedMessage));
  await waitForBlockedQueries(1);

  await killedServer.stop('SIGKILL');
  await missingAck;
  await releaseLock();
  const newSocket = await connectSocket(otherServer, sender);
  await sendMessage(newSocket, conversation, interruptedMessage);

  const { items } = await getHistory(newSocket, conversation);
  assert.deepEqual(
    items.map(({ sequence, text }) => `${sequence} ${text}`),
    ['1 Acknowledged', '2 Interrupted'],
  );
});

test('seats exactly the acknowledged players when a server is killed during joins', async () => {
  const [killedServer, otherServer] = await Promise.all([startServer(), startServer()]);
  const { host, guests, session, path } = await createUpcomingSession(killedServer, { maxSeats: 4, guestCount: 1 });
  const interruptedPlayers = await createPlayers(killedServer, 3);
  const otherPlayers = await createPlayers(otherServer, 3);
  // The first join takes a seat, and then waits to notify the host. The others wait for the session's row.
  const releaseLock = await lockRow('users', host.id);
  const missingResponses = interruptedPlayers.map((player) => assert.rejects(player.post(`${path}/join`)));
  await waitForBlockedQueries(3);
  const pendingJoins = otherPlayers.map((player) => player.post(`${path}/join`));
  await waitForBlockedQueries(6);

  await killedServer.stop('SIGKILL');
  await Promise.all(missingResponses);
  await releaseLock();
  const retries = interruptedPlayers.map((player) => routeTo(otherServer, player).post(`${path}/join`));
  const responses = await Promise.all([...pendingJoins, ...retries]);

  const seatedPlayers = [...otherPlayers, ...interruptedPlayers].filter((_, index) => responses[index].status === 200);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 409, 409, 409, 409]);
  assert.deepEqual(
    await listGoingIds(deployment, session),
    [host, ...guests, ...seatedPlayers].map(({ id }) => id).sort(),
  );
});

test('sends a reminder once when the server that claimed it is killed', async () => {
  const player = await createPlayerWithDueReminder(deployment);
  const releaseLock = await lockRow('users', player.id);
  const killedServer = await startServer();
  await waitForBlockedQueries(1);
  const otherServer = await startServer();
  await waitForBlockedQueries(2);

  await killedServer.stop('SIGKILL');
  await releaseLock();
  // A server runs the jobs as it starts, and finishes them before it stops.
  await otherServer.stop();
  const reminders = await listReminders(deployment, player);
  const restartedServer = await startServer();
  await restartedServer.stop();

  assert.equal(reminders.length, 1);
  assert.deepEqual(await listReminders(deployment, player), reminders);
});
