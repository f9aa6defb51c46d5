import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHttpClient } from '../support/httpClient.js';
import { createPlayer } from '../support/players.js';
import { buildSession, hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend({
  environment: { RATE_LIMITS: 'creations=1,uploads=1,dailyCodesPerEmail=1,codesPerAddress=2' },
});

test('answers the health check without a token', async () => {
  assert.equal((await createHttpClient(backend).get('/health')).status, 200);
});

test('answers a JSON body over 100 KB with 413', async () => {
  const player = await createPlayer(backend);

  const { status, body } = await player.patch('/me', { bio: 'a'.repeat(110_000) });

  assert.deepEqual([status, body.message], [413, 'That is more than the 100 KB limit']);
});

test('answers a missing body with 400', async () => {
  const player = await createPlayer(backend);

  assert.equal((await player.post('/sessions')).status, 400);
});

test('limits creations per user', async () => {
  const player = await createPlayer(backend);
  await hostSession(player);

  const { status, body } = await player.post('/sessions', buildSession());

  assert.deepEqual([status, body.error], [429, 'rate_limited']);
});

test('limits uploads per user', async () => {
  const player = await createPlayer(backend);
  await player.upload('/media', 'first');

  assert.match((await player.upload('/media', 'second')).body.message, /uploads an hour/);
});

test('limits codes per email and day, then per network', async () => {
  const requestCode = (email) => createHttpClient(backend).post('/auth/request-code', { email });
  await requestCode('first@example.com');

  assert.match((await requestCode('first@example.com')).body.message, /codes a day/);
  assert.match((await requestCode('second@example.com')).body.message, /from this network an hour/);
});
