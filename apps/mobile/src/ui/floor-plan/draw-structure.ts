import {
  EDGE_AXIS,
  OPPOSITE_SIDE,
  SIDES,
  getEdge,
  getInterval,
  getOpeningSegment,
  getRoom,
  hasDoorLeaf,
  isIndoorRoom,
  isIntersecting,
  projectEdge,
  replaceInterval,
  subtractIntervals,
  translateToward,
  type Layout,
  type Opening,
  type Rect,
  type Room,
  type Side,
} from '@fsf/metaphysics/home';

import { formatRectPath, formatSegmentPath, type DrawingStyle, type Figure } from './figure';

export function drawFloors(rooms: readonly Room[], { colors }: DrawingStyle): Figure[] {
  return rooms
    .filter(isIndoorRoom)
    .map((room) => ({ type: 'path', d: formatRectPath(room), fill: colors.card }));
}

function thickenSegment(segment: Rect, side: Side, thickness: number): Rect {
  return projectEdge(translateToward(segment, side, -thickness / 2), side, thickness);
}

/** The walls of `rooms`, less the parts that `getCuts` returns for each one. */
function formatWallPath(
  rooms: readonly Room[],
  getCuts: (wall: Rect, side: Side) => Rect[],
): string {
  return rooms
    .flatMap((room) =>
      SIDES.flatMap((side) => {
        const wall = getEdge(room, side);
        const axis = EDGE_AXIS[side];
        const cuts = getCuts(wall, side).map((cut) => getInterval(cut, axis));
        return subtractIntervals(getInterval(wall, axis), cuts).map((part) =>
          formatSegmentPath(replaceInterval(wall, axis, part)),
        );
      }),
    )
    .join('');
}

/** The open leaf, and the arc back to the latch. */
function formatDoorPath({ side, hinge, width }: Opening, segment: Rect): string {
  const end = { x: segment.x + segment.width, y: segment.y + segment.height };
  const [pivot, latch] = hinge === 'start' ? [segment, end] : [end, segment];
  const tip = translateToward(pivot, OPPOSITE_SIDE[side], width);
  const isClockwise =
    (tip.x - pivot.x) * (latch.y - pivot.y) > (tip.y - pivot.y) * (latch.x - pivot.x);
  return `M${pivot.x} ${pivot.y}L${tip.x} ${tip.y}A${width} ${width} 0 0 ${Number(isClockwise)} ${latch.x} ${latch.y}`;
}

/** Walls, doors and windows. Outside walls are heavier than inside ones. */
export function drawStructure(
  layout: Omit<Layout, 'furniture'>,
  { colors, pointSize }: DrawingStyle,
): Figure[] {
  const indoorRooms = layout.rooms.filter(isIndoorRoom);
  const balconies = layout.rooms.filter((room) => !isIndoorRoom(room));
  const openings = layout.openings.map((opening) => ({
    opening,
    segment: getOpeningSegment(opening, getRoom(layout, opening.roomId)),
  }));
  const segments = openings.map(({ segment }) => segment);

  function getGaps(wall: Rect): Rect[] {
    return segments.filter((segment) =>
      wall.height === 0
        ? segment.height === 0 && segment.y === wall.y
        : segment.width === 0 && segment.x === wall.x,
    );
  }

  function getGapsAndSharedParts(wall: Rect, side: Side): Rect[] {
    const farSide = projectEdge(wall, side, 1);
    return [...getGaps(wall), ...indoorRooms.filter((room) => isIntersecting(room, farSide))];
  }

  const doorPath = openings
    .filter(({ opening }) => hasDoorLeaf(opening))
    .map(({ opening, segment }) => formatDoorPath(opening, segment))
    .join('');
  const windowPath = openings
    .filter(({ opening }) => opening.kind === 'window')
    .map(({ opening, segment }) =>
      formatRectPath(thickenSegment(segment, opening.side, 5 * pointSize)),
    )
    .join('');

  const wallStyle = { stroke: colors.ink, strokeLinecap: 'square' } as const;
  return [
    {
      d: doorPath + formatWallPath(balconies, getGaps),
      stroke: colors.outline,
      strokeWidth: pointSize,
    },
    { d: formatWallPath(indoorRooms, getGaps), ...wallStyle, strokeWidth: 2.5 * pointSize },
    {
      d: formatWallPath(indoorRooms, getGapsAndSharedParts),
      ...wallStyle,
      strokeWidth: 4.5 * pointSize,
    },
    { d: windowPath, fill: colors.card, stroke: colors.ink, strokeWidth: pointSize },
  ].map((path) => ({ type: 'path', ...path }));
}
