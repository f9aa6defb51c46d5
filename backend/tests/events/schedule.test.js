import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventWithEntrants } from '../support/community.js';
import { hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

/** A player with an Azul session, then an event, then a Brass session. */
async function createPlayerWithSchedule() {
  const { entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });
  await hostSession(entrants[0], { gameName: 'Azul' });
  await hostSession(entrants[0], { gameName: 'Brass', startLocal: '2027-03-06T19:00', endLocal: '2027-03-06T22:00' });
  return entrants[0];
}

async function listTitlesOfTwoPages(player, view) {
  const firstPage = (await player.get('/me/schedule', { view, limit: 2 })).body;
  const secondPage = (await player.get('/me/schedule', { view, cursor: firstPage.nextCursor })).body;
  return [...firstPage.items, ...secondPage.items].map((item) => item.title ?? item.gameName);
}

test('pages upcoming sessions and events together, earliest first', async () => {
  const player = await createPlayerWithSchedule();

  assert.deepEqual(await listTitlesOfTwoPages(player, 'upcoming'), ['Azul', 'Friday Draft', 'Brass']);
});

test('pages past sessions and events together, latest first', async () => {
  const player = await createPlayerWithSchedule();
  backend.clock.setNow('2027-03-08T12:00:00Z');

  assert.deepEqual(await listTitlesOfTwoPages(player, 'past'), ['Brass', 'Friday Draft', 'Azul']);
});

test('lists an event for its organiser', async () => {
  const { owner } = await createEventWithEntrants(backend);

  const [item] = (await owner.get('/me/schedule')).body.items;

  assert.deepEqual([item.kind, item.eventKind, item.isOrganiser], ['event', 'competition', true]);
});

test('omits an event that the player was removed from', async () => {
  const { owner, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });
  await owner.delete(`${path}/registrations/${entrants[0].id}`);

  assert.deepEqual((await entrants[0].get('/me/schedule')).body.items, []);
});
