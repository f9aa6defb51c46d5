import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createGroupWithMembers, markSuspended } from '../support/community.js';
import { requireSuccess } from '../support/httpClient.js';
import { CHICAGO, LONDON } from '../support/places.js';
import { createPlayer, insertBlock } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const NEAR_LONDON = { ...LONDON, radiusKm: 25 };
const CHICAGO_HOME = { homeLat: CHICAGO.lat, homeLng: CHICAGO.lng };

let viewer;

// A worldwide search would otherwise find the players and groups of earlier tests.
beforeEach(async () => {
  await backend.database.execute(sql`UPDATE users SET status = 'suspended' WHERE status = 'active'`);
  viewer = await createPlayer(backend, { locationSharing: 'approximate' });
});

function createSharingPlayer(displayName, overrides) {
  return createPlayer(backend, { displayName, locationSharing: 'approximate', ...overrides });
}

function insertGames(player, names) {
  return backend.database.execute(sql`
    INSERT INTO collection_items (user_id, id, name, game_type, added_at)
    SELECT ${player.id}, gen_random_uuid(), unnest(${names}::text[]), 'board', now()`);
}

async function listItems(query) {
  return (await requireSuccess(viewer.get('/discover', query))).items;
}

async function listTitles(query) {
  return (await listItems(query)).map((item) => item.title);
}

async function listTitlesOfAllPages(query) {
  const page = await requireSuccess(viewer.get('/discover', query));
  const laterTitles = page.nextCursor ? await listTitlesOfAllPages({ ...query, cursor: page.nextCursor }) : [];
  return [...page.items.map((item) => item.title), ...laterTitles];
}

test('lists other players within the radius by distance', async () => {
  await createSharingPlayer('Far', { homeLat: 51.6 });
  await createSharingPlayer('Near', { homeLat: 51.52 });
  await createSharingPlayer('Outside', { homeLat: 51.8 });

  assert.deepEqual(await listTitles(NEAR_LONDON), ['Near', 'Far']);
});

test('omits players with sharing off when there is no search text', async () => {
  await createPlayer(backend);

  assert.deepEqual(await listTitles(NEAR_LONDON), []);
});

test('lists matching players with sharing off last, with no distance', async () => {
  await createPlayer(backend, { displayName: 'Anna Private' });
  await createSharingPlayer('Anna Public', { homeLat: 51.6 });

  const items = await listItems({ ...NEAR_LONDON, q: 'anna' });

  assert.deepEqual(
    items.map((item) => item.distanceKm),
    [10.01, null],
  );
});

test('ignores case and accents', async () => {
  await createSharingPlayer('Ola z Łódź');

  assert.deepEqual(await listTitles({ q: 'LODZ' }), ['Ola z Łódź']);
});

test('treats % and _ as text', async () => {
  await createSharingPlayer('100% Dice');
  await createSharingPlayer('1000 Dice');

  assert.deepEqual(await listTitles({ q: '100%' }), ['100% Dice']);
  assert.deepEqual(await listTitles({ q: '100_' }), []);
});

test('matches the start of a word for a short text', async () => {
  await createSharingPlayer('Mei Xu');
  await createSharingPlayer('Alexus');

  assert.deepEqual(await listTitles({ q: 'xu' }), ['Mei Xu']);
});

test('matches nobody for a text of punctuation only', async () => {
  await createSharingPlayer('% Dice');

  assert.deepEqual(await listTitles({ q: '%' }), []);
});

test('finds a name in a script without spaces or case', async () => {
  await createSharingPlayer('田中ゆき');

  assert.deepEqual(await listTitles({ q: '田中' }), ['田中ゆき']);
});

test('finds a player by a game in their collection', async () => {
  await insertGames(await createSharingPlayer('Owner'), ['Brass: Birmingham']);

  const [item] = await listItems({ q: 'birmingham' });

  assert.deepEqual([item.title, item.matchedGame], ['Owner', 'Brass: Birmingham']);
});

