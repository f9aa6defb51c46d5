import { format, parseISO, subMonths } from 'date-fns';
import { listFrequentOpponents } from '../models/headToHead.js';
import { findLastGame, findStats, listPlayHistory } from '../models/stats.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { timeCursorSchema } from '../utils/timeCursor.js';

const CHART_MONTH_COUNT = 12;
const MAX_OPPONENT_COUNT = 10;

/** The months up to `rangeEnd`, oldest first, with the empty ones filled in. */
function buildMonths(playedByMonth, rangeEnd) {
  // A venue east of Greenwich starts a month before UTC does.
  const lastMonth = [rangeEnd.toISOString().slice(0, 7), ...Object.keys(playedByMonth)].sort().at(-1);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = format(subMonths(parseISO(lastMonth), CHART_MONTH_COUNT - 1 - index), 'yyyy-MM');
    return { month, played: playedByMonth[month] ?? 0 };
  });
}

/** @param filter `{userId, from?, to?, gameName?}` */
export async function getStats({ database, clock }, filter) {
  const [{ playedByMonth, ...stats }, lastGame, opponents] = await Promise.all([
    findStats(database, filter),
    findLastGame(database, filter),
    listFrequentOpponents(database, { filter, limit: MAX_OPPONENT_COUNT }),
  ]);
  const now = clock.getNow();
  const rangeEnd = filter.to && filter.to < now ? filter.to : now;
  return { ...stats, months: buildMonths(playedByMonth, rangeEnd), lastGame: lastGame ?? null, opponents };
}

export async function getPlayHistory({ database }, { cursor, limit, ...filter }) {
  const before = decodeCursor(cursor, timeCursorSchema);
  const rows = await listPlayHistory(database, { filter, before, limit: limit + 1 });
  return buildPage(rows, { limit, getCursorValues: (item) => [item.startAt, item.id] });
}
