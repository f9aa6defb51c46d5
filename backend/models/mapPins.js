import sql from 'sql-template-tag';
import { selectDistanceKm, selectNearest } from './geography.js';
import { isNextMatchOfSeries } from './series.js';
import { selectSessionCard } from './sessionViews.js';
import { USER_SUMMARY } from './users.js';
import { canSeeSession, canSeeUser } from './visibility.js';

const USER_COORDINATES = { lat: sql`coalesce(last_lat, home_lat)`, lng: sql`coalesce(last_lng, home_lng)` };

export function listSessionPins(database, { viewerId, area, gameTypes, from, to, limit }) {
  const selectMatches = (condition) =>
    selectNearest({
      table: sql`sessions`,
      coordinates: { lat: sql`pin_lat`, lng: sql`pin_lng` },
      area,
      limit,
      condition: sql`
        status = 'scheduled' AND end_at > ${from} AND ${to ? sql`start_at <= ${to}` : sql`true`}
        AND ${gameTypes.length > 0 ? sql`game_type = ANY (${gameTypes})` : sql`true`} AND ${canSeeSession(viewerId)}
        AND ${condition}`,
    });
  const sessions = selectMatches(isNextMatchOfSeries(selectMatches(sql`true`)));
  return database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)}, sessions.game_name AS title,
      ${selectDistanceKm(sql`sessions.point`, area.centre)} AS "distanceKm"
    FROM ${sessions} ORDER BY "distanceKm", sessions.id`);
}

export function listPlayerPins(database, { viewerId, area, gameTypes, limit }) {
  const ownsGameType = sql`
    EXISTS (SELECT FROM collection_items WHERE user_id = users.id AND game_type = ANY (${gameTypes}) OFFSET 0)`;
  const users = selectNearest({
    table: sql`users`,
    coordinates: USER_COORDINATES,
    area,
    limit,
    condition: sql`id <> ${viewerId} AND ${canSeeUser(viewerId)} AND ${gameTypes.length > 0 ? ownsGameType : sql`true`}`,
  });
  return database.queryRows(sql`
    SELECT 'player' AS kind, users.id, ${USER_COORDINATES.lat} AS lat, ${USER_COORDINATES.lng} AS lng,
      users.display_name AS title, ${USER_SUMMARY} AS user, users.exact_position_at IS NULL AS "isApproximate",
      ${selectDistanceKm(sql`users.point`, area.centre)} AS "distanceKm"
    FROM ${users} ORDER BY "distanceKm", users.id`);
}
