import type { DateFacts } from '@fsf/contract/chat';
import { ALMANAC_ACTIVITY_NAMES } from '@fsf/lore/almanac';
import { DATE_RATING_NAMES } from '@fsf/lore/date-search';
import { formatDay, formatFullDay, formatMonth } from '@fsf/lore/dates';
import { formatList } from '@fsf/lore/names';
import { DATE_ACTIVITIES, type DateActivity } from '@fsf/metaphysics';
import { answerComingDays } from './day-topics';
import { parseQuestion } from './question';
import { joinSentences } from './sentences';
import { matchWords, TIMING_PATTERN, type Answer, type ChatInput, type Topic } from './topic';

const ACTIVITY_PATTERNS: Record<DateActivity, RegExp> = {
  wedding: matchWords(
    'wedding|wed|marry|married|marriage|(tie|tying) the knot|big day|nuptials|vows|say i do|elope|ceremony|hitched|down the aisle|civil partnership|registry office',
  ),
  moving: matchWords(
    '(move|moving)(?! (my|the|our) (bed|desk|sofa|furniture))|relocat\\w+|house ?warming|removals?|movers|(get|collect|pick up) the keys|u ?haul|settle in(to)?|shift\\w* (to|into|house|home)|new (home|house|flat|place|apartment|address)',
  ),
  opening: matchWords(
    'launch\\w*|opening|go live|ribbon|(business|shop|store|cafe|restaurant|salon) (to )?open|open (our|the|my) doors|start trading|(open|start)\\w* .*(business|shop|store|cafe|café|restaurant|company|salon|studio|bakery)',
  ),
  signing: matchWords(
    'signing|(to|i|we) sign|contracts?|lease|agreement|deal|paperwork|papers|documents|signature|clos(e|ing) on|escrow|pen to paper|dotted line|tenancy',
  ),
  travel: matchWords(
    'travel\\w*|trips?|journey|fly\\w*|flights?|overseas|depart\\w*|getaway|cruise|go away|holiday|vacation|abroad|set off|honeymoon|hit the road|plane|airfare|backpacking',
  ),
  renovation: matchWords(
    'renovat\\w+|remodel\\w*|refurb\\w*|build(ers?|ing work)|construction|break ground|knock\\w*|extension|diy|contractors?|demoli\\w+|(loft|attic|garage|basement) conversion|(rip|tear)\\w* (out|down)|new roof|refit\\w*|redo\\w*',
  ),
  clearing: matchWords('declutter\\w*|clear\\w* ?out|clean\\w*|throw\\w* (out|away)'),
};

const DAYS_TO_AVOID_PATTERN = matchWords(
  'when (shouldnt|not to|should (i|we) (not|avoid))|(bad|worst|unlucky) (days?|dates?)|(days|dates) (to|should (i|we)) avoid',
);

function findActivity(question: string): DateActivity | undefined {
  return DATE_ACTIVITIES.find((activity) => ACTIVITY_PATTERNS[activity].test(question));
}

function describeParticipants({ participantCount }: DateFacts): string {
  return participantCount > 1
    ? 'I checked everyone in your household.'
    : 'I checked your chart alone; Find a date, in Tools, can add other people.';
}

function answerDateSearch({ dates, facts }: ChatInput, activity: DateActivity): Answer {
  const { best, nextBest = [] } =
    dates.searches.find((search) => search.activity === activity) ?? {};
  const activityName = ALMANAC_ACTIVITY_NAMES[activity];
  if (!best) {
    return {
      text: `No day from ${formatDay(dates.from)} to ${formatDay(dates.to)} passes every rule for ${activityName}. Name another month, and I will look there.`,
      reason:
        'Each of those days is a breaker, clashes with someone involved, or is one that the almanac advises against.',
    };
  }
  const keptDate = facts.savedDates.find((kept) => kept.activity === activity);
  const isOneMonth = formatMonth(dates.from) === formatMonth(dates.to);
  const runnersUp = nextBest.slice(0, 2).map(formatFullDay);
  const remaining = nextBest.slice(2).map(formatFullDay);
  return {
    text: joinSentences(
      keptDate && `You have already kept ${formatFullDay(keptDate.date)}.`,
      `${isOneMonth ? 'In' : 'Looking as far as'} ${formatMonth(dates.to)}, the best day for ${activityName} is ${formatFullDay(best.date)}.`,
      runnersUp.length > 0 && `Failing that, take ${formatList(runnersUp, 'or')}.`,
      describeParticipants(dates),
    ),
    reason: joinSentences(
      `No traditional rule excludes ${formatDay(best.date)}.`,
      ...best.reasons.slice(0, 4),
    ),
    more: remaining.length > 0 ? [`You could also take ${formatList(remaining, 'or')}.`] : [],
  };
}

function answerActivity(input: ChatInput, activity: DateActivity): Answer {
  const search = answerDateSearch(input, activity);
  const verdict = input.dates.namedDay?.verdicts.find((entry) => entry.activity === activity);
  if (!verdict) return search;
  const ratingName = DATE_RATING_NAMES[verdict.rating].toLowerCase();
  return {
    text: joinSentences(
      `For ${ALMANAC_ACTIVITY_NAMES[activity]}, ${formatFullDay(verdict.date)} is ${ratingName}.`,
      verdict.reasons[0],
      verdict.rating === 'caution' &&
        'If it is already fixed, go ahead and enjoy it. If not, ask me what else there is.',
    ),
    reason: joinSentences(
      `This is what I find for ${formatDay(verdict.date)}.`,
      ...verdict.reasons.slice(0, 4),
    ),
    more: [search.text, ...(search.more ?? [])],
  };
}

export const DATE_TOPICS: Topic[] = [
  {
    subject: 'choosing a date',
    patterns: [
      TIMING_PATTERN,
      /^(?!.*\b(colou?rs?|wear)\b)/,
      new RegExp(
        Object.values(ACTIVITY_PATTERNS)
          .map(({ source }) => source)
          .join('|'),
      ),
    ],
    writeAnswer(input) {
      const activity = findActivity(input.question);
      if (DAYS_TO_AVOID_PATTERN.test(input.question) && !input.dates.namedDay)
        return answerComingDays(input);
      return activity && answerActivity(input, activity);
    },
  },
  {
    // "What about March?" keeps the activity of a recent question.
    patterns: [/^(and|or|what about|how about|anything|any|in|on)\b/, TIMING_PATTERN],
    writeAnswer(input) {
      const recentQuestions = input.history
        .filter(({ role }) => role === 'user')
        .slice(-3)
        .reverse();
      const activity = recentQuestions
        .map(({ text }) => findActivity(parseQuestion(text)))
        .find(Boolean);
      return activity && answerActivity(input, activity);
    },
  },
];
