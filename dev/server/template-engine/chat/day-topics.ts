import { ALMANAC_ACTIVITY_NAMES, formatAvoids, formatSuits, OFFICER_LORE } from '@fsf/lore/almanac';
import { formatFullDay, formatLunarDate, formatWeekdayAndDay } from '@fsf/lore/dates';
import {
  DAY_RATING_PHRASES,
  describeDayRating,
  explainGoodHours,
  formatGoodHours,
} from '@fsf/lore/day-reasons';
import { GLOSSARY } from '@fsf/lore/glossary';
import { findMentionedDays } from '@fsf/lore/mentions';
import { addArticle, ANIMAL_NAMES, formatList, formatPillar } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import {
  addDays,
  createRange,
  getDayFacts,
  listAlmanacDays,
  rateDay,
  type AlmanacActivity,
  type DayFacts,
} from '@fsf/metaphysics';
import {
  AVOIDANCE_PATTERN,
  matchWords,
  TIMING_PATTERN,
  type Answer,
  type ChatInput,
  type Topic,
} from './topic';

/** Everyday almanac entries that Find a date does not search for. */
const ERRANDS: { entry: AlmanacActivity; pattern: RegExp }[] = [
  { entry: 'haircut', pattern: matchWords('hair ?(cut)?|barber|hairdresser') },
  { entry: 'betrothal', pattern: matchWords('propos(e|ing)|engaged|engagement') },
  { entry: 'job', pattern: matchWords('(start|begin)\\w* .*job') },
  { entry: 'property', pattern: matchWords('buy\\w* .*(house|flat|home|apartment|property)') },
];

/**
 * A day that the server has not parsed: a misspelled "tomorrow" or, for a bare "What time?", the
 * first date in the last reply.
 */
function findDiscussedDay({ question, history, facts }: ChatInput): DayFacts | undefined {
  if (matchWords('tomorrows?').test(question))
    return getDayFacts(facts.chart, addDays(facts.day.date, 1));
  if (!/^(and )?(at )?(what|which) (time|hours?)$|\bthat day\b/.test(question)) return undefined;
  const [date] = findMentionedDays(history.at(-1)?.text ?? '', facts.day.date);
  return date ? getDayFacts(facts.chart, date) : undefined;
}

export function getAskedDay(input: ChatInput): { day: DayFacts; dayName: string } {
  const { dates, facts } = input;
  const day = dates.namedDay?.facts ?? findDiscussedDay(input) ?? facts.day;
  return { day, dayName: day.date === facts.day.date ? 'Today' : formatFullDay(day.date) };
}

export function describeAskedDay(input: ChatInput): string {
  const { day, dayName } = getAskedDay(input);
  return `${dayName} is ${addArticle(formatPillar(day.almanac.pillar))} day, ${DAY_RATING_PHRASES[day.dayRating.rating]}.`;
}

function describeHours({ goodHours }: DayFacts): string {
  return goodHours.length > 0
    ? `Your good hours are ${formatGoodHours(goodHours)}.`
    : 'No daytime hour stands out for you.';
}

function answerDay(input: ChatInput): Answer {
  const { day } = getAskedDay(input);
  const { almanac, dayRating } = day;
  const officer = OFFICER_LORE[almanac.officer];
  return {
    text: `${describeAskedDay(input)} The almanac marks it ${officer.name}. ${officer.meaning}`,
    reason: describeDayRating(dayRating).text,
    more: [
      describeHours(day),
      `The almanac’s own page reads like this. Suits: ${formatSuits(almanac).toLowerCase()}. Avoid: ${formatAvoids(almanac).toLowerCase()}.`,
    ],
  };
}

export function answerComingDays({ question, facts, dates }: ChatInput): Answer | undefined {
  if (dates.namedDay) return undefined;
  const { zodiac } = facts.chart;
  const rating =
    AVOIDANCE_PATTERN.test(question) || question.includes('clash') ? 'caution' : 'good';
  const days = createRange(0, 35)
    .map((offset) => addDays(dates.from, offset))
    .filter((date) => rateDay(zodiac, date).rating === rating)
    .map((date) => (date === facts.day.date ? 'today' : formatWeekdayAndDay(date)));
  const firstDays = formatList(days.slice(0, 3));
  return rating === 'good'
    ? {
        text: `The next days in harmony with your ${ANIMAL_NAMES[zodiac]} year are ${firstDays}. For a wedding, a move or a contract, tell me which, since more rules apply.`,
        reason: GLOSSARY.dayRating.text,
        more: [`After those come ${formatList(days.slice(3, 6))}.`],
      }
    : {
        text: `Go gently on ${firstDays}. Those days clash with your ${ANIMAL_NAMES[zodiac]} year, which only means keeping big beginnings for another time.`,
        reason: GLOSSARY.clash.text,
      };
}

