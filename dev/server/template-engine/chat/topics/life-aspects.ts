import { ANIMAL_NAMES, ELEMENT_NAMES, formatSector, formatStem } from '@fsf/lore/names';
import {
  BRANCHES,
  getBranchMountain,
  getCyclicItem,
  getRelatedElement,
  getStemElement,
  type Branch,
  type Element,
} from '@fsf/metaphysics';
import { ASPECT_PATTERNS, type Aspect } from '../aspects';
import { matchAny, matchWords } from '../question/patterns';
import {
  adviseOnStar,
  describeMansion,
  explainTerm,
  formatColors,
  formatMansionDirection,
} from '../sentences';
import type { Answer, ChatInput } from '../topic';
import { describeAllies } from './compatibility';

/** The three animals of a trine share one. The order follows the Rat, Ox, Tiger and Rabbit trines. */
const PEACH_BLOSSOMS = ['rooster', 'horse', 'rabbit', 'rat'] as const;

const TRADES: Record<Element, string> = {
  wood: 'teaching, publishing, design and whatever grows',
  fire: 'performing, marketing, cooking and energy',
  earth: 'property, farming, insurance and looking after people',
  metal: 'engineering, finance, law and precise crafts',
  water: 'commerce, travel, research and communication',
};

const TRADE_PATTERN = matchWords(
  '(what|which|best|right|ideal) ((sort|kind|type|line)s? of )?(careers?|jobs?|work|business|professions?|industr\\w+|fields?)',
  'suit(s|ed)?|cut out|be a good|career path|calling',
);

export function describePeachBlossom(zodiac: Branch): string {
  const branch = getCyclicItem(PEACH_BLOSSOMS, BRANCHES.indexOf(zodiac));
  return `If you hope to meet someone, keep fresh flowers due ${formatSector(getBranchMountain(branch).direction)}, the “peach blossom” of your ${ANIMAL_NAMES[zodiac]} year.`;
}

export function describeWealthElement(yearElement: Element): string {
  const element = getRelatedElement(yearElement, 'controls');
  return `For your ${ELEMENT_NAMES[yearElement]}, the element of wealth is ${ELEMENT_NAMES[element]}, so keep your money papers together in something ${formatColors(element)}.`;
}

export function listMoneyAspects({ facts }: ChatInput): Aspect[] {
  const { dayMaster } = facts.fourPillars;
  const direction = formatMansionDirection(facts, 'shengQi');
  return [
    [
      matchWords(
        'sav(e|ing)|\\w*spend\\w*|slip\\w*|drain\\w*|leak\\w*|block\\w*|los(e|ing)|away|debts?|bills',
      ),
      {
        text: `When money will not stay, tradition looks for leaks: mend what drips, and keep the toilet lid down. Then do your accounts each week facing ${direction}, your best direction.`,
        reason: 'Water stands for wealth, so a home that wastes one is said to waste the other.',
      },
    ],
    [
      matchWords('customers|clients|sales|shop|business'),
      {
        text: `For trade, keep the entrance bright and clear, and take payments facing ${direction}, your best direction.`,
        reason: describeMansion(facts, 'shengQi'),
      },
    ],
    [
      ASPECT_PATTERNS.fourPillars,
      {
        text: `Four Pillars reads wealth from your day master, ${formatStem(dayMaster)}, and there it is ${ELEMENT_NAMES[getRelatedElement(getStemElement(dayMaster), 'controls')]}.`,
        reason: explainTerm('tenGods'),
      },
    ],
  ];
}

export function listLoveAspects({ facts }: ChatInput): Aspect[] {
  return [
    [
      matchWords('bedroom'),
      {
        text: `For love, arrange the bedroom in pairs: two lamps, two tables and room on both sides, with the headboard to the ${formatMansionDirection(facts, 'yanNian')}, your direction of lasting bonds.`,
        reason: describeMansion(facts, 'yanNian'),
      },
    ],
    [
      matchAny(ASPECT_PATTERNS.chart, matchWords('(kind|sort|type) of|ideal|suits?')),
      { text: describeAllies(facts), reason: explainTerm('trine') },
    ],
    [
      matchWords('my ex|old flame|move on'),
      {
        text: 'No arrangement undoes an old love or brings it back, but its keepsakes belong outside your bedroom.',
        reason: 'What you see last at night and first in the morning stays on your mind.',
      },
    ],
  ];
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

export function listWorkAspects(input: ChatInput): Aspect[] {
  const { facts } = input;
  const direction = formatMansionDirection(facts, 'shengQi');
  return [
    [
      matchWords('interview\\w*|meetings?|presentation|negotiat\\w+|pitch'),
      {
        text: `For an interview or a meeting, arrive early and take the chair that faces ${direction}, your best direction, with the door in view.`,
        reason: describeMansion(facts, 'shengQi'),
      },
    ],
    [
      matchWords('promot\\w+|raise|(pay ?)?rise|ahead|ladder|notic\\w+|overlook\\w+|passed over'),
      {
        text: `To be given more, ask for it from the chair that faces ${direction}, your best direction. Advancement comes through people, so clear the north-west, the area of mentors.`,
        reason: describeMansion(facts, 'shengQi'),
        more: [adviseOnStar(facts, 6)],
      },
    ],
    [matchAny(TRADE_PATTERN, ASPECT_PATTERNS.chart), answerTrades(input)],
    [
      matchWords('my (boss|manager|supervisor|chief)|colleagues?|co ?workers?'),
      {
        text: `With difficult people at work, sit with a wall at your back and talk facing ${formatMansionDirection(facts, 'yanNian')}, your direction of lasting bonds.`,
        reason: describeMansion(facts, 'yanNian'),
        more: [adviseOnStar(facts, 3)],
      },
    ],
    [
      matchWords('business|clients?|start ?up|freelanc\\w+|self employed'),
      {
        text: `For a business, keep the entrance bright and clear, and make your plans and calls facing ${direction}, your best direction.`,
        reason: describeMansion(facts, 'shengQi'),
      },
    ],
  ];
}
