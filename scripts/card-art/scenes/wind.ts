import { traceCurve, traceDash, traceLeaf } from '../brush';
import type { Canvas, Scene } from '../canvas';
import { createTransform, evaluateCurve, sampleRange, traceEllipse, type Curve } from '../geometry';
import { paintRipples } from '../motifs';
import { createLinearGradient, INK, WHITE } from '../paint';

const tone = { deep: '#235A43', pale: '#A8BE8A' };

function paintWillow(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const windOffset = 18 + variant * 8;
  const bough: Curve = [
    [310, random.pickNumber(0, 70)],
    [255, random.pickNumber(-30, 0)],
    [215, random.pickNumber(30, 70)],
    [random.pickNumber(130, 155), 18],
  ];
  if (variant % 2) {
    canvas.fillOutlines(
      [traceEllipse(random.pickPoint([185, 150], 25), 36)],
      variant % 4 === 1 ? WHITE : '#EFC673',
      0.9,
    );
  }
  for (const opacity of [0.25, 0.85]) {
    const strands = sampleRange(6, (across) => {
      const length = random.pickNumber(120, 215) - across * 35;
      const transform = createTransform(evaluateCurve(bough, 0.08 + across * 0.86));
      const strand = transform(
        [0, 0],
        [-random.pickNumber(0, 22), length * 0.65],
        [-windOffset * random.pickNumber(0.7, 1.1), length],
      );
      const leaves = sampleRange(15, (t, index) => {
        const angle =
          1.7 + (t * windOffset) / 90 + (index % 2 ? 1 : -1) * random.pickNumber(0.2, 0.6);
        return traceDash(
          evaluateCurve(strand, 0.1 + t * 0.9),
          angle,
          random.pickNumber(10, 19),
          2.7,
        );
      });
      return [traceCurve(strand, 0.9), ...leaves];
    });
    canvas.fillOutlines(
      strands.flat(),
      createLinearGradient([0, tone.deep, 1], [1, '#75995A', 1]),
      opacity,
    );
  }
  canvas.fillOutlines([traceCurve(bough, 7, (t) => 1.05 - t + Math.sin(t * 26) * 0.07)], INK, 0.85);
}

function paintReeds(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  paintRipples(canvas, 335, 60, tone.deep, 0.3);
  for (const opacity of [0.28, 0.88]) {
    const reeds = sampleRange(7, (t) => {
      const height = random.pickNumber(115, 175) - t * 50;
      const transform = createTransform([
        t * (110 + variant * 12) + random.pickNumber(-8, 18),
        412,
      ]);
      return transform(
        [0, 0],
        [2, -height * 0.7],
        [random.pickNumber(22, 42) + variant * 3, -height],
      );
    });
    const stalks = reeds.flatMap((reed) => [
      traceCurve(reed, 2, (t) => 1.1 - t * 0.8),
      ...sampleRange(3, (t) =>
        traceLeaf(
          evaluateCurve(reed, 0.15 + t * 0.42),
          random.pickNumber(-0.9, 0),
          random.pickNumber(28, 56),
          3.2,
          0.55,
        ),
      ),
    ]);
    const plumes = reeds.flatMap((reed) =>
      sampleRange(8, (t) =>
        traceLeaf(
          evaluateCurve(reed, 0.84 + t * 0.16),
          random.pickNumber(-0.6, 0.4),
          random.pickNumber(12, 23),
          1.8,
          0.5,
        ),
      ),
    );
    canvas.fillOutlines(stalks, tone.deep, opacity);
    canvas.fillOutlines(plumes, '#9A7430', opacity);
  }
}

export const WIND: Scene = {
  tone,
  needsHorizon: true,
  paintDistance: paintWillow,
  paintForeground: paintReeds,
};
