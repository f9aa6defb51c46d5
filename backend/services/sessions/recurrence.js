import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';

const HOURS_PER_WEEK = 7 * 24;
const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Reads the wall clock as UTC, which has no daylight saving, so the time of day is kept. */
function addWeeksToLocalTime(localTime, weekCount) {
  const shiftedTime = addHours(new Date(`${localTime}Z`), weekCount * HOURS_PER_WEEK);
  return shiftedTime.toISOString().slice(0, LOCAL_TIME_LENGTH);
}

function shiftLocalTimes({ startLocal, endLocal }, weekCount) {
  return { startLocal: addWeeksToLocalTime(startLocal, weekCount), endLocal: addWeeksToLocalTime(endLocal, weekCount) };
}

/** The times and series fields of each date that the host's fields describe; one date without a `recurrence`. */
export function listOccurrences({ startLocal, endLocal, recurrence }) {
  if (!recurrence) {
    return [{ startLocal, endLocal }];
  }
  const { intervalWeeks, occurrenceCount } = recurrence;
  const seriesId = randomUUID();
  return Array.from({ length: occurrenceCount }, (_, occurrenceIndex) => ({
    ...shiftLocalTimes({ startLocal, endLocal }, occurrenceIndex * intervalWeeks),
    seriesId,
    intervalWeeks,
    occurrenceIndex,
  }));
}

/** The changes for the later date `other`. It follows `edited` in time only if the edit moved `edited`. */
export function deriveFollowingChanges({ changes, edited, other }) {
  const { startLocal = edited.startLocal, endLocal = edited.endLocal, ...otherChanges } = changes;
  if (startLocal === edited.startLocal && endLocal === edited.endLocal) {
    return otherChanges;
  }
  const weekCount = (other.occurrenceIndex - edited.occurrenceIndex) * edited.intervalWeeks;
  return { ...otherChanges, ...shiftLocalTimes({ startLocal, endLocal }, weekCount) };
}
