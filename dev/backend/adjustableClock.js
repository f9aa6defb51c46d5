/** The system clock plus an adjustable offset. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}
