import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { connectSocket, emitMessage, recordEvents, sendMessage } from '../support/chat.js';
import { createGroupWithMembers } from '../support/community.js';
import { createPlayer, insertBlock, listNotificationKinds } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

async function isChatMember(group, user) {
  const member = await backend.database.queryRow(sql`
    SELECT FROM conversation_members WHERE conversation_id = ${group.id} AND user_id = ${user.id}`);
  return member !== undefined;
}

async function createGroupWithRequest(options) {
  const fixture = await createGroupWithMembers(backend, { joinPolicy: 'approval', ...options });
  const requester = await createPlayer(backend);
  await requester.post(`${fixture.path}/join`);
  return { ...fixture, requester };
}

async function listMemberIds(viewer, path, query) {
  return (await viewer.get(`${path}/members`, query)).body.items.map(({ user }) => user.id);
}

test('admits a player to an open group and its chat', async () => {
  const { group, path } = await createGroupWithMembers(backend);
  const player = await createPlayer(backend);

  const { body } = await player.post(`${path}/join`);

  assert.deepEqual([body.viewerState, body.chatId], ['active', group.id]);
  assert.ok(await isChatMember(group, player));
});

test('notifies every organiser of a request', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, {
    joinPolicy: 'approval',
    memberCount: 1,
  });
  await organiser.post(`${path}/members/${members[0].id}/promote`);
  const requester = await createPlayer(backend);

  await requester.post(`${path}/join`);

  assert.equal((await listNotificationKinds(backend, organiser)).at(-1), 'joinRequest');
  assert.equal((await listNotificationKinds(backend, members[0])).at(-1), 'joinRequest');
});

test('adds a requester to the chat on approval, and not before', async () => {
  const { organiser, group, path, requester } = await createGroupWithRequest();
  const wasChatMember = await isChatMember(group, requester);

  await organiser.post(`${path}/members/${requester.id}/approve`);

  assert.deepEqual([wasChatMember, await isChatMember(group, requester)], [false, true]);
});

test('refuses approving, promoting and removing by a plain member', async () => {
  const { path, members, requester } = await createGroupWithRequest({ memberCount: 1 });
  const [member] = members;

  assert.equal((await member.post(`${path}/members/${requester.id}/approve`)).status, 403);
  assert.equal((await member.post(`${path}/members/${member.id}/promote`)).status, 403);
  assert.equal((await member.delete(`${path}/members/${requester.id}`)).status, 403);
});

test('refuses to approve a withdrawn request', async () => {
  const { organiser, path, requester } = await createGroupWithRequest();
  await requester.post(`${path}/leave`);

  const { status } = await organiser.post(`${path}/members/${requester.id}/approve`);

  assert.equal(status, 404);
});

test('clears a declined request', async () => {
  const { organiser, path, requester } = await createGroupWithRequest();

  const { body } = await organiser.delete(`${path}/members/${requester.id}`);

  assert.equal(body.pendingRequestCount, 0);
});

test('shows a non-member of an approval group only its organisers and member count', async () => {
  const { organiser, path, requester } = await createGroupWithRequest({ memberCount: 1 });

  const { body } = await requester.get(path);

  assert.deepEqual([body.members.length, body.memberCount, body.chatId], [1, 2, null]);
  assert.deepEqual(await listMemberIds(requester, path), [organiser.id]);
});

test('shows requests to organisers only', async () => {
  const { organiser, path, members, requester } = await createGroupWithRequest({ memberCount: 1 });

  assert.deepEqual(await listMemberIds(organiser, path, { state: 'requested' }), [requester.id]);
  assert.deepEqual(await listMemberIds(members[0], path, { state: 'requested' }), []);
});

test('pages members after the organisers, in order of joining', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 3 });
  const { nextCursor } = (await organiser.get(`${path}/members`, { limit: 2 })).body;

  assert.deepEqual(await listMemberIds(organiser, path, { cursor: nextCursor }), [members[1].id, members[2].id]);
});

test('hides a blocked member and keeps the count true', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 1 });
  await insertBlock(backend, members[0], organiser);

  const { body } = await organiser.get(path);

  assert.deepEqual([body.members.length, body.memberCount], [1, 2]);
});

