import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { runInTransaction } from '../../adapters/database.js';
import { applyBlock } from '../../services/blocks.js';
import { waitUntil } from '../support/faults.js';
import { createPlayer } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

async function hasQueryWaitingForLock() {
  const rowCount = await backend.database.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rowCount > 0;
}

test('refuses a join that waited for the row lock of a block', async () => {
  const { host, path } = await createSessionWithGuests(backend);
  const player = await createPlayer(backend);
  let responsePromise;

  await runInTransaction(backend.database, async (transaction) => {
    await applyBlock(backend.context, transaction, { blockerId: host.id, blockedId: player.id });
    responsePromise = player.post(`${path}/join`);
    await waitUntil(hasQueryWaitingForLock);
  });

  assert.equal((await responsePromise).status, 404);
});
