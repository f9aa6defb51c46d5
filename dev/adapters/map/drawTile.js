import { mapColors } from '../../../styles/mapStyle';
import { lakeRings, landRings, majorLinks, minorLinks, rivers, towns } from './basemap';
import { getPixelsPerMetre, getWorldSize, TILE_SIZE } from './projection';

const GLOW_COLOR = '#5B63D3';
const MINOR_LINK_COLOR = '#8FA3FF1A';
const RIVER_COLOR = '#103C6E';
const GLOW_METRES_PER_ROOT_POPULATION = 14;
const MARGIN_PIXELS = 64;
const RIVER_WIDTH_METRES = 260;
const MIN_LINK_ZOOM = 9;
// A ring that continues past longitude 180 also appears one world to the left or right.
const WORLD_OFFSETS = [-1, 0, 1];

/** A bit for each side of the tile beyond which the pixel lies. */
function getOutcode({ x, y }, margin = MARGIN_PIXELS) {
  const limit = TILE_SIZE + margin;
  return (x < -margin ? 1 : 0) | (x > limit ? 2 : 0) | (y < -margin ? 4 : 0) | (y > limit ? 8 : 0);
}

/** The shapes near the tile, each as a list of pixels. */
function listVisibleShapes(shapes, toPixel) {
  return WORLD_OFFSETS.flatMap((offset) => {
    const getCornerOutcode = (x, y) => getOutcode(toPixel({ x: x + offset, y }));
    return shapes
      .filter(({ minX, minY, maxX, maxY }) => !(getCornerOutcode(minX, minY) & getCornerOutcode(maxX, maxY)))
      .map(({ points }) => points.map(({ x, y }) => toPixel({ x: x + offset, y })));
  });
}

function fillRings(context, rings, color) {
  context.beginPath();
  for (const pixels of rings) {
    context.moveTo(pixels[0].x, pixels[0].y);
    const outcodes = pixels.map((pixel) => getOutcode(pixel));
    let drawnOutcode = outcodes[0];
    // Skips a vertex when the shortcut stays beyond one side; filling a whole continent would freeze the page.
    pixels.forEach(({ x, y }, index) => {
      if (!(drawnOutcode & outcodes[index] & outcodes[index + 1])) {
        context.lineTo(x, y);
        drawnOutcode = outcodes[index];
      }
    });
  }
  context.fillStyle = color;
  context.fill('evenodd');
}

function strokeSmoothLines(context, lines, { color, width }) {
  context.beginPath();
  for (const pixels of lines) {
    context.moveTo(pixels[0].x, pixels[0].y);
    pixels.forEach(({ x, y }, index) => {
      const next = pixels[index + 1] ?? { x, y };
      context.quadraticCurveTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
    });
  }
  Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
  context.stroke();
}

function drawPopulationGlow(context, { toPixel, zoom }) {
  for (const town of towns) {
    const radius = GLOW_METRES_PER_ROOT_POPULATION * Math.sqrt(town.population) * getPixelsPerMetre(town.y, zoom);
    const centre = toPixel(town);
    if (radius >= 1 && getOutcode(centre, radius) === 0) {
      const gradient = context.createRadialGradient(centre.x, centre.y, 0, centre.x, centre.y, radius);
      gradient.addColorStop(0, `${GLOW_COLOR}${zoom < MIN_LINK_ZOOM ? '30' : '08'}`);
      gradient.addColorStop(1, `${GLOW_COLOR}00`);
      context.fillStyle = gradient;
      context.fillRect(centre.x - radius, centre.y - radius, 2 * radius, 2 * radius);
    }
  }
}

function drawTownLinks(context, { toPixel, zoom }) {
  const listVisibleLines = (links) =>
    links
      .filter(([from, to]) => !(getOutcode(toPixel(from)) & getOutcode(toPixel(to))))
      .map((link) => link.map(toPixel));
  const width = 0.7 * 1.45 ** (zoom - MIN_LINK_ZOOM);
  strokeSmoothLines(context, listVisibleLines(minorLinks), { color: MINOR_LINK_COLOR, width });
  strokeSmoothLines(context, listVisibleLines(majorLinks), { color: mapColors.highway, width: width * 1.7 });
}

/** Draws land and what lies on it. The sea stays transparent. */
export function drawTile(context, { column, row, zoom }) {
  const worldSize = getWorldSize(zoom);
  const toPixel = ({ x, y }) => ({ x: x * worldSize - column * TILE_SIZE, y: y * worldSize - row * TILE_SIZE });

  fillRings(context, listVisibleShapes(landRings, toPixel), mapColors.land);
  context.globalCompositeOperation = 'source-atop';
  drawPopulationGlow(context, { toPixel, zoom });
  if (zoom >= MIN_LINK_ZOOM) {
    drawTownLinks(context, { toPixel, zoom });
  }
  fillRings(context, listVisibleShapes(lakeRings, toPixel), mapColors.water);
  const riverWidth = Math.max(
    zoom < MIN_LINK_ZOOM ? 1 : 3.5,
    RIVER_WIDTH_METRES * getPixelsPerMetre((row + 0.5) / 2 ** zoom, zoom),
  );
  strokeSmoothLines(context, listVisibleShapes(rivers, toPixel), { color: RIVER_COLOR, width: riverWidth });
}
