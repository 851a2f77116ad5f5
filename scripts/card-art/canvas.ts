import { traceRectangle, type Outline, type Point } from './geometry';
import { createRadialGradient, type Gradient, type Tone } from './paint';
import { Random } from './random';

export const CANVAS_WIDTH = 300;
export const CANVAS_HEIGHT = 480;

/** How a trigram is painted. `variant` is 0 to 7, and differs on each card that shares the scene. */
export interface Scene {
  tone: Tone;
  /** True if `paintDistance` draws sky only, so that hills must be added below it. */
  needsHorizon: boolean;
  paintDistance: (canvas: Canvas, variant: number) => void;
  paintForeground: (canvas: Canvas, variant: number) => void;
}

function serializeGradient({ kind, stops }: Gradient, id: string): string {
  const content = stops
    .map(
      ([offset, color, opacity]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  return kind === 'linear'
    ? `<linearGradient id="${id}" x2="0" y2="1">${content}</linearGradient>`
    : `<radialGradient id="${id}">${content}</radialGradient>`;
}

export class Canvas {
  readonly random: Random;
  private readonly elements: string[] = [];

  constructor(seed: number, background: string) {
    this.random = new Random(seed);
    this.fillOutlines([traceRectangle(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT)], background);
  }

  /** The outlines form one path, so a gradient spans all of them and overlaps do not darken. */
  fillOutlines(outlines: Outline[], paint: string | Gradient, opacity = 1): void {
    const id = `gradient${this.elements.length}`;
    if (typeof paint !== 'string') this.elements.push(serializeGradient(paint, id));
    const fill = typeof paint === 'string' ? paint : `url(#${id})`;
    const path = outlines
      .map(
        (outline) =>
          `M${outline
            .flat()
            .map((value) => value.toFixed(2))
            .join(' ')}Z`,
      )
      .join('');
    this.elements.push(`<path d="${path}" fill="${fill}" opacity="${opacity}"/>`);
  }

  paintGlow([x, y]: Point, radiusX: number, radiusY: number, color: string, opacity: number): void {
    this.fillOutlines(
      [traceRectangle(x - radiusX, y - radiusY, radiusX * 2, radiusY * 2)],
      createRadialGradient(
        [0, color, 1],
        [0.25, color, 0.84],
        [0.55, color, 0.38],
        [0.8, color, 0.09],
        [1, color, 0],
      ),
      opacity,
    );
  }

  toSvg(scale: number): string {
    const size = `width="${CANVAS_WIDTH * scale}" height="${CANVAS_HEIGHT * scale}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}">${this.elements.join('')}</svg>`;
  }
}
