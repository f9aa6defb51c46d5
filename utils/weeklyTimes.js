import { toEpochMs, toLocalTime } from './localTime';

const WEEK_MS = 7 * 24 * 3_600_000;

export function addWeeksToLocalTime(localTime, weekCount) {
  return toLocalTime(toEpochMs(localTime) + weekCount * WEEK_MS);
}

/** The wall-clock times of a session or event, moved on by `intervalWeeks` at least once and until after `now`. */
export function getNextWeeklyTimeRange({ startAt, startLocal, endLocal }, now, intervalWeeks = 1) {
  const intervalCount = Math.max(1, Math.floor((now - Date.parse(startAt)) / (intervalWeeks * WEEK_MS)) + 1);
  const weekCount = intervalCount * intervalWeeks;
  return { startLocal: addWeeksToLocalTime(startLocal, weekCount), endLocal: addWeeksToLocalTime(endLocal, weekCount) };
}
