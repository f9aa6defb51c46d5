import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { lightFormat } from 'date-fns/lightFormat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDatePart, getTimePart, toEpochMs, toLocalTime } from './localTime';

// A `listing` is a session or event: `{startAt, endAt, startLocal, endLocal, timezoneLabel}`.

const EVENING_START = '17:00';

/** "Thu 14 Jan". */
export function formatLocalDate(localTime) {
  return format(parseISO(getDatePart(localTime)), 'EEE d MMM');
}

/** Calendar days from today to the start, both at the venue. */
export function countDaysUntilStart({ startAt, startLocal }, now) {
  const venueOffsetMs = toEpochMs(startLocal) - Date.parse(startAt);
  const venueToday = getDatePart(toLocalTime(now.getTime() + venueOffsetMs));
  return differenceInCalendarDays(parseISO(getDatePart(startLocal)), parseISO(venueToday));
}

/** "Tonight", "Tomorrow" or "Thu 14 Jan". */
export function formatStartDay(listing, now) {
  const today = getTimePart(listing.startLocal) >= EVENING_START ? 'Tonight' : 'Today';
  const namesByDayCount = { [-1]: 'Yesterday', 0: today, 1: 'Tomorrow' };
  return namesByDayCount[countDaysUntilStart(listing, now)] ?? formatLocalDate(listing.startLocal);
}

/** "Tonight · 19:00". */
export function formatStart(listing, now) {
  return `${formatStartDay(listing, now)} · ${getTimePart(listing.startLocal)}`;
}

/** "Tonight, 19:00 – 22:00 GMT". */
export function formatTimeRange(listing, now) {
  const { startLocal, endLocal, timezoneLabel } = listing;
  const endDay = getDatePart(endLocal) === getDatePart(startLocal) ? '' : `${formatLocalDate(endLocal)}, `;
  return `${formatStartDay(listing, now)}, ${getTimePart(startLocal)} – ${endDay}${getTimePart(endLocal)} ${timezoneLabel}`;
}

/** "Thu 23:00 your time", or null when the device's clock shows the venue's time. */
export function formatDeviceStart({ startAt, startLocal }) {
  const start = new Date(startAt);
  return lightFormat(start, "yyyy-MM-dd'T'HH:mm") === startLocal ? null : `${format(start, 'EEE HH:mm')} your time`;
}

/** "Starts in 4 hours", "Happening now" or "Ended 2 days ago". */
export function formatProgress({ startAt, endAt, isCompetitionRunning }, now) {
  if (now < new Date(startAt)) {
    return `Starts in ${formatDistanceStrict(startAt, now)}`;
  }
  const isRunning = isCompetitionRunning || now < new Date(endAt);
  return isRunning ? 'Happening now' : `Ended ${formatDistanceStrict(endAt, now)} ago`;
}
