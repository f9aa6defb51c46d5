import { subHours } from 'date-fns';
import sql from 'sql-template-tag';

// A competition that nobody finishes leaves Plans this long after its end time.
const MAX_OVERRUN_HOURS = 24;

// The conditions in this file apply to the `events` row in scope.
const HAS_ROUNDS = sql`EXISTS (SELECT FROM matches WHERE matches.event_id = events.id)`;
const IS_FINISHED = sql`EXISTS (SELECT FROM placings WHERE placings.event_id = events.id)`;

export const IS_COMPETITION_RUNNING = sql`(
  events.kind = 'competition' AND events.status <> 'cancelled' AND ${HAS_ROUNDS} AND NOT ${IS_FINISHED})`;

/** Running, and at most `MAX_OVERRUN_HOURS` past its end time. */
export function isCurrentCompetition(now) {
  return sql`(events.end_at > ${subHours(now, MAX_OVERRUN_HOURS)} AND ${IS_COMPETITION_RUNNING})`;
}

export function findCompetitionProgress(database, eventId) {
  return database.queryRow(sql`
    SELECT ${HAS_ROUNDS} AS "hasRounds", ${IS_FINISHED} AS "isFinished" FROM events WHERE id = ${eventId}`);
}
