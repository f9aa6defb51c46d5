// A local time is a wall-clock string without a zone, such as "2027-06-10T18:00". Arithmetic treats it as UTC,
// so that the device's own daylight saving never shifts it.

export function toEpochMs(localTime) {
  return Date.parse(`${localTime}Z`);
}

export function toLocalTime(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 16);
}

export function getDatePart(localTime) {
  return localTime.slice(0, 10);
}

export function getTimePart(localTime) {
  return localTime.slice(11, 16);
}
