import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createPlayer } from '../support/players.js';
import { hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const CHESS = { name: 'Chess', gameType: 'board' };

async function createCollector(item = CHESS) {
  const player = await createPlayer(backend);
  const itemPath = `/me/collection/${randomUUID()}`;
  await player.put(itemPath, item);
  return { player, itemPath };
}

async function listNames(player, path = '/me/collection', query) {
  return (await player.get(path, query)).body.items.map((item) => item.name);
}

test('is empty again after its only game is deleted', async () => {
  const { player, itemPath } = await createCollector();
  assert.deepEqual(await listNames(player), ['Chess']);

  await player.delete(itemPath);

  assert.deepEqual(await listNames(player), []);
});

test('replaces the item when an id is saved again', async () => {
  const { player, itemPath } = await createCollector();

  await player.put(itemPath, { ...CHESS, name: 'Go' });

  assert.deepEqual(await listNames(player), ['Go']);
});

test('refuses a name that differs only in case and accents', async () => {
  const { player } = await createCollector();

  const { body } = await player.put(`/me/collection/${randomUUID()}`, { ...CHESS, name: 'CHÉSS' });

  assert.equal(body.error, 'duplicate_game');
});

test('keeps an item when another user deletes its id', async () => {
  const { player, itemPath } = await createCollector();

  await (await createPlayer(backend)).delete(itemPath);

  assert.deepEqual(await listNames(player), ['Chess']);
});

const INVALID_FIELDS = {
  name: { name: 'x'.repeat(81) },
  note: { note: 'x'.repeat(201) },
  maxPlayers: { minPlayers: 4, maxPlayers: 2 },
};

for (const [fieldName, fields] of Object.entries(INVALID_FIELDS)) {
  test(`refuses an invalid ${fieldName}`, async () => {
    const { player, itemPath } = await createCollector();

    assert.deepEqual(Object.keys((await player.put(itemPath, { ...CHESS, ...fields })).body.fields), [fieldName]);
  });
}

const NAMES_BY_ALIAS = { '40k': 'Warhammer 40,000', mtg: 'Magic: The Gathering', 'D&D': 'Dungeons & Dragons' };

for (const [alias, expectedName] of Object.entries(NAMES_BY_ALIAS)) {
  test(`suggests ${expectedName} first for ${alias}`, async () => {
    const player = await createPlayer(backend);

    assert.equal((await listNames(player, '/games', { q: alias }))[0], expectedName);
  });
}

test('suggests a game once, in the user’s spelling', async () => {
  const { player } = await createCollector({ ...CHESS, name: 'WINGSPAN' });

  assert.deepEqual(await listNames(player, '/games', { q: 'wingsp' }), ['WINGSPAN']);
});

test('suggests recent, then owned games for an empty search', async () => {
  const { player } = await createCollector();
  await hostSession(player, { gameName: 'My Prototype' });

  assert.deepEqual(await listNames(player, '/games'), ['My Prototype', 'Chess']);
});

test('treats % in a search as text', async () => {
  const { player } = await createCollector();

  assert.deepEqual(await listNames(player, '/games', { q: '%' }), []);
});
