/**
 * Google Maps measures regions in the part of the view above its bottom padding, and the app in the whole view.
 * `paddingFraction` is that padding divided by the view's height.
 */
export function toNativeRegion({ lat, lng, latDelta, lngDelta }, paddingFraction) {
  return {
    latitude: lat + (latDelta * paddingFraction) / 2,
    longitude: lng,
    latitudeDelta: latDelta * (1 - paddingFraction),
    longitudeDelta: lngDelta,
  };
}

/** The inverse of `toNativeRegion`. */
export function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, paddingFraction) {
  const latDelta = latitudeDelta / (1 - paddingFraction);
  return {
    lat: Math.max(-90, latitude - (latDelta * paddingFraction) / 2),
    lng: longitude - 360 * Math.round(longitude / 360),
    latDelta,
    // Android reports a negative delta when the view spans longitude 180.
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
