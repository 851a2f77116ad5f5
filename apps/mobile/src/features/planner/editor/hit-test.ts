import {
  SIDES,
  containsPoint,
  getCenter,
  getDistance,
  getEdge,
  getFootprint,
  getGap,
  getOpeningSegment,
  getRoom,
  type Layout,
  type Point,
  type Side,
} from '@fsf/metaphysics/home';

import { MIN_TARGET_SIZE } from '../../../ui/theme';

export interface Hit {
  itemId: string;
  /** Set if the touch is on a resize handle of the selected room. */
  handle?: Side;
}

// Distances in screen points.
const TOUCH_SLOP = 12;
/** Keeps a window selectable when a bed stands against it. */
const OPENING_PRIORITY = 6;

/** What a touch at the plan point `point` picks up: a handle, then an opening or piece, then a room. */
export function findHit(
  layout: Layout,
  selectedId: string | undefined,
  point: Point,
  pointSize: number,
): Hit | undefined {
  const selectedRoom = layout.rooms.find(({ id }) => id === selectedId);
  const handle =
    selectedRoom &&
    SIDES.find(
      (side) =>
        getDistance(getCenter(getEdge(selectedRoom, side)), point) <=
        (MIN_TARGET_SIZE / 2) * pointSize,
    );
  if (selectedRoom && handle) return { itemId: selectedRoom.id, handle };

  const touch = { ...point, width: 0, height: 0 };
  const [nearest] = [
    ...layout.openings.map((opening) => ({
      itemId: opening.id,
      gap:
        getGap(getOpeningSegment(opening, getRoom(layout, opening.roomId)), touch) -
        OPENING_PRIORITY * pointSize,
    })),
    ...layout.furniture
      .map((piece) => ({ itemId: piece.id, gap: getGap(getFootprint(piece), touch) }))
      .reverse(),
  ]
    .filter(({ gap }) => gap <= TOUCH_SLOP * pointSize)
    .sort((first, second) => first.gap - second.gap);
  if (nearest) return { itemId: nearest.itemId };

  const touchedRooms = layout.rooms.filter((room) => containsPoint(room, point));
  const room = touchedRooms.find(({ id }) => id === selectedId) ?? touchedRooms.at(-1);
  return room && { itemId: room.id };
}
