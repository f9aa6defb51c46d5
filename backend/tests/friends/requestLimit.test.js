import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../support/httpClient.js';
import { createPlayers } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend({ environment: { RATE_LIMITS: 'contacts=1' } });

test('limits friend requests per user', async () => {
  const [requester, firstAddressee, secondAddressee] = await createPlayers(backend, 3);
  await requireSuccess(requester.post(`/friends/${firstAddressee.id}/request`));

  assert.equal((await requester.post(`/friends/${secondAddressee.id}/request`)).status, 429);
});
