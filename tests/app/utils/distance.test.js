import { getDistanceKm } from '../../../utils/distance';

test('measures London to Paris', () => {
  expect(getDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(343.6, 0);
});

test('takes the short way across longitude 180', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});
