import { getElementRelation, type ElementRelation } from '../elements';
import { getStemElement, getStemPolarity, type Branch, type Stem } from '../stems-branches';
import { listPillars, type Pillars } from './positions';

/** The stems hidden in each branch, the main one first. */
export const HIDDEN_STEMS: Record<Branch, readonly Stem[]> = {
  rat: ['gui'],
  ox: ['ji', 'gui', 'xin'],
  tiger: ['jia', 'bing', 'wu'],
  rabbit: ['yi'],
  dragon: ['wu', 'yi', 'gui'],
  snake: ['bing', 'geng', 'wu'],
  horse: ['ding', 'ji'],
  goat: ['ji', 'ding', 'yi'],
  monkey: ['geng', 'ren', 'wu'],
  rooster: ['xin'],
  dog: ['wu', 'xin', 'ding'],
  pig: ['ren', 'jia'],
};

/** Keyed by "the day master <relation> the stem". */
const TEN_GODS = {
  same: { samePolarity: 'friend', oppositePolarity: 'robWealth' },
  generates: { samePolarity: 'eatingGod', oppositePolarity: 'hurtingOfficer' },
  controls: { samePolarity: 'indirectWealth', oppositePolarity: 'directWealth' },
  controlledBy: { samePolarity: 'sevenKillings', oppositePolarity: 'directOfficer' },
  generatedBy: { samePolarity: 'indirectResource', oppositePolarity: 'directResource' },
} as const;

export type TenGod = (typeof TEN_GODS)[ElementRelation]['samePolarity' | 'oppositePolarity'];

export function getTenGod(dayMaster: Stem, stem: Stem): TenGod {
  const gods = TEN_GODS[getElementRelation(getStemElement(dayMaster), getStemElement(stem))];
  const hasSamePolarity = getStemPolarity(dayMaster) === getStemPolarity(stem);
  return hasSamePolarity ? gods.samePolarity : gods.oppositePolarity;
}

/** The distinct ten gods of a chart's stems and hidden stems, apart from the day master itself. */
export function listTenGods(pillars: Pillars): TenGod[] {
  const stems = listPillars(pillars).flatMap(({ position, pillar: { stem, branch } }) =>
    position === 'day' ? HIDDEN_STEMS[branch] : [stem, ...HIDDEN_STEMS[branch]],
  );
  return [...new Set(stems.map((stem) => getTenGod(pillars.day.stem, stem)))];
}
