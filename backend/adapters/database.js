import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const POOL_SIZE = 10;

// One connection listens. The other publishes, and being the only one keeps a process's relays in order.
const RELAY_POOL_SIZE = 2;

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

function createPool({ databaseUrl, logger, max }) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max, options: '-c jit=off -c TimeZone=UTC' });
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

/** `relayPool` is for the Socket.IO adapter alone, so that its LISTEN and NOTIFY calls never delay a request. */
export function createDatabase({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, logger, max: POOL_SIZE });
  const relayPool = createPool({ databaseUrl, logger, max: RELAY_POOL_SIZE });
  releaseEndedClients(relayPool);

  const close = () => Promise.all([pool.end(), relayPool.end()]);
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
  try {
    await client.query('BEGIN');
    result = await callback({
      ...createQueryMethods(client),
      afterCommit: (listener) => commitListeners.push(listener),
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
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
