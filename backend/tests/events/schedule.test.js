import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScheduledJobs } from '../../jobs/runScheduledJobs.js';
import { createEventWithEntrants } from '../support/community.js';
import { createStartedCompetition, playRound } from '../support/competitions.js';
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

async function createOverrunningCompetition(now) {
  const competition = await createStartedCompetition(backend, 2);
  await playRound(competition, 1);
  backend.clock.setNow(now);
  await runScheduledJobs(backend.context);
  return competition;
}

test('keeps a competition that runs past its end time among the upcoming events', async () => {
  const { owner } = await createOverrunningCompetition('2027-03-05T23:30:00Z');

  const [item] = (await owner.get('/me/schedule')).body.items;

  assert.equal(item.isCompetitionRunning, true);
});

test('moves an overrunning competition to the past when it finishes', async () => {
  const { owner, path } = await createOverrunningCompetition('2027-03-05T23:30:00Z');
  await owner.post(`${path}/finish`);

  const [item] = (await owner.get('/me/schedule', { view: 'past' })).body.items;

  assert.equal(item.isCompetitionRunning, false);
});

test('moves an unfinished competition to the past 24 hours after its end time', async () => {
  const { owner } = await createOverrunningCompetition('2027-03-06T23:00:00Z');

  assert.deepEqual((await owner.get('/me/schedule')).body.items, []);
});
