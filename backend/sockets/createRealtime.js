const RELAY_EVENT = 'deliveries';

export const getUserRoom = (userId) => `user:${userId}`;
export const getDeviceRoom = (deviceId) => `device:${deviceId}`;

/** The services' interface to the sockets of all backend processes. Delivery is at most once. */
export function createRealtime(socketServer) {
  let pendingDeliveries = [];

  function deliverLocally({ rooms, event, payload }) {
    socketServer.local.to(rooms).emit(event, payload);
  }

  function relayPendingDeliveries() {
    socketServer.serverSideEmit(RELAY_EVENT, pendingDeliveries);
    pendingDeliveries = [];
  }

  // A message emits several events per member. Relaying them as one batch costs one NOTIFY instead of one each.
  function emitToRooms(rooms, event, payload) {
    // Socket.IO treats an empty room list as every socket.
    if (rooms.length === 0) {
      return;
    }
    const delivery = { rooms, event, payload };
    deliverLocally(delivery);
    if (pendingDeliveries.length === 0) {
      queueMicrotask(relayPendingDeliveries);
    }
    pendingDeliveries.push(delivery);
  }

  function disconnectRoom(room) {
    // The broadcast reaches this process only after a database round trip, so its own sockets are closed first.
    socketServer.local.in(room).disconnectSockets(true);
    socketServer.in(room).disconnectSockets(true);
  }

  socketServer.on(RELAY_EVENT, (deliveries) => deliveries.forEach(deliverLocally));

  return {
    emitToUsers: (userIds, event, payload) => emitToRooms(userIds.map(getUserRoom), event, payload),
    emitToChannel: (channel, event, payload) => emitToRooms([channel], event, payload),
    /** Applies to the device's connections to this process, until they close. */
    subscribeDevice: (deviceId, channel) => socketServer.local.in(getDeviceRoom(deviceId)).socketsJoin(channel),
    /** Closes this process's transports. Each client reconnects, authenticates again and fetches what it missed. */
    forceReconnect: () => socketServer.sockets.sockets.forEach((socket) => socket.conn.close()),
    disconnectUser: (userId) => disconnectRoom(getUserRoom(userId)),
    disconnectDevice: (deviceId) => disconnectRoom(getDeviceRoom(deviceId)),
  };
}
