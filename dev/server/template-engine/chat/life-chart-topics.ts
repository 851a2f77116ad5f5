import { GLOSSARY } from '@fsf/lore/glossary';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import {
  BRANCHES,
  getBranchMountain,
  getCyclicItem,
  type Branch,
  type Element,
} from '@fsf/metaphysics';
import { matchWords, type Topic } from './topic';

/** The three animals of a trine share one. The order follows the Rat, Ox, Tiger and Rabbit trines. */
const PEACH_BLOSSOMS = ['rooster', 'horse', 'rabbit', 'rat'] as const;

const TRADES: Record<Element, string> = {
  wood: 'teaching, publishing, design and whatever grows',
  fire: 'performing, marketing, cooking and energy',
  earth: 'property, farming, insurance and looking after people',
  metal: 'engineering, finance, law and precise crafts',
  water: 'commerce, travel, research and communication',
};

export function describePeachBlossom(zodiac: Branch): string {
  const branch = getCyclicItem(PEACH_BLOSSOMS, BRANCHES.indexOf(zodiac));
  return `For your ${ANIMAL_NAMES[zodiac]} year, the peach blossom, which stands for charm, is the ${ANIMAL_NAMES[branch]}. Its place is due ${formatSector(getBranchMountain(branch).direction)}, and the custom is to keep fresh flowers in water there.`;
}

export const LIFE_CHART_TOPICS: Topic[] = [
  {
    subject: 'love',
    patterns: [matchWords('peach blossom')],
    writeAnswer({ facts: { chart } }) {
      return {
        text: describePeachBlossom(chart.zodiac),
        reason:
          'Each trine of animals has its peach blossom at one of the four main points of the compass.',
      };
    },
  },
  {
    subject: 'work',
    patterns: [
      matchWords(
        '(what|which|best|right|ideal) ((sort|kind|type|line)s? of )?(careers?|jobs?|work|professions?|industr\\w+|fields?)(?! (area|corner|sector|direction))',
      ),
    ],
    writeAnswer({ facts: { chart, fourPillars } }) {
      const [helpful, ...others] = fourPillars.helpfulElements;
      const element = helpful ?? chart.yearElement;
      return {
        text: `${helpful ? 'Your Four Pillars are helped by' : 'Your year element is'} ${ELEMENT_NAMES[element]}, whose trades are ${TRADES[element]}. Take it as a hint, and let what you enjoy decide.`,
        reason: GLOSSARY[helpful ? 'helpfulElements' : 'yearElement'].text,
        more: others.map(
          (other) => `${ELEMENT_NAMES[other]} helps you too. Its trades are ${TRADES[other]}.`,
        ),
      };
    },
  },
];
