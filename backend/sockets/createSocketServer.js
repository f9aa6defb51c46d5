import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

const MAX_FRAME_BYTES = 100 * 1024;

// NOTIFY refuses a payload of exactly 8,000 bytes, which is the adapter's default threshold.
const MAX_NOTIFY_PAYLOAD_BYTES = 7900;

export function createSocketServer({ database, logger, channelPrefix }) {
  return new Server({
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    adapter: createAdapter(database.relayPool, {
      channelPrefix,
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: (error) => logger.warn(error, 'Socket relay failed'),
    }),
  });
}
