import {
  containsPoint,
  getCenter,
  getInterval,
  inflateRect,
  isIntersecting,
  type Axis,
  type Interval,
  type Rect,
} from '../geometry';
import type { Furniture } from '../plan';
import { getFootprint } from '../shapes';
import { getAccessZones, getDoorwayZone } from './clearance';
import type { RoomContext } from './room-context';

/** Just under half of a 60 cm walkway, so that a gap of exactly 60 cm stays open. */
const WALKER_RADIUS = 29.5;

/** Cuts `floor` along `axis` at every edge of an obstacle. */
function splitFloor(floor: Rect, obstacles: readonly Rect[], axis: Axis): Interval[] {
  const { start, end } = getInterval(floor, axis);
  const cuts = obstacles
    .map((obstacle) => getInterval(obstacle, axis))
    .flatMap((interval) => [interval.start, interval.end])
    .filter((cut) => cut > start && cut < end);
  const ends = [...new Set(cuts)].sort((first, second) => first - second).concat(end);
  return ends.map((cellEnd, index) => ({ start: ends[index - 1] ?? start, end: cellEnd }));
}

/** Flood-fills the positions that a walker's centre can reach from `origin`. */
function findReachableCells(room: Rect, pieces: readonly Furniture[], origin: Rect): Rect[] {
  const floor = inflateRect(room, -WALKER_RADIUS);
  const obstacles = pieces
    .filter(({ kind }) => kind !== 'mirror')
    .map((piece) => inflateRect(getFootprint(piece), WALKER_RADIUS));
  const columns = splitFloor(floor, obstacles, 'x');
  const grid = splitFloor(floor, obstacles, 'y').map((vertical, row) =>
    columns.map((horizontal, column) => ({
      row,
      column,
      x: horizontal.start,
      y: vertical.start,
      width: horizontal.end - horizontal.start,
      height: vertical.end - vertical.start,
    })),
  );
  const isFree = (cell: Rect) =>
    !obstacles.some((obstacle) => containsPoint(obstacle, getCenter(cell)));

  // Iterating a Set also visits the entries that are added during the loop.
  const reached = new Set(
    grid.flat().filter((cell) => isIntersecting(cell, origin) && isFree(cell)),
  );
  for (const { row, column } of reached) {
    const adjacentCells = [
      grid[row - 1]?.[column],
      grid[row + 1]?.[column],
      grid[row]?.[column - 1],
      grid[row]?.[column + 1],
    ];
    for (const cell of adjacentCells) {
      if (cell && !reached.has(cell) && isFree(cell)) reached.add(cell);
    }
  }
  return [...reached];
}

/** True if `piece` cannot be reached from the entrance, or cuts off a doorway or another piece. */
export function isBlockingWalkway(piece: Furniture, context: RoomContext): boolean {
  const entrance = context.entrance ?? context.doorways[0];
  if (!entrance) return false;

  const origin = getDoorwayZone(entrance);
  const others = context.furniture.filter(({ id }) => id !== piece.id);
  const cellsWithout = findReachableCells(context.room, others, origin);
  const cellsWith = findReachableCells(context.room, [...others, piece], origin);
  const isReachable = (zones: readonly Rect[], cells: readonly Rect[]) =>
    zones.some((zone) => cells.some((cell) => isIntersecting(cell, zone)));

  const destinations = [
    ...context.doorways.map((doorway) => [getDoorwayZone(doorway)]),
    // A bedside can be narrower than a walkway, so reaching its end is enough.
    ...[piece, ...others].map((target) =>
      getAccessZones(target).map((zone) => inflateRect(zone, WALKER_RADIUS + 1)),
    ),
  ];
  return destinations.some(
    (zones) => isReachable(zones, cellsWithout) && !isReachable(zones, cellsWith),
  );
}
