import { getCenter, getDistanceToward, type Point, type Rect, type Side } from '../../geometry';
import { getDistanceToLine, isLineClear } from '../lines';
import type { RoomContext } from '../room-context';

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

/** Returns a projecting wall corner whose bisector passes close to one of `targets`. */
export function findPointingCorner(
  targets: readonly Point[],
  { projectingCorners, blockers }: RoomContext,
): Rect | undefined {
  return projectingCorners.find(({ corner, bisectorEnd }) =>
    targets.some(
      (target) =>
        getDistanceToLine(target, corner, bisectorEnd) <= BISECTOR_TOLERANCE &&
        isLineClear(corner, target, blockers),
    ),
  )?.corner;
}
