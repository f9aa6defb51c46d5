import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createPlayer, insertBlock } from '../support/players.js';
import { createSessionWithGuests, hostSession } from '../support/sessions.js';
import { HOUR_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

let areaCount = 0;

/** A point on GMT that is far from every other test's pins. */
function createArea() {
  areaCount += 1;
  return { lat: -40 - areaCount, lng: 0 };
}

async function listPinIds(query, viewer) {
  const { body } = await (viewer ?? (await createPlayer(backend))).get('/map', query);
  return body.pins.map((pin) => pin.id);
}

function createSharingPlayer(area) {
  return createPlayer(backend, { locationSharing: 'approximate', homeLat: area.lat, homeLng: area.lng });
}

test('shows a public session and no friends-only or private one to a stranger', async () => {
  const area = createArea();
  const { host, session } = await createSessionWithGuests(backend, area);
  await hostSession(host, { ...area, visibility: 'friends' });
  await hostSession(host, { ...area, visibility: 'private' });

  assert.deepEqual(await listPinIds(area), [session.id]);
});

test('shows a session until it ends', async () => {
  const area = createArea();
  const { session } = await createSessionWithGuests(backend, area);

  backend.clock.setNow(Date.parse(session.endAt) - HOUR_MS);
  assert.deepEqual(await listPinIds(area), [session.id]);
  backend.clock.setNow(session.endAt);
  assert.deepEqual(await listPinIds(area), []);
});

test('omits a cancelled session', async () => {
  const area = createArea();
  const { host, path } = await createSessionWithGuests(backend, area);
  await host.post(`${path}/cancel`);

  assert.deepEqual(await listPinIds(area), []);
});

test('filters sessions by game type', async () => {
  const area = createArea();
  const { host } = await createSessionWithGuests(backend, area);
  const cardSession = await hostSession(host, { ...area, gameType: 'card' });

  assert.deepEqual(await listPinIds({ ...area, gameTypes: 'card,other' }), [cardSession.id]);
});

test('filters sessions by date range', async () => {
  const area = createArea();
  const { host, session } = await createSessionWithGuests(backend, area);
  const later = await hostSession(host, { ...area, startLocal: '2027-03-09T19:00', endLocal: '2027-03-09T21:00' });

  assert.deepEqual(await listPinIds({ ...area, to: '2027-03-06' }), [session.id]);
  assert.deepEqual(await listPinIds({ ...area, from: '2027-03-06' }), [later.id]);
});

test('matches players to a game type by their collection', async () => {
  const area = createArea();
  const [owner] = [await createSharingPlayer(area), await createSharingPlayer(area)];
  await backend.database.execute(sql`
    INSERT INTO collection_items (user_id, id, name, game_type, added_at)
    VALUES (${owner.id}, ${randomUUID()}, 'Hanabi', 'card', ${backend.clock.getNow()})`);

  assert.deepEqual(await listPinIds({ ...area, gameTypes: 'card' }), [owner.id]);
});

test('omits the pin and sessions of someone who blocked the viewer', async () => {
  const area = createArea();
  const [blocker, viewer] = [await createSharingPlayer(area), await createPlayer(backend)];
  await hostSession(blocker, area);
  await insertBlock(backend, blocker, viewer);

  assert.deepEqual(await listPinIds(area, viewer), []);
});

test('reports truncation beyond 100 pins of a kind', async () => {
  const area = createArea();
  const host = await createPlayer(backend);
  await Promise.all(Array.from({ length: 101 }, () => hostSession(host, area)));

  const { body } = await host.get('/map', area);

  assert.deepEqual([body.pins.length, body.isTruncated], [100, true]);
});

test('searches a radius across longitude 180', async () => {
  const { session } = await createSessionWithGuests(backend, { lat: -16.5, lng: -179.95 });

  assert.deepEqual(await listPinIds({ lat: -16.5, lng: 179.95 }), [session.id]);
});

test('refuses a radius above 200 km', async () => {
  const viewer = await createPlayer(backend);

  const { body } = await viewer.get('/map', { ...createArea(), radiusKm: 201 });

  assert.equal(body.message, 'Choose a radius from 1 to 200 km');
});
