import type { DateFacts } from '@fsf/contract/chat';
import { ALMANAC_ACTIVITY_NAMES } from '@fsf/lore/almanac';
import { DATE_RATING_NAMES } from '@fsf/lore/date-search';
import { formatDay, formatDayAndMonth, WEEKDAY_NAMES } from '@fsf/lore/dates';
import { describeDayRating } from '@fsf/lore/day-reasons';
import { formatList } from '@fsf/lore/names';
import {
  DATE_ACTIVITIES,
  listAlmanacDays,
  rateDay,
  type AlmanacActivity,
  type AlmanacDay,
  type DateActivity,
} from '@fsf/metaphysics';
import { declineUnknownDay, describeAskedDay, findAskedDay } from '../asked-period';
import { ACTIVITY_PATTERNS, ERRAND_PATTERNS } from '../question/activities';
import { matchWords, TIMING_PATTERN } from '../question/patterns';
import { explainTerm, formatComingDay, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { answerComingDays, describeHarmonyDays } from './coming-days';

const MAX_REASON_COUNT = 4;

const DAYS_TO_AVOID_PATTERN = matchWords(
  'when (shouldnt|not to|should (i|we) (not|avoid))',
  '(bad|worst|unlucky) (days?|dates?)|(days|dates) (to|should (i|we)) avoid',
);

/** Opens a sentence. */
function formatSearchPeriod({ facts, dates: { from, to } }: ChatInput): string {
  return `Between ${from === facts.day.date ? 'now' : formatDayAndMonth(from)} and ${formatDay(to)}`;
}

/** "day", or "Saturday" when the search is restricted to Saturdays. */
function formatSearchedDays({ weekdays }: DateFacts): string {
  const names = weekdays?.map((weekday) => WEEKDAY_NAMES[weekday]) ?? ['day'];
  return formatList(names, 'or');
}

function answerDateSearch(input: ChatInput, activity: DateActivity): Answer {
  const { dates, facts } = input;
  const search = dates.searches.find((candidate) => candidate.activity === activity);
  const activityName = ALMANAC_ACTIVITY_NAMES[activity];
  if (!search?.best) {
    return {
      text: `${formatSearchPeriod(input)}, no ${formatSearchedDays(dates)} passes every rule for ${activityName}. Name another month, and I will look there.`,
      reason:
        'Each of those days is a breaker, clashes with someone involved, or is one that the almanac advises against.',
    };
  }
  const { best, nextBest } = search;
  const savedDate = facts.savedDates.find((saved) => saved.activity === activity);
  const otherDays = nextBest.map((date) => formatComingDay(facts, date));
  const [runnersUp, remaining] = [otherDays.slice(0, 2), otherDays.slice(2)];
  return {
    opening: declineUnknownDay(input),
    text: joinSentences(
      savedDate && `You have already kept ${formatComingDay(facts, savedDate.date)}.`,
      `${formatSearchPeriod(input)}, the best ${formatSearchedDays(dates)} for ${activityName} is ${formatComingDay(facts, best.date)}.`,
      runnersUp.length > 0 && `Failing that, take ${formatList(runnersUp, 'or')}.`,
      dates.participantCount > 1
        ? 'I checked everyone in your household.'
        : 'I checked your chart alone; Find a date, in Tools, can add other people.',
    ),
    reason: joinSentences(
      `No traditional rule excludes ${formatDay(best.date)}.`,
      ...best.reasons.slice(0, MAX_REASON_COUNT),
    ),
    more: remaining.length > 0 ? [`You could also take ${formatList(remaining, 'or')}.`] : [],
  };
}

function describeAlmanacEntry(almanac: AlmanacDay, activity: AlmanacActivity): string {
  const name = ALMANAC_ACTIVITY_NAMES[activity];
  if (almanac.suits.includes(activity)) return `Its page of the almanac recommends ${name}.`;
  if (almanac.avoids.includes(activity)) return `Its page of the almanac advises against ${name}.`;
  return `Its page of the almanac does not mention ${name}.`;
}

function answerActivity(input: ChatInput, activity: DateActivity): Answer {
  const day = findAskedDay(input);
  const search = answerDateSearch(input, activity);
  if (!day) return DAYS_TO_AVOID_PATTERN.test(input.question) ? answerComingDays(input) : search;

  const verdict = input.dates.namedDay?.verdicts.find(
    (entry) => entry.activity === activity && entry.date === day.date,
  );
  if (!verdict) {
    return {
      text: `${describeAskedDay(input)} ${describeAlmanacEntry(day.almanac, activity)} More rules apply, and Find a date, in Tools, checks them all.`,
      reason: describeDayRating(day.dayRating).text,
      related: [search],
    };
  }
  return {
    text: joinSentences(
      `For ${ALMANAC_ACTIVITY_NAMES[activity]}, ${formatComingDay(input.facts, day.date)} is ${DATE_RATING_NAMES[verdict.rating].toLowerCase()}.`,
      verdict.reasons[0],
      verdict.rating === 'caution' &&
        'If it is already fixed, go ahead with an easy mind. If not, ask me “What else?”',
    ),
    reason: joinSentences(
      `This is what I find for ${formatDay(day.date)}.`,
      ...verdict.reasons.slice(0, MAX_REASON_COUNT),
    ),
    related: [search],
  };
}

function answerErrand(input: ChatInput, errand: AlmanacActivity): Answer {
  const { facts, dates } = input;
  const name = ALMANAC_ACTIVITY_NAMES[errand];
  const suitableDays = listAlmanacDays(dates.from, dates.to)
    .filter(({ suits }) => suits.includes(errand))
    .filter(({ date }) => rateDay(facts.chart.zodiac, date).rating !== 'caution')
    .slice(0, 3)
    .map(({ date }) => formatComingDay(facts, date));
  const listing =
    suitableDays.length > 0
      ? `The almanac recommends ${name} on ${formatList(suitableDays)}.`
      : `${formatSearchPeriod(input)}, the almanac has no special day for ${name} that suits you. ${describeHarmonyDays(input)}`;
  const day = findAskedDay(input);
  if (!day) return { text: listing, reason: explainTerm('almanac') };
  return {
    text: `${describeAskedDay(input)} ${describeAlmanacEntry(day.almanac, errand)}`,
    reason: describeDayRating(day.dayRating).text,
    more: [listing],
  };
}

function createDateTopic(pattern: RegExp, writeAnswer: Topic['writeAnswer']): Topic {
  return {
    subject: 'choosing a date',
    patterns: [pattern, TIMING_PATTERN],
    exclusion: matchWords(
      'colou?rs?|wear|will (i|we) (ever )?(get|be|marry)|(career|job) move|marriage luck',
    ),
    writeAnswer,
  };
}

export const ACTIVITY_DATE_TOPICS: Topic[] = [
  ...DATE_ACTIVITIES.map((activity) =>
    createDateTopic(ACTIVITY_PATTERNS[activity], (input) => answerActivity(input, activity)),
  ),
  ...ERRAND_PATTERNS.map(([errand, pattern]) =>
    createDateTopic(pattern, (input) => answerErrand(input, errand)),
  ),
];
