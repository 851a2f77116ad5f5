import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { TEN_GOD_OPENINGS } from '@fsf/lore/daily/stem-openings';
import { MANSION_LORE } from '@fsf/lore/directions';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { GLOSSARY } from '@fsf/lore/glossary';
import { explainMansion } from '@fsf/lore/kua-reasons';
import {
  addArticle,
  ANIMAL_NAMES,
  ELEMENT_NAMES,
  formatList,
  formatStem,
  formatYearSign,
  KUA_GROUP_NAMES,
} from '@fsf/lore/names';
import {
  BRANCHES,
  ELEMENTS,
  getBranchRelation,
  getClashingBranch,
  getItemAt,
  getRelatedElement,
  listAlliedBranches,
  rateDirection,
  type BranchRelation,
} from '@fsf/metaphysics';
import {
  describeMansion,
  findNamedDirection,
  formatDirections,
  formatMansionDirection,
  joinSentences,
} from './sentences';
import {
  AVOIDANCE_PATTERN,
  findNamedItem,
  matchWords,
  type Answer,
  type ChatInput,
  type Topic,
} from './topic';

const PAIR_VERDICTS: Record<BranchRelation, string> = {
  sixHarmony: 'are secret friends, one of the six harmonies: each supplies what the other forgets',
  trine: 'belong to the same trine of allies, and tend to want the same things',
  clash:
    'sit opposite each other, which is a clash: lively, and workable once you agree who decides what',
  same: 'are the same sign, so you understand each other quickly and share the same blind spots',
  neutral: 'are a neutral pair, neither harmony nor clash, so it is what you make of it',
};

function describeAllies({ chart }: SeekerFacts): string {
  const allies = listAlliedBranches(chart.zodiac);
  const secretFriend = getItemAt(
    allies.filter((ally) => getBranchRelation(ally, chart.zodiac) === 'sixHarmony'),
    0,
  );
  return `You are most at ease with ${formatList(allies.map((ally) => ANIMAL_NAMES[ally]))}, and strike sparks with the ${ANIMAL_NAMES[getClashingBranch(chart.zodiac)]}. The ${ANIMAL_NAMES[secretFriend]} is your secret friend, the closest of all.`;
}

export function answerSign({ facts }: ChatInput): Answer {
  return {
    text: `You are ${addArticle(formatYearSign(facts.chart))}. ${describeAllies(facts)}`,
    reason: GLOSSARY.zodiac.text,
    more: [
      `Your ${ELEMENT_NAMES[facts.chart.yearElement]} brings ${ELEMENT_LORE[facts.chart.yearElement].quality}. For a particular person, Compatibility in Tools compares elements as well as animals.`,
    ],
  };
}

function answerDirections({ question, facts }: ChatInput): Answer {
  const { kua, kuaGroup } = facts.chart;
  const good = `You are Kua ${kua}, of the ${KUA_GROUP_NAMES[kuaGroup]}, and your best direction is ${formatMansionDirection(facts, 'shengQi')}. All four good ones, in order, are ${formatDirections(facts, 'good')}.`;
  const poor = `Your four directions to avoid, mildest first, are ${formatDirections(facts, 'caution')}. They matter only where you stay for hours: in bed and at your desk.`;
  const uses = (['shengQi', 'tianYi'] as const).map(
    (mansion) => `${describeMansion(facts, mansion)} ${MANSION_LORE[mansion].advice}`,
  );
  const reason = GLOSSARY.eightMansions.text;
  const direction = findNamedDirection(question);
  if (direction && !question.includes('group')) {
    const { advice } = MANSION_LORE[rateDirection(kua, direction).mansion];
    return { text: `${explainMansion(kua, direction).text} ${advice}`, reason, more: [good, poor] };
  }
  return AVOIDANCE_PATTERN.test(question)
    ? { text: poor, reason, more: [good, ...uses] }
    : { text: good, reason, more: [...uses, poor] };
}

