import sql from 'sql-template-tag';
import { canSeeEvent, selectEventCard } from './eventViews.js';
import { selectDistanceKm, selectNearest } from './geography.js';
import { canSeeGroup, selectGroupCard } from './groups.js';
import { canSeeStore, STORE_CARD } from './stores.js';

const COORDINATES = { lat: sql`lat`, lng: sql`lng` };

function listPins(database, { table, columns, condition, area, limit }) {
  return database.queryRows(sql`
    SELECT ${columns}, ${selectDistanceKm(sql`point`, area.centre)} AS "distanceKm"
    FROM ${selectNearest({ table, coordinates: COORDINATES, area, condition, limit })} ORDER BY "distanceKm", id`);
}

function hasAnyGameType(gameTypes) {
  return gameTypes.length > 0 ? sql`game_types && ${gameTypes}` : sql`true`;
}

export function listStorePins(database, { viewerId, area, gameTypes, limit }) {
  return listPins(database, {
    table: sql`stores`,
    columns: sql`${STORE_CARD}, stores.name AS title`,
    condition: sql`${hasAnyGameType(gameTypes)} AND ${canSeeStore(viewerId)}`,
    area,
    limit,
  });
}

export function listGroupPins(database, { viewerId, area, gameTypes, limit }) {
  return listPins(database, {
    table: sql`groups`,
    columns: sql`${selectGroupCard(viewerId)}, groups.name AS title`,
    condition: sql`${hasAnyGameType(gameTypes)} AND ${canSeeGroup(viewerId)}`,
    area,
    limit,
  });
}

export function listEventPins(database, { viewerId, area, gameTypes, from, to, limit }) {
  return listPins(database, {
    table: sql`events`,
    columns: selectEventCard(viewerId),
    condition: sql`
      status = 'upcoming' AND end_at > ${from} AND ${to ? sql`start_at <= ${to}` : sql`true`}
      AND ${gameTypes.length > 0 ? sql`game_type = ANY (${gameTypes})` : sql`true`} AND ${canSeeEvent(viewerId)}`,
    area,
    limit,
  });
}
