export const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;
const wrapLongitude = (lng) => ((lng + 540) % 360) - 180;

/** The point at `distanceKm` from `origin` along the initial `bearingDegrees`. */
export function offsetPoint(origin, { distanceKm, bearingDegrees }) {
  const { sin, cos, asin, atan2 } = Math;
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);
  const lat = asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearing));
  const lngDelta = atan2(sin(bearing) * sin(angle) * cos(originLat), cos(angle) - sin(originLat) * sin(lat));
  return { lat: toDegrees(lat), lng: wrapLongitude(origin.lng + toDegrees(lngDelta)) };
}

/** A search area for a box: its centre and a radius that encloses it. `west > east` crosses longitude 180. */
export function createBoxArea(box) {
  const width = box.west <= box.east ? box.east - box.west : box.east - box.west + 360;
  const height = box.north - box.south;
  const centre = { lat: box.south + height / 2, lng: wrapLongitude(box.west + width / 2) };
  // The path along the parallel and then the meridian is never shorter than the great circle.
  const pathDegrees = (width / 2) * Math.cos(toRadians(centre.lat)) + height / 2;
  return { centre, radiusKm: toRadians(pathDegrees) * EARTH_RADIUS_KM, box };
}
