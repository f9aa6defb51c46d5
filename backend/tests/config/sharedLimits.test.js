import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startDevBackend } from '../../../dev/backend/startDevBackend.js';
import { createHttpClient } from '../support/httpClient.js';
import { fileReport } from '../support/moderation.js';
import { createPlayers } from '../support/players.js';
import { startTestBackend } from '../support/startTestBackend.js';

const RATE_LIMITS = 'codesPerAddress=1,contacts=1,exports=1';

// The two backends share nothing but the database.
const directBackend = await startTestBackend({ environment: { RATE_LIMITS } });
const proxiedBackend = await startDevBackend({
  environment: { DATABASE_URL: directBackend.databaseUrl, PORT: '0', RATE_LIMITS, TRUSTED_PROXY_COUNT: '1' },
});

after(async () => {
  await proxiedBackend.close();
  await directBackend.close();
});

/** Requests one code with each `X-Forwarded-For` value, and resolves to the statuses. */
async function requestCodes(backend, forwardedForValues) {
  const statuses = [];
  for (const forwardedFor of forwardedForValues) {
    const response = await fetch(`${backend.url}/auth/request-code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
      body: JSON.stringify({ email: `${randomUUID()}@example.com` }),
    });
    statuses.push(response.status);
  }
  return statuses;
}

test('counts a report on one backend against the limit on another', async () => {
  const [reporter, reported] = await createPlayers(directBackend, 2);
  await fileReport(reporter, 'user', reported.id);

  const client = createHttpClient(proxiedBackend, reporter.getAccessToken);
  const { body } = await client.post('/reports', { targetKind: 'user', targetId: reported.id, reason: 'Again' });

  assert.match(body.message, /friend requests, new chats and reports a day/);
});

test('limits exports per user', async () => {
  const [player] = await createPlayers(directBackend, 1);
  await player.get('/me/export');

  assert.equal((await player.get('/me/export')).status, 429);
});

test('ignores X-Forwarded-For when no proxy is configured', async () => {
  assert.deepEqual(await requestCodes(directBackend, ['192.0.2.1', '192.0.2.2']), [204, 429]);
});

test('counts each client behind the proxy separately', async () => {
  assert.deepEqual(await requestCodes(proxiedBackend, ['192.0.2.3', '192.0.2.4', '192.0.2.3']), [204, 204, 429]);
});

test('ignores addresses that a client prepends to X-Forwarded-For', async () => {
  assert.deepEqual(await requestCodes(proxiedBackend, ['192.0.2.5, 192.0.2.7', '192.0.2.6, 192.0.2.7']), [204, 429]);
});
