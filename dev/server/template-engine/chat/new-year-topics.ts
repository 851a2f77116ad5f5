import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatDay, formatFullDay } from '@fsf/lore/dates';
import { GLOSSARY } from '@fsf/lore/glossary';
import { ANIMAL_NAMES, formatPillar } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import {
  getAnnualStarSector,
  getBranchRelation,
  getLunarNewYear,
  getYearPillar,
  parseDay,
  type Star,
} from '@fsf/metaphysics';
import {
  describeQuietSides,
  findNamedStar,
  formatSectorAndRoom,
  getAskedYear,
  getStarAdvice,
} from './sentences';
import { matchWords, type Answer, type ChatInput, type Topic } from './topic';

const subject = 'the new year';

function describeStarMove(facts: SeekerFacts, star: Star): string {
  const { chineseYear, from } = facts.nextYear;
  const location = formatSectorAndRoom(facts, getAnnualStarSector(chineseYear, star));
  return `On ${formatDay(from)} star ${star}, the star of ${STAR_LORE[star].theme}, moves to ${location}. ${getStarAdvice(star)}`;
}

function answerNextYear({ question, facts }: ChatInput): Answer | undefined {
  if (getAskedYear(question, facts) !== facts.nextYear) return undefined;
  const reason = GLOSSARY.annualStar.text;
  const quietSides = describeQuietSides(facts.nextYear);

  const star = findNamedStar(question);
  if (star) return { text: describeStarMove(facts, star), reason };
  if (
    matchWords('tai ?sui|grand duke|sui ?po|three killings|san sha|afflictions?').test(question)
  ) {
    return { text: quietSides, reason: GLOSSARY.taiSui.text };
  }
  if (!matchWords('ready|prepar\\w+|cures?|remed\\w+|rearrang\\w+').test(question))
    return undefined;
  return {
    text: `${describeStarMove(facts, 5)} That matters most; the Home planner, in Tools, lists every move, with a day to make them.`,
    reason,
    more: [describeStarMove(facts, 2), describeStarMove(facts, 9), quietSides],
  };
}

function describeTaiSuiRelation({ chart }: SeekerFacts, { chineseYear }: YearFacts): string {
  const pillar = getYearPillar(chineseYear);
  const relation = getBranchRelation(pillar.branch, chart.zodiac);
  const year = `The ${formatPillar(pillar)} year, ${chineseYear},`;
  const animal = ANIMAL_NAMES[chart.zodiac];
  if (relation !== 'same' && relation !== 'clash') {
    return `${year} neither repeats nor opposes your ${animal}, and those are the two main ways to offend Tai Sui.`;
  }
  return `${year} ${relation === 'same' ? 'repeats' : 'opposes'} your ${animal}, which is called offending Tai Sui. It only asks for a steady pace, and custom adds something red to wear.`;
}

export const NEW_YEAR_TOPICS: Topic[] = [
  {
    subject,
    patterns: [
      matchWords(
        '(whens?|what (day|date)) (is |does )?(the )?((chinese|lunar) new year|spring festival|cny)',
      ),
    ],
    writeAnswer({ facts: { day, nextYear } }) {
      const { year } = parseDay(day.date);
      const festival = getLunarNewYear(getLunarNewYear(year) < day.date ? year + 1 : year);
      return {
        text: `The festival falls on ${formatFullDay(festival)}. Feng shui turns its year with the Sun instead, on ${formatDay(nextYear.from)}.`,
        reason: GLOSSARY.lunarNewYear.text,
      };
    },
  },
  {
    subject,
    patterns: [
      matchWords('tai ?sui|grand duke'),
      matchWords('offend\\w*|fan|clash\\w*|affect\\w*'),
    ],
    writeAnswer: ({ question, facts }) => ({
      text: describeTaiSuiRelation(facts, getAskedYear(question, facts)),
      reason: GLOSSARY.taiSui.text,
    }),
  },
  {
    subject,
    patterns: [matchWords('(next|new|coming) years?|20\\d\\d')],
    writeAnswer: answerNextYear,
  },
];
