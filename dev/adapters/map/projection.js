export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;

const EQUATOR_METRES = 40075000;
const MAX_LATITUDE = 85.05;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Web Mercator coordinates, from 0 to 1 across the world. */
export function project(lng, lat) {
  const latRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** The width of the world in pixels. */
export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** The scale at the projected coordinate `y`. */
export function getPixelsPerMetre(y, zoom) {
  return (getWorldSize(zoom) * Math.cosh((0.5 - y) * 2 * Math.PI)) / EQUATOR_METRES;
}

/** The highest zoom at which a view of `width` by `height` shows the whole region. */
export function getZoomToFit({ lat, lng, latDelta, lngDelta }, { width, height }) {
  const projectedHeight = project(lng, lat - latDelta / 2).y - project(lng, lat + latDelta / 2).y;
  const worldSize = Math.min(width / (lngDelta / 360), height / projectedHeight);
  return clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_ZOOM);
}
