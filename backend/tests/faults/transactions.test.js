import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createDatabase, runInTransaction } from '../../adapters/database.js';
import { useDeployment } from '../support/faults.js';

const ADMIN_SHUTDOWN = '57P01';

const { database, databaseUrl } = await useDeployment();

function terminateOwnConnection(transaction) {
  return transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`);
}

test('throws the original error when the rollback fails too', async () => {
  await assert.rejects(runInTransaction(database, terminateOwnConnection), { code: ADMIN_SHUTDOWN });
});

test('does not reuse a connection that ended during a transaction', async () => {
  await assert.rejects(runInTransaction(database, terminateOwnConnection));

  assert.deepEqual(await database.queryRow(sql`SELECT 1 AS value`), { value: 1 });
});

test('ends a statement that exceeds queryTimeoutMs', async (testContext) => {
  const limitedDatabase = createDatabase({ databaseUrl, logger: database.logger, queryTimeoutMs: 50 });
  testContext.after(() => limitedDatabase.close());

  await assert.rejects(limitedDatabase.execute(sql`SELECT pg_sleep(60)`), /timeout/);
});
