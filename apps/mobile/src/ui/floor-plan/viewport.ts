import { getCenter, type Point, type Rect } from '@fsf/metaphysics/home';

export type Size = Pick<Rect, 'width' | 'height'>;

/** Maps a view to the plan: the view's top left corner shows the plan point (`x`, `y`). */
export interface Viewport extends Point {
  /** The length of one screen point in plan centimetres. */
  pointSize: number;
}

/** The viewport that shows `planPoint` at `viewPoint`. */
export function anchorViewport(planPoint: Point, viewPoint: Point, pointSize: number): Viewport {
  return {
    x: planPoint.x - viewPoint.x * pointSize,
    y: planPoint.y - viewPoint.y * pointSize,
    pointSize,
  };
}

/** Centres `bounds` in a view of `size`, with at least `padding` points on every side. */
export function fitViewport(bounds: Rect, size: Size, padding: number): Viewport {
  const pointSize = Math.max(
    bounds.width / Math.max(1, size.width - 2 * padding),
    bounds.height / Math.max(1, size.height - 2 * padding),
  );
  return anchorViewport(getCenter(bounds), { x: size.width / 2, y: size.height / 2 }, pointSize);
}

export function convertToPlanPoint({ x, y, pointSize }: Viewport, viewPoint: Point): Point {
  return { x: x + viewPoint.x * pointSize, y: y + viewPoint.y * pointSize };
}

export function convertToViewPoint({ x, y, pointSize }: Viewport, planPoint: Point): Point {
  return { x: (planPoint.x - x) / pointSize, y: (planPoint.y - y) / pointSize };
}

export function formatViewBox({ x, y, pointSize }: Viewport, size: Size): string {
  return `${x} ${y} ${size.width * pointSize} ${size.height * pointSize}`;
}
