import type { YearFacts } from '@fsf/contract/seeker-facts';
import { DAY_RATING_PHRASES } from '@fsf/lore/day-reasons';
import { findMentionedDays } from '@fsf/lore/mentions';
import { addArticle, formatPillar } from '@fsf/lore/names';
import { addDays, getDayFacts, type CalendarDay, type DayFacts } from '@fsf/metaphysics';
import { parseQuestionPeriod } from '@fsf/server/chat/question-period';
import { DAY_PATTERN, matchWords, MONTH_PATTERN } from './question/patterns';
import { formatComingDay } from './sentences';
import type { Answer, ChatInput, Topic } from './topic';

const SAME_DAY_PATTERN = matchWords('^(and )?(at )?(what|which) (time|hours?)$|that day');
const NEXT_YEAR_PATTERN = matchWords('(next|new|coming) years?');

/** The server parses only the first day in a message, and none in the past. */
function findRequestedDay({
  question,
  request,
  history,
  facts,
  dates,
}: ChatInput): CalendarDay | undefined {
  const today = facts.day.date;
  if (request.includes('yesterday')) return addDays(today, -1);
  if (SAME_DAY_PATTERN.test(request))
    return findMentionedDays(history.at(-1)?.text ?? '', today)[0];
  // "The 12th" may take its month from the back-story.
  const hasMonthInBackStory = MONTH_PATTERN.test(question) && !MONTH_PATTERN.test(request);
  if (!dates.namedDay || hasMonthInBackStory || !DAY_PATTERN.test(request)) return undefined;
  return parseQuestionPeriod(request, today).namedDay;
}

export function findAskedDay(input: ChatInput): DayFacts | undefined {
  const date = findRequestedDay(input);
  return date ? getDayFacts(input.facts.chart, date) : input.dates.namedDay?.facts;
}

/** Today, unless the question names another day. */
export function getAskedDay(input: ChatInput): DayFacts {
  return findAskedDay(input) ?? input.facts.day;
}

/** Admits that the reply is not about the day that the request names. */
export function declineUnknownDay(input: ChatInput): string | undefined {
  return DAY_PATTERN.test(input.request) && !input.dates.weekdays && !findAskedDay(input)
    ? 'I can’t place that date in the next two years, so here is what I do have.'
    : undefined;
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
