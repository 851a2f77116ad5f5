import { getCyclicItem, getItemAt } from './cycle';
import type { Direction } from './directions';

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const KUAS = [1, 2, 3, 4, 6, 7, 8, 9] as const;
export type Kua = (typeof KUAS)[number];

export type KuaGroup = 'east' | 'west';

export const KUA_YEAR_RANGE = { min: 1900, max: 2099 };

/** The Eight Mansions: four good ones, best first, then four bad ones, mildest first. */
// prettier-ignore
export const MANSIONS = [
  'shengQi', 'tianYi', 'yanNian', 'fuWei',
  'huoHai', 'wuGui', 'liuSha', 'jueMing',
] as const;
export type Mansion = (typeof MANSIONS)[number];

export interface KuaDirection {
  direction: Direction;
  mansion: Mansion;
  rating: 'good' | 'caution';
}

/** Each row follows the order of `MANSIONS`. */
const MANSION_DIRECTIONS: Record<Kua, readonly Direction[]> = {
  1: ['SE', 'E', 'S', 'N', 'W', 'NE', 'NW', 'SW'],
  2: ['NE', 'W', 'NW', 'SW', 'E', 'SE', 'S', 'N'],
  3: ['S', 'N', 'SE', 'E', 'SW', 'NW', 'NE', 'W'],
  4: ['N', 'S', 'E', 'SE', 'NW', 'SW', 'W', 'NE'],
  6: ['W', 'NE', 'SW', 'NW', 'SE', 'E', 'N', 'S'],
  7: ['NW', 'SW', 'NE', 'W', 'N', 'S', 'SE', 'E'],
  8: ['SW', 'NW', 'W', 'NE', 'S', 'N', 'E', 'SE'],
  9: ['E', 'SE', 'N', 'S', 'NE', 'W', 'SW', 'NW'],
};

/** The Kua for each formula result from 1 to 9; other results wrap around. There is no Kua 5. */
const KUAS_BY_RESULT: Record<Gender, readonly Kua[]> = {
  male: [1, 2, 3, 4, 2, 6, 7, 8, 9],
  female: [1, 2, 3, 4, 8, 6, 7, 8, 9],
};

interface KuaFormulaTerms {
  digitSum: number;
  constant: number;
  /** Before it is reduced to one digit. */
  result: number;
}

/** The repeated digit sum. */
function reduceToDigit(value: number): number {
  return value === 0 ? 0 : ((value - 1) % 9) + 1;
}

/**
 * With s the digit sum of the year's last two digits: before 2000, male 10 − s and female s + 5;
 * from 2000, male 9 − s and female s + 6. A man born in 1985 has s = 4, so Kua 6.
 */
export function getKuaFormulaTerms(chineseYear: number, gender: Gender): KuaFormulaTerms {
  const { min, max } = KUA_YEAR_RANGE;
  if (!Number.isInteger(chineseYear) || chineseYear < min || chineseYear > max) {
    throw new RangeError(`chineseYear must be from ${min} to ${max}, received ${chineseYear}`);
  }
  if (!GENDERS.includes(gender)) {
    throw new RangeError(`gender must be "male" or "female", received "${gender}"`);
  }
  const digitSum = reduceToDigit(chineseYear % 100);
  const constants = chineseYear < 2000 ? { male: 10, female: 5 } : { male: 9, female: 6 };
  const constant = constants[gender];
  const result = gender === 'male' ? constant - digitSum : digitSum + constant;
  return { digitSum, constant, result };
}

export function calculateKua(chineseYear: number, gender: Gender): Kua {
  return getCyclicItem(KUAS_BY_RESULT[gender], getKuaFormulaTerms(chineseYear, gender).result - 1);
}

export function getKuaGroup(kua: Kua): KuaGroup {
  return [1, 3, 4, 9].includes(kua) ? 'east' : 'west';
}

export function rateDirection(kua: Kua, direction: Direction): KuaDirection {
  const index = MANSION_DIRECTIONS[kua].indexOf(direction);
  return { direction, mansion: getItemAt(MANSIONS, index), rating: index < 4 ? 'good' : 'caution' };
}

/** All eight directions, in the order of `MANSIONS`. */
export function getKuaDirections(kua: Kua): KuaDirection[] {
  return MANSION_DIRECTIONS[kua].map((direction) => rateDirection(kua, direction));
}

export function getMansionDirection(kua: Kua, mansion: Mansion): Direction {
  return getItemAt(MANSION_DIRECTIONS[kua], MANSIONS.indexOf(mansion));
}

export function getBestDirection(kua: Kua): Direction {
  return getMansionDirection(kua, 'shengQi');
}
