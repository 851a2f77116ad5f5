import { formatDayAndMonth } from '@fsf/lore/dates';
import { ANIMAL_NAMES, formatList, formatPillar } from '@fsf/lore/names';
import {
  createDay,
  getMonthlyStars,
  listAlmanacDays,
  parseDay,
  rateDay,
  type Rating,
} from '@fsf/metaphysics';
import { findAskedDay } from '../asked-period';
import { AVOIDANCE_PATTERN, DAY_PATTERN, matchWords, MONTH_PATTERN } from '../question/patterns';
import { explainTerm, formatComingDay, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { answerDay } from './day';
import { describeAnimalRelation } from './year';

const DAYS_PER_REPLY = 3;

function listRatedDays({ facts, dates }: ChatInput, rating: Rating): string[] {
  return listAlmanacDays(dates.from, dates.to)
    .filter(({ weekday }) => dates.weekdays?.includes(weekday) ?? true)
    .filter(({ date }) => rateDay(facts.chart.zodiac, date).rating === rating)
    .map(({ date }) => formatComingDay(facts, date));
}

function describeHarmonyDays(input: ChatInput): string {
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
  if (AVOIDANCE_PATTERN.test(input.question))
    return { text: clash, reason: explainTerm('clash'), more: [harmony] };

  const laterDays = listRatedDays(input, 'good').slice(DAYS_PER_REPLY, 2 * DAYS_PER_REPLY);
  return {
    text: `${harmony} If it is for a wedding, a move or a contract, say so, since more rules apply.`,
    reason: explainTerm('dayRating'),
    more:
      laterDays.length > 0 ? [`Later, there is ${formatList(laterDays, 'or')}.`, clash] : [clash],
  };
}

function answerMonth(input: ChatInput): Answer {
  const { facts, dates } = input;
  // A solar month starts in the first week, so the 15th lies in the one that covers most of a month.
  const { pillar, from, to } = getMonthlyStars(createDay({ ...parseDay(dates.from), day: 15 }));
  return {
    text: joinSentences(
      `The ${formatPillar(pillar)} month runs from ${formatDayAndMonth(from)} to ${formatDayAndMonth(to)}.`,
      describeAnimalRelation(facts, pillar.branch),
      describeHarmonyDays(input),
    ),
    reason: 'Months and days have animals, as years do, and I compare each with your own.',
    more: [describeClashDays(input)],
  };
}

export const COMING_DAYS_TOPICS: Topic[] = [
  {
    subject: 'the days ahead',
    patterns: [
      matchWords(
        'days|dates?|(next|which|what|best|luckiest|worst) (\\w+ )?day|week|weekend',
        'when (should|to)|(good|best|right) time to',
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
