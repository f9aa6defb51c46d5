import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createHttpClient } from '../support/httpClient.js';
import { createPlayer, insertBlock, insertFriendship } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

async function assertNotAvailable(responsePromise) {
  const { status, body } = await responsePromise;
  assert.deepEqual([status, body], [404, { error: 'not_available', message: 'Not available' }]);
}

async function createSessionAndViewer(overrides) {
  return { ...(await createSessionWithGuests(backend, overrides)), viewer: await createPlayer(backend) };
}

test('answers a missing or malformed id with "Not available"', async () => {
  const viewer = await createPlayer(backend);

  await assertNotAvailable(viewer.get(`/sessions/${randomUUID()}`));
  await assertNotAvailable(viewer.get('/sessions/%00'));
});

test('hides a friends-only session from a stranger', async () => {
  const { path, viewer } = await createSessionAndViewer({ visibility: 'friends' });

  await assertNotAvailable(viewer.get(path));
  await assertNotAvailable(viewer.post(`${path}/join`));
});

test('shows a friends-only session to a friend', async () => {
  const { host, path, viewer } = await createSessionAndViewer({ visibility: 'friends' });
  await insertFriendship(backend, viewer, host);

  assert.equal((await viewer.get(path)).status, 200);
});

test('hides a private session from a friend', async () => {
  const { host, path, viewer } = await createSessionAndViewer({ visibility: 'private' });
  await insertFriendship(backend, viewer, host);

  await assertNotAvailable(viewer.get(path));
});

test('shows a private session to an invitee', async () => {
  const { host, path, viewer } = await createSessionAndViewer({ visibility: 'private' });
  await host.post(`${path}/invitations`, { userIds: [viewer.id] });

  assert.equal((await viewer.get(path)).status, 200);
});

test('keeps showing a session to those going after it becomes private', async () => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });

  await host.patch(path, { visibility: 'private' });

  assert.equal((await guests[0].get(path)).status, 200);
});

test('hides a session that a moderator hid', async () => {
  const { session, path, viewer } = await createSessionAndViewer();
  await backend.database.execute(sql`UPDATE sessions SET is_hidden = true WHERE id = ${session.id}`);

  await assertNotAvailable(viewer.get(path));
});

test('refuses a join by someone whom the host blocked', async () => {
  const { host, path, viewer } = await createSessionAndViewer();
  await insertBlock(backend, host, viewer);

  await assertNotAvailable(viewer.post(`${path}/join`));
});

test('hides a blocked attendee and keeps the count', async () => {
  const { path, guests, viewer } = await createSessionAndViewer({ guestCount: 1 });
  await insertBlock(backend, guests[0], viewer);

  const { body } = await viewer.get(path);

  assert.deepEqual([body.attendees.length, body.attendeePreview.length, body.goingCount], [1, 1, 2]);
});

test('shows join requests to the host only', async () => {
  const { host, path, viewer } = await createSessionAndViewer({ requiresApproval: true, guestCount: 1 });

  assert.equal((await host.get(path)).body.attendees.length, 2);
  assert.equal((await viewer.get(path)).body.attendees.length, 1);
});

test('serves a link page with the deep link and no session data', async () => {
  const { session } = await createSessionWithGuests(backend);

  const page = String((await createHttpClient(backend).get(new URL(session.shareUrl).pathname)).body);

  assert.match(page, new RegExp(`href="tablemoot://sessions/${session.id}"`));
  assert.doesNotMatch(page, /Azul|Market Square|Test Player/);
});
