import dotenv from 'dotenv';
import { prepareDatabase } from './prepareDatabase.js';

dotenv.config({ quiet: true });

try {
  if (!process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is not set');
  }
  await prepareDatabase(process.env.DATABASE_URL);
  console.log('The database is up to date.');
} catch (error) {
  console.error(`Migration failed: ${error.message || error.code}`);
  process.exitCode = 1;
}
