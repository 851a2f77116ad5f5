export interface Point {
  x: number;
  y: number;
}

/** Maps (x, y) to `origin + x · xAxis + y · yAxis`. */
export interface Affine {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** The nearest-rank quantile, or 0 if `values` is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float32Array(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

export function getCentroid(points: readonly Point[]): Point {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

export function getDistance(from: Point, to: Point): number {
  // Math.hypot is several times slower, and the line tracer calls this in its inner loop.
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function getVector(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function getUnitVector(from: Point, to: Point): Point {
  const length = getDistance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function getCrossProduct(left: Point, right: Point): number {
  return left.x * right.y - left.y * right.x;
}

/** A negative `index` counts from the end. */
export function getPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index);
  if (!point) throw new RangeError(`index ${index} is outside a list of ${points.length} points`);
  return point;
}

export function getPathLength(points: readonly Point[]): number {
  return getSum(points.slice(1).map((point, index) => getDistance(getPoint(points, index), point)));
}

export function applyAffine({ origin, xAxis, yAxis }: Affine, { x, y }: Point): Point {
  return { x: origin.x + x * xAxis.x + y * yAxis.x, y: origin.y + x * xAxis.y + y * yAxis.y };
}

/** The least-squares affine map from `sources` to `targets`. */
export function fitAffine(sources: readonly Point[], targets: readonly Point[]): Affine {
  const sourceCenter = getCentroid(sources);
  const targetCenter = getCentroid(targets);
  const offsets = sources.map((source) => getVector(sourceCenter, source));
  const xx = getSum(offsets.map(({ x }) => x * x));
  const xy = getSum(offsets.map(({ x, y }) => x * y));
  const yy = getSum(offsets.map(({ y }) => y * y));
  const determinant = xx * yy - xy * xy;

  function solveCoordinate(coordinate: keyof Point) {
    const values = targets.map((target) => target[coordinate] - targetCenter[coordinate]);
    const withX = getSum(values.map((value, index) => value * getPoint(offsets, index).x));
    const withY = getSum(values.map((value, index) => value * getPoint(offsets, index).y));
    const perX = (withX * yy - withY * xy) / determinant;
    const perY = (withY * xx - withX * xy) / determinant;
    const intercept = targetCenter[coordinate] - perX * sourceCenter.x - perY * sourceCenter.y;
    return { perX, perY, intercept };
  }

  const x = solveCoordinate('x');
  const y = solveCoordinate('y');
  return {
    origin: { x: x.intercept, y: y.intercept },
    xAxis: { x: x.perX, y: y.perX },
    yAxis: { x: x.perY, y: y.perY },
  };
}
