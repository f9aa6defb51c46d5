import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeStandings } from '../../services/competitions/standings.js';

const buildMatch = (playerAId, playerBId, [winsA, winsB, draws = 0]) => ({ playerAId, playerBId, winsA, winsB, draws });
const buildBye = (playerAId) => buildMatch(playerAId, null, [null, null, null]);
const roundRate = (rate) => Number(rate.toFixed(9));

// Player  Points  Match win rate       Game win rate
// a       6       6/6                  12/15
// b       3       3/6                  9/15 (the bye is 2-0)
// c       1       1/6, floored to 1/3  4/15, floored to 1/3
// d       4       4/6                  10/15
// e       3       3/6                  6/12
const TWO_ROUNDS = [
  buildMatch('a', 'b', [2, 1]),
  buildMatch('c', 'd', [1, 1, 1]),
  buildBye('e'),
  buildMatch('a', 'e', [2, 0]),
  buildMatch('d', 'c', [2, 0]),
  buildBye('b'),
];

function computeColumn(field) {
  const standings = computeStandings(['a', 'b', 'c', 'd', 'e'], TWO_ROUNDS);
  return Object.fromEntries(standings.map((standing) => [standing.playerId, roundRate(standing[field])]));
}

function listOrder(playerIds, matches) {
  return computeStandings(playerIds, matches).map((standing) => standing.playerId);
}

test('gives 3 points for a win or a bye and 1 for a draw', () => {
  assert.deepEqual(computeColumn('points'), { a: 6, b: 3, c: 1, d: 4, e: 3 });
});

test('leaves byes out of the match record', () => {
  assert.deepEqual(computeColumn('wins'), { a: 2, b: 0, c: 0, d: 1, e: 0 });
});

test('averages the opponents’ match win rates, floored at a third and without byes', () => {
  assert.deepEqual(computeColumn('opponentMatchWinRate'), { a: 0.5, b: 1, c: 0.666666667, d: 0.333333333, e: 1 });
});

test('does not floor a player’s own game win rate', () => {
  assert.deepEqual(computeColumn('gameWinRate'), { a: 0.8, b: 0.6, c: 0.266666667, d: 0.666666667, e: 0.5 });
});

test('averages the opponents’ game win rates, floored at a third', () => {
  assert.deepEqual(computeColumn('opponentGameWinRate'), { a: 0.55, b: 0.8, c: 0.666666667, d: 0.333333333, e: 0.8 });
});

test('breaks a tie on points by opponent match win rate before game win rate', () => {
  // a won 2-1 against an opponent at 1/2; c won 2-0 against an opponent at the floor.
  const matches = [buildMatch('a', 'b', [2, 1]), buildMatch('c', 'd', [2, 0]), buildBye('b')];

  assert.deepEqual(listOrder(['c', 'd', 'a', 'b'], matches), ['b', 'a', 'c', 'd']);
});

test('breaks a tie on opponent match win rate by game win rate', () => {
  assert.deepEqual(listOrder(['e', 'd', 'c', 'b', 'a'], TWO_ROUNDS), ['a', 'd', 'b', 'e', 'c']);
});

test('breaks a tie on game win rate by opponent game win rate', () => {
  // a and c both won 2-0. Their opponents then won 2-1 (2 of 5 games) and 2-0 (2 of 4 games).
  const matches = [
    buildMatch('a', 'b', [2, 0]),
    buildMatch('c', 'd', [2, 0]),
    buildMatch('b', 'e', [2, 1]),
    buildMatch('d', 'f', [2, 0]),
  ];

  assert.deepEqual(listOrder(['a', 'b', 'c', 'd', 'e', 'f'], matches), ['d', 'b', 'c', 'a', 'e', 'f']);
});

test('counts 0-0-3 as a drawn match', () => {
  const [standing] = computeStandings(['a', 'b'], [buildMatch('a', 'b', [0, 0, 3])]);

  assert.deepEqual([standing.points, standing.draws, standing.gameWinRate], [1, 1, 1 / 3]);
});

test('ignores a match without a result', () => {
  const [standing] = computeStandings(['a', 'b'], [buildMatch('a', 'b', [null, null, null])]);

  assert.deepEqual([standing.points, standing.draws, standing.opponentMatchWinRate], [0, 0, 0]);
});
