import {
  CLOCKWISE_SIDE,
  SIDES,
  containsPoint,
  getCenter,
  getDistanceToward,
  getEdge,
  translateToward,
  type Point,
  type Rect,
  type Side,
} from '../../geometry';
import { getDistanceToLine, isLineClear } from '../lines';
import type { RoomContext } from '../room-context';

const BISECTOR_LENGTH = 200;
const BISECTOR_TOLERANCE = 30;

/** Returns the room's entrance unless one of `viewpoints` sees it within 90° of `toward`. */
export function findUnseenEntrance(
  viewpoints: readonly Point[],
  toward: Side,
  context: RoomContext,
): Rect | undefined {
  const entrance = context.entrance ?? context.doorways[0];
  if (!entrance) return undefined;
  const midpoint = getCenter(entrance.segment);
  const isSeen = viewpoints.some(
    (viewpoint) =>
      getDistanceToward(viewpoint, midpoint, toward) >= 0 &&
      isLineClear(viewpoint, midpoint, context.blockers),
  );
  return isSeen ? undefined : entrance.segment;
}

/** A corner projects if its own two walls are the only ones that meet there. */
function isProjectingCorner(
  corner: Point,
  outwardSides: readonly Side[],
  context: RoomContext,
): boolean {
  const walls = [context, ...context.neighbors].flatMap((nearby) => nearby.walls);
  return SIDES.every((side) => {
    const probe = translateToward(corner, side, 1);
    return walls.some((wall) => containsPoint(wall, probe)) !== outwardSides.includes(side);
  });
}

/** Returns a projecting wall corner whose bisector passes close to one of `targets`. */
export function findPointingCorner(
  targets: readonly Point[],
  context: RoomContext,
): Rect | undefined {
  const reach = BISECTOR_LENGTH * Math.SQRT1_2;
  for (const { room } of context.neighbors) {
    for (const side of SIDES) {
      const nextSide = CLOCKWISE_SIDE[side];
      const corner = getEdge(getEdge(room, side), nextSide);
      const bisectorEnd = translateToward(translateToward(corner, side, reach), nextSide, reach);
      const isAimed = targets.some(
        (target) =>
          getDistanceToLine(target, corner, bisectorEnd) <= BISECTOR_TOLERANCE &&
          isLineClear(corner, target, context.blockers),
      );
      if (isAimed && isProjectingCorner(corner, [side, nextSide], context)) return corner;
    }
  }
  return undefined;
}
