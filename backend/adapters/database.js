import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const POOL_SIZE = 10;

// One connection listens. The other publishes, and being the only one keeps a process's relays in order.
const RELAY_POOL_SIZE = 2;
const RELAY_QUEUE_POLL_INTERVAL_MS = 10;

/** For every connection. In a pool, the timeout also covers the wait for a free connection. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

// Counts and sequences stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNamesByText = new Map();

/** Named statements are prepared once per connection, which saves parsing and planning on later calls. */
function getStatementName(text) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

/** Each method takes a `sql` template. Pass lists as one array value, so that the statement's text stays constant. */
function createQueryMethods(client) {
  const runQuery = ({ text, values }) => client.query({ name: getStatementName(text), text, values });
  return {
    queryRows: async (statement) => (await runQuery(statement)).rows,
    queryRow: async (statement) => (await runQuery(statement)).rows[0],
    /** Resolves to the number of affected rows. */
    execute: async (statement) => (await runQuery(statement)).rowCount,
  };
}

function createPool({ databaseUrl, logger, queryTimeoutMs, max }) {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max,
    options: '-c jit=off -c TimeZone=UTC',
    // query_timeout is enforced here and covers a silent server. The other two free the locks of a silent client.
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
  });
  // An 'error' event without a listener ends the process. The client's listener logs it, idle or checked out.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (error) => logger.warn(error, 'Database connection lost')));
  return pool;
}

/** The Socket.IO adapter never releases a LISTEN client whose connection ended, which would leak its pool slot. */
function releaseEndedClients(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => client.once('end', () => acquiredClients.has(client) && client.release(true)));
}

/**
 * `relayPool` is for the Socket.IO adapter alone, so that its LISTEN and NOTIFY calls never delay a request.
 * Without `queryTimeoutMs`, a statement may take any time.
 */
export function createDatabase({ databaseUrl, logger, queryTimeoutMs }) {
  const pool = createPool({ databaseUrl, logger, queryTimeoutMs, max: POOL_SIZE });
  const relayPool = createPool({ databaseUrl, logger, queryTimeoutMs, max: RELAY_POOL_SIZE });
  releaseEndedClients(relayPool);

  async function close() {
    await pool.end();
    // `end` discards queued calls, and these relay committed writes.
    while (relayPool.waitingCount > 0) {
      await setTimeout(RELAY_QUEUE_POLL_INTERVAL_MS);
    }
    await relayPool.end();
  }

  return { ...createQueryMethods(pool), pool, relayPool, logger, close };
}

/**
 * Runs `callback(transaction)` and commits, or rolls back when it throws.
 * `transaction.afterCommit(listener)` defers a side effect; a listener's failure is logged and does not fail the call.
 */
export async function runInTransaction(database, callback) {
  const client = await database.pool.connect();
  const commitListeners = [];
  let result;
  let rollbackError;
  try {
    await client.query('BEGIN');
    result = await callback({
      ...createQueryMethods(client),
      afterCommit: (listener) => commitListeners.push(listener),
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').catch((failure) => (rollbackError = failure));
    throw error;
  } finally {
    // Given an error, the pool closes the connection instead of reusing it with an open transaction.
    client.release(rollbackError);
  }

  for (const listener of commitListeners) {
    try {
      await listener();
    } catch (error) {
      database.logger.error(error, 'afterCommit listener failed');
    }
  }
  return result;
}

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}
