import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHttpClient } from '../support/httpClient.js';
import { buildProfile, createAccount, createPlayer } from '../support/players.js';
import { DAY_MS, MINUTE_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();
const client = createHttpClient(backend);

const refreshTokens = ({ refreshToken }) => client.post('/auth/refresh', { refreshToken });
const getProfile = ({ accessToken }) => createHttpClient(backend, () => accessToken).get('/me');

test('refuses a call without a token', async () => {
  const { status, body } = await client.get('/me');

  assert.deepEqual([status, body.error], [401, 'unauthenticated']);
});

test('requires a profile before other calls', async () => {
  const account = await createAccount(backend);

  assert.equal((await account.get('/me')).body.error, 'profile_required');
});

test('expires an access token after 15 minutes', async () => {
  const { tokens } = await createPlayer(backend);
  backend.clock.advance(15 * MINUTE_MS);

  assert.equal((await getProfile(tokens)).body.error, 'token_expired');
});

test('gives a working access token for a refresh token of 89 days', async () => {
  const { tokens } = await createPlayer(backend);
  backend.clock.advance(89 * DAY_MS);

  const { body } = await refreshTokens(tokens);

  assert.equal((await getProfile(body)).status, 200);
});

test('refreshes the token of an account without a profile', async () => {
  const { tokens } = await createAccount(backend);
  backend.clock.advance(15 * MINUTE_MS);

  const { body } = await refreshTokens(tokens);
  const response = await createHttpClient(backend, () => body.accessToken).post('/me', buildProfile());

  assert.equal(response.status, 201);
});

test('expires a refresh token after 90 days', async () => {
  const { tokens } = await createPlayer(backend);
  backend.clock.advance(90 * DAY_MS);

  assert.equal((await refreshTokens(tokens)).status, 401);
});

test('accepts the previous refresh token after lost responses', async () => {
  const { tokens } = await createPlayer(backend);
  await refreshTokens(tokens);
  await refreshTokens(tokens);

  assert.equal((await refreshTokens(tokens)).status, 200);
});

test('refuses a refresh token older than the previous one', async () => {
  const { tokens } = await createPlayer(backend);
  const { body: newerTokens } = await refreshTokens(tokens);
  await refreshTokens(newerTokens);

  assert.equal((await refreshTokens(tokens)).status, 401);
});

test('revokes both tokens on sign-out', async () => {
  const { tokens } = await createPlayer(backend);

  await client.post('/auth/sign-out', { refreshToken: tokens.refreshToken });

  assert.equal((await refreshTokens(tokens)).status, 401);
  assert.equal((await getProfile(tokens)).status, 401);
});
