import { buildHours, getDefaultHours } from '../../../utils/dayGroups';
import { describeOpenStatus } from '../../../utils/openingHours';

function getStatusText(overrides) {
  const { label, detail } = describeOpenStatus({ today: 'sun', hours: getDefaultHours(), ...overrides });
  return `${label} ${detail}`;
}

test.each([
  [{ day: 'sun', time: '23:00' }, 'Open until 23:00'],
  [{ day: 'mon', time: '02:00' }, 'Open until 02:00'],
  [{ day: 'mon', time: '18:00' }, 'Open until Mon 18:00'],
  [null, 'Open 24 hours'],
])('an open store with nextClosing %j reads "%s"', (nextClosing, expected) => {
  expect(getStatusText({ isOpenNow: true, nextClosing })).toBe(expected);
});

test.each([
  [{ day: 'sun', time: '14:00' }, 'Closed until 14:00'],
  [{ day: 'mon', time: '10:00' }, 'Closed until Mon 10:00'],
  [null, 'Closed for now'],
])('a closed store with nextOpening %j reads "%s"', (nextOpening, expected) => {
  expect(getStatusText({ isOpenNow: false, nextOpening })).toBe(expected);
});

test('names the weekday when the next opening can be a week away', () => {
  const hours = buildHours([{ days: ['sun'], periods: [['10:00', '18:00']] }]);

  expect(getStatusText({ hours, nextOpening: { day: 'sun', time: '10:00' } })).toBe('Closed until Sun 10:00');
});
