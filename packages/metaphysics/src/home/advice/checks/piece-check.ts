import {
  EDGE_AXIS,
  OPPOSITE_SIDE,
  getCoveredLength,
  getDistanceToward,
  getEdge,
  getLength,
  type Rect,
  type Side,
} from '../../geometry';
import type { Furniture } from '../../plan';
import type { SectorGrid } from '../../sector-grid';
import { getFootprint } from '../../shapes';
import { isHitByStrip, type Face } from '../lines';
import { getSolidWalls, type Portal, type RoomContext } from '../room-context';
import type { LayoutCheck } from './catalog';

export interface PieceCheck {
  check: LayoutCheck;
  /** Returns the part of the plan that causes the fault, or undefined if there is no fault. */
  findCause: (piece: Furniture, context: RoomContext, grid: SectorGrid) => Rect | undefined;
}

const MIN_BACKED_SHARE = 0.8;

export function getRearEdge(piece: Furniture): Rect {
  return getEdge(getFootprint(piece), piece.backSide);
}

export function getFrontFace(piece: Furniture): Face {
  const toward = OPPOSITE_SIDE[piece.backSide];
  return { segment: getEdge(getFootprint(piece), toward), toward };
}

export function getDistanceToWall(rect: Rect, room: Rect, side: Side): number {
  return getDistanceToward(getEdge(rect, side), getEdge(room, side), side);
}

/** Returns the edge of `rect` on `side`, unless solid wall lies within `distance` behind 80% of it. */
export function findUnbackedEdge(
  rect: Rect,
  side: Side,
  distance: number,
  context: RoomContext,
): Rect | undefined {
  const axis = EDGE_AXIS[side];
  const isBacked =
    getDistanceToWall(rect, context.room, side) <= distance &&
    getCoveredLength(rect, getSolidWalls(context, side), axis) >=
      getLength(rect, axis) * MIN_BACKED_SHARE;
  return isBacked ? undefined : getEdge(rect, side);
}

/** The first doorway of this room or a neighbour that matches `filter` and whose strip hits `target`. */
export function findDoorwayOnto(
  target: Rect,
  length: number,
  context: RoomContext,
  filter: (doorway: Portal) => boolean,
): Rect | undefined {
  return context.incomingViews.find(
    ({ doorway, blockers }) => filter(doorway) && isHitByStrip(target, doorway, length, blockers),
  )?.doorway.segment;
}
