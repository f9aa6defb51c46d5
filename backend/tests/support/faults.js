import { after, afterEach } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { tz } from '@date-fns/tz';
import { addHours, format } from 'date-fns';
import sql from 'sql-template-tag';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/backend/databases.js';
import { startServerProcess } from '../../../dev/backend/serverProcess.js';
import { createDatabase } from '../../adapters/database.js';
import { createLogger } from '../../adapters/logger.js';
import { applyMigrations } from '../../adapters/migrations.js';
import { systemClock } from '../../adapters/systemClock.js';
import { createHttpClient } from './httpClient.js';
import { insertTestPlaces } from './places.js';
import { createSessionWithGuests } from './sessions.js';

const POLL_INTERVAL_MS = 20;
const CONDITION_TIMEOUT_MS = 30_000;
const SERVER_APPLICATION_NAME = 'server_under_test';

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + CONDITION_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition not satisfied within ${CONDITION_TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** A temporary database for one test file, and production server processes on it, which end with each test. */
export async function useDeployment() {
  const databaseUrl = await createTemporaryDatabase();
  await applyMigrations(databaseUrl);
  const database = createDatabase({ databaseUrl, logger: createLogger({ level: 'silent' }) });
  await insertTestPlaces(database);
  const servers = [];
  const lockReleases = new Set();
  const isServerConnection = sql`datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`;

  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
    await Promise.all([...lockReleases].map((releaseLock) => releaseLock()));
  });
  after(async () => {
    await database.close();
    await dropDatabase(databaseUrl);
  });

  return {
    databaseUrl,
    database,

    /** The result works as the `backend` of the other support modules. */
    async startServer(options) {
      const serverDatabaseUrl = new URL(options?.databaseUrl ?? databaseUrl);
      serverDatabaseUrl.searchParams.set('application_name', SERVER_APPLICATION_NAME);
      const logLines = [];
      const server = await startServerProcess({
        ...options,
        databaseUrl: serverDatabaseUrl.href,
        onLogLine: (line) => logLines.push(line),
      });
      servers.push(server);
      const context = { config: server.config, database, clock: systemClock };
      return { ...server, ...context, context, hasLogged: (text) => logLines.some((line) => line.includes(text)) };
    },

    /** Suspends every write that needs the row, so that a fault arrives at a known point. Resolves to `releaseLock`. */
    async lockRow(tableName, id) {
      const client = await database.pool.connect();
      await client.query('BEGIN');
      await client.query(`SELECT FROM ${tableName} WHERE id = $1 FOR UPDATE`, [id]);
      async function releaseLock() {
        lockReleases.delete(releaseLock);
        await client.query('ROLLBACK');
        client.release();
      }
      lockReleases.add(releaseLock);
      return releaseLock;
    },

    waitForBlockedQueries(expectedCount) {
      const selectBlocked = sql`SELECT FROM pg_stat_activity WHERE ${isServerConnection} AND wait_event_type = 'Lock'`;
      return waitUntil(async () => (await database.execute(selectBlocked)) >= expectedCount);
    },

    /** Resolves once `serverCount` servers listen for both relayed events and moderation. */
    waitForListeners(serverCount) {
      const selectListeners = sql`
        SELECT FROM pg_stat_activity WHERE ${isServerConnection} AND query LIKE 'LISTEN%' AND state = 'idle'`;
      return waitUntil(async () => (await database.execute(selectListeners)) === 2 * serverCount);
    },

    /** Resolves once they have ended. `queryPattern` is a LIKE pattern for a connection's latest statement. */
    async terminateConnections(queryPattern = '%') {
      const rows = await database.queryRows(sql`
        SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE ${isServerConnection} AND query LIKE ${queryPattern}`);
      const selectRemaining = sql`SELECT FROM pg_stat_activity WHERE pid = ANY (${rows.map((row) => row.pid)})`;
      await waitUntil(async () => (await database.execute(selectRemaining)) === 0);
    },
  };
}

/** `player`'s HTTP client for another server. */
export function routeTo(server, player) {
  return createHttpClient(server, player.getAccessToken);
}

/** A session that starts 12 hours from now by the system clock, which the production server uses. */
export function createUpcomingSession(server, options) {
  const formatLocalTime = (hourCount) =>
    format(addHours(new Date(), hourCount), "yyyy-MM-dd'T'HH:mm", { in: tz('Europe/London') });
  return createSessionWithGuests(server, {
    startLocal: formatLocalTime(12),
    endLocal: formatLocalTime(15),
    ...options,
  });
}

/** Resolves to a player whose 24-hour reminder is due. No server is left running that could send it. */
export async function createPlayerWithDueReminder({ startServer, database }) {
  const server = await startServer();
  const { host } = await createUpcomingSession(server);
  await server.stop();
  await database.execute(sql`UPDATE attendances SET rsvp_at = rsvp_at - interval '2 days' WHERE user_id = ${host.id}`);
  return host;
}

/** A reminder that is sent again replaces its row, which changes `transactionId`. */
export function listReminders({ database }, player) {
  return database.queryRows(sql`
    SELECT transaction_id AS "transactionId" FROM notifications WHERE user_id = ${player.id} AND kind = 'reminder'`);
}

export async function listGoingIds({ database }, session) {
  const rows = await database.queryRows(sql`
    SELECT user_id FROM attendances WHERE session_id = ${session.id} AND rsvp = 'going'`);
  return rows.map((row) => row.user_id).sort();
}
