import { getNextWeeklyTimeRange } from '../../../utils/weeklyTimes';

const FRIDAY_EVENT = { startAt: '2027-03-05T19:00:00Z', startLocal: '2027-03-05T19:00', endLocal: '2027-03-06T01:00' };

test('moves an upcoming event on by one week', () => {
  expect(getNextWeeklyTimeRange(FRIDAY_EVENT, new Date('2027-03-01T12:00:00Z'))).toEqual({
    startLocal: '2027-03-12T19:00',
    endLocal: '2027-03-13T01:00',
  });
});

test('keeps the wall-clock time of an old event across a daylight saving change', () => {
  expect(getNextWeeklyTimeRange(FRIDAY_EVENT, new Date('2027-03-30T12:00:00Z')).startLocal).toBe('2027-04-02T19:00');
});
