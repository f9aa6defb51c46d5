import pg from 'pg';
import { prepareDatabase } from '../../backend/scripts/prepareDatabase.js';
import { seedDemoData } from '../seed/index.js';
import { createDatabaseIfMissing } from './databases.js';

async function hasUsers(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client.query('SELECT FROM users LIMIT 1');
  await client.end();
  return rowCount > 0;
}

/** Creates, migrates and seeds the database, skipping each step that is already done. */
export async function prepareDevDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  console.log('Preparing the database. The first run loads the place data.');
  await prepareDatabase(databaseUrl);
  if (!(await hasUsers(databaseUrl))) {
    console.log('Adding demo data.');
    await seedDemoData(databaseUrl);
  }
}
