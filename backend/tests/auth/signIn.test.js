import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { mock, test } from 'node:test';
import sql from 'sql-template-tag';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';
import { createPlayer, generateHandle } from '../support/players.js';
import { MINUTE_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();
const client = createHttpClient(backend);

const generateEmail = () => `${generateHandle()}@example.com`;
const verifyCode = (email, code) => client.post('/auth/verify', { email, code });

async function requestCode(email = generateEmail()) {
  await requireSuccess(client.post('/auth/request-code', { email }));
  const [code] = backend.inbox.listMails(email)[0].text.match(/\d{6}/);
  return { email, code };
}

/** Resolves to the last response. */
async function submitWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  let response;
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    response = await verifyCode(email, wrongCode);
  }
  return response;
}

test('signs in a new email with no user yet', async () => {
  const { email, code } = await requestCode();

  const { body } = await verifyCode(email, code);

  assert.deepEqual(Object.keys(body), ['accessToken', 'refreshToken', 'accountId', 'user']);
  assert.equal(body.user, null);
});

test('trims the email and ignores its case', async () => {
  const player = await createPlayer(backend);
  const { code } = await requestCode(player.email);

  const { body } = await verifyCode(` ${player.email.toUpperCase()} `, code);

  assert.equal(body.user.id, player.id);
});

test('gives known and unknown emails the same reply', async () => {
  const player = await createPlayer(backend);

  const known = await client.post('/auth/request-code', { email: player.email });
  const unknown = await client.post('/auth/request-code', { email: generateEmail() });

  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('refuses an email with a header in it', async () => {
  const response = await client.post('/auth/request-code', { email: 'a@example.com\r\nBcc: b@example.com' });

  assert.equal(response.status, 400);
});

test('keeps the leading zeros of a code', async (testContext) => {
  mock.method(crypto, 'randomInt', () => 42);
  syncBuiltinESMExports();
  testContext.after(() => {
    mock.restoreAll();
    syncBuiltinESMExports();
  });

  const { email } = await requestCode();

  assert.equal((await verifyCode(email, '000042')).status, 200);
});

test('accepts a code once', async () => {
  const { email, code } = await requestCode();

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 400]);
});

test('stores neither the code nor the email', async () => {
  const { email, code } = await requestCode();

  const rows = await backend.database.queryRows(sql`SELECT email_hash, code_hash FROM sign_in_codes`);

  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${code}|${email}`));
});

test('cancels a code when a newer one is sent', async () => {
  const { email, code } = await requestCode();
  await requestCode(email);

  assert.equal((await verifyCode(email, code)).body.error, 'wrong_code');
});

test('refuses a code after 10 minutes', async () => {
  const { email, code } = await requestCode();
  backend.clock.advance(10 * MINUTE_MS);

  assert.equal((await verifyCode(email, code)).body.error, 'code_expired');
});

test('accepts the right code after four wrong ones', async () => {
  const signIn = await requestCode();
  await submitWrongCodes(signIn, 4);

  assert.equal((await verifyCode(signIn.email, signIn.code)).status, 200);
});

test('answers the fifth wrong code with 429', async () => {
  const response = await submitWrongCodes(await requestCode(), 5);

  assert.deepEqual([response.status, response.body.error], [429, 'sign_in_locked']);
});

test('keeps the failure count across a resend', async () => {
  const signIn = await requestCode();
  await submitWrongCodes(signIn, 4);

  const response = await submitWrongCodes(await requestCode(signIn.email), 1);

  assert.equal(response.body.error, 'sign_in_locked');
});

test('refuses the right code during the lock', async () => {
  const signIn = await requestCode();
  await submitWrongCodes(signIn, 5);

  assert.equal((await verifyCode(signIn.email, signIn.code)).body.error, 'sign_in_locked');
});

test('sends no code during the lock', async () => {
  const signIn = await requestCode();
  await submitWrongCodes(signIn, 5);
  backend.clock.advance(14 * MINUTE_MS);

  const response = await client.post('/auth/request-code', { email: signIn.email });

  assert.equal(response.body.error, 'sign_in_locked');
});

test('states the remaining time of the lock', async () => {
  const signIn = await requestCode();
  await submitWrongCodes(signIn, 5);
  backend.clock.advance(14 * MINUTE_MS);

  const response = await client.post('/auth/request-code', { email: signIn.email });

  assert.equal(response.body.message, 'Too many wrong codes. Try again in 1 minute.');
});

test('lifts the lock after 15 minutes', async () => {
  const signIn = await requestCode();
  await submitWrongCodes(signIn, 5);
  backend.clock.advance(15 * MINUTE_MS);

  const { email, code } = await requestCode(signIn.email);

  assert.equal((await verifyCode(email, code)).status, 200);
});

test('keeps an existing sign-in during the lock', async () => {
  const player = await createPlayer(backend);
  await submitWrongCodes(await requestCode(player.email), 5);

  assert.equal((await player.get('/me')).status, 200);
});

test('answers an SMTP failure with a retry message', async (testContext) => {
  testContext.mock.method(backend.context.mailer, 'sendMail', () => Promise.reject(new Error('SMTP timeout')));

  const { status, body } = await client.post('/auth/request-code', { email: generateEmail() });

  assert.deepEqual([status, body.message], [503, 'We couldn’t send the email. Try again in a moment.']);
});

test('refuses a sixth code for one email in 15 minutes', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

  const { status, body } = await client.post('/auth/request-code', { email });

  assert.deepEqual([status, body.message], [429, 'The limit is 5 codes in 15 minutes. Try again later.']);
});
