import { useLayoutEffect, useRef } from 'react';
import { mapColors } from '../../../styles/mapStyle';
import { towns } from './basemap';
import { getWorldSize, project } from './projection';
import { resetCanvas } from './resetCanvas';

const MAX_CANDIDATE_COUNT = 200;
const MAJOR_POPULATION = 500000;
const LABEL_GAP = { x: 18, y: 20 };
const VIEW_INSET = 40;
const FONT_FAMILY = 'Saira_500Medium, sans-serif';

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Labels the largest towns in view, skipping each that would touch an earlier label or one of `markerBoxes`. */
function drawLabels(context, { toPixel, width, height, markerBoxes }) {
  const candidates = towns.filter((town) => {
    const { x, y } = toPixel(town);
    return x > VIEW_INSET && x < width - VIEW_INSET && y > VIEW_INSET && y < height - VIEW_INSET;
  });
  const labelBoxes = [];
  Object.assign(context, { textAlign: 'center', textBaseline: 'middle', lineJoin: 'round', lineWidth: 3 });
  context.strokeStyle = `${mapColors.land}B0`;

  for (const town of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const isMajor = town.population >= MAJOR_POPULATION;
    const fontSize = isMajor ? 14 : 11;
    context.font = `${fontSize}px ${FONT_FAMILY}`;
    const box = { ...toPixel(town), width: context.measureText(town.name).width, height: fontSize };
    const paddedBox = { ...box, width: box.width + 2 * LABEL_GAP.x, height: box.height + 2 * LABEL_GAP.y };
    const isCovered = markerBoxes.some((other) => isOverlapping(box, other));
    if (!isCovered && !labelBoxes.some((other) => isOverlapping(paddedBox, other))) {
      labelBoxes.push(paddedBox);
      context.fillStyle = isMajor ? mapColors.majorLabel : mapColors.label;
      context.strokeText(town.name, box.x, box.y);
      context.fillText(town.name, box.x, box.y);
    }
  }
}

/** One canvas over the tiles, so that text keeps its size at fractional zoom. pigeon-maps injects the other props. */
export default function TownLabels({ markers, latLngToPixel, mapState: { width, height, zoom } }) {
  const canvasRef = useRef(null);

  useLayoutEffect(() => {
    const origin = project(0, 0);
    const [originX, originY] = latLngToPixel([0, 0]);
    const worldSize = getWorldSize(zoom);
    const toPixel = ({ x, y }) => ({
      x: originX + (x - origin.x) * worldSize,
      y: originY + (y - origin.y) * worldSize,
    });
    const markerBoxes = markers.map(({ lat, lng, anchor, size }) => {
      const [x, y] = latLngToPixel([lat, lng]);
      return { x, y: anchor === 'bottom' ? y - size.height / 2 : y, ...size };
    });
    drawLabels(resetCanvas(canvasRef.current, { width, height }), { toPixel, width, height, markerBoxes });
  });

  return <canvas ref={canvasRef} style={{ position: 'absolute', width, height }} />;
}