function answerElements({ question, facts }: ChatInput): Answer {
  const { elementScores, yearElement } = facts.chart;
  const { strongest, weakest } = facts.elementBalance;
  const asksForOwnElement = matchWords('am i|person').test(question);
  const namedElement = asksForOwnElement
    ? undefined
    : findNamedItem(question, ELEMENTS, (element) => element);
  const element = namedElement ?? weakest;
  const { strengthening, habit, materials, quality } = ELEMENT_LORE[element];
  const overview = namedElement
    ? `${ELEMENT_NAMES[element]} brings ${quality}, and makes up ${elementScores[element]}% of your chart.`
    : `Your year element is ${ELEMENT_NAMES[yearElement]}. ${ELEMENT_NAMES[strongest]} is strongest in your chart, at ${elementScores[strongest]}%, and ${ELEMENT_NAMES[weakest]} is your weakest.`;
  const reason =
    'Your birth year’s element counts for 40%, your animal’s for 30%, and your birth season’s for 30%. Three sources cannot cover five elements, so everyone lacks at least two.';
  if (elementScores[element] > 0)
    return {
      text: `${overview} You need add no more, and ${ELEMENT_NAMES[getRelatedElement(element, 'generates')]} draws off any excess. ${ELEMENT_NAMES[weakest]} is your weakest.`,
      reason,
    };
  return {
    text: `${overview} ${strengthening}`,
    reason,
    more: [
      habit,
      `At home, ${ELEMENT_NAMES[element]} comes in through ${formatList(materials)}. One piece in the room you use most is enough.`,
    ],
  };
}

export const COMPATIBILITY_TOPICS: Topic[] = [
  {
    subject: 'compatibility',
    patterns: [
      matchWords(...BRANCHES.map((branch) => `${branch}s?`), 'sheep'),
      /^(?!.*\b(year of|my (dog|rabbit|horse)|(\w+) (year|day) )\b)/,
    ],
    writeAnswer({ question, facts }) {
      const { zodiac } = facts.chart;
      const others = BRANCHES.filter((branch) => branch !== zodiac);
      const isSameSignPair = matchWords('both|another|also|too|two').test(question);
      const other =
        findNamedItem(question.replace('sheep', 'goat'), others, (branch) => branch) ??
        (isSameSignPair ? zodiac : undefined);
      return (
        other && {
          text: `${ANIMAL_NAMES[zodiac]} and ${ANIMAL_NAMES[other]} ${PAIR_VERDICTS[getBranchRelation(zodiac, other)]}. Compatibility, in Tools, adds the elements and gives a score.`,
          reason:
            'The twelve animals stand in a circle. Those four steps apart are allies, those opposite clash, and each has one secret friend.',
          more: [describeAllies(facts)],
        }
      );
    },
  },
  {
    subject: 'compatibility',
    patterns: [
      matchWords(
        'compatib\\w+|incompatible|get (on|along)|(best|good|ideal) match|(which|what) (\\w+ )?(animals|signs)|(animal|sign) .*clash\\w*|allies|secret friend|who should(nt)? i (not |avoid )?(date|dating|marry\\w*)',
      ),
    ],
    writeAnswer: answerSign,
  },
];

export const CHART_TOPICS: Topic[] = [
  {
    subject: 'your Four Pillars',
    patterns: [
      matchWords('day ?master|ba ?zi|pillars|birth chart|(helpful|useful|favou?rable) elements?'),
    ],
    writeAnswer({ facts: { fourPillars, day } }) {
      const helpful = formatList(
        fourPillars.helpfulElements.map((element) => ELEMENT_NAMES[element]),
      );
      return {
        text: joinSentences(
          `In your Four Pillars, the day master is ${formatStem(fourPillars.dayMaster)}: that is the character that stands for you.`,
          helpful
            ? `It is helped by ${helpful}.`
            : 'Which elements help it depends on your hour of birth, which you can add in Settings.',
          'The whole chart is in Tools.',
        ),
        reason: GLOSSARY.dayMaster.text,
        more: [TEN_GOD_OPENINGS[fourPillars.tenGodOfDay](ELEMENT_NAMES[day.dayElement])],
      };
    },
  },
  {
    subject: 'your directions',
    patterns: [
      matchWords(
        'directions?|[kg]ua|face|facing|(which|what) way|be looking|bearings?|compass|orient\\w*|(east|west) group',
        '^is (the )?(north|south|east|west).* for me',
      ),
    ],
    writeAnswer: answerDirections,
  },
  {
    subject: 'your elements',
    patterns: [
      matchWords('element\\w*|balanc\\w+|my chart', ...ELEMENTS),
      /^(?!.*\b(wood|fire|earth|metal|water) \w+ year)/,
    ],
    writeAnswer: answerElements,
  },
  {
    subject: 'your sign',
    patterns: [
      matchWords(
        'zodiac|animal|(my|what|which|chinese) sign|personality|about (me|myself)|born',
        `am i an? (${BRANCHES.join('|')})`,
      ),
    ],
    writeAnswer: answerSign,
  },
];
