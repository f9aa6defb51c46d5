import { TZDate } from '@date-fns/tz';
import { WEEKDAYS } from '@tablemoot/schemas/stores';
import { getISODay } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

// A "week minute" counts wall-clock minutes from Monday 00:00 of the current week.
const MINUTES_IN_WEEK = WEEKDAYS.length * minutesInDay;

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

function describeWeekMinute(weekMinute) {
  const parts = [Math.floor((weekMinute % minutesInDay) / minutesInHour), weekMinute % minutesInHour];
  return {
    day: WEEKDAYS[Math.floor(weekMinute / minutesInDay) % WEEKDAYS.length],
    time: parts.map((part) => String(part).padStart(2, '0')).join(':'),
  };
}

/** The opening periods of the previous, current and next week, in week minutes. */
function listPeriods(hours) {
  const periods = WEEKDAYS.flatMap((day, dayIndex) =>
    hours[day].map((times) => {
      const [start, end] = times.map((time) => dayIndex * minutesInDay + parseMinutes(time));
      return { start, end: end > start ? end : end + minutesInDay };
    }),
  );
  return [-MINUTES_IN_WEEK, 0, MINUTES_IN_WEEK].flatMap((offset) =>
    periods.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
  );
}

/** Sorts the periods and joins those that touch or overlap. */
function mergePeriods(periods) {
  const mergedPeriods = [];
  for (const period of periods.toSorted((first, second) => first.start - second.start)) {
    const previous = mergedPeriods.at(-1);
    if (previous && period.start <= previous.end) {
      previous.end = Math.max(previous.end, period.end);
    } else {
      mergedPeriods.push({ ...period });
    }
  }
  return mergedPeriods;
}

/** Adds `today`, `isOpenNow`, and `nextClosing` or `nextOpening` as `{day, time}` in the store's zone. */
export function addOpeningStatus(store, now) {
  const localNow = new TZDate(now, store.timezone);
  const dayIndex = getISODay(localNow) - 1;
  const weekMinute = dayIndex * minutesInDay + localNow.getHours() * minutesInHour + localNow.getMinutes();

  const period = mergePeriods(listPeriods(store.hours)).find(({ end }) => end > weekMinute);
  const isOpenNow = period !== undefined && period.start <= weekMinute;
  const isAlwaysOpen = isOpenNow && period.end - period.start > MINUTES_IN_WEEK;
  return {
    ...store,
    today: WEEKDAYS[dayIndex],
    isOpenNow,
    nextClosing: isOpenNow && !isAlwaysOpen ? describeWeekMinute(period.end) : null,
    nextOpening: period && !isOpenNow ? describeWeekMinute(period.start) : null,
  };
}
