import { create } from 'zustand';

const MINUTE_MS = 60_000;

let serverOffsetMs = 0;

/** The server's time, estimated from its last response. The device's own clock may be wrong. */
export function getServerNow() {
  return new Date(Date.now() + serverOffsetMs);
}

export const useClockStore = create(() => ({ now: getServerNow() }));

function publishNow() {
  useClockStore.setState({ now: getServerNow() });
}

export function setServerTime(epochMs) {
  serverOffsetMs = epochMs - Date.now();
  if (Math.abs(epochMs - useClockStore.getState().now) > MINUTE_MS) {
    publishNow();
  }
}

/** Publishes the time once a minute. Returns a function that stops it. */
export function startClock() {
  const intervalId = setInterval(publishNow, MINUTE_MS);
  return () => clearInterval(intervalId);
}
