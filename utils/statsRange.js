import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

// A `range` is `{preset, fromDate, toDate}`. The dates ("2027-03-04") apply to the preset 'custom'.

const formatDate = (date) => lightFormat(date, 'yyyy-MM-dd');

export function createDefaultRange(now) {
  return { preset: 'allTime', fromDate: formatDate(subMonths(now, 3)), toDate: formatDate(now) };
}

/** The API's inclusive `{from, to}`, as instants at the day boundaries of the device's time zone. */
export function getRangeInstants({ preset, fromDate, toDate }, now) {
  switch (preset) {
    case 'last30Days':
      return { from: startOfDay(subDays(now, 29)).toISOString() };
    case 'thisYear':
      return { from: startOfYear(now).toISOString() };
    case 'custom':
      return { from: parseISO(fromDate).toISOString(), to: endOfDay(parseISO(toDate)).toISOString() };
    default:
      return {};
  }
}
