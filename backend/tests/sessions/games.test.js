import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createPlayer, insertBlock } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

function insertGame(owner, name, [minPlayers, maxPlayers] = [null, null]) {
  return backend.database.execute(sql`
    INSERT INTO collection_items (user_id, id, name, game_type, min_players, max_players, added_at)
    VALUES (${owner.id}, ${randomUUID()}, ${name}, 'board', ${minPlayers}, ${maxPlayers}, ${backend.clock.getNow()})`);
}

const getNames = (response) => response.body.items.map((game) => game.name);

test('merges a game by name and lists its owners', async () => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  await insertGame(host, 'Orléans');
  await insertGame(guests[0], 'orleans');

  const { body } = await host.get(`${path}/games`);

  assert.deepEqual(
    body.items.map((game) => game.owners.map((owner) => owner.id).sort()),
    [[host.id, guests[0].id].sort()],
  );
});

test('lists games that suit the number going first, across pages', async () => {
  const { host, path } = await createSessionWithGuests(backend, { guestCount: 2 });
  await insertGame(host, 'Chess', [2, 2]);
  await insertGame(host, 'Homebrew');
  await insertGame(host, 'Wingspan', [1, 5]);

  const firstPage = await host.get(`${path}/games`, { limit: 2 });
  const secondPage = await host.get(`${path}/games`, { cursor: firstPage.body.nextCursor });

  assert.deepEqual([firstPage, secondPage].map(getNames), [['Wingspan', 'Homebrew'], ['Chess']]);
});

test('omits the games of a player who left', async () => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  await insertGame(guests[0], 'Azul');
  await guests[0].post(`${path}/leave`);

  assert.deepEqual(getNames(await host.get(`${path}/games`)), []);
});

test('omits the games of a blocked attendee', async () => {
  const { path, guests } = await createSessionWithGuests(backend, { guestCount: 2 });
  await insertGame(guests[0], 'Azul');
  await insertBlock(backend, guests[0], guests[1]);

  assert.deepEqual(getNames(await guests[1].get(`${path}/games`)), []);
});

test('refuses a viewer who is not going', async () => {
  const { path } = await createSessionWithGuests(backend);
  const viewer = await createPlayer(backend);

  assert.equal((await viewer.get(`${path}/games`)).body.error, 'attendees_only');
});
