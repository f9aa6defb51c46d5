import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createChannelListener } from './adapters/channelListener.js';
import { createRateLimiter } from './adapters/rateLimiter.js';
import { createJobScheduler } from './jobs/createJobScheduler.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createApiRouter } from './routes/index.js';
import { handleModerationNotification } from './services/moderation.js';
import { addSocketHandlers } from './sockets/addSocketHandlers.js';
import { createRealtime } from './sockets/createRealtime.js';
import { createSocketServer } from './sockets/createSocketServer.js';
import { watchRelayReconnects } from './sockets/watchRelayReconnects.js';

const CORS_PREFLIGHT_MAX_AGE_SECONDS = 7200;
const IDLE_CONNECTION_CLOSE_INTERVAL_MS = 50;

/** Any database role can LISTEN on a channel whose name it knows, and the socket relay carries message text. */
function deriveRelayChannelPrefix({ secretKey }) {
  return `relay_${createHmac('sha256', secretKey).update('socket relay').digest('hex').slice(0, 32)}`;
}

function createExpressApp(context, extraRouter) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Any origin may call: authentication is by bearer token, never by cookie.
  app.use(cors({ exposedHeaders: ['X-Server-Time'], maxAge: CORS_PREFLIGHT_MAX_AGE_SECONDS }));
  app.use((request, response, next) => {
    response.set({ 'X-Server-Time': context.clock.getNow().getTime(), 'Cache-Control': 'no-store' });
    next();
  });
  app.use(express.json({ limit: '100kb' }));
  if (extraRouter) {
    app.use(extraRouter);
  }
  app.use(createApiRouter(context));
  app.use(createErrorHandler(context));
  return app;
}

/**
 * Wires the backend from the adapters that the entry point chose. `extraRouter` is mounted before the API.
 * `createPushGateway(realtime)` returns a PushGateway: `register({userId, deviceId})` and `send(userId, payload)`.
 */
export function createBackend({ config, database, logger, clock, mailer, createPushGateway, extraRouter }) {
  const socketServer = createSocketServer({ database, logger, channelPrefix: deriveRelayChannelPrefix(config) });
  const realtime = createRealtime(socketServer);
  const context = {
    config,
    database,
    logger,
    clock,
    mailer,
    realtime,
    pushGateway: createPushGateway(realtime),
    rateLimiter: createRateLimiter({ config, database }),
  };
  const httpServer = createServer(createExpressApp(context, extraRouter));
  const { waitForPendingEvents } = addSocketHandlers(socketServer, context);
  socketServer.attach(httpServer);
  watchRelayReconnects(database.relayPool, realtime.forceReconnect);
  const jobScheduler = createJobScheduler(context);
  const moderationListener = createChannelListener({
    databaseUrl: config.databaseUrl,
    channel: 'moderation',
    logger,
    onNotification: (payload) => handleModerationNotification(context, payload),
    onReconnect: realtime.forceReconnect,
  });

  async function closeServers() {
    // `httpServer.close` leaves a keep-alive connection open when it has a request in progress.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CLOSE_INTERVAL_MS);
    // This closes httpServer too.
    await socketServer.close();
    clearInterval(idleTimer);
    await waitForPendingEvents();
  }

  return {
    context,
    startJobs: jobScheduler.start,

    /** Resolves to the bound port. */
    async listen() {
      await once(httpServer.listen(config.port, config.host), 'listening');
      await moderationListener.connect();
      return httpServer.address().port;
    },

    /** Stops accepting work and waits for the requests, socket events and jobs in progress. */
    async close() {
      await Promise.all([closeServers(), jobScheduler.stop(), moderationListener.close()]);
    },
  };
}
