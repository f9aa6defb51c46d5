import { tzOffset } from '@date-fns/tz';
import lookUpTimezone from '@photostructure/tz-lookup';
import { addHours, subMinutes } from 'date-fns';
import { ValidationError } from '../errors.js';

const MAX_DURATION_DAYS = 7;

export function getTimezone({ lat, lng }) {
  return lookUpTimezone(lat, lng);
}

/** The first instant at which clocks in `timezone` show `localTime`, or undefined when daylight saving skips it. */
function convertToInstant(localTime, timezone) {
  const localTimeAsUtc = new Date(`${localTime}Z`);
  // The offset before a transition comes first, which selects the earlier of a repeated time.
  const offsets = [-24, 24].map((hourCount) => tzOffset(timezone, addHours(localTimeAsUtc, hourCount)));
  const validOffset = offsets.find((offset) => tzOffset(timezone, subMinutes(localTimeAsUtc, offset)) === offset);
  return validOffset === undefined ? undefined : subMinutes(localTimeAsUtc, validOffset);
}

function requireInstant(fieldName, localTime, timezone) {
  const instant = convertToInstant(localTime, timezone);
  if (!instant) {
    throw new ValidationError({ [fieldName]: 'The clocks go forward then, so that time doesn’t exist' });
  }
  return instant;
}

/** An abbreviation such as "BST" or "CDT" where an English locale has one, otherwise an offset such as "GMT+9". */
function getTimezoneLabel(instant, timeZone) {
  const labels = ['en-GB', 'en-US', 'en-AU'].map((locale) => {
    const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }).formatToParts(instant);
    return parts.find((part) => part.type === 'timeZoneName').value;
  });
  return labels.find((label) => !/\d/.test(label)) ?? labels[0];
}

/** Validates wall-clock times at `point`. A start equal to `currentStartAt` may be in the past. */
export function resolveTimeRange({ startLocal, endLocal, point, now, currentStartAt }) {
  const timezone = getTimezone(point);
  const startAt = requireInstant('startLocal', startLocal, timezone);
  const endAt = requireInstant('endLocal', endLocal, timezone);

  if (startAt < now && startAt.getTime() !== currentStartAt?.getTime()) {
    throw new ValidationError({ startLocal: 'Choose a start time in the future' });
  }
  if (endAt <= startAt) {
    throw new ValidationError({ endLocal: 'The end must be after the start' });
  }
  if (endAt > addHours(startAt, MAX_DURATION_DAYS * 24)) {
    throw new ValidationError({ endLocal: `The end can be at most ${MAX_DURATION_DAYS} days after the start` });
  }
  return { startAt, endAt, startLocal, endLocal, timezone, timezoneLabel: getTimezoneLabel(startAt, timezone) };
}
