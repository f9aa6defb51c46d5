import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayer, insertBlock, listNotificationKinds } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

async function createSessionWithInvitee(overrides) {
  const { host, path } = await createSessionWithGuests(backend, overrides);
  const invitee = await createPlayer(backend);
  const response = await host.post(`${path}/invitations`, { userIds: [invitee.id] });
  return { host, path, invitee, response };
}

test('notifies the invitee', async () => {
  const { invitee } = await createSessionWithInvitee();

  assert.deepEqual(await listNotificationKinds(backend, invitee), ['invite']);
});

test('holds no seat for an invitation', async () => {
  const { path } = await createSessionWithInvitee({ maxSeats: 2 });
  const player = await createPlayer(backend);

  assert.equal((await player.post(`${path}/join`)).body.viewerRsvp, 'going');
});

test('lets an invitee skip approval', async () => {
  const { path, invitee } = await createSessionWithInvitee({ requiresApproval: true });

  assert.equal((await invitee.post(`${path}/join`)).body.viewerRsvp, 'going');
});

test('lets an invitee decline a full session', async () => {
  const { path, invitee } = await createSessionWithInvitee({ maxSeats: 2, guestCount: 1 });

  assert.equal((await invitee.post(`${path}/leave`)).body.viewerRsvp, 'left');
});

test('invites only friends to a friends-only session', async () => {
  const { response } = await createSessionWithInvitee({ visibility: 'friends' });

  assert.equal(response.body.error, 'friends_only');
});

test('refuses to invite someone who blocked the host', async () => {
  const { host, path } = await createSessionWithGuests(backend);
  const blocker = await createPlayer(backend);
  await insertBlock(backend, blocker, host);

  assert.equal((await host.post(`${path}/invitations`, { userIds: [blocker.id] })).status, 404);
});

test('answers a request to join a full session with "Session full"', async () => {
  const { path, invitee } = await createSessionWithInvitee({ requiresApproval: true, maxSeats: 2 });
  await invitee.post(`${path}/join`);
  const player = await createPlayer(backend);

  assert.equal((await player.post(`${path}/join`)).body.message, 'Session full');
});
