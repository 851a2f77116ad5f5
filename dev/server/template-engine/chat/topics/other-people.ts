import { ANIMAL_LORE } from '@fsf/lore/animals';
import {
  composeCompatibilitySections,
  describeScore,
  explainCompatibility,
} from '@fsf/lore/compatibility';
import { formatDay } from '@fsf/lore/dates';
import {
  addArticle,
  formatList,
  formatSector,
  formatYearSign,
  KUA_GROUP_NAMES,
} from '@fsf/lore/names';
import {
  calculateKua,
  getChineseYearRange,
  getCompatibility,
  getKuaDirections,
  getKuaGroup,
  getMansionDirection,
  getYearPillar,
  getYearSign,
  KUA_YEAR_RANGE,
  KUAS,
  type Gender,
} from '@fsf/metaphysics';
import { BIRTH_YEAR_PATTERN, matchWords, MEN, PEOPLE, WOMEN } from '../question/patterns';
import { explainTerm } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

/** The text before a year ends in a date from 1 January to 3 February. Digits are read day first. */
const BEFORE_SPRING_PATTERN = matchWords(
  'jan(uary)?( \\w+)?$',
  '(0?[123](st|nd|rd)? (of )?feb\\w*|feb\\w* 0?[123](st|nd|rd)?)$',
  '(\\d\\d? 0?1|0?[123] 0?2)$',
);

const KUA_NUMBER_PATTERN = /\b[kg]ua (?:number )?(?:is |of )?([1-9])\b/;

const UNKNOWN_PERSON_ANSWER: Answer = {
  text: 'Their directions come from their own birth, and I hold only your chart, so tell me their birth year and gender. Meanwhile, give their bed or desk a solid wall behind and a view of the door.',
  reason: explainTerm('kua'),
  more: ['Kua, in Tools, works out anyone’s directions from their birth date.'],
};

/** The Chinese year of the other person's birth. The question may also give the seeker's own. */
function findBirthYear({ question, facts }: ChatInput): number | undefined {
  const years = [...question.matchAll(new RegExp(BIRTH_YEAR_PATTERN, 'g'))]
    .map((match) => {
      const isBeforeSpring = BEFORE_SPRING_PATTERN.test(question.slice(0, match.index).trimEnd());
      return Number(match[0]) - (isBeforeSpring ? 1 : 0);
    })
    .filter((year) => year >= KUA_YEAR_RANGE.min);
  return years.find((year) => getYearPillar(year).branch !== facts.chart.zodiac) ?? years[0];
}

function findGender(question: string): Gender | undefined {
  if (matchWords(`(${MEN})s?|hes?|his|him`).test(question)) return 'male';
  return matchWords(`(${WOMEN})s?|shes?|her`).test(question) ? 'female' : undefined;
}

/** A reply gives the whole range, so that it stays true when the birthday is unknown or misread. */
function formatBirthRange(chineseYear: number): string {
  const { from, to } = getChineseYearRange(chineseYear);
  return `born from ${formatDay(from)} to ${formatDay(to)}`;
}

function answerDirections(input: ChatInput): Answer {
  const year = findBirthYear(input);
  const gender = findGender(input.question);
  if (!year || !gender) return UNKNOWN_PERSON_ANSWER;
  const kua = calculateKua(year, gender);
  const group = getKuaGroup(kua);
  const bedDirection = formatSector(getMansionDirection(kua, 'tianYi'));
  const deskDirection = formatSector(getMansionDirection(kua, 'shengQi'));
  return {
    text: `If ${formatBirthRange(year)}, they are Kua ${kua}, of the ${KUA_GROUP_NAMES[group]}, ${group === input.facts.chart.kuaGroup ? 'like' : 'unlike'} you. Tradition has them sleep with their head to the ${bedDirection}, and work looking ${deskDirection}.`,
    reason: explainTerm('kua'),
    more: [
      'Add them to your household in the Home planner, and it will place the beds and desks for you both.',
    ],
  };
}

function answerNamedKua({ question, facts }: ChatInput): Answer {
  const kua = KUAS.find((number) => String(number) === KUA_NUMBER_PATTERN.exec(question)?.[1]);
  const ownKua = `You are Kua ${facts.chart.kua}.`;
  const reason = explainTerm('kua');
  if (!kua) return { text: `A 5 becomes 2 for a man, and 8 for a woman. ${ownKua}`, reason };
  const directions = getKuaDirections(kua)
    .filter(({ rating }) => rating === 'good')
    .map(({ direction }) => formatSector(direction));
  return {
    text: `Number ${kua} belongs to the ${KUA_GROUP_NAMES[getKuaGroup(kua)]}, and its good directions, best first, are ${formatList(directions)}. ${ownKua}`,
    reason,
  };
}

