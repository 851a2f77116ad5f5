import type { Hexagram } from '@fsf/lore/hexagrams';
import type { Trigram } from '@fsf/metaphysics';
import { Canvas, CANVAS_WIDTH, type Scene } from './canvas';
import { sampleRange, traceRectangle } from './geometry';
import { createLinearGradient, PAPER } from './paint';
import { EARTH } from './scenes/earth';
import { FIRE } from './scenes/fire';
import { HEAVEN } from './scenes/heaven';
import { LAKE } from './scenes/lake';
import { MOUNTAIN } from './scenes/mountain';
import { THUNDER } from './scenes/thunder';
import { WATER } from './scenes/water';
import { WIND } from './scenes/wind';
import { paintWash, traceRidge } from './terrain';

const SCENES: Record<Trigram, Scene> = {
  qian: HEAVEN,
  dui: LAKE,
  li: FIRE,
  zhen: THUNDER,
  xun: WIND,
  kan: WATER,
  gen: MOUNTAIN,
  kun: EARTH,
};

/** The upper trigram's scene fills the distance, and the lower trigram's the foreground. */
export function paintLandscape({ number, trigramUpper, trigramLower }: Hexagram): Canvas {
  const canvas = new Canvas(number * 7919, PAPER);
  const upper = SCENES[trigramUpper];
  const lower = SCENES[trigramLower];
  const upperIndex = Object.keys(SCENES).indexOf(trigramUpper);
  const lowerIndex = Object.keys(SCENES).indexOf(trigramLower);
  // Both formulas are Latin squares, so the eight cards that share a scene get eight variants.
  const distanceVariant = (lowerIndex * 3 + upperIndex) % 8;
  const foregroundVariant = ((upperIndex ^ (upperIndex >> 1)) * 5 + lowerIndex * 3) % 8;

  canvas.paintGlow([205, 115], 225, 190, upper.tone.pale, upper.needsHorizon ? 0.48 : 0.16);
  upper.paintDistance(canvas, distanceVariant);
  if (upper.needsHorizon) {
    sampleRange(2, (t) =>
      paintWash(canvas, traceRidge(canvas.random, 246 + t * 22, 24 - t * 9), {
        bottom: 306 + t * 18,
        tone: upper.tone,
        opacity: 0.22 + t * 0.14,
      }),
    );
  }
  canvas.paintGlow([110, 360], 230, 90, lower.tone.pale, 0.5);
  lower.paintForeground(canvas, foregroundVariant);
  // The app draws the card's name and lines over this blank strip.
  canvas.fillOutlines(
    [traceRectangle(0, 380, CANVAS_WIDTH, 100)],
    createLinearGradient([0, PAPER, 0], [0.18, PAPER, 0.62], [0.33, PAPER, 1]),
  );
  return canvas;
}
