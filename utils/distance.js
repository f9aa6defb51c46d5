const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const getHaversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;

/** The great-circle distance between two `{lat, lng}` points. */
export function getDistanceKm(from, to) {
  const parallelScale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = getHaversine(to.lat - from.lat) + parallelScale * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
