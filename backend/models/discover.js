import sql from 'sql-template-tag';
import { selectDistanceKm, selectNearestPage } from './geography.js';
import { canSeeGroup, selectGroupCard } from './groups.js';
import { matchesText } from './textSearch.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser, isFriendOf } from './visibility.js';

// Every row has a `sortKey`, which with `id` orders and pages the results: the distance in metres, or one of these.
const EXACT_HANDLE_SORT_KEY = -1;
export const NO_POSITION_SORT_KEY = 1e9;

const COMMON_GAME_PREVIEW_COUNT = sql`3`;

function matchesGameName(q) {
  return matchesText(sql`(' ' || name_key)`, q);
}

/** The names in the collection of the `users` row in scope that match `q`. OFFSET 0 keeps the lookup on `user_id`. */
function selectMatchingGames(q) {
  return sql`
    SELECT name FROM (SELECT name, name_key FROM collection_items WHERE user_id = users.id OFFSET 0) games
    WHERE ${matchesGameName(q)}`;
}

/** The matches of `q` from the trigram indexes, or null past `maxCount`. A user who matches several times is repeated. */
export async function findMatchingUserIds(database, { q, maxCount }) {
  const { ids } = await database.queryRow(sql`
    SELECT CASE WHEN count(*) <= ${maxCount} THEN coalesce(json_agg(id), '[]') END AS ids FROM (
      SELECT id FROM users WHERE ${matchesText(sql`search_text`, q)}
      UNION ALL SELECT user_id FROM collection_items WHERE ${matchesGameName(q)}
      LIMIT ${maxCount + 1}
    ) matches`);
  return ids;
}

/** The other visible users that match, without the exact handle. `candidateIds`, when given, are all the matches. */
function selectMatchingUsers({ viewerId, q, handle, candidateIds }) {
  const isListed = sql`id <> ${viewerId} AND handle <> ${handle} AND ${canSeeUser(viewerId)}`;
  if (candidateIds) {
    // OFFSET 0 stops the planner from walking the point index in search of a few ids.
    return sql`(SELECT * FROM users WHERE id = ANY (${candidateIds}) AND ${isListed} OFFSET 0)`;
  }
  const isMatch = q ? sql`(${matchesText(sql`search_text`, q)} OR EXISTS (${selectMatchingGames(q)}))` : sql`true`;
  return sql`(SELECT * FROM users WHERE ${isMatch} AND ${isListed})`;
}

/** `page` is a subquery of `users` rows with a `sort_key`. */
function listPlayerRows(database, page, { viewerId, q, area }) {
  // OFFSET 0 keeps this one lookup per game of theirs; a join would read the viewer's whole collection for each row.
  const commonGames = sql`
    collection_items theirs, LATERAL (
      SELECT name FROM collection_items WHERE user_id = ${viewerId} AND name_key = theirs.name_key OFFSET 0
    ) own WHERE theirs.user_id = users.id`;
  return database.queryRows(sql`
    SELECT 'player' AS kind, users.id, users.display_name AS title, ${USER_SUMMARY} AS user,
      CASE WHEN point IS NOT NULL THEN ${selectDistanceKm(sql`point`, area.centre)} END AS "distanceKm",
      ${isFriendOf(viewerId, sql`users.id`)} AS "isFriend",
      (SELECT count(*) FROM ${commonGames}) AS "commonGameCount",
      ARRAY(SELECT own.name FROM ${commonGames} ORDER BY name_key LIMIT ${COMMON_GAME_PREVIEW_COUNT}) AS "commonGames",
      ${q ? sql`(${selectMatchingGames(q)} ORDER BY name_key LIMIT 1)` : sql`NULL`} AS "matchedGame",
      sort_key AS "sortKey"
    FROM ${page} users ORDER BY sort_key, users.id`);
}

export function listPlayersByExactHandle(database, search) {
  const page = sql`(
    SELECT *, ${EXACT_HANDLE_SORT_KEY}::double precision AS sort_key FROM users
    WHERE handle = ${search.handle} AND id <> ${search.viewerId} AND ${canSeeUser(search.viewerId)})`;
  return listPlayerRows(database, page, search);
}

export function listNearestPlayers(database, search) {
  return listPlayerRows(database, selectNearestPage({ ...search, source: selectMatchingUsers(search) }), search);
}

export function listPlayersWithoutPosition(database, search) {
  const { after, limit } = search;
  const page = sql`(
    SELECT *, ${NO_POSITION_SORT_KEY}::double precision AS sort_key FROM ${selectMatchingUsers(search)} matches
    WHERE point IS NULL AND ${after?.[0] === NO_POSITION_SORT_KEY ? sql`id > ${after[1]}` : sql`true`}
    ORDER BY id LIMIT ${limit})`;
  return listPlayerRows(database, page, search);
}

export function listNearestGroups(database, { viewerId, kind, q, area, after, limit }) {
  const source = sql`(
    SELECT * FROM groups
    WHERE kind = ${kind} AND ${q ? matchesText(sql`search_text`, q) : sql`true`} AND ${canSeeGroup(viewerId)})`;
  return database.queryRows(sql`
    SELECT ${selectGroupCard(viewerId)}, groups.name AS title,
      ${selectDistanceKm(sql`point`, area.centre)} AS "distanceKm", sort_key AS "sortKey"
    FROM ${selectNearestPage({ source, area, after, limit })} groups ORDER BY sort_key, id`);
}
