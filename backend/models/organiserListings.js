import sql from 'sql-template-tag';
import { isPostedBy } from './events.js';
import { canSeeEvent, selectEventCard } from './eventViews.js';
import { selectSessionCard } from './sessionViews.js';
import { canSeeSession } from './visibility.js';

const MAX_LISTING_COUNT = sql`50`;

/** The upcoming and running `{events, sessions}` on the page of `organiser`, a store or group as `{kind, id}`. */
export async function listOrganiserListings(database, { organiser, viewerId, now }) {
  const events = await database.queryRows(sql`
    SELECT ${selectEventCard(viewerId)} FROM events
    WHERE ${isPostedBy(organiser)} AND status = 'upcoming' AND end_at > ${now} AND ${canSeeEvent(viewerId)}
    ORDER BY start_at, id LIMIT ${MAX_LISTING_COUNT}`);
  const sessions = await database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)} FROM sessions
    WHERE ${organiser.kind === 'store' ? sql`store_id` : sql`group_id`} = ${organiser.id}
      AND status = 'scheduled' AND end_at > ${now} AND ${canSeeSession(viewerId)}
    ORDER BY start_at, id LIMIT ${MAX_LISTING_COUNT}`);
  return { events, sessions };
}
