import { getCyclicItem, modulo } from './cycle';
import type { Element } from './elements';

/** Clockwise from north. */
export const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SECTORS = [...DIRECTIONS, 'C'] as const;
export type Sector = (typeof SECTORS)[number];

export const SECTOR_ELEMENTS: Record<Sector, Element> = {
  N: 'water',
  NE: 'earth',
  E: 'wood',
  SE: 'wood',
  S: 'fire',
  SW: 'earth',
  W: 'metal',
  NW: 'metal',
  C: 'earth',
};

export function normalizeBearing(degrees: number): number {
  if (!Number.isFinite(degrees)) {
    throw new RangeError(`bearing must be a finite number of degrees, received ${degrees}`);
  }
  return modulo(degrees, 360);
}

/** Each direction spans 45°, including its anticlockwise edge: 22.5° is NE. */
export function getDirectionAtBearing(degrees: number): Direction {
  return getCyclicItem(DIRECTIONS, Math.floor((normalizeBearing(degrees) + 22.5) / 45));
}

export function getDirectionBearing(direction: Direction): number {
  return DIRECTIONS.indexOf(direction) * 45;
}

/** Turns clockwise by `stepCount` steps of 45°. */
function rotateDirection(direction: Direction, stepCount: number): Direction {
  return getCyclicItem(DIRECTIONS, DIRECTIONS.indexOf(direction) + stepCount);
}

export function mapSectors<Value>(getValue: (sector: Sector) => Value): Record<Sector, Value> {
  const entries = SECTORS.map((sector) => [sector, getValue(sector)]);
  return Object.fromEntries(entries) as Record<Sector, Value>;
}

/**
 * The nine cells of a 3×3 grid in row-major order, rotated (never mirrored) to put `bottom` at the
 * bottom center. `'N'` gives the traditional chart with south at the top.
 */
export function getSectorGrid(bottom: Direction): Sector[] {
  const getCell = (stepCount: number) => rotateDirection(bottom, stepCount);
  // prettier-ignore
  return [
    getCell(3), getCell(4), getCell(5),
    getCell(2), 'C',        getCell(6),
    getCell(1), bottom,     getCell(7),
  ];
}
