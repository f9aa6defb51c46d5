import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScheduledJobs } from '../../jobs/runScheduledJobs.js';
import { listPlayerIds } from '../../services/competitions/competitionState.js';
import { createEventWithEntrants, markSuspended } from '../support/community.js';
import {
  createStartedCompetition,
  listStandings,
  pairRound,
  playRound,
  saveResult,
  setPlayerState,
} from '../support/competitions.js';
import { listNotifications } from '../support/notifications.js';
import { TEST_START_TIME, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const listIds = (players) => players.map((player) => player.id).sort();

async function listPairedIds(competition, roundNumber) {
  return listPlayerIds((await pairRound(competition, roundNumber)).body.matches).sort();
}

test('pairs only the players who are checked in', async () => {
  const competition = await createStartedCompetition(backend, 3);
  const [absentPlayer, ...presentPlayers] = competition.entrants;
  await setPlayerState(competition, absentPlayer, 'registered');

  assert.deepEqual(await listPairedIds(competition, 1), listIds(presentPlayers));
});

test('refuses to check in a waitlisted player', async () => {
  const competition = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1, waitlistCount: 1 });

  assert.equal((await setPlayerState(competition, competition.waitlistedPlayers[0], 'checkedIn')).status, 404);
});

test('refuses to undo the check-in of a paired player', async () => {
  const competition = await createStartedCompetition(backend, 2);
  await pairRound(competition, 1);

  const { body } = await setPlayerState(competition, competition.entrants[0], 'registered');

  assert.equal(body.error, 'player_already_paired');
});

test('refuses to pair before the start', async () => {
  const competition = await createStartedCompetition(backend, 2);
  backend.clock.setNow(TEST_START_TIME);

  assert.equal((await pairRound(competition, 1)).body.error, 'competition_not_started');
});

test('refuses to pair a single player', async () => {
  assert.equal((await pairRound(await createStartedCompetition(backend, 1), 1)).body.error, 'not_enough_players');
});

test('refuses to skip a round', async () => {
  assert.equal((await pairRound(await createStartedCompetition(backend, 2), 2)).body.error, 'round_out_of_order');
});

test('pairs once for simultaneous requests', async () => {
  const competition = await createStartedCompetition(backend, 6);

  const responses = await Promise.all([pairRound(competition, 1), pairRound(competition, 1)]);

  const { items } = (await competition.owner.get(`${competition.path}/rounds`)).body;
  assert.deepEqual([responses[0].body, responses[1].body], [...items, ...items]);
});

test('needs every result before the next round', async () => {
  const competition = await createStartedCompetition(backend, 4);
  const { matches } = (await pairRound(competition, 1)).body;
  await saveResult(competition, matches[0]);

  assert.equal((await pairRound(competition, 2)).body.error, 'results_outstanding');
});

test('says so when only rematches remain', async () => {
  const competition = await createStartedCompetition(backend, 2);
  await playRound(competition, 1);

  assert.equal((await pairRound(competition, 2)).body.error, 'no_pairing_available');
});

test('leaves dropped and suspended players out of the next round', async () => {
  const competition = await createStartedCompetition(backend, 4);
  const [a, b, c, d] = competition.entrants;
  await playRound(competition, 1, [
    [a, b],
    [c, d],
  ]);
  await setPlayerState(competition, a, 'dropped');
  await markSuspended(backend, c);

  assert.deepEqual(await listPairedIds(competition, 2), listIds([b, d]));
});

test('keeps a dropped player in the standings', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const [winner, loser] = competition.entrants;
  await playRound(competition, 1, [[winner, loser]]);
  await setPlayerState(competition, winner, 'dropped');

  const [leader] = await listStandings(loser, competition.path);

  assert.deepEqual([leader.user.id, leader.points, leader.isDropped], [winner.id, 3, true]);
});

test('replaces a round without results by the organiser’s pairings, with the bye last', async () => {
  const competition = await createStartedCompetition(backend, 3);
  const [a, b, c] = competition.entrants;
  await pairRound(competition, 1);

  const { matches } = (await pairRound(competition, 1, [[c], [b, a]])).body;

  assert.deepEqual(listPlayerIds(matches), [b.id, a.id, c.id]);
});

test('keeps the round when the organiser’s pairings are invalid', async () => {
  const competition = await createStartedCompetition(backend, 3);
  const { owner, entrants } = competition;
  const [a, b, c] = entrants;
  const round = (await pairRound(competition, 1)).body;

  for (const tables of [[], [[a, b]], [[a, a], [c]], [[a, b], [owner]], [[a], [b], [c]]]) {
    assert.equal((await pairRound(competition, 1, tables)).status, 400);
  }
  assert.deepEqual((await pairRound(competition, 1)).body, round);
});

test('undoes a round without results, and withdraws its notifications', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const { owner, path, entrants } = competition;
  await pairRound(competition, 1);

  await owner.delete(`${path}/rounds/1`);

  assert.deepEqual((await owner.get(`${path}/rounds`)).body.items, []);
  assert.deepEqual((await listNotifications(entrants[0])).items, []);
});

test('refuses to undo or replace a round that has a result', async () => {
  const competition = await createStartedCompetition(backend, 2);
  await playRound(competition, 1);

  assert.equal((await competition.owner.delete(`${competition.path}/rounds/1`)).body.error, 'round_has_results');
  assert.equal((await pairRound(competition, 1, [competition.entrants])).body.error, 'round_has_results');
});

test('notifies each player of their table and opponent, or of the bye', async () => {
  const competition = await createStartedCompetition(backend, 3);
  const [a, b, c] = competition.entrants;

  await pairRound(competition, 1, [[a, b], [c]]);

  const [matchNotification] = (await listNotifications(b)).items;
  assert.match(matchNotification.body, /^Round 1 · Table 1/);
  assert.equal(matchNotification.actor.id, a.id);
  assert.equal((await listNotifications(c)).items[0].body, 'Round 1 · Bye');
});

test('stays runnable after the event’s end time', async () => {
  const competition = await createStartedCompetition(backend, 4);
  await playRound(competition, 1);
  backend.clock.setNow(competition.event.endAt);
  await runScheduledJobs(backend.context);

  await playRound(competition, 2);

  assert.equal((await competition.owner.post(`${competition.path}/finish`)).body.status, 'finished');
});

test('refuses to pair a cancelled event', async () => {
  const competition = await createStartedCompetition(backend, 2);
  await competition.owner.post(`${competition.path}/cancel`);

  assert.equal((await pairRound(competition, 1)).body.error, 'event_cancelled');
});

test('answers 400 for a malformed round number', async () => {
  const competition = await createStartedCompetition(backend, 2);

  for (const roundNumber of ['0', '1.5', 'first', '99999999999']) {
    assert.equal((await pairRound(competition, roundNumber)).status, 400);
  }
});
