import { formatStartDay, formatTimeRange } from '../../../utils/timeFormats';

const CHICAGO_SESSION = {
  startAt: '2027-06-10T23:00:00Z',
  startLocal: '2027-06-10T18:00',
  endLocal: '2027-06-10T21:00',
  timezoneLabel: 'CDT',
};

test.each([
  ['2027-06-10T04:59:00Z', 'Tomorrow'],
  ['2027-06-10T05:00:00Z', 'Tonight'],
  ['2027-06-01T12:00:00Z', 'Thu 10 Jun'],
])('at %s, names the day by the calendar of the venue: %s', (now, expected) => {
  expect(formatStartDay(CHICAGO_SESSION, new Date(now))).toBe(expected);
});

test('names the end day of a session that passes midnight', () => {
  const session = { ...CHICAGO_SESSION, endLocal: '2027-06-11T01:00' };

  expect(formatTimeRange(session, new Date('2027-06-10T12:00:00Z'))).toBe('Tonight, 18:00 – Fri 11 Jun, 01:00 CDT');
});
