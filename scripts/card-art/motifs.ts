import { traceCurve, traceDash, traceLeaf } from './brush';
import type { Canvas } from './canvas';
import {
  interpolatePoints,
  movePoint,
  sampleRange,
  traceEllipse,
  type Outline,
  type Point,
  type Transform,
} from './geometry';
import { createLinearGradient, INK, type Tone } from './paint';

export function paintRipples(
  canvas: Canvas,
  top: number,
  height: number,
  color: string,
  opacity: number,
): void {
  const { random } = canvas;
  const ripples = sampleRange(13, (t) =>
    traceDash(
      [random.pickNumber(-20, 270), top + height * t],
      0,
      random.pickNumber(25, 90),
      0.7 + t,
    ),
  );
  canvas.fillOutlines(ripples, color, opacity);
}

export function paintBirds(canvas: Canvas, [x, y]: Point, count: number): void {
  const { random } = canvas;
  const birds = sampleRange(count, (_, index) =>
    random.pickPoint([x + index * 17, y - index * 7], 7),
  );
  const wings = birds.flatMap((bird, index) => [
    traceLeaf(bird, -random.pickNumber(0.2, 0.8), 9 - index * 0.8, 1.6, 0.5),
    traceLeaf(bird, Math.PI + random.pickNumber(0.2, 0.8), 9 - index * 0.8, 1.6, -0.5),
  ]);
  canvas.fillOutlines(wings, INK, 0.8);
}

export function paintHull(canvas: Canvas, transform: Transform, thickness: number): void {
  canvas.fillOutlines([traceCurve(transform([-24, -5], [0, 7], [25, -6]), thickness)], INK, 0.88);
}

export function paintCloudBanks(
  canvas: Canvas,
  bottom: number,
  { deep, pale }: Tone,
  opacity: number,
): void {
  const { random } = canvas;
  sampleRange(4, (depth, index) => {
    const y = 28 + depth * (bottom - 28);
    const left = random.pickNumber(85, 150) - depth * 20;
    const billows = sampleRange(13, (t) =>
      traceEllipse(
        random.pickPoint([left + 15 + t * 220, y], 5, 3),
        22 + t * 6,
        3 + Math.sin(t * 2.3) * random.pickNumber(12, 34),
      ),
    );
    canvas.fillOutlines(
      billows,
      createLinearGradient([0, deep, 1], [0.42, index % 2 ? deep : pale, 0.6], [0.72, pale, 0]),
      opacity,
    );
  });
}

interface Branch {
  base: Point;
  angle: number;
  length: number;
  width: number;
  /** How many more times the branch forks. */
  depth: number;
}

/** Returns the points at which foliage can be attached. */
export function paintTree(canvas: Canvas, trunk: Branch): Point[] {
  const { random } = canvas;
  const tips: Point[] = [];

  function traceBranch({ base, angle, length, width, depth }: Branch, side: number): Outline[] {
    const tip = movePoint(base, angle, length);
    const curve = [
      base,
      movePoint(base, angle + side * 0.5, length * 0.4),
      movePoint(base, angle - side * 0.25, length * 0.7),
      tip,
    ];
    const outline = traceCurve(curve, width, (t) => 1 - t * (depth > 0 ? 0.35 : 0.9));
    if (depth < 2) tips.push(tip);
    if (depth === 0) return [outline];
    const fork = { base: interpolatePoints(base, tip, 0.96), depth: depth - 1 };
    return [
      outline,
      ...traceBranch(
        {
          ...fork,
          angle: angle + side * random.pickNumber(0.15, 0.5),
          length: length * random.pickNumber(0.7, 0.9),
          width: width * 0.66,
        },
        -side,
      ),
      ...traceBranch(
        {
          ...fork,
          angle: angle - side * random.pickNumber(0.5, 1),
          length: length * random.pickNumber(0.5, 0.7),
          width: width * 0.48,
        },
        side,
      ),
    ];
  }

  canvas.fillOutlines(traceBranch(trunk, 1), INK, 0.9);
  return tips;
}
