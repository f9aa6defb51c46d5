import { getHostAgainValues } from '../../../components/sessions/sessionFormValues';

const NOW = new Date('2027-03-30T12:00:00Z');

const SESSION = {
  gameName: 'Azul',
  startAt: '2027-03-04T19:00:00Z',
  startLocal: '2027-03-04T19:00',
  endLocal: '2027-03-04T22:00',
  placeKind: 'private',
  address: '4 Tinder Yard',
  isHost: true,
  intervalWeeks: null,
  otherDates: [],
};

test('hosting again proposes the next same weekday and time', () => {
  expect(getHostAgainValues(SESSION, NOW)).toMatchObject({
    startLocal: '2027-04-01T19:00',
    endLocal: '2027-04-01T22:00',
  });
});

test('hosting a series again starts after its last date', () => {
  const lastDate = { startAt: '2027-04-15T18:00:00Z', startLocal: '2027-04-15T19:00', endLocal: '2027-04-15T22:00' };
  const session = { ...SESSION, intervalWeeks: 2, otherDates: [lastDate] };

  expect(getHostAgainValues(session, NOW).startLocal).toBe('2027-04-29T19:00');
});

test('hosting a series again keeps its interval', () => {
  expect(getHostAgainValues({ ...SESSION, intervalWeeks: 2 }, NOW).recurrence.intervalWeeks).toBe(2);
});

test('a guest’s copy omits the host’s private address', () => {
  expect(getHostAgainValues({ ...SESSION, isHost: false }, NOW)).not.toHaveProperty('address');
});
