import { createDatabase } from '../../backend/adapters/database.js';
import { createLogger } from '../../backend/adapters/logger.js';
import { createSmtpMailer } from '../../backend/adapters/smtpMailer.js';
import { createSocketPushGateway } from '../../backend/adapters/socketPushGateway.js';
import { readConfig } from '../../backend/config/readConfig.js';
import { createBackend } from '../../backend/createBackend.js';
import { runScheduledJobs } from '../../backend/jobs/runScheduledJobs.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createDevRouter } from './devRoutes.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { startSmtpInbox } from './smtpInbox.js';

/**
 * Starts the real backend with a local SMTP inbox, recorded pushes, an adjustable clock and the /dev routes.
 * `pushGateway` replaces the socket gateway behind the recording.
 */
export async function startDevBackend({ environment, onMail, pushGateway, logger = createLogger({ level: 'warn' }) }) {
  const inbox = await startSmtpInbox({ onMail });
  const config = readConfig({
    HOST: '127.0.0.1',
    JWT_SECRET: 'development-only-secret-never-used-in-production',
    MAIL_FROM: 'Tablemoot <hello@tablemoot.test>',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    SMTP_URL: inbox.url,
    ...environment,
  });
  const clock = createAdjustableClock();
  const database = createDatabase({ databaseUrl: config.databaseUrl, logger });
  const { listPushes, wrapGateway } = createFakePushGateway();

  async function advanceClock(durationMs) {
    clock.advance(durationMs);
    await runScheduledJobs(backend.context);
  }

  const backend = createBackend({
    config,
    database,
    logger,
    clock,
    mailer: createSmtpMailer(config),
    createPushGateway: (realtime) => wrapGateway(pushGateway ?? createSocketPushGateway(realtime)),
    extraRouter: createDevRouter({ inbox, listPushes, clock, advanceClock }),
  });
  const port = await backend.listen();

  return {
    url: `http://127.0.0.1:${port}`,
    context: backend.context,
    startJobs: backend.startJobs,
    inbox,
    listPushes,
    clock,
    /** Advances the clock and runs the jobs that become due. */
    advanceClock,
    async close() {
      await backend.close();
      await Promise.all([inbox.close(), database.close()]);
    },
  };
}
