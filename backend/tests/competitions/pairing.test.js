import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listPlayerIds } from '../../services/competitions/competitionState.js';
import { computePairings, suggestRoundCount } from '../../services/competitions/pairing.js';
import { computeStandings, isBye } from '../../services/competitions/standings.js';

const SEED = 20270301;
const MAX_SIMULATED_ROUND_COUNT = 9;
const DROP_PROBABILITY = 0.05;
const SCORES = [
  { winsA: 2, winsB: 0, draws: 0 },
  { winsA: 1, winsB: 2, draws: 0 },
  { winsA: 1, winsB: 1, draws: 1 },
];

const buildStanding = (playerId, fields) => ({ playerId, points: 0, byeCount: 0, opponentIds: [], ...fields });
const listTables = (standings) => computePairings(standings, { isFirstRound: false }).map(Object.values);

/** Backtracking, as a reference that shares nothing with the matching library. */
function canPairWithoutRematch([player, ...others]) {
  const canMeet = (other) =>
    !player.opponentIds.includes(other.playerId) && canPairWithoutRematch(others.filter((rest) => rest !== other));
  return !player || others.some(canMeet);
}

/** The lowest-ranked player, among those with the fewest byes, whose bye leaves a pairing for the others. */
function findExpectedBye(standings) {
  return standings
    .toReversed()
    .sort((first, second) => first.byeCount - second.byeCount)
    .find((player) => canPairWithoutRematch(standings.filter((other) => other !== player)));
}

/** Plays a competition with random scores and drops, and returns each round's `{standings, pairings}`. */
function simulateRounds(playerCount, getRandom) {
  const playerIds = Array.from({ length: playerCount }, (_, index) => `player${index}`);
  const matches = [];
  const rounds = [];
  let activeIds = playerIds;
  while (rounds.length < MAX_SIMULATED_ROUND_COUNT && activeIds.length >= 2) {
    const standings = computeStandings(playerIds, matches).filter(({ playerId }) => activeIds.includes(playerId));
    const isFirstRound = rounds.length === 0;
    const pairings = computePairings(standings, { isFirstRound, getRandom });
    rounds.push({ standings, pairings, isFirstRound });
    if (!pairings) {
      break;
    }
    matches.push(...pairings.map((pairing) => ({ ...pairing, ...SCORES[Math.floor(getRandom() * SCORES.length)] })));
    activeIds = activeIds.filter(() => getRandom() >= DROP_PROBABILITY);
  }
  return rounds;
}

const randomNumbers = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed: SEED, numRuns: 200_000 });
const getSeededRandom = () => randomNumbers.pop() / 2 ** 30;

// Small fields run out of pairings, so they are simulated more often.
const allRounds = Array.from({ length: 63 }, (_, index) => index + 2)
  .flatMap((playerCount) => Array(playerCount <= 10 ? 40 : 2).fill(playerCount))
  .flatMap((playerCount) => simulateRounds(playerCount, getSeededRandom));
const pairedRounds = allRounds.filter((round) => round.pairings);

test('pairs each active player exactly once a round, for 2 to 64 players', () => {
  for (const { standings, pairings } of pairedRounds) {
    assert.deepEqual(listPlayerIds(pairings).sort(), standings.map(({ playerId }) => playerId).sort());
    assert.equal(pairings.filter(isBye).length, standings.length % 2);
  }
});

test('never pairs a rematch', () => {
  for (const { standings, pairings } of pairedRounds) {
    const opponentIdsById = new Map(standings.map(({ playerId, opponentIds }) => [playerId, opponentIds]));
    const rematches = pairings.filter(({ playerAId, playerBId }) => opponentIdsById.get(playerAId).includes(playerBId));
    assert.deepEqual(rematches, []);
  }
});

test('gives the bye to the lowest-ranked player with the fewest byes', () => {
  const roundsWithBye = pairedRounds.filter((round) => !round.isFirstRound && round.standings.length % 2 === 1);

  assert.notEqual(roundsWithBye.length, 0);
  for (const { standings, pairings } of roundsWithBye) {
    assert.equal(pairings.find(isBye).playerAId, findExpectedBye(standings).playerId);
  }
});

test('returns null only when every pairing holds a rematch', () => {
  const unpairedRounds = allRounds.filter((round) => !round.pairings);

  assert.notEqual(unpairedRounds.length, 0);
  for (const { standings } of unpairedRounds) {
    assert.ok(standings.length % 2 === 1 ? !findExpectedBye(standings) : !canPairWithoutRematch(standings));
  }
});

test('pairs players on equal points, with the leaders at table 1', () => {
  const standings = [6, 6, 3, 3, 0, 0].map((points, index) => buildStanding('abcdef'[index], { points }));

  assert.deepEqual(listTables(standings), [
    ['a', 'b'],
    ['c', 'd'],
    ['e', 'f'],
  ]);
});

test('gives a second bye when the alternative is a rematch', () => {
  const standings = [
    buildStanding('a', { points: 9, byeCount: 1, opponentIds: ['b', 'c'] }),
    buildStanding('b', { opponentIds: ['a'] }),
    buildStanding('c', { opponentIds: ['a'] }),
  ];

  assert.deepEqual(listTables(standings), [
    ['a', null],
    ['b', 'c'],
  ]);
});

test('can draw any player for the bye of round one', () => {
  const standings = ['a', 'b', 'c'].map((playerId) => buildStanding(playerId));
  const drawBye = () => computePairings(standings, { isFirstRound: true, getRandom: getSeededRandom }).find(isBye);

  assert.equal(new Set(Array.from({ length: 30 }, () => drawBye().playerAId)).size, 3);
});

test('suggests enough rounds to leave one unbeaten player', () => {
  assert.deepEqual([0, 2, 4, 5, 8, 9, 24, 256].map(suggestRoundCount), [1, 1, 2, 3, 3, 4, 5, 8]);
});
