import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import {
  connectSocket,
  createDirectChat,
  createGroupChat,
  emitMessage,
  flushEvents,
  getHistory,
  recordEvents,
  sendMessage,
} from '../support/chat.js';
import { markSuspended } from '../support/community.js';
import { requireSuccess } from '../support/httpClient.js';
import { uploadImage } from '../support/images.js';
import { createPlayer, insertBlock, listNotificationKinds } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

/** A session chat whose guest left while their socket stayed open. */
async function createChatWithFormerGuest() {
  const { host, session, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  const [hostSocket, guestSocket] = await Promise.all(
    [host, guests[0]].map((player) => connectSocket(backend, player)),
  );
  await sendMessage(hostSocket, session);
  await requireSuccess(guests[0].post(`${path}/leave`));
  await flushEvents(guestSocket);
  return { host, guest: guests[0], session, hostSocket, guestSocket };
}

test('delivers no later message to someone who left the session', async () => {
  const { session, hostSocket, guestSocket } = await createChatWithFormerGuest();
  const events = [];
  guestSocket.onAny((event) => events.push(event));

  await sendMessage(hostSocket, session);

  await flushEvents(guestSocket);
  assert.deepEqual(events, []);
});

test('serves no later image to someone who left the session', async () => {
  const { host, guest, session, hostSocket } = await createChatWithFormerGuest();

  const { imageUrl } = await sendMessage(hostSocket, session, { imageUrl: await uploadImage(host) });

  assert.equal((await guest.get(imageUrl)).status, 404);
});

test('refuses history to someone who left the session', async () => {
  const { session, guestSocket } = await createChatWithFormerGuest();

  assert.equal((await getHistory(guestSocket, session)).error, 'not_available');
});

test('refuses a send from someone who left the session', async () => {
  const { session, guestSocket } = await createChatWithFormerGuest();

  assert.equal((await emitMessage(guestSocket, session)).error, 'not_available');
});

test('removes the message notification of someone who left the session', async () => {
  const { guest } = await createChatWithFormerGuest();

  assert.deepEqual(await listNotificationKinds(backend, guest), []);
});

test('closes the chat of a hidden session', async () => {
  const { session, hostSocket } = await createChatWithFormerGuest();

  await backend.database.execute(sql`UPDATE sessions SET is_hidden = true WHERE id = ${session.id}`);

  assert.equal((await getHistory(hostSocket, session)).error, 'not_available');
});

test('serves a chat image to the conversation only', async () => {
  const { sender, recipient, senderSocket, conversation } = await createDirectChat(backend);
  const outsider = await createPlayer(backend);

  const { imageUrl } = await sendMessage(senderSocket, conversation, { imageUrl: await uploadImage(sender) });

  assert.deepEqual([(await recipient.get(imageUrl)).status, (await outsider.get(imageUrl)).status], [200, 404]);
});

test('stops serving the image of a deleted message', async () => {
  const { sender, recipient, senderSocket, conversation } = await createDirectChat(backend);
  const { id, imageUrl } = await sendMessage(senderSocket, conversation, { imageUrl: await uploadImage(sender) });

  await senderSocket.emitWithAck('message:delete', { messageId: id });

  assert.equal((await recipient.get(imageUrl)).status, 404);
});

test("refuses to attach another user's upload", async () => {
  const { recipient, senderSocket, conversation } = await createDirectChat(backend);

  const ack = await emitMessage(senderSocket, conversation, { imageUrl: await uploadImage(recipient) });

  assert.equal(ack.error, 'invalid_input');
});

test('refuses direct messages in both directions on open sockets after a block', async () => {
  const { sender, recipient, senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  await insertBlock(backend, recipient, sender);

  const acks = [await emitMessage(senderSocket, conversation), await emitMessage(recipientSocket, conversation)];

  assert.deepEqual(
    acks.map((ack) => ack.error),
    ['not_available', 'not_available'],
  );
});

test("gives only the sequence of a blocked user's group message, live and in history", async () => {
  const { sender, recipient, senderSocket, recipientSocket, conversation } = await createGroupChat(backend);
  await insertBlock(backend, recipient, sender);
  const deliveries = recordEvents(recipientSocket, 'message:new');

  const message = await sendMessage(senderSocket, conversation);

  const { items } = await getHistory(recipientSocket, conversation);
  const expected = { ...message, sender: null, text: null, isRemoved: true };
  assert.deepEqual({ deliveries, items }, { deliveries: [expected], items: [expected] });
});

test('drops the content of a message that a moderator hid', async () => {
  const { senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const { id } = await sendMessage(senderSocket, conversation);

  await backend.database.execute(sql`UPDATE messages SET is_hidden = true WHERE id = ${id}`);

  assert.equal((await getHistory(recipientSocket, conversation)).items[0].text, null);
});

for (const [description, emitEvent] of Object.entries({ 'a send': emitMessage, 'a history read': getHistory })) {
  test(`refuses ${description} by a suspended user`, async () => {
    const { sender, senderSocket, conversation } = await createGroupChat(backend);
    await markSuspended(backend, sender);

    const ack = await emitEvent(senderSocket, conversation);

    assert.equal(ack.error, 'account_suspended');
  });
}

test('delivers nothing to a suspended member', async () => {
  const { recipient, senderSocket, recipientSocket, conversation } = await createGroupChat(backend);
  const deliveries = recordEvents(recipientSocket, 'message:new');
  await markSuspended(backend, recipient);

  await sendMessage(senderSocket, conversation);

  await flushEvents(recipientSocket);
  assert.deepEqual(deliveries, []);
});
