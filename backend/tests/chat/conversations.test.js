import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket, createDirectChat, createFriends, createGroupChat, sendMessage } from '../support/chat.js';
import { createGroupWithMembers } from '../support/community.js';
import { createPlayer, createPlayers, insertBlock } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const getIds = (entities) => entities.map((entity) => entity.id);

async function getInbox(player, query) {
  return (await player.get('/conversations', query)).body;
}

function openDirectConversation(player, other) {
  return player.post('/conversations', { kind: 'direct', userId: other.id });
}

function startGroupConversation(player, members) {
  return player.post('/conversations', { kind: 'group', title: 'Crew', userIds: getIds(members) });
}

test('gives a pair one direct conversation when both open it at once', async () => {
  const [first, second] = await createPlayers(backend, 2);

  const responses = await Promise.all([openDirectConversation(first, second), openDirectConversation(second, first)]);

  assert.deepEqual([responses[0].status, responses[0].body.id], [200, responses[1].body.id]);
});

test('refuses a direct conversation with a user who blocked the caller', async () => {
  const [blocker, blocked] = await createPlayers(backend, 2);
  await insertBlock(backend, blocker, blocked);

  assert.equal((await openDirectConversation(blocked, blocker)).status, 404);
});

test('refuses a direct conversation with oneself', async () => {
  const player = await createPlayer(backend);

  assert.equal((await openDirectConversation(player, player)).status, 404);
});

test('lists a direct conversation with its title, last message and unread count', async () => {
  const { recipient, senderSocket, conversation } = await createDirectChat(backend);
  const message = await sendMessage(senderSocket, conversation);

  const { items, totalUnreadCount } = await getInbox(recipient);

  const [{ title, lastMessage, unreadCount }] = items;
  assert.deepEqual([title, lastMessage, unreadCount, totalUnreadCount], ['Sender', message, 1, 1]);
});

test('counts neither own, deleted nor blocked messages as unread', async () => {
  const { recipient, thirdMember, senderSocket, recipientSocket, conversation, path } = await createGroupChat(backend);
  await insertBlock(backend, recipient, thirdMember);
  await sendMessage(await connectSocket(backend, thirdMember), conversation);
  await sendMessage(recipientSocket, conversation);
  const { id } = await sendMessage(senderSocket, conversation);
  await senderSocket.emitWithAck('message:delete', { messageId: id });

  assert.equal((await recipient.get(path)).body.unreadCount, 0);
});

test("clears the reader's unread count and shows their position to the sender", async () => {
  const { sender, recipient, senderSocket, recipientSocket, conversation, path } = await createDirectChat(backend);
  const { sequence } = await sendMessage(senderSocket, conversation);

  await recipientSocket.emitWithAck('message:read', { conversationId: conversation.id, sequence });

  assert.equal((await getInbox(recipient)).totalUnreadCount, 0);
  assert.deepEqual((await sender.get(path)).body.readPositions, [{ userId: recipient.id, sequence }]);
});

test('leaves a muted conversation out of the tab badge', async () => {
  const { recipient, senderSocket, conversation, path } = await createDirectChat(backend);
  await recipient.put(`${path}/mute`);

  await sendMessage(senderSocket, conversation);

  const { items, totalUnreadCount } = await getInbox(recipient);
  assert.deepEqual([items[0].unreadCount, totalUnreadCount], [1, 0]);
});

test('pages the inbox by latest activity', async () => {
  const { sender, senderSocket, conversation } = await createDirectChat(backend);
  const { body: idleConversation } = await openDirectConversation(sender, await createPlayer(backend));
  backend.clock.advance(1000);
  await sendMessage(senderSocket, conversation);

  const firstPage = await getInbox(sender, { limit: 1 });
  const secondPage = await getInbox(sender, { limit: 1, cursor: firstPage.nextCursor });

  assert.deepEqual(getIds([...firstPage.items, ...secondPage.items]), [conversation.id, idleConversation.id]);
});

test('lists a session chat only once it has a message', async () => {
  const { host, session } = await createSessionWithGuests(backend);
  const inboxBefore = await getInbox(host);

  await sendMessage(await connectSocket(backend, host), session);

  assert.deepEqual([inboxBefore.items, getIds((await getInbox(host)).items)], [[], [session.id]]);
});

test('describes a session chat by its game, time and going count', async () => {
  const { host, session } = await createSessionWithGuests(backend, { guestCount: 2 });

  const { body } = await host.get(`/conversations/${session.id}`);

  assert.deepEqual([body.title, body.session.startAt, body.memberCount], ['Azul', session.startAt, 3]);
});

test("lists a group page's chat under the group's name", async () => {
  const { group, members } = await createGroupWithMembers(backend, { memberCount: 1 });

  const [conversation] = (await getInbox(members[0])).items;

  assert.deepEqual([conversation.title, conversation.group], [group.name, { id: group.id, kind: group.kind }]);
});

test('refuses to leave a session chat on its own', async () => {
  const { host, session } = await createSessionWithGuests(backend);

  assert.equal((await host.post(`/conversations/${session.id}/leave`)).body.error, 'members_fixed');
});

test('refuses an ad hoc group of fewer than 3 people', async () => {
  const player = await createPlayer(backend);
  const [friend] = await createFriends(backend, player, 1);

  assert.equal((await startGroupConversation(player, [friend, friend])).status, 400);
});

test('refuses an ad hoc group with someone who is not a friend', async () => {
  const [player, stranger] = await createPlayers(backend, 2);
  const [friend] = await createFriends(backend, player, 1);

  assert.equal((await startGroupConversation(player, [friend, stranger])).status, 400);
});

test("adds a member's friend, for whom earlier messages are not unread", async () => {
  const { recipient, senderSocket, conversation, path } = await createGroupChat(backend);
  await sendMessage(senderSocket, conversation);
  const [friend] = await createFriends(backend, recipient, 1);

  await recipient.post(`${path}/members`, { userIds: [friend.id] });

  const { body } = await friend.get(path);
  assert.deepEqual([body.memberCount, body.unreadCount], [4, 0]);
});

test('refuses a 51st member', async () => {
  const { sender, path } = await createGroupChat(backend);
  const friends = await createFriends(backend, sender, 48);

  const response = await sender.post(`${path}/members`, { userIds: getIds(friends) });

  assert.deepEqual([response.body.error, (await sender.get(path)).body.memberCount], ['conversation_full', 3]);
});

test('closes an ad hoc group to a member who leaves', async () => {
  const { recipient, path } = await createGroupChat(backend);

  await recipient.post(`${path}/leave`);

  assert.deepEqual([(await recipient.get(path)).status, (await recipient.get(`${path}/members`)).status], [404, 404]);
});

test('pages the members by name and omits blocked ones', async () => {
  const { sender, recipient, thirdMember, path } = await createGroupChat(backend);
  await insertBlock(backend, thirdMember, sender);

  const { body: firstPage } = await sender.get(`${path}/members`, { limit: 1 });
  const { body: secondPage } = await sender.get(`${path}/members`, { cursor: firstPage.nextCursor });

  const members = [...firstPage.items, ...secondPage.items].map((member) => member.user);
  assert.deepEqual(getIds(members), [sender.id, recipient.id]);
});
