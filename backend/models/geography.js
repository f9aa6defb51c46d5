import sql from 'sql-template-tag';
import { EARTH_RADIUS_KM } from '../utils/geography.js';

export function toPoint({ lat, lng }) {
  return sql`to_point(${lat}, ${lng})`;
}

export function roundCoordinate(coordinate) {
  return sql`round((${coordinate})::double precision::numeric, 2)::double precision`;
}

/** The surface distance from the cube column `point` to `centre`, to 0.01 km. */
export function selectDistanceKm(point, centre) {
  const diameterKm = sql`${2 * EARTH_RADIUS_KM}::double precision`;
  return sql`round(100 * ${diameterKm} * asin(least(1, (${point} <-> ${toPoint(centre)}) / 1000 / ${diameterKm}))) / 100`;
}

function isInBox({ lat, lng }, { west, south, east, north }) {
  const isInLongitudeRange =
    west <= east ? sql`${lng} BETWEEN ${west} AND ${east}` : sql`(${lng} >= ${west} OR ${lng} <= ${east})`;
  return sql`${lat} BETWEEN ${south} AND ${north} AND ${isInLongitudeRange}`;
}

/**
 * The nearest `limit` rows of `table` in `area` that satisfy `condition`, as a subquery with the table's name.
 * `table` needs a cube column `point`; `coordinates` holds its `lat` and `lng` expressions.
 * The radius test is outside the limited subquery, so that the GiST scan stops at the area's bounding cube.
 */
export function selectNearest({ table, coordinates, area, condition, limit }) {
  const centre = toPoint(area.centre);
  return sql`(
    SELECT * FROM (
      SELECT * FROM ${table}
      WHERE point <@ cube_enlarge(${centre}, ${area.radiusKm * 1000}, 3)
        AND ${area.box ? isInBox(coordinates, area.box) : sql`true`} AND ${condition}
      ORDER BY point <-> ${centre} LIMIT ${limit}
    ) candidates
    WHERE ${selectDistanceKm(sql`point`, area.centre)} <= ${area.radiusKm}
  ) ${table}`;
}

/**
 * One page of the rows of the subquery `source` in `area`, with their distance in metres as `sort_key`.
 * `after` is the `[sort_key, id]` of the previous page's last row. The index orders by distance only, so the scan takes
 * every row that ties with the last one before `id` decides.
 */
export function selectNearestPage({ source, area, after, limit }) {
  const centre = toPoint(area.centre);
  const distance = sql`point <-> ${centre}`;
  return sql`(
    SELECT * FROM (
      SELECT *, ${distance} AS sort_key FROM ${source} source
      WHERE point <@ cube_enlarge(${centre}, ${area.radiusKm * 1000}, 3)
        AND ${after ? sql`(${distance}, id) > (${after[0]}, ${after[1]})` : sql`true`}
      ORDER BY sort_key FETCH FIRST ${limit} ROWS WITH TIES
    ) candidates
    WHERE ${selectDistanceKm(sql`point`, area.centre)} <= ${area.radiusKm}
    ORDER BY sort_key, id LIMIT ${limit}
  )`;
}
