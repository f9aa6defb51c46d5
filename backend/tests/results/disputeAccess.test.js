import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../support/httpClient.js';
import { insertBlock } from '../support/players.js';
import { buildResults, createSavedSession } from '../support/results.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const DISPUTE = { revision: 1, reason: 'I won the tie-break' };

test('lets the host correct their own mistake by disputing', async () => {
  const { host, players, path } = await createSavedSession(backend);
  await requireSuccess(host.post(`${path}/results/dispute`, DISPUTE));

  const { body } = await host.put(`${path}/results`, buildResults(players, ['loss', 'win']));

  assert.deepEqual([body.resultsRevision, body.isDisputed], [2, false]);
});

test('refuses a dispute of a stale revision', async () => {
  const { host, guests, players, path } = await createSavedSession(backend);
  await requireSuccess(host.post(`${path}/results/dispute`, DISPUTE));
  await requireSuccess(host.put(`${path}/results`, buildResults(players, ['loss', 'win'])));

  assert.equal((await guests[0].post(`${path}/results/dispute`, DISPUTE)).body.error, 'stale_revision');
});

test('withholds the reason of a dispute across a block', async () => {
  const { guests, path } = await createSavedSession(backend, ['win', 'loss', 'loss']);
  await requireSuccess(guests[0].post(`${path}/results/dispute`, DISPUTE));
  await insertBlock(backend, guests[1], guests[0]);

  assert.equal((await guests[1].get(path)).body.disputes[0].reason, null);
});
