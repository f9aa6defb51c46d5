import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../support/httpClient.js';
import { createPlayer, createPlayers, listNotificationKinds } from '../support/players.js';
import { createRunningSession } from '../support/results.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

async function createRevokedInvitation(overrides) {
  const { host, path } = await createSessionWithGuests(backend, overrides);
  const invitee = await createPlayer(backend);
  await requireSuccess(host.post(`${path}/invitations`, { userIds: [invitee.id] }));
  await requireSuccess(host.delete(`${path}/attendees/${invitee.id}`));
  return { path, invitee };
}

test('hides a private session once the invitation is revoked', async () => {
  const { path, invitee } = await createRevokedInvitation({ visibility: 'private' });

  assert.equal((await invitee.get(path)).status, 404);
});

test('deletes the notification of a revoked invitation', async () => {
  const { invitee } = await createRevokedInvitation();

  assert.deepEqual(await listNotificationKinds(backend, invitee), []);
});

test('lets a player join a public session after their invitation is revoked', async () => {
  const { path, invitee } = await createRevokedInvitation();

  assert.equal((await invitee.post(`${path}/join`)).body.viewerRsvp, 'going');
});

test('refuses an approval once the last seat is taken', async () => {
  const { host, path } = await createSessionWithGuests(backend, { maxSeats: 2, requiresApproval: true });
  const requesters = await createPlayers(backend, 2);
  await Promise.all(requesters.map((requester) => requireSuccess(requester.post(`${path}/join`))));
  await requireSuccess(host.post(`${path}/attendees/${requesters[0].id}/approve`));

  const { body } = await host.post(`${path}/attendees/${requesters[1].id}/approve`);

  assert.equal(body.error, 'session_full');
});

test('refuses to remove an attendee after the start', async () => {
  const { host, guests, path } = await createRunningSession(backend);

  assert.equal((await host.delete(`${path}/attendees/${guests[0].id}`)).body.error, 'session_started');
});
