import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  connectSocket,
  createDirectChat,
  emitMessage,
  flushEvents,
  getHistory,
  recordEvents,
  sendMessage,
  waitForEvent,
} from '../support/chat.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function sendNumberedMessages(socket, conversation, messageCount) {
  return Promise.all(
    createRange(1, messageCount).map((number) => sendMessage(socket, conversation, { text: `${number}` })),
  );
}

test('delivers the acknowledged message to the recipient', async () => {
  const { senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const delivery = waitForEvent(recipientSocket, 'message:new');

  const ack = await sendMessage(senderSocket, conversation, { text: "Rob'); <b>hi</b>" });

  assert.equal(ack.text, "Rob'); <b>hi</b>");
  assert.deepEqual(await delivery, ack);
});

test('echoes a message with its clientId, so that the sender shows one bubble', async () => {
  const { senderSocket, conversation } = await createDirectChat(backend);
  const echoes = recordEvents(senderSocket, 'message:new');
  const clientId = randomUUID();

  await sendMessage(senderSocket, conversation, { clientId, text: 'Hello' });

  assert.deepEqual(
    echoes.map((echo) => echo.clientId),
    [clientId],
  );
});

test('stores one message and sends one push after a lost ack and a resend', async () => {
  const { sender, recipient, senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const fields = { conversationId: conversation.id, clientId: randomUUID(), text: 'Hello' };
  senderSocket.emit('message:send', fields);
  const delivered = await waitForEvent(recipientSocket, 'message:new');
  senderSocket.disconnect();

  const ack = await sendMessage(await connectSocket(backend, sender), conversation, fields);

  assert.deepEqual(ack, delivered);
  assert.deepEqual((await getHistory(recipientSocket, conversation)).items, [delivered]);
  assert.equal(backend.listPushes(recipient.id).length, 1);
});

test('leaves no sequence gap after simultaneous resends', async () => {
  const { sender, senderSocket, conversation } = await createDirectChat(backend);
  const sockets = await Promise.all(createRange(1, 5).map(() => connectSocket(backend, sender)));
  const fields = { clientId: randomUUID(), text: 'Hello' };
  await Promise.all(sockets.map((socket) => sendMessage(socket, conversation, fields)));

  const nextMessage = await sendMessage(senderSocket, conversation);

  assert.equal(nextMessage.sequence, 2);
});

test('returns 120 messages missed while offline once each, in order', async () => {
  const { recipient, senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  recipientSocket.disconnect();
  await sendNumberedMessages(senderSocket, conversation, 120);
  const socket = await connectSocket(backend, recipient);

  const messages = [];
  let page;
  do {
    page = await getHistory(socket, conversation, { after: messages.at(-1)?.sequence ?? 0 });
    messages.push(...page.items);
  } while (page.hasMore);

  assert.deepEqual(
    messages.map((message) => message.text),
    createRange(1, 120).map(String),
  );
});

test('pages history backward from the newest message', async () => {
  const { senderSocket, conversation } = await createDirectChat(backend);
  await sendNumberedMessages(senderSocket, conversation, 52);

  const pages = [
    await getHistory(senderSocket, conversation),
    await getHistory(senderSocket, conversation, { before: 3 }),
  ];

  assert.deepEqual(
    pages.map((page) => [page.items.map((message) => message.sequence), page.hasMore]),
    [
      [createRange(3, 52), true],
      [[1, 2], false],
    ],
  );
});

test('refuses the 121st message in a minute', async () => {
  const { senderSocket, conversation } = await createDirectChat(backend);
  await sendNumberedMessages(senderSocket, conversation, 120);

  assert.equal((await emitMessage(senderSocket, conversation)).error, 'rate_limited');
});

for (const [description, fields] of Object.entries({
  'no content': {},
  'blank text': { text: '  ' },
  'text of 2,001 characters': { text: 'a'.repeat(2001) },
  'a NUL character': { text: 'a\0b' },
  'a malformed clientId': { text: 'Hello', clientId: '1' },
  'an external image URL': { imageUrl: 'https://example.com/photo.png' },
})) {
  test(`refuses a message with ${description}`, async () => {
    const { senderSocket, conversation } = await createDirectChat(backend);

    assert.equal((await emitMessage(senderSocket, conversation, fields)).error, 'invalid_input');
  });
}

test('delivers an edit to the recipient', async () => {
  const { senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const { id } = await sendMessage(senderSocket, conversation);

  senderSocket.emit('message:edit', { messageId: id, text: 'Hello again' });

  const update = await waitForEvent(recipientSocket, 'message:updated');
  assert.deepEqual([update.id, update.text, typeof update.editedAt], [id, 'Hello again', 'string']);
});

test('keeps the sequence of a deleted message and drops its content and sender', async () => {
  const { senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const message = await sendMessage(senderSocket, conversation);

  await senderSocket.emitWithAck('message:delete', { messageId: message.id });

  const { items } = await getHistory(recipientSocket, conversation);
  assert.deepEqual(items, [{ ...message, sender: null, text: null, isRemoved: true }]);
});

test('refuses to edit a deleted message', async () => {
  const { senderSocket, conversation } = await createDirectChat(backend);
  const { id } = await sendMessage(senderSocket, conversation);
  await senderSocket.emitWithAck('message:delete', { messageId: id });

  const ack = await senderSocket.emitWithAck('message:edit', { messageId: id, text: 'Restored' });

  assert.equal(ack.error, 'not_available');
});

for (const event of ['message:edit', 'message:delete']) {
  test(`refuses ${event} on another user's message`, async () => {
    const { senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
    const { id } = await sendMessage(senderSocket, conversation);

    const ack = await recipientSocket.emitWithAck(event, { messageId: id, text: 'Changed' });

    assert.equal(ack.error, 'not_available');
  });
}

test('relays a read position once, capped at the last message', async () => {
  const { recipient, senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  await sendNumberedMessages(senderSocket, conversation, 2);
  const positions = recordEvents(senderSocket, 'message:read');

  await recipientSocket.emitWithAck('message:read', { conversationId: conversation.id, sequence: 99 });
  await recipientSocket.emitWithAck('message:read', { conversationId: conversation.id, sequence: 1 });

  await flushEvents(senderSocket);
  assert.deepEqual(positions, [{ conversationId: conversation.id, userId: recipient.id, sequence: 2 }]);
});
