import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { requireSuccess } from './httpClient.js';
import { createPlayer, createPlayers, insertFriendship } from './players.js';

/** Resolves to the payload of the next `event` that satisfies `isExpected`. */
export function waitForEvent(socket, event, isExpected = () => true) {
  return new Promise((resolve) => socket.on(event, (payload) => isExpected(payload) && resolve(payload)));
}

/** Rejects with the handshake's refusal. The socket closes with the backend. */
export function connectSocket(backend, player, token = player.getAccessToken()) {
  const socket = io(backend.url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Returns an array that fills with the payloads of `event`. */
export function recordEvents(socket, event) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}

/** A socket is ordered, so an ack proves that every event emitted to it earlier has arrived. */
export function flushEvents(socket) {
  return socket.emitWithAck('history:get', {});
}

export function emitMessage(socket, conversation, fields = { text: 'Hello' }) {
  return socket.emitWithAck('message:send', { conversationId: conversation.id, clientId: randomUUID(), ...fields });
}

/** Sends a message that a test's setup depends on. */
export async function sendMessage(socket, conversation, fields) {
  const ack = await emitMessage(socket, conversation, fields);
  assert.equal(ack.error, undefined, `Setup message was refused: ${JSON.stringify(ack)}`);
  return ack;
}

export function getHistory(socket, conversation, range) {
  return socket.emitWithAck('history:get', { conversationId: conversation.id, ...range });
}

async function connectChat(backend, { sender, recipient, conversation }) {
  const [senderSocket, recipientSocket] = await Promise.all(
    [sender, recipient].map((player) => connectSocket(backend, player)),
  );
  return { sender, recipient, senderSocket, recipientSocket, conversation, path: `/conversations/${conversation.id}` };
}

/** Two connected players and their direct conversation. */
export async function createDirectChat(backend) {
  const sender = await createPlayer(backend, { displayName: 'Sender' });
  const recipient = await createPlayer(backend, { displayName: 'Recipient' });
  const conversation = await requireSuccess(sender.post('/conversations', { kind: 'direct', userId: recipient.id }));
  return connectChat(backend, { sender, recipient, conversation });
}

export async function createFriends(backend, player, friendCount) {
  const friends = await createPlayers(backend, friendCount);
  await Promise.all(friends.map((friend) => insertFriendship(backend, player, friend)));
  return friends;
}

/** An ad hoc group of two connected players and `thirdMember`. */
export async function createGroupChat(backend) {
  const sender = await createPlayer(backend, { displayName: 'Sender' });
  const [recipient, thirdMember] = await createFriends(backend, sender, 2);
  const conversation = await requireSuccess(
    sender.post('/conversations', { kind: 'group', title: 'Friday crew', userIds: [recipient.id, thirdMember.id] }),
  );
  return { ...(await connectChat(backend, { sender, recipient, conversation })), thirdMember };
}
