import {
  getDirectionAtBearing,
  normalizeBearing,
  type Direction,
  type Sector,
} from '../directions';
import {
  EDGE_AXIS,
  OPPOSITE_SIDE,
  SIDE_ANGLE,
  getArea,
  getBounds,
  getCenter,
  getCoveredLength,
  getDistanceToward,
  getEdge,
  getLength,
  getOverlapArea,
  type Point,
  type Rect,
  type Side,
} from './geometry';
import type { Facing, FloorPlan } from './plan';
import { isIndoorRoom } from './shapes';

interface SectorCell extends Rect {
  sector: Sector;
  /** True if over a third of an outer cell lies outside the home. */
  isMissing: boolean;
}

export interface SectorGrid {
  frame: Rect;
  cells: SectorCell[];
  /** The floor's centre of gravity, from which compass wedges are drawn. */
  centroid: Point;
  /** The magnetic bearing of the top of the drawing. */
  topBearing: number;
}

const CELL_OFFSETS = [-1, 0, 1];

function getSideBearing(facing: Facing, side: Side): number {
  return normalizeBearing(facing.degrees + (SIDE_ANGLE[side] - SIDE_ANGLE[facing.side]));
}

export function getSideDirection(facing: Facing, side: Side): Direction {
  return getDirectionAtBearing(getSideBearing(facing, side));
}

function sumBy(rooms: readonly Rect[], getValue: (room: Rect) => number): number {
  return rooms.reduce((sum, room) => sum + getValue(room), 0);
}

/** How far a projection that is under half its wall's length sticks out on `side`. */
function getExtensionDepth(rooms: readonly Rect[], bounds: Rect, side: Side): number {
  const axis = EDGE_AXIS[side];
  const getInset = (room: Rect) =>
    getDistanceToward(getEdge(bounds, side), getEdge(room, side), OPPOSITE_SIDE[side]);
  const mainWallInset = rooms
    .map(getInset)
    .sort((first, second) => first - second)
    .find((inset) => {
      const outerRooms = rooms.filter((room) => getInset(room) <= inset);
      return getCoveredLength(bounds, outerRooms, axis) * 2 >= getLength(bounds, axis);
    });
  return mainWallInset ?? 0;
}

/** The rectangle that is cut into thirds: the enclosing one, less any extensions. */
function getGridFrame(rooms: readonly Rect[]): Rect {
  const bounds = getBounds(rooms);
  const top = getExtensionDepth(rooms, bounds, 'top');
  const left = getExtensionDepth(rooms, bounds, 'left');
  const mainBody = {
    x: bounds.x + left,
    y: bounds.y + top,
    width: bounds.width - left - getExtensionDepth(rooms, bounds, 'right'),
    height: bounds.height - top - getExtensionDepth(rooms, bounds, 'bottom'),
  };
  // Both arms of a narrow L pass as extensions, yet they hold most of the floor area.
  const mainArea = sumBy(rooms, (room) => getOverlapArea(room, mainBody));
  return mainArea * 2 > sumBy(rooms, getArea) ? mainBody : bounds;
}

function getCentroid(rooms: readonly Rect[]): Point {
  const area = sumBy(rooms, getArea);
  if (area === 0) return { x: 0, y: 0 };
  return {
    x: sumBy(rooms, (room) => getCenter(room).x * getArea(room)) / area,
    y: sumBy(rooms, (room) => getCenter(room).y * getArea(room)) / area,
  };
}

/** Whole degrees clockwise from the top of the drawing. */
function getVectorAngle(x: number, y: number): number {
  return Math.round((Math.atan2(x, -y) * 180) / Math.PI);
}

/** `column` and `row` are offsets from the centre cell: -1, 0 or 1. */
function getCellSector(topBearing: number, column: number, row: number): Sector {
  if (column === 0 && row === 0) return 'C';
  return getDirectionAtBearing(normalizeBearing(topBearing + getVectorAngle(column, row)));
}

export function createSectorGrid(plan: Pick<FloorPlan, 'rooms' | 'facing'>): SectorGrid {
  const rooms = plan.rooms.filter(isIndoorRoom);
  const frame = getGridFrame(rooms);
  const topBearing = getSideBearing(plan.facing, 'top');
  const width = frame.width / 3;
  const height = frame.height / 3;
  const cells = CELL_OFFSETS.flatMap((row) =>
    CELL_OFFSETS.map((column) => {
      const cell = {
        x: frame.x + (column + 1) * width,
        y: frame.y + (row + 1) * height,
        width,
        height,
      };
      const sector = getCellSector(topBearing, column, row);
      const absentArea = getArea(cell) - sumBy(rooms, (room) => getOverlapArea(room, cell));
      // Rounding keeps floating-point error from deciding a cell that is exactly one third absent.
      const isMissing = sector !== 'C' && Math.round(absentArea * 3 - getArea(cell)) > 0;
      return { ...cell, sector, isMissing };
    }),
  );
  return { frame, cells, centroid: getCentroid(rooms), topBearing };
}

/** A point on a grid line belongs to the inner cell; a point in an extension, to the nearest cell. */
export function getSectorAt({ frame, topBearing }: SectorGrid, point: Point): Sector {
  const center = getCenter(frame);
  const getCellOffset = (distance: number, length: number) =>
    Math.abs(distance) * 6 > length ? Math.sign(distance) : 0;
  return getCellSector(
    topBearing,
    getCellOffset(point.x - center.x, frame.width),
    getCellOffset(point.y - center.y, frame.height),
  );
}

/** The magnetic bearing of `point` as seen from the floor's centre of gravity. */
export function getBearingAt({ centroid, topBearing }: SectorGrid, point: Point): number {
  return normalizeBearing(topBearing + getVectorAngle(point.x - centroid.x, point.y - centroid.y));
}
