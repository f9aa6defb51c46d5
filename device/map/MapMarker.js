import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinate } from './regions';

const DRAW_TIMEOUT_MS = 600;

/** Android draws a marker's children to a bitmap, on every frame while `tracksViewChanges` is on. */
export function BitmapMarker({ position, anchor, size, children, ...markerProps }) {
  const [isDrawn, setIsDrawn] = useState(false);
  const isBottomAnchored = anchor === 'bottom';

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), DRAW_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(position)}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -size.height / 2 : 0 }}
      tracksViewChanges={!isDrawn}
      {...markerProps}
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}

function MapMarker({ marker }) {
  return (
    <BitmapMarker
      identifier={marker.key}
      position={marker}
      anchor={marker.anchor}
      size={marker.size}
      zIndex={marker.zIndex}
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.label}
    >
      {marker.element}
    </BitmapMarker>
  );
}

export default memo(MapMarker);
