import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDirectChat, createGroupChat, sendMessage } from '../support/chat.js';
import { listNotifications, notifyPlayer } from '../support/notifications.js';
import { createPlayer, createPlayers, insertBlock } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('renders the title, body and category', async () => {
  const player = await createPlayer(backend);
  const actor = await createPlayer(backend, { displayName: 'Tom' });

  await notifyPlayer(backend, player, { kind: 'invite', actorId: actor.id });

  const [{ title, body, category }] = (await listNotifications(player)).items;
  assert.deepEqual([title, body, category], ['Tom invited you', 'Join the table for Azul.', 'invites']);
});

test('pages newest first', async () => {
  const player = await createPlayer(backend);
  await notifyPlayer(backend, player, { key: 'older' });
  backend.clock.advance(1000);
  await notifyPlayer(backend, player, { key: 'newer' });

  const firstPage = await listNotifications(player, { limit: 1 });
  const secondPage = await listNotifications(player, { cursor: firstPage.nextCursor });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((item) => item.key),
    ['newer', 'older'],
  );
});

test('collapses the messages of a conversation into one row with the latest text', async () => {
  const { recipient, senderSocket, conversation } = await createGroupChat(backend);

  await sendMessage(senderSocket, conversation, { text: 'First' });
  await sendMessage(senderSocket, conversation, { text: 'Second' });

  const { items } = await listNotifications(recipient);
  assert.deepEqual(
    items.map((item) => [item.title, item.body, item.targetId]),
    [['Friday crew', 'Sender: Second', conversation.id]],
  );
});

test('keeps no text of a deleted message', async () => {
  const { recipient, senderSocket, conversation } = await createDirectChat(backend);
  const { id } = await sendMessage(senderSocket, conversation);

  await senderSocket.emitWithAck('message:delete', { messageId: id });

  assert.equal((await listNotifications(recipient)).items[0].body, 'Message deleted');
});

test('marks the message row read when the conversation is read', async () => {
  const { recipient, senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const { sequence } = await sendMessage(senderSocket, conversation);

  await recipientSocket.emitWithAck('message:read', { conversationId: conversation.id, sequence });

  assert.equal((await listNotifications(recipient)).items[0].read, true);
});

test('marks only the given ids read', async () => {
  const player = await createPlayer(backend);
  await Promise.all([notifyPlayer(backend, player), notifyPlayer(backend, player)]);
  const { items } = await listNotifications(player);

  const { body } = await player.post('/notifications/read', { ids: [items[0].id] });

  assert.deepEqual(body, { unreadCount: 1 });
});

test("marks all of the caller's notifications read, and nobody else's", async () => {
  const players = await createPlayers(backend, 2);
  await Promise.all(players.map((player) => notifyPlayer(backend, player)));

  await players[0].post('/notifications/read');

  const lists = await Promise.all(players.map((player) => listNotifications(player)));
  assert.deepEqual(
    lists.map((list) => list.unreadCount),
    [0, 1],
  );
});

test('hides earlier notifications from a user once blocked', async () => {
  const [player, actor] = await createPlayers(backend, 2);
  await notifyPlayer(backend, player, { kind: 'invite', actorId: actor.id });

  await insertBlock(backend, player, actor);

  assert.deepEqual(await listNotifications(player), { items: [], nextCursor: null, unreadCount: 0 });
});

test('names a blocked opponent in a pairing', async () => {
  const [player, opponent] = await createPlayers(backend, 2);
  await insertBlock(backend, player, opponent);

  await notifyPlayer(backend, player, { kind: 'roundPaired', actorId: opponent.id, detail: 'Round 2 · Table 7' });

  assert.equal((await listNotifications(player)).items[0].body, 'Round 2 · Table 7 · against Test Player');
});
