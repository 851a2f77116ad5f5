import { modulo } from '../cycle';
import {
  BRANCHES,
  getBranchRelation,
  getClashingBranch,
  isHarmony,
  type Branch,
} from '../stems-branches';
import { isYellowPath } from './yellow-path';

export interface DoubleHour {
  branch: Branch;
  /** 0 to 23. The Rat hour starts at 23 and ends at 1. */
  startHour: number;
  endHour: number;
}

export interface GoodHour extends DoubleHour {
  isYellowPath: boolean;
  /** Those of the given zodiac animals that the hour is in harmony with. */
  harmonies: Branch[];
}

/** 07:00 to 19:00. */
const DAYTIME_BRANCHES = BRANCHES.slice(4, 10);
const MAX_GOOD_HOURS = 3;

export function getDoubleHour(branch: Branch): DoubleHour {
  const middleHour = BRANCHES.indexOf(branch) * 2;
  return { branch, startHour: modulo(middleHour - 1, 24), endHour: middleHour + 1 };
}

function createGoodHour(branch: Branch, dayBranch: Branch, zodiacs: readonly Branch[]): GoodHour {
  const { startHour, endHour } = getDoubleHour(branch);
  const harmonies = zodiacs.filter((zodiac) => isHarmony(getBranchRelation(branch, zodiac)));
  return { branch, startHour, endHour, isYellowPath: isYellowPath(dayBranch, branch), harmonies };
}

function scoreHour(hour: GoodHour): number {
  return (hour.isYellowPath ? 2 : 0) + (hour.harmonies.length > 0 ? 1 : 0);
}

/**
 * Up to three daytime double-hours, in clock order, that clash with neither the day nor any of
 * `zodiacs`. Yellow Path hours are preferred, then hours in harmony with one of `zodiacs`.
 */
export function getGoodHours(dayBranch: Branch, zodiacs: readonly Branch[]): GoodHour[] {
  const clashingBranches = [dayBranch, ...zodiacs].map(getClashingBranch);
  return DAYTIME_BRANCHES.filter((branch) => !clashingBranches.includes(branch))
    .map((branch) => createGoodHour(branch, dayBranch, zodiacs))
    .filter((hour) => scoreHour(hour) > 0)
    .sort((first, second) => scoreHour(second) - scoreHour(first))
    .slice(0, MAX_GOOD_HOURS)
    .sort((first, second) => first.startHour - second.startHour);
}
