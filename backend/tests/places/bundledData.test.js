import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { prepareDatabase } from '../../scripts/prepareDatabase.js';
import { createAccount } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();
await backend.database.execute(sql`TRUNCATE places, place_names`);
await prepareDatabase(backend.databaseUrl);
const account = await createAccount(backend);

async function listPlaces(parameters) {
  return (await account.get('/places', parameters)).body.items;
}

const SEARCH_CASES = [
  { rule: 'the largest of several namesakes', query: 'Birmingham', expected: ['Birmingham', 'United Kingdom'] },
  { rule: 'a local name', query: 'Wien', expected: ['Vienna', 'Austria'] },
  { rule: 'a name in another script', query: 'Москва', expected: ['Moscow', 'Russia'] },
  { rule: 'a name without its accents', query: 'sao paulo', expected: ['São Paulo', 'Brazil'] },
  { rule: 'a name without its stroked letters', query: 'wroclaw', expected: ['Wrocław', 'Poland'] },
  { rule: 'a name without its hyphens', query: 'stoke on trent', expected: ['Stoke-on-Trent', 'United Kingdom'] },
  { rule: '"Saint" spelled out', query: 'Saint Albans', expected: ['St Albans', 'United Kingdom'] },
  { rule: 'a prefix', query: 'edinb', expected: ['Edinburgh', 'United Kingdom'] },
  { rule: 'a three-letter prefix', query: 'chi', expected: ['Chicago', 'United States'] },
  { rule: 'a region name', query: 'London, Ontario', expected: ['London', 'Canada'] },
  { rule: 'a region code', query: 'Paris TX', expected: ['Paris', 'United States'] },
  { rule: "a region's initials", query: 'Richmond, B.C.', expected: ['Richmond', 'Canada'] },
  { rule: 'a partly typed country', query: 'cordoba spa', expected: ['Córdoba', 'Spain'] },
  { rule: "a country's initials", query: 'Perth, UK', expected: ['Perth', 'United Kingdom'] },
  { rule: "a country's local name", query: 'Köln, Deutschland', expected: ['Köln', 'Germany'] },
  { rule: 'a county', query: 'Guildford, Surrey', expected: ['Guildford', 'United Kingdom'] },
  { rule: 'a street that ends in "St"', query: '1 Main St, Los Angeles', expected: ['Los Angeles', 'United States'] },
  { rule: 'a missing letter', query: 'Amsterdm', expected: ['Amsterdam', 'Netherlands'] },
  { rule: 'transposed letters and a qualifier', query: 'Brsitol UK', expected: ['Bristol', 'United Kingdom'] },
  { rule: 'a typo that spells another town', query: 'Los Angles', expected: ['Los Angeles', 'United States'] },
  { rule: 'a street named after a town', query: '4 London Road Sheffield', expected: ['Sheffield', 'United Kingdom'] },
  { rule: 'an address with a postcode', query: '9 Elm St, Austin, TX 78701', expected: ['Austin', 'United States'] },
];

for (const { rule, query, expected } of SEARCH_CASES) {
  test(`finds a place by ${rule}`, async () => {
    const [place] = await listPlaces({ q: query });

    assert.deepEqual([place.name, place.country], expected);
  });
}

test('returns at most 8 suggestions', async () => {
  assert.equal((await listPlaces({ q: 's' })).length, 8);
});

test('finds the nearest place across longitude 180', async () => {
  const [place] = await listPlaces({ lat: -16.4, lng: -179.99 });

  assert.equal(place.country, 'Fiji');
});
