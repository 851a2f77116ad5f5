import { createRange, getCyclicItem } from '../../cycle';
import {
  CLOCKWISE_SIDE,
  EDGE_AXIS,
  SIDES,
  getCenter,
  getLength,
  translateToward,
  type Side,
} from '../geometry';
import type { Furniture, Room } from '../plan';
import { centerPiece } from '../shapes';
import { DESK_CLEARANCE } from './clearance';

const SEARCH_STEP = 10;
/** Keeps the search short on a very long wall. */
const MAX_STEPS_PER_WALL = 40;

/** Gaps from the start of a wall, `slack` being the largest: both ends, the middle, and each step. */
function getLateralOffsets(slack: number): number[] {
  const step = SEARCH_STEP * Math.max(1, Math.ceil(slack / SEARCH_STEP / MAX_STEPS_PER_WALL));
  const steps = createRange(0, Math.floor(slack / step)).map((index) => index * step);
  return [...new Set([Math.floor(slack / 2), ...steps, slack])];
}

/** A piece backs onto a wall. A desk may also stand out, with the opposite wall behind its chair. */
function getRearGaps(piece: Furniture, slack: number): number[] {
  if (piece.kind !== 'desk') return [0];
  return [
    slack - DESK_CLEARANCE,
    slack - DESK_CLEARANCE - 30,
    slack - DESK_CLEARANCE - 60,
    0,
  ].filter((gap) => gap >= 0);
}

/** Clockwise from `firstSide`, so that ties break the same way however the plan is turned on the page. */
export function listSidesFrom(firstSide: Side): Side[] {
  return SIDES.map((_side, index) => getCyclicItem(SIDES, SIDES.indexOf(firstSide) + index));
}

/** The positions of `piece` within the walls of `room`. */
export function listPositions(piece: Furniture, room: Room, firstSide: Side): Furniture[] {
  return listSidesFrom(firstSide).flatMap((backSide) => {
    const flank = CLOCKWISE_SIDE[backSide];
    const lateralSlack = getLength(room, EDGE_AXIS[backSide]) - piece.width;
    const rearSlack = getLength(room, EDGE_AXIS[flank]) - piece.depth;
    if (lateralSlack < 0 || rearSlack < 0) return [];

    const turnedPiece = { ...piece, roomId: room.id, backSide };
    return getRearGaps(piece, rearSlack).flatMap((rearGap) => {
      const rowCenter = translateToward(getCenter(room), backSide, rearSlack / 2 - rearGap);
      return getLateralOffsets(lateralSlack).map((offset) =>
        centerPiece(turnedPiece, translateToward(rowCenter, flank, offset - lateralSlack / 2)),
      );
    });
  });
}
