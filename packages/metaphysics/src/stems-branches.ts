import { getCyclicItem, getItemAt, modulo } from './cycle';
import { ELEMENTS, type Element } from './elements';

// prettier-ignore
export const STEMS = ['jia', 'yi', 'bing', 'ding', 'wu', 'ji', 'geng', 'xin', 'ren', 'gui'] as const;
export type Stem = (typeof STEMS)[number];

/** The twelve earthly branches, identified by their zodiac animals. */
// prettier-ignore
export const BRANCHES = [
  'rat', 'ox', 'tiger', 'rabbit', 'dragon', 'snake',
  'horse', 'goat', 'monkey', 'rooster', 'dog', 'pig',
] as const;
export type Branch = (typeof BRANCHES)[number];

export type Polarity = 'yang' | 'yin';

export type BranchRelation = 'sixHarmony' | 'trine' | 'clash' | 'same' | 'neutral';

const BRANCH_ELEMENTS: Record<Branch, Element> = {
  rat: 'water',
  ox: 'earth',
  tiger: 'wood',
  rabbit: 'wood',
  dragon: 'earth',
  snake: 'fire',
  horse: 'fire',
  goat: 'earth',
  monkey: 'metal',
  rooster: 'metal',
  dog: 'earth',
  pig: 'water',
};

export function getStemElement(stem: Stem): Element {
  return getItemAt(ELEMENTS, Math.floor(STEMS.indexOf(stem) / 2));
}

export function getStemPolarity(stem: Stem): Polarity {
  return STEMS.indexOf(stem) % 2 === 0 ? 'yang' : 'yin';
}

export function getBranchElement(branch: Branch): Element {
  return BRANCH_ELEMENTS[branch];
}

export function getClashingBranch(branch: Branch): Branch {
  return getCyclicItem(BRANCHES, BRANCHES.indexOf(branch) + 6);
}

/**
 * On the circle of twelve, opposite branches clash and branches four apart form a trine.
 * The six harmonies mirror around Rat–Ox: Tiger–Pig, Rabbit–Dog and so on.
 */
export function getBranchRelation(first: Branch, second: Branch): BranchRelation {
  const firstIndex = BRANCHES.indexOf(first);
  const secondIndex = BRANCHES.indexOf(second);
  const distance = modulo(secondIndex - firstIndex, 12);
  if (distance === 0) return 'same';
  if (distance === 6) return 'clash';
  if (distance % 4 === 0) return 'trine';
  return (firstIndex + secondIndex) % 12 === 1 ? 'sixHarmony' : 'neutral';
}

export function isHarmony(relation: BranchRelation): relation is 'sixHarmony' | 'trine' {
  return relation === 'sixHarmony' || relation === 'trine';
}

/** The three branches that are in harmony with `branch`. */
export function listAlliedBranches(branch: Branch): Branch[] {
  return BRANCHES.filter((other) => isHarmony(getBranchRelation(branch, other)));
}
