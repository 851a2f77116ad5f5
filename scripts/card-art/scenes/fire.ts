import { getEvenPressure, traceCurve, traceDash, traceLeaf, traceStroke } from '../brush';
import type { Canvas, Scene } from '../canvas';
import {
  evaluateCurve,
  movePoint,
  sampleRange,
  traceEllipse,
  traceRectangle,
  type Curve,
  type Outline,
  type Point,
} from '../geometry';
import { paintBirds, paintTree } from '../motifs';
import {
  createLinearGradient,
  createRadialGradient,
  GOLD,
  INK,
  ORANGE,
  PAPER,
  VERMILION,
} from '../paint';
import type { Random } from '../random';
import { paintPeak, paintWash, traceRidge } from '../terrain';

const tone = { deep: '#7A3A32', pale: '#EE9F66' };

/** The sun has halos but never rays, which would resemble a wartime flag. */
function paintSun(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const radius = 30 + variant * 4;
  const sun: Point = [random.pickNumber(165, 215), 88 + variant * 16];
  canvas.paintGlow(sun, 190, 160, tone.pale, 0.3);
  for (const haloWidth of variant % 2 ? [] : [12, 27, 46]) {
    canvas.fillOutlines([traceEllipse(sun, radius + haloWidth)], tone.pale, 0.16);
  }
  canvas.fillOutlines(
    [traceEllipse(sun, radius)],
    createLinearGradient([0, VERMILION, 1], [0.55, ORANGE, 0.95], [1, tone.pale, 0.75]),
  );
  const clouds = sampleRange(4, (t) => {
    const start: Point = [sun[0] - random.pickNumber(10, 130), sun[1] + radius * (0.2 + t * 0.7)];
    return traceLeaf(start, 0, 140, random.pickNumber(2, 6), 0.05);
  });
  canvas.fillOutlines(clouds, PAPER, 0.8);
  if (variant % 2) paintBirds(canvas, [70, 185], 3);
  if (variant % 3 === 0) {
    sampleRange(2, (t) =>
      paintPeak(canvas, {
        x: sun[0] + 62 - t * 66,
        top: 140 + variant * 5 + t * 40,
        halfWidth: 95,
        bottom: 290,
        tone,
        opacity: 0.34 + t * 0.12,
        flatness: 2,
      }),
    );
  }
}

function traceFoliage(
  random: Random,
  center: Point,
  [radiusX, radiusY]: Point,
  leafCount: number,
): Outline[] {
  return sampleRange(leafCount, () =>
    traceDash(random.pickPoint(center, radiusX, radiusY), random.pickNumber(0, 7), 8, 4.6),
  );
}

function paintMaples(canvas: Canvas, x: number): void {
  const tips = [
    ...paintTree(canvas, { base: [x - 15, 386], angle: -1.5, length: 44, width: 7, depth: 3 }),
    ...paintTree(canvas, { base: [x + 100, 386], angle: -1.7, length: 30, width: 4, depth: 2 }),
  ];
  for (const color of [tone.pale, ORANGE, VERMILION]) {
    const leaves = tips.flatMap((tip) => traceFoliage(canvas.random, tip, [22, 11], 7));
    canvas.fillOutlines(leaves, color, 0.8);
  }
}

function paintLantern(canvas: Canvas, hookY: number, center: Point, radius: number): void {
  const [x, y] = center;
  const cord = traceRectangle(x - 0.5, hookY, 1, y - hookY + radius * 1.7);
  const caps = traceRectangle(x - radius / 3, y - radius, radius / 1.5, radius * 2);
  const ribs = [0.3, 0.7].map((scale) =>
    traceStroke(traceEllipse(center, radius * scale, radius * 0.85), 0.8, getEvenPressure),
  );
  canvas.fillOutlines([cord, caps], INK, 0.85);
  canvas.fillOutlines(
    [traceEllipse(center, radius, radius * 0.86)],
    createRadialGradient([0, '#FBCB7B', 1], [0.65, ORANGE, 1], [1, VERMILION, 1]),
  );
  canvas.fillOutlines(ribs, VERMILION, 0.6);
  canvas.fillOutlines([traceDash([x, y + radius * 1.2], Math.PI / 2, radius, 4)], VERMILION);
}

function paintLanternBough(canvas: Canvas, x: number, variant: number): void {
  const { random } = canvas;
  const bough: Curve = [
    [-6, 335],
    [45, 235],
    [120, random.pickNumber(285, 320)],
    [x + 125, 252],
  ];
  const lanterns = sampleRange(3, (t, index) => {
    const hook = evaluateCurve(bough, 0.4 + t * 0.48);
    const center: Point = [hook[0], hook[1] + random.pickNumber(34, 62)];
    return {
      hook,
      center,
      twigTip: movePoint(hook, -0.85, 42 - hook[0] / 10),
      radius: 21 - ((index + variant) % 3) * 3.5,
    };
  });
  const twigs = lanterns.map(({ hook, twigTip }) =>
    traceCurve([hook, movePoint(hook, -0.5, 16), twigTip], 3, (t) => 1 - t),
  );
  const leaves = lanterns.flatMap(({ twigTip }) => traceFoliage(random, twigTip, [19, 10], 10));
  for (const { center, radius } of lanterns)
    canvas.paintGlow(center, radius * 3, radius * 3, GOLD, 0.7);
  canvas.fillOutlines([traceCurve(bough, 8, (t) => 1.05 - t), ...twigs], INK, 0.9);
  canvas.fillOutlines(leaves, ORANGE, 0.8);
  for (const { hook, center, radius } of lanterns) paintLantern(canvas, hook[1], center, radius);
}

export const FIRE: Scene = {
  tone,
  needsHorizon: true,
  paintDistance: paintSun,
  paintForeground(canvas, variant) {
    const x = canvas.random.pickNumber(70, 130);
    paintWash(canvas, traceRidge(canvas.random, 378, 8), {
      bottom: 428,
      tone: { deep: '#4A231B', pale: '#C9764A' },
      opacity: 0.75,
      edgeWidth: 2,
    });
    if (variant % 2) paintMaples(canvas, x);
    else paintLanternBough(canvas, x, variant);
  },
};
