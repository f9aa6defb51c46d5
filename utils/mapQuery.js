import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** The first and last day of the range. "This week" is seven days, so that it is not empty on a Sunday. */
function getDays({ preset, fromDate, toDate }, now) {
  switch (preset) {
    case 'today':
      return [now, now];
    case 'week':
      return [now, addDays(now, 6)];
    case 'weekend':
      return [addDays(endOfISOWeek(now), -1), endOfISOWeek(now)];
    case 'custom':
      return [fromDate, toDate].sort().map((date) => parseISO(date));
    default:
      return null;
  }
}

/** The query of `GET /map`. Ranges end on day boundaries, so that the cache key is stable within a day. */
export function buildMapParams({ centre, box, filters, now }) {
  const days = getDays(filters.dates, now);
  return {
    ...(box ?? { ...centre, radiusKm: filters.radiusKm }),
    kinds: filters.kinds.join(','),
    gameTypes: filters.gameTypes.join(','),
    ...(days && { from: startOfDay(days[0]).toISOString(), to: endOfDay(days[1]).toISOString() }),
  };
}
