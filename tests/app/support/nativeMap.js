import { fireEvent, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';

export function getNativeMap() {
  return screen.UNSAFE_getByType(NativeMapView);
}

/** Fires the layout and ready events that the native map sends once it has loaded. */
export function finishMapLoading() {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  const hostMap = getNativeMap().find((node) => typeof node.type === 'string' && node.props.onMapReady);
  fireEvent(hostMap, 'mapReady', { nativeEvent: {} });
}
