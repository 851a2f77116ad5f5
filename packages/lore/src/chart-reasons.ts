import {
  ELEMENT_COLORS,
  getChineseYear,
  getChineseYearRange,
  getClashingBranch,
  getRelatedElement,
  getYearSign,
  listAlliedBranches,
  type Aura,
  type Branch,
  type CalendarDay,
  type Element,
} from '@fsf/metaphysics';

import { formatDay } from './dates';
import { ELEMENT_LORE } from './elements';
import type { Explanation } from './explanation';
import { addArticle, ANIMAL_NAMES, ELEMENT_NAMES, formatList } from './names';

export function describeAllies(zodiac: Branch): string {
  const allies = listAlliedBranches(zodiac);
  return `At ease with ${formatList(allies.map((ally) => ANIMAL_NAMES[ally]))}`;
}

export function describeUsualAura(yearElement: Element): string {
  const source = getRelatedElement(yearElement, 'generatedBy');
  return `Fed by ${ELEMENT_NAMES[source]}, so your aura is ${ELEMENT_COLORS[source]}`;
}

export function describeAuraCause({ reason }: Aura): string {
  const ownElement = ELEMENT_NAMES[reason.yearElement];
  return reason.rule === 'usual'
    ? `${ELEMENT_NAMES[reason.usualElement]} feeds your ${ownElement}`
    : `Your ${ownElement} controls today’s ${ELEMENT_NAMES[reason.dayElement]}`;
}

export function explainZodiac(birthDate: CalendarDay): Explanation {
  const year = getChineseYear(birthDate);
  const { from, to } = getChineseYearRange(year);
  const { zodiac } = getYearSign(birthDate);
  return {
    title: `Why ${addArticle(ANIMAL_NAMES[zodiac])}?`,
    points: [
      {
        title: `You were born in the Chinese year ${year}`,
        text: `It ran from ${formatDay(from)} to ${formatDay(to)}, and belongs to the ${ANIMAL_NAMES[zodiac]}.`,
        term: 'chineseYear',
      },
      {
        rating: 'good',
        title: describeAllies(zodiac),
        text: 'Their days are the good ones on your calendar.',
        term: 'dayRating',
      },
      {
        rating: 'caution',
        title: `Opposite the ${ANIMAL_NAMES[getClashingBranch(zodiac)]}`,
        text: 'Its day, one in twelve, is the one to take gently.',
        term: 'clash',
      },
    ],
  };
}

export function explainYearElement(birthDate: CalendarDay): Explanation {
  const year = getChineseYear(birthDate);
  const { yearElement } = getYearSign(birthDate);
  const name = ELEMENT_NAMES[yearElement];
  return {
    title: `Why ${name}?`,
    points: [
      {
        title: `${year} ends in ${year % 10}`,
        text: `Every Chinese year that ends in ${year % 10} is ${addArticle(name)} year. ${name} brings ${ELEMENT_LORE[yearElement].quality}.`,
        term: 'yearElement',
      },
      year % 2 === 0
        ? {
            title: 'Even years are yang',
            text: 'Yang is an element’s outgoing form.',
            term: 'yinYang',
          }
        : { title: 'Odd years are yin', text: 'Yin is an element’s inward form.', term: 'yinYang' },
    ],
  };
}
