import sql from 'sql-template-tag';
import { prepareDatabase } from '../../backend/scripts/prepareDatabase.js';
import { seedScene } from '../seed/index.js';
import { createDatabaseIfMissing } from './databases.js';
import { startDevBackend } from './startDevBackend.js';

/** Creates, migrates and seeds the database, skipping each step that is already done. */
export async function prepareDevDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  console.log('Preparing the database. The first run loads the place data, which takes up to a minute.');
  await prepareDatabase(databaseUrl);

  const backend = await startDevBackend({ environment: { DATABASE_URL: databaseUrl, PORT: '0' } });
  try {
    if (!(await backend.context.database.queryRow(sql`SELECT id FROM users LIMIT 1`))) {
      console.log('Adding demo data.');
      await seedScene(backend.context);
    }
  } finally {
    await backend.close();
  }
}
