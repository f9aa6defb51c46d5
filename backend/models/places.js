import sql from 'sql-template-tag';
import { toPoint } from './geography.js';

export function findNearestPlace(database, point) {
  return database.queryRow(sql`
    SELECT name, region, country, lat, lng, timezone FROM places ORDER BY point <-> ${toPoint(point)} LIMIT 1`);
}