function answerMatch(input: ChatInput): Answer {
  const year = findBirthYear(input);
  if (!year) return UNKNOWN_PERSON_ANSWER;
  const sign = getYearSign(getChineseYearRange(year).from);
  const compatibility = getCompatibility(input.facts.chart, sign);
  const scoring = explainCompatibility(compatibility).points.map(
    ({ title, text }) => `${title}. ${text}`,
  );
  return {
    text: `Anyone ${formatBirthRange(year)} is ${addArticle(formatYearSign(sign))}. Together you score ${compatibility.score} of 100: ${describeScore(compatibility).toLowerCase()}. ${ANIMAL_LORE[sign.zodiac].handling}`,
    reason: `Every pair starts at ${compatibility.basePoints}. ${scoring.join(' ')}`,
    more: composeCompatibilitySections(compatibility, 'the other person')
      .filter(({ key }) => key === 'element')
      .map(({ text }) => text),
  };
}

const COMPATIBILITY = 'compatib\\w+|we match';

export const OTHER_PERSON_TOPICS: Topic[] = [
  {
    subject: 'sharing a home',
    patterns: [
      matchWords(
        '(different|opposite) (\\w+ )?(groups?|directions|[kg]uas?)|(were|we are) different',
        'whose direction|(east|west) group (and|but) .*(east|west)',
      ),
    ],
    exclusion: matchWords('^what (is|are)|difference|explain'),
    writeAnswer: () => ({
      text: 'Half of all couples have no good direction in common. Give the bed’s direction to the poorer sleeper, and let the other have the desk and their seat at table. The Home planner, in Tools, weighs this for two.',
      reason: explainTerm('kuaGroup'),
    }),
  },
  {
    subject: 'someone else’s directions',
    patterns: [
      matchWords('bed|cot|crib|sleep\\w*|desk|sit|face|directions?|[kg]ua|which way|groups?'),
      matchWords(
        `((${PEOPLE})s|his|her) (\\w+ )?(bed|cot|crib|desk|directions?|[kg]ua|head)`,
        `(for|should|does|can) (my |our |a )?(${PEOPLE}|s?hes?|him|her)(?! and)`,
        's?he was born',
      ),
    ],
    exclusion: matchWords(COMPATIBILITY),
    writeAnswer: answerDirections,
  },
  {
    subject: 'someone else’s directions',
    // The other person is the one who sleeps or studies.
    patterns: [
      matchWords(
        `(my|our) (\\w+ ){0,3}(${PEOPLE})s?( (?!(and|i|me|my|we|our)\\b)\\w+){0,4} (a?sleep|wak|concentrat|focus|stud[yi]|revis|exam|homework|grades|school)\\w*`,
      ),
    ],
    exclusion: matchWords('crystals?|stones?|colou?rs?|days?', COMPATIBILITY),
    writeAnswer: answerDirections,
  },
  {
    subject: 'a Kua number',
    patterns: [KUA_NUMBER_PATTERN],
    exclusion: matchWords('bed|desk|door'),
    writeAnswer: answerNamedKua,
  },
  {
    subject: 'compatibility',
    patterns: [
      BIRTH_YEAR_PATTERN,
      matchWords(
        `(${PEOPLE})s?|s?hes?|someone|boss|crush|compatib\\w+|match`,
        '^(born )?(in )?\\d{4}$|(animal|sign|zodiac) (is|for|of|was)',
      ),
    ],
    exclusion: matchWords('who (is|am|should)|built|since|(met|married|moved|died) in'),
    writeAnswer: answerMatch,
  },
  {
    patterns: [
      matchWords(
        `should (my|our) (${PEOPLE}) wear`,
        `(${PEOPLE})s (lucky )?(aura|colou?rs?|numbers|elements?|sign|animal|zodiac)`,
      ),
    ],
    writeAnswer: () => ({
      text: 'That comes from a person’s own birth date, and I hold only your chart. Save their details in Compatibility, and Four Pillars will show which elements help them.',
    }),
  },
];
