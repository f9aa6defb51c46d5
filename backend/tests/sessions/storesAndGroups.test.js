import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { requireSuccess } from '../support/httpClient.js';
import { CHICAGO, LONDON } from '../support/places.js';
import { createPlayer, createPlayers, insertBlock, insertFriendship } from '../support/players.js';
import { buildSession, hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const CLOSED_WEEK = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };

async function createStoreSession() {
  const owner = await createPlayer(backend, { accountType: 'store' });
  const fields = { name: 'Dice Loft', address: '5 Lake Street', ...CHICAGO, hours: CLOSED_WEEK, gameTypes: ['board'] };
  const store = await requireSuccess(owner.post('/stores', fields));
  const host = await createPlayer(backend);
  return { owner, store, host, session: await hostSession(host, { placeKind: 'store', storeId: store.id }) };
}

async function createGroupWithMembers(joinPolicy = 'open') {
  const [organiser, ...members] = await createPlayers(backend, 3);
  const fields = { name: 'Meeple Club', kind: 'club', description: 'Weekly games', ...LONDON, joinPolicy };
  const { id: groupId } = await requireSuccess(organiser.post('/groups', fields));
  await Promise.all(members.map((member) => requireSuccess(member.post(`/groups/${groupId}/join`))));
  return { groupId, organiser, members };
}

async function listGroupInviteeIds(host, { session, groupId }) {
  const { attendees } = await requireSuccess(host.post(`/sessions/${session.id}/invitations`, { groupId }));
  return attendees.filter((attendee) => attendee.rsvp === 'invited').map((attendee) => attendee.user.id);
}

test('takes the place and time zone from the store', async () => {
  const { session } = await createStoreSession();

  assert.deepEqual(
    [session.storeName, session.address, session.lat, session.timezone],
    ['Dice Loft', '5 Lake Street', CHICAGO.lat, 'America/Chicago'],
  );
});

test('refuses an unknown store', async () => {
  const host = await createPlayer(backend);

  const { body } = await host.post('/sessions', buildSession({ placeKind: 'store', storeId: randomUUID() }));

  assert.deepEqual(Object.keys(body.fields), ['storeId']);
});

test('drops the store when the place kind changes', async () => {
  const { host, session } = await createStoreSession();

  const { body } = await host.patch(`/sessions/${session.id}`, { placeKind: 'private', address: 'Home', ...LONDON });

  assert.equal(body.storeId, null);
});

test('keeps a session editable after its store is deleted', async () => {
  const { host, session, store } = await createStoreSession();
  await backend.database.execute(sql`DELETE FROM stores WHERE id = ${store.id}`);

  const { body } = await host.patch(`/sessions/${session.id}`, { maxSeats: 6 });

  assert.deepEqual([body.placeKind, body.address], ['address', '5 Lake Street']);
});

test('refuses to turn a store’s owner into a player account', async () => {
  const { owner } = await createStoreSession();

  assert.equal((await owner.patch('/me', { accountType: 'player' })).status, 400);
});

test('lets a member link a session to the group', async () => {
  const { groupId, members } = await createGroupWithMembers();

  const session = await hostSession(members[0], { groupId });

  assert.deepEqual([session.groupId, session.groupName], [groupId, 'Meeple Club']);
});

test('refuses a link by someone who has only asked to join', async () => {
  const { groupId, members: requesters } = await createGroupWithMembers('approval');

  assert.equal((await requesters[0].post('/sessions', buildSession({ groupId }))).body.error, 'members_only');
});

test('does not widen visibility to the linked group', async () => {
  const { groupId, organiser, members } = await createGroupWithMembers();

  const session = await hostSession(organiser, { groupId, visibility: 'private' });

  assert.equal((await members[0].get(`/sessions/${session.id}`)).status, 404);
});

test('lets an organiser invite every member who is not blocked', async () => {
  const { groupId, organiser, members } = await createGroupWithMembers();
  await insertBlock(backend, members[1], organiser);
  const session = await hostSession(organiser, { groupId });

  assert.deepEqual(await listGroupInviteeIds(organiser, { session, groupId }), [members[0].id]);
});

test('invites only the members who are friends to a friends-only session', async () => {
  const { groupId, organiser, members } = await createGroupWithMembers();
  await insertFriendship(backend, organiser, members[1]);
  const session = await hostSession(organiser, { groupId, visibility: 'friends' });

  assert.deepEqual(await listGroupInviteeIds(organiser, { session, groupId }), [members[1].id]);
});

test('does not invite a member whom the host removed', async () => {
  const { groupId, organiser, members } = await createGroupWithMembers();
  const session = await hostSession(organiser, { groupId });
  await members[0].post(`/sessions/${session.id}/join`);
  await organiser.delete(`/sessions/${session.id}/attendees/${members[0].id}`);

  assert.deepEqual(await listGroupInviteeIds(organiser, { session, groupId }), [members[1].id]);
});

test('refuses a group invitation by a plain member', async () => {
  const { groupId, members } = await createGroupWithMembers();
  const session = await hostSession(members[0], { groupId });

  const { body } = await members[0].post(`/sessions/${session.id}/invitations`, { groupId });

  assert.equal(body.error, 'organiser_only');
});
