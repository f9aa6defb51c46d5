import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

/**
 * The games that the going attendees own, merged by name: those that suit `playerCount`, then those with no known
 * range, then the rest. `after` is the `[rank, nameKey]` of the previous page's last row.
 */
export function listSessionGames(database, { sessionId, viewerId, playerCount, after, limit }) {
  return database.queryRows(sql`
    WITH items AS (
      SELECT collection_items.*,
        CASE WHEN num_nonnulls(min_players, max_players) > 0 THEN
          coalesce(min_players <= ${playerCount}, true) AND coalesce(max_players >= ${playerCount}, true)
        END AS suits_player_count
      FROM attendances
      JOIN users ON users.id = attendances.user_id
      JOIN collection_items ON collection_items.user_id = users.id
      WHERE attendances.session_id = ${sessionId} AND attendances.rsvp = 'going' AND ${canSeeUser(viewerId)}
    ), games AS (
      SELECT name_key, min(name) AS name, min(game_type) AS game_type, min(min_players) AS min_players,
        max(max_players) AS max_players, bool_or(suits_player_count) AS suits_player_count,
        CASE bool_or(suits_player_count) WHEN true THEN 0 WHEN false THEN 2 ELSE 1 END AS rank,
        array_agg(user_id) AS owner_ids
      FROM items GROUP BY name_key
    )
    SELECT name, name_key AS "nameKey", game_type AS "gameType", min_players AS "minPlayers",
      max_players AS "maxPlayers", suits_player_count AS "suitsPlayerCount", rank,
      to_json(ARRAY(SELECT ${USER_SUMMARY} FROM users WHERE id = ANY (owner_ids) ORDER BY display_name, id)) AS owners
    FROM games WHERE ${after ? sql`(rank, name_key) > (${after[0]}, ${after[1]})` : sql`true`}
    ORDER BY rank, name_key LIMIT ${limit}`);
}
