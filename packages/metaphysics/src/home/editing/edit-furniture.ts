import { clamp } from '../../cycle';
import { findClearanceProblem } from '../advice/clearance';
import { listPositions } from '../advice/positions';
import { createRoomContexts, getRoomContext } from '../advice/room-context';
import { CLOCKWISE_SIDE, containsPoint, getCenter, type Point } from '../geometry';
import {
  PLAN_LIMITS,
  replacePiece,
  type FloorPlan,
  type Furniture,
  type FurnitureKind,
  type Room,
} from '../plan';
import { centerPiece, getFootprint, getRoom } from '../shapes';
import { assignFurniture } from './household';
import { getNextItemId, snapToGrid } from './items';

type FurnitureSize = Pick<Furniture, 'width' | 'depth'>;

const MIN_FURNITURE_LENGTH = 50;

/** Mattress sizes with a frame. */
export const BED_SIZES = {
  single: { width: 100, depth: 200 },
  double: { width: 150, depth: 200 },
  queen: { width: 160, depth: 210 },
  king: { width: 200, depth: 210 },
} as const satisfies Record<string, FurnitureSize>;

export const DEFAULT_FURNITURE_SIZES: Record<FurnitureKind, FurnitureSize> = {
  bed: BED_SIZES.double,
  desk: { width: 120, depth: 60 },
  sofa: { width: 200, depth: 90 },
  wardrobe: { width: 120, depth: 60 },
  bookcase: { width: 80, depth: 30 },
  table: { width: 100, depth: 100 },
  stove: { width: 60, depth: 60 },
  sink: { width: 60, depth: 60 },
  bath: { width: 170, depth: 70 },
  mirror: { width: 60, depth: 10 },
};

export function clampPieceToRoom(piece: Furniture, room: Room): Furniture {
  const { width, height } = getFootprint(piece);
  return {
    ...piece,
    roomId: room.id,
    x: clamp(piece.x, room.x, room.x + room.width - width),
    y: clamp(piece.y, room.y, room.y + room.height - height),
  };
}

/** Puts `piece` where it fits in `room`, or in the middle of the room if it fits nowhere. */
export function placePieceInRoom(plan: FloorPlan, piece: Furniture, room: Room): Furniture {
  const context = getRoomContext(createRoomContexts(plan), room.id);
  return (
    listPositions(piece, room, 'top').find(
      (position) => !findClearanceProblem(position, context),
    ) ?? clampPieceToRoom(centerPiece(piece, getCenter(room)), room)
  );
}

/** A new bed or desk goes to the residents who have none. */
export function addPiece(plan: FloorPlan, room: Room, kind: FurnitureKind): FloorPlan {
  const piece: Furniture = {
    id: getNextItemId(plan),
    kind,
    roomId: room.id,
    x: room.x,
    y: room.y,
    ...DEFAULT_FURNITURE_SIZES[kind],
    backSide: 'top',
    userIds: [],
  };
  const furniture = [...plan.furniture, placePieceInRoom(plan, piece, room)];
  return plan.residentIds.reduce(
    (result, residentId) => assignFurniture(result, residentId, kind),
    { ...plan, furniture },
  );
}

/** The piece moved by `delta`, inside whichever room its centre lands in. */
export function translatePiece(plan: FloorPlan, piece: Furniture, delta: Point): Furniture {
  const moved = {
    ...piece,
    x: delta.x === 0 ? piece.x : snapToGrid(piece.x + delta.x),
    y: delta.y === 0 ? piece.y : snapToGrid(piece.y + delta.y),
  };
  const center = getCenter(getFootprint(moved));
  const currentRoom = getRoom(plan, piece.roomId);
  return clampPieceToRoom(
    moved,
    [currentRoom, ...plan.rooms].find((room) => containsPoint(room, center)) ?? currentRoom,
  );
}

export function turnPiece(plan: FloorPlan, piece: Furniture): FloorPlan {
  const turned = centerPiece(
    { ...piece, backSide: CLOCKWISE_SIDE[piece.backSide] },
    getCenter(getFootprint(piece)),
  );
  return replacePiece(plan, clampPieceToRoom(turned, getRoom(plan, piece.roomId)));
}

export function resizePiece(
  plan: FloorPlan,
  piece: Furniture,
  size: Partial<FurnitureSize>,
): FloorPlan {
  const getLength = (dimension: keyof FurnitureSize) =>
    clamp(
      size[dimension] ?? piece[dimension],
      Math.min(MIN_FURNITURE_LENGTH, DEFAULT_FURNITURE_SIZES[piece.kind][dimension]),
      PLAN_LIMITS.maxFurnitureSize,
    );
  const resized = { ...piece, width: getLength('width'), depth: getLength('depth') };
  return replacePiece(plan, clampPieceToRoom(resized, getRoom(plan, piece.roomId)));
}
