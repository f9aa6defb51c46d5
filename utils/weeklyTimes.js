import { toEpochMs, toLocalTime } from './localTime';

const WEEK_MS = 7 * 24 * 3_600_000;

function addWeeksToLocalTime(localTime, weekCount) {
  return toLocalTime(toEpochMs(localTime) + weekCount * WEEK_MS);
}

/** The wall-clock times of a session or event, moved on by whole weeks until they are after `now`. */
export function getNextWeeklyTimeRange({ startAt, startLocal, endLocal }, now) {
  const weekCount = Math.max(1, Math.floor((now - Date.parse(startAt)) / WEEK_MS) + 1);
  return { startLocal: addWeeksToLocalTime(startLocal, weekCount), endLocal: addWeeksToLocalTime(endLocal, weekCount) };
}
