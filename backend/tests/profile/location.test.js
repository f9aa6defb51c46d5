import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayer } from '../support/players.js';
import { HOUR_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const POSITION = { lat: 40.41678, lng: -3.70379 };
const ROUNDED_POSITION = { lat: 40.42, lng: -3.7 };
const NO_POSITION = { lat: null, lng: null };

async function createLocatedPlayer(locationSharing, position = POSITION) {
  const player = await createPlayer(backend, { locationSharing });
  await player.put('/me/location', position);
  return player;
}

async function getStoredPosition(player) {
  const { body } = await player.get('/me');
  return { lat: body.lastLat, lng: body.lastLng };
}

async function findPin(player, centre = POSITION) {
  const viewer = await createPlayer(backend);
  const { body } = await viewer.get('/map', { ...centre, kinds: 'player' });
  return body.pins.find((pin) => pin.id === player.id);
}

test('defaults sharing to off', async () => {
  assert.equal((await createPlayer(backend)).profile.locationSharing, 'off');
});

test('rounds the home area', async () => {
  const { profile } = await createPlayer(backend, { homeLat: POSITION.lat, homeLng: POSITION.lng });

  assert.deepEqual({ lat: profile.homeLat, lng: profile.homeLng }, ROUNDED_POSITION);
});

test('stores no position while sharing is off', async () => {
  assert.deepEqual(await getStoredPosition(await createLocatedPlayer('off')), NO_POSITION);
});

test('shows no pin while sharing is off', async () => {
  const player = await createPlayer(backend, { homeLat: POSITION.lat, homeLng: POSITION.lng });

  assert.equal(await findPin(player), undefined);
});

test('rounds an approximate position before storing it', async () => {
  assert.deepEqual(await getStoredPosition(await createLocatedPlayer('approximate')), ROUNDED_POSITION);
});

test('erases the position when sharing is turned off', async () => {
  const player = await createLocatedPlayer('exact');

  await player.patch('/me', { locationSharing: 'off' });

  assert.deepEqual(await getStoredPosition(player), NO_POSITION);
});

test('rounds an exact position when sharing becomes approximate', async () => {
  const player = await createLocatedPlayer('exact');

  await player.patch('/me', { locationSharing: 'approximate' });

  assert.deepEqual(await getStoredPosition(player), ROUNDED_POSITION);
});

test('labels a rounded position approximate after sharing becomes exact', async () => {
  const player = await createLocatedPlayer('approximate');

  await player.patch('/me', { locationSharing: 'exact' });

  assert.equal((await findPin(player)).isApproximate, true);
});

test('keeps an exact position for 23 hours', async () => {
  const player = await createLocatedPlayer('exact');

  await backend.advanceClock(23 * HOUR_MS);

  assert.deepEqual(await getStoredPosition(player), POSITION);
});

test('rounds an exact position after 24 hours', async () => {
  const player = await createLocatedPlayer('exact');

  await backend.advanceClock(24 * HOUR_MS);

  assert.deepEqual(await getStoredPosition(player), ROUNDED_POSITION);
});

test('gives identical pins for two positions that round alike', async () => {
  const player = await createLocatedPlayer('approximate', { lat: 40.4151, lng: -3.7049 });
  const firstPin = await findPin(player);

  await player.put('/me/location', { lat: 40.4249, lng: -3.6951 });

  assert.equal(firstPin.lat, ROUNDED_POSITION.lat);
  assert.deepEqual(await findPin(player), firstPin);
});
