import {
  CLOCKWISE_SIDE,
  SIDES,
  containsPoint,
  getEdge,
  inflateRect,
  translateToward,
  type Point,
  type Rect,
  type Side,
} from '../geometry';

/** A wall corner that sticks out into a room, with the far end of its 2 m bisector. */
export interface ProjectingCorner {
  corner: Rect;
  bisectorEnd: Point;
}

const BISECTOR_LENGTH = 200;

/** A corner projects if its own two walls are the only ones that meet there. */
function isProjecting(
  corner: Point,
  outwardSides: readonly Side[],
  walls: readonly Rect[],
): boolean {
  return SIDES.every((side) => {
    const probe = translateToward(corner, side, 1);
    return walls.some((wall) => containsPoint(wall, probe)) !== outwardSides.includes(side);
  });
}

/** The corners of `neighbors` that point into `room`. `walls` are those of all these rooms. */
export function listProjectingCorners(
  room: Rect,
  neighbors: readonly Rect[],
  walls: readonly Rect[],
): ProjectingCorner[] {
  const interior = inflateRect(room, -1);
  return neighbors.flatMap((neighbor) =>
    SIDES.flatMap((side) => {
      const nextSide = CLOCKWISE_SIDE[side];
      const corner = getEdge(getEdge(neighbor, side), nextSide);
      const getBisectorPoint = (offset: number) =>
        translateToward(translateToward(corner, side, offset), nextSide, offset);
      return containsPoint(interior, getBisectorPoint(1)) &&
        isProjecting(corner, [side, nextSide], walls)
        ? [{ corner, bisectorEnd: getBisectorPoint(BISECTOR_LENGTH * Math.SQRT1_2) }]
        : [];
    }),
  );
}
