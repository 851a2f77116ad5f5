import { TRIGRAM_FACTS, type Trigram } from '@fsf/metaphysics';
import { getEvenPressure, traceDash, traceStroke } from './brush';
import { Canvas, CANVAS_HEIGHT, CANVAS_WIDTH } from './canvas';
import {
  FULL_TURN,
  movePoint,
  sampleRange,
  traceRectangle,
  type Outline,
  type Point,
} from './geometry';

const CENTER: Point = [CANVAS_WIDTH / 2, CANVAS_HEIGHT / 2];
const LINE_COLOR = '#E6D7B0';
/** The Later Heaven arrangement, clockwise from south at the top. */
const COMPASS_ORDER: Trigram[] = ['li', 'kun', 'dui', 'qian', 'kan', 'gen', 'zhen', 'xun'];

function traceRing(radius: number, width: number): Outline {
  return traceStroke(
    sampleRange(193, (t) => movePoint(CENTER, t * FULL_TURN, radius)),
    width,
    getEvenPressure,
  );
}

/** The bottom line is nearest to the center. */
function traceTrigram(trigram: Trigram, angle: number): Outline[] {
  return TRIGRAM_FACTS[trigram].lines
    .flatMap((line, index) => {
      const y = -67 - index * 8;
      return line === 1
        ? [traceRectangle(-16, y, 32, 4.3)]
        : [traceRectangle(-16, y, 13, 4.3), traceRectangle(3, y, 13, 4.3)];
    })
    .map((bar) =>
      bar.map(([x, y]) => movePoint(movePoint(CENTER, angle, x), angle + Math.PI / 2, y)),
    );
}

/** A compass of the eight trigrams. The app draws the seal at its center. */
export function paintCardBack(): Canvas {
  const canvas = new Canvas(1, '#172623');
  const ripples = sampleRange(14, (t) => traceRing(124 + t * 160, 0.7));
  const frame = [
    traceRectangle(14, 14, 272, 1),
    traceRectangle(14, 465, 272, 1),
    traceRectangle(14, 14, 1, 452),
    traceRectangle(285, 14, 1, 452),
  ];
  const dial = [traceRing(110, 1.4), traceRing(97, 0.6), traceRing(50, 0.6)];
  const ticks = sampleRange(72, (_, index) => {
    const angle = (index * FULL_TURN) / 72;
    return traceDash(movePoint(CENTER, angle, 98), angle, index % 3 ? 5 : 12, 1);
  });
  const trigrams = COMPASS_ORDER.flatMap((trigram, index) =>
    traceTrigram(trigram, (index * FULL_TURN) / 8),
  );
  canvas.paintGlow(CENTER, 230, 280, '#2F5449', 0.9);
  canvas.fillOutlines(ripples, LINE_COLOR, 0.16);
  canvas.fillOutlines([...frame, ...dial], LINE_COLOR, 0.7);
  canvas.fillOutlines(ticks, LINE_COLOR, 0.8);
  canvas.fillOutlines(trigrams, LINE_COLOR);
  return canvas;
}
