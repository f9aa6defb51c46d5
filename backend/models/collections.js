import sql from 'sql-template-tag';
import { formatInstant } from './instants.js';

const PUBLIC_COLUMNS = sql`
  id, name, game_type AS "gameType", min_players AS "minPlayers", max_players AS "maxPlayers",
  ${formatInstant(sql`added_at`)} AS "addedAt"`;

/** For other users: a note is private to its owner. */
export function listCollectionItems(database, userId) {
  return database.queryRows(sql`
    SELECT ${PUBLIC_COLUMNS} FROM collection_items WHERE user_id = ${userId} ORDER BY name_key`);
}

export function listOwnCollectionItems(database, userId) {
  return database.queryRows(sql`
    SELECT ${PUBLIC_COLUMNS}, note FROM collection_items WHERE user_id = ${userId} ORDER BY name_key`);
}

export function listCollectionPreview(database, { userId, limit }) {
  return database.queryRows(sql`
    SELECT ${PUBLIC_COLUMNS} FROM collection_items WHERE user_id = ${userId}
    ORDER BY added_at DESC, name_key LIMIT ${limit}`);
}

export async function countCollectionItems(database, userId) {
  const { count } = await database.queryRow(sql`SELECT count(*) FROM collection_items WHERE user_id = ${userId}`);
  return count;
}

export function upsertCollectionItem(database, { userId, itemId, item, now }) {
  return database.queryRow(sql`
    INSERT INTO collection_items (user_id, id, name, game_type, note, min_players, max_players, added_at)
    VALUES (${userId}, ${itemId}, ${item.name}, ${item.gameType}, ${item.note || null}, ${item.minPlayers},
      ${item.maxPlayers}, ${now})
    ON CONFLICT (user_id, id) DO UPDATE
    SET name = excluded.name, game_type = excluded.game_type, note = excluded.note,
      min_players = excluded.min_players, max_players = excluded.max_players
    RETURNING ${PUBLIC_COLUMNS}, note`);
}

/** Skips names that the collection already has, or that repeat in `items`. Resolves to the number inserted. */
export function insertMissingCollectionItems(database, { userId, items, now }) {
  return database.execute(sql`
    INSERT INTO collection_items (user_id, id, name, game_type, min_players, max_players, added_at)
    SELECT ${userId}, gen_random_uuid(), name, "gameType", "minPlayers", "maxPlayers", ${now}
    FROM json_to_recordset(${JSON.stringify(items)})
      AS items (name text, "gameType" text, "minPlayers" integer, "maxPlayers" integer)
    ON CONFLICT (user_id, name_key) DO NOTHING`);
}

export function deleteCollectionItem(database, { userId, itemId }) {
  return database.execute(sql`DELETE FROM collection_items WHERE user_id = ${userId} AND id = ${itemId}`);
}

/** The user's played and owned games whose names contain `q`: exact match, then prefix, then most recently played. */
export function listUserGames(database, { userId, q, limit }) {
  return database.queryRows(sql`
    WITH search AS MATERIALIZED (SELECT normalize_name(${q}) AS key),
    played AS (
      SELECT DISTINCT ON (game_key) game_key AS name_key, game_name, game_type, start_at FROM (
        SELECT game_key, game_name, game_type, start_at FROM plays WHERE user_id = ${userId}
        UNION ALL
        SELECT game_key, game_name, game_type, start_at FROM attendances JOIN sessions ON sessions.id = session_id
        WHERE user_id = ${userId} AND NOT is_final AND rsvp = 'going' AND NOT sessions.is_hidden
      ) games, search
      WHERE strpos(game_key, search.key) > 0
      ORDER BY game_key, start_at DESC
    ),
    owned AS (
      SELECT collection_items.* FROM collection_items, search
      WHERE user_id = ${userId} AND strpos(name_key, search.key) > 0
    )
    SELECT coalesce(owned.name, played.game_name) AS name, coalesce(owned.game_type, played.game_type) AS "gameType",
      min_players AS "minPlayers", max_players AS "maxPlayers",
      CASE WHEN owned.id IS NULL THEN 'history' ELSE 'collection' END AS source
    FROM owned FULL JOIN played USING (name_key), search
    ORDER BY name_key = search.key DESC, starts_with(name_key, search.key) DESC, start_at DESC NULLS LAST,
      added_at DESC, name_key
    LIMIT ${limit}`);
}
