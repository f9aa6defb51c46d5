import sql from 'sql-template-tag';
import { toPoint } from './geography.js';

export function findPrivatePlacePin(database, { hostId, point, maxDistanceMetres }) {
  return database.queryRow(sql`
    SELECT pin_lat AS lat, pin_lng AS lng FROM private_place_pins
    WHERE host_id = ${hostId} AND point <-> ${toPoint(point)} <= ${maxDistanceMetres}
    ORDER BY point <-> ${toPoint(point)} LIMIT 1`);
}

export function insertPrivatePlacePin(database, { hostId, point, pin }) {
  return database.execute(sql`
    INSERT INTO private_place_pins (host_id, point, pin_lat, pin_lng)
    VALUES (${hostId}, ${toPoint(point)}, ${pin.lat}, ${pin.lng})`);
}
