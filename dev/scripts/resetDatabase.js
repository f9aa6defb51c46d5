import { dropDatabase, getDevDatabaseUrl } from '../backend/databases.js';
import { prepareDevDatabase } from '../backend/prepareDevDatabase.js';

try {
  const databaseUrl = getDevDatabaseUrl();
  await dropDatabase(databaseUrl);
  await prepareDevDatabase(databaseUrl);
  console.log('The dev database is ready.');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
