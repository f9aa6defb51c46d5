import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createStartedCompetition,
  listStandings,
  pairRound,
  playRound,
  saveResult,
  setPlayerState,
} from '../support/competitions.js';
import { listNotificationKinds } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const finishCompetition = ({ owner, path }) => owner.post(`${path}/finish`);
const clearResult = ({ owner, path }, match) => owner.delete(`${path}/matches/${match.id}/result`);

async function createPairedCompetition(playerCount) {
  const competition = await createStartedCompetition(backend, playerCount);
  return { ...competition, matches: (await pairRound(competition, 1)).body.matches };
}

/** `winner` has a bye and one win. */
async function createFinishedCompetition() {
  const competition = await createStartedCompetition(backend, 3, { gameName: 'Go', gameType: 'board' });
  const [winner, runnerUp, loser] = competition.entrants;
  await playRound(competition, 1, [[runnerUp, loser], [winner]]);
  const { matches } = await playRound(competition, 2, [[winner, runnerUp], [loser]]);
  await finishCompetition(competition);
  return { ...competition, winner, matches };
}

test('lists the tables that have no result, without the bye', async () => {
  const competition = await createPairedCompetition(5);
  await saveResult(competition, competition.matches[0]);

  const { body } = await competition.owner.get(`${competition.path}/competition`);

  assert.deepEqual(body.outstandingTableNumbers, [2]);
});

test('updates the standings when a result is corrected', async () => {
  const competition = await createPairedCompetition(2);
  const [match] = competition.matches;
  await saveResult(competition, match, [2, 0]);

  await saveResult(competition, match, [1, 2]);

  assert.equal((await listStandings(competition.owner, competition.path))[0].user.id, match.playerBId);
});

test('lets a round be undone once its result is cleared', async () => {
  const competition = await createPairedCompetition(2);
  await saveResult(competition, competition.matches[0]);

  await clearResult(competition, competition.matches[0]);

  assert.equal((await competition.owner.delete(`${competition.path}/rounds/1`)).status, 204);
});

test('refuses to clear a result of an earlier round', async () => {
  const competition = await createStartedCompetition(backend, 4);
  const { matches } = await playRound(competition, 1);
  await pairRound(competition, 2);

  assert.equal((await clearResult(competition, matches[0])).body.error, 'round_closed');
});

test('refuses a result for a bye', async () => {
  const competition = await createPairedCompetition(3);

  assert.equal((await saveResult(competition, competition.matches.at(-1))).body.error, 'match_is_bye');
});

test('refuses an empty, negative, fractional or excessive score', async () => {
  const competition = await createPairedCompetition(2);

  for (const winsA of [0, -1, 1.5, 10, '2']) {
    assert.equal((await saveResult(competition, competition.matches[0], [winsA, 0])).status, 400);
  }
});

test('refuses a result for another event’s match', async () => {
  const competition = await createPairedCompetition(2);
  const otherCompetition = await createStartedCompetition(backend, 0, {
    startLocal: '2027-03-06T19:00',
    endLocal: '2027-03-06T20:00',
  });

  assert.equal((await saveResult(otherCompetition, competition.matches[0])).status, 404);
});

test('refuses to finish before any round', async () => {
  assert.equal((await finishCompetition(await createStartedCompetition(backend, 2))).body.error, 'no_rounds');
});

test('refuses to finish while a result is outstanding', async () => {
  assert.equal((await finishCompetition(await createPairedCompetition(2))).body.error, 'results_outstanding');
});

test('notifies the players of the finish once, also when it is repeated', async () => {
  const competition = await createFinishedCompetition();

  assert.equal((await finishCompetition(competition)).status, 200);
  assert.deepEqual(await listNotificationKinds(backend, competition.winner), ['roundPaired', 'competitionFinished']);
});

test('refuses every change after the finish', async () => {
  const competition = await createFinishedCompetition();

  const responses = await Promise.all([
    pairRound(competition, 3),
    saveResult(competition, competition.matches[0]),
    setPlayerState(competition, competition.winner, 'dropped'),
  ]);

  assert.deepEqual(new Set(responses.map(({ body }) => body.error)), new Set(['competition_finished']));
});

test('records the placing and the match record without byes', async () => {
  const { winner } = await createFinishedCompetition();

  const { items, games } = (await winner.get('/me/stats/competitions')).body;

  assert.deepEqual([items[0].rank, items[0].playerCount, items[0].wins], [1, 3, 1]);
  assert.deepEqual(games, [
    { gameName: 'Go', gameType: 'board', competitionCount: 1, bestRank: 1, wins: 1, losses: 0, draws: 0 },
  ]);
});

test('filters the record by the event’s start', async () => {
  const { winner } = await createFinishedCompetition();

  const { body } = await winner.get('/me/stats/competitions', { to: '2027-03-04' });

  assert.deepEqual(body, { items: [], nextCursor: null, games: [] });
});

test('leaves the session totals unchanged', async () => {
  const { winner } = await createFinishedCompetition();

  assert.equal((await winner.get('/me/stats')).body.overall.played, 0);
});

test('gives a player their current match from their own side', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const [a, b] = competition.entrants;
  await playRound(competition, 1, [[a, b, [2, 1]]]);

  const [match] = (await b.get('/me/matches')).body.items;

  assert.deepEqual([match.tableNumber, match.opponent.id, match.gameWins, match.gameLosses], [1, a.id, 1, 2]);
});

test('has no current match after the finish', async () => {
  const { winner } = await createFinishedCompetition();

  assert.deepEqual((await winner.get('/me/matches')).body.items, []);
});
