import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Circle } from 'react-native-maps';
import UserPositionDot, { USER_POSITION_SIZE } from '../components/map/UserPositionDot';
import { getAreaColors, googleMapStyle, mapColors } from '../styles/mapStyle';
import MapMarker, { BitmapMarker } from './map/MapMarker';
import { fromNativeRegion, toCoordinate, toNativeRegion } from './map/regions';

const isGoogleMaps = Platform.OS === 'android';

const ANIMATION_DURATION_MS = 350;
const MAX_PADDING_FRACTION = 0.6;
// Apple's logo sits at the left edge, with the legal link beside it.
const APPLE_LOGO_LEFT = 12;
const APPLE_LEGAL_LABEL_LEFT = 72;

/**
 * A region is `{lat, lng, latDelta, lngDelta}` and describes the whole view, whatever `bottomInset` is.
 * - `ref.animateToRegion(region)` moves the map; `onRegionChange(region, {isGesture})` fires when movement settles.
 * - `markers`: `{key, lat, lng, anchor: 'center' | 'bottom', size, zIndex, label, element}`. A marker is drawn once, so
 *   its string `key` must change with its appearance. `onMarkerPress` receives the key.
 * - `areas`: `{key, lat, lng, radiusMetres, color}`, with `color` as `#RRGGBB`.
 * - `bottomInset`: the height that other views cover. The provider's legal label stays above it.
 */
export default function MapView({
  ref,
  initialRegion,
  markers = [],
  areas = [],
  userPosition = null,
  bottomInset = 0,
  isInteractive = true,
  onRegionChange,
  onMarkerPress,
  onPress,
  style,
}) {
  const nativeMapRef = useRef(null);
  const regionRef = useRef(initialRegion);
  const isTouchedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);

  // Only padding moves Google's logo, and the native map accepts padding and camera moves only once it is laid out.
  const canMove = isReady && height > 0;
  const paddingFraction = isGoogleMaps && canMove ? Math.min(bottomInset / height, MAX_PADDING_FRACTION) : 0;

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      regionRef.current = region;
      isTouchedRef.current = false;
      if (canMove) {
        nativeMapRef.current.animateToRegion(toNativeRegion(region, paddingFraction), ANIMATION_DURATION_MS);
      }
    },
  }));

  // Applies a region that was requested too early, and undoes the shift that a change of padding causes.
  useEffect(() => {
    if (canMove) {
      nativeMapRef.current.animateToRegion(toNativeRegion(regionRef.current, paddingFraction), 0);
    }
  }, [canMove, paddingFraction]);

  function handleRegionChange(nativeRegion, details) {
    if (canMove) {
      regionRef.current = fromNativeRegion(nativeRegion, paddingFraction);
      // Apple Maps does not report gestures; there, any movement after a touch counts as one.
      onRegionChange?.(regionRef.current, { isGesture: isGoogleMaps ? details.isGesture : isTouchedRef.current });
    }
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.();
    }
  }

  function handleMarkerPress({ nativeEvent }) {
    // The dot of the user's position is a native marker too.
    if (markers.some((marker) => marker.key === nativeEvent.id)) {
      onMarkerPress?.(nativeEvent.id);
    }
  }

  return (
    <View
      style={[styles.container, !isInteractive && styles.inert, style]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onTouchStart={() => (isTouchedRef.current = true)}
    >
      <NativeMapView
        ref={nativeMapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(initialRegion, 0)}
        customMapStyle={googleMapStyle}
        userInterfaceStyle="dark"
        mapPadding={canMove ? { top: 0, right: 0, bottom: paddingFraction * height, left: 0 } : undefined}
        appleLogoInsets={{ top: 0, right: 0, bottom: bottomInset, left: APPLE_LOGO_LEFT }}
        legalLabelInsets={{ top: 0, right: 0, bottom: bottomInset, left: APPLE_LEGAL_LABEL_LEFT }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
        onMarkerPress={handleMarkerPress}
        onPress={handlePress}
      >
        {areas.map((area) => (
          <Circle
            key={area.key}
            center={toCoordinate(area)}
            radius={area.radiusMetres}
            {...getAreaColors(area.color)}
          />
        ))}
        {userPosition && (
          <BitmapMarker position={userPosition} anchor="center" size={USER_POSITION_SIZE}>
            <UserPositionDot />
          </BitmapMarker>
        )}
        {markers.map((marker) => (
          <MapMarker key={marker.key} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
  inert: { pointerEvents: 'none' },
});
