import { inflateRect, type Point, type Rect } from '@fsf/metaphysics/home';

import type { Palette } from '../palette';

interface PathFigure {
  type: 'path';
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'square';
  transform?: string;
}

/** Text that is centred horizontally on `x`, with its baseline at `y`. */
interface TextFigure extends Point {
  type: 'text';
  text: string;
  font: 'serifItalic' | 'sansSemiBold';
  fontSize: number;
  fill: string;
}

/** One SVG element as plain data, so that the screen and the PDF report share every drawing. */
export type Figure = PathFigure | TextFigure;

export interface DrawingStyle {
  colors: Palette;
  /** The length of one screen point in plan centimetres. Lines and text keep their size at any zoom. */
  pointSize: number;
}

export function formatRectPath({ x, y, width, height }: Rect, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius <= 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const formatCorner = (signX: number, signY: number) =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}h${innerWidth}${formatCorner(1, 1)}`,
    `v${innerHeight}${formatCorner(-1, 1)}`,
    `h${-innerWidth}${formatCorner(-1, -1)}`,
    `v${-innerHeight}${formatCorner(1, -1)}z`,
  ].join('');
}

export function formatCirclePath({ x, y }: Point, radius: number): string {
  return formatRectPath(
    { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    radius,
  );
}

export function formatSegmentPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}l${width} ${height}`;
}

export function formatPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}z`;
}

/** Text whose visual centre is at `center`. Native SVG renderers disagree on `dominantBaseline`. */
export function drawText(
  text: string,
  center: Point,
  style: Pick<TextFigure, 'font' | 'fontSize' | 'fill'>,
): Figure {
  return { type: 'text', text, x: center.x, y: center.y + style.fontSize * 0.33, ...style };
}

/** SVG text cannot be measured before it is drawn. Half an em is a wide average for both fonts. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * 0.5;
}

export function drawHighlight(area: Rect, color: string, { pointSize }: DrawingStyle): Figure {
  const d = formatRectPath(inflateRect(area, 4 * pointSize), 5 * pointSize);
  return {
    type: 'path',
    d,
    fill: color,
    fillOpacity: 0.04,
    stroke: color,
    strokeWidth: 2 * pointSize,
  };
}
