import { clamp } from '../../cycle';
import {
  EDGE_AXIS,
  OPPOSITE_SIDE,
  getCoveredLength,
  getDistance,
  getDistanceToward,
  getEdge,
  getInterval,
  getOverlap,
  isIntersecting,
  projectEdge,
  replaceInterval,
  type Axis,
  type Point,
  type Rect,
  type Side,
} from '../geometry';

/** A segment with a direction of view: a doorway, a mirror, or the front of a stove. */
export interface Face {
  segment: Rect;
  toward: Side;
}

const AXES: Axis[] = ['x', 'y'];
const MIN_STRIP_OVERLAP = 20;

/** Liang–Barsky clipping. Touching `rect` with an end point does not count. */
export function isLineCrossing(from: Point, to: Point, rect: Rect): boolean {
  let entry = -Infinity;
  let exit = Infinity;
  for (const axis of AXES) {
    const { start, end } = getInterval(rect, axis);
    const delta = to[axis] - from[axis];
    if (delta === 0) {
      if (from[axis] <= start || from[axis] >= end) return false;
    } else {
      const startFraction = (start - from[axis]) / delta;
      const endFraction = (end - from[axis]) / delta;
      entry = Math.max(entry, Math.min(startFraction, endFraction));
      exit = Math.min(exit, Math.max(startFraction, endFraction));
    }
  }
  return entry <= exit && entry < 1 && exit > 0;
}

export function isLineClear(from: Point, to: Point, blockers: readonly Rect[]): boolean {
  return !blockers.some((blocker) => isLineCrossing(from, to, blocker));
}

export function getDistanceToLine(point: Point, from: Point, to: Point): number {
  const line = { x: to.x - from.x, y: to.y - from.y };
  const offset = { x: point.x - from.x, y: point.y - from.y };
  const squaredLength = line.x ** 2 + line.y ** 2;
  if (squaredLength === 0) return getDistance(point, from);
  const fraction = clamp((offset.x * line.x + offset.y * line.y) / squaredLength, 0, 1);
  return getDistance(offset, { x: line.x * fraction, y: line.y * fraction });
}

export function getStrip({ segment, toward }: Face, length: number): Rect {
  return projectEdge(segment, toward, length);
}

/** The width of `face` that reaches `target` squarely within `maxDistance`, past `blockers`. */
export function getClearWidth(
  face: Face,
  target: Rect,
  maxDistance: number,
  blockers: readonly Rect[],
): number {
  const axis = EDGE_AXIS[face.toward];
  const sharedWidth = getOverlap(face.segment, target, axis);
  if (sharedWidth <= 0) return 0;

  const nearDistance = getDistanceToward(
    face.segment,
    getEdge(target, OPPOSITE_SIDE[face.toward]),
    face.toward,
  );
  const farDistance = getDistanceToward(face.segment, getEdge(target, face.toward), face.toward);
  if (farDistance <= 0 || nearDistance > maxDistance) return 0;

  const start = Math.max(face.segment[axis], target[axis]);
  const corridor = replaceInterval(getStrip(face, Math.max(0, nearDistance)), axis, {
    start,
    end: start + sharedWidth,
  });
  const obstructions = blockers.filter((blocker) => isIntersecting(corridor, blocker));
  return sharedWidth - getCoveredLength(corridor, obstructions, axis);
}

/** True if `face`, projected squarely for `length`, overlaps `target` by 20 cm sideways. */
export function isHitByStrip(
  target: Rect,
  face: Face,
  length: number,
  blockers: readonly Rect[],
): boolean {
  return getClearWidth(face, target, length, blockers) >= MIN_STRIP_OVERLAP;
}

/** True if the two face each other within `maxDistance`, clear over half the narrower width. */
export function isAligned(
  first: Face,
  second: Face,
  maxDistance: number,
  blockers: readonly Rect[],
): boolean {
  if (second.toward !== OPPOSITE_SIDE[first.toward]) return false;
  const getWidth = ({ segment }: Face) => segment.width + segment.height;
  const clearWidth = getClearWidth(first, second.segment, maxDistance, blockers);
  return clearWidth * 2 >= Math.min(getWidth(first), getWidth(second));
}
