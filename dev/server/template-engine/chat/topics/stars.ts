import type { YearFacts } from '@fsf/contract/seeker-facts';
import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { formatDay } from '@fsf/lore/dates';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { findSectors } from '@fsf/lore/mentions';
import { formatSector } from '@fsf/lore/names';
import { describeSectorStar } from '@fsf/lore/star-reasons';
import { STAR_LORE } from '@fsf/lore/stars';
import { getItemAt, SECTOR_LIFE_AREAS, STARS, type Direction, type Star } from '@fsf/metaphysics';
import { withAskedYear } from '../asked-period';
import { findNamedDirections } from '../question/named-values';
import {
  AVOIDANCE_PATTERN,
  DIRECTION_PATTERN,
  HOME_SECTOR_PATTERN,
  matchAny,
  matchWords,
} from '../question/patterns';
import {
  adviseOnStar,
  explainTerm,
  formatSectorAndRoom,
  formatYearPrefix,
  joinSentences,
} from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

const BUILDING_WORK_PATTERN = matchWords(
  'renovat\\w+|drill\\w*|dig|digging|remodel\\w*|building work|builders|diy|knock\\w*',
);

const STAR_NICKNAMES: Record<Star, string> = {
  1: '(one|1) white|career star',
  2: '(two|2) black|(illness|sickness) star',
  3: '(three|3) jade|(quarrel|argument) star',
  4: '(four|4) green|(study|romance|love|academic) star|wen chang',
  5: '(five|5) yellow|misfortune star',
  6: '(six|6) white|mentor star|noblem[ae]n',
  7: '(seven|7) red|robbery star',
  8: '(eight|8) white|(wealth|money|prosperity) star',
  9: '(nine|9) purple|celebration star',
};

export function describeQuietSides({ from, to, afflictions }: YearFacts): string {
  const { taiSui, suiPo, threeKillings, fiveYellow } = afflictions;
  return `From ${formatDay(from)} to ${formatDay(to)}, Tai Sui is in the ${formatSector(taiSui.direction)}, Sui Po in the ${formatSector(suiPo.direction)}, the Three Killings in the ${formatSector(threeKillings.direction)} and the Five Yellow in the ${formatSector(fiveYellow)}. Live there as usual, but keep building work for another year.`;
}

function judgeBuildingSite({ afflictions }: YearFacts, direction: Direction): string {
  const { taiSui, suiPo, threeKillings, fiveYellow } = afflictions;
  const quietSides = [taiSui.direction, suiPo.direction, threeKillings.direction, fiveYellow];
  return quietSides.includes(direction)
    ? `Tradition would leave the ${formatSector(direction)} alone.`
    : `The ${formatSector(direction)} is not among the sides to leave alone.`;
}

function answerBuildingWork({ question }: ChatInput, year: YearFacts): Answer {
  const [direction] = findNamedDirections(question);
  return {
    text: joinSentences(direction && judgeBuildingSite(year, direction), describeQuietSides(year)),
    reason: explainTerm('taiSui'),
  };
}

function answerSector({ question, facts }: ChatInput, year: YearFacts): Answer {
  const [sector = 'C'] = findSectors(question);
  const star = year.stars[sector];
  return {
    text: `${formatYearPrefix(facts, year)} the ${formatSector(sector)} holds star ${star}. ${describeSectorStar(facts.chart.kua, sector, star)} It is every home’s ${LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]].name.toLowerCase()} area.`,
    reason: joinSentences(
      describeStarMeaning(star),
      sector !== 'C' && explainMansion(facts.chart.kua, sector).text,
    ),
  };
}

function describeStarMeaning(star: Star): string {
  return `Its name is ${STAR_LORE[star].name}. ${STAR_LORE[star].meaning}`;
}

function answerSectorsOfConcern({ facts }: ChatInput, year: YearFacts): Answer {
  return {
    text: `${adviseOnStar(facts, 5, year)} That is all it asks.`,
    reason: explainTerm('fiveYellow'),
    more: [
      'A heavy pan or a dish of coins is metal enough, and you can go on using the room as usual.',
      adviseOnStar(facts, 2, year),
      describeQuietSides(year),
    ],
  };
}

export function answerLuckiestSector({ facts }: ChatInput, year = facts.year): Answer {
  const { sector, star } = getItemAt(year.luckiestSectors, 0);
  const otherStars: Star[] = [...year.luckiestSectors.slice(1).map((lucky) => lucky.star), 5];
  return {
    text: `${formatYearPrefix(facts, year)} your luckiest sector is ${formatSectorAndRoom(facts, sector)}. It holds star ${star}, the star of ${STAR_LORE[star].theme}. ${STAR_LORE[star].enhancer}`,
    reason: `Two things meet in the ${formatSector(sector)}. Star ${star} is lucky for everyone, and the direction is one of the four good ones for Kua ${facts.chart.kua}.`,
    more: [
      `A lucky sector needs little besides good light, a clear floor and your company. ${STAR_LORE[star].cure}`,
      ...otherStars.map((other) => adviseOnStar(facts, other, year)),
    ],
  };
}

function createStarTopic(star: Star): Topic {
  return {
    subject: 'the flying stars',
    patterns: [matchWords(`star (number )?${star}|${star} star`, STAR_NICKNAMES[star])],
    writeAnswer: withAskedYear(({ facts }, year) => ({
      text: adviseOnStar(facts, star, year),
      reason: `${describeStarMeaning(star)} All nine stars move one step each 4 February, in every home alike.`,
    })),
  };
}

export const STAR_TOPICS: Topic[] = [
  ...STARS.map(createStarTopic),
  {
    subject: 'a sector of your home',
    patterns: [matchWords('stars?'), DIRECTION_PATTERN],
    writeAnswer: withAskedYear(answerSector),
  },
  {
    subject: 'building work',
    patterns: [
      BUILDING_WORK_PATTERN,
      matchAny(HOME_SECTOR_PATTERN, DIRECTION_PATTERN, matchWords('where|(which|what|any) walls?')),
    ],
    writeAnswer: withAskedYear(answerBuildingWork),
  },
];

export const SECTOR_TOPICS: Topic[] = [
  {
    subject: 'a sector of your home',
    patterns: [matchAny(DIRECTION_PATTERN, matchWords('cent(re|er)|middle'))],
    writeAnswer: withAskedYear(answerSector),
  },
  {
    subject: 'sectors to keep quiet',
    patterns: [
      matchAny(
        HOME_SECTOR_PATTERN,
        matchWords('(in|with|of) (my|our|the) (home|house|flat|apartment)$'),
      ),
      AVOIDANCE_PATTERN,
    ],
    exclusion: matchWords('^is it'),
    writeAnswer: withAskedYear(answerSectorsOfConcern),
  },
  {
    subject: 'building work',
    patterns: [matchAny(BUILDING_WORK_PATTERN, matchWords('afflictions?'))],
    writeAnswer: withAskedYear(answerBuildingWork),
  },
];

/** Takes any question about a part of the home, or about luck, that no other topic does. */
export const LUCKIEST_SECTOR_TOPIC: Topic = {
  subject: 'your luckiest sector',
  patterns: [
    matchAny(
      HOME_SECTOR_PATTERN,
      matchWords('luck\\w*|feng ?shui|energy|(my|our) (home|house|flat|apartment)'),
    ),
  ],
  exclusion: matchWords('^(is|are) (?!my|there|any).* (lucky|(good|bad) luck)$'),
  writeAnswer: withAskedYear(answerLuckiestSector),
};
