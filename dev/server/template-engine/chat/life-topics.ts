import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { getBaguaAdvice } from '@fsf/lore/bagua-advice';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { rateStar, SECTOR_LIFE_AREAS } from '@fsf/metaphysics';
import { answerComingDays, describeAskedDay } from './day-topics';
import { LIFE_CONCERNS, type LifeConcern } from './life-concerns';
import {
  describeMansion,
  describeStarPosition,
  formatMansionDirection,
  formatSectorAndRoom,
  getStarAdvice,
  joinSentences,
} from './sentences';
import { matchWords, type Answer, type ChatInput, type Topic } from './topic';

const BEST_DAY_PATTERN = matchWords(
  '^when (should|to)|(good|best|right|lucky|which|what) (day|date|time)s? (to|for|should)',
);

/** A question about a day gets that day's rating first, and a prediction is declined. */
function writeOpening(input: ChatInput): string | undefined {
  if (input.dates.namedDay && /day|tomorrow|\d/.test(input.question))
    return describeAskedDay(input);
  return matchWords(
    'will (i|we|he|she|my)|am i (ever )?going to|does (he|she|my \\w+) (still )?(love|like|miss)',
  ).test(input.question)
    ? 'No chart can tell you that, so here is what lies in your own hands.'
    : undefined;
}

function answerConcern(input: ChatInput, concern: LifeConcern): Answer {
  const { facts } = input;
  const { sector, star, mansion } = concern;
  const { name, upkeep } = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];
  const { cures, enhancers } = getBaguaAdvice(facts.chart, sector, facts.year.chineseYear);
  const area = `The ${name.toLowerCase()} area of your home is ${formatSectorAndRoom(facts, sector)}. ${upkeep}`;
  const starAdvice = `${describeStarPosition(facts, star)} ${getStarAdvice(star)}`;
  // A troublesome star is the likelier cause of a complaint, so it comes before the area.
  const [first, second] = rateStar(star) === 'good' ? [area, starAdvice] : [starAdvice, area];
  const direction = formatMansionDirection(facts, mansion);
  const ownReason =
    concern.reason ?? `The direction is yours alone. ${describeMansion(facts, mansion)}`;
  const remedies = [...enhancers, ...cures].filter(
    (remedy) => remedy !== upkeep && remedy !== getStarAdvice(star),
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

export const LIFE_TOPICS: Topic[] = [
  ...LIFE_CONCERNS.map((concern): Topic => ({
    subject: concern.subject,
    patterns: [matchWords(concern.words)],
    writeAnswer: (input) =>
      (BEST_DAY_PATTERN.test(input.question) ? answerComingDays(input) : undefined) ??
      answerConcern(input, concern),
  })),
  {
    subject: 'finding calm',
    patterns: [
      matchWords(
        'stress\\w*|anxious|calm\\w*|relax\\w*|peace\\w*|meditat\\w+|yoga|overwhelm\\w*|tired|exhausted|drained|stuck|restless|sad|unwind|burn(t|ed)? ?out|frazzled|switch off',
      ),
    ],
    writeAnswer: ({ facts }) => ({
      text: `Begin with something small. Sit facing ${formatMansionDirection(facts, 'fuWei')}, your direction of calm, with a wall at your back and nothing in your hands, for five minutes. If a heaviness stays for weeks, tell someone you trust.`,
      reason: describeMansion(facts, 'fuWei'),
      more: [
        ELEMENT_LORE[facts.elementBalance.weakest].habit,
        `${describeStarPosition(facts, 2)} ${STAR_LORE[2].enhancer}`,
      ],
    }),
  },
];
