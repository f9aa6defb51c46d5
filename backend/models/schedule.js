import sql from 'sql-template-tag';
import { selectSessionCard } from './sessionViews.js';
import { canSeeSession } from './visibility.js';

function matchesView(view, now) {
  const conditionsByView = {
    upcoming: sql`rsvp IN ('going', 'requested', 'waitlisted') AND end_at > ${now} AND status <> 'final'`,
    invites: sql`rsvp = 'invited' AND start_at > ${now} AND status = 'scheduled'`,
    past: sql`rsvp = 'going' AND (end_at <= ${now} OR status = 'final')`,
  };
  return conditionsByView[view];
}

/** `after` is the `[startAt, id]` of the previous page's last item. The past view lists the latest first. */
export function listScheduledSessions(database, { viewerId, view, now, after, limit }) {
  const [operator, order] = view === 'past' ? [sql`<`, sql`start_at DESC, id DESC`] : [sql`>`, sql`start_at, id`];
  return database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)} FROM (
      SELECT sessions.* FROM attendances JOIN sessions ON sessions.id = attendances.session_id
      WHERE attendances.user_id = ${viewerId} AND ${matchesView(view, now)} AND ${canSeeSession(viewerId)}
        AND ${after ? sql`(start_at, id) ${operator} (${after[0]}, ${after[1]})` : sql`true`}
      ORDER BY ${order} LIMIT ${limit}
    ) sessions ORDER BY ${order}`);
}
