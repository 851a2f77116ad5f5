import {
  EDGE_AXIS,
  OPPOSITE_SIDE,
  getCenter,
  getEdge,
  getInterval,
  projectEdge,
  replaceInterval,
  translateToward,
  CLOCKWISE_SIDE,
  type Point,
  type Rect,
} from './geometry';
import type { Furniture, Layout, Opening, Room } from './plan';

const DOUBLE_BED_MIN_WIDTH = 120;
const PILLOW_INSET = 25;
const CHAIR_SIZE = 50;

/** Throws if `roomId` is unknown, which the plan's schema rules out. */
export function getRoom(layout: Pick<Layout, 'rooms'>, roomId: string): Room {
  const room = layout.rooms.find(({ id }) => id === roomId);
  if (!room) throw new Error(`The plan has no room with id "${roomId}"`);
  return room;
}

export function isIndoorRoom(room: Room): boolean {
  return room.type !== 'balcony';
}

export function getFootprint({ x, y, width, depth, backSide }: Furniture): Rect {
  return EDGE_AXIS[backSide] === 'x'
    ? { x, y, width, height: depth }
    : { x, y, width: depth, height: width };
}

/** Moves `piece` so that its footprint is centred on `center`, to the nearest centimetre. */
export function centerPiece(piece: Furniture, center: Point): Furniture {
  const { width, height } = getFootprint(piece);
  return { ...piece, x: Math.round(center.x - width / 2), y: Math.round(center.y - height / 2) };
}

export function getOpeningSegment({ side, offset, width }: Opening, room: Rect): Rect {
  const axis = EDGE_AXIS[side];
  const start = getInterval(room, axis).start + offset;
  return replaceInterval(getEdge(room, side), axis, { start, end: start + width });
}

export function hasDoorLeaf({ kind }: Opening): boolean {
  return kind === 'door' || kind === 'front_door';
}

/** The square that encloses the arc of the door's leaf. */
export function getDoorSwing(door: Opening, room: Rect): Rect {
  return projectEdge(getOpeningSegment(door, room), OPPOSITE_SIDE[door.side], door.width);
}

export function isDoubleBed(piece: Furniture): boolean {
  return piece.kind === 'bed' && piece.width >= DOUBLE_BED_MIN_WIDTH;
}

export function getPillows(bed: Furniture): Point[] {
  const headboardCenter = getCenter(getEdge(getFootprint(bed), bed.backSide));
  const middle = translateToward(headboardCenter, bed.backSide, -PILLOW_INSET);
  const offsets = isDoubleBed(bed) ? [-bed.width / 4, bed.width / 4] : [0];
  return offsets.map((offset) => translateToward(middle, CLOCKWISE_SIDE[bed.backSide], offset));
}

export function getDeskChair(desk: Furniture): Rect {
  const front = projectEdge(getFootprint(desk), OPPOSITE_SIDE[desk.backSide], CHAIR_SIZE);
  const { x, y } = getCenter(front);
  return { x: x - CHAIR_SIZE / 2, y: y - CHAIR_SIZE / 2, width: CHAIR_SIZE, height: CHAIR_SIZE };
}
