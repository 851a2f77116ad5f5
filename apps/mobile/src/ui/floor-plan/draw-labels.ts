import { formatRoomName } from '@fsf/lore/home/labels';
import {
  containsRect,
  getArea,
  getCenter,
  getDeskChair,
  getDistance,
  getDoorSwing,
  getFootprint,
  getOverlapArea,
  getRoom,
  hasDoorLeaf,
  inflateRect,
  isIntersecting,
  type Layout,
  type Point,
  type Rect,
  type Room,
} from '@fsf/metaphysics/home';

import { drawText, estimateTextWidth, type DrawingStyle, type Figure } from './figure';

/** Candidate positions of a label, as fractions of the free space along each axis. */
const POSITION_SHARES = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];
export const MIN_FONT_SIZE = 9;
const ROOM_FONT_SIZES = [13, 11, MIN_FONT_SIZE];
const MAX_COVERED_SHARE = 0.05;

/** The parts of the drawing that a label should not cover. */
export function listLabelObstacles(layout: Layout): Rect[] {
  return [
    ...layout.furniture.map(getFootprint),
    ...layout.furniture.filter(({ kind }) => kind === 'desk').map(getDeskChair),
    ...layout.openings
      .filter(hasDoorLeaf)
      .map((door) => getDoorSwing(door, getRoom(layout, door.roomId))),
  ];
}

function getCoveredArea(rect: Rect, obstacles: readonly Rect[]): number {
  return obstacles.reduce((sum, obstacle) => sum + getOverlapArea(rect, obstacle), 0);
}

/** The position in `area` that covers the least of `obstacles`, and then is nearest to `anchor`. */
export function placeLabel(
  size: Pick<Rect, 'width' | 'height'>,
  area: Rect,
  anchor: Point,
  obstacles: readonly Rect[],
): Rect {
  const atAnchor = { x: anchor.x - size.width / 2, y: anchor.y - size.height / 2, ...size };
  if (containsRect(area, atAnchor) && getCoveredArea(atAnchor, obstacles) === 0) return atAnchor;

  const nearbyObstacles = obstacles.filter((obstacle) => isIntersecting(obstacle, area));
  return POSITION_SHARES.flatMap((shareX) =>
    POSITION_SHARES.map((shareY) => {
      const rect = {
        x: area.x + (area.width - size.width) * shareX,
        y: area.y + (area.height - size.height) * shareY,
        ...size,
      };
      return {
        rect,
        cost: getCoveredArea(rect, nearbyObstacles) + getDistance(getCenter(rect), anchor),
      };
    }),
  ).reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).rect;
}

/** A name shrinks until it finds clear floor. In a room with none, it is left out. */
export function drawRoomName(
  layout: Layout,
  room: Room,
  obstacles: readonly Rect[],
  { colors, pointSize }: DrawingStyle,
): Figure[] {
  const name = formatRoomName(layout, room.id);
  const area = inflateRect(room, -4 * pointSize);
  for (const fontSize of ROOM_FONT_SIZES.map((size) => size * pointSize)) {
    const size = { width: estimateTextWidth(name, fontSize), height: fontSize * 1.3 };
    const rect = placeLabel(size, area, getCenter(room), obstacles);
    if (
      size.width <= room.width &&
      getCoveredArea(rect, obstacles) < getArea(rect) * MAX_COVERED_SHARE
    ) {
      return [
        drawText(name, getCenter(rect), { font: 'serifItalic', fontSize, fill: colors.secondary }),
      ];
    }
  }
  return [];
}
