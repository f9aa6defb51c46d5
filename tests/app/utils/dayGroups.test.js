import {
  addDayGroup,
  addPeriod,
  buildHours,
  createDayGroups,
  getDefaultHours,
  isOvernight,
  listClosedDays,
  toggleDay,
} from '../../../utils/dayGroups';

const DAYTIME = [['10:00', '18:00']];
const SPLIT_SHIFT = [
  ['10:00', '13:00'],
  ['14:00', '01:00'],
];
const HOURS = { mon: [], tue: DAYTIME, wed: DAYTIME, thu: DAYTIME, fri: SPLIT_SHIFT, sat: SPLIT_SHIFT, sun: DAYTIME };

test('groups the days that share their periods', () => {
  expect(createDayGroups(HOURS)).toEqual([
    { days: ['tue', 'wed', 'thu', 'sun'], periods: DAYTIME },
    { days: ['fri', 'sat'], periods: SPLIT_SHIFT },
  ]);
});

test('rebuilds the same hours from their groups', () => {
  expect(buildHours(createDayGroups(HOURS))).toEqual(HOURS);
});

test('starts a new store with one group', () => {
  expect(createDayGroups(getDefaultHours())).toHaveLength(1);
});

test('converts a 24:00 close to 00:00', () => {
  const [group] = createDayGroups({ ...HOURS, mon: [['12:00', '24:00']] });

  expect(group.periods).toEqual([['12:00', '00:00']]);
});

test('closes a day that is toggled in its own group', () => {
  expect(listClosedDays(toggleDay(createDayGroups(HOURS), 0, 'sun'))).toEqual(['mon', 'sun']);
});

test('moves a day that is toggled in another group', () => {
  const groups = toggleDay(createDayGroups(HOURS), 1, 'sun');

  expect(buildHours(groups)).toEqual({ ...HOURS, sun: SPLIT_SHIFT });
});

test('leaves the hours unchanged when a group is added', () => {
  expect(buildHours(addDayGroup(createDayGroups(HOURS)))).toEqual(HOURS);
});

test('gives the first group of a closed week a period', () => {
  expect(addDayGroup([])).toEqual([{ days: [], periods: [['10:00', '20:00']] }]);
});

test('splits a period around the midday break', () => {
  expect(addPeriod([['10:00', '01:00']])).toEqual(SPLIT_SHIFT);
});

test('appends a period after one that misses the midday break', () => {
  expect(addPeriod([['17:00', '22:30']])).toEqual([
    ['17:00', '22:30'],
    ['23:30', '01:30'],
  ]);
});

test.each([
  [['18:00', '02:00'], true],
  [['09:00', '09:00'], true],
  [['09:00', '17:00'], false],
])('isOvernight(%j) is %s', (period, expected) => {
  expect(isOvernight(period)).toBe(expected);
});
