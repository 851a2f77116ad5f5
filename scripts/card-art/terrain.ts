import { getTaperedPressure, traceStroke } from './brush';
import { CANVAS_WIDTH, type Canvas } from './canvas';
import { getPoint, sampleRange, traceEllipse, type Outline, type Point } from './geometry';
import { createLinearGradient, INK, PAPER, type Tone } from './paint';
import type { Random } from './random';

export function traceRidge(random: Random, y: number, height: number, octaveCount = 4): Point[] {
  const getNoise = random.createNoise(octaveCount);
  const frequency = random.pickNumber(2, 3.4);
  return sampleRange(76, (t) => [t * CANVAS_WIDTH, y + getNoise(t * frequency) * height]);
}

interface Wash {
  bottom: number;
  tone: Tone;
  opacity: number;
  edgeWidth?: number;
}

/** Fills from `edge` down to `bottom` with a fading tone, and covers what is behind it. */
export function paintWash(
  canvas: Canvas,
  edge: Point[],
  { bottom, tone, opacity, edgeWidth }: Wash,
): void {
  const { deep, pale } = tone;
  const body: Outline = [...edge, [getPoint(edge, -1)[0], bottom], [getPoint(edge, 0)[0], bottom]];
  const getNoise = canvas.random.createNoise();
  canvas.fillOutlines(
    [body],
    createLinearGradient([0, PAPER, 1], [0.6, PAPER, 0.9], [1, PAPER, 0]),
  );
  canvas.fillOutlines(
    [body],
    createLinearGradient([0, deep, 1], [0.45, pale, 0.72], [0.78, pale, 0.2], [1, pale, 0]),
    opacity,
  );
  if (!edgeWidth) return;
  const getPressure = (t: number) => getTaperedPressure(t) * Math.max(0, 0.55 + getNoise(t * 7));
  canvas.fillOutlines(
    [traceStroke(edge, edgeWidth, getPressure)],
    deep,
    Math.min(0.85, opacity + 0.1),
  );
}

interface Peak extends Wash {
  x: number;
  top: number;
  halfWidth: number;
  /** From 2, a pointed summit, to 5, a flat-topped cliff. */
  flatness: number;
}

/** Peaks under this opacity are distant, and get no folds or moss. */
const MIN_DETAILED_OPACITY = 0.5;

/** Returns the summit. */
export function paintPeak(canvas: Canvas, peak: Peak): Point {
  const { x, top, bottom, halfWidth, flatness, opacity } = peak;
  const { random } = canvas;
  const getNoise = random.createNoise(5);
  const height = bottom - top;
  const skew = random.pickNumber(-0.2, 0.2) * halfWidth;
  const edge = sampleRange(61, (t): Point => {
    const rise = Math.exp(-(Math.abs((t - 0.5) * 3.6) ** flatness)) * (1 + getNoise(t * 6) * 0.13);
    return [
      x + (t * 2 - 1) * halfWidth + rise * skew + getNoise(t * 9 + 4) * flatness,
      bottom - rise * height,
    ];
  });
  const summit = getPoint(edge, 30);
  paintWash(canvas, edge, peak);
  if (opacity < MIN_DETAILED_OPACITY) return summit;

  const folds = sampleRange(18, (across) => {
    const [startX, startY] = getPoint(edge, Math.floor(16 + across * 28));
    const length = height * random.pickNumber(0.15, 0.6);
    const slope = (across - 0.5) * random.pickNumber(-0.3, 1.8 / flatness);
    return sampleRange(12, (t): Point => [
      startX + (slope + getNoise(t * 2 + startX) * 0.14) * t * length,
      startY + 1 + t * length,
    ]);
  });
  const shadows = folds.map((fold) => traceStroke(fold, halfWidth * random.pickNumber(0.03, 0.12)));
  const creases = folds.map((fold) => traceStroke(fold, random.pickNumber(0.3, 1.2)));
  const contour = traceStroke(edge, 2.2, (t) => Math.max(0, 0.6 + getNoise(t * 9)));
  const moss = sampleRange(18, () => {
    const anchor = getPoint(edge, Math.floor(random.pickNumber(20, 41)));
    return traceEllipse(random.pickPoint(anchor, 2), random.pickNumber(1, 2.4), 1);
  });
  const fadingInk = createLinearGradient([0, INK, 1], [0.5, INK, 0.5], [0.9, INK, 0]);
  canvas.fillOutlines(shadows, fadingInk, 0.17);
  canvas.fillOutlines([...creases, contour], fadingInk, opacity * 0.65);
  canvas.fillOutlines(moss, INK, 0.65);
  return summit;
}
