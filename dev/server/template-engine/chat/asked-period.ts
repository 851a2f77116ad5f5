import type { YearFacts } from '@fsf/contract/seeker-facts';
import { DAY_RATING_PHRASES } from '@fsf/lore/day-reasons';
import { findMentionedDays } from '@fsf/lore/mentions';
import { addArticle, formatPillar } from '@fsf/lore/names';
import {
  addDays,
  createRange,
  getDayFacts,
  parseDay,
  type CalendarDay,
  type DayFacts,
} from '@fsf/metaphysics';
import { matchWords } from './question/patterns';
import { formatComingDay } from './sentences';
import type { Answer, ChatInput, Topic } from './topic';

/** Every day of the month, the 31st included, recurs within this many days. */
const MAX_ORDINAL_DISTANCE = 62;

const SAME_DAY_PATTERN = matchWords('^(and )?(at )?(what|which) (time|hours?)$|that day');
const NEXT_YEAR_PATTERN = matchWords('(next|new|coming) years?');

/** A day that the server does not parse: "tmrw", "yesterday", "the 20th" or "that day". */
function findUnparsedDay({ question, history, facts }: ChatInput): CalendarDay | undefined {
  const today = facts.day.date;
  if (question.includes('tomorrow')) return addDays(today, 1);
  if (question.includes('yesterday')) return addDays(today, -1);
  if (SAME_DAY_PATTERN.test(question))
    return findMentionedDays(history.at(-1)?.text ?? '', today)[0];
  const dayOfMonth = Number(/\b(\d\d?)(st|nd|rd|th)\b/.exec(question)?.[1]);
  return createRange(0, MAX_ORDINAL_DISTANCE)
    .map((offset) => addDays(today, offset))
    .find((date) => parseDay(date).day === dayOfMonth);
}

export function findAskedDay(input: ChatInput): DayFacts | undefined {
  if (input.dates.namedDay) return input.dates.namedDay.facts;
  const date = findUnparsedDay(input);
  return date ? getDayFacts(input.facts.chart, date) : undefined;
}

/** Today, unless the question names another day. */
export function getAskedDay(input: ChatInput): DayFacts {
  return findAskedDay(input) ?? input.facts.day;
}

/** Opens a sentence: "Today" or "Friday 8 January". */
export function formatAskedDay(input: ChatInput): string {
  const { date } = getAskedDay(input);
  return date === input.facts.day.date ? 'Today' : formatComingDay(input.facts, date);
}

export function describeAskedDay(input: ChatInput): string {
  const { almanac, dayRating } = getAskedDay(input);
  return `${formatAskedDay(input)} is ${addArticle(formatPillar(almanac.pillar))} day, ${DAY_RATING_PHRASES[dayRating.rating]}.`;
}

function findAskedYear({ question, facts: { year, nextYear } }: ChatInput): YearFacts | undefined {
  const [digits] = /\b20[2-9]\d\b/.exec(question) ?? [];
  if (digits) return [year, nextYear].find(({ chineseYear }) => chineseYear === Number(digits));
  return NEXT_YEAR_PATTERN.test(question) ? nextYear : year;
}

/** Passes the year that the question is about, and declines a year that is not in the facts. */
export function withAskedYear(
  writeAnswer: (input: ChatInput, year: YearFacts) => Answer,
): Topic['writeAnswer'] {
  return (input) => {
    const year = findAskedYear(input);
    if (year) return writeAnswer(input, year);
    const answer = writeAnswer(input, input.facts.year);
    return {
      ...answer,
      text: `I hold only this Chinese year and the next; Flying Stars, in Tools, shows five each way. ${answer.text}`,
    };
  };
}
