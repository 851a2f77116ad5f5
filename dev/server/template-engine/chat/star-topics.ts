import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatDay, formatDayAndMonth } from '@fsf/lore/dates';
import { GLOSSARY } from '@fsf/lore/glossary';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { ANIMAL_NAMES, formatPillar, formatSector } from '@fsf/lore/names';
import { describeSectorStar } from '@fsf/lore/star-reasons';
import { STAR_LORE } from '@fsf/lore/stars';
import {
  getAnnualStarSector,
  getBranchRelation,
  getItemAt,
  getMansionDirection,
  getYearPillar,
  parseDay,
  type BranchRelation,
  type Direction,
} from '@fsf/metaphysics';
import { findSectors, findStars } from '@fsf/lore/mentions';
import {
  describeQuietSides,
  describeStarPosition,
  findNamedDirection,
  findNamedStar,
  formatSectorAndRoom,
  getAskedYear,
  getStarAdvice,
  joinSentences,
} from './sentences';
import { AVOIDANCE_PATTERN, matchWords, type Answer, type ChatInput, type Topic } from './topic';

const YEAR_RELATION_PHRASES: Record<BranchRelation, string> = {
  sixHarmony: 'is the secret friend of',
  trine: 'sides with',
  neutral: 'neither helps nor hinders',
  same: 'calls for a steady pace, being the return of',
  clash: 'calls for flexibility, since it stands opposite',
};

const AREA_PATTERN = matchWords(
  'sectors?|corners?|areas?|parts?|sides?|spots?|rooms?|zones?|stars?|home|house|flat|apartment|where|anywhere',
);

function answerYear(facts: SeekerFacts, year: YearFacts): Answer {
  const pillar = getYearPillar(year.chineseYear);
  const relation = YEAR_RELATION_PHRASES[getBranchRelation(pillar.branch, facts.chart.zodiac)];
  const { sector, star } = getItemAt(year.luckiestSectors, 0);
  const isEnding = parseDay(facts.day.date).year > year.chineseYear;
  return {
    text: joinSentences(
      `The ${formatPillar(pillar)} year runs from ${formatDay(year.from)} to ${formatDay(year.to)}. It ${relation} your ${ANIMAL_NAMES[facts.chart.zodiac]}. Your luckiest sector is the ${formatSector(sector)}, with star ${star}.`,
      isEnding && `Ask me about ${year.chineseYear + 1} for what follows.`,
    ),
    reason: GLOSSARY.annualStar.text,
    more: [
      `In that year, star 5 sits in the ${formatSector(year.afflictions.fiveYellow)}. ${STAR_LORE[5].cure}`,
    ],
  };
}

function answerSectorsOfConcern({ facts }: ChatInput): Answer {
  return {
    text: `${describeStarPosition(facts, 5)} ${STAR_LORE[5].cure} That is all it asks.`,
    reason: GLOSSARY.fiveYellow.text,
    more: [
      `${describeStarPosition(facts, 2)} ${STAR_LORE[2].cure}`,
      describeQuietSides(facts.year),
    ],
  };
}

function answerLuckiestSector({ facts }: ChatInput): Answer {
  const { sector, star } = getItemAt(facts.year.luckiestSectors, 0);
  return {
    text: `Your luckiest sector this year is ${formatSectorAndRoom(facts, sector)}. It holds star ${star}, the star of ${STAR_LORE[star].theme}. ${STAR_LORE[star].enhancer}`,
    reason: `Two things meet in the ${formatSector(sector)}. Star ${star} is lucky for everyone, and the direction is one of the four good ones for Kua ${facts.chart.kua}.`,
    more: [...facts.year.luckiestSectors.slice(1).map((lucky) => lucky.star), 5 as const].map(
      (other) => `${describeStarPosition(facts, other)} ${getStarAdvice(other)}`,
    ),
  };
}

/** "Will that change in February?" */
export const CHANGE_TOPIC: Topic = {
  subject: 'what changes with the year',
  patterns: [
    matchWords(
      '(will|does|do|would|when) .*chang\\w+|what changes|(stay|be) the same|still (be true|hold|apply)|permanent|for ?ever|stars (move|shift)',
    ),
    matchWords('that|this(?! year)|it|they|those|stars?|directions?|kua|february'),
  ],
  writeAnswer({ facts, history }) {
    const { chineseYear, from, luckiestSectors } = facts.nextYear;
    const [lastStar] = findStars(history.at(-1)?.text ?? '');
    const luckiest = getItemAt(luckiestSectors, 0);
    return {
      text: joinSentences(
        `Your own directions come from your birth year, and never change. The stars move on ${formatDayAndMonth(from)}.`,
        lastStar &&
          lastStar !== luckiest.star &&
          `Star ${lastStar} then goes to the ${formatSector(getAnnualStarSector(chineseYear, lastStar))}.`,
        `Your luckiest sector will be the ${formatSector(luckiest.sector)}, with star ${luckiest.star}.`,
      ),
      reason: GLOSSARY.annualStar.text,
      more: answerYear(facts, facts.nextYear).more,
    };
  },
};

