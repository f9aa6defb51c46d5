import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import NativeMapView, { Marker } from 'react-native-maps';
import PinMap from '../../../components/map/PinMap';
import PinSheet from '../../../components/map/PinSheet';
import { DeviceContext } from '../../../context/DeviceContext';
import MapView from '../../../device/MapView';
import { FONT_SOURCES } from '../../../styles/fontSources';
import { finishMapLoading, getNativeMap } from '../support/nativeMap';

const VIEW = { width: 400, height: 800, coveredTop: 100, coveredBottom: 300 };
const FOCUS = { key: null, centre: { lat: 51, lng: 0 }, radiusKm: 2 };
const MAX_MOUNTED_ROW_COUNT = 40;

// About 1 km apart, so that none is clustered at the zoom of `FOCUS`.
const PINS = Array.from({ length: 500 }, (_, index) => ({
  kind: 'session',
  id: `session-${index}`,
  title: `Game ${index}`,
  gameName: `Game ${index}`,
  gameType: 'board',
  status: 'scheduled',
  startAt: '2027-03-04T19:00:00Z',
  endAt: '2027-03-04T22:00:00Z',
  startLocal: '2027-03-04T19:00',
  timezone: 'Europe/London',
  hostUserId: 'host',
  maxSeats: 4,
  goingCount: 1,
  attendeePreview: [],
  distanceKm: 1,
  lat: 51 + Math.floor(index / 25) * 0.01,
  lng: (index % 25) * 0.015,
}));

// Otherwise each icon loads its font and then re-renders.
beforeAll(() => loadAsync(FONT_SOURCES));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
});

function Providers({ children }) {
  return (
    <DeviceContext value={{ MapView }}>
      <NavigationContext value={{}}>{children}</NavigationContext>
    </DeviceContext>
  );
}

test('a pan re-renders none of 500 markers', () => {
  const onMove = jest.fn();
  const createMap = () => <PinMap pins={PINS} focus={{ ...FOCUS }} view={{ ...VIEW }} onMove={onMove} />;
  render(createMap(), { wrapper: Providers });
  finishMapLoading();
  const { initialRegion } = getNativeMap().props;
  const previousProps = screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props);

  fireEvent(screen.root, 'touchStart');
  fireEvent(getNativeMap(), 'regionChangeComplete', { ...initialRegion, longitude: 0.1 }, { isGesture: true });
  // MapScreen re-renders in response to `onMove`.
  screen.rerender(createMap());

  const unchangedMarkers = screen.UNSAFE_getAllByType(Marker).filter(({ props }) => previousProps.includes(props));
  expect(onMove).toHaveBeenCalledTimes(1);
  expect(unchangedMarkers.length).toBe(PINS.length);
});

test('the list mounts a bounded number of rows for 500 pins', async () => {
  render(<PinSheet pinsQuery={{ data: { pins: PINS } }} defaultHeight={300} maxHeight={700} />, { wrapper: Providers });

  const rows = await screen.findAllByText(/^Game \d+$/);

  expect(rows.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
