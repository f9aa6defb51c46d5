import { useEffect, useEffectEvent, useRef } from 'react';
import { mapColors } from '../../../styles/mapStyle';
import { drawTile } from './drawTile';
import { TILE_SIZE } from './projection';
import { resetCanvas } from './resetCanvas';

// Tiles overlap by a pixel, which hides the seams at fractional zoom.
const CANVAS_SIZE = TILE_SIZE + 1;

/** The pigeon-maps `provider`. The result only identifies a tile; nothing is fetched. */
export function getTileId(column, row, zoom) {
  return `${zoom}/${column}/${row}`;
}

export default function CanvasTile({ tile, tileLoaded }) {
  const canvasRef = useRef(null);
  const reportLoaded = useEffectEvent(tileLoaded);

  useEffect(() => {
    const [zoom, column, row] = tile.url.split('/').map(Number);
    drawTile(resetCanvas(canvasRef.current, { width: CANVAS_SIZE, height: CANVAS_SIZE }), { column, row, zoom });
    reportLoaded();
  }, [tile.url]);

  const size = (tile.width * CANVAS_SIZE) / TILE_SIZE;
  const frame = { left: tile.left, top: tile.top, width: size, height: size };
  return <canvas ref={canvasRef} style={{ position: 'absolute', ...frame, background: mapColors.water }} />;
}
