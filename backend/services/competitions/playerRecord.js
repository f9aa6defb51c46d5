import { listCurrentMatches } from '../../models/matches.js';
import { listCompetitionTotalsByGame, listPlacings } from '../../models/placings.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';
import { timeCursorSchema } from '../../utils/timeCursor.js';

const MAX_CURRENT_MATCH_COUNT = 10;

export async function getCurrentMatches({ database, clock }, { userId }) {
  const items = await listCurrentMatches(database, { userId, now: clock.getNow(), limit: MAX_CURRENT_MATCH_COUNT });
  return { items, nextCursor: null };
}

/** @param filter `{userId, from?, to?, gameName?}` */
export async function getCompetitionStats({ database }, { cursor, limit, ...filter }) {
  const before = decodeCursor(cursor, timeCursorSchema);
  const [placings, games] = await Promise.all([
    listPlacings(database, { filter, before, limit: limit + 1 }),
    listCompetitionTotalsByGame(database, filter),
  ]);
  return { ...buildPage(placings, { limit, getCursorValues: (item) => [item.startAt, item.eventId] }), games };
}
