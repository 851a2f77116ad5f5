import { ELEMENT_LORE } from '@fsf/lore/elements';
import { ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import {
  getRelatedElement,
  type Element,
  type Mansion,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { describePeachBlossom } from './life-chart-topics';
import { matchWords, type ChatInput } from './topic';

/** A part of life, with the bagua sector, the annual star and the direction that govern it. */
export interface LifeConcern {
  subject: string;
  words: string;
  sector: Sector;
  star: Star;
  mansion: Mansion;
  writeAdvice: (direction: string, input: ChatInput) => string;
  /** The rule behind advice that does not rest on the direction alone. */
  reason?: string;
  /** The first replies to "What else?". */
  listMore?: (direction: string) => string[];
}

const COUPLE_PATTERN = matchWords(
  'we|us|our|rekindl\\w+|spark|my (husband|wife|spouse|partner|(boy|girl)friend|fianc\\w+|marriage|relationship|other half|significant other)',
);

function describeWealthElement(yearElement: Element): string {
  const element = getRelatedElement(yearElement, 'controls');
  const colors = ELEMENT_LORE[element].colors.map(({ name }) => name);
  return `For your ${ELEMENT_NAMES[yearElement]}, the element of wealth is ${ELEMENT_NAMES[element]}, so give your money papers one home, in a box or folder of ${formatList(colors, 'or')}.`;
}

export const LIFE_CONCERNS: LifeConcern[] = [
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
      'money|wealth\\w*|rich\\w*|financ\\w+|income|cash|prosper\\w*|abundan\\w+|earn\\w*|broke(?! up)|bills|save|saving|profits?|sales|afford|skint|poor|budget|bank (account|balance)|wallet|purse|spending|spend (more than|too much|less)|expenses|rent|payday|windfall|ends meet|end of the month|overdraft|well off|revenue|funds|millionaire|customers|pay ?che(ck|que)s?|wages?|savings|dough|hand to mouth|(my|a|the) safe|nest egg|hard up|strapped|penniless|overspend\\w*|bonus|pay(ing)? for|dollars?|bucks|quid|penny|dime|left over|pockets|get by|retir\\w+|better off|loaded|expensive|cost of living',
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
    words:
      'love|romanc?\\w*|relationships?|partner|(boy|girl)friend|husband|wife|spouse|marri\\w+|marry|dating|single|soul ?mate|crush|my ex|meet (someone|somebody|the one)|lonely|(he|she) (like|fanc|want|miss)\\w* me|fianc\\w+|lovers?|share my life|break ?up|broke up|heart\\w*(?! line)|spark|passion|intimacy|find (someone|somebody|a man|a woman|the one)|(someone|somebody) special|mr right|other half|couple|(being|be|up|still|always) alone|swip\\w+|tinder|bumble|drift\\w* apart|grown apart|my person|ghost(ed|ing)|dumped|significant other|settle down|flirt\\w*|rekindl\\w+|affection\\w*|ask (him|her|someone) out|(meet|attract|get|need|want) an? (nice |good )?(man|woman|guy|girl)|valentines?|sweetheart|lovelife|cupid|right (person|man|woman|guy|girl)|still on my own|(like|fancy) someone|(him|her|wont) (to )?commit|(nobody|no one) (wants|fancies) me|(find|meet) any(one|body)|engaged|we (never|dont|hardly|barely) talk',
    sector: 'SW',
    star: 4,
    mansion: 'yanNian',
    writeAdvice: (direction, { question, facts }) =>
      COUPLE_PATTERN.test(question)
        ? `For a bond that you already have, give the bed a table and a lamp on each side, and when you sit down together, face ${direction}, your direction of lasting bonds.`
        : describePeachBlossom(facts.chart.zodiac),
    reason:
      'Tradition keeps the peach blossom, which comes from your year’s animal, for meeting someone, and the direction of lasting bonds, which comes from your Kua, for staying together.',
    listMore: () => [
      'Look at what your bedroom remembers. Keepsakes of an old love belong in another room, or in none.',
    ],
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
      'work\\w*|career|jobs?|promot\\w+|boss|manager|interview\\w*|business|colleagues?|co ?workers?|profession\\w*|raise|pay rise|salary|clients?|meetings?|presentation|negotiat\\w+|succe\\w+|redundan\\w+|laid off|fired|sacked|\\w*employ\\w+|hired?|resign\\w*|quit|cv|resume|company|ladder|get ahead|vocation|passed over|supervisor|(new|senior|next) (role|position)|start ?up|recruiters?|appraisal|performance review|lay ?offs?|internship|side hustle|9 to 5|nine to five|my team|gigs?|(the|an|new) offer|my firm|director|leadership|dread\\w* mondays?|applied|applications?|pitch|payrise',
    sector: 'N',
    star: 1,
    mansion: 'shengQi',
    writeAdvice: (direction) =>
      `At work itself, what counts is backing. Sit with a wall behind you, and in a meeting that matters, take the chair that faces ${direction}, your best direction.`,
    listMore: () => [
      'Advancement comes through people, and the north-west is the area of mentors. Clear it, then write to one person who once helped you.',
    ],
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
