import { getUnitVector, type Point } from '../geometry';
import type { Station } from './corridors';
import type { CreaseMap } from './crease-map';

/** The largest change of offset in one step: about 35° from the corridor's direction. */
const MAX_SLOPE = 4;
const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
/** Beyond the half-width of any corridor. */
const MAX_OFFSET = 64;
const STATE_COUNT = (2 * MAX_OFFSET + 1) * SLOPE_COUNT;
const MAX_BEND = 2;
const BEND_PENALTY = 0.2;
const SLOPE_PENALTY = 0.02;
const OFFSET_PENALTY = 0.4;
/** Subtracted from the score at each step, so that a path ends where its crease does. */
const STEP_COST = 0.8;
/** A path this far behind the best one is abandoned. */
const BEAM_WIDTH = 8;
const SAMPLES_PER_STEP = 3;

export interface PathStep {
  from: Point;
  to: Point;
  depth: number;
  isCore: boolean;
}

export interface Path {
  steps: PathStep[];
  score: number;
}

interface Node {
  step: PathStep;
  score: number;
  previous: Node | undefined;
}

/** The best path to each offset and slope of one station. */
type Layer = (Node | undefined)[];

function createLayer(): Layer {
  return new Array<Node | undefined>(STATE_COUNT).fill(undefined);
}

function getStateIndex(offset: number, slope: number): number {
  return (offset + MAX_OFFSET) * SLOPE_COUNT + slope + MAX_SLOPE;
}

function getStationPoint({ center, normal }: Station, offset: number): Point {
  return { x: center.x + normal.x * offset, y: center.y + normal.y * offset };
}

function measureDepth(getDepth: CreaseMap, from: Point, to: Point): number {
  const tangent = getUnitVector(from, to);
  const normal = { x: -tangent.y, y: tangent.x };
  let sum = 0;
  for (let t = 0.5 / SAMPLES_PER_STEP; t < 1; t += 1 / SAMPLES_PER_STEP) {
    sum += getDepth({ x: from.x + (to.x - from.x) * t, y: from.y + (to.y - from.y) * t }, normal);
  }
  return sum / SAMPLES_PER_STEP;
}

function findPredecessor(layer: Layer, offset: number, slope: number, canStart: boolean) {
  let previous: Node | undefined;
  let score = canStart ? 0 : -Infinity;
  for (let bend = -MAX_BEND; bend <= MAX_BEND; bend++) {
    if (Math.abs(slope - bend) > MAX_SLOPE) continue;
    const node = layer[getStateIndex(offset, slope - bend)];
    const candidateScore = node ? node.score - BEND_PENALTY * bend * bend : -Infinity;
    if (candidateScore > score) {
      previous = node;
      score = candidateScore;
    }
  }
  return { previous, score };
}

function extendLayer(
  layer: Layer,
  origin: Station,
  target: Station,
  getDepth: CreaseMap,
  canStart: boolean,
): Layer {
  const nextLayer = createLayer();
  const bestScore = layer.reduce((best, node) => Math.max(best, node?.score ?? best), -Infinity);
  for (let offset = -target.halfWidth; offset <= target.halfWidth; offset++) {
    const to = getStationPoint(target, offset);
    const cost = STEP_COST + OFFSET_PENALTY * (offset / target.halfWidth) ** 2;
    for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope++) {
      const { previous, score } = findPredecessor(layer, offset - slope, slope, canStart);
      if (score <= bestScore - BEAM_WIDTH) continue;
      const from = getStationPoint(origin, offset - slope);
      const depth = measureDepth(getDepth, from, to);
      // The logarithm favors a long faint crease over a short deep fold.
      const gain = Math.log1p(depth) - cost - SLOPE_PENALTY * slope * slope;
      const step = { from, to, depth, isCore: target.isCore };
      nextLayer[getStateIndex(offset, slope)] = { step, score: score + gain, previous };
    }
  }
  return nextLayer;
}

/**
 * The smooth path along the deepest crease of a corridor, by dynamic programming over offset and
 * slope. It covers every core station, and may start and end anywhere outside them.
 */
export function findPath(stations: readonly Station[], getDepth: CreaseMap): Path {
  const firstCoreIndex = stations.findIndex(({ isCore }) => isCore);
  const lastCoreIndex = stations.findLastIndex(({ isCore }) => isCore);
  let layer = createLayer();
  let best: Node | undefined;

  for (const [index, target] of stations.entries()) {
    const origin = stations[index - 1];
    if (!origin) continue;
    layer = extendLayer(layer, origin, target, getDepth, index <= firstCoreIndex);
    if (index < lastCoreIndex) continue;
    for (const node of layer) {
      if (node && (!best || node.score > best.score)) best = node;
    }
  }
  if (!best) throw new RangeError('stations must hold at least two stations');

  const steps: PathStep[] = [];
  for (let node: Node | undefined = best; node; node = node.previous) steps.unshift(node.step);
  return { steps, score: best.score };
}
