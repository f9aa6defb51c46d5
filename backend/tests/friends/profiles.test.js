import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createPlayer, createPlayers, insertBlock, insertFriendship } from '../support/players.js';
import { playSession } from '../support/results.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('counts friends and requests on the own profile', async () => {
  const [player, friend, requester] = await createPlayers(backend, 3);
  await insertFriendship(backend, friend, player);
  await requester.post(`/friends/${player.id}/request`);

  const { friendCount, incomingCount } = (await player.get(`/users/${player.id}`)).body;

  assert.deepEqual({ friendCount, incomingCount }, { friendCount: 1, incomingCount: 1 });
});

test('shows others the totals but not where and when someone played', async () => {
  const [player, visitor] = await createPlayers(backend, 2);
  const session = await playSession(backend, { players: [player], outcomes: ['win'] });

  const { body } = await visitor.get(`/users/${player.id}`);

  assert.equal(body.stats.wins, 1);
  assert.doesNotMatch(JSON.stringify(body), new RegExp(`${session.id}|2027-03-04|Market Square`));
});

for (const [locationSharing, expectedName] of [
  ['off', null],
  ['approximate', 'London'],
]) {
  test(`shows others the home area ${expectedName} when sharing is ${locationSharing}`, async () => {
    const player = await createPlayer(backend, { locationSharing });
    const visitor = await createPlayer(backend);

    assert.equal((await visitor.get(`/users/${player.id}`)).body.homeAreaName, expectedName);
  });
}

for (const suffix of ['', '/collection']) {
  test(`keeps collection notes out of /users/:id${suffix}`, async () => {
    const [player, visitor] = await createPlayers(backend, 2);
    await player.put(`/me/collection/${randomUUID()}`, { name: 'Chess', gameType: 'board', note: 'In the attic' });

    const responseText = JSON.stringify((await visitor.get(`/users/${player.id}${suffix}`)).body);

    assert.match(responseText, /Chess/);
    assert.doesNotMatch(responseText, /attic/);
  });
}

for (const suffix of ['', '/collection', '/head-to-head']) {
  test(`hides /users/:id${suffix} across a block`, async () => {
    const [blocker, blocked] = await createPlayers(backend, 2);
    await insertBlock(backend, blocker, blocked);

    assert.equal((await blocked.get(`/users/${blocker.id}${suffix}`)).status, 404);
  });
}
