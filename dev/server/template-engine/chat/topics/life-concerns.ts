import { ANIMAL_NAMES, ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import {
  BRANCHES,
  getBranchMountain,
  getCyclicItem,
  getRelatedElement,
  type Branch,
  type Element,
  type Mansion,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { CONCERN_PATTERNS, COUPLE_PATTERN } from '../question/concerns';
import { formatColors } from '../sentences';
import type { ChatInput } from '../topic';

/** A part of life, with the bagua sector, the annual star and the direction that govern it. */
export interface LifeConcern {
  subject: string;
  pattern: RegExp;
  sector: Sector;
  star: Star;
  /** The reply opens with the star, not with the area. */
  leadsWithStar?: boolean;
  mansion: Mansion;
  writeAdvice: (direction: string, input: ChatInput) => string;
  /** The rule behind advice that does not rest on the direction alone. */
  reason?: string;
  /** The first replies to "What else?". */
  listMore?: (direction: string) => string[];
}

/** The three animals of a trine share one. The order follows the Rat, Ox, Tiger and Rabbit trines. */
const PEACH_BLOSSOMS = ['rooster', 'horse', 'rabbit', 'rat'] as const;

export function describePeachBlossom(zodiac: Branch): string {
  const branch = getCyclicItem(PEACH_BLOSSOMS, BRANCHES.indexOf(zodiac));
  return `If you hope to meet someone, keep fresh flowers due ${formatSector(getBranchMountain(branch).direction)}, the “peach blossom” of your ${ANIMAL_NAMES[zodiac]} year.`;
}

function describeWealthElement(yearElement: Element): string {
  const element = getRelatedElement(yearElement, 'controls');
  return `For your ${ELEMENT_NAMES[yearElement]}, the element of wealth is ${ELEMENT_NAMES[element]}, so keep your money papers together in something ${formatColors(element)}.`;
}

export const LIFE_CONCERNS: LifeConcern[] = [
  {
    subject: 'quarrels',
    pattern: CONCERN_PATTERNS.quarrels,
    sector: 'E',
    star: 3,
    leadsWithStar: true,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `For the talk that needs patience, sit side by side and face ${direction}.`,
  },
  {
    subject: 'money',
    pattern: CONCERN_PATTERNS.money,
    sector: 'SE',
    star: 8,
    mansion: 'shengQi',
    writeAdvice: (_, { facts }) => describeWealthElement(facts.chart.yearElement),
    reason:
      'Your element of wealth is the one that your own controls, since that is what you can put to work.',
    listMore: (direction) => [
      'Keep the stove clean, and use every burner in turn. It feeds the household, so tradition reads it as the household’s income.',
      `Do your accounts on the same day each week, facing ${direction}, your best direction.`,
    ],
  },
  {
    subject: 'love',
    pattern: CONCERN_PATTERNS.love,
    sector: 'SW',
    star: 4,
    mansion: 'yanNian',
    writeAdvice: (direction, { question, facts }) =>
      COUPLE_PATTERN.test(question)
        ? `When the two of you sit down to talk, face ${direction}, your direction of lasting bonds.`
        : describePeachBlossom(facts.chart.zodiac),
    reason:
      'Tradition keeps the peach blossom, which comes from your year’s animal, for meeting someone, and the direction of lasting bonds, which comes from your Kua, for staying together.',
    listMore: () => [
      'Look at what your bedroom remembers. Keepsakes of an old love belong in another room, or in none.',
    ],
  },
  {
    subject: 'study',
    pattern: CONCERN_PATTERNS.study,
    sector: 'NE',
    star: 4,
    mansion: 'fuWei',
    writeAdvice: (direction) =>
      `When you need to concentrate, face ${direction}, your direction of calm.`,
  },
  {
    subject: 'work',
    pattern: CONCERN_PATTERNS.work,
    sector: 'N',
    star: 1,
    mansion: 'shengQi',
    writeAdvice: (direction) =>
      `In an interview or a meeting that matters, take the chair that faces ${direction}, your best direction.`,
    listMore: () => [
      'Advancement comes through people, and the north-west is the area of mentors. Clear it, then write to one person who once helped you.',
    ],
  },
  {
    subject: 'children and creativity',
    pattern: CONCERN_PATTERNS.children,
    sector: 'W',
    star: 9,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `When you play or make things together, face ${direction}, your direction of lasting bonds.`,
  },
  {
    subject: 'family',
    pattern: CONCERN_PATTERNS.family,
    sector: 'E',
    star: 9,
    mansion: 'yanNian',
    writeAdvice: (direction) =>
      `At the family table, face ${direction}, your direction of lasting bonds.`,
  },
  {
    subject: 'your reputation',
    pattern: CONCERN_PATTERNS.reputation,
    sector: 'S',
    star: 9,
    mansion: 'shengQi',
    writeAdvice: (direction) =>
      `When you present your work, face ${direction}, your best direction.`,
  },
  {
    subject: 'friends and mentors',
    pattern: CONCERN_PATTERNS.friends,
    sector: 'NW',
    star: 6,
    mansion: 'tianYi',
    writeAdvice: (direction) =>
      `When you ask a favour, face ${direction}, your direction of timely help.`,
  },
  {
    subject: 'wellbeing',
    pattern: CONCERN_PATTERNS.health,
    sector: 'C',
    star: 2,
    mansion: 'tianYi',
    writeAdvice: (direction) =>
      `Sleep with your head pointing ${direction}, your direction of rest.`,
  },
];
