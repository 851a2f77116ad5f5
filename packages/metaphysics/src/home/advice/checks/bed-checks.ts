import {
  CLOCKWISE_SIDE,
  EDGE_AXIS,
  OPPOSITE_SIDE,
  getCenter,
  getDistance,
  getDistanceToward,
  getEdge,
  translateToward,
  type Point,
  type Rect,
} from '../../geometry';
import type { Furniture, PlanRoomType } from '../../plan';
import { getFootprint, getPillows, isDoubleBed } from '../../shapes';
import { getAccessZones, isZoneClear } from '../clearance';
import {
  getClearWidth,
  getDistanceToLine,
  isHitByStrip,
  isLineClear,
  isLineCrossing,
} from '../lines';
import type { Portal, RoomContext } from '../room-context';
import {
  findDoorwayOnto,
  findUnbackedEdge,
  getDistanceToWall,
  getFrontFace,
  getRearEdge,
  type PieceCheck,
} from './piece-check';
import { findPointingCorner, findUnseenEntrance } from './sight';

/** A door to one of these is not "the bedroom door". */
const ANNEX_TYPES: PlanRoomType[] = ['bathroom', 'storage', 'balcony'];
/** Where rays meet a mirror, as fractions of its width from its centre. */
const MIRROR_SAMPLES = [-0.5, -0.25, 0, 0.25, 0.5];

function getMainDoorways({ doorways }: RoomContext): Portal[] {
  return doorways.filter(
    ({ adjacentRoom }) => !adjacentRoom || !ANNEX_TYPES.includes(adjacentRoom.type),
  );
}

/** True if `target` is within `distance` behind the headboard and overlaps it by `overlap`. */
function isBehindHead(bed: Furniture, target: Rect, distance: number, overlap: number): boolean {
  // Starting 1 cm inside the bed includes a target that touches the headboard.
  const segment = translateToward(getRearEdge(bed), bed.backSide, -1);
  return getClearWidth({ segment, toward: bed.backSide }, target, distance + 1, []) >= overlap;
}

function findWindowBehindHead(bed: Furniture, { windows }: RoomContext): Rect | undefined {
  return windows.find(({ segment }) => isBehindHead(bed, segment, 50, 30))?.segment;
}

function findUnsupportedHeadboard(bed: Furniture, context: RoomContext): Rect | undefined {
  if (findWindowBehindHead(bed, context)) return undefined;
  return findUnbackedEdge(getFootprint(bed), bed.backSide, 15, context);
}

function findDoorOntoBed(bed: Furniture, context: RoomContext): Rect | undefined {
  return getMainDoorways(context).find((doorway) =>
    isHitByStrip(getFootprint(bed), doorway, 400, context.blockers),
  )?.segment;
}

function isReflectedOntoBed(
  pillow: Point,
  mirror: Furniture,
  bed: Furniture,
  blockers: readonly Rect[],
): boolean {
  const { segment, toward } = getFrontFace(mirror);
  const distanceInFront = getDistanceToward(segment, pillow, toward);
  if (distanceInFront <= 0) return false;

  const axis = EDGE_AXIS[toward];
  // The reflected ray is extended until it is past the far side of the bed.
  const scale = (distanceInFront + bed.width + bed.depth) / distanceInFront;
  return MIRROR_SAMPLES.some((fraction) => {
    const point = translateToward(
      getCenter(segment),
      CLOCKWISE_SIDE[toward],
      mirror.width * fraction,
    );
    const rayEnd = {
      ...translateToward(point, toward, distanceInFront * scale),
      [axis]: point[axis] + (point[axis] - pillow[axis]) * scale,
    };
    return (
      getDistance(pillow, point) <= 400 &&
      isLineCrossing(point, rayEnd, getFootprint(bed)) &&
      isLineClear(pillow, point, blockers)
    );
  });
}

function findMirrorOnBed(bed: Furniture, { furniture, blockers }: RoomContext): Rect | undefined {
  const mirror = furniture.find(
    (piece) =>
      piece.kind === 'mirror' &&
      getPillows(bed).some((pillow) => isReflectedOntoBed(pillow, piece, bed, blockers)),
  );
  return mirror && getFootprint(mirror);
}

function findStoveBehindHead(bed: Furniture, { room, neighbors }: RoomContext): Rect | undefined {
  const wallDistance = getDistanceToWall(getFootprint(bed), room, bed.backSide);
  if (wallDistance > 30) return undefined;
  for (const { furniture } of neighbors) {
    const stove = furniture.find(
      (piece) =>
        piece.kind === 'stove' && isBehindHead(bed, getFootprint(piece), wallDistance + 30, 20),
    );
    if (stove) return getFootprint(stove);
  }
  return undefined;
}

function findBathroomBehindHead(bed: Furniture, { neighbors }: RoomContext): Rect | undefined {
  const bathroom = neighbors.find(
    ({ room }) => room.type === 'bathroom' && isBehindHead(bed, room, 30, 30),
  );
  return bathroom && getEdge(bathroom.room, OPPOSITE_SIDE[bed.backSide]);
}

/** Returns the window at the end of a door-to-window line that passes close to a pillow. */
function findCurrentOverBed(bed: Furniture, context: RoomContext): Rect | undefined {
  const pillows = getPillows(bed);
  const doorMidpoints = getMainDoorways(context).map(({ segment }) => getCenter(segment));
  return context.windows.find(({ segment }) =>
    doorMidpoints.some(
      (door) =>
        pillows.some((pillow) => getDistanceToLine(pillow, door, getCenter(segment)) <= 40) &&
        isLineClear(door, getCenter(segment), context.blockers),
    ),
  )?.segment;
}

function findBlockedBedside(bed: Furniture, context: RoomContext): Rect | undefined {
  if (!isDoubleBed(bed)) return undefined;
  const others = context.furniture.filter(({ id }) => id !== bed.id);
  return getAccessZones(bed).find((zone) => !isZoneClear(zone, context.room, others));
}

export const BED_CHECKS: PieceCheck[] = [
  { check: 'door_onto_bed', findCause: findDoorOntoBed },
  { check: 'unsupported_headboard', findCause: findUnsupportedHeadboard },
  { check: 'head_under_window', findCause: findWindowBehindHead },
  { check: 'mirror_on_bed', findCause: findMirrorOnBed },
  { check: 'stove_behind_head', findCause: findStoveBehindHead },
  {
    check: 'bathroom_onto_bed',
    findCause: (bed, context) =>
      findDoorwayOnto(
        getFootprint(bed),
        300,
        context,
        ({ adjacentRoom }) => adjacentRoom?.type === 'bathroom',
      ),
  },
  {
    check: 'blind_bed',
    findCause: (bed, context) =>
      findUnseenEntrance(getPillows(bed), OPPOSITE_SIDE[bed.backSide], context),
  },
  { check: 'bathroom_behind_head', findCause: findBathroomBehindHead },
  { check: 'bed_in_current', findCause: findCurrentOverBed },
  {
    check: 'pointing_corner',
    findCause: (bed, context) => findPointingCorner(getPillows(bed), context),
  },
  { check: 'one_sided_bed', findCause: findBlockedBedside },
];
