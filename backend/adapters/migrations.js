import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import sql from 'sql-template-tag';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const UNDEFINED_TABLE = '42P01';

export async function applyMigrations(databaseUrl) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}

async function listAppliedMigrations(database) {
  try {
    const rows = await database.queryRows(sql`SELECT name FROM migrations`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return [];
    }
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    throw new Error(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`, { cause: error });
  }
}

/** Accepts a database that is ahead of this release, so that old processes can restart during an upgrade. */
export async function assertMigrationsApplied(database) {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const missingName = fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .find((name) => !appliedNames.includes(name));
  if (missingName) {
    throw new Error(`The database at DATABASE_URL lacks migration ${missingName}. Run "npm run migrate".`);
  }
}
