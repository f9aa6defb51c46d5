import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { connectSocket, getHistory, waitForEvent } from '../support/chat.js';
import { createStartedCompetition, listStandings, playRound } from '../support/competitions.js';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';
import { fileReport } from '../support/moderation.js';
import { createAccount, createPlayer, createPlayers, listNotificationKinds, signInAs } from '../support/players.js';
import { createSavedSession, playSession } from '../support/results.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { startTestBackend } from '../support/startTestBackend.js';
import { TEST_START_TIME, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const deleteAccount = (player) => requireSuccess(player.delete('/me'));

/** The names of the tables in which any row contains any of `values`. */
async function listTablesContaining({ database }, values) {
  const tables = await database.queryRows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  const tableNames = [];
  for (const { tablename } of tables) {
    const rowCount = await database.execute(sql`
      SELECT FROM ${raw(tablename)} AS record, unnest(${values}::text[]) AS value WHERE strpos(record::text, value) > 0`);
    if (rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

test("leaves the user's email, name, positions and images in no table but reports", async (context) => {
  // Other scenes hold the same markers, so this test has a database of its own.
  const isolatedBackend = await startTestBackend();
  context.after(() => isolatedBackend.close());
  isolatedBackend.clock.setNow(TEST_START_TIME);
  const { owner, member, markers } = await createSafetyScene(isolatedBackend);
  await requireSuccess(owner.patch('/me', { locationSharing: 'exact' }));
  await requireSuccess(owner.put('/me/location', { lat: Number(markers.position[0]), lng: -0.13 }));
  await fileReport(member, 'user', owner.id);
  const pngSignature = '89504e470d0a1a0a';
  const values = [...Object.values(markers).flat(), owner.profile.displayName, owner.profile.handle, pngSignature];

  await deleteAccount(owner);

  assert.deepEqual(await listTablesContaining(isolatedBackend, values), ['reports']);
});

test('keeps no row for a deleted player who hosted and played nothing, but the emptied user', async () => {
  const { owner, member } = await createSafetyScene(backend);
  await requireSuccess(member.post(`/friends/${owner.id}/request`));
  await fileReport(member, 'user', owner.id);

  await deleteAccount(member);

  // The other user keeps their direct conversation and notifications, and rate limit counters expire.
  const expectedTables = ['conversation_members', 'conversations', 'notifications', 'rate_limits', 'users'];
  assert.deepEqual(await listTablesContaining(backend, [member.id]), expectedTables);
});

test('shows "Deleted player" in past results', async () => {
  const players = await createPlayers(backend, 2);
  const session = await playSession(backend, { players, outcomes: ['win', 'loss'] });

  await deleteAccount(players[0]);

  const [{ user, result }] = (await players[1].get(`/sessions/${session.id}`)).body.attendees;
  assert.deepEqual([user.displayName, user.handle, result], ['Deleted player', null, 'win']);
});

test("leaves an opponent's stats unchanged", async () => {
  const players = await createPlayers(backend, 2);
  await playSession(backend, { players, outcomes: ['loss', 'win'] });
  const stats = await requireSuccess(players[1].get('/me/stats'));

  await deleteAccount(players[0]);

  assert.equal(stats.overall.wins, 1);
  // `opponents` links to profiles, so it is the one part that omits a deleted player.
  assert.deepEqual((await players[1].get('/me/stats')).body, { ...stats, opponents: [] });
});

test("keeps a competition's standings, with the deleted player in them", async () => {
  const competition = await createStartedCompetition(backend, 2);
  const [winner, loser] = competition.entrants;
  await playRound(competition, 1, [[winner, loser]]);

  await deleteAccount(winner);

  const [{ user, points }] = await listStandings(loser, competition.path);
  assert.deepEqual([user.displayName, points], ['Deleted player', 3]);
});

test('erases the reason of a dispute', async () => {
  const { guests, path } = await createSavedSession(backend);
  await requireSuccess(guests[0].post(`${path}/results/dispute`, { revision: 1, reason: 'Dispute marker' }));

  await deleteAccount(guests[0]);

  assert.deepEqual(await listTablesContaining(backend, ['Dispute marker']), []);
});

test('removes the store', async () => {
  const { owner, member, store } = await createSafetyScene(backend);

  await deleteAccount(owner);

  assert.equal((await member.get(`/stores/${store.id}`)).status, 404);
});

for (const targetKind of ['event', 'session']) {
  test(`cancels a future ${targetKind} with notice`, async () => {
    const scene = await createSafetyScene(backend);

    await deleteAccount(scene.owner);

    assert.equal((await scene.member.get(`/${targetKind}s/${scene[targetKind].id}`)).body.status, 'cancelled');
    assert.ok((await listNotificationKinds(backend, scene.member)).includes(`${targetKind}Cancelled`));
  });
}

test('shows only the area of a private place to those who were going', async () => {
  const { owner, member, session } = await createSafetyScene(backend);

  await deleteAccount(owner);

  const { address, isApproximate } = (await member.get(`/sessions/${session.id}`)).body;
  assert.deepEqual({ address, isApproximate }, { address: null, isApproximate: true });
});

test('gives a freed seat to the waitlist', async () => {
  const { guests, path } = await createSessionWithGuests(backend, { guestCount: 1, maxSeats: 2 });
  const waitlisted = await createPlayer(backend);
  await requireSuccess(waitlisted.post(`${path}/waitlist`));

  await deleteAccount(guests[0]);

  assert.equal((await waitlisted.get(path)).body.viewerRsvp, 'going');
});

test('passes a group to its longest-standing member', async () => {
  const { owner, member, group } = await createSafetyScene(backend);

  await deleteAccount(owner);

  assert.equal((await member.get(`/groups/${group.id}`)).body.viewerRole, 'organiser');
});

test('keeps a direct conversation readable, without the content of the deleted user', async () => {
  const { owner, member, conversation } = await createSafetyScene(backend);

  await deleteAccount(owner);

  const { items } = await getHistory(await connectSocket(backend, member), conversation);
  assert.deepEqual(
    items.map((message) => message.isRemoved),
    [true, true],
  );
});

test('ends the sign-in of every device', async () => {
  const player = await createPlayer(backend);
  const otherDevice = await signInAs(backend, player.email);
  const disconnection = waitForEvent(await connectSocket(backend, otherDevice), 'disconnect');

  await deleteAccount(player);

  const refresh = await createHttpClient(backend).post('/auth/refresh', otherDevice.tokens);
  const statuses = [(await otherDevice.get('/me')).status, refresh.status];
  assert.deepEqual([await disconnection, statuses], ['io server disconnect', [401, 401]]);
});

test('lets the email sign up afresh', async () => {
  const player = await createPlayer(backend);
  await deleteAccount(player);

  const newAccount = await signInAs(backend, player.email);

  assert.notEqual(newAccount.id, player.id);
  assert.equal((await newAccount.get('/me')).body.error, 'profile_required');
});

test('deletes an account that has no profile', async () => {
  const account = await createAccount(backend);

  await deleteAccount(account);

  assert.deepEqual(await listTablesContaining(backend, [account.email]), []);
});

test('changes nothing when the last step fails', async (context) => {
  const { owner, member, session } = await createSafetyScene(backend);
  await backend.database.execute(sql`CREATE TABLE account_references (account_id uuid REFERENCES accounts)`);
  context.after(() => backend.database.execute(sql`DROP TABLE account_references`));
  await backend.database.execute(sql`INSERT INTO account_references VALUES (${owner.id})`);

  const { status } = await owner.delete('/me');

  const { body } = await member.get(`/sessions/${session.id}`);
  assert.deepEqual([status, body.status, body.host.displayName], [500, 'scheduled', owner.profile.displayName]);
});
