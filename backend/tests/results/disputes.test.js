import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayer, listNotificationKinds } from '../support/players.js';
import { buildResults, createRunningSession, createSavedSession } from '../support/results.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const DISPUTE = { revision: 1, reason: 'I won the tie-break' };

async function createDisputedSession() {
  const setup = await createSavedSession(backend, ['win', 'loss', 'loss']);
  await setup.guests[0].post(`${setup.path}/results/dispute`, DISPUTE);
  return setup;
}

function saveCorrection({ host, path, players }) {
  return host.put(`${path}/results`, buildResults(players, ['loss', 'win', 'loss']));
}

async function listPendingActions(player) {
  return (await player.get('/me/pending-results')).body.items.map((item) => item.action);
}

test('refuses a dispute without a reason', async () => {
  const { guests, path } = await createSavedSession(backend);

  assert.equal((await guests[0].post(`${path}/results/dispute`, { revision: 1, reason: ' ' })).status, 400);
});

test('reopens editing and shows the host the reason', async () => {
  const { host, path } = await createDisputedSession();

  const { body } = await host.get(path);

  assert.equal(body.canRecordResults, true);
  assert.equal(body.disputes[0].reason, DISPUTE.reason);
});

test('notifies the host of a dispute', async () => {
  const { host } = await createDisputedSession();

  assert.equal((await listNotificationKinds(backend, host)).at(-1), 'resultDisputed');
});

test('keeps the reason from people who were not going', async () => {
  const { path } = await createDisputedSession();
  const stranger = await createPlayer(backend);

  assert.deepEqual((await stranger.get(path)).body.disputes, []);
});

test('moves the deadline to 95 hours after a dispute at 47 hours', async () => {
  const { host, guests, path } = await createSavedSession(backend);
  await backend.advanceClock(47 * HOUR_MS);
  await guests[0].post(`${path}/results/dispute`, DISPUTE);

  await backend.advanceClock(48 * HOUR_MS - MINUTE_MS);
  assert.equal((await host.get(path)).body.status, 'awaitingResults');
  await backend.advanceClock(MINUTE_MS);
  assert.equal((await host.get(path)).body.status, 'final');
});

test('labels final results as disputed when the host ignored the dispute', async () => {
  const { host, path } = await createDisputedSession();

  await backend.advanceClock(48 * HOUR_MS);

  const { status, isDisputed } = (await host.get(path)).body;
  assert.deepEqual({ status, isDisputed }, { status: 'final', isDisputed: true });
});

test('refuses a second dispute of one revision', async () => {
  const { guests, path } = await createDisputedSession();

  assert.equal((await guests[0].post(`${path}/results/dispute`, DISPUTE)).body.error, 'already_disputed');
});

test('accepts a dispute of the next revision', async () => {
  const setup = await createDisputedSession();
  await saveCorrection(setup);

  const response = await setup.guests[0].post(`${setup.path}/results/dispute`, { ...DISPUTE, revision: 2 });

  assert.equal(response.status, 200);
});

test('refuses a dispute after the deadline even before the job runs', async () => {
  const { guests, path } = await createSavedSession(backend);
  backend.clock.advance(48 * HOUR_MS);

  assert.equal((await guests[0].post(`${path}/results/dispute`, DISPUTE)).body.error, 'results_final');
});

test('withdraws a dispute when its author confirms', async () => {
  const { guests, path } = await createDisputedSession();

  assert.equal((await guests[0].post(`${path}/results/confirm`, { revision: 1 })).body.isDisputed, false);
});

test('clears the confirmations when the host saves again', async () => {
  const setup = await createDisputedSession();
  await setup.guests[1].post(`${setup.path}/results/confirm`, { revision: 1 });

  const { body } = await saveCorrection(setup);

  assert.deepEqual(
    body.attendees.map((attendee) => attendee.confirmed),
    [true, false, false],
  );
});

test('restarts the 48 hours when the host saves again', async () => {
  const setup = await createDisputedSession();
  await backend.advanceClock(DAY_MS);
  await saveCorrection(setup);

  await backend.advanceClock(47 * HOUR_MS);

  assert.equal((await setup.host.get(setup.path)).body.status, 'awaitingResults');
});

test('refuses a confirmation of a stale revision', async () => {
  const setup = await createDisputedSession();
  await saveCorrection(setup);

  const { body } = await setup.guests[1].post(`${setup.path}/results/confirm`, { revision: 1 });

  assert.equal(body.error, 'stale_revision');
});

test('prompts only the host while results are unsaved', async () => {
  const { players } = await createRunningSession(backend);

  assert.deepEqual(await Promise.all(players.map(listPendingActions)), [['record'], []]);
});

test('stops prompting the host two weeks after the end', async () => {
  const { host } = await createRunningSession(backend);

  await backend.advanceClock(15 * DAY_MS);

  assert.deepEqual(await listPendingActions(host), []);
});

test('prompts a guest with their own result once saved', async () => {
  const { guests } = await createSavedSession(backend);

  const [{ action, viewerResult }] = (await guests[0].get('/me/pending-results')).body.items;

  assert.deepEqual({ action, viewerResult }, { action: 'confirm', viewerResult: 'loss' });
});

test('prompts the host and the undecided guest after a dispute', async () => {
  const { players } = await createDisputedSession();

  assert.deepEqual(await Promise.all(players.map(listPendingActions)), [['record'], [], ['confirm']]);
});
