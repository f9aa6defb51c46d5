import { getRangeInstants } from '../../../utils/statsRange';

const NOW = new Date(2027, 2, 30, 15, 45);

test('"30 days" covers today and the 29 local days before it', () => {
  expect(getRangeInstants({ preset: 'last30Days' }, NOW)).toEqual({ from: new Date(2027, 2, 1).toISOString() });
});

test('"This year" starts at local midnight on 1 January', () => {
  expect(getRangeInstants({ preset: 'thisYear' }, NOW)).toEqual({ from: new Date(2027, 0, 1).toISOString() });
});

test('a custom range covers both of its local days in full', () => {
  expect(getRangeInstants({ preset: 'custom', fromDate: '2027-03-04', toDate: '2027-03-28' }, NOW)).toEqual({
    from: new Date(2027, 2, 4).toISOString(),
    to: new Date(2027, 2, 28, 23, 59, 59, 999).toISOString(),
  });
});
