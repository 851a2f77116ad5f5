import {
  getElementBalance,
  getRelatedElement,
  getChineseYear,
  type CalendarDay,
  type Element,
  type ElementScores,
  type ElementShare,
} from '@fsf/metaphysics';

import { formatDayAndMonth } from './dates';
import { ELEMENT_LORE } from './elements';
import type { Explanation } from './explanation';
import type { GlossaryTerm } from './glossary';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList, formatStem } from './names';

const SEASON_PHRASES: Record<Element, string> = {
  wood: 'in the Chinese spring',
  fire: 'in the Chinese summer',
  earth: 'in the 18 days that close a season',
  metal: 'in the Chinese autumn',
  water: 'in the Chinese winter',
};

/** "Much Fire, no Earth". Three shares cannot cover five elements, so the weakest is always 0%. */
export function formatElementBalance(scores: ElementScores): string {
  const { strongest, weakest } = getElementBalance(scores);
  return `Much ${ELEMENT_NAMES[strongest]}, no ${ELEMENT_NAMES[weakest]}`;
}

export function describeElementShare(
  share: ElementShare,
  birthDate: CalendarDay,
): { text: string; term: GlossaryTerm } {
  switch (share.rule) {
    case 'yearStem':
      return {
        text: `Your Chinese year, ${getChineseYear(birthDate)}, is ${formatStem(share.stem)}`,
        term: 'yearElement',
      };
    case 'yearBranch':
      return {
        text: `Your animal, the ${ANIMAL_NAMES[share.branch]}, belongs to ${ELEMENT_NAMES[share.element]}`,
        term: 'branch',
      };
    case 'season':
      return {
        text: `${formatDayAndMonth(birthDate)} falls ${SEASON_PHRASES[share.element]}`,
        term: 'season',
      };
  }
}

/** Explains the advice for `element`, which must be at 0% in `scores`. */
export function explainStrengthening(element: Element, scores: ElementScores): Explanation {
  const { strongest, weakest, missing } = getElementBalance(scores);
  const name = ELEMENT_NAMES[element];
  const generator = getRelatedElement(element, 'generatedBy');
  const controller = getRelatedElement(element, 'controlledBy');

  return {
    title: `Why strengthen ${name}?`,
    summary: `${name} brings ${ELEMENT_LORE[element].quality}, and neither your birth year nor your season supplies any.`,
    points: [
      {
        rating: 'neutral',
        title: `${ELEMENT_NAMES[weakest]} is your weakest`,
        text: `${formatList(missing.map((each) => ELEMENT_NAMES[each]))} are at 0%. A tie goes to the first in the order Wood, Fire, Earth, Metal, Water. ${ELEMENT_NAMES[strongest]} is strongest, at ${scores[strongest]}%.`,
        term: 'fiveElements',
      },
      {
        rating: 'good',
        title: `${ELEMENT_NAMES[generator]} feeds ${name}`,
        text: `You have ${scores[generator]}% ${ELEMENT_NAMES[generator]}. Adding ${formatList(ELEMENT_LORE[generator].materials, 'or')} helps too.`,
        term: 'generatingCycle',
      },
      {
        rating: 'caution',
        title: `${ELEMENT_NAMES[controller]} restrains ${name}`,
        text: `You have ${scores[controller]}% ${ELEMENT_NAMES[controller]}. Keep ${formatList(ELEMENT_LORE[controller].materials)} a little apart from what you add.`,
        term: 'controllingCycle',
      },
    ],
  };
}
