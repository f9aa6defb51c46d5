import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { offsetPoint } from '../../utils/geography.js';
import { createPlayer } from '../support/players.js';
import { createSessionWithGuests, hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const HOME_POINT = { lat: 51.5412345, lng: -0.1013579 };
const HOME = { placeKind: 'private', address: '27 Linden Mews', ...HOME_POINT };
const HOME_PATTERN = /Linden|51\.5412345|0\.1013579/;

async function createHomeSession(overrides) {
  const scenario = await createSessionWithGuests(backend, { ...HOME, ...overrides });
  return { ...scenario, viewer: await createPlayer(backend) };
}

async function assertPlaceWithheld({ viewer, path }) {
  const responses = await Promise.all([
    viewer.get(path),
    viewer.get('/map', HOME_POINT),
    viewer.get('/me/schedule'),
    viewer.get('/me/schedule', { view: 'invites' }),
  ]);
  const notifications = await backend.database.queryRows(sql`SELECT * FROM notifications WHERE user_id = ${viewer.id}`);

  assert.equal(responses[0].body.isApproximate, true);
  assert.doesNotMatch(JSON.stringify([responses, notifications]), HOME_PATTERN);
}

test('withholds the place from a stranger', async () => {
  await assertPlaceWithheld(await createHomeSession());
});

test('withholds the place from an invitee', async () => {
  const { host, path, viewer } = await createHomeSession();
  await host.post(`${path}/invitations`, { userIds: [viewer.id] });

  await assertPlaceWithheld({ viewer, path });
});

test('withholds the place from a requester', async () => {
  const { path, guests } = await createHomeSession({ guestCount: 1 });

  await assertPlaceWithheld({ viewer: guests[0], path });
});

test('withholds the place from a player who left', async () => {
  const { path, guests } = await createHomeSession({ guestCount: 1, requiresApproval: false });
  await guests[0].post(`${path}/leave`);

  await assertPlaceWithheld({ viewer: guests[0], path });
});

test('gives the address and true point to a player who is going', async () => {
  const { path, guests } = await createHomeSession({ guestCount: 1, requiresApproval: false });

  const { placeKind, address, lat, lng } = (await guests[0].get(path)).body;

  assert.deepEqual({ placeKind, address, lat, lng }, HOME);
});

test('offsets the pin by 800 to 1,200 m', async () => {
  const { session, viewer } = await createHomeSession();

  const { body } = await viewer.get('/map', HOME_POINT);

  const { distanceKm } = body.pins.find((pin) => pin.id === session.id);
  assert.ok(distanceKm >= 0.8 && distanceKm <= 1.2, `distanceKm is ${distanceKm}`);
});

for (const [distanceKm, expected] of [
  [0.19, true],
  [0.21, false],
]) {
  test(`${expected ? 'reuses' : 'does not reuse'} the pin for the host’s place ${distanceKm} km away`, async () => {
    const { host, path, viewer } = await createHomeSession();

    const second = await hostSession(host, { ...HOME, ...offsetPoint(HOME_POINT, { distanceKm, bearingDegrees: 0 }) });

    const [firstView, secondView] = await Promise.all([viewer.get(path), viewer.get(`/sessions/${second.id}`)]);
    assert.equal(firstView.body.lat === secondView.body.lat, expected);
  });
}

test('filters the map by the pin, not the true point', async () => {
  const { session, viewer } = await createHomeSession();

  const { body } = await viewer.get('/map', { west: -0.103, south: 51.54, east: -0.1, north: 51.542 });

  assert.ok(!body.pins.some((pin) => pin.id === session.id));
});
