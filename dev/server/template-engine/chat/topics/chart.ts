import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ANIMAL_LORE } from '@fsf/lore/animals';
import { TEN_GOD_OPENINGS } from '@fsf/lore/daily/stem-openings';
import { MANSION_LORE } from '@fsf/lore/directions';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { DAY_MASTER_LORE } from '@fsf/lore/four-pillars/day-master';
import { explainMansion } from '@fsf/lore/kua-reasons';
import {
  addArticle,
  ELEMENT_NAMES,
  formatList,
  formatStem,
  formatYearSign,
  KUA_GROUP_NAMES,
} from '@fsf/lore/names';
import {
  ELEMENTS,
  getRelatedElement,
  rateDirection,
  type Direction,
  type Element,
  type Kua,
} from '@fsf/metaphysics';
import { ASPECT_PATTERNS } from '../aspects';
import { findNamedDirections, findNamedItems } from '../question/named-values';
import {
  AVOIDANCE_PATTERN,
  DIRECTION_PATTERN,
  HOME_SECTOR_PATTERN,
  matchAny,
  matchWords,
  YEAR_PATTERN,
} from '../question/patterns';
import { explainTerm, formatDirections, formatMansionDirection, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { ANIMALS, describeAllies } from './compatibility';

const SCORES_REASON =
  'Your birth year’s element counts for 40%, your animal’s for 30%, and your birth season’s for 30%. Three sources cannot cover five elements, so everyone lacks at least two.';

function formatElements(elements: Element[]): string {
  return formatList(elements.map((element) => ELEMENT_NAMES[element]));
}

export function answerSign({ facts }: ChatInput): Answer {
  return {
    text: `You are ${addArticle(formatYearSign(facts.chart))}, counting the year from 4 February. ${describeAllies(facts)}`,
    reason: explainTerm('chineseYear'),
    more: [describeCharacter(facts)],
  };
}

function describeCharacter({ chart, elementBalance: { weakest } }: SeekerFacts): string {
  return `As ${addArticle(formatYearSign(chart))}, you are said to bring ${ANIMAL_LORE[chart.zodiac].gift}. ${ELEMENT_NAMES[weakest]} is your weakest element, so ${ELEMENT_LORE[weakest].quality} may take more practice. ${ELEMENT_LORE[weakest].habit}`;
}

function answerFourPillars({ facts: { fourPillars, day } }: ChatInput): Answer {
  const { dayMaster, helpfulElements, tenGodOfDay } = fourPillars;
  const { image, portrait } = DAY_MASTER_LORE[dayMaster];
  return {
    text: joinSentences(
      `In your Four Pillars, the day master, which stands for you, is ${formatStem(dayMaster)}, ${image.toLowerCase()}.`,
      portrait,
      helpfulElements.length > 0
        ? `It is helped by ${formatElements(helpfulElements)}.`
        : 'Add your hour of birth in Settings to learn which elements help it.',
    ),
    reason: explainTerm('dayMaster'),
    more: [TEN_GOD_OPENINGS[tenGodOfDay](ELEMENT_NAMES[day.dayElement])],
  };
}

function describeDirection(kua: Kua, direction: Direction): string {
  const { advice } = MANSION_LORE[rateDirection(kua, direction).mansion];
  return `${explainMansion(kua, direction).text} ${advice}`;
}

function answerDirections({ question, request, facts }: ChatInput): Answer {
  const { kua, kuaGroup } = facts.chart;
  const good = `You are Kua ${kua}, of the ${KUA_GROUP_NAMES[kuaGroup]}, and your best direction is ${formatMansionDirection(facts, 'shengQi')}. All four good ones, in order, are ${formatDirections(facts, 'good')}.`;
  const poor = `Your four directions to avoid, mildest first, are ${formatDirections(facts, 'caution')}. They matter only where you stay for hours: in bed and at your desk.`;
  const reason = explainTerm('kua');
  const namedDirections = findNamedDirections(question).slice(0, 2);
  if (namedDirections.length > 0 && !question.includes('group')) {
    const verdicts = namedDirections.map((direction) => describeDirection(kua, direction));
    return { text: verdicts.join('\n\n'), reason, more: [good, poor] };
  }
  const uses = facts.directions
    .slice(0, 2)
    .map(({ direction }) => describeDirection(kua, direction));
  return AVOIDANCE_PATTERN.test(request)
    ? { text: poor, reason, more: [good, ...uses] }
    : { text: good, reason, more: [...uses, poor] };
}

function adviseStrengthening(overview: string, element: Element): Answer {
  const { strengthening, habit, materials } = ELEMENT_LORE[element];
  return {
    text: `${overview} ${strengthening}`,
    reason: SCORES_REASON,
    more: [
      `At home, ${ELEMENT_NAMES[element]} comes in through ${formatList(materials)}. One piece in the room you use most is enough.`,
      habit,
    ],
  };
}

export function answerElements({ question, facts }: ChatInput): Answer {
  const { elementScores, yearElement } = facts.chart;
  const { strongest, weakest, missing } = facts.elementBalance;
  const [element] = findNamedItems(question, ELEMENTS);
  if (!element || matchWords('am i').test(question)) {
    return adviseStrengthening(
      `Your year element is ${ELEMENT_NAMES[yearElement]}. Your chart is ${elementScores[strongest]}% ${ELEMENT_NAMES[strongest]}, its largest share, and lacks ${formatElements(missing)}; ${ELEMENT_NAMES[weakest]} is your weakest.`,
      weakest,
    );
  }
  if (missing.includes(element))
    return adviseStrengthening(
      `${ELEMENT_NAMES[element]} brings ${ELEMENT_LORE[element].quality}, and your chart has none of its own.`,
      element,
    );
  return {
    text: `${ELEMENT_NAMES[element]} brings ${ELEMENT_LORE[element].quality}, and makes up ${elementScores[element]}% of your chart. You need add no more, and ${ELEMENT_NAMES[getRelatedElement(element, 'generates')]} draws off any excess.`,
    reason: SCORES_REASON,
    more: [`${ELEMENT_NAMES[weakest]} is your weakest element. ${ELEMENT_LORE[weakest].habit}`],
  };
}

export const CHART_TOPICS: Topic[] = [
  {
    subject: 'your Four Pillars',
    patterns: [matchAny(ASPECT_PATTERNS.fourPillars, matchWords('birth chart'))],
    writeAnswer: answerFourPillars,
  },
  {
    subject: 'your directions',
    patterns: [
      matchWords(
        'directions?|[kg]ua|face|facing|(which|what) way|be looking',
        'bearings?|compass|orient\\w*|(east|west) group',
      ),
    ],
    writeAnswer: answerDirections,
  },
  {
    subject: 'your directions',
    patterns: [DIRECTION_PATTERN, matchWords('for me|ok|okay|good|bad|better|(un)?lucky')],
    exclusion: matchAny(HOME_SECTOR_PATTERN, YEAR_PATTERN),
    writeAnswer: answerDirections,
  },
  {
    subject: 'your elements',
    patterns: [matchWords('element\\w*|balanc\\w+|my chart', ...ELEMENTS)],
    exclusion: matchWords(`${ANIMALS} (year|day)|todays element`),
    writeAnswer: answerElements,
  },
  {
    subject: 'your character',
    patterns: [
      matchWords('personality|character|strengths|weaknesses|about (me|myself)|am i like'),
    ],
    writeAnswer: (input) => ({
      text: describeCharacter(input.facts),
      reason: SCORES_REASON,
      more: [answerFourPillars(input).text, describeAllies(input.facts)],
    }),
  },
  {
    subject: 'your sign',
    patterns: [
      matchWords(
        'zodiac|animal|(my|what|which|chinese) sign|born',
        `(am i|im|i am|i was) an? ${ANIMALS}`,
      ),
    ],
    writeAnswer: answerSign,
  },
];
