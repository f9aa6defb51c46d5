import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/backend/databases.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { useDeployment } from '../support/faults.js';

const deployment = await useDeployment();

test('exits with the cause when the database is unreachable', async (testContext) => {
  const proxy = await startDatabaseProxy(testContext, deployment.databaseUrl);
  proxy.close();

  await assert.rejects(
    deployment.startServer({ databaseUrl: proxy.databaseUrl }),
    /code 1: Cannot use the database at DATABASE_URL: connect ECONNREFUSED/,
  );
});

test('exits with the command to run when the database is not migrated', async (testContext) => {
  const databaseUrl = await createTemporaryDatabase();
  testContext.after(() => dropDatabase(databaseUrl));

  await assert.rejects(deployment.startServer({ databaseUrl }), /code 1: .* 0001_foundation\. Run "npm run migrate"/);
});
