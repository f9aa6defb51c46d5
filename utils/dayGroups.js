import { WEEKDAYS } from '@tablemoot/schemas/stores';

// The hours editor's model. A day group is `{days, periods}`: the weekdays that share the same `[open, close]` periods.
// A day belongs to at most one group, and a day in no group is closed.

const DEFAULT_PERIOD = ['10:00', '20:00'];
const MIDDAY_BREAK = { start: '13:00', end: '14:00' };
const HOURS_IN_DAY = 24;

function addHours(time, hourCount) {
  const hour = (Number(time.slice(0, 2)) + hourCount) % HOURS_IN_DAY;
  return `${String(hour).padStart(2, '0')}${time.slice(2)}`;
}

export function isOvernight([open, close]) {
  return close <= open;
}

export function createDayGroups(hours) {
  const groupsByPeriods = new Map();
  for (const day of WEEKDAYS.filter((weekday) => hours[weekday].length > 0)) {
    // The API accepts "24:00", which a time picker cannot show.
    const periods = hours[day].map(([open, close]) => [open, close === '24:00' ? '00:00' : close]);
    const days = groupsByPeriods.get(periods.join())?.days ?? [];
    groupsByPeriods.set(periods.join(), { days: [...days, day], periods });
  }
  return [...groupsByPeriods.values()];
}

export function buildHours(groups) {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, groups.find(({ days }) => days.includes(day))?.periods ?? []]));
}

export function getDefaultHours() {
  return buildHours([{ days: WEEKDAYS, periods: [DEFAULT_PERIOD] }]);
}

export function listClosedDays(groups) {
  return WEEKDAYS.filter((day) => !groups.some(({ days }) => days.includes(day)));
}

/** Moves `day` into the group at `groupIndex`, or closes it when it is already there. */
export function toggleDay(groups, groupIndex, day) {
  return groups.map((group, index) => {
    const isAdded = index === groupIndex && !group.days.includes(day);
    return { ...group, days: isAdded ? [...group.days, day] : group.days.filter((weekday) => weekday !== day) };
  });
}

/** Appends a group without days. It starts with the last group's periods, since exceptions usually differ little. */
export function addDayGroup(groups) {
  return [...groups, { days: [], periods: groups.at(-1)?.periods ?? [DEFAULT_PERIOD] }];
}

/** Splits the last period around the midday break when it spans it; otherwise appends a period after it. */
export function addPeriod(periods) {
  const [open, close] = periods.at(-1);
  const spansBreak = open < MIDDAY_BREAK.start && (close > MIDDAY_BREAK.end || isOvernight([open, close]));
  return spansBreak
    ? [...periods.slice(0, -1), [open, MIDDAY_BREAK.start], [MIDDAY_BREAK.end, close]]
    : [...periods, [addHours(close, 1), addHours(close, 3)]];
}
