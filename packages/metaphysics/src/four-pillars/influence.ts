import type { Element } from '../elements';
import type { Pillar } from '../pillar';
import type { Rating } from '../rating';
import {
  getBranchElement,
  getBranchRelation,
  getClashingBranch,
  getStemElement,
  type Branch,
  type BranchRelation,
} from '../stems-branches';
import { analyzeDayMaster } from './day-master';
import { listPillars, type PillarPosition, type Pillars } from './positions';
import { getTenGod, type TenGod } from './ten-gods';

export interface BranchContact {
  position: PillarPosition;
  branch: Branch;
  relation: Exclude<BranchRelation, 'neutral'>;
}

/** How the pillar of a year or a decade relates to a birth chart. */
export interface PillarInfluence {
  pillar: Pillar;
  tenGod: TenGod;
  /** The distinct elements of the stem and the branch. */
  elements: Element[];
  /** Those of `elements` that help the day master. */
  helpfulElements: Element[];
  contacts: BranchContact[];
  /** Whether it clashes with the year or day branch, the two that stand for the person. */
  hasClash: boolean;
  rating: Rating;
}

function rateInfluence(isHelpful: boolean, hasClash: boolean): Rating {
  if (isHelpful === hasClash) return 'neutral';
  return isHelpful ? 'good' : 'caution';
}

export function getPillarInfluence(birth: Pillars, pillar: Pillar): PillarInfluence {
  const dayMaster = analyzeDayMaster(birth);
  const elements = [...new Set([getStemElement(pillar.stem), getBranchElement(pillar.branch)])];
  const helpfulElements = elements.filter((element) => dayMaster.helpfulElements.includes(element));
  const contacts = listPillars(birth).flatMap(({ position, pillar: { branch } }) => {
    const relation = getBranchRelation(pillar.branch, branch);
    return relation === 'neutral' ? [] : [{ position, branch, relation }];
  });
  const hasClash = [birth.year.branch, birth.day.branch].includes(getClashingBranch(pillar.branch));
  return {
    pillar,
    tenGod: getTenGod(dayMaster.stem, pillar.stem),
    elements,
    helpfulElements,
    contacts,
    hasClash,
    rating: rateInfluence(helpfulElements.length > 0, hasClash),
  };
}
