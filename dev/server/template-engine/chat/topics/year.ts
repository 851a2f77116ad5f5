import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatDay, formatDayAndMonth, formatFullDay } from '@fsf/lore/dates';
import { findStars } from '@fsf/lore/mentions';
import { ANIMAL_NAMES, formatPillar, formatSector } from '@fsf/lore/names';
import {
  getAnnualStarSector,
  getBranchRelation,
  getItemAt,
  getLunarNewYear,
  getYearPillar,
  parseDay,
  type Branch,
  type BranchRelation,
} from '@fsf/metaphysics';
import { withAskedYear } from '../asked-period';
import { HOME_SECTOR_PATTERN, matchAny, matchWords, YEAR_PATTERN } from '../question/patterns';
import { adviseOnStar, explainTerm, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { describeQuietSides } from './stars';

/** How the animal of a year or a month stands to the seeker's. Completes "The year …". */
export function formatAnimalRelation({ chart }: SeekerFacts, branch: Branch): string {
  const animal = ANIMAL_NAMES[chart.zodiac];
  const phrases: Record<BranchRelation, string> = {
    sixHarmony: `is the secret friend of your ${animal}, so it is a time to accept help`,
    trine: `sides with your ${animal}, so it is a time to begin things`,
    neutral: `neither helps nor hinders your ${animal}, so the pace is yours to set`,
    same: `is the return of your ${animal}, which calls for a steady pace`,
    clash: `stands opposite your ${animal}, which calls for flexibility`,
  };
  return phrases[getBranchRelation(branch, chart.zodiac)];
}

function answerYear({ facts }: ChatInput, year: YearFacts): Answer {
  const pillar = getYearPillar(year.chineseYear);
  const { sector, star } = getItemAt(year.luckiestSectors, 0);
  const isEnding = parseDay(facts.day.date).year > year.chineseYear;
  return {
    text: joinSentences(
      `The ${formatPillar(pillar)} year runs from ${formatDay(year.from)} to ${formatDay(year.to)}.`,
      `It ${formatAnimalRelation(facts, pillar.branch)}.`,
      `Your luckiest sector is the ${formatSector(sector)}, with star ${star}.`,
      isEnding && `Ask me about ${year.chineseYear + 1} for what follows.`,
    ),
    reason:
      'I compare the year’s animal with yours, then look for a lucky star that lands in one of your four good directions.',
    more: [adviseOnStar(facts, star, year), adviseOnStar(facts, 5, year), describeQuietSides(year)],
  };
}

function answerFestivalDate({ facts: { day, nextYear } }: ChatInput): Answer {
  const { year } = parseDay(day.date);
  const festival = getLunarNewYear(getLunarNewYear(year) < day.date ? year + 1 : year);
  return {
    text: `The festival falls on ${formatFullDay(festival)}. Feng shui turns its year with the Sun instead, on ${formatDayAndMonth(nextYear.from)}.`,
    reason: explainTerm('lunarNewYear'),
  };
}

function answerOffendingTaiSui(
  { facts: { chart } }: ChatInput,
  { chineseYear, afflictions }: YearFacts,
): Answer {
  const pillar = getYearPillar(chineseYear);
  const relation = getBranchRelation(pillar.branch, chart.zodiac);
  const yearName = `The ${formatPillar(pillar)} year, ${chineseYear},`;
  const animal = ANIMAL_NAMES[chart.zodiac];
  const verdict =
    relation === 'same' || relation === 'clash'
      ? `${yearName} ${relation === 'same' ? 'repeats' : 'opposes'} your ${animal}, which is called offending Tai Sui. It only asks for a steady pace, and custom adds something red to wear.`
      : `${yearName} neither repeats nor opposes your ${animal}, and those are the two main ways to offend Tai Sui.`;
  return {
    text: `${verdict} The Grand Duke, as the guardian of that year is called, sits in the ${formatSector(afflictions.taiSui.direction)}.`,
    reason: explainTerm('taiSui'),
  };
}

function answerPreparation({ facts }: ChatInput, year: YearFacts): Answer {
  return {
    text: `${adviseOnStar(facts, 5, year)} That matters most; the Home planner, in Tools, lists the other moves.`,
    reason: explainTerm('annualStar'),
    more: [adviseOnStar(facts, 2, year), adviseOnStar(facts, 9, year), describeQuietSides(year)],
  };
}

/** "Will that change?" follows the star that the last reply named. */
function answerWhatChanges({ facts, history }: ChatInput): Answer {
  const { chineseYear, from, luckiestSectors } = facts.nextYear;
  const luckiest = getItemAt(luckiestSectors, 0);
  const discussedStar = findStars(history.at(-1)?.text ?? '').find(
    (star) => star !== luckiest.star,
  );
  return {
    text: joinSentences(
      `Your own directions come from your birth year, and never change. The stars move on ${formatDayAndMonth(from)}.`,
      discussedStar &&
        `Star ${discussedStar} then goes to the ${formatSector(getAnnualStarSector(chineseYear, discussedStar))}.`,
      `Your luckiest sector will be the ${formatSector(luckiest.sector)}, with star ${luckiest.star}.`,
    ),
    reason: explainTerm('annualStar'),
    more: [adviseOnStar(facts, 5, facts.nextYear)],
  };
}

export const NEW_YEAR_TOPICS: Topic[] = [
  {
    subject: 'the new year',
    patterns: [
      matchWords(
        '(whens?|what (day|date)) (is |does )?(the )?((chinese|lunar) new year|spring festival|cny)',
      ),
    ],
    writeAnswer: answerFestivalDate,
  },
  {
    subject: 'Tai Sui',
    patterns: [
      matchWords('tai ?sui|grand duke'),
      matchWords('offend\\w*|fan|clash\\w*|affect\\w*'),
    ],
    writeAnswer: withAskedYear(answerOffendingTaiSui),
  },
  {
    subject: 'the new year',
    patterns: [YEAR_PATTERN, matchWords('ready|prepar\\w+|cures|remedies|rearrang\\w+')],
    writeAnswer: withAskedYear(answerPreparation),
  },
  {
    subject: 'the new year',
    patterns: [
      matchWords(
        '(that|this|it|they|those|stars?|directions?|kua( number)?) (ever |all )?(change|(stay|be) the same)',
        'what changes|stars (move|shift)|still (be true|hold|apply)|(that|this|it) (permanent|for ?ever)',
      ),
    ],
    writeAnswer: answerWhatChanges,
  },
];

export const YEAR_TOPIC: Topic = {
  subject: 'the year ahead',
  patterns: [matchAny(YEAR_PATTERN, matchWords('(?<!(last|a|per) )year'))],
  exclusion: HOME_SECTOR_PATTERN,
  writeAnswer: withAskedYear(answerYear),
};
