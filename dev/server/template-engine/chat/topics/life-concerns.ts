import type { Mansion, Sector, Star } from '@fsf/metaphysics';
import type { Aspect } from '../aspects';
import { CONCERN_PATTERNS, COUPLE_PATTERN } from '../question/concerns';
import type { ChatInput } from '../topic';
import {
  describePeachBlossom,
  describeWealthElement,
  listLoveAspects,
  listMoneyAspects,
  listWorkAspects,
} from './life-aspects';

/** A part of life, with the bagua sector, the annual star and the direction that govern it. */
export interface LifeConcern {
  subject: string;
  pattern: RegExp;
  sector: Sector;
  star: Star;
  /** What opens the reply to a general question, if not the area. */
  lead?: 'star' | 'advice';
  mansion: Mansion;
  writeAdvice: (direction: string, input: ChatInput) => string;
  /** The rule behind advice that does not rest on the direction alone. */
  reason?: string;
  /** What else is commonly asked about it. */
  listAspects?: (input: ChatInput) => Aspect[];
}

export const LIFE_CONCERNS: LifeConcern[] = [
  {
    subject: 'quarrels',
    pattern: CONCERN_PATTERNS.quarrels,
    sector: 'E',
    star: 3,
    lead: 'star',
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
    listAspects: listMoneyAspects,
  },
  {
    subject: 'love',
    pattern: CONCERN_PATTERNS.love,
    sector: 'SW',
    star: 4,
    lead: 'advice',
    mansion: 'yanNian',
    writeAdvice: (direction, { question, facts }) =>
      COUPLE_PATTERN.test(question)
        ? `When the two of you sit down to talk, face ${direction}, your direction of lasting bonds.`
        : describePeachBlossom(facts.chart.zodiac),
    reason:
      'Tradition keeps the peach blossom, which comes from your year’s animal, for meeting someone, and the direction of lasting bonds, which comes from your Kua, for staying together.',
    listAspects: listLoveAspects,
  },
  {
    subject: 'study',
    pattern: CONCERN_PATTERNS.study,
    sector: 'NE',
    star: 4,
    lead: 'advice',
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
    listAspects: listWorkAspects,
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
