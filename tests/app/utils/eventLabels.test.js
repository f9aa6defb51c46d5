import { getEventStatus } from '../../../components/events/eventLabels';
import { formatProgress } from '../../../utils/timeFormats';

const END_TIME = '2027-03-05T23:00:00Z';

test('treats an event as past from its end time', () => {
  const event = { status: 'upcoming', endAt: END_TIME, isCompetitionRunning: false };

  expect(getEventStatus(event, new Date(END_TIME))).toBe('past');
});

test('treats an unfinished competition as running after its end time', () => {
  const event = { status: 'past', endAt: END_TIME, isCompetitionRunning: true };

  expect(getEventStatus(event, new Date(END_TIME))).toBe('running');
});

test('describes a running competition as happening after its end time', () => {
  const event = { startAt: '2027-03-05T19:00:00Z', endAt: END_TIME, isCompetitionRunning: true };

  expect(formatProgress(event, new Date(END_TIME))).toBe('Happening now');
});
