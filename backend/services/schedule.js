import { listScheduledEvents, listScheduledSessions } from '../models/schedule.js';
import { listPlayHistory } from '../models/stats.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { timeCursorSchema } from '../utils/timeCursor.js';

function compareByStart(first, second) {
  return first.startAt - second.startAt || (first.id < second.id ? -1 : 1);
}

export async function getSchedule({ database, clock }, { viewerId, view, cursor, limit }) {
  const search = {
    viewerId,
    view,
    now: clock.getNow(),
    after: decodeCursor(cursor, timeCursorSchema),
    limit: limit + 1,
  };
  const lists = await Promise.all([
    listScheduledSessions(database, search),
    view === 'invites' ? [] : listScheduledEvents(database, search),
    view === 'past'
      ? listPlayHistory(database, { filter: { userId: viewerId }, before: search.after, limit: search.limit })
      : [],
  ]);
  const rows = lists.flat().sort(compareByStart);
  return buildPage(view === 'past' ? rows.reverse() : rows, {
    limit,
    getCursorValues: (item) => [item.startAt, item.id],
  });
}
