const MAX_RECORDED_PUSH_COUNT = 10000;

/** Records each send. `wrapGateway` keeps the wrapped gateway working, so that the preview still gets its signals. */
export function createFakePushGateway() {
  const pushes = [];

  return {
    /** Oldest first. */
    listPushes: (userId) => pushes.filter((push) => !userId || push.userId === userId),

    wrapGateway: (gateway) => ({
      register: (device) => gateway.register(device),
      send(userId, payload) {
        pushes.push({ userId, payload });
        if (pushes.length > MAX_RECORDED_PUSH_COUNT) {
          pushes.shift();
        }
        return gateway.send(userId, payload);
      },
    }),
  };
}
