import sql from 'sql-template-tag';
import { isCurrentCompetition } from './competitionProgress.js';
import { canSeeEvent, selectEventCard } from './eventViews.js';
import { IS_ENTRY } from './registrations.js';
import { selectSessionCard } from './sessionViews.js';
import { canSeeSession, canSeeUser } from './visibility.js';

function matchesView(view, now) {
  const conditionsByView = {
    upcoming: sql`rsvp IN ('going', 'requested', 'waitlisted') AND end_at > ${now}`,
    invites: sql`rsvp = 'invited' AND start_at > ${now} AND status = 'scheduled'`,
    past: sql`rsvp = 'going' AND end_at <= ${now}`,
  };
  return conditionsByView[view];
}

/** `after` is the `[startAt, id]` of the previous page's last item. The past view lists the latest first. */
function getPaging({ view, after }) {
  const [operator, order] = view === 'past' ? [sql`<`, sql`start_at DESC, id DESC`] : [sql`>`, sql`start_at, id`];
  return { order, isAfterCursor: after ? sql`(start_at, id) ${operator} (${after[0]}, ${after[1]})` : sql`true` };
}

/** Leaves out final sessions, which `listPlayHistory` lists. */
export function listScheduledSessions(database, { viewerId, view, now, after, limit }) {
  const { order, isAfterCursor } = getPaging({ view, after });
  return database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)}, (
      SELECT count(*) FROM attendances JOIN users ON users.id = attendances.user_id
      WHERE sessions.host_id = ${viewerId} AND sessions.start_at > ${now}
        AND attendances.session_id = sessions.id AND attendances.rsvp = 'requested' AND ${canSeeUser(viewerId)}
    ) AS "requestCount"
    FROM (
      SELECT sessions.* FROM attendances JOIN sessions ON sessions.id = attendances.session_id
      WHERE attendances.user_id = ${viewerId} AND NOT attendances.is_final AND ${matchesView(view, now)}
        AND ${canSeeSession(viewerId)} AND ${isAfterCursor}
      ORDER BY ${order} LIMIT ${limit}
    ) sessions ORDER BY ${order}`);
}

/** The events that the viewer has entered or organises and, in the upcoming view, is waiting for. */
export function listScheduledEvents(database, { viewerId, view, now, after, limit }) {
  const { order, isAfterCursor } = getPaging({ view, after });
  const hasEnded = sql`((end_at <= ${now} OR status = 'past') AND NOT ${isCurrentCompetition(now)})`;
  const [matchesTime, matchesState] =
    view === 'past' ? [hasEnded, IS_ENTRY] : [sql`NOT ${hasEnded}`, sql`state <> 'removed'`];
  return database.queryRows(sql`
    SELECT ${selectEventCard(viewerId)} FROM (
      SELECT * FROM events
      WHERE id = ANY (ARRAY(
        SELECT event_id FROM registrations WHERE user_id = ${viewerId} AND ${matchesState}
        UNION SELECT events.id FROM events JOIN stores ON stores.id = events.store_id WHERE owner_id = ${viewerId}
        UNION SELECT events.id FROM events JOIN memberships USING (group_id)
          WHERE user_id = ${viewerId} AND role = 'organiser'
      )) AND ${matchesTime} AND ${canSeeEvent(viewerId)} AND ${isAfterCursor}
      ORDER BY ${order} LIMIT ${limit}
    ) events ORDER BY ${order}`);
}
