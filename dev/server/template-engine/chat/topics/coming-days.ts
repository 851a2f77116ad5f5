import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatDayAndMonth } from '@fsf/lore/dates';
import { ANIMAL_NAMES, formatList, formatPillar } from '@fsf/lore/names';
import {
  addMonths,
  createDay,
  createRange,
  getClashingBranch,
  getMonthlyStars,
  listAlliedBranches,
  listAlmanacDays,
  OFFICERS,
  parseDay,
  rateDay,
  type Branch,
  type CalendarDay,
  type Rating,
} from '@fsf/metaphysics';
import { findAskedDay } from '../asked-period';
import { AVOIDANCE_PATTERN, DAY_PATTERN, matchWords, MONTH_PATTERN } from '../question/patterns';
import { explainTerm, formatComingDay, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { answerDay } from './day';
import { formatAnimalRelation } from './year';

const DAYS_PER_REPLY = 3;
const MONTH_REASON = 'Months and days have animals, as years do, and I compare each with your own.';

function listRatedDays({ facts, dates }: ChatInput, rating: Rating): string[] {
  return listAlmanacDays(dates.from, dates.to)
    .filter(({ weekday }) => dates.weekdays?.includes(weekday) ?? true)
    .filter(({ date }) => rateDay(facts.chart.zodiac, date).rating === rating)
    .map(({ date }) => formatComingDay(facts, date));
}

export function describeHarmonyDays(input: ChatInput): string {
  const days = listRatedDays(input, 'good').slice(0, DAYS_PER_REPLY);
  const animal = ANIMAL_NAMES[input.facts.chart.zodiac];
  return days.length > 0
    ? `For a day in harmony with your ${animal} year, take ${formatList(days, 'or')}.`
    : `None of those days is in special harmony with your ${animal} year.`;
}

function describeClashDays(input: ChatInput): string {
  const days = listRatedDays(input, 'caution').slice(0, DAYS_PER_REPLY);
  return days.length > 0
    ? `Go gently on ${formatList(days)}, when the day’s animal clashes with yours. That only means keeping big beginnings for another time.`
    : 'None of those days clashes with your animal.';
}

/** The days of the asked period by their rating, or the one day that the question names. */
export function answerComingDays(input: ChatInput): Answer {
  if (findAskedDay(input)) return answerDay(input);
  const [harmony, clash] = [describeHarmonyDays(input), describeClashDays(input)];
  if (AVOIDANCE_PATTERN.test(input.request))
    return { text: clash, reason: explainTerm('clash'), more: [harmony] };

  const laterDays = listRatedDays(input, 'good').slice(DAYS_PER_REPLY, 2 * DAYS_PER_REPLY);
  return {
    text: `${harmony} If it is for a wedding, a move or a contract, say so, since more rules apply.`,
    reason: explainTerm('dayRating'),
    more:
      laterDays.length > 0 ? [`Later, there is ${formatList(laterDays, 'or')}.`, clash] : [clash],
  };
}

/** A solar month starts in the first week, so the 15th lies in the one that covers most of a month. */
function getMidMonthDay(date: CalendarDay): CalendarDay {
  return createDay({ ...parseDay(date), day: 15 });
}

function answerMonth(input: ChatInput): Answer {
  const { facts, dates } = input;
  const { pillar, from, to } = getMonthlyStars(getMidMonthDay(dates.from));
  return {
    text: joinSentences(
      `The ${formatPillar(pillar)} month runs from ${formatDayAndMonth(from)} to ${formatDayAndMonth(to)}.`,
      `It ${formatAnimalRelation(facts, pillar.branch)}.`,
      describeHarmonyDays(input),
    ),
    reason: MONTH_REASON,
    more: [describeClashDays(input)],
  };
}

function answerMonthChoice({ request, facts: { chart, day } }: ChatInput): Answer {
  const months = createRange(0, 11).map((offset) =>
    getMonthlyStars(addMonths(getMidMonthDay(day.date), offset)),
  );
  const formatMonths = (branches: Branch[]) =>
    formatList(
      months
        .filter(({ pillar }) => branches.includes(pillar.branch))
        .map(({ from, to }) => `${formatDayAndMonth(from)} to ${formatDayAndMonth(to)}`),
    );
  const animal = ANIMAL_NAMES[chart.zodiac];
  const harmony = `The months in harmony with your ${animal} year are ${formatMonths(listAlliedBranches(chart.zodiac))}.`;
  const clash = `The one month that clashes with your ${animal} year is ${formatMonths([getClashingBranch(chart.zodiac)])}, so go gently then.`;
  return AVOIDANCE_PATTERN.test(request)
    ? { text: clash, reason: MONTH_REASON, more: [harmony] }
    : { text: harmony, reason: MONTH_REASON, more: [clash] };
}

export const OFFICER_TOPICS: Topic[] = OFFICERS.map((officer) => ({
  subject: 'the almanac',
  patterns: [matchWords(`(an?|next) ${officer} day`), matchWords('^whats?|^whens?')],
  writeAnswer({ facts, dates }) {
    const { name, meaning } = OFFICER_LORE[officer];
    const nextDay = listAlmanacDays(dates.from, dates.to).find((day) => day.officer === officer);
    return {
      text: joinSentences(
        `${name} is one of the almanac’s twelve kinds of day. ${meaning}`,
        nextDay && `The next is ${formatComingDay(facts, nextDay.date)}.`,
      ),
      reason: explainTerm('dayOfficer'),
    };
  },
}));

export const COMING_DAYS_TOPICS: Topic[] = [
  {
    subject: 'the year ahead',
    patterns: [matchWords('(which|what|best|worst|(un)?luck(y|iest)) months?')],
    writeAnswer: answerMonthChoice,
  },
  {
    subject: 'the days ahead',
    patterns: [
      matchWords(
        'days|dates?|(next|which|what|best|luckiest|worst) (\\w+ )?day|week|weekend',
        'when (should|to)|whens? .*(good|best|lucky|auspicious)|(good|best|right) time (to|for)',
      ),
    ],
    exclusion: matchWords('last week'),
    writeAnswer: answerComingDays,
  },
  {
    subject: 'the month ahead',
    patterns: [MONTH_PATTERN],
    exclusion: DAY_PATTERN,
    writeAnswer: answerMonth,
  },
];
