import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { getBaguaAdvice } from '@fsf/lore/bagua-advice';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import {
  rateStar,
  SECTOR_LIFE_AREAS,
  type Mansion,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { describeAskedDay } from './day-topics';
import {
  describeMansion,
  describeStarPosition,
  formatMansionDirection,
  formatSectorAndRoom,
  getStarAdvice,
  joinSentences,
} from './sentences';
import { matchWords, type Answer, type ChatInput, type Topic } from './topic';

/** A part of life, with the bagua sector, the annual star and the direction that govern it. */
interface LifeConcern {
  subject: string;
  words: string;
  sector: Sector;
  star: Star;
  mansion: Mansion;
  writeAdvice: (direction: string) => string;
}

const LIFE_CONCERNS: LifeConcern[] = [
  {
    subject: 'quarrels',
    words:
      'argu\\w+|fight\\w*|quarrel\\w*|bicker\\w*|conflicts?|tension|rows|rowing|bull(y|ies|ied|ying)|gossip\\w*|office politics|(boss|colleague|neighbou?r)s? (is|are) (a |so )?(nightmare|awful|horrible|difficult|toxic)',
    sector: 'E',
    star: 3,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `For the talk that needs patience, sit side by side and face ${direction}.`,
  },
  {
    subject: 'money',
    words:
      'money|wealth\\w*|rich\\w*|financ\\w+|income|cash|prosper\\w*|abundan\\w+|earn\\w*|broke(?! up)|bills|save|saving|profits?|sales|afford|skint|poor|budget|bank|wallet|purse|spending|expenses|rent|payday|windfall|ends meet|end of the month|overdraft|well off|revenue|funds|millionaire|customers',
    sector: 'SE',
    star: 8,
    mansion: 'shengQi',
    writeAdvice: (direction) =>
      `When you talk about money, face ${direction}, your best direction.`,
  },
  {
    subject: 'love',
    words:
      'love|romanc?\\w*|relationships?|partner|(boy|girl)friend|husband|wife|spouse|marri\\w+|marry|dating|single|soul ?mate|crush|my ex|meet (someone|somebody|the one)|lonely|(he|she) (like|fanc|want|miss)\\w* me|fianc\\w+|lover|break ?up|broke up|heart\\w*(?! line)|spark|passion|intimacy|find (someone|somebody|a man|a woman|the one)|(someone|somebody) special|mr right|other half|couple',
    sector: 'SW',
    star: 4,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `When you are with someone who matters, face ${direction}, your direction of lasting bonds.`,
  },
  {
    subject: 'study',
    words:
      'study\\w*|studies|exams?|revis\\w+|school|universit\\w+|college|learn\\w*|focus\\w*(?! on today)|concentrat\\w+|homework|thesis|grades',
    sector: 'NE',
    star: 4,
    mansion: 'fuWei',
    writeAdvice: (direction) =>
      `When you need to concentrate, face ${direction}, your direction of calm.`,
  },
  {
    subject: 'work',
    words:
      'work\\w*|career|jobs?|promot\\w+|boss|manager|interview\\w*|business|colleagues?|co ?workers?|profession\\w*|raise|pay rise|salary|clients?|meetings?|presentation|negotiat\\w+|succe\\w+|redundan\\w+|laid off|fired|sacked|\\w*employ\\w+|hired?|resign\\w*|quit|cv|resume|company|ladder|get ahead|vocation',
    sector: 'N',
    star: 1,
    mansion: 'shengQi',
    writeAdvice: (direction) =>
      `In a meeting that matters, take the chair that faces ${direction}, your best direction.`,
  },
  {
    subject: 'children and creativity',
    words: 'child\\w*|kids?|baby|son|daughter|creativ\\w+|inspiration',
    sector: 'W',
    star: 9,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `When you play or make things together, face ${direction}, your direction of lasting bonds.`,
  },
  {
    subject: 'family',
    words: 'family|parents?|mother|father|mum|mom|dad|sister|brother|in laws?|relatives',
    sector: 'E',
    star: 9,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `At the family table, face ${direction}, your direction of lasting bonds.`,
  },
  {
    subject: 'your reputation',
    words: 'fame|famous|reputation|recogni\\w+|noticed',
    sector: 'S',
    star: 9,
    mansion: 'shengQi',
    writeAdvice: (direction) =>
      `When you present your work, face ${direction}, your best direction.`,
  },
  {
    subject: 'friends and mentors',
    words: 'friends?\\w*|mentors?|helpful people|network\\w*|travel\\w*',
    sector: 'NW',
    star: 6,
    mansion: 'tianYi',
    writeAdvice: (direction) =>
      `When you ask a favour, face ${direction}, your direction of timely help.`,
  },
];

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
  const remedies = [...enhancers, ...cures].filter(
    (remedy) => remedy !== upkeep && remedy !== getStarAdvice(star),
  );
  return {
    text: joinSentences(
      writeOpening(input),
      first,
      concern.writeAdvice(formatMansionDirection(facts, mansion)),
    ),
    reason: `The bagua gives the ${formatSector(sector)} of every home to ${name.toLowerCase()}, and the stars are the same for everyone. The direction is yours alone. ${describeMansion(facts, mansion)}`,
    more: [
      second,
      ...remedies.map((remedy) => `There is more to do in the ${formatSector(sector)}. ${remedy}`),
    ],
  };
}

export const LIFE_TOPICS: Topic[] = [
  ...LIFE_CONCERNS.map((concern): Topic => ({
    subject: concern.subject,
    patterns: [matchWords(concern.words)],
    writeAnswer: (input) => answerConcern(input, concern),
  })),
  {
    subject: 'finding calm',
    patterns: [
      matchWords(
        'stress\\w*|anxious|calm\\w*|relax\\w*|peace\\w*|meditat\\w+|yoga|overwhelm\\w*|tired|exhausted|drained|stuck|restless|sad|unwind',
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
