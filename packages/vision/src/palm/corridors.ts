import { getDistance, getUnitVector, type Point } from '../geometry';

export const LINE_NAMES = ['heart', 'head', 'life', 'fate'] as const;
export type LineName = (typeof LINE_NAMES)[number];

/** Where on the template a line may run. */
export interface Corridor {
  /** Control points of a cubic Bézier along the line's usual course. */
  spine: readonly [Point, Point, Point, Point];
  halfWidth: { start: number; end: number };
  /** The part of the spine, as fractions of its length, that the line covers on any hand. */
  core: { start: number; end: number };
}

// prettier-ignore
export const CORRIDORS: Record<LineName, Corridor> = {
  heart: {
    spine: [{ x: 226, y: 104 }, { x: 170, y: 94 }, { x: 130, y: 80 }, { x: 88, y: 52 }],
    halfWidth: { start: 26, end: 26 },
    core: { start: 0.12, end: 0.5 },
  },
  head: {
    spine: [{ x: 48, y: 76 }, { x: 100, y: 84 }, { x: 150, y: 112 }, { x: 204, y: 152 }],
    halfWidth: { start: 18, end: 44 },
    core: { start: 0.2, end: 0.58 },
  },
  life: {
    spine: [{ x: 48, y: 82 }, { x: 120, y: 86 }, { x: 162, y: 172 }, { x: 124, y: 232 }],
    halfWidth: { start: 16, end: 38 },
    core: { start: 0.15, end: 0.7 },
  },
  fate: {
    spine: [{ x: 146, y: 220 }, { x: 146, y: 170 }, { x: 140, y: 120 }, { x: 130, y: 62 }],
    halfWidth: { start: 22, end: 22 },
    core: { start: 0.3, end: 0.68 },
  },
};

/** The distance between stations, in template pixels. */
export const STEP_LENGTH = 6;
const BEZIER_SAMPLE_COUNT = 1000;

/** A cross-section of a corridor. */
export interface Station {
  center: Point;
  normal: Point;
  halfWidth: number;
  isCore: boolean;
}

export function getBezierPoint([p0, p1, p2, p3]: Corridor['spine'], t: number): Point {
  function interpolateCoordinate(axis: keyof Point): number {
    const s = 1 - t;
    return s ** 3 * p0[axis] + 3 * s * t * (s * p1[axis] + t * p2[axis]) + t ** 3 * p3[axis];
  }
  return { x: interpolateCoordinate('x'), y: interpolateCoordinate('y') };
}

export function getStations({ spine, halfWidth, core }: Corridor): Station[] {
  const sections: Pick<Station, 'center' | 'normal'>[] = [];
  for (let sample = 0; sample <= BEZIER_SAMPLE_COUNT; sample++) {
    const center = getBezierPoint(spine, sample / BEZIER_SAMPLE_COUNT);
    const previous = sections.at(-1);
    if (previous && getDistance(previous.center, center) < STEP_LENGTH) continue;
    const tangent = getUnitVector(
      center,
      getBezierPoint(spine, (sample + 1) / BEZIER_SAMPLE_COUNT),
    );
    sections.push({ center, normal: { x: -tangent.y, y: tangent.x } });
  }
  return sections.map((section, index) => {
    const fraction = index / (sections.length - 1);
    return {
      ...section,
      halfWidth: Math.round(halfWidth.start + (halfWidth.end - halfWidth.start) * fraction),
      isCore: fraction >= core.start && fraction <= core.end,
    };
  });
}
