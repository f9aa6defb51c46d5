import sql from 'sql-template-tag';
import { selectSessionCard } from './sessionViews.js';
import { canSeeSession } from './visibility.js';

export function listSeriesCards(database, { seriesId, viewerId }) {
  return database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)} FROM sessions
    WHERE series_id = ${seriesId} AND ${canSeeSession(viewerId)} ORDER BY start_at, occurrence_index`);
}

/**
 * A condition on the `sessions` row in scope: no earlier date of its series matches the search.
 * `matches` is the search as a subquery on `sessions`.
 */
export function isNextMatchOfSeries(matches) {
  // The CTE shadows the table, so `matches` reads only the earlier dates and cannot fall back on the spatial index.
  return sql`(sessions.series_id IS NULL OR NOT EXISTS (
    WITH sessions AS MATERIALIZED (
      SELECT * FROM sessions earlier
      WHERE earlier.series_id = sessions.series_id
        AND (earlier.start_at, earlier.occurrence_index) < (sessions.start_at, sessions.occurrence_index)
    )
    SELECT FROM ${matches}
  ))`;
}
