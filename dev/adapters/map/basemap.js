import { feature } from 'topojson-client';
import basemapData from '../../generated/basemap.json';
import { project } from './projection';

/** Projects a list of `[lng, lat]` and adds its bounds. A line that crosses longitude 180 continues past it. */
function toShape(positions) {
  const shape = { points: [], minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const [lng, lat] of positions) {
    const point = project(lng, lat);
    point.x += Math.round((shape.points.at(-1) ?? point).x - point.x);
    shape.points.push(point);
    shape.minX = Math.min(shape.minX, point.x);
    shape.maxX = Math.max(shape.maxX, point.x);
    shape.minY = Math.min(shape.minY, point.y);
    shape.maxY = Math.max(shape.maxY, point.y);
  }
  return shape;
}

const { landTopology } = basemapData;

export const landRings = feature(landTopology, landTopology.objects.land)
  .features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  )
  .map(toShape);
export const lakeRings = basemapData.lakes.map(toShape);
export const rivers = basemapData.rivers.map(toShape);

/** Ordered by population, largest first. */
export const towns = basemapData.towns.map(([name, lng, lat, population]) => ({
  name,
  population,
  ...project(lng, lat),
}));

const toTownPair = (indexes) => indexes.map((index) => towns[index]);
export const minorLinks = basemapData.minorLinks.map(toTownPair);
export const majorLinks = basemapData.majorLinks.map(toTownPair);
