import sql from 'sql-template-tag';
import { GAME_LABEL, selectPlays } from './stats.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

/** One row per play and other player, where both attended. */
function selectEncounters(filter) {
  return sql`
    SELECT plays.*, other.user_id AS opponent_id, other.result AS opponent_result
    FROM (${selectPlays(filter)}) plays
    JOIN attendances other ON other.session_id = plays.session_id AND other.user_id <> ${filter.userId}
    WHERE plays.attended AND other.attended`;
}

// A win beats a draw and a draw beats a loss. An unranked result on either side counts only in `played`.
const RECORD = sql`
  count(*) AS played,
  count(*) FILTER (WHERE (result, opponent_result) IN (('win', 'loss'), ('win', 'draw'), ('draw', 'loss'))) AS wins,
  count(*) FILTER (WHERE (opponent_result, result) IN (('win', 'loss'), ('win', 'draw'), ('draw', 'loss'))) AS losses,
  count(*) FILTER (WHERE result = opponent_result AND result = 'draw') AS draws,
  count(*) FILTER (WHERE result = opponent_result AND result IN ('win', 'loss')) AS together`;

export function findHeadToHead(database, { filter, opponentId }) {
  return database.queryRow(sql`
    WITH encounters AS MATERIALIZED (${selectEncounters(filter)} AND other.user_id = ${opponentId})
    SELECT
      (SELECT to_json(overall) FROM (SELECT ${RECORD} FROM encounters) overall) AS overall,
      to_json(ARRAY(
        SELECT games FROM (SELECT ${GAME_LABEL}, ${RECORD} FROM encounters GROUP BY game_key) games
        ORDER BY played DESC, "gameName"
      )) AS games`);
}

export function listFrequentOpponents(database, { filter, limit }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, played, wins, losses, draws, together
    FROM (SELECT opponent_id, ${RECORD} FROM (${selectEncounters(filter)}) encounters GROUP BY opponent_id) records
    JOIN users ON users.id = records.opponent_id
    WHERE ${canSeeUser(filter.userId)}
    ORDER BY played DESC, users.id LIMIT ${limit}`);
}
