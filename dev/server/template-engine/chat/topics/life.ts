import type { YearFacts } from '@fsf/contract/seeker-facts';
import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { getBaguaAdvice } from '@fsf/lore/bagua-advice';
import { formatPillar, formatSector, SECTOR_NAMES } from '@fsf/lore/names';
import { getSectorRemedies, getYearPillar, rateStar, SECTOR_LIFE_AREAS } from '@fsf/metaphysics';
import { describeAskedDay, withAskedYear } from '../asked-period';
import { ASPECT_PATTERNS, findSpecialCase, selectAspect, type SpecialCase } from '../aspects';
import { findNamedDirections } from '../question/named-values';
import { AREA_PATTERN, DAY_PATTERN, matchWords } from '../question/patterns';
import {
  adviseOnStar,
  describeMansion,
  explainTerm,
  formatMansionDirection,
  formatSectorAndRoom,
  joinSentences,
  wasSaid,
} from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { answerComingDays, describeHarmonyDays } from './coming-days';
import { formatRank } from './headings';
import { describePeachBlossom } from './life-aspects';
import { LIFE_CONCERNS, type LifeConcern } from './life-concerns';
import { formatAnimalRelation } from './year';

const BEST_DAY_PATTERN = matchWords(
  '^whens? (should|to|is|would|can|a|the)|^(?!is ).*(good|best|right|lucky|which|what) (day|date|time)s?',
);

/** A response to the kind of message: a prediction, a decision, good news or a hardship. */
const OPENINGS: SpecialCase[] = [
  [
    matchWords('(corner|area|sector) (of|in) .*room'),
    'A room has the same areas as the whole home.',
  ],
  [
    matchWords(
      'will (i|we|he|she|my)|am i (ever )?going to|does (he|she|my \\w+) (still )?(love|like|miss)',
    ),
    'No chart can tell you that, so here is what lies in your own hands.',
  ],
  [
    matchWords('^(should|shall) (i|we)|or (stay|leave|quit)'),
    'Only you can decide that. Meanwhile, set the scene.',
  ],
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
  if (matchWords('(this|next|good|lucky) (week|month)').test(input.request))
    return describeHarmonyDays(input);
  const [direction] = AREA_PATTERN.test(input.question) ? [] : findNamedDirections(input.question);
  if (direction) return `${SECTOR_NAMES[direction]} is ${formatRank(input, direction)}.`;
  return findSpecialCase(input.request, OPENINGS) ?? findSpecialCase(input.question, OPENINGS);
}

function getAreaLore({ sector }: LifeConcern) {
  return LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];
}

function getAreaName(concern: LifeConcern): string {
  return getAreaLore(concern).name.toLowerCase();
}

function describeArea({ facts }: ChatInput, concern: LifeConcern): string {
  return `The ${getAreaName(concern)} area of your home is ${formatSectorAndRoom(facts, concern.sector)}.`;
}

function answerInGeneral(
  input: ChatInput,
  concern: LifeConcern,
  lead: LifeConcern['lead'] | 'area' = 'area',
): Answer {
  const { facts } = input;
  const { sector, star, mansion } = concern;
  const ownReason =
    concern.reason ?? `The direction is yours alone. ${describeMansion(facts, mansion)}`;
  const area = `${describeArea(input, concern)} ${getAreaLore(concern).upkeep}`;
  const advice = concern.writeAdvice(formatMansionDirection(facts, mansion), input);
  const texts = {
    area: `${area} ${advice}`,
    advice: `${advice} ${area}`,
    star: `${adviseOnStar(facts, star)} ${advice}`,
  };
  return {
    text: texts[lead],
    reason: `The bagua gives the ${formatSector(sector)} of every home to ${getAreaName(concern)}, and the stars are the same for everyone. ${ownReason}`,
  };
}

function answerHeading({ facts }: ChatInput, { subject, mansion }: LifeConcern): Answer {
  return {
    text: `For ${subject}, your own direction is ${formatMansionDirection(facts, mansion)}. Face it wherever you sit longest.`,
    reason: describeMansion(facts, mansion),
  };
}

function answerContents({ facts }: ChatInput, concern: LifeConcern): Answer {
  const { chart, year } = facts;
  const { sector } = concern;
  const { objects } = getAreaLore(concern);
  const remedy = getSectorRemedies(chart, sector, year.chineseYear).enhancers.find(
    (enhancer) => 'element' in enhancer,
  );
  const { explanation } = getBaguaAdvice(chart, sector, year.chineseYear);
  return {
    text: remedy
      ? `One thing is enough in your ${getAreaName(concern)} area: ${objects[remedy.element]}.`
      : `Add nothing to your ${getAreaName(concern)} area for now, since it would strengthen an unwelcome star.`,
    reason: `${explanation.summary} What you add should suit that element, and the year’s star.`,
    more: [
      `Tend the star in your ${getAreaName(concern)} area, too. ${adviseOnStar(facts, year.stars[sector])}`,
    ],
  };
}

function answerOutlook({ facts }: ChatInput, concern: LifeConcern, year: YearFacts): Answer {
  const pillar = getYearPillar(year.chineseYear);
  const starAdvice = adviseOnStar(facts, concern.star, year);
  // The year's animal says what to begin, which is no answer to a trouble such as quarrels.
  if (rateStar(concern.star) !== 'good')
    return { text: starAdvice, reason: explainTerm('annualStar') };
  return {
    text: `For ${concern.subject}, the ${formatPillar(pillar)} year ${formatAnimalRelation(facts, pillar.branch)}. ${starAdvice}`,
    reason: `I compare the year’s animal with yours, then find star ${concern.star}, which tradition links with ${concern.subject}.`,
  };
}

function answerConcern(input: ChatInput, concern: LifeConcern, year: YearFacts): Answer {
  if (BEST_DAY_PATTERN.test(input.request)) return answerComingDays(input);

  const generalAnswer = {
    ...answerInGeneral(input, concern, concern.lead),
    isOpenEnded: concern.lead !== 'star',
  };
  const outlook = answerOutlook(input, concern, year);
  const answer = selectAspect(input, generalAnswer, [
    [matchWords('stars?|(good|right) (time|year|moment)'), outlook],
    [
      matchWords('wheres|where is|(which|what) (part|corner|area|sector|side|room)'),
      answerInGeneral(input, concern),
    ],
    [ASPECT_PATTERNS.heading, answerHeading(input, concern)],
    [ASPECT_PATTERNS.contents, answerContents(input, concern)],
    ...(concern.listAspects?.(input) ?? []),
    [ASPECT_PATTERNS.outlook, outlook],
    [AREA_PATTERN, answerInGeneral(input, concern)],
  ]);
  // Whatever was asked, the first reply on a subject says where its area is.
  const area = describeArea(input, concern);
  const needsArea =
    concern.lead !== 'star' && !answer.text.includes(area) && !wasSaid(area, input.history);
  return {
    ...answer,
    opening: writeOpening(input),
    text: joinSentences(answer.text, needsArea && area),
  };
}

export const LIFE_TOPICS: Topic[] = [
  {
    subject: 'love',
    patterns: [matchWords('peach blossom')],
    writeAnswer: ({ facts }) => ({
      text: `The peach blossom is the point of the compass that tradition links with your charm. ${describePeachBlossom(facts.chart.zodiac)}`,
      reason:
        'Each trine of animals has its peach blossom at one of the four main points of the compass.',
    }),
  },
  ...LIFE_CONCERNS.map((concern): Topic => ({
    subject: concern.subject,
    patterns: [concern.pattern],
    writeAnswer: withAskedYear((input, year) => answerConcern(input, concern, year)),
  })),
];
