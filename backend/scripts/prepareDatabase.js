import { applyMigrations } from '../adapters/migrations.js';

/** Brings the database at `databaseUrl` up to date. Safe to repeat. */
export async function prepareDatabase(databaseUrl) {
  await applyMigrations(databaseUrl);
}
