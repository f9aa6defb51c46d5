import { once } from 'node:events';
import dotenv from 'dotenv';
import { createDatabase } from './adapters/database.js';
import { createLogger } from './adapters/logger.js';
import { assertMigrationsApplied } from './adapters/migrations.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createSocketPushGateway } from './adapters/socketPushGateway.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfig } from './config/readConfig.js';
import { createBackend } from './createBackend.js';

const QUERY_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function stopServer({ backend, database, logger }) {
  logger.info('Backend stopping');
  setTimeout(() => {
    logger.error(`Work was still in progress after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await backend.close();
  await database.close();
  process.exit(0);
}

async function startServer() {
  const config = readConfig(process.env);
  const logger = createLogger();
  const database = createDatabase({ databaseUrl: config.databaseUrl, logger, queryTimeoutMs: QUERY_TIMEOUT_MS });
  await assertMigrationsApplied(database);
  const backend = createBackend({
    config,
    database,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    createPushGateway: createSocketPushGateway,
  });

  const port = await backend.listen();
  backend.startJobs();
  Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(() =>
    stopServer({ backend, database, logger }),
  );
  logger.info({ host: config.host, port }, 'Backend listening');
}

dotenv.config({ quiet: true });

try {
  await startServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
