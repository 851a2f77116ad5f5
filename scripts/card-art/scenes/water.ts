import { traceDash, traceStroke } from '../brush';
import type { Canvas, Scene } from '../canvas';
import { createTransform, sampleRange, traceEllipse, type Point } from '../geometry';
import { paintCloudBanks } from '../motifs';
import { WHITE } from '../paint';
import { paintWash } from '../terrain';

const tone = { deep: '#1B4269', pale: '#7FA5C4' };

function paintSnow(canvas: Canvas): void {
  const { random } = canvas;
  for (const opacity of [0.4, 1]) {
    const flakes = sampleRange(60, () =>
      traceEllipse(random.pickPoint([190, 150], 135, 115), random.pickNumber(0.8, 2.2)),
    );
    canvas.fillOutlines(flakes, WHITE, opacity);
  }
}

function paintRain(canvas: Canvas, angle: number): void {
  const { random } = canvas;
  for (const opacity of [0.2, 0.5]) {
    const drops = sampleRange(60, () =>
      traceDash(random.pickPoint([200, 170], 120, 72), angle, random.pickNumber(16, 52), 0.9),
    );
    canvas.fillOutlines(drops, tone.deep, opacity);
  }
}

function paintWaves(canvas: Canvas, variant: number): void {
  sampleRange(4, (depth) => {
    const getNoise = canvas.random.createNoise(2);
    const phase = canvas.random.pickNumber(0, 7);
    const y = 312 + depth * 68;
    const height = 15 + variant * 2 + depth * 8;
    const crest = sampleRange(64, (t): Point => {
      const angle = t * (19 - variant - depth * 3) + phase;
      return [
        t * 380 - 40 - Math.sin(angle) * 17 + Math.cos(angle) * 9,
        y - Math.cos(angle) * height * (0.5 + getNoise(t * 3) * 0.3),
      ];
    });
    const foam = sampleRange(4, (_, index) =>
      traceStroke(createTransform([0, 4 + index * 5])(...crest), 1.5 - index * 0.2, (t) =>
        Math.max(0, 0.55 + getNoise(t * 8 + index)),
      ),
    );
    paintWash(canvas, crest, {
      bottom: y + 62,
      tone,
      opacity: 0.45 + depth * 0.55,
      edgeWidth: 1.8,
    });
    canvas.fillOutlines(foam, WHITE, 0.7);
  });
}

export const WATER: Scene = {
  tone,
  needsHorizon: true,
  paintDistance(canvas, variant) {
    const isWinter = variant % 4 === 3;
    canvas.paintGlow([240, 120], 225, 170, tone.deep, isWinter ? 0.7 : 0.2);
    paintCloudBanks(canvas, 84 + (variant % 3) * 17, tone, 0.78);
    if (isWinter) paintSnow(canvas);
    else paintRain(canvas, 1.62 + variant * 0.05);
  },
  paintForeground: paintWaves,
};
