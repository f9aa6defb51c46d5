import sql from 'sql-template-tag';
import { selectByGame, selectPlays } from './stats.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

// A win beats a draw and a draw beats a loss. An unranked result on either side counts only in `played`.
const RECORD = sql`
  count(*) AS played,
  count(*) FILTER (WHERE (result, opponent_result) IN (('win', 'loss'), ('win', 'draw'), ('draw', 'loss'))) AS wins,
  count(*) FILTER (WHERE (opponent_result, result) IN (('win', 'loss'), ('win', 'draw'), ('draw', 'loss'))) AS losses,
  count(*) FILTER (WHERE result = opponent_result AND result = 'draw') AS draws,
  count(*) FILTER (WHERE result = opponent_result AND result IN ('win', 'loss')) AS together`;

export function findHeadToHead(database, { filter, opponentId }) {
  return database.queryRow(sql`
    WITH encounters AS MATERIALIZED (
      SELECT start_at, game_key, result,
        opponent_results[array_position(opponent_ids, ${opponentId})] AS opponent_result
      FROM (${selectPlays(filter)}) plays WHERE attended AND ${opponentId} = ANY (opponent_ids)
    )
    SELECT
      (SELECT to_json(overall) FROM (SELECT ${RECORD} FROM encounters) overall) AS overall,
      ${selectByGame({ userId: filter.userId, source: sql`encounters`, aggregates: RECORD })} AS games`);
}

export function listFrequentOpponents(database, { filter, limit }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, played, wins, losses, draws, together
    FROM (
      SELECT opponent_id, ${RECORD} FROM (
        SELECT result, unnest(opponent_ids) AS opponent_id, unnest(opponent_results) AS opponent_result
        FROM (${selectPlays(filter)}) plays WHERE attended
      ) encounters GROUP BY opponent_id
    ) records
    JOIN users ON users.id = records.opponent_id
    WHERE ${canSeeUser(filter.userId)}
    ORDER BY played DESC, users.id LIMIT ${limit}`);
}
