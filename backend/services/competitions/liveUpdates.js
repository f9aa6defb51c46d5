import { requireVisibleEvent } from '../events/guards.js';

const getCompetitionChannel = (eventId) => `competition:${eventId}`;

/** Subscribes the device's connection until it closes. */
export async function watchCompetition({ database, realtime }, { eventId, userId, deviceId }) {
  await requireVisibleEvent(database, { eventId, viewerId: userId });
  realtime.subscribeDevice(deviceId, getCompetitionChannel(eventId));
  return { eventId };
}

/** The payload holds only the id, so each watcher's access is checked again when it refetches. */
export function announceCompetitionChange({ realtime }, eventId) {
  realtime.emitToChannel(getCompetitionChannel(eventId), 'competition:changed', { eventId });
}
