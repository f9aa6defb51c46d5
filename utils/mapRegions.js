// A region is `{lat, lng, latDelta, lngDelta}` and spans the whole map view.
// `view` is `{width, height, coveredTop, coveredBottom}`: the view's size and the heights that controls cover.

const KM_PER_DEGREE = 111.2;
const TILE_SIZE = 256;
const MAX_LATITUDE = 85;

const clampLatitude = (lat) => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);
const getParallelScale = (lat) => Math.cos((clampLatitude(lat) * Math.PI) / 180);

/** The region that is `lngDelta` wide and has `centre` in the middle of the view's uncovered part. */
function createRegion(centre, lngDelta, view) {
  const latPerPoint = (lngDelta * getParallelScale(centre.lat)) / view.width;
  const lat = clampLatitude(centre.lat - (latPerPoint * (view.coveredBottom - view.coveredTop)) / 2);
  return { lat, lng: centre.lng, latDelta: latPerPoint * view.height, lngDelta };
}

/** The region whose uncovered part shows `radiusKm` around `centre`. */
export function getRegionForRadius(centre, radiusKm, view) {
  const diameterPoints = Math.min(view.width, view.height - view.coveredTop - view.coveredBottom);
  const widthKm = (2 * radiusKm * view.width) / diameterPoints;
  return createRegion(centre, widthKm / (KM_PER_DEGREE * getParallelScale(centre.lat)), view);
}

export function getRegionForZoom(centre, zoom, view) {
  return createRegion(centre, (360 * view.width) / (TILE_SIZE * 2 ** zoom), view);
}

/** The whole Web Mercator zoom level of `region`. */
export function getZoom(region, view) {
  return Math.max(0, Math.round(Math.log2((360 * view.width) / (TILE_SIZE * region.lngDelta))));
}

/** The `box` of `region`, in which `west > east` crosses longitude 180, and the `centre` of its part above the sheet. */
export function getVisibleArea({ lat, lng, latDelta, lngDelta }, view) {
  const north = clampLatitude(lat + latDelta / 2);
  const south = clampLatitude(lat + latDelta * (view.coveredBottom / view.height - 0.5));
  const [west, east] = lngDelta >= 360 ? [-180, 180] : [lng - lngDelta / 2, lng + lngDelta / 2].map(wrapLongitude);
  return { box: { west, south, east, north }, centre: { lat: (south + north) / 2, lng: wrapLongitude(lng) } };
}
