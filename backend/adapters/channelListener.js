import pg from 'pg';

const RECONNECT_DELAY_MS = 1000;

/**
 * Calls `onNotification(payload)` for each NOTIFY on `channel`, on a connection of its own, and reconnects when that
 * connection ends. Notifications sent while it is disconnected are lost.
 */
export function createChannelListener({ databaseUrl, channel, logger, onNotification }) {
  let client;
  let reconnectTimer;
  let isClosed = false;

  const logFailure = (error) => logger.warn(error, `Listener on channel ${channel} failed`);

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    }
  }

  async function connect() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', logFailure);
    client.once('end', scheduleReconnect);
    client.on('notification', ({ payload }) => onNotification(payload).catch(logFailure));
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      logFailure(error);
      await client.end();
    }
  }

  return {
    connect,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
