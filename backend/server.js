import dotenv from 'dotenv';
import { createDatabase } from './adapters/database.js';
import { createLogger } from './adapters/logger.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createSocketPushGateway } from './adapters/socketPushGateway.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfig } from './config/readConfig.js';
import { createBackend } from './createBackend.js';

async function startServer() {
  const config = readConfig(process.env);
  const logger = createLogger();
  const database = createDatabase({ databaseUrl: config.databaseUrl, logger });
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
  logger.info({ host: config.host, port }, 'Backend listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await backend.close();
      await database.close();
    });
  }
}

dotenv.config({ quiet: true });

try {
  await startServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
