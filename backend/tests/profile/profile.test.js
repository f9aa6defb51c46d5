import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHICAGO } from '../support/places.js';
import { buildProfile, createAccount, createPlayer, createPlayers, generateHandle } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('stores the handle in lower case', async () => {
  const player = await createPlayer(backend, { handle: 'Mixed_Case' });

  assert.equal(player.profile.handle, 'mixed_case');
});

test('gives a handle to one of two simultaneous claims', async () => {
  const accounts = [await createAccount(backend), await createAccount(backend)];
  const profile = buildProfile();

  const responses = await Promise.all(accounts.map((account) => account.post('/me', profile)));

  assert.deepEqual(responses.map((response) => response.body.error).sort(), ['handle_taken', undefined]);
});

test('reports a handle as available unless another user has it', async () => {
  const [player, otherPlayer] = await createPlayers(backend, 2);
  const isAvailable = async (handle) => (await player.get('/handles/availability', { handle })).body.isAvailable;

  assert.equal(await isAvailable(generateHandle()), true);
  assert.equal(await isAvailable(player.profile.handle), true);
  assert.equal(await isAvailable(otherPlayer.profile.handle), false);
});

test('accepts a repeated Profile Setup', async () => {
  const player = await createPlayer(backend);

  const { body } = await player.post('/me', buildProfile({ handle: player.profile.handle }));

  assert.deepEqual(body, player.profile);
});

test('changes only the fields that are sent', async () => {
  const player = await createPlayer(backend, { locationSharing: 'approximate' });

  const { body } = await player.patch('/me', { bio: `<b>'; DROP TABLE users; --` });

  assert.deepEqual(body, { ...player.profile, bio: `<b>'; DROP TABLE users; --` });
});

test('merges notification settings', async () => {
  const player = await createPlayer(backend);
  await player.patch('/me', { notificationSettings: { messages: false } });

  const { body } = await player.patch('/me', { notificationSettings: { invites: false } });

  assert.deepEqual(body.notificationSettings, { messages: false, invites: false });
});

test('names the home area after the nearest town', async () => {
  const player = await createPlayer(backend, { homeLat: CHICAGO.lat, homeLng: CHICAGO.lng });

  assert.equal(player.profile.homeAreaName, 'Chicago');
});

for (const [description, changes] of [
  ['a one-letter name', { displayName: 'A' }],
  ['a NUL character', { displayName: 'Nul\0' }],
  ['a handle with a space', { handle: 'two words' }],
  ['a bio of 301 characters', { bio: 'a'.repeat(301) }],
  ['a latitude of 91', { homeLat: 91 }],
]) {
  test(`refuses ${description} and names the field`, async () => {
    const player = await createPlayer(backend);

    const { status, body } = await player.patch('/me', changes);

    assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(changes)]);
  });
}
