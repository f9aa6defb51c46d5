import pg from 'pg';
import { CONNECTION_OPTIONS } from './database.js';

const RECONNECT_DELAY_MS = 1000;

/**
 * Calls `onNotification(payload)` for each NOTIFY on `channel`, on a connection of its own, and reconnects when that
 * connection ends. Notifications sent meanwhile are lost, so it calls `onReconnect()` once it listens again.
 */
export function createChannelListener({ databaseUrl, channel, logger, onNotification, onReconnect }) {
  let client;
  let reconnectTimer;
  let isClosed = false;

  const logFailure = (error) => logger.warn(error, `Listener on channel ${channel} failed`);

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(() => connect(onReconnect), RECONNECT_DELAY_MS);
    }
  }

  async function connect(onListening) {
    client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
    client.on('error', logFailure);
    client.once('end', scheduleReconnect);
    client.on('notification', ({ payload }) => onNotification(payload).catch(logFailure));
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      onListening?.();
    } catch (error) {
      logFailure(error);
      await client.end();
    }
  }

  return {
    connect: () => connect(),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
