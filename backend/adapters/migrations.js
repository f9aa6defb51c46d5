import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export async function applyMigrations(databaseUrl) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
