export async function registerPushDevice({ pushGateway }, { userId, deviceId }) {
  await pushGateway.register({ userId, deviceId });
  return { isRegistered: true };
}
