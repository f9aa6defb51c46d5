import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CHICAGO } from '../support/places.js';
import { createPlayer, listNotificationKinds } from '../support/players.js';
import { buildSession, createSessionWithGuests, hostSession } from '../support/sessions.js';
import { HOUR_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('seats the host', async () => {
  const { session } = await createSessionWithGuests(backend);

  assert.deepEqual([session.goingCount, session.viewerRsvp], [1, 'going']);
});

test('includes the host’s stats', async () => {
  const { session } = await createSessionWithGuests(backend);

  assert.deepEqual([session.hostStats.played, session.hostStats.attendanceRate], [0, null]);
});

test('stores 23:00Z when a London host enters 18:00 on 10 June in Chicago', async () => {
  const times = { startLocal: '2027-06-10T18:00', endLocal: '2027-06-10T21:00' };

  const { session } = await createSessionWithGuests(backend, { ...CHICAGO, ...times });

  assert.deepEqual([session.startAt, session.timezone], ['2027-06-10T23:00:00.000Z', 'America/Chicago']);
});

test('reads a time that daylight saving repeats as the first', async () => {
  const times = { startLocal: '2027-10-31T01:30', endLocal: '2027-10-31T04:00' };

  const { session } = await createSessionWithGuests(backend, times);

  assert.equal(session.startAt, '2027-10-31T00:30:00.000Z');
});

for (const [description, fieldName, overrides] of [
  ['a time that daylight saving skips', 'startLocal', { startLocal: '2027-03-28T01:30', endLocal: '2027-03-28T05:00' }],
  ['a start in the past', 'startLocal', { startLocal: '2027-03-01T11:59' }],
  ['a date that does not exist', 'startLocal', { startLocal: '2027-02-30T19:00' }],
  ['an end at the start', 'endLocal', { endLocal: '2027-03-04T19:00' }],
  ['an end more than 7 days later', 'endLocal', { endLocal: '2027-03-11T19:01' }],
  ['1 seat', 'maxSeats', { maxSeats: 1 }],
  ['101 seats', 'maxSeats', { maxSeats: 101 }],
  ['a description of 2,001 characters', 'description', { description: 'a'.repeat(2001) }],
  ['a NUL character', 'gameName', { gameName: 'Go\0' }],
  ['a missing place kind', 'placeKind', { placeKind: undefined }],
  ['a missing address', 'address', { address: undefined }],
]) {
  test(`refuses ${description}`, async () => {
    const host = await createPlayer(backend);

    const { status, body } = await host.post('/sessions', buildSession(overrides));

    assert.deepEqual([status, Object.keys(body.fields)], [400, [fieldName]]);
  });
}

test('creates one session for simultaneous requests with one clientId', async () => {
  const host = await createPlayer(backend);
  const clientId = randomUUID();

  const [first, second] = await Promise.all([hostSession(host, { clientId }), hostSession(host, { clientId })]);

  assert.equal(first.id, second.id);
});

for (const [visibility, placeKind, expected] of [
  ['public', 'private', true],
  ['public', 'address', false],
  ['friends', 'private', false],
]) {
  test(`defaults requiresApproval to ${expected} for visibility ${visibility} and placeKind ${placeKind}`, async () => {
    const { session } = await createSessionWithGuests(backend, { visibility, placeKind });

    assert.equal(session.requiresApproval, expected);
  });
}

test('turns approval on when an edit makes a session at a private place public', async () => {
  const { host, path } = await createSessionWithGuests(backend, { visibility: 'friends', placeKind: 'private' });

  assert.equal((await host.patch(path, { visibility: 'public' })).body.requiresApproval, true);
});

test('allows an edit after the start when the start is unchanged', async () => {
  const { host, path, session } = await createSessionWithGuests(backend);
  backend.clock.setNow(Date.parse(session.startAt) + HOUR_MS);

  assert.equal((await host.patch(path, { description: 'Upstairs' })).body.description, 'Upstairs');
});

test('refuses fewer seats than players going', async () => {
  const { host, path } = await createSessionWithGuests(backend, { guestCount: 2 });

  assert.deepEqual((await host.patch(path, { maxSeats: 2 })).body.fields, { maxSeats: '3 players are already going' });
});

for (const [changes, expectedKinds] of [
  [{ startLocal: '2027-03-04T20:00' }, ['sessionChanged']],
  [{ address: '2 Mill Lane, London' }, ['sessionChanged']],
  [{ description: 'Bring snacks' }, []],
]) {
  test(`sends ${expectedKinds.length} notifications for a change of ${Object.keys(changes)}`, async () => {
    const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });

    await host.patch(path, changes);

    assert.deepEqual(await listNotificationKinds(backend, guests[0]), expectedKinds);
  });
}

test('lets only the host edit or cancel', async () => {
  const { path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });

  assert.equal((await guests[0].patch(path, { maxSeats: 9 })).body.error, 'host_only');
  assert.equal((await guests[0].post(`${path}/cancel`)).body.error, 'host_only');
});

test('notifies those going of a cancellation', async () => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });

  await host.post(`${path}/cancel`);

  assert.deepEqual(await listNotificationKinds(backend, guests[0]), ['sessionCancelled']);
});

test('refuses an edit of a cancelled session', async () => {
  const { host, path } = await createSessionWithGuests(backend);
  await host.post(`${path}/cancel`);

  assert.equal((await host.patch(path, { maxSeats: 9 })).body.error, 'session_cancelled');
});
