import { UnauthenticatedError } from '../errors.js';
import { describeError } from '../middleware/errorHandler.js';
import { assertActiveProfile, authenticateAccessToken } from '../services/auth/tokens.js';
import { getDeviceRoom, getUserRoom } from './createRealtime.js';
import { SOCKET_EVENTS } from './events.js';

async function authenticateSocket(context, socket) {
  const caller = await authenticateAccessToken(context, socket.handshake.auth.token);
  assertActiveProfile(caller.userStatus);
  return caller;
}

/** Resolves to the ack: the handler's result or a refusal. */
async function handleEvent(context, socket, { definition, payload }) {
  const { userId, deviceId, tokenExpiresAt } = socket.data;
  try {
    if (context.clock.getNow() >= tokenExpiresAt) {
      throw new UnauthenticatedError('token_expired');
    }
    if (!definition.checksUserStatus) {
      await authenticateSocket(context, socket);
    }
    return await definition.handle(context, { ...definition.schema.parse(payload), userId, deviceId });
  } catch (error) {
    return describeError(context, error).body;
  }
}

function handleConnection(context, socket, pendingEvents) {
  const { userId, deviceId, tokenExpiresAt } = socket.data;
  socket.join([getUserRoom(userId), getDeviceRoom(deviceId)]);

  const expiryTimer = setTimeout(() => socket.disconnect(true), tokenExpiresAt - context.clock.getNow());
  socket.on('disconnect', () => clearTimeout(expiryTimer));

  // One event at a time keeps a socket's messages in order, and stops one client from taking the whole pool.
  let eventQueue = Promise.resolve();
  for (const [event, definition] of Object.entries(SOCKET_EVENTS)) {
    socket.on(event, (...eventArguments) => {
      const sendAck = typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : null;
      eventQueue = eventQueue.then(async () => {
        // The client resends what was not acknowledged, and a signed-out device must send nothing more.
        if (socket.disconnected) {
          return;
        }
        const pendingEvent = handleEvent(context, socket, { definition, payload: eventArguments[0] });
        pendingEvents.add(pendingEvent);
        const ack = await pendingEvent;
        pendingEvents.delete(pendingEvent);
        sendAck?.(ack);
        if (ack.error === 'token_expired') {
          socket.disconnect(true);
        }
      });
    });
  }
}

/** Returns `waitForPendingEvents()`, which resolves once the handlers in progress have finished. */
export function addSocketHandlers(socketServer, context) {
  const pendingEvents = new Set();
  socketServer.use(async (socket, next) => {
    try {
      socket.data = await authenticateSocket(context, socket);
      next();
    } catch (error) {
      const { body } = describeError(context, error);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });
  socketServer.on('connection', (socket) => handleConnection(context, socket, pendingEvents));
  return { waitForPendingEvents: () => Promise.all(pendingEvents) };
}
