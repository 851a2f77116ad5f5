import { composeCompatibilitySections, describeScore } from '@fsf/lore/compatibility';
import { GLOSSARY } from '@fsf/lore/glossary';
import { addArticle, formatSector, formatYearSign, KUA_GROUP_NAMES } from '@fsf/lore/names';
import {
  calculateKua,
  getChineseYearRange,
  getCompatibility,
  getItemAt,
  getKuaDirections,
  getKuaGroup,
  getYearSign,
  KUA_YEAR_RANGE,
  type Gender,
} from '@fsf/metaphysics';
import { matchWords, type Answer, type ChatInput, type Topic } from './topic';

const MEN = 'husband|hubby|boyfriend|son|dad|father|brother|man|male';
const WOMEN = 'wife|girlfriend|daughter|mum|mom|mother|sister|woman|female';
const RELATIVES = `${MEN}|${WOMEN}|partner|spouse|fianc\\w+|child|kid|baby|teenager|friend|(flat|room|house)mate`;

const DIRECTION_PATTERN = matchWords(
  'bed|cot|crib|sleep\\w*|desk|sit|face|directions?|[kg]ua|which way|groups?',
);

/** The Chinese year of a birth that `question` mentions. */
function findBirthYear({ question, facts }: ChatInput): number | undefined {
  const [, dayAndMonth = '', digits] = /(?:\bborn\b(.*?))?\b((?:19|20)\d\d)\b/.exec(question) ?? [];
  const isBeforeSpring = /\bjan|\b[123](st|nd|rd)? (of )?feb|\bfeb\w* [123](st|nd|rd)?\b/.test(
    dayAndMonth,
  );
  const year = Number(digits) - (isBeforeSpring ? 1 : 0);
  return year >= KUA_YEAR_RANGE.min && year < facts.year.chineseYear ? year : undefined;
}

function findGender(question: string): Gender | undefined {
  if (matchWords(`(${MEN})s?|hes?|his|him`).test(question)) return 'male';
  return matchWords(`(${WOMEN})s?|shes?|her`).test(question) ? 'female' : undefined;
}

function answerDirections(input: ChatInput): Answer {
  const year = findBirthYear(input);
  const gender = findGender(input.question);
  if (!year || !gender) {
    return {
      text: 'Directions are personal, and I hold only your chart. Tell me their birth year and gender, or enter them in Kua, in Tools.',
      reason: GLOSSARY.kua.text,
    };
  }
  const kua = calculateKua(year, gender);
  const [work, rest] = getKuaDirections(kua).map(({ direction }) => formatSector(direction));
  const isSameGroup = getKuaGroup(kua) === input.facts.chart.kuaGroup;
  return {
    text: `The Chinese year ${year} makes them Kua ${kua}, of the ${KUA_GROUP_NAMES[getKuaGroup(kua)]}, ${isSameGroup ? 'like' : 'unlike'} you. They sleep best with their head to the ${rest}, and work best looking ${work}.`,
    reason: GLOSSARY.chineseYear.text,
    more: [
      'Add them to your household in the Home planner, and it will place the beds and desks for you both.',
    ],
  };
}

function answerMatch(input: ChatInput): Answer | undefined {
  const year = findBirthYear(input);
  if (!year) return undefined;
  const sign = getYearSign(getChineseYearRange(year).from);
  const compatibility = getCompatibility(input.facts.chart, sign);
  const sections = composeCompatibilitySections(compatibility, 'the other person');
  return {
    text: `The Chinese year ${year}, which began on 4 February, makes them ${addArticle(formatYearSign(sign))}. Together you score ${compatibility.score} of 100: ${describeScore(compatibility).toLowerCase()}. ${getItemAt(sections, 0).text}`,
    reason: `Every pair starts at ${compatibility.basePoints}. ${sections.map(({ title }) => `${title}.`).join(' ')}`,
    more: [getItemAt(sections, 1).text],
  };
}

/** These come before the topics that would answer from the seeker's own chart. */
export const OTHER_PERSON_TOPICS: Topic[] = [
  {
    subject: 'sharing a home',
    patterns: [
      matchWords(
        '(different|opposite) (\\w+ )?(groups?|directions|[kg]uas?)|(were|we are) different|whose direction|(east|west) group (and|but) .*(east|west)',
      ),
    ],
    writeAnswer: () => ({
      text: 'Half of all couples have no good direction in common. Give the bed’s direction to the poorer sleeper, and let the other have the desk and their seat at table. The Home planner, in Tools, weighs this for two.',
      reason: GLOSSARY.kuaGroup.text,
    }),
  },
  {
    subject: 'someone else’s directions',
    patterns: [
      DIRECTION_PATTERN,
      matchWords(
        `(${RELATIVES})s (\\w+ )?(bed|cot|crib|desk|directions?|[kg]ua|head)`,
        `(for|should|does|can) (my |our |a )?(${RELATIVES}|he|she|him|her)(?! and)`,
        's?he was born',
        '(his|her) (\\w+ )?(bed|desk|directions?|[kg]ua|head)',
      ),
    ],
    writeAnswer: answerDirections,
  },
  {
    patterns: [
      matchWords(
        `should (my|our) (${RELATIVES}) wear`,
        `(${RELATIVES})s (lucky )?(aura|colou?rs?|numbers|elements?)`,
      ),
    ],
    writeAnswer: () => ({
      text: 'That comes from a person’s own birth date, and I hold only your chart. Save their details in Compatibility, and Four Pillars will show which elements help them.',
    }),
  },
  {
    subject: 'compatibility',
    patterns: [
      matchWords(`(${RELATIVES})s?|s?hes?|someone|boss|crush`),
      matchWords('born|compatib\\w+|match|suit'),
    ],
    writeAnswer: answerMatch,
  },
];
