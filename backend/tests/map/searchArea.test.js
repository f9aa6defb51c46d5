import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetPoint } from '../../utils/geography.js';
import { createPlayer } from '../support/players.js';
import { hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('finds pins on both sides of longitude 180 in a box from 179 to -179', async () => {
  const player = await createPlayer(backend);
  await hostSession(player, { gameName: 'West', lat: -16.5, lng: 179.5 });
  await hostSession(player, { gameName: 'East', lat: -16.5, lng: -179.5 });
  await hostSession(player, { gameName: 'Outside', lat: -16.5, lng: 178.9 });

  const { body } = await player.get('/map', { west: 179, south: -17, east: -179, north: -16 });

  assert.deepEqual(body.pins.map((pin) => pin.title).sort(), ['East', 'West']);
});

test('searches 25 km by default', async () => {
  const centre = { lat: 48.85, lng: 2.35 };
  const player = await createPlayer(backend);
  await hostSession(player, offsetPoint(centre, { distanceKm: 24.9, bearingDegrees: 45 }));
  await hostSession(player, offsetPoint(centre, { distanceKm: 25.1, bearingDegrees: 45 }));

  const { body } = await player.get('/map', centre);

  assert.deepEqual(
    body.pins.map((pin) => pin.distanceKm),
    [24.9],
  );
});

test('finds a player who shares a location at the rounded home area', async () => {
  const viewer = await createPlayer(backend);
  await createPlayer(backend, { locationSharing: 'exact', homeLat: 35.6895, homeLng: 139.69171 });

  const { body } = await viewer.get('/map', { lat: 35.7, lng: 139.7, kinds: 'player' });

  assert.deepEqual(
    body.pins.map((pin) => [pin.lat, pin.lng]),
    [[35.69, 139.69]],
  );
});
