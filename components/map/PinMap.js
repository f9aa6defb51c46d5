import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import usePinClusters from '../../hooks/map/usePinClusters';
import { getRegionForRadius, getRegionForZoom, getZoom } from '../../utils/mapRegions';
import { createMarker, createPrivateAreas } from './createMarker';
import { PIN_KINDS } from './pinKinds';

/**
 * The map with its clustered pins. It moves to `focus` (`{centre, radiusKm}`) whenever `focus.key` changes.
 * `onMove(region)` reports the user's own moves; `onSelectPins(pins)` reports pins that share one spot, or null.
 */
export default function PinMap({ pins, focus, view, userPosition, onMove, onSelectPins }) {
  const { MapView } = useDevice();
  const navigation = useNavigation();
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => getRegionForRadius(focus.centre, focus.radiusKm, view));
  const [zoom, setZoom] = useState(() => getZoom(initialRegion, view));
  const clusters = usePinClusters(pins, zoom);
  const markers = useMemo(() => clusters.map(createMarker), [clusters]);
  const areas = useMemo(() => createPrivateAreas(clusters), [clusters]);

  const moveToFocus = useEffectEvent(() => {
    mapRef.current.animateToRegion(getRegionForRadius(focus.centre, focus.radiusKm, view));
  });
  useEffect(() => {
    if (focus.key) {
      moveToFocus();
    }
  }, [focus.key]);

  function handleRegionChange(region, { isGesture }) {
    setZoom(getZoom(region, view));
    if (isGesture) {
      onMove(region);
    }
  }

  function handleMarkerPress(key) {
    const { cluster } = markers.find((marker) => marker.key === key);
    const [pin] = cluster.pins;
    if (cluster.pins.length === 1) {
      navigation.push(...PIN_KINDS[pin.kind].getRoute(pin));
    } else if (cluster.expansionZoom) {
      mapRef.current.animateToRegion(getRegionForZoom(cluster, Math.max(cluster.expansionZoom, zoom + 1), view));
    } else {
      onSelectPins(cluster.pins);
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      markers={markers}
      areas={areas}
      userPosition={userPosition}
      bottomInset={view.coveredBottom}
      onRegionChange={handleRegionChange}
      onMarkerPress={handleMarkerPress}
      onPress={() => onSelectPins(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
