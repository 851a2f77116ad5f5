import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { getBaguaAdvice } from '@fsf/lore/bagua-advice';
import { ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import { SECTOR_LIFE_AREAS, type Element } from '@fsf/metaphysics';
import { describeAskedDay } from '../asked-period';
import { DAY_PATTERN, matchWords } from '../question/patterns';
import {
  adviseOnStar,
  describeMansion,
  explainTerm,
  formatMansionDirection,
  formatSectorAndRoom,
  joinSentences,
} from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { answerComingDays } from './coming-days';
import { describePeachBlossom, LIFE_CONCERNS, type LifeConcern } from './life-concerns';

const TRADES: Record<Element, string> = {
  wood: 'teaching, publishing, design and whatever grows',
  fire: 'performing, marketing, cooking and energy',
  earth: 'property, farming, insurance and looking after people',
  metal: 'engineering, finance, law and precise crafts',
  water: 'commerce, travel, research and communication',
};

const BEST_DAY_PATTERN = matchWords(
  '^when (should|to)|(good|best|right|lucky|which|what) (day|date|time)s? (to|for|should)',
);

/** A response to the kind of message: a prediction, a decision, good news or a hardship. */
const OPENINGS: [pattern: RegExp, opening: string][] = [
  [
    matchWords(
      'will (i|we|he|she|my)|am i (ever )?going to|does (he|she|my \\w+) (still )?(love|like|miss)',
    ),
    'No chart can tell you that, so here is what lies in your own hands.',
  ],
  [matchWords('^(should|shall) (i|we)'), 'Only you can decide that. Meanwhile, set the scene.'],
  [
    matchWords('(i|we|just) got (the job|promoted|engaged|married|a raise)|so happy|good news'),
    'That is good to hear.',
  ],
  [
    matchWords(
      'lost my|redundan\\w+|laid off|fired|sacked|broke|skint|struggl\\w+|bull(y|ies|ied|ying)',
      'hates?|scared|worried|stress\\w*|awful|miserable|lonely',
    ),
    'I am sorry. That is hard, so start small.',
  ],
];

function writeOpening(input: ChatInput): string | undefined {
  if (DAY_PATTERN.test(input.question) && input.dates.namedDay) return describeAskedDay(input);
  return OPENINGS.find(([pattern]) => pattern.test(input.question))?.[1];
}

function answerConcern(input: ChatInput, concern: LifeConcern): Answer {
  const { question, facts } = input;
  if (BEST_DAY_PATTERN.test(question)) return answerComingDays(input);

  const { sector, star, mansion } = concern;
  const { name, upkeep } = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];
  const areaAdvice = `The ${name.toLowerCase()} area of your home is ${formatSectorAndRoom(facts, sector)}. ${upkeep}`;
  const starAdvice = adviseOnStar(facts, star);
  const [first, second] = concern.leadsWithStar
    ? [starAdvice, areaAdvice]
    : [areaAdvice, starAdvice];
  const direction = formatMansionDirection(facts, mansion);
  const ownReason =
    concern.reason ?? `The direction is yours alone. ${describeMansion(facts, mansion)}`;
  const { cures, enhancers } = getBaguaAdvice(facts.chart, sector, facts.year.chineseYear);
  const remedies = [...enhancers, ...cures].filter(
    (remedy) => remedy !== upkeep && !starAdvice.includes(remedy),
  );
  return {
    text: joinSentences(writeOpening(input), first, concern.writeAdvice(direction, input)),
    reason: `The bagua gives the ${formatSector(sector)} of every home to ${name.toLowerCase()}, and the stars are the same for everyone. ${ownReason}`,
    more: [
      ...(concern.listMore?.(direction) ?? []),
      second,
      ...remedies.map((remedy) => `There is more to do in the ${formatSector(sector)}. ${remedy}`),
    ],
  };
}

function answerTrades({ facts: { chart, fourPillars } }: ChatInput): Answer {
  const [helpful, ...others] = fourPillars.helpfulElements;
  const element = helpful ?? chart.yearElement;
  return {
    text: `${helpful ? 'Your Four Pillars are helped by' : 'Your year element is'} ${ELEMENT_NAMES[element]}, whose trades are ${TRADES[element]}. Take it as a hint, and let what you enjoy decide.`,
    reason: explainTerm(helpful ? 'helpfulElements' : 'yearElement'),
    more: others.map(
      (other) => `${ELEMENT_NAMES[other]} helps you too. Its trades are ${TRADES[other]}.`,
    ),
  };
}

export const LIFE_TOPICS: Topic[] = [
  {
    subject: 'love',
    patterns: [matchWords('peach blossom')],
    writeAnswer: ({ facts }) => ({
      text: describePeachBlossom(facts.chart.zodiac),
      reason:
        'Each trine of animals has its peach blossom at one of the four main points of the compass.',
    }),
  },
  {
    subject: 'work',
    patterns: [
      matchWords(
        '(what|which|best|right|ideal) ((sort|kind|type|line)s? of )?(careers?|jobs?|work|professions?|industr\\w+|fields?)',
      ),
    ],
    exclusion: matchWords('area|corner|sector|direction'),
    writeAnswer: answerTrades,
  },
  ...LIFE_CONCERNS.map((concern): Topic => ({
    subject: concern.subject,
    patterns: [concern.pattern],
    writeAnswer: (input) => answerConcern(input, concern),
  })),
];
