import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStartedCompetition, playRound } from '../support/competitions.js';
import { requireSuccess } from '../support/httpClient.js';
import { createAccount } from '../support/players.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const exportData = (player) => requireSuccess(player.get('/me/export'));

test('exports everything that the user created', async () => {
  const { owner } = await createSafetyScene(backend);

  const data = await exportData(owner);

  const expectedCounts = { collection: 1, sessions: 2, messages: 2, images: 2, memberships: 1, stores: 1, events: 1 };
  const counts = Object.fromEntries(Object.keys(expectedCounts).map((name) => [name, data[name].length]));
  assert.deepEqual(counts, expectedCounts);
});

test("exports the user's own private values", async () => {
  const { owner, markers } = await createSafetyScene(backend);

  const { account, stores, sessions } = await exportData(owner);

  assert.deepEqual([account.email, stores[0].privatePhone], markers.contact);
  assert.equal(sessions[0].place.address, markers.privatePlace[0]);
});

test("exports none of other people's messages", async () => {
  const { member, message } = await createSafetyScene(backend);

  assert.ok(!JSON.stringify(await exportData(member)).includes(message.text));
});

test("exports the user's own matches and placing in a competition", async () => {
  const competition = await createStartedCompetition(backend, 4);
  const { owner, path, entrants } = competition;
  await playRound(competition, 1, [entrants.slice(0, 2), entrants.slice(2)]);
  await requireSuccess(owner.post(`${path}/finish`));

  const { matches, placings } = await exportData(entrants[0]);

  assert.deepEqual([matches.map((match) => match.playerBId), placings[0].wins], [[entrants[1].id], 1]);
});

test('exports an account that has no profile', async () => {
  const account = await createAccount(backend);

  const data = await exportData(account);

  assert.deepEqual([data.account.email, data.profile], [account.email, null]);
});
