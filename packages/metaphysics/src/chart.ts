import type { CalendarDay } from './calendar-day';
import { getChineseYear } from './chinese-year';
import { ELEMENTS, sumByElement, type Element } from './elements';
import { calculateKua, getKuaGroup, type Gender, type Kua, type KuaGroup } from './kua';
import { getYearPillar } from './pillar';
import { getBranchElement, getStemElement, type Branch, type Stem } from './stems-branches';

/** Whole percentages that total 100. */
export type ElementScores = Record<Element, number>;

export interface DerivedChart {
  zodiac: Branch;
  yearElement: Element;
  kua: Kua;
  kuaGroup: KuaGroup;
  elementScores: ElementScores;
}

/** One source of the element scores. `weight` is a percentage. */
export type ElementShare = { element: Element; weight: number } & (
  { rule: 'yearStem'; stem: Stem } | { rule: 'yearBranch'; branch: Branch } | { rule: 'season' }
);

/** The last `MM-DD` of each season. Earth takes the 18 days before each new season. */
const SEASON_ENDS: readonly { lastDay: string; element: Element }[] = [
  { lastDay: '01-16', element: 'water' },
  { lastDay: '02-03', element: 'earth' },
  { lastDay: '04-16', element: 'wood' },
  { lastDay: '05-04', element: 'earth' },
  { lastDay: '07-19', element: 'fire' },
  { lastDay: '08-06', element: 'earth' },
  { lastDay: '10-19', element: 'metal' },
  { lastDay: '11-06', element: 'earth' },
];

export function getSeasonElement(date: CalendarDay): Element {
  const monthAndDay = date.slice(5);
  // Winter runs from 7 November across the end of the year.
  return SEASON_ENDS.find(({ lastDay }) => monthAndDay <= lastDay)?.element ?? 'water';
}

export type YearSign = Pick<DerivedChart, 'zodiac' | 'yearElement'>;

/** The part of a chart that needs no gender. */
export function getYearSign(birthDate: CalendarDay): YearSign {
  const { stem, branch } = getYearPillar(getChineseYear(birthDate));
  return { zodiac: branch, yearElement: getStemElement(stem) };
}

export function getElementShares(birthDate: CalendarDay): ElementShare[] {
  const { stem, branch } = getYearPillar(getChineseYear(birthDate));
  return [
    { rule: 'yearStem', stem, element: getStemElement(stem), weight: 40 },
    { rule: 'yearBranch', branch, element: getBranchElement(branch), weight: 30 },
    { rule: 'season', element: getSeasonElement(birthDate), weight: 30 },
  ];
}

export function deriveChart(birth: { birthDate: CalendarDay; gender: Gender }): DerivedChart {
  const kua = calculateKua(getChineseYear(birth.birthDate), birth.gender);
  return {
    ...getYearSign(birth.birthDate),
    kua,
    kuaGroup: getKuaGroup(kua),
    elementScores: sumByElement(getElementShares(birth.birthDate)),
  };
}

export interface ElementBalance {
  weakest: Element;
  strongest: Element;
  missing: Element[];
}

/** A tie goes to the element that comes first in the generating cycle. */
export function getElementBalance(scores: ElementScores): ElementBalance {
  return {
    weakest: ELEMENTS.reduce((lowest, next) => (scores[next] < scores[lowest] ? next : lowest)),
    strongest: ELEMENTS.reduce((highest, next) =>
      scores[next] > scores[highest] ? next : highest,
    ),
    missing: ELEMENTS.filter((element) => scores[element] === 0),
  };
}
