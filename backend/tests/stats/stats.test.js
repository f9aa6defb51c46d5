import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createPlayer, createPlayers, insertBlock } from '../support/players.js';
import { createSavedSession, playSession } from '../support/results.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

/** One solo session a day from 10 March 2027. */
async function createPlayerWithOutcomes(outcomes) {
  const player = await createPlayer(backend);
  for (const [index, outcome] of outcomes.entries()) {
    await playSession(backend, { players: [player], outcomes: [outcome], date: `2027-03-${10 + index}` });
  }
  return player;
}

const getStats = async (player, query) => (await player.get('/me/stats', query)).body;

test('gives the winner of a confirmed session a 100% win rate for that game', async () => {
  const players = await createPlayers(backend, 3);
  await playSession(backend, { players, outcomes: ['win', 'loss', 'draw'] });

  const [{ gameName, winRate }] = (await getStats(players[0])).games;

  assert.deepEqual({ gameName, winRate }, { gameName: 'Azul', winRate: 100 });
});

test('ignores results that are not final', async () => {
  const { host } = await createSavedSession(backend);

  assert.equal((await getStats(host)).overall.played, 0);
});

test('reports null rates without a denominator', async () => {
  const { winRate, attendanceRate } = (await getStats(await createPlayer(backend))).overall;

  assert.deepEqual([winRate, attendanceRate], [null, null]);
});

test('counts an unranked game as played but not in the win rate', async () => {
  const { played, winRate } = (await getStats(await createPlayerWithOutcomes(['win', 'unranked']))).overall;

  assert.deepEqual({ played, winRate }, { played: 2, winRate: 100 });
});

test('counts a no-show in the attendance rate only', async () => {
  const { played, attendanceRate } = (await getStats(await createPlayerWithOutcomes(['win', 'noShow']))).overall;

  assert.deepEqual({ played, attendanceRate }, { played: 1, attendanceRate: 50 });
});

test('rounds 12.5% up', async () => {
  const player = await createPlayerWithOutcomes(['win', ...Array(7).fill('loss')]);

  assert.equal((await getStats(player)).overall.winRate, 13);
});

test('includes the whole of the first and last date of a range', async () => {
  const player = await createPlayerWithOutcomes(['loss', 'win', 'win', 'loss']);

  const { wins, losses } = (await getStats(player, { from: '2027-03-11', to: '2027-03-12' })).overall;

  assert.deepEqual({ wins, losses }, { wins: 2, losses: 0 });
});

for (const query of [{ from: '2027-03-12', to: '2027-03-11' }, { to: 'soon' }]) {
  test(`refuses the range ${JSON.stringify(query)}`, async () => {
    const player = await createPlayer(backend);

    assert.equal((await player.get('/me/stats/history', query)).status, 400);
  });
}

test('continues a win streak across an unranked game and a no-show', async () => {
  const player = await createPlayerWithOutcomes(['win', 'draw', 'win', 'unranked', 'win', 'noShow']);

  assert.equal((await getStats(player)).winStreak, 2);
});

test('reports the last game attended', async () => {
  const player = await createPlayerWithOutcomes(['loss', 'draw', 'noShow']);

  assert.equal((await getStats(player)).lastGame.result, 'draw');
});

test('fills in the months without games', async () => {
  const player = await createPlayerWithOutcomes(['win', 'loss']);
  backend.clock.setNow('2027-04-15T12:00:00Z');

  assert.deepEqual((await getStats(player)).months.slice(-3), [
    { month: '2027-02', played: 0 },
    { month: '2027-03', played: 2 },
    { month: '2027-04', played: 0 },
  ]);
});

test('keeps history when the game is renamed in the collection', async () => {
  const player = await createPlayerWithOutcomes(['win']);
  const itemPath = `/me/collection/${randomUUID()}`;
  await player.put(itemPath, { name: 'Azul', gameType: 'board' });

  await player.put(itemPath, { name: 'Chess', gameType: 'board' });

  assert.equal((await getStats(player)).games[0].gameName, 'Azul');
});

test('pages the history of one game, latest first', async () => {
  const player = await createPlayerWithOutcomes(['win', 'loss', 'draw']);
  await playSession(backend, { players: [player], outcomes: ['unranked'], gameName: 'Chess' });

  const firstPage = (await player.get('/me/stats/history', { gameName: 'azul', limit: 2 })).body;
  const secondPage = (await player.get('/me/stats/history', { gameName: 'azul', cursor: firstPage.nextCursor })).body;

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((item) => item.viewerResult),
    ['draw', 'loss', 'win'],
  );
});

const HEAD_TO_HEAD_CASES = [
  [['win', 'loss'], { played: 1, wins: 1 }],
  [['draw', 'win'], { played: 1, losses: 1 }],
  [['draw', 'draw'], { played: 1, draws: 1 }],
  [['win', 'win'], { played: 1, together: 1 }],
  [['loss', 'loss'], { played: 1, together: 1 }],
  [['win', 'unranked'], { played: 1 }],
  [['win', 'noShow'], { played: 0 }],
];

for (const [outcomes, expectedCounts] of HEAD_TO_HEAD_CASES) {
  test(`counts ${outcomes.join(' against ')} head-to-head as ${JSON.stringify(expectedCounts)}`, async () => {
    const players = await createPlayers(backend, 2);
    await playSession(backend, { players, outcomes });

    const { body } = await players[0].get(`/users/${players[1].id}/head-to-head`);

    assert.deepEqual(body.overall, { wins: 0, losses: 0, draws: 0, together: 0, ...expectedCounts });
  });
}

test('leaves a blocked player out of the opponents', async () => {
  const players = await createPlayers(backend, 3);
  await playSession(backend, { players, outcomes: ['win', 'loss', 'loss'] });
  await insertBlock(backend, players[1], players[0]);

  const { opponents } = await getStats(players[0]);

  assert.deepEqual(
    opponents.map((opponent) => opponent.user.id),
    [players[2].id],
  );
});
