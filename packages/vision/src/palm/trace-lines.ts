import {
  getCentroid,
  getCrossProduct,
  getDistance,
  getPoint,
  getQuantile,
  getUnitVector,
  getVector,
  type Point,
} from '../geometry';
import { CORRIDORS, getStations, STEP_LENGTH, type LineName } from './corridors';
import type { CreaseMap } from './crease-map';
import { findPath, type Path, type PathStep } from './find-path';
import { TEMPLATE_SIZE } from './template';

/** A traced crease hides this many pixels on each side from the lines traced after it. */
const CREASE_RADIUS = 4;
/** Left of this column the head and life lines are often one crease. */
const SHARED_START_X = 84;
/** A tail shallower than this share of the line's core is a wrinkle that continues it. */
const MIN_TAIL_DEPTH_RATIO = 0.2;
const GAP_STEP_COUNT = 2;
/** The fate line must bridge the masked head line, which it crosses. */
const FATE_GAP_STEP_COUNT = 4;

export interface TracedLine {
  /** In template coordinates. */
  points: Point[];
  /** The median depth of the line's core, as a multiple of the palm's texture. */
  depth: number;
}

/** Hides the part of `path` to the right of `minX`. */
function maskPath(getDepth: CreaseMap, path: Path, minX = 0): CreaseMap {
  const mask = new Uint8Array(TEMPLATE_SIZE ** 2);
  const getIndex = (x: number, y: number) => Math.floor(y) * TEMPLATE_SIZE + Math.floor(x);
  for (const { from, to } of path.steps.filter((step) => step.from.x >= minX)) {
    const { x, y } = getUnitVector(from, to);
    for (let along = 0; along <= STEP_LENGTH * 1.5; along += 0.5) {
      for (let across = -CREASE_RADIUS; across <= CREASE_RADIUS; across += 0.5) {
        mask[getIndex(from.x + x * along - y * across, from.y + y * along + x * across)] = 1;
      }
    }
  }
  return (point, normal) => (mask[getIndex(point.x, point.y)] ? 0 : getDepth(point, normal));
}

function findLine(name: LineName, getDepth: CreaseMap): Path {
  return findPath(getStations(CORRIDORS[name]), getDepth);
}

/** Whichever is traced first can take the other's crease, so both orders compete on total score. */
function findHeadAndLife(getDepth: CreaseMap): { head: Path; life: Path } {
  const head = findLine('head', getDepth);
  const life = findLine('life', getDepth);
  const lifeAfterHead = findLine('life', maskPath(getDepth, head, SHARED_START_X));
  const headAfterLife = findLine('head', maskPath(getDepth, life, SHARED_START_X));
  return head.score + lifeAfterHead.score > life.score + headAfterLife.score
    ? { head, life: lifeAfterHead }
    : { head: headAfterLife, life };
}

/** The head line starts above the life line. Where the two paths cross, their starts are swapped. */
function swapCrossedStarts(head: Point[], life: Point[]): { head: Point[]; life: Point[] } {
  const findNearestIndex = (point: Point) => {
    const distances = life.map((lifePoint) => getDistance(point, lifePoint));
    return distances.indexOf(Math.min(...distances));
  };
  const isBelowLife = (point: Point) => {
    const index = Math.min(findNearestIndex(point), life.length - 2);
    const origin = getPoint(life, index);
    return (
      getCrossProduct(getUnitVector(origin, getPoint(life, index + 1)), getVector(origin, point)) >
      1.5
    );
  };
  const headIndex =
    head.findLastIndex((point) => point.x < SHARED_START_X + 16 && isBelowLife(point)) + 1;
  if (headIndex === 0) return { head, life };
  const lifeIndex = findNearestIndex(getPoint(head, headIndex));
  return {
    head: [...life.slice(0, lifeIndex), ...head.slice(headIndex)],
    life: [...head.slice(0, headIndex), ...life.slice(lifeIndex)],
  };
}

/** Cuts `tail` at its first run of `gapStepCount` steps that are shallower than `minDepth`. */
function trimTail(tail: PathStep[], minDepth: number, gapStepCount: number): PathStep[] {
  const gapIndex = tail.findIndex((_, index) =>
    tail.slice(index, index + gapStepCount).every(({ depth }) => depth < minDepth),
  );
  return gapIndex === -1 ? tail : tail.slice(0, gapIndex);
}

function createTracedLine({ steps }: Path, gapStepCount = GAP_STEP_COUNT): TracedLine {
  const coreIndex = steps.findIndex(({ isCore }) => isCore);
  const core = steps.filter(({ isCore }) => isCore);
  const depth = getQuantile(
    core.map((step) => step.depth),
    0.5,
  );
  const minDepth = depth * MIN_TAIL_DEPTH_RATIO;
  const before = trimTail(steps.slice(0, coreIndex).reverse(), minDepth, gapStepCount).reverse();
  const after = trimTail(steps.slice(coreIndex + core.length), minDepth, gapStepCount);

  const vertices = [...before, ...core, ...after].flatMap(({ from, to }, index) =>
    index === 0 ? [from, to] : [to],
  );
  const points = vertices.map((vertex, index) => {
    const isEnd = index === 0 || index === vertices.length - 1;
    return isEnd ? vertex : getCentroid(vertices.slice(index - 1, index + 2));
  });
  return { points, depth };
}

/** The best candidate for every line, however faint. */
export function traceLines(getDepth: CreaseMap): Record<LineName, TracedLine> {
  const heart = findLine('heart', getDepth);
  const getDepthWithoutHeart = maskPath(getDepth, heart);
  const { head, life } = findHeadAndLife(getDepthWithoutHeart);
  const fate = findLine('fate', maskPath(maskPath(getDepthWithoutHeart, life), head));
  const headLine = createTracedLine(head);
  const lifeLine = createTracedLine(life);
  const uncrossed = swapCrossedStarts(headLine.points, lifeLine.points);
  return {
    heart: createTracedLine(heart),
    head: { ...headLine, points: uncrossed.head },
    life: { ...lifeLine, points: uncrossed.life },
    fate: createTracedLine(fate, FATE_GAP_STEP_COUNT),
  };
}
