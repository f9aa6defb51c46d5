import { DEFAULT_MAP_FILTERS } from '../../../state/mapStore';
import { buildMapParams } from '../../../utils/mapQuery';
import { getRegionForZoom, getVisibleArea, getZoom } from '../../../utils/mapRegions';

const VIEW = { width: 400, height: 800, coveredTop: 100, coveredBottom: 400 };

test('gives west > east for a region across longitude 180', () => {
  const { box } = getVisibleArea({ lat: 0, lng: 180, latDelta: 4, lngDelta: 2 }, VIEW);

  expect([box.west, box.east]).toEqual([179, -179]);
});

test('leaves the part under the sheet out of the box', () => {
  const { box } = getVisibleArea({ lat: 50, lng: 0, latDelta: 4, lngDelta: 2 }, VIEW);

  expect([box.south, box.north]).toEqual([50, 52]);
});

test('reads back the zoom that a region was made for', () => {
  expect(getZoom(getRegionForZoom({ lat: 51, lng: 0 }, 13, VIEW), VIEW)).toBe(13);
});

test('takes "this weekend" on a Sunday as the weekend in progress', () => {
  const filters = { ...DEFAULT_MAP_FILTERS, dates: { preset: 'weekend' } };

  const { from, to } = buildMapParams({ centre: {}, filters, now: new Date(2027, 2, 7, 12) });

  expect([new Date(from).getDate(), new Date(to).getDate()]).toEqual([6, 7]);
});
