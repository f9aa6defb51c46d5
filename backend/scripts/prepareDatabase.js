import { createDatabase } from '../adapters/database.js';
import { createLogger } from '../adapters/logger.js';
import { applyMigrations } from '../adapters/migrations.js';
import { loadPlaces } from '../services/places/loadPlaces.js';

/** Applies the migrations to the database at `databaseUrl` and loads the place data. Safe to repeat. */
export async function prepareDatabase(databaseUrl) {
  await applyMigrations(databaseUrl);
  const database = createDatabase({ databaseUrl, logger: createLogger() });
  try {
    await loadPlaces(database);
  } finally {
    await database.close();
  }
}
