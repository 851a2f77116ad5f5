import { getCyclicItem } from './cycle';
import type { Direction, Sector } from './directions';
import { getAnnualStarSector } from './flying-stars';
import { getBranchMountain, type Mountain } from './mountains';
import { getYearPillar } from './pillar';
import { BRANCHES, getClashingBranch, type Branch } from './stems-branches';

export interface Afflictions {
  taiSui: Mountain;
  suiPo: Mountain;
  threeKillings: { direction: Direction; mountains: Mountain[] };
  fiveYellow: Sector;
}

interface ThreeKillings {
  direction: Direction;
  branches: readonly Branch[];
}

/** The side opposite each trine's element, for the trines of the Rat, Ox, Tiger and Rabbit. */
const THREE_KILLINGS: readonly ThreeKillings[] = [
  { direction: 'S', branches: ['snake', 'horse', 'goat'] },
  { direction: 'E', branches: ['tiger', 'rabbit', 'dragon'] },
  { direction: 'N', branches: ['pig', 'rat', 'ox'] },
  { direction: 'W', branches: ['monkey', 'rooster', 'dog'] },
];

export function getThreeKillings(branch: Branch): ThreeKillings {
  return getCyclicItem(THREE_KILLINGS, BRANCHES.indexOf(branch));
}

export function getAfflictions(chineseYear: number): Afflictions {
  const { branch } = getYearPillar(chineseYear);
  const { direction, branches } = getThreeKillings(branch);
  return {
    taiSui: getBranchMountain(branch),
    suiPo: getBranchMountain(getClashingBranch(branch)),
    threeKillings: { direction, mountains: branches.map(getBranchMountain) },
    fiveYellow: getAnnualStarSector(chineseYear, 5),
  };
}
