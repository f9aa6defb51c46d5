import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayer, insertBlock, listNotificationKinds } from '../support/players.js';
import { buildResults, createRunningSession, createSavedSession, markUserDeleted } from '../support/results.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

for (const outcomes of [
  ['win', 'win'],
  ['loss', 'loss'],
  ['draw', 'unranked'],
]) {
  test(`saves the mix ${outcomes.join(' and ')}`, async () => {
    const { host, path, players } = await createRunningSession(backend);

    const { body } = await host.put(`${path}/results`, buildResults(players, outcomes));

    assert.deepEqual(
      body.attendees.map((attendee) => attendee.result),
      outcomes,
    );
  });
}

test('confirms the host and leaves the guests outstanding', async () => {
  const { host, path } = await createSavedSession(backend);

  const { body } = await host.get(path);

  assert.deepEqual(
    body.attendees.map(({ confirmed, isOutstanding }) => ({ confirmed, isOutstanding })),
    [
      { confirmed: true, isOutstanding: false },
      { confirmed: false, isOutstanding: true },
    ],
  );
});

test('asks the guests to confirm', async () => {
  const { guests } = await createSavedSession(backend);

  assert.deepEqual(await listNotificationKinds(backend, guests[0]), ['resultConfirm']);
});

const INVALID_RESULTS = {
  'a no-show with a result': ([host, guest]) => [host, { ...guest, attended: false }],
  'an attendee without a result': ([host, guest]) => [host, { ...guest, result: null }],
  'a missing attendee': ([host]) => [host],
  'an attendee marked twice': ([host]) => [host, host],
  'a player who was not going': (results) => [...results, { ...results[0], userId: crypto.randomUUID() }],
};

for (const [description, corruptResults] of Object.entries(INVALID_RESULTS)) {
  test(`refuses ${description}`, async () => {
    const { host, path, players } = await createRunningSession(backend);
    const results = corruptResults(buildResults(players, ['win', 'loss']).results);

    assert.equal((await host.put(`${path}/results`, { results })).status, 400);
  });
}

test('refuses results before the start', async () => {
  const { host, path } = await createSessionWithGuests(backend);

  const { body } = await host.put(`${path}/results`, buildResults([host], ['win']));

  assert.equal(body.error, 'session_not_started');
});

test('refuses results for a cancelled session', async () => {
  const { host, path, players } = await createRunningSession(backend);
  await host.post(`${path}/cancel`);

  const { body } = await host.put(`${path}/results`, buildResults(players, ['win', 'loss']));

  assert.equal(body.error, 'session_cancelled');
});

test('refuses results from a guest', async () => {
  const { guests, path, players } = await createRunningSession(backend);

  assert.equal((await guests[0].put(`${path}/results`, buildResults(players, ['loss', 'win']))).status, 403);
});

test('locks the results, editing and cancelling once saved', async () => {
  const { host, path, players } = await createSavedSession(backend);

  const responses = [
    await host.put(`${path}/results`, buildResults(players, ['loss', 'win'])),
    await host.patch(path, { gameName: 'Chess' }),
    await host.post(`${path}/cancel`),
  ];

  assert.deepEqual(
    responses.map((response) => response.body.error),
    ['results_saved', 'results_saved', 'results_saved'],
  );
});

test('lists a blocked attendee for the host to mark', async () => {
  const { host, guests, path } = await createRunningSession(backend);
  await insertBlock(backend, guests[0], host);

  const { body } = await host.get(path);

  assert.equal(body.attendees[1].user.id, guests[0].id);
});

test('names a deleted attendee "Deleted player"', async () => {
  const { host, guests, path } = await createSavedSession(backend);
  await markUserDeleted(backend, guests[0]);

  const { body } = await host.get(path);

  assert.equal(body.attendees[1].user.displayName, 'Deleted player');
});

test('answers "Not available" to a stranger who confirms a private session', async () => {
  const { host, path } = await createRunningSession(backend, { guestCount: 0, visibility: 'private' });
  await host.put(`${path}/results`, buildResults([host], ['win']));
  const stranger = await createPlayer(backend);

  assert.equal((await stranger.post(`${path}/results/confirm`, { revision: 1 })).status, 404);
});
