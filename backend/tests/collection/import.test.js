import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createPlayer } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const IMPORT_PATH = '/me/collection/import';

const ROWS = [
  ['objectname', 'own', 'itemtype', 'minplayers', 'maxplayers', 'pricepaid', 'privatecomment'],
  ['Orléans', '1', 'standalone', '2', '4', '41.99', '"Secret gift,\nfrom Jo"'],
  ['orleans ', '1', 'standalone', '2', '4', '', ''],
  ['Orléans: Invasion', '1', 'expansion', '1', '5', '', ''],
  ['Dominion', '1', 'standalone', '0', '0', '', ''],
  ['011', '1', 'standalone', '3', '6', '', ''],
  ['Root', '0', 'standalone', '2', '4', '', ''],
];

function buildCsv(rows, { delimiter = ',', lineEnding = '\n' } = {}) {
  return rows.map((row) => row.join(delimiter)).join(lineEnding);
}

const buildOwnedCsv = (names) => buildCsv([['objectname', 'own'], ...names.map((name) => [name, '1'])]);
const generateNames = (nameCount) => Array.from({ length: nameCount }, (_, index) => `Game ${index}`);

async function importFile(data, fields) {
  const player = await createPlayer(backend);
  const { body } = await player.upload(IMPORT_PATH, data, fields);
  const { items } = (await player.get('/me/collection')).body;
  return { player, body, items, names: items.map((item) => item.name) };
}

const ACCEPTED_FILES = {
  'an export': buildCsv(ROWS),
  'a byte order mark': `\uFEFF${buildCsv(ROWS)}`,
  semicolons: buildCsv(ROWS, { delimiter: ';' }),
  tabs: buildCsv(ROWS, { delimiter: '\t' }),
  CRLF: buildCsv(ROWS, { lineEnding: '\r\n' }),
  'an upper-case header': buildCsv(
    ROWS.with(
      0,
      ROWS[0].map((name) => name.toUpperCase()),
    ),
  ),
  'a line of spaces': buildCsv([...ROWS, ['   '], []]),
  'empty rows': buildCsv([[], ...ROWS, [], ROWS[0].map(() => '')]),
};

for (const [description, data] of Object.entries(ACCEPTED_FILES)) {
  test(`adds the owned base games from ${description}`, async () => {
    assert.deepEqual((await importFile(data)).names, ['011', 'Dominion', 'Orléans']);
  });
}

test('reports why rows were skipped', async () => {
  const { body } = await importFile(buildCsv(ROWS));

  assert.deepEqual(body, { addedCount: 3, skippedCount: 3, duplicateCount: 1, expansionCount: 1, notOwnedCount: 1 });
});

test('adds expansions on request', async () => {
  assert.ok((await importFile(buildCsv(ROWS), { includeExpansions: 'true' })).names.includes('Orléans: Invasion'));
});

test('takes the type from the catalogue, otherwise board', async () => {
  const { items } = await importFile(buildOwnedCsv(['Dominion', 'Unheard Of']));

  assert.deepEqual(
    items.map((item) => item.gameType),
    ['card', 'board'],
  );
});

test('stores a player count of 0 as unknown', async () => {
  const { items } = await importFile(buildCsv(ROWS));

  assert.deepEqual(
    items.map((item) => item.maxPlayers),
    [6, null, 4],
  );
});

test('keeps a comma in an unquoted name of a semicolon file', async () => {
  assert.deepEqual((await importFile('objectname;own\nAir, Land & Sea;1')).names, ['Air, Land & Sea']);
});

test('keeps the columns aligned after an empty cell of a tab-separated file', async () => {
  assert.deepEqual((await importFile('rating\tobjectname\tcomment\town\n\tAzul\t\t1')).names, ['Azul']);
});

test('shortens a long name without splitting a character', async () => {
  const { names } = await importFile(buildOwnedCsv(['🎲'.repeat(60)]));

  assert.deepEqual(names, [`${'🎲'.repeat(39)}…`]);
});

test('adds nothing the second time', async () => {
  const { player } = await importFile(buildCsv(ROWS));

  assert.equal((await player.upload(IMPORT_PATH, buildCsv(ROWS))).body.addedCount, 0);
});

test('stores neither prices nor private comments', async () => {
  const { player } = await importFile(buildCsv(ROWS));

  const storedRows = await backend.database.queryRows(sql`SELECT * FROM collection_items WHERE user_id = ${player.id}`);

  assert.equal(storedRows.length, 3);
  assert.doesNotMatch(JSON.stringify(storedRows.map(({ added_at, ...row }) => row)), /41\.99|Secret/);
});

test('imports 10,000 games', async () => {
  assert.equal((await importFile(buildOwnedCsv(generateNames(10_000)))).body.addedCount, 10_000);
});

const REFUSED_FILES = {
  '10,001 games': [buildOwnedCsv(generateNames(10_001)), /10,000 games/],
  'another encoding': [Buffer.from(buildCsv(ROWS), 'latin1'), /UTF-8/],
  'garbled accents': [buildOwnedCsv(['Azul', 'OrlÃ©ans']), /Line 3 .* garbled/],
  'a NUL character': [buildOwnedCsv(['Az\0ul']), /UTF-8/],
  'a missing column': ['name,own\nAzul,1', /objectname/],
  'an unclosed quote': [buildOwnedCsv(['Azul', '"Root']), /quotation mark/],
  'a short row': ['objectname,own\nAzul,1\nRoot', /Line 3 .* columns/],
  'an unknown ownership value': ['objectname,own\nAzul,1\nRoot,maybe', /Line 3 .*maybe/],
  'no rows': ['objectname,own\n', /no games/],
};

for (const [description, [data, expectedMessage]] of Object.entries(REFUSED_FILES)) {
  test(`adds nothing and names the cause for ${description}`, async () => {
    const { body, names } = await importFile(data);

    assert.match(body.message, expectedMessage);
    assert.deepEqual(names, []);
  });
}
