export type Point = readonly [x: number, y: number];
/** A closed polygon. */
export type Outline = Point[];
/** The control points of a Bézier curve of any degree. */
export type Curve = Point[];
export type Transform = (...points: Point[]) => Point[];

export const FULL_TURN = 2 * Math.PI;

/** Maps `count` evenly spaced values of `t` from 0 to 1 inclusive. */
export function sampleRange<T>(count: number, map: (t: number, index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) =>
    map(count > 1 ? index / (count - 1) : 0, index),
  );
}

/** A negative `index` counts from the end. */
export function getPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index);
  if (!point) throw new RangeError(`Index ${index} is outside a list of ${points.length} points`);
  return point;
}

export function interpolatePoints(start: Point, end: Point, t: number): Point {
  return [start[0] + (end[0] - start[0]) * t, start[1] + (end[1] - start[1]) * t];
}

/** De Casteljau's algorithm. */
export function evaluateCurve(curve: Curve, t: number): Point {
  if (curve.length < 2) return getPoint(curve, 0);
  const reduced = curve
    .slice(1)
    .map((end, index) => interpolatePoints(getPoint(curve, index), end, t));
  return evaluateCurve(reduced, t);
}

/** `angle` is in radians, clockwise from the positive x axis. */
export function movePoint([x, y]: Point, angle: number, radiusX: number, radiusY = radiusX): Point {
  return [x + Math.cos(angle) * radiusX, y + Math.sin(angle) * radiusY];
}

/** Converts a motif's local coordinates to canvas coordinates. */
export function createTransform([originX, originY]: Point, scale = 1): Transform {
  return (...points) => points.map(([x, y]) => [originX + x * scale, originY + y * scale]);
}

export function traceRectangle(x: number, y: number, width: number, height: number): Outline {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function traceEllipse(
  center: Point,
  radiusX: number,
  radiusY = radiusX,
  startAngle = 0,
  sweepAngle = FULL_TURN,
): Outline {
  const pointCount = Math.min(64, 9 + Math.floor(radiusX * 1.5));
  return sampleRange(pointCount, (t) =>
    movePoint(center, startAngle + sweepAngle * t, radiusX, radiusY),
  );
}
