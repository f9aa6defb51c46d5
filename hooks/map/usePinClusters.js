import { useMemo } from 'react';
import Supercluster from 'supercluster';

const MAX_CLUSTER_ZOOM = 20;
const WHOLE_WORLD = [-180, -90, 180, 90];

/** Beyond this zoom, pins are too close for zooming in to separate them usefully. */
const MAX_EXPANSION_ZOOM = 17;

function toCluster(index, { geometry, properties }) {
  const [lng, lat] = geometry.coordinates;
  if (!properties.cluster) {
    return { lat, lng, pins: [properties] };
  }
  const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
  return {
    lat,
    lng,
    pins: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
    expansionZoom: expansionZoom <= MAX_EXPANSION_ZOOM ? expansionZoom : null,
  };
}

/**
 * Groups `pins` into `{lat, lng, pins, expansionZoom}`; `expansionZoom` is null when the pins share one spot.
 * The result depends on the zoom only, so a pan keeps its identity.
 */
export default function usePinClusters(pins, zoom) {
  const index = useMemo(() => {
    const points = pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: pin,
    }));
    return new Supercluster({ radius: 26, extent: 256, maxZoom: MAX_CLUSTER_ZOOM }).load(points);
  }, [pins]);

  return useMemo(
    () => index.getClusters(WHOLE_WORLD, Math.min(zoom, MAX_CLUSTER_ZOOM)).map((feature) => toCluster(index, feature)),
    [index, zoom],
  );
}
