import { getItemAt } from '../cycle';
import {
  ELEMENTS,
  getRelatedElement,
  sumByElement,
  type Element,
  type ElementRelation,
} from '../elements';
import { getStemElement, type Branch, type Stem } from '../stems-branches';
import { listPillars, type PillarPosition, type Pillars } from './positions';
import { HIDDEN_STEMS } from './ten-gods';

export const STRENGTHS = ['weak', 'balanced', 'strong'] as const;
export type Strength = (typeof STRENGTHS)[number];

export interface DayMaster {
  stem: Stem;
  element: Element;
  /** Whole percentages that total 100, over every character but the day master itself. */
  elementPercents: Record<Element, number>;
  /** The share of the day master's own element and of the one that generates it. */
  supportPercent: number;
  strength: Strength;
  helpfulElements: Element[];
}

/** The inclusive range of `supportPercent` that counts as balanced. */
export const BALANCED_SUPPORT_PERCENT = { min: 40, max: 60 };

/** The month branch is the season, which every school weighs most. */
const WEIGHTS: Record<PillarPosition, { stem: number; branch: number }> = {
  year: { stem: 8, branch: 4 },
  month: { stem: 12, branch: 40 },
  day: { stem: 0, branch: 12 },
  hour: { stem: 12, branch: 12 },
};

/** How a branch's weight divides among one, two or three hidden stems. */
const HIDDEN_STEM_FRACTIONS = [[1], [0.7, 0.3], [0.6, 0.3, 0.1]];

/** What feeds a day master and what draws on it, each with the gentlest first. */
const SUPPORTING_RELATIONS: readonly ElementRelation[] = ['generatedBy', 'same'];
const DRAINING_RELATIONS: readonly ElementRelation[] = ['generates', 'controls', 'controlledBy'];

function getHiddenStemWeights(branch: Branch, branchWeight: number) {
  const stems = HIDDEN_STEMS[branch];
  const fractions = getItemAt(HIDDEN_STEM_FRACTIONS, stems.length - 1);
  return stems.map((stem, index) => ({
    element: getStemElement(stem),
    weight: branchWeight * getItemAt(fractions, index),
  }));
}

/** Rounds the running total, so that the results total exactly 100. */
function toPercents(weights: Record<Element, number>): Record<Element, number> {
  const totalWeight = ELEMENTS.reduce((total, element) => total + weights[element], 0);
  const percents = { ...weights };
  let runningWeight = 0;
  let runningPercent = 0;
  for (const element of ELEMENTS) {
    runningWeight += weights[element];
    percents[element] = Math.round((100 * runningWeight) / totalWeight) - runningPercent;
    runningPercent += percents[element];
  }
  return percents;
}

function getElementPercents(pillars: Pillars): Record<Element, number> {
  const entries = listPillars(pillars).flatMap(({ position, pillar }) => [
    { element: getStemElement(pillar.stem), weight: WEIGHTS[position].stem },
    ...getHiddenStemWeights(pillar.branch, WEIGHTS[position].branch),
  ]);
  return toPercents(sumByElement(entries));
}

function getStrength(supportPercent: number): Strength {
  if (supportPercent < BALANCED_SUPPORT_PERCENT.min) return 'weak';
  return supportPercent > BALANCED_SUPPORT_PERCENT.max ? 'strong' : 'balanced';
}

function getHelpfulRelations(supportPercent: number): readonly ElementRelation[] {
  const relations = supportPercent < 50 ? SUPPORTING_RELATIONS : DRAINING_RELATIONS;
  return getStrength(supportPercent) === 'balanced' ? relations.slice(0, 1) : relations;
}

/** The support-and-restrain method (扶抑): feed a weak day master, and draw on a strong one. */
export function analyzeDayMaster(pillars: Pillars): DayMaster {
  const { stem } = pillars.day;
  const element = getStemElement(stem);
  const elementPercents = getElementPercents(pillars);
  const supportPercent =
    elementPercents[element] + elementPercents[getRelatedElement(element, 'generatedBy')];
  const strength = getStrength(supportPercent);
  const helpfulElements = getHelpfulRelations(supportPercent).map((relation) =>
    getRelatedElement(element, relation),
  );
  return { stem, element, elementPercents, supportPercent, strength, helpfulElements };
}
