/**
 * Calls `onReconnect()` when the Socket.IO adapter listens again after losing its connection, and with it the events
 * that other processes relayed meanwhile. The adapter has no such event, but only its LISTEN connection receives
 * notifications, and its own heartbeat is one every 5 seconds.
 */
export function watchRelayReconnects(relayPool, onReconnect) {
  let hasLostConnection = false;

  relayPool.on('release', (error) => {
    hasLostConnection ||= Boolean(error);
  });
  relayPool.on('connect', (client) => {
    client.once('notification', () => hasLostConnection && onReconnect());
  });
}
