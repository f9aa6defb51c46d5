import { memo, useImperativeHandle } from 'react';
import { getAreaColors } from '../../../styles/mapStyle';
import { getPixelsPerMetre, project } from './projection';

// pigeon-maps passes `left` and `top` (the pixel of `anchor`), `mapState` and `setCenterZoom` to each of its children.

export function CenteredOverlay({ left, top, children }) {
  const style = { position: 'absolute', left, top, transform: 'translate(-50%, -50%)', pointerEvents: 'none' };
  return <div style={style}>{children}</div>;
}

export function AreaOverlay({ area, left, top, mapState }) {
  const diameter = 2 * area.radiusMetres * getPixelsPerMetre(project(area.lng, area.lat).y, mapState.zoom);
  const { fillColor, strokeColor } = getAreaColors(area.color);
  const look = { borderRadius: '50%', background: fillColor, border: `1px dashed ${strokeColor}` };
  return (
    <CenteredOverlay left={left} top={top}>
      <div style={{ width: diameter, height: diameter, ...look }} />
    </CenteredOverlay>
  );
}

const MarkerContent = memo(function MarkerContent({ marker }) {
  return marker.element;
});

const BUTTON_STYLE = {
  position: 'absolute',
  display: 'flex',
  flexDirection: 'column',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};

export function MarkerOverlay({ marker, isInteractive, onPress, left, top }) {
  const { size, anchor, zIndex, label, key } = marker;
  const position = { left: left - size.width / 2, top: top - (anchor === 'bottom' ? size.height : size.height / 2) };
  return (
    <button
      type="button"
      aria-label={label}
      disabled={!isInteractive}
      className="pigeon-click-block pigeon-drag-block"
      style={{ ...BUTTON_STYLE, ...size, ...position, zIndex }}
      onClick={() => onPress?.(key)}
    >
      <MarkerContent marker={marker} />
    </button>
  );
}

/** Exposes the map's animated `setCenterZoom` through `cameraRef`. */
export function CameraControl({ cameraRef, setCenterZoom }) {
  useImperativeHandle(cameraRef, () => ({ setCenterZoom }), [setCenterZoom]);
  return null;
}
