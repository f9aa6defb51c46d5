import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventWithEntrants, getRegistrationState } from '../support/community.js';
import { createStartedCompetition, playRound, setPlayerState } from '../support/competitions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('checks in every registered player at once', async () => {
  const { owner, path } = await createEventWithEntrants(backend, { entrantCount: 3 });

  await owner.post(`${path}/check-in`);

  assert.equal((await owner.get(`${path}/competition`)).body.activePlayerCount, 3);
});

test('leaves the waitlist out of a bulk check-in', async () => {
  const options = { entryCap: 1, entrantCount: 1, waitlistCount: 1 };
  const { owner, path, waitlistedPlayers } = await createEventWithEntrants(backend, options);

  await owner.post(`${path}/check-in`);

  assert.equal(await getRegistrationState(waitlistedPlayers[0], path), 'waitlisted');
});

test('leaves a dropped player out of a bulk check-in', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const { owner, path, entrants } = competition;
  await setPlayerState(competition, entrants[0], 'dropped');

  await owner.post(`${path}/check-in`);

  assert.equal(await getRegistrationState(entrants[0], path), 'dropped');
});

test('refuses a bulk check-in after the finish', async () => {
  const competition = await createStartedCompetition(backend, 2);
  const { owner, path } = competition;
  await playRound(competition, 1);
  await owner.post(`${path}/finish`);

  assert.equal((await owner.post(`${path}/check-in`)).body.error, 'competition_finished');
});
