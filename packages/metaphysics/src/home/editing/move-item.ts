import type { Point } from '../geometry';
import { replacePiece, type FloorPlan, type Room } from '../plan';
import { placePieceInRoom, translatePiece } from './edit-furniture';
import { moveOpening, replaceOpening } from './edit-openings';
import { moveRoom } from './edit-rooms';
import type { PlanItem } from './items';

/** A room's walls line up with any wall within `snapDistance`. */
export function moveItem(
  plan: FloorPlan,
  item: PlanItem,
  delta: Point,
  snapDistance = 0,
): FloorPlan {
  switch (item.category) {
    case 'room':
      return moveRoom(plan, item.room, delta, snapDistance);
    case 'opening':
      return moveOpening(plan, item.opening, delta);
    case 'furniture':
      return replacePiece(plan, translatePiece(plan, item.piece, delta));
  }
}

export function moveItemToRoom(
  plan: FloorPlan,
  item: Exclude<PlanItem, { category: 'room' }>,
  room: Room,
): FloorPlan {
  return item.category === 'opening'
    ? replaceOpening(plan, { ...item.opening, roomId: room.id })
    : replacePiece(plan, placePieceInRoom(plan, item.piece, room));
}
