/** Returns the point at `radius` from the origin, `degrees` clockwise from the top. */
export function getPolarPoint(radius: number, degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Formats the same point as coordinates for SVG path data. */
export function formatPolarPoint(radius: number, degrees: number): string {
  const { x, y } = getPolarPoint(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
