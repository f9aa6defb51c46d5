import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket, flushEvents, recordEvents } from '../support/chat.js';
import { createEventWithEntrants } from '../support/community.js';
import {
  createStartedCompetition,
  listStandings,
  pairRound,
  playRound,
  saveResult,
  setPlayerState,
} from '../support/competitions.js';
import { requireSuccess } from '../support/httpClient.js';
import { createPlayer, insertBlock } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('refuses every change, and the roster, to anyone but the organiser', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const { path, entrants } = competition;
  const [match] = (await pairRound(competition, 1)).body.matches;
  const [player] = entrants;
  const competitionAsPlayer = { path, owner: player };

  const responses = await Promise.all([
    setPlayerState(competitionAsPlayer, player, 'dropped'),
    pairRound(competitionAsPlayer, 1),
    saveResult(competitionAsPlayer, match),
    player.delete(`${path}/rounds/1`),
    player.delete(`${path}/matches/${match.id}/result`),
    player.post(`${path}/finish`),
    player.get(`${path}/roster`),
  ]);

  assert.deepEqual(new Set(responses.map(({ body }) => body.error)), new Set(['organiser_only']));
});

test('shows the standings to a user who is not playing', async () => {
  const competition = await createStartedCompetition(backend, 2);
  await playRound(competition, 1);

  assert.equal((await listStandings(await createPlayer(backend), competition.path)).length, 2);
});

test('hides the competition from a user who cannot see the event', async () => {
  const { owner, path, event } = await createStartedCompetition(backend, 2);
  const blockedUser = await createPlayer(backend);
  await insertBlock(backend, owner, blockedUser);
  const socket = await connectSocket(backend, blockedUser);

  for (const resource of ['competition', 'rounds', 'standings']) {
    assert.equal((await blockedUser.get(`${path}/${resource}`)).status, 404);
  }
  assert.equal((await socket.emitWithAck('competition:watch', { eventId: event.id })).error, 'not_available');
});

test('has no competition for an event of another kind', async () => {
  const competition = await createEventWithEntrants(backend, { kind: 'event', entrantCount: 1 });

  assert.equal((await setPlayerState(competition, competition.entrants[0], 'checkedIn')).status, 404);
});

test('names both players of a block in the standings', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const [a, b] = competition.entrants;
  await insertBlock(backend, a, b);
  await playRound(competition, 1, [[a, b]]);

  assert.equal((await listStandings(b, competition.path))[0].user.handle, a.profile.handle);
});

test('keeps a deleted account in the standings as "Deleted player"', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const [winner, loser] = competition.entrants;
  await playRound(competition, 1, [[winner, loser]]);

  await requireSuccess(winner.delete('/me'));

  const [leader] = await listStandings(loser, competition.path);
  assert.deepEqual([leader.user.displayName, leader.points], ['Deleted player', 3]);
});

test('tells a watching spectator about a change', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const socket = await connectSocket(backend, await createPlayer(backend));
  const changes = recordEvents(socket, 'competition:changed');
  await socket.emitWithAck('competition:watch', { eventId: competition.event.id });

  await pairRound(competition, 1);

  await flushEvents(socket);
  assert.deepEqual(changes, [{ eventId: competition.event.id }]);
});
