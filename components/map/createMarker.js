import { gameTypeColors } from '../../styles/tokens';
import { PIN_KINDS } from './pinKinds';
import { ClusterPin, PIN_SIZE } from './Pins';

// The true point is at most 1,200 m from a private place's pin.
const PRIVATE_AREA_RADIUS_METRES = 1300;

/** The `MapView` marker of a cluster from `usePinClusters`. The key holds everything that affects its look. */
export function createMarker(cluster) {
  const { lat, lng, pins } = cluster;
  const [pin] = pins;
  const marker = { cluster, lat, lng, size: PIN_SIZE, anchor: 'center' };

  if (pins.length > 1) {
    return {
      ...marker,
      key: `cluster:${pin.id}:${pins.length}`,
      label: `${pins.length} places`,
      zIndex: 2,
      element: <ClusterPin pinCount={pins.length} />,
    };
  }
  const { noun, renderMarker } = PIN_KINDS[pin.kind];
  return {
    ...marker,
    ...(pin.kind === 'session' && { anchor: 'bottom' }),
    key: [pin.kind, pin.id, pin.title, pin.gameType, pin.eventKind].join(':'),
    label: `${noun} pin: ${pin.title}`,
    zIndex: pin.kind === 'player' ? 1 : 3,
    element: renderMarker(pin),
  };
}

/** The circles around the unclustered sessions whose address is hidden. */
export function createPrivateAreas(clusters) {
  return clusters
    .filter(({ pins }) => pins.length === 1 && pins[0].kind === 'session' && pins[0].isApproximate)
    .map(({ lat, lng, pins: [pin] }) => ({
      key: pin.id,
      lat,
      lng,
      radiusMetres: PRIVATE_AREA_RADIUS_METRES,
      color: gameTypeColors[pin.gameType].accent,
    }));
}
