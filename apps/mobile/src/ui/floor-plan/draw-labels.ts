import { formatRoomName } from '@fsf/lore/home/labels';
import {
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
} from '@fsf/metaphysics/home';

import { drawText, estimateTextWidth, type DrawingStyle, type Figure } from './figure';

/** Candidate positions of a label, as fractions of the free space along each axis. */
const POSITION_SHARES = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];
const ROOM_FONT_SIZE = 14;
const MIN_ROOM_FONT_SIZE = 9;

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

/** The position in `area` that covers the least of `obstacles`, and then is nearest to `anchor`. */
export function placeLabel(
  size: Pick<Rect, 'width' | 'height'>,
  area: Rect,
  anchor: Point,
  obstacles: readonly Rect[],
): Rect {
  const nearbyObstacles = obstacles.filter((obstacle) => isIntersecting(obstacle, area));
  return POSITION_SHARES.flatMap((shareX) =>
    POSITION_SHARES.map((shareY) => {
      const rect = {
        x: area.x + (area.width - size.width) * shareX,
        y: area.y + (area.height - size.height) * shareY,
        ...size,
      };
      const coveredArea = nearbyObstacles.reduce(
        (sum, obstacle) => sum + getOverlapArea(rect, obstacle),
        0,
      );
      return { rect, cost: coveredArea + getDistance(getCenter(rect), anchor) };
    }),
  ).reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).rect;
}

/** A name shrinks to fit a narrow room, and is left out once it would be illegible. */
export function drawRoomNames(
  layout: Layout,
  obstacles: readonly Rect[],
  { colors, pointSize }: DrawingStyle,
): Figure[] {
  return layout.rooms.flatMap((room) => {
    const name = formatRoomName(layout, room.id);
    const area = inflateRect(room, -3 * pointSize);
    const fontSize = Math.min(ROOM_FONT_SIZE * pointSize, area.width / estimateTextWidth(name, 1));
    if (fontSize < MIN_ROOM_FONT_SIZE * pointSize) return [];
    const size = { width: estimateTextWidth(name, fontSize), height: fontSize * 1.3 };
    const center = getCenter(placeLabel(size, area, getCenter(room), obstacles));
    return [drawText(name, center, { font: 'serifItalic', fontSize, fill: colors.secondary })];
  });
}
