import { traceDash, traceLeaf } from '../brush';
import type { Canvas, Scene } from '../canvas';
import { sampleRange, traceEllipse } from '../geometry';
import { paintTree } from '../motifs';
import { PAPER } from '../paint';
import { paintPeak } from '../terrain';

const tone = { deep: '#2B2F2B', pale: '#B99558' };
const DISTANT_TONE = { deep: '#4B5F69', pale: '#A3B0AE' };
const AZURITE = '#174A5C';
const MALACHITE = '#1B5245';

function paintRange(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  const x = 170 + variant * 8;
  const side = variant % 2 ? 1 : -1;
  const flatness = 2 + (variant % 3) * 0.7;
  const rockTone = variant % 2 ? { ...tone, deep: variant > 4 ? AZURITE : MALACHITE } : tone;
  if (variant % 2 === 0) canvas.fillOutlines([traceEllipse([x - 52, 112], 23)], '#E39A5E', 0.8);
  sampleRange(3, (t) =>
    paintPeak(canvas, {
      x: 50 + t * 220 + random.pickNumber(-20, 20),
      top: random.pickNumber(160, 180) - t * 75,
      halfWidth: 75,
      bottom: 275,
      tone: DISTANT_TONE,
      opacity: 0.36,
      flatness,
    }),
  );
  paintPeak(canvas, {
    x,
    top: random.pickNumber(48, 85),
    halfWidth: random.pickNumber(75, 110),
    bottom: 285,
    tone: rockTone,
    opacity: 0.92,
    flatness,
  });
  sampleRange(2, (t) =>
    paintPeak(canvas, {
      x: x + side * (62 - t * 135),
      top: random.pickNumber(135, 160) + t * 45,
      halfWidth: 68,
      bottom: 305,
      tone: rockTone,
      opacity: 0.8 - t * 0.18,
      flatness,
    }),
  );
  canvas.paintGlow([random.pickNumber(80, 220), 240], 170, 26, PAPER, 0.85);
}

function paintCliffPine(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  sampleRange(3, (t) =>
    paintPeak(canvas, {
      x: 150 + t * 135 + random.pickNumber(-15, 15),
      top: random.pickNumber(305, 350),
      halfWidth: 62,
      bottom: 415,
      tone,
      opacity: 0.3 + t * 0.08,
      flatness: 2.4,
    }),
  );
  const [summitX, summitY] = paintPeak(canvas, {
    x: 26 + variant * 7,
    top: random.pickNumber(298, 322),
    halfWidth: 130,
    bottom: 440,
    tone,
    opacity: 1,
    flatness: 5,
  });
  const tips = paintTree(canvas, {
    base: [summitX + 6, summitY + 9],
    angle: random.pickNumber(-1.1, -0.7),
    length: 39,
    width: 7.5,
    depth: 3,
  });
  const pads = tips.map(([x, y]) => traceLeaf([x - 20, y - 1], 0, 42, 11));
  const needles = tips.flatMap(([x, y]) =>
    [-9, 0, 9].flatMap((offset) =>
      sampleRange(5, (t) =>
        traceDash([x + offset, y], -0.25 - t * 2.6, random.pickNumber(7, 11), 1),
      ),
    ),
  );
  canvas.fillOutlines(pads, '#3D6652', 0.5);
  canvas.fillOutlines(needles, '#16362F', 0.9);
}

export const MOUNTAIN: Scene = {
  tone,
  needsHorizon: false,
  paintDistance: paintRange,
  paintForeground: paintCliffPine,
};
