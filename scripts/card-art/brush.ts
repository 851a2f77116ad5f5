import {
  evaluateCurve,
  getPoint,
  movePoint,
  sampleRange,
  type Curve,
  type Outline,
  type Point,
} from './geometry';

/** The fraction of a stroke's full width at position `t` along it. */
type Pressure = (t: number) => number;

export const getTaperedPressure: Pressure = (t) => Math.abs(Math.sin(Math.PI * t ** 0.7)) ** 0.85;
export const getEvenPressure: Pressure = () => 1;

export function traceStroke(
  spine: Point[],
  width: number,
  getPressure = getTaperedPressure,
): Outline {
  const lastIndex = spine.length - 1;
  const traceSide = (offset: number) =>
    spine.map((point, index) => {
      const previous = getPoint(spine, Math.max(0, index - 1));
      const next = getPoint(spine, Math.min(lastIndex, index + 1));
      const normal = Math.atan2(next[1] - previous[1], next[0] - previous[0]) + Math.PI / 2;
      return movePoint(point, normal, offset * getPressure(index / lastIndex));
    });
  return [...traceSide(width / 2), ...traceSide(-width / 2).reverse()];
}

export function traceCurve(curve: Curve, width: number, getPressure = getTaperedPressure): Outline {
  const [start, end] = [getPoint(curve, 0), getPoint(curve, -1)];
  const chordLength = Math.hypot(start[0] - end[0], start[1] - end[1]);
  const pointCount = Math.min(width > 6 ? 36 : 16, 5 + Math.floor(chordLength / 7));
  return traceStroke(
    sampleRange(pointCount, (t) => evaluateCurve(curve, t)),
    width,
    getPressure,
  );
}

export function traceLeaf(
  base: Point,
  angle: number,
  length: number,
  width: number,
  bend = 0.25,
): Outline {
  return traceCurve(
    [base, movePoint(base, angle - bend, length / 2), movePoint(base, angle, length)],
    width,
  );
}

export function traceDash(start: Point, angle: number, length: number, width: number): Outline {
  return traceStroke(
    sampleRange(4, (t) => movePoint(start, angle, length * t)),
    width,
  );
}
