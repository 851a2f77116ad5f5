import { traceCurve, traceLeaf, traceStroke } from '../brush';
import type { Canvas, Scene } from '../canvas';
import {
  createTransform,
  evaluateCurve,
  FULL_TURN,
  getPoint,
  movePoint,
  sampleRange,
  traceEllipse,
  type Outline,
  type Point,
} from '../geometry';
import { paintCloudBanks, paintTree } from '../motifs';
import { createLinearGradient, GOLD, PALE_GOLD, WHITE } from '../paint';
import type { Random } from '../random';

const tone = { deep: '#15292A', pale: '#73908A' };

function traceLightning(
  random: Random,
  start: Point,
  angle: number,
  segmentCount: number,
  width: number,
): Outline[] {
  const spine = [start];
  for (let index = 0; index < segmentCount; index++) {
    const deflection = (index % 2 ? 1 : -1) * random.pickNumber(0.1, 0.9);
    spine.push(movePoint(getPoint(spine, index), angle + deflection, random.pickNumber(7, 21)));
  }
  const halfCount = Math.floor(segmentCount / 2);
  const forks = (segmentCount > 4 ? [2, halfCount] : []).flatMap((jointIndex, index) =>
    traceLightning(
      random,
      getPoint(spine, jointIndex),
      angle + 0.7 - index * 1.4,
      halfCount,
      width / 2,
    ),
  );
  return [traceStroke(spine, width, (t) => Math.min(t * 9, 1.05 - t)), ...forks];
}

function paintStorm(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const x = 180 + variant * 9;
  canvas.paintGlow([255, 125], 265, 200, variant % 2 ? tone.deep : '#173F3A', 0.82);
  if (variant % 2) canvas.paintGlow([90, 235], 190, 70, GOLD, 0.5);
  canvas.paintGlow([x, 150], 75, 110, WHITE, 0.2);
  paintCloudBanks(canvas, 88 + (variant % 3) * 12, tone, 0.85);
  canvas.fillOutlines(
    traceLightning(random, [x, 78], random.pickNumber(1.45, 1.8), 14, 4.6),
    createLinearGradient([0, WHITE, 1], [0.6, PALE_GOLD, 1], [1, GOLD, 1]),
  );
}

function paintPlumBlossom(canvas: Canvas): void {
  const { random } = canvas;
  const tips = paintTree(canvas, {
    base: [-6, random.pickNumber(365, 390)],
    angle: random.pickNumber(-0.6, -0.4),
    length: random.pickNumber(66, 78),
    width: 13,
    depth: 4,
  });
  const buds = tips.flatMap((tip) => [random.pickPoint(tip, 4), random.pickPoint(tip, 15)]);
  const isOpen = (budIndex: number) => budIndex % 3 !== 0;
  const petals = buds.flatMap((bud, budIndex) =>
    sampleRange(isOpen(budIndex) ? 5 : 1, (_, index) =>
      traceEllipse(movePoint(bud, (index * FULL_TURN) / 5 + budIndex, 3), 2.5),
    ),
  );
  const stamens = buds.filter((_, index) => isOpen(index)).map((bud) => traceEllipse(bud, 1.3));
  canvas.fillOutlines(petals, '#CF5F55', 0.85);
  canvas.fillOutlines(stamens, PALE_GOLD);
}

function paintBamboo(canvas: Canvas): void {
  const { random } = canvas;
  for (const opacity of [0.3, 0.92]) {
    const plants = sampleRange(3, (across) => {
      const transform = createTransform([22 + across * 70 + random.pickNumber(-14, 24), 415]);
      const cane = transform(
        [0, 0],
        [0, -95],
        [random.pickNumber(0, 50), across * 40 - random.pickNumber(160, 195)],
      );
      const leaves = [0.6, 0.8, 1].flatMap((height) =>
        sampleRange(3, (t) =>
          traceLeaf(
            random.pickPoint(evaluateCurve(cane, height), 6),
            t * 1.3 + random.pickNumber(-0.7, 0),
            random.pickNumber(26, 46),
            5.5,
          ),
        ),
      );
      const segments = sampleRange(5, (_, index) =>
        traceCurve(
          [evaluateCurve(cane, index / 5), evaluateCurve(cane, index / 5 + 0.19)],
          6 - index,
          (t) => 1 - Math.sin(t * Math.PI) * 0.3,
        ),
      );
      return [...segments, ...leaves];
    });
    canvas.fillOutlines(plants.flat(), '#16362F', opacity);
  }
}

export const THUNDER: Scene = {
  tone,
  needsHorizon: true,
  paintDistance: paintStorm,
  paintForeground: (canvas, variant) =>
    variant % 2 ? paintPlumBlossom(canvas) : paintBamboo(canvas),
};
