import { getEvenPressure, traceCurve, traceLeaf, traceStroke } from '../brush';
import { CANVAS_WIDTH, type Canvas, type Scene } from '../canvas';
import {
  createTransform,
  sampleRange,
  traceEllipse,
  traceRectangle,
  type Point,
  type Transform,
} from '../geometry';
import { paintHull, paintRipples } from '../motifs';
import { createLinearGradient, INK, WHITE } from '../paint';

const tone = { deep: '#35606A', pale: '#8DBAB9' };

function paintIslands(canvas: Canvas, shoreY: number): void {
  const { random } = canvas;
  [120, 215, 15, 285].forEach((baseX, index) => {
    const depth = index / 3;
    const getNoise = random.createNoise();
    const x = baseX + random.pickNumber(-25, 25);
    const height = random.pickNumber(24, 44) * (index % 2 ? 2 - depth * 0.7 : 1);
    const traceIsland = (scaleY: number) =>
      sampleRange(50, (t): Point => {
        const rise = Math.sin(t * Math.PI) ** 2.4 * height * (1 + getNoise(t * 5) * 0.4);
        return [x + (t - 0.5) * 190, shoreY + depth * 12 + scaleY * rise];
      });
    canvas.fillOutlines(
      [traceIsland(-1)],
      createLinearGradient([0, tone.deep, 1], [1, tone.pale, 0.9]),
      0.3 + depth * 0.65,
    );
    canvas.fillOutlines(
      [traceIsland(0.7)],
      createLinearGradient([0, tone.deep, 0.35], [1, tone.deep, 0]),
    );
  });
}

function paintFarShore(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const shoreY = 178 + variant * 4;
  canvas.paintGlow(
    [random.pickNumber(130, 220), shoreY - 30],
    210,
    120,
    variant % 2 ? '#F3C566' : '#F2A58A',
    0.6,
  );
  if (variant % 4 < 2)
    canvas.fillOutlines([traceEllipse([130 + variant * 14, shoreY - 82], 24)], WHITE);
  canvas.fillOutlines(
    [traceRectangle(0, shoreY, CANVAS_WIDTH, 130)],
    createLinearGradient([0, tone.pale, 0.8], [1, tone.pale, 0]),
  );
  paintIslands(canvas, shoreY);
  paintRipples(canvas, shoreY + 8, 60, WHITE, 0.8);
  sampleRange(1 + (variant % 3), (_, index) => {
    const transform = createTransform(
      [175 - index * 44 + random.pickNumber(-9, 9), shoreY + 42 - index * 11],
      0.66 - index * 0.15,
    );
    const mainsail = transform([-3, -3], [-1, -36], [9, -27], [13, -14], [12, -4]);
    const foresail = transform([-6, -3], [-6, -24], [-16, -5]);
    canvas.fillOutlines([mainsail, foresail], WHITE);
    paintHull(canvas, transform, 3 - index * 0.7);
  });
}

function paintAngler(canvas: Canvas, transform: Transform): void {
  const body = transform([2, 0], [4, -9], [7, -9], [10, 0]);
  const hat = transform([0, -9], [5, -13], [11, -9]);
  const rod = traceCurve(transform([4, -5], [-14, -22], [-34, -21]), 1.3);
  canvas.fillOutlines([body, hat, rod], INK);
  paintHull(canvas, transform, 7.5);
}

function paintLotuses(canvas: Canvas, blooms: Point[]): void {
  const { random } = canvas;
  for (const opacity of [0.5, 0.85]) {
    const pads = sampleRange(3, (t) => {
      const center = random.pickPoint([opacity * 80 - 18 + t * 125, 366], 16, 22);
      return [
        center,
        ...traceEllipse(center, random.pickNumber(19, 30), 8, random.pickNumber(0, 3), 5.9),
      ];
    });
    canvas.fillOutlines(pads, tone.deep, opacity);
  }
  const stems = blooms.map((bloom) =>
    traceCurve([bloom, [bloom[0] + 6, 340], [bloom[0] - 4, 372]], 1.5, getEvenPressure),
  );
  canvas.fillOutlines(stems, INK, 0.75);
  for (const petalCount of [6, 3]) {
    const petals = blooms.flatMap((bloom, index) =>
      sampleRange(petalCount, (t) => {
        const angle = -Math.PI / 2 + (t - 0.5) * petalCount * (0.44 - index * 0.2);
        return traceLeaf(bloom, angle, 31 - index * 8, 10, 0.5 - t);
      }),
    );
    canvas.fillOutlines(petals, createLinearGradient([0, '#C4433A', 1], [1, '#F0B5A5', 1]), 0.72);
  }
}

function paintPond(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const center = random.pickPoint([135, 352], 45, 8);
  const blooms = sampleRange(2, (t) => random.pickPoint([70 + t * 48, 300 + t * 22], 14));
  const rings = sampleRange(7, (t) =>
    traceStroke(
      traceEllipse(
        center,
        30 + t * 125,
        5 + t * 32,
        random.pickNumber(0, 7),
        random.pickNumber(3, 5),
      ),
      1.3,
    ),
  );
  canvas.fillOutlines(
    [traceRectangle(0, 285, CANVAS_WIDTH, 135)],
    createLinearGradient([0, tone.pale, 0], [0.55, tone.pale, 0.6], [1, tone.pale, 0.3]),
  );
  canvas.fillOutlines(rings, tone.deep, 0.42);
  paintRipples(canvas, 315, 80, WHITE, 0.8);
  if (variant % 2) paintAngler(canvas, createTransform(center, 1.5));
  else paintLotuses(canvas, blooms);
}

export const LAKE: Scene = {
  tone,
  needsHorizon: false,
  paintDistance: paintFarShore,
  paintForeground: paintPond,
};
