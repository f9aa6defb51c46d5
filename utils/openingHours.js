import { WEEKDAYS } from '@tablemoot/schemas/stores';

// `hours` maps each of WEEKDAYS to a list of `[open, close]` periods. A close at or before the open is on the next day.

export const WEEKDAY_NAMES = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const OVERNIGHT_END = '06:00';

function getShortDayName(day) {
  return WEEKDAY_NAMES[day].slice(0, 3);
}

export function getNextDay(day) {
  return WEEKDAYS[(WEEKDAYS.indexOf(day) + 1) % WEEKDAYS.length];
}

/** "10:00 – 13:00, 14:00 – 01:00", or "Closed". */
export function formatPeriods(periods, separator = ', ') {
  return periods.map(([open, close]) => `${open} – ${close}`).join(separator) || 'Closed';
}

function formatClosing({ nextClosing: { day, time }, today }) {
  const isTonight = day === today || (day === getNextDay(today) && time <= OVERNIGHT_END);
  return isTonight ? time : `${getShortDayName(day)} ${time}`;
}

function formatOpening({ nextOpening: { day, time }, today, hours }) {
  // For a store that opens on one weekday only, today's weekday can also mean next week.
  const opensOnOtherDays = WEEKDAYS.some((weekday) => weekday !== today && hours[weekday].length > 0);
  if (day === today && opensOnOtherDays) {
    return time;
  }
  return `${getShortDayName(day)} ${time}`;
}

/** A StoreCard's state as `{label, detail}`, such as "Open" and "until 23:00". */
export function describeOpenStatus(store) {
  if (store.isOpenNow) {
    return { label: 'Open', detail: store.nextClosing ? `until ${formatClosing(store)}` : '24 hours' };
  }
  return { label: 'Closed', detail: store.nextOpening ? `until ${formatOpening(store)}` : 'for now' };
}
