import { formatAvoids, formatSuits, OFFICER_LORE } from '@fsf/lore/almanac';
import { formatDay, formatLunarDate } from '@fsf/lore/dates';
import { describeDayRating, explainGoodHours, formatGoodHours } from '@fsf/lore/day-reasons';
import { ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import type { DayFacts } from '@fsf/metaphysics';
import { declineUnknownDay, describeAskedDay, formatAskedDay, getAskedDay } from '../asked-period';
import { ASPECT_PATTERNS, findSpecialCase } from '../aspects';
import { DAY_PATTERN, matchAny, matchWords } from '../question/patterns';
import { explainTerm, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

function describeHours(input: ChatInput): string {
  const { date, goodHours } = getAskedDay(input);
  const dayName = date === input.facts.day.date ? 'Today' : `On ${formatAskedDay(input)}`;
  return goodHours.length > 0
    ? `${dayName}, your good hours are ${formatGoodHours(goodHours)}.`
    : `${dayName}, no daytime hour stands out for you.`;
}

/** An officer may invite a beginning, which a clash day advises against. */
function describeOutlook({ almanac, dayRating }: DayFacts): string {
  if (dayRating.rating === 'caution') return describeDayRating(dayRating).text;
  const { name, meaning } = OFFICER_LORE[almanac.officer];
  return `The almanac marks it ${name}. ${meaning}`;
}

export function answerDay(input: ChatInput): Answer {
  const day = getAskedDay(input);
  const outlook = describeOutlook(day);
  const avoids = `For everyone alike, the almanac advises against ${formatAvoids(day.almanac).toLowerCase()}.`;
  const suits = `For everyone alike, the almanac recommends ${formatSuits(day.almanac).toLowerCase()}.`;
  const detail = findSpecialCase(input.request, [
    [ASPECT_PATTERNS.avoidance, avoids],
    [matchWords('^what.* (good|best|suitable) for'), `${outlook} ${suits}`],
  ]);
  return {
    opening: declineUnknownDay(input),
    text: `${describeAskedDay(input)} ${detail ?? outlook}`,
    reason: `Like every year, ${formatDay(day.date)} has an animal. ${describeDayRating(day.dayRating).text}`,
    more: [describeHours(input), suits, avoids, outlook],
  };
}

/** The facts hold lucky numbers and items for today only. */
function declineOtherDay(input: ChatInput): string | undefined {
  return getAskedDay(input).date === input.facts.day.date
    ? undefined
    : 'They change at midnight, and I can see only today’s.';
}

export const DAY_DETAIL_TOPICS: Topic[] = [
  {
    subject: 'good hours',
    patterns: [
      matchWords(
        '(?<!(for|long) )hours?|what time|time of (the )?day|morning or',
        '(best|good|lucky|luckiest) times? (today|tomorrow)',
      ),
    ],
    writeAnswer(input) {
      const day = getAskedDay(input);
      return {
        text: `${describeHours(input)} ${describeAskedDay(input)}`,
        reason: explainGoodHours(day.goodHours).summary,
      };
    },
  },
  {
    subject: 'lucky numbers',
    patterns: [matchWords('(?<!(kua|gua|house|star|phone) )numbers?|digits?|lottery|lotto')],
    writeAnswer: (input) => ({
      text: joinSentences(
        declineOtherDay(input),
        `Your numbers today are ${formatList(input.facts.luckyNumbers.map(String))}.`,
        matchWords('lottery|lotto').test(input.question)
          ? 'Lucky, in Tools, draws a full line for fun. No line has better odds than another.'
          : 'Use them to pick a seat or a locker. They change no odds.',
      ),
      reason:
        'They are drawn from your birth date and today’s date, so they are yours until midnight.',
    }),
  },
  {
    subject: 'lucky items',
    patterns: [
      matchWords(
        'lucky? (items?|objects?|things?)|charms?|talismans?|amulets?|carry|in my (pocket|bag)',
      ),
    ],
    writeAnswer(input) {
      const { luckyItems, day, elementBalance } = input.facts;
      return {
        text: joinSentences(
          declineOtherDay(input),
          `Your lucky items today are these: ${formatList(luckyItems).toLowerCase()}. Use what you already have.`,
        ),
        reason: `The first two belong to ${ELEMENT_NAMES[day.aura.element]}, the element of your aura today. The third is ${ELEMENT_NAMES[elementBalance.weakest]}, your weakest.`,
      };
    },
  },
  {
    subject: 'the Chinese calendar',
    patterns: [matchWords('lunar(?! new)|moon|solar term|chinese (calendar|date)')],
    writeAnswer(input) {
      const { lunar, term } = getAskedDay(input).almanac;
      return {
        text: `${formatAskedDay(input)} is ${formatLunarDate(lunar).toLowerCase()} of the lunar calendar, in the solar term ${SOLAR_TERM_LORE[term].name}.`,
        reason: explainTerm('lunarDate'),
      };
    },
  },
];

export const DAY_TOPIC: Topic = {
  subject: 'your day',
  patterns: [
    matchAny(
      DAY_PATTERN,
      matchWords(
        'day|daily|this (morning|afternoon|evening)|right now|head(ing)? out',
        'forecast|fortune|outlook|in store|almanac|reading',
      ),
    ),
  ],
  exclusion: matchWords('years?|(for|in) 20\\d\\d|room|corner|sector'),
  writeAnswer: answerDay,
};