test('names the games in common', async () => {
  await insertGames(viewer, ['Azul', 'Go']);
  await insertGames(await createSharingPlayer('Owner'), ['azul', 'Root']);

  const [item] = await listItems(NEAR_LONDON);

  assert.deepEqual([item.commonGames, item.commonGameCount], [['Azul'], 1]);
});

test('finds an exact handle at any distance, first', async () => {
  await createSharingPlayer('Zelda Nearby');
  await createSharingPlayer('Princess', { handle: 'zelda', ...CHICAGO_HOME });

  assert.deepEqual(await listTitles({ ...NEAR_LONDON, q: '@Zelda' }), ['Princess', 'Zelda Nearby']);
});

test('searches worldwide only without a radius', async () => {
  await createSharingPlayer('Marcus', CHICAGO_HOME);

  assert.deepEqual(await listTitles({ q: 'marcus' }), ['Marcus']);
  assert.deepEqual(await listTitles({ ...NEAR_LONDON, q: 'marcus' }), []);
});

test('hides a player who blocked the viewer, from an exact handle too', async () => {
  const blocker = await createSharingPlayer('Blocker');
  await insertBlock(backend, blocker, viewer);

  assert.deepEqual(await listTitles(NEAR_LONDON), []);
  assert.deepEqual(await listTitles({ q: blocker.profile.handle }), []);
});

test('hides a suspended player', async () => {
  await markSuspended(backend, await createSharingPlayer('Suspended'));

  assert.deepEqual(await listTitles({ q: 'suspended' }), []);
});

test('lists each match once across pages, with equal and missing distances', async () => {
  await createSharingPlayer('Robin 0', { handle: 'robin' });
  await Promise.all(['Robin 1', 'Robin 2', 'Robin 3'].map((name) => createSharingPlayer(name, { homeLat: 51.55 })));
  await Promise.all(['Robin 4', 'Robin 5'].map((displayName) => createPlayer(backend, { displayName })));

  const titles = await listTitlesOfAllPages({ q: 'robin', limit: 1 });

  assert.deepEqual(titles.sort(), ['Robin 0', 'Robin 1', 'Robin 2', 'Robin 3', 'Robin 4', 'Robin 5']);
});

test('orders the matches of a very common text like those of a rare one', async () => {
  const gameNames = Array.from({ length: 5001 }, (_, index) => `Catan ${index}`);
  await insertGames(await createSharingPlayer('Far', { homeLat: 51.6 }), gameNames);
  await createPlayer(backend, { displayName: 'Catan Hermit' });
  await createSharingPlayer('Catan Fan');
  await createSharingPlayer('Unrelated');

  assert.deepEqual(await listTitlesOfAllPages({ q: 'catan', limit: 2 }), ['Catan Fan', 'Far', 'Catan Hermit']);
});

test('lists clubs apart from groups, by distance', async () => {
  await createGroupWithMembers(backend, { name: 'Far Club', lat: 51.6 });
  await createGroupWithMembers(backend, { name: 'Near Club' });
  await createGroupWithMembers(backend, { name: 'Some Group', kind: 'group' });

  assert.deepEqual(await listTitlesOfAllPages({ ...NEAR_LONDON, kind: 'club', limit: 1 }), ['Near Club', 'Far Club']);
});

test('finds a group by its name, a game or a game type', async () => {
  await createGroupWithMembers(backend, { name: 'Café Crew', gameNames: ['Netrunner'], gameTypes: ['card'] });
  await createGroupWithMembers(backend, { name: 'Other' });

  for (const q of ['cafe', 'netrunner', 'card']) {
    assert.deepEqual(await listTitles({ kind: 'club', q }), ['Café Crew']);
  }
});

test('refuses a malformed query', async () => {
  for (const query of [{ lat: 51 }, { radiusKm: 900 }, { q: 'a\0' }, { cursor: 'x' }, { kind: 'store' }]) {
    assert.equal((await viewer.get('/discover', query)).status, 400);
  }
});
