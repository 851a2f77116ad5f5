/** Plan coordinates are centimetres: x grows to the right and y downwards. */
export interface Point {
  x: number;
  y: number;
}

/** An axis-aligned rectangle. A zero `width` or `height` makes it a line segment. */
export interface Rect extends Point {
  width: number;
  height: number;
}

export interface Interval {
  start: number;
  end: number;
}

export type Axis = 'x' | 'y';

/** The sides of the drawing, clockwise. They are not compass directions. */
export const SIDES = ['top', 'right', 'bottom', 'left'] as const;
export type Side = (typeof SIDES)[number];

export const CLOCKWISE_SIDE: Record<Side, Side> = {
  top: 'right',
  right: 'bottom',
  bottom: 'left',
  left: 'top',
};

export const OPPOSITE_SIDE: Record<Side, Side> = {
  top: 'bottom',
  right: 'left',
  bottom: 'top',
  left: 'right',
};

/** Degrees clockwise from the top of the drawing. */
export const SIDE_ANGLE: Record<Side, number> = { top: 0, right: 90, bottom: 180, left: 270 };

const SIDE_VECTOR: Record<Side, Point> = {
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

/** The axis that an edge on this side runs along. */
export const EDGE_AXIS: Record<Side, Axis> = { top: 'x', right: 'y', bottom: 'x', left: 'y' };

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getArea(rect: Rect): number {
  return rect.width * rect.height;
}

export function getLength(rect: Rect, axis: Axis): number {
  return axis === 'x' ? rect.width : rect.height;
}

export function getInterval(rect: Rect, axis: Axis): Interval {
  return axis === 'x'
    ? { start: rect.x, end: rect.x + rect.width }
    : { start: rect.y, end: rect.y + rect.height };
}

/** Returns `rect` with its extent along `axis` replaced by `interval`. */
export function replaceInterval(rect: Rect, axis: Axis, { start, end }: Interval): Rect {
  return axis === 'x'
    ? { x: start, y: rect.y, width: end - start, height: rect.height }
    : { x: rect.x, y: start, width: rect.width, height: end - start };
}

/** The length that two rectangles share along `axis`. A negative result is the gap between them. */
export function getOverlap(first: Rect, second: Rect, axis: Axis): number {
  return axis === 'x'
    ? Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x)
    : Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
}

export function getOverlapArea(first: Rect, second: Rect): number {
  return Math.max(0, getOverlap(first, second, 'x')) * Math.max(0, getOverlap(first, second, 'y'));
}

/** The area that two intersecting rectangles share. */
export function getIntersection(first: Rect, second: Rect): Rect {
  return {
    x: Math.max(first.x, second.x),
    y: Math.max(first.y, second.y),
    width: getOverlap(first, second, 'x'),
    height: getOverlap(first, second, 'y'),
  };
}

/** Touching does not count. Either rectangle may be a segment. */
export function isIntersecting(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    getOverlap(outer, inner, 'x') >= inner.width && getOverlap(outer, inner, 'y') >= inner.height
  );
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The shortest distance between two rectangles' edges; 0 if they touch or overlap. */
export function getGap(first: Rect, second: Rect): number {
  return Math.hypot(
    Math.min(0, getOverlap(first, second, 'x')),
    Math.min(0, getOverlap(first, second, 'y')),
  );
}

/** How far `to` lies from `from` towards `side`. Negative if it lies the other way. */
export function getDistanceToward(from: Point, to: Point, side: Side): number {
  const vector = SIDE_VECTOR[side];
  return (to.x - from.x) * vector.x + (to.y - from.y) * vector.y;
}

export function translateToward<T extends Point>(shape: T, side: Side, distance: number): T {
  const vector = SIDE_VECTOR[side];
  return { ...shape, x: shape.x + vector.x * distance, y: shape.y + vector.y * distance };
}

/** The strip of the given `length` that adjoins `rect` outside its edge on `side`. */
export function projectEdge({ x, y, width, height }: Rect, side: Side, length: number): Rect {
  switch (side) {
    case 'top':
      return { x, y: y - length, width, height: length };
    case 'right':
      return { x: x + width, y, width: length, height };
    case 'bottom':
      return { x, y: y + height, width, height: length };
    case 'left':
      return { x: x - length, y, width: length, height };
  }
}

export function getEdge(rect: Rect, side: Side): Rect {
  return projectEdge(rect, side, 0);
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** The bounding box of `rects`; an empty rectangle at the origin if there are none. */
export function getBounds(rects: readonly Rect[]): Rect {
  if (rects.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** The parts of `interval` that no interval in `cuts` covers, in ascending order. */
export function subtractIntervals(interval: Interval, cuts: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  let start = interval.start;
  for (const cut of [...cuts].sort((first, second) => first.start - second.start)) {
    const end = Math.min(cut.start, interval.end);
    if (end > start) remainders.push({ start, end });
    start = Math.max(start, cut.end);
  }
  if (interval.end > start) remainders.push({ start, end: interval.end });
  return remainders;
}

/** The length of `rect` along `axis` that at least one of `covers` spans. */
export function getCoveredLength(rect: Rect, covers: readonly Rect[], axis: Axis): number {
  const interval = getInterval(rect, axis);
  const cuts = covers.map((cover) => getInterval(cover, axis));
  return subtractIntervals(interval, cuts).reduce(
    (length, gap) => length - (gap.end - gap.start),
    interval.end - interval.start,
  );
}
