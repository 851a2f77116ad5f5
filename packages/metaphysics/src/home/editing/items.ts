import type { Rect } from '../geometry';
import type { FloorPlan, Furniture, Layout, Opening, Room } from '../plan';
import { getFootprint, getOpeningSegment, getRoom } from '../shapes';

export const GRID_STEP = 10;

export type PlanItem =
  | { category: 'room'; room: Room }
  | { category: 'opening'; opening: Opening }
  | { category: 'furniture'; piece: Furniture };

export function snapToGrid(value: number): number {
  // Adding 0 turns a negative zero into zero.
  return Math.round(value / GRID_STEP) * GRID_STEP + 0;
}

/** The id that the next added room, opening or piece receives. */
export function getNextItemId({ rooms, openings, furniture }: Layout): string {
  const numericIds = [...rooms, ...openings, ...furniture]
    .map(({ id }) => Number(id))
    .filter(Number.isInteger);
  return String(Math.max(0, ...numericIds) + 1);
}

export function findItem(layout: Layout, itemId: string | undefined): PlanItem | undefined {
  const room = layout.rooms.find(({ id }) => id === itemId);
  if (room) return { category: 'room', room };
  const opening = layout.openings.find(({ id }) => id === itemId);
  if (opening) return { category: 'opening', opening };
  const piece = layout.furniture.find(({ id }) => id === itemId);
  return piece && { category: 'furniture', piece };
}

export function getItemRoom(layout: Layout, item: PlanItem): Room {
  if (item.category === 'room') return item.room;
  return getRoom(layout, item.category === 'opening' ? item.opening.roomId : item.piece.roomId);
}

export function getItemRect(layout: Layout, item: PlanItem): Rect {
  switch (item.category) {
    case 'room':
      return item.room;
    case 'opening':
      return getOpeningSegment(item.opening, getItemRoom(layout, item));
    case 'furniture':
      return getFootprint(item.piece);
  }
}

/** Removing a room also removes its openings and furniture. */
export function removeItem(plan: FloorPlan, itemId: string): FloorPlan {
  const isRetained = ({ id, roomId }: Opening | Furniture) => id !== itemId && roomId !== itemId;
  return {
    ...plan,
    rooms: plan.rooms.filter(({ id }) => id !== itemId),
    openings: plan.openings.filter(isRetained),
    furniture: plan.furniture.filter(isRetained),
  };
}
