import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { getBackoffDelay } from '../utils/backoff';
import { refreshAccessToken } from './apiClient';
import { getCredentials } from './credentials';
import { NetworkError, RefusalError, ServerError } from './errors';

const ACK_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 15_000;
const TOKEN_REFUSAL_CODES = ['token_expired', 'unauthenticated'];

const subscriptions = new Set();

let currentSocket = null;

/**
 * Calls `listener(payload)` for the server event `name`, for 'connect', or for 'connect_error' with the handshake's
 * refusal. The subscription outlives reconnects and account changes. Returns a function that unsubscribes.
 */
export function subscribeToSocketEvent(name, listener) {
  const subscription = { name, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

/** Subscribes each listener to the event that is its key. Returns a function that unsubscribes them all. */
export function subscribeToSocketEvents(listenersByEvent) {
  const unsubscribeFunctions = Object.entries(listenersByEvent).map(([name, listener]) =>
    subscribeToSocketEvent(name, listener),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function dispatchEvent(name, payload) {
  [...subscriptions].filter((subscription) => subscription.name === name).forEach(({ listener }) => listener(payload));
}

function createNetworkError() {
  return new NetworkError({ isOffline: !onlineManager.isOnline() });
}

/** Resolves to the ack, or rejects with an error from errors.js. While connecting, the event waits until the timeout. */
export async function emitSocketEvent(name, payload = {}) {
  if (!currentSocket || !onlineManager.isOnline()) {
    throw createNetworkError();
  }
  const ack = await currentSocket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => {
      throw createNetworkError();
    });
  if (ack.error === 'server_error') {
    throw new ServerError(ack.message);
  }
  if (ack.error) {
    throw new RefusalError({ ...ack, status: ack.error === 'not_available' ? 404 : undefined });
  }
  return ack;
}

/** Connects without waiting for the backoff, unless the socket is connected or connecting. */
export function connectSocket() {
  if (currentSocket && !currentSocket.active && onlineManager.isOnline()) {
    currentSocket.connect();
  }
}

/** Opens the signed-in account's socket and keeps it connected while online. Returns a function that closes it. */
export function openSocket(apiUrl) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getCredentials()?.accessToken }),
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let refusalCount = 0;
  let reconnectTimeoutId;

  // socket.io-client reconnects after a transport failure, but not after the server closes or refuses the socket.
  async function scheduleReconnect({ needsFreshToken }) {
    if (needsFreshToken) {
      // After a failed refresh the next handshake is refused again, which repeats the refresh.
      await refreshAccessToken().catch(() => {});
    }
    if (socket === currentSocket) {
      clearTimeout(reconnectTimeoutId);
      reconnectTimeoutId = setTimeout(connectSocket, refusalCount === 0 ? 0 : getBackoffDelay(refusalCount));
      refusalCount += 1;
    }
  }

  socket.onAny(dispatchEvent);
  socket.on('connect', () => {
    refusalCount = 0;
    dispatchEvent('connect');
  });
  socket.on('connect_error', (error) => {
    if (!socket.active) {
      dispatchEvent('connect_error', error.data);
      scheduleReconnect({ needsFreshToken: TOKEN_REFUSAL_CODES.includes(error.data?.error) });
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      scheduleReconnect({ needsFreshToken: true });
    }
  });

  const unsubscribeFunctions = [
    onlineManager.subscribe((isOnline) => (isOnline ? connectSocket() : socket.disconnect())),
    focusManager.subscribe((isFocused) => isFocused && connectSocket()),
  ];
  currentSocket = socket;
  connectSocket();

  return () => {
    currentSocket = null;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(reconnectTimeoutId);
    socket.disconnect();
  };
}
