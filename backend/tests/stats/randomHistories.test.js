import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createPlayer } from '../support/players.js';
import { playSession } from '../support/results.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const GAME_KEYS_BY_NAME = { Azul: 'azul', AZUL: 'azul', ' azul ': 'azul', Orléans: 'orleans', orleans: 'orleans' };

const dateArbitrary = fc.integer({ min: 10, max: 20 }).map((day) => `2027-03-${day}`);
const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.toSorted());
const playArbitrary = fc.record({
  gameName: fc.constantFrom(...Object.keys(GAME_KEYS_BY_NAME)),
  outcome: fc.constantFrom('win', 'loss', 'draw', 'unranked', 'noShow'),
  date: dateArbitrary,
});

function calculatePercentage(numerator, denominator) {
  return denominator === 0 ? null : Math.round((100 * numerator) / denominator);
}

function calculateTotals(plays) {
  const [wins, losses, draws, unranked, noShows] = ['win', 'loss', 'draw', 'unranked', 'noShow'].map(
    (outcome) => plays.filter((play) => play.outcome === outcome).length,
  );
  const played = plays.length - noShows;
  const winRate = calculatePercentage(wins, wins + losses + draws);
  const attendanceRate = calculatePercentage(played, plays.length);
  return { played, wins, losses, draws, unranked, noShows, winRate, attendanceRate };
}

function assertStatsMatch(stats, plays) {
  const getGameKey = (entry) => GAME_KEYS_BY_NAME[entry.gameName] ?? entry.gameName;
  assert.deepEqual(stats.overall, calculateTotals(plays));
  assert.deepEqual(stats.games.map(getGameKey).sort(), [...new Set(plays.map(getGameKey))].sort());
  for (const game of stats.games) {
    const { gameName, gameType, ...totals } = game;
    assert.deepEqual(totals, calculateTotals(plays.filter((play) => getGameKey(play) === getGameKey(game))));
  }
}

test('agrees with a plain calculation over random histories', async () => {
  const historyArbitrary = fc.array(playArbitrary, { maxLength: 16, size: 'max' });
  const property = fc.asyncProperty(historyArbitrary, rangeArbitrary, async (plays, [from, to]) => {
    const player = await createPlayer(backend);
    for (const { outcome, ...session } of plays) {
      await playSession(backend, { ...session, players: [player], outcomes: [outcome] });
    }

    const playsInRange = plays.filter((play) => play.date >= from && play.date <= to);
    assertStatsMatch((await player.get('/me/stats')).body, plays);
    assertStatsMatch((await player.get('/me/stats', { from, to })).body, playsInRange);
  });

  await fc.assert(property, { seed: 2027, numRuns: 25 });
});
