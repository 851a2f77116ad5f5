import {
  CLOCKWISE_SIDE,
  OPPOSITE_SIDE,
  containsRect,
  isIntersecting,
  projectEdge,
  type Rect,
} from '../geometry';
import type { Furniture, FurnitureKind } from '../plan';
import { getDeskChair, getFootprint, hasDoorLeaf } from '../shapes';
import { getStrip } from './lines';
import type { Portal, RoomContext } from './room-context';

/** Why a piece cannot stand where it is. */
export type FitProblem =
  | 'crosses_wall'
  | 'overlaps_furniture'
  | 'blocks_door'
  | 'no_access'
  | 'blocks_access'
  | 'blocks_walkway';

const BEDSIDE_CLEARANCE = 45;
const DOORWAY_CLEARANCE = 60;
export const DESK_CLEARANCE = 90;
const FRONT_CLEARANCES: Partial<Record<FurnitureKind, number>> = {
  desk: DESK_CLEARANCE,
  sofa: 40,
  wardrobe: 60,
  bookcase: 45,
  stove: 90,
  sink: 90,
};

/** The floor that a person needs in order to use `piece`. One clear zone is enough. */
export function getAccessZones(piece: Furniture): Rect[] {
  const footprint = getFootprint(piece);
  if (piece.kind === 'bed') {
    const flank = CLOCKWISE_SIDE[piece.backSide];
    return [flank, OPPOSITE_SIDE[flank]].map((side) =>
      projectEdge(footprint, side, BEDSIDE_CLEARANCE),
    );
  }
  const clearance = FRONT_CLEARANCES[piece.kind];
  return clearance ? [projectEdge(footprint, OPPOSITE_SIDE[piece.backSide], clearance)] : [];
}

/** The floor inside a doorway that must stay free: its whole swing if it opens this way. */
export function getDoorwayZone(doorway: Portal): Rect {
  const { opening, toward } = doorway;
  const swingsInward = hasDoorLeaf(opening) && toward !== opening.side;
  return getStrip(
    doorway,
    swingsInward ? Math.max(opening.width, DOORWAY_CLEARANCE) : DOORWAY_CLEARANCE,
  );
}

/** A desk occupies the floor under its chair too. */
function isOccupying(piece: Furniture, area: Rect): boolean {
  return (
    isIntersecting(getFootprint(piece), area) ||
    (piece.kind === 'desk' && isIntersecting(getDeskChair(piece), area))
  );
}

/** A mirror hangs on the wall, so it takes no floor. */
export function isZoneClear(zone: Rect, room: Rect, pieces: readonly Furniture[]): boolean {
  return (
    containsRect(room, zone) &&
    !pieces.some((piece) => piece.kind !== 'mirror' && isOccupying(piece, zone))
  );
}

/** True if `piece` stands in a zone of `other` that would be clear without it. */
function isBlockingAccess(
  piece: Furniture,
  other: Furniture,
  { room, furniture }: RoomContext,
): boolean {
  return getAccessZones(other).some(
    (zone) =>
      piece.kind !== 'mirror' &&
      isOccupying(piece, zone) &&
      isZoneClear(
        zone,
        room,
        furniture.filter(({ id }) => id !== piece.id && id !== other.id),
      ),
  );
}

/** Checks everything but walkways, whose search costs far more: see `isBlockingWalkway`. */
export function findClearanceProblem(
  piece: Furniture,
  context: RoomContext,
): FitProblem | undefined {
  const footprint = getFootprint(piece);
  const isInOverlappingRoom = context.overlappingRooms.some((room) =>
    isIntersecting(room, footprint),
  );
  if (!containsRect(context.room, footprint) || isInOverlappingRoom) return 'crosses_wall';

  const others = context.furniture.filter(({ id }) => id !== piece.id);
  if (others.some((other) => isOccupying(other, footprint))) return 'overlaps_furniture';
  if (context.doorways.some((doorway) => isOccupying(piece, getDoorwayZone(doorway))))
    return 'blocks_door';

  const zones = getAccessZones(piece);
  if (zones.length > 0 && !zones.some((zone) => isZoneClear(zone, context.room, others)))
    return 'no_access';
  if (others.some((other) => isBlockingAccess(piece, other, context))) return 'blocks_access';
  return undefined;
}
