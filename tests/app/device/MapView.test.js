import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';
import MapView from '../../../device/MapView';
import { finishMapLoading, getNativeMap } from '../support/nativeMap';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));

const REGION = { lat: 50, lng: 10, latDelta: 2, lngDelta: 4 };
const NATIVE_REGION = { latitude: 50, longitude: 10, latitudeDelta: 2, longitudeDelta: 4 };
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
const testOnIos = Platform.OS === 'ios' ? test : test.skip;

let animateToNativeRegion;

beforeEach(() => {
  jest.useFakeTimers();
  animateToNativeRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockImplementation(() => {});
});

afterEach(() => {
  animateToNativeRegion.mockRestore();
  jest.useRealTimers();
});

function buildMarker(overrides) {
  const size = { width: 40, height: 48 };
  return {
    key: 'azul',
    lat: 50,
    lng: 10,
    anchor: 'bottom',
    size,
    label: 'Azul',
    element: <Text>A</Text>,
    ...overrides,
  };
}

const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;

function renderLoadedMap(props) {
  render(<MapView initialRegion={REGION} {...props} />);
  finishMapLoading();
}

function settleAt(nativeRegion, details = { isGesture: false }) {
  fireEvent(getNativeMap(), 'regionChangeComplete', nativeRegion, details);
}

test('animates to a region', () => {
  const ref = createRef();
  renderLoadedMap({ ref });

  ref.current.animateToRegion({ ...REGION, lat: 40 });

  expect(animateToNativeRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 40 }, 350);
});

test('applies a region that was requested before the map was ready', () => {
  const ref = createRef();
  render(<MapView ref={ref} initialRegion={REGION} />);

  ref.current.animateToRegion({ ...REGION, lat: 40 });
  finishMapLoading();

  expect(animateToNativeRegion.mock.calls).toEqual([[{ ...NATIVE_REGION, latitude: 40 }, 0]]);
});

test('reports a positive lngDelta and a wrapped lng across longitude 180', () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ onRegionChange });

  settleAt({ ...NATIVE_REGION, longitude: 181, longitudeDelta: -356 });

  expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lng: -179 }, { isGesture: false });
});

test('reports a movement after a touch as a gesture', () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ onRegionChange });

  fireEvent(screen.root, 'touchStart');
  settleAt(NATIVE_REGION, { isGesture: Platform.OS === 'android' });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: true });
});

test('does not report an animation that follows a touch as a gesture', () => {
  const ref = createRef();
  const onRegionChange = jest.fn();
  renderLoadedMap({ ref, onRegionChange });

  fireEvent(screen.root, 'touchStart');
  ref.current.animateToRegion(REGION);
  settleAt(NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: false });
});

testOnAndroid('fits the upper half of the region above a bottomInset of half the view', () => {
  renderLoadedMap({ bottomInset: 400 });

  expect(animateToNativeRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 50.5, latitudeDelta: 1 }, 0);
});

testOnAndroid('reports the region of the whole view despite bottomInset', () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ bottomInset: 400, onRegionChange });

  settleAt({ ...NATIVE_REGION, latitude: 50.5, latitudeDelta: 1 });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: false });
});

testOnIos('lifts the legal label by bottomInset without padding the map', () => {
  renderLoadedMap({ bottomInset: 400 });

  expect(getNativeMap().props).toMatchObject({ legalLabelInsets: { bottom: 400 }, mapPadding: { bottom: 0 } });
});

test('exposes a marker as a labelled button', () => {
  renderLoadedMap({ markers: [buildMarker()] });

  expect(screen.getByRole('button', { name: 'Azul' })).toBeTruthy();
});

test('anchors a marker at its bottom edge on both providers', () => {
  renderLoadedMap({ markers: [buildMarker()] });

  expect(getMarkerProps()).toMatchObject({ anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -24 } });
});

test('stops tracking view changes once a marker is drawn', () => {
  renderLoadedMap({ markers: [buildMarker()] });

  act(() => jest.runOnlyPendingTimers());

  expect(getMarkerProps().tracksViewChanges).toBe(false);
});

test('does not render an unchanged marker again', () => {
  const marker = buildMarker();
  renderLoadedMap({ markers: [marker], onMarkerPress: jest.fn() });
  const initialProps = getMarkerProps();

  screen.rerender(<MapView initialRegion={REGION} markers={[marker]} onMarkerPress={jest.fn()} />);

  expect(getMarkerProps()).toBe(initialProps);
});

test('reports the key of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderLoadedMap({ markers: [buildMarker()], onMarkerPress });

  fireEvent(getNativeMap(), 'markerPress', { nativeEvent: { id: getMarkerProps().identifier } });

  expect(onMarkerPress).toHaveBeenCalledWith('azul');
});

test('reports a press on the map, but not one on a marker', () => {
  const onPress = jest.fn();
  renderLoadedMap({ onPress });

  fireEvent.press(getNativeMap(), { nativeEvent: { action: 'marker-press' } });
  fireEvent.press(getNativeMap(), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('draws an area as a translucent circle', () => {
  renderLoadedMap({ areas: [{ key: 'home', lat: 50, lng: 10, radiusMetres: 1200, color: '#A794FF' }] });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ radius: 1200, fillColor: '#A794FF24' });
});

test("draws the user's position", () => {
  renderLoadedMap({ userPosition: { lat: 51, lng: 11 } });

  expect(getMarkerProps().coordinate).toEqual({ latitude: 51, longitude: 11 });
});

test('ignores touches when isInteractive is false', () => {
  renderLoadedMap({ isInteractive: false });

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});
