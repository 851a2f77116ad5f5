import type { YearSign } from './chart';
import { getElementRelation, type Element, type ElementRelation } from './elements';
import { getBranchRelation, type Branch, type BranchRelation } from './stems-branches';

export interface Compatibility {
  /** `basePoints + zodiac.points + element.points`, which always lies in 10..90. */
  score: number;
  basePoints: number;
  zodiac: { relation: BranchRelation; points: number; first: Branch; second: Branch };
  /** The relation reads as "first <relation> second". */
  element: { relation: ElementRelation; points: number; first: Element; second: Element };
}

const BASE_POINTS = 50;

const ZODIAC_POINTS: Record<BranchRelation, number> = {
  sixHarmony: 25,
  trine: 25,
  clash: -25,
  same: 0,
  neutral: 0,
};

const ELEMENT_POINTS: Record<ElementRelation, number> = {
  generates: 15,
  generatedBy: 15,
  controls: -15,
  controlledBy: -15,
  same: 0,
};

export function getCompatibility(first: YearSign, second: YearSign): Compatibility {
  const zodiacRelation = getBranchRelation(first.zodiac, second.zodiac);
  const elementRelation = getElementRelation(first.yearElement, second.yearElement);
  return {
    score: BASE_POINTS + ZODIAC_POINTS[zodiacRelation] + ELEMENT_POINTS[elementRelation],
    basePoints: BASE_POINTS,
    zodiac: {
      relation: zodiacRelation,
      points: ZODIAC_POINTS[zodiacRelation],
      first: first.zodiac,
      second: second.zodiac,
    },
    element: {
      relation: elementRelation,
      points: ELEMENT_POINTS[elementRelation],
      first: first.yearElement,
      second: second.yearElement,
    },
  };
}
