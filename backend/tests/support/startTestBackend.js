import { createTemporaryDatabase, dropDatabase } from '../../../dev/backend/databases.js';
import { startDevBackend } from '../../../dev/backend/startDevBackend.js';
import { createLogger } from '../../adapters/logger.js';
import { applyMigrations } from '../../adapters/migrations.js';
import { insertTestPlaces } from './places.js';

/** Starts the dev backend on a free port and a temporary database. `close` drops the database. */
export async function startTestBackend({ environment, ...options } = {}) {
  const databaseUrl = await createTemporaryDatabase();
  await applyMigrations(databaseUrl);
  const backend = await startDevBackend({
    environment: { DATABASE_URL: databaseUrl, PORT: '0', ...environment },
    // Dropping the database ends connections that are still closing, which would log warnings.
    logger: createLogger({ level: 'error' }),
    ...options,
  });
  await insertTestPlaces(backend.context.database);

  return {
    ...backend,
    databaseUrl,
    database: backend.context.database,
    async close() {
      await backend.close();
      await dropDatabase(databaseUrl);
    },
  };
}
