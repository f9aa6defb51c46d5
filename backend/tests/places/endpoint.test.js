import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareDatabase } from '../../scripts/prepareDatabase.js';
import { createHttpClient } from '../support/httpClient.js';
import { CHICAGO } from '../support/places.js';
import { createAccount } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();
const account = await createAccount(backend);

const CHICAGO_PLACE = {
  name: 'Chicago',
  region: 'Illinois',
  country: 'United States',
  ...CHICAGO,
  timezone: 'America/Chicago',
};

test('suggests places to an account that has no profile yet', async () => {
  const { body } = await account.get('/places', { q: 'chicago' });

  assert.deepEqual(body, { items: [{ ...CHICAGO_PLACE, street: null }], nextCursor: null });
});

test('returns the street as it was typed', async () => {
  const { body } = await account.get('/places', { q: "Flat 2, 7 St. Mary's Row, Leeds" });

  assert.equal(body.items[0].street, "Flat 2, 7 St. Mary's Row");
});

test('returns the nearest place to a point', async () => {
  const { body } = await account.get('/places', { lat: 42, lng: -88 });

  assert.deepEqual(body, { items: [CHICAGO_PLACE], nextCursor: null });
});

for (const query of ['', ' , ', '%', '_', '🎲', '12345', 'qqqqzzzz', 'a b '.repeat(50)]) {
  test(`returns no suggestions for "${query.slice(0, 12)}"`, async () => {
    const { body } = await account.get('/places', { q: query });

    assert.deepEqual(body.items, []);
  });
}

const INVALID_PARAMETERS = {
  'no parameters': {},
  'lat without lng': { lat: 51 },
  'a latitude above 90': { lat: 91, lng: 0 },
  'a query over 200 characters': { q: 'a'.repeat(201) },
  'a query with NUL': { q: 'Lee\0ds' },
};

for (const [description, parameters] of Object.entries(INVALID_PARAMETERS)) {
  test(`refuses ${description}`, async () => {
    assert.equal((await account.get('/places', parameters)).status, 400);
  });
}

test('refuses a request without an access token', async () => {
  assert.equal((await createHttpClient(backend).get('/places', { q: 'Leeds' })).status, 401);
});

test('prepareDatabase loads nothing into a database that has places', async () => {
  await prepareDatabase(backend.databaseUrl);

  assert.deepEqual((await account.get('/places', { q: 'Edinburgh' })).body.items, []);
});
