import { getChineseYear } from '../chinese-year';
import { getElementRelation, type ElementRelation } from '../elements';
import { calculateKua, getMansionDirection, rateDirection, type Kua, type Mansion } from '../kua';
import {
  getBranchRelation,
  getStemElement,
  STEMS,
  type Branch,
  type BranchRelation,
  type Stem,
} from '../stems-branches';
import { getBirthPillars, type BirthDetails } from './birth-details';

/** Facts about a pair that never change the compatibility score. */
export type PairNote =
  | { rule: 'dayStems'; relation: ElementRelation | 'combination'; first: Stem; second: Stem }
  | { rule: 'dayBranches'; relation: BranchRelation; first: Branch; second: Branch }
  | { rule: 'kuas'; mansion: Mansion; first: Kua; second: Kua };

/** The five stem combinations (五合) pair the stems that are five apart, such as Jia and Ji. */
function compareDayStems(first: Stem, second: Stem): PairNote {
  const isCombination = Math.abs(STEMS.indexOf(first) - STEMS.indexOf(second)) === 5;
  const relation = isCombination
    ? 'combination'
    : getElementRelation(getStemElement(first), getStemElement(second));
  return { rule: 'dayStems', relation, first, second };
}

function compareDayBranches(first: Branch, second: Branch): PairNote {
  return { rule: 'dayBranches', relation: getBranchRelation(first, second), first, second };
}

/** A pair's mansion is the one that each Kua gives to the other's own (Fu Wei) direction. */
function compareKuas(first: Kua, second: Kua): PairNote {
  const direction = getMansionDirection(second, 'fuWei');
  return { rule: 'kuas', mansion: rateDirection(first, direction).mansion, first, second };
}

export function getPairNotes(first: BirthDetails, second: BirthDetails): PairNote[] {
  const firstDay = getBirthPillars(first).day;
  const secondDay = getBirthPillars(second).day;
  const notes = [
    compareDayStems(firstDay.stem, secondDay.stem),
    compareDayBranches(firstDay.branch, secondDay.branch),
  ];
  if (first.gender && second.gender) {
    const firstKua = calculateKua(getChineseYear(first.birthDate), first.gender);
    const secondKua = calculateKua(getChineseYear(second.birthDate), second.gender);
    notes.push(compareKuas(firstKua, secondKua));
  }
  return notes;
}
