import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScheduledJobs } from '../../jobs/runScheduledJobs.js';
import { createPlayer, listNotificationKinds } from '../support/players.js';
import { createRunningSession, createSavedSession, markUserDeleted } from '../support/results.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const confirmResults = (player, path) => player.post(`${path}/results/confirm`, { revision: 1 });
const getStatus = async (player, path) => (await player.get(path)).body.status;

async function countNotifications(player, expectedKind) {
  return (await listNotificationKinds(backend, player)).filter((kind) => kind === expectedKind).length;
}

test('becomes final before its end when everyone confirms', async () => {
  const { guests, path } = await createSavedSession(backend, ['win', 'loss', 'draw']);
  await confirmResults(guests[0], path);

  assert.equal((await confirmResults(guests[1], path)).body.status, 'final');
});

test('waits for a no-show to confirm', async () => {
  const { guests, path } = await createSavedSession(backend, ['win', 'loss', 'noShow']);

  assert.equal((await confirmResults(guests[0], path)).body.status, 'scheduled');
});

test('does not wait for a deleted account', async () => {
  const { guests, path } = await createSavedSession(backend, ['win', 'loss', 'loss']);
  await markUserDeleted(backend, guests[1]);

  assert.equal((await confirmResults(guests[0], path)).body.status, 'final');
});

test('becomes final when the last outstanding account is deleted', async () => {
  const { host, guests, path } = await createSavedSession(backend);
  await markUserDeleted(backend, guests[0]);

  await backend.advanceClock(MINUTE_MS);

  assert.equal(await getStatus(host, path), 'final');
});

test('is finalised by exactly one of two simultaneous last confirmations', async () => {
  const { guests, path } = await createSavedSession(backend, ['win', 'loss', 'loss']);

  const responses = await Promise.all(guests.map((guest) => confirmResults(guest, path)));

  assert.deepEqual(responses.map((response) => response.body.status).sort(), ['final', 'scheduled']);
});

test('accepts a repeat of the confirmation that made it final', async () => {
  const { guests, path } = await createSavedSession(backend);
  await confirmResults(guests[0], path);

  assert.equal((await confirmResults(guests[0], path)).status, 200);
});

test('refuses a confirmation from someone who was not going', async () => {
  const { path } = await createSavedSession(backend);

  assert.equal((await confirmResults(await createPlayer(backend), path)).body.error, 'attendees_only');
});

test('refuses a confirmation before results are saved', async () => {
  const { guests, path } = await createRunningSession(backend);

  assert.equal((await confirmResults(guests[0], path)).body.error, 'results_not_saved');
});

test('becomes final at 48 hours and not a minute earlier', async () => {
  const { host, path } = await createSavedSession(backend);

  await backend.advanceClock(48 * HOUR_MS - MINUTE_MS);
  assert.equal(await getStatus(host, path), 'awaitingResults');
  await backend.advanceClock(MINUTE_MS);
  assert.equal(await getStatus(host, path), 'final');
});

test('never becomes final without saved results', async () => {
  const { host, path } = await createRunningSession(backend);

  await backend.advanceClock(60 * DAY_MS);

  assert.equal(await getStatus(host, path), 'awaitingResults');
});

test('tells the host once that results are due when jobs run concurrently', async () => {
  const { host } = await createRunningSession(backend);
  backend.clock.advance(2 * HOUR_MS);

  await Promise.all([runScheduledJobs(backend.context), runScheduledJobs(backend.context)]);

  assert.equal(await countNotifications(host, 'resultsDue'), 1);
});

test('tells the attendees that results are final', async () => {
  const { guests } = await createSavedSession(backend);

  await backend.advanceClock(48 * HOUR_MS);

  assert.equal(await countNotifications(guests[0], 'resultFinal'), 1);
});
