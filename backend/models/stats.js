import sql from 'sql-template-tag';
import { selectSessionCard } from './sessionViews.js';
import { canSeeSession } from './visibility.js';

/** One row per final session that the user was going to, no-shows included. Every filter is optional. */
export function selectPlays({ userId, from = null, to = null, gameName = null }) {
  return sql`
    SELECT * FROM plays
    WHERE user_id = ${userId}
      AND start_at BETWEEN coalesce(${from}::timestamptz, '-infinity') AND coalesce(${to}::timestamptz, 'infinity')
      AND (${gameName}::text IS NULL OR game_key = (SELECT normalize_name(${gameName})))`;
}

/**
 * A JSON array with one object per game in the relation `source`, most played first. `aggregates` must include
 * `played`. A game is shown as it was entered most recently.
 */
export function selectByGame({ userId, source, aggregates }) {
  return sql`to_json(ARRAY(
    SELECT to_jsonb(latest) || to_jsonb(totals) - 'game_key' - 'last_start_at'
    FROM (SELECT game_key, max(start_at) AS last_start_at, ${aggregates} FROM ${source} GROUP BY game_key) totals,
      LATERAL (
        SELECT game_name AS "gameName", game_type AS "gameType" FROM plays
        WHERE user_id = ${userId} AND start_at = last_start_at AND game_key = totals.game_key
        ORDER BY session_id DESC LIMIT 1
      ) latest
    ORDER BY played DESC, "gameName"
  ))`;
}

/** Rounding a `numeric` takes a half upwards. An empty denominator gives NULL. */
function selectPercentage(numerator, denominator) {
  return sql`round(100.0 * ${numerator} / nullif(${denominator}, 0))::integer`;
}

const PLAYED_COUNT = sql`count(*) FILTER (WHERE attended)`;
const WIN_COUNT = sql`count(*) FILTER (WHERE result = 'win')`;

const TOTALS = sql`
  ${PLAYED_COUNT} AS played, ${WIN_COUNT} AS wins,
  count(*) FILTER (WHERE result = 'loss') AS losses,
  count(*) FILTER (WHERE result = 'draw') AS draws,
  count(*) FILTER (WHERE result = 'unranked') AS unranked,
  count(*) FILTER (WHERE NOT attended) AS "noShows",
  ${selectPercentage(WIN_COUNT, sql`count(*) FILTER (WHERE result <> 'unranked')`)} AS "winRate",
  ${selectPercentage(PLAYED_COUNT, sql`count(*)`)} AS "attendanceRate"`;

/** All-time totals, which any user who can see the profile may have. */
export function findStatsSummary(database, userId) {
  return database.queryRow(sql`SELECT ${TOTALS} FROM (${selectPlays({ userId })}) plays`);
}

export function findLastGame(database, filter) {
  return database.queryRow(sql`
    SELECT session_id AS "sessionId", game_name AS "gameName", game_type AS "gameType", start_at AS "startAt", result
    FROM (${selectPlays(filter)}) plays WHERE attended ORDER BY start_at DESC, session_id DESC LIMIT 1`);
}

/** `playedByMonth` is keyed by the venue's calendar month, such as `2027-03`, and omits empty months. */
export function findStats(database, filter) {
  return database.queryRow(sql`
    WITH filtered AS NOT MATERIALIZED (${selectPlays(filter)})
    SELECT
      (SELECT to_json(overall) FROM (SELECT ${TOTALS} FROM filtered) overall) AS overall,
      ${selectByGame({ userId: filter.userId, source: sql`filtered`, aggregates: TOTALS })} AS games,
      (SELECT coalesce(json_object_agg(month, played), '{}') FROM (
        SELECT month, count(*) AS played FROM filtered WHERE attended GROUP BY 1
      ) months) AS "playedByMonth",
      (SELECT count(*) FROM filtered WHERE result = 'win' AND ((start_at, session_id) < (
        SELECT start_at, session_id FROM filtered WHERE result IN ('loss', 'draw')
        ORDER BY start_at DESC, session_id DESC LIMIT 1
      )) IS NOT TRUE) AS "winStreak"`);
}

/**
 * Latest first. `before` is the `[startAt, id]` of the previous page's last item.
 * OFFSET 0 keeps the join a lookup per play, which stops at `limit`.
 */
export function listPlayHistory(database, { filter, before, limit }) {
  return database.queryRows(sql`
    SELECT ${selectSessionCard(filter.userId)} FROM (
      SELECT sessions.* FROM (
        ${selectPlays(filter)} AND ${before ? sql`(start_at, session_id) < (${before[0]}, ${before[1]})` : sql`true`}
        ORDER BY start_at DESC, session_id DESC
      ) plays
      CROSS JOIN LATERAL (
        SELECT * FROM sessions WHERE id = plays.session_id AND ${canSeeSession(filter.userId)} OFFSET 0
      ) sessions
      ORDER BY plays.start_at DESC, plays.session_id DESC LIMIT ${limit}
    ) sessions ORDER BY start_at DESC, id DESC`);
}
