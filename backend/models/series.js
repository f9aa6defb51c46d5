import sql from 'sql-template-tag';
import { selectSessionCard } from './sessionViews.js';
import { canSeeSession } from './visibility.js';

export function listSeriesCards(database, { seriesId, viewerId }) {
  return database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)} FROM sessions
    WHERE series_id = ${seriesId} AND ${canSeeSession(viewerId)} ORDER BY start_at, occurrence_index`);
}

/**
 * A condition on the `sessions` row in scope: it is in no series, or it is the earliest match of its series.
 * `selectMatches(condition)` returns the search's matches that also satisfy `condition`, as a subquery.
 */
export function isNextMatchOfSeries(selectMatches) {
  // The subquery shadows `sessions`, so `series` carries the outer row's series_id into it.
  return sql`(sessions.series_id IS NULL OR sessions.id = (
    SELECT next_match.id FROM (SELECT sessions.series_id AS id) series, LATERAL (
      SELECT id FROM ${selectMatches(sql`series_id = series.id`)} ORDER BY start_at, occurrence_index LIMIT 1
    ) next_match
  ))`;
}
