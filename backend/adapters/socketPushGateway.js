/**
 * The production PushGateway. It signals the user's registered devices over their sockets, and each device then
 * fetches what is new. A registration lasts as long as the device's connection.
 */
export function createSocketPushGateway(realtime) {
  const getChannel = (userId) => `push:${userId}`;
  return {
    register: ({ userId, deviceId }) => realtime.subscribeDevice(deviceId, getChannel(userId)),
    send: (userId, payload) =>
      realtime.emitToChannel(getChannel(userId), 'push:signal', { notificationId: payload.id }),
  };
}