test('takes a removed member out of the chat at once, on an open socket too', async () => {
  const { organiser, group, path, members } = await createGroupWithMembers(backend, { memberCount: 1 });
  const conversation = { id: group.chatId };
  const organiserSocket = await connectSocket(backend, organiser);
  const memberSocket = await connectSocket(backend, members[0]);
  const receivedMessages = recordEvents(memberSocket, 'message:new');
  await sendMessage(organiserSocket, conversation, { text: 'Before' });

  await organiser.delete(`${path}/members/${members[0].id}`);
  await sendMessage(organiserSocket, conversation, { text: 'After' });

  assert.equal((await emitMessage(memberSocket, conversation)).error, 'not_available');
  assert.deepEqual(
    receivedMessages.map(({ text }) => text),
    ['Before'],
  );
});

test('requires approval for a removed member of an open group, even after a withdrawn request', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 1 });
  await organiser.delete(`${path}/members/${members[0].id}`);
  await members[0].post(`${path}/join`);
  await members[0].post(`${path}/leave`);

  const { body } = await members[0].post(`${path}/join`);

  assert.equal(body.viewerState, 'requested');
});

test('lets a member who left an open group rejoin at once', async () => {
  const { path, members } = await createGroupWithMembers(backend, { memberCount: 1 });
  await members[0].post(`${path}/leave`);

  const { body } = await members[0].post(`${path}/join`);

  assert.equal(body.viewerState, 'active');
});

test('keeps the role of an organiser who joins again', async () => {
  const { organiser, path } = await createGroupWithMembers(backend);

  const { body } = await organiser.post(`${path}/join`);

  assert.equal(body.viewerRole, 'organiser');
});

test('refuses to let the last organiser leave or remove themselves', async () => {
  const { organiser, path } = await createGroupWithMembers(backend, { memberCount: 1 });

  assert.equal((await organiser.post(`${path}/leave`)).body.error, 'last_organiser');
  assert.equal((await organiser.delete(`${path}/members/${organiser.id}`)).body.error, 'last_organiser');
});

test('keeps one of two organisers who leave at once', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 1 });
  await organiser.post(`${path}/members/${members[0].id}/promote`);

  const responses = await Promise.all([organiser, members[0]].map((user) => user.post(`${path}/leave`)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('finds a member by name, ignoring case and accents', async () => {
  const { organiser, path } = await createGroupWithMembers(backend, { memberCount: 1 });
  const member = await createPlayer(backend, { displayName: 'Zoë Łucka' });
  await member.post(`${path}/join`);

  assert.deepEqual(await listMemberIds(organiser, path, { q: 'zoe lucka' }), [member.id]);
});

test('keeps the members of an approval group out of a non-member’s search', async () => {
  const { members, path } = await createGroupWithMembers(backend, { joinPolicy: 'approval', memberCount: 1 });
  const outsider = await createPlayer(backend);

  assert.deepEqual(await listMemberIds(outsider, path, { q: `@${members[0].profile.handle}` }), []);
});

test('approving all requests adds each requester to the chat', async () => {
  const { organiser, group, path, requester } = await createGroupWithRequest();
  const secondRequester = await createPlayer(backend);
  await secondRequester.post(`${path}/join`);

  await organiser.post(`${path}/requests/approve`);

  assert.deepEqual([await isChatMember(group, requester), await isChatMember(group, secondRequester)], [true, true]);
});

test('approving all requests notifies a requester once, even when repeated', async () => {
  const { organiser, path, requester } = await createGroupWithRequest();

  await organiser.post(`${path}/requests/approve`);
  await organiser.post(`${path}/requests/approve`);

  assert.deepEqual(await listNotificationKinds(backend, requester), ['membershipApproved']);
});

test('approving all requests skips a requester whom the organiser has blocked', async () => {
  const { organiser, path, requester } = await createGroupWithRequest();
  await insertBlock(backend, organiser, requester);

  await organiser.post(`${path}/requests/approve`);

  assert.equal((await requester.get(path)).body.viewerState, 'requested');
});
