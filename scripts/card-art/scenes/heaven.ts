import { traceCurve, traceLeaf, traceStroke } from '../brush';
import { CANVAS_WIDTH, type Canvas, type Scene } from '../canvas';
import { createTransform, getPoint, sampleRange, traceEllipse, type Point } from '../geometry';
import { paintBirds } from '../motifs';
import { createLinearGradient, GOLD, INK, PAPER, VERMILION, WHITE } from '../paint';

const tone = { deep: '#2F3D50', pale: '#98A6B8' };

function paintMoon(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const moon = random.pickPoint([190, 112], 34, 26);
  const radius = 24 + variant * 3;
  const isNight = variant % 2 === 1;
  canvas.paintGlow([moon[0] + 40, moon[1] - 30], 225, 230, tone.deep, isNight ? 1 : 0.5);
  if (isNight) canvas.paintGlow(moon, radius * 2.4, radius * 2.4, WHITE, 0.45);
  else canvas.paintGlow([150, 235], 260, 100, GOLD, 0.45);

  const arcs = sampleRange(8, (t) => {
    const arcRadius = radius + 12 + t * 64;
    const arc = traceEllipse(
      moon,
      arcRadius,
      arcRadius,
      random.pickNumber(0, 7),
      random.pickNumber(1.4, 3.2),
    );
    return traceStroke(arc, random.pickNumber(0.5, 1.9));
  });
  const stars = sampleRange(isNight ? 24 : 0, () =>
    traceEllipse(random.pickPoint(moon, 120, 100), random.pickNumber(0.5, 1.3)),
  );
  canvas.fillOutlines(arcs, WHITE, 0.55);
  canvas.fillOutlines([traceEllipse(moon, radius), ...stars], WHITE);
  paintBirds(canvas, [moon[0] - 80, moon[1] + 44], 3 + (variant % 4));
}

function paintCloudSea(canvas: Canvas): void {
  const { random } = canvas;
  sampleRange(3, (depth) => {
    const clouds = sampleRange(7, (t) => ({
      center: random.pickPoint([t * CANVAS_WIDTH, 352 + depth * 24], 18, 11),
      radius: random.pickNumber(26, 46),
    }));
    const bodies = clouds.map(({ center, radius }) => traceEllipse(center, radius, radius * 0.55));
    const curls = clouds.flatMap(({ center, radius }) =>
      [0.8, 0.6].map((scale) =>
        traceStroke(traceEllipse(center, radius * scale, radius * scale * 0.55, 3.7, 1.8), 1),
      ),
    );
    canvas.paintGlow([150, 330 + depth * 30], 280, 62 - depth * 34, tone.deep, 0.3);
    canvas.fillOutlines(
      bodies,
      createLinearGradient([0, WHITE, 1], [0.4, PAPER, 1], [1, PAPER, 0]),
    );
    canvas.fillOutlines(curls, tone.deep, 0.35);
  });
}

function paintCrane(canvas: Canvas, variant: number): void {
  const transform = createTransform([85 + variant * 16, canvas.random.pickNumber(295, 312)], 1.15);
  const transformPoint = (point: Point) => getPoint(transform(point), 0);
  const traceWing = (length: number) =>
    sampleRange(10, (t) =>
      traceLeaf(
        transformPoint([4 - t * 12, t * 16 - 16]),
        -1.5 - variant * 0.06 - t * 1.1,
        length - t * 18,
        6.5,
      ),
    );
  const legs = [13, 17].map((y) => traceCurve(transform([-14, 4], [-52, y]), 1.3));
  const neck = traceCurve(transform([10, 1], [24, 3], [26, -8], [40, -8]), 4.6, (t) => 1 - t * 0.4);
  const beak = traceCurve(transform([37, -8], [53, -7]), 2.2);
  const tail = traceCurve(transform([-10, 1], [-31, 5]), 8);
  const body = traceCurve(transform([18, 0], [0, 5], [-23, 2]), 13);
  const shoulder = traceCurve(transform([0, 4], [6, -10], [1, -26]), 17);
  canvas.fillOutlines([...traceWing(47), ...legs, neck, beak, tail], INK, 0.9);
  canvas.fillOutlines([...traceWing(36), body, shoulder], WHITE);
  canvas.fillOutlines([traceEllipse(transformPoint([-4, -5]), 8)], WHITE);
  canvas.fillOutlines([traceEllipse(transformPoint([39, -9.5]), 2.3, 1.6)], VERMILION);
}

export const HEAVEN: Scene = {
  tone,
  needsHorizon: true,
  paintDistance: paintMoon,
  paintForeground(canvas, variant) {
    paintCloudSea(canvas);
    paintCrane(canvas, variant);
  },
};