function answerErrand(input: ChatInput, entry: AlmanacActivity): Answer {
  const { facts, dates } = input;
  const name = ALMANAC_ACTIVITY_NAMES[entry];
  const suitableDays = listAlmanacDays(dates.from, dates.to)
    .filter(
      ({ date, suits }) =>
        suits.includes(entry) && rateDay(facts.chart.zodiac, date).rating !== 'caution',
    )
    .slice(0, 3)
    .map(({ date }) => formatFullDay(date));
  const listing =
    suitableDays.length > 0
      ? `The almanac recommends ${name} on ${formatList(suitableDays)}.`
      : `The almanac names no day for ${name} in that period, so any of your good days will do.`;
  if (!dates.namedDay) return { text: listing, reason: GLOSSARY.almanac.text };

  const { day } = getAskedDay(input);
  const listedVerdict = day.almanac.suits.includes(entry) ? 'recommends' : 'says nothing about';
  const verdict = day.almanac.avoids.includes(entry) ? 'advises against' : listedVerdict;
  return {
    text: `${describeAskedDay(input)} Its page of the almanac ${verdict} ${name}.`,
    reason: describeDayRating(day.dayRating).text,
    more: [listing],
  };
}

export const TIMING_TOPICS: Topic[] = [
  ...ERRANDS.map(({ entry, pattern }): Topic => ({
    subject: 'choosing a date',
    patterns: [pattern, TIMING_PATTERN],
    writeAnswer: (input) => answerErrand(input, entry),
  })),
  {
    subject: 'good hours',
    patterns: [
      matchWords(
        '(?<!(for|long) )hours?|what time|time of (the )?day|(best|good|lucky|luckiest) times? (today|tomorrow)|morning or',
      ),
    ],
    writeAnswer(input) {
      const { day, dayName } = getAskedDay(input);
      return {
        text: `${dayName} is ${addArticle(formatPillar(day.almanac.pillar))} day. ${describeHours(day)}`,
        reason: explainGoodHours(day.goodHours).summary,
      };
    },
  },
  {
    subject: 'lucky numbers',
    patterns: [matchWords('(?<!(kua|gua|house|star|phone) )numbers?|digits?|lottery|lotto')],
    writeAnswer: ({ facts }) => ({
      text: `Your numbers today are ${formatList(facts.luckyNumbers.map(String))}. Use them to pick a seat or a locker. They change no odds.`,
      reason: GLOSSARY.luckyNumbers.text,
    }),
  },
];

export const DAY_TOPICS: Topic[] = [
  {
    subject: 'the Chinese calendar',
    patterns: [matchWords('lunar|moon|solar term|chinese (calendar|date)')],
    writeAnswer(input) {
      const { day, dayName } = getAskedDay(input);
      return {
        text: `${dayName} is ${formatLunarDate(day.almanac.lunar).toLowerCase()} of the lunar calendar, in the solar term ${SOLAR_TERM_LORE[day.almanac.term].name}.`,
        reason: GLOSSARY.lunarDate.text,
      };
    },
  },
  {
    subject: 'the days ahead',
    patterns: [
      matchWords(
        'days|dates?|(next|which|what|best|luckiest|worst) (\\w+ )?day|week|weekend|when (should|to)|(good|best|right) time to',
      ),
    ],
    writeAnswer: answerComingDays,
  },
  {
    subject: 'your day',
    patterns: [
      matchWords(
        'todays?|tomorrows?|tonight|\\w*day|morning|forecast|fortune|outlook|head(ing)? out|in store|daily|afternoon|this evening|right now|almanac|reading|\\d+(st|nd|rd|th)? (of )?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\\w*',
      ),
    ],
    writeAnswer: answerDay,
  },
];
