import { getCyclicItem, getItemAt, modulo } from './cycle';
import { DIRECTIONS, normalizeBearing, type Direction } from './directions';
import { BRANCHES, type Branch, type Polarity } from './stems-branches';

const POSITIONS = [1, 2, 3] as const;
type Position = (typeof POSITIONS)[number];

export type MountainCode = `${Direction}${Position}`;

/** One of the luopan's 24 divisions of 15°. */
export interface Mountain {
  code: MountainCode;
  direction: Direction;
  /** Clockwise within the direction: the earth, heaven and human dragons. */
  position: Position;
  /** Degrees, inclusive. */
  from: number;
  /** Degrees, exclusive. Less than `from` for N2, which spans north. */
  to: number;
  /** Xuan Kong polarity, which differs from the polarity of the branch of the same name. */
  polarity: Polarity;
}

export function getMountain(direction: Direction, position: Position): Mountain {
  const directionIndex = DIRECTIONS.indexOf(direction);
  const centerBearing = directionIndex * 45 + (position - 2) * 15;
  // Cardinal directions run yang, yin, yin; the corners run yin, yang, yang.
  const isYang = directionIndex % 2 === 0 ? position === 1 : position !== 1;
  return {
    code: `${direction}${position}`,
    direction,
    position,
    from: modulo(centerBearing - 7.5, 360),
    to: modulo(centerBearing + 7.5, 360),
    polarity: isYang ? 'yang' : 'yin',
  };
}

/** Clockwise from N1. */
export const MOUNTAINS: readonly Mountain[] = DIRECTIONS.flatMap((direction) =>
  POSITIONS.map((position) => getMountain(direction, position)),
);

export function getMountainAtBearing(degrees: number): Mountain {
  return getCyclicItem(MOUNTAINS, Math.floor((normalizeBearing(degrees) + 22.5) / 15));
}

/** The branches occupy every second mountain, from the Rat at N2. */
export function getBranchMountain(branch: Branch): Mountain {
  return getItemAt(MOUNTAINS, BRANCHES.indexOf(branch) * 2 + 1);
}
