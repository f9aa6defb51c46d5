/** Clears `canvas`, sizes it for the screen's pixel density and returns a context that draws in CSS pixels. */
export function resetCanvas(canvas, { width, height }) {
  const density = Math.ceil(window.devicePixelRatio);
  canvas.width = width * density;
  canvas.height = height * density;
  const context = canvas.getContext('2d');
  context.scale(density, density);
  return context;
}