export const NAMED_STAR_TOPIC: Topic = {
  subject: 'the flying stars',
  patterns: [matchWords('star')],
  writeAnswer({ question, facts }) {
    const star = findNamedStar(question);
    return (
      star && {
        text: `${describeStarPosition(facts, star)} ${getStarAdvice(star)}`,
        reason: `${STAR_LORE[star].meaning} ${GLOSSARY.annualStar.text}`,
      }
    );
  },
};

function judgeBuildingSite({ afflictions }: YearFacts, direction: Direction): string {
  const { taiSui, suiPo, threeKillings, fiveYellow } = afflictions;
  return [taiSui.direction, suiPo.direction, threeKillings.direction, fiveYellow].includes(
    direction,
  )
    ? `Tradition would leave the ${formatSector(direction)} alone.`
    : `The ${formatSector(direction)} is not among the sides to leave alone.`;
}

/** Comes before the date topics, since "where" asks for a side of the home and not for a day. */
export const BUILDING_SITE_TOPIC: Topic = {
  subject: 'building work',
  patterns: [
    matchWords(
      'where|(which|what|any) (sides?|parts?|areas?|sectors?|rooms?|walls?|corners?)|north|south|east|west',
    ),
    matchWords(
      'renovat\\w+|drill\\w*|dig|digging|remodel\\w*|building work|builders|diy|knock\\w*',
    ),
  ],
  writeAnswer({ question, facts }) {
    const year = getAskedYear(question, facts);
    const direction = findNamedDirection(question);
    return {
      text: joinSentences(
        direction && judgeBuildingSite(year, direction),
        describeQuietSides(year),
      ),
      reason: GLOSSARY.taiSui.text,
    };
  },
};

export const STAR_TOPICS: Topic[] = [
  {
    subject: 'a sector of your home',
    patterns: [matchWords('(north|south) ?(east|west)?|east|west|cent(re|er)|middle')],
    writeAnswer({ question, facts }) {
      const [sector = 'C'] = findSectors(question);
      const star = facts.year.stars[sector];
      return {
        text: `The ${formatSector(sector)} holds star ${star} this year. ${describeSectorStar(facts.chart.kua, sector, star)}`,
        reason: joinSentences(
          STAR_LORE[star].meaning,
          sector !== 'C' && explainMansion(facts.chart.kua, sector).text,
        ),
      };
    },
  },
  {
    subject: 'sectors to keep quiet',
    patterns: [AREA_PATTERN, AVOIDANCE_PATTERN],
    writeAnswer: answerSectorsOfConcern,
  },
  {
    subject: 'building work',
    patterns: [matchWords('renovat\\w+|drill\\w*|dig\\w*|remodel\\w*|afflictions?')],
    writeAnswer: answerSectorsOfConcern,
  },
  {
    subject: 'this month',
    patterns: [matchWords('(this|the|my) months?|monthly'), /^(?!.*\b(days?|dates?)\b)/],
    writeAnswer({ facts }) {
      const sector = getMansionDirection(facts.chart.kua, 'shengQi');
      const star = facts.month.stars[sector];
      return {
        text: `This is the ${formatPillar(facts.month.pillar)} month, until ${formatDayAndMonth(facts.month.to)}. Its visitor to the ${formatSector(sector)}, your best direction, is monthly star ${star}, the star of ${STAR_LORE[star].theme}. ${getStarAdvice(star)}`,
        reason: GLOSSARY.monthlyStar.text,
      };
    },
  },
  {
    subject: 'the year ahead',
    patterns: [matchWords('(this|next|new|coming|the|my|what) years?|20[2-9]\\d|annual')],
    writeAnswer({ question, facts }) {
      if (getAskedYear(question, facts) === facts.nextYear)
        return answerYear(facts, facts.nextYear);
      return AREA_PATTERN.test(question) ? undefined : answerYear(facts, facts.year);
    },
  },
];

/** The answer to any question about the home or about luck that no other topic takes. */
export const LUCKIEST_SECTOR_TOPIC: Topic = {
  subject: 'your luckiest sector',
  patterns: [
    matchWords(
      'sectors?|corners?|areas?|spots?|rooms?|zones?|stars?|home|house|flat|apartment|luck\\w*|feng ?shui|energy',
    ),
  ],
  writeAnswer: answerLuckiestSector,
};
