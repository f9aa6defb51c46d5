import { formatRank } from '../../../components/competitions/competitionLabels';
import { buildSeats, haveMet } from '../../../utils/seating';

const buildEntry = (id, state = 'checkedIn') => ({ user: { id }, state });

test('formats ranks as ordinals, teens included', () => {
  expect([1, 2, 3, 4, 11, 13, 21, 112].map(formatRank).join(' ')).toBe('1st 2nd 3rd 4th 11th 13th 21st 112th');
});

test('seats a late arrival last and leaves a dropped player out', () => {
  const entries = [buildEntry('late'), buildEntry('a'), buildEntry('b', 'dropped'), buildEntry('c')];
  const matches = [
    { playerAId: 'c', playerBId: 'b' },
    { playerAId: 'a', playerBId: null },
  ];

  expect(buildSeats(entries, matches).map((user) => user.id)).toEqual(['c', 'a', 'late']);
});

test('detects a rematch with the sides swapped', () => {
  expect(haveMet([{ playerAId: 'a', playerBId: 'b' }], { playerAId: 'b', playerBId: 'a' })).toBe(true);
});

test('does not take another player’s bye for a second bye', () => {
  expect(haveMet([{ playerAId: 'a', playerBId: null }], { playerAId: 'b', playerBId: null })).toBe(false);
});
