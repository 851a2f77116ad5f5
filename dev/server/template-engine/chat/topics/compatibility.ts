import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ANIMAL_LORE } from '@fsf/lore/animals';
import { addArticle, ANIMAL_NAMES, formatList, formatYearSign } from '@fsf/lore/names';
import {
  BRANCHES,
  getBranchRelation,
  getClashingBranch,
  listAlliedBranches,
  type Branch,
  type BranchRelation,
} from '@fsf/metaphysics';
import { matchName, matchWords, PEOPLE } from '../question/patterns';
import type { Answer, ChatInput, Topic } from '../topic';

export const ANIMALS = `(${BRANCHES.join('|')})s?`;

const CIRCLE_REASON =
  'The twelve animals stand in a circle. Those four steps apart are allies, those opposite clash, and each has one secret friend.';

const PAIR_VERDICTS: Record<BranchRelation, string> = {
  sixHarmony: 'are secret friends, one of the six harmonies: each supplies what the other forgets',
  trine: 'belong to the same trine of allies, and tend to want the same things',
  clash:
    'sit opposite each other, which is a clash: lively, and workable once it is agreed who decides what',
  same: 'are the same sign, quick to understand each other and prone to the same blind spots',
  neutral: 'are a neutral pair, neither harmony nor clash, so habit decides how it goes',
};

const MATCH_WORDS = '(in)?compatib\\w+|gets? (on|along)|match';

function describePair(first: Branch, second: Branch): string {
  return `${ANIMAL_NAMES[first]} and ${ANIMAL_NAMES[second]} ${PAIR_VERDICTS[getBranchRelation(first, second)]}. ${ANIMAL_LORE[second].handling}`;
}

export function describeAllies({ chart: { zodiac } }: SeekerFacts): string {
  const allies = listAlliedBranches(zodiac).map((ally) => ANIMAL_NAMES[ally]);
  return `You are most at ease with ${formatList(allies)}, and strike sparks with the ${ANIMAL_NAMES[getClashingBranch(zodiac)]}.`;
}

/** The seeker's own animal completes the pair when the question names fewer than two others. */
function answerAnimalPair({ question, facts }: ChatInput): Answer {
  const { zodiac } = facts.chart;
  const [second = zodiac, first = zodiac] = BRANCHES.filter(
    (branch) => branch !== zodiac && matchName(branch).test(question),
  );
  return {
    text: describePair(first, second),
    reason: CIRCLE_REASON,
    more: [describeAllies(facts)],
  };
}

function answerAllies({ request, facts }: ChatInput): Answer {
  const { zodiac } = facts.chart;
  const others = [...listAlliedBranches(zodiac), getClashingBranch(zodiac)];
  const secretFriend = others.find((other) => getBranchRelation(zodiac, other) === 'sixHarmony');
  return {
    opening:
      secretFriend && request.includes('secret friend')
        ? `Your secret friend is the ${ANIMAL_NAMES[secretFriend]}.`
        : undefined,
    text: `You are ${addArticle(formatYearSign(facts.chart))}. ${describeAllies(facts)} Tell me someone’s birth year, and I will compare the two of you.`,
    reason: CIRCLE_REASON,
    more: others.map((other) => describePair(zodiac, other)),
  };
}

export const COMPATIBILITY_TOPICS: Topic[] = [
  {
    subject: 'compatibility',
    patterns: [
      matchWords(ANIMALS),
      matchWords(
        `${MATCH_WORDS}|${PEOPLE}|s?hes?|boss|crush|dat(e|ing) an?|marry|together`,
        `(me|${ANIMALS}) (and|with|plus|vs) (an? )?${ANIMALS}|(for|with|suit) me`,
        `^(and|what about|how about) (an? |the )?${ANIMALS}$`,
      ),
    ],
    exclusion: matchWords(
      `(my|our|pet) ${ANIMALS}(?! (${PEOPLE}))`,
      'tigers eye|statue|who (is|are|am|should)|(which|what) (signs|animals)',
    ),
    writeAnswer: answerAnimalPair,
  },
  {
    subject: 'compatibility',
    patterns: [
      matchWords(
        `${MATCH_WORDS}|allies|secret friend`,
        '(which|what) (\\w+ ){0,3}(animals|signs)|(animal|sign) .*(clash\\w*|avoid|away|marry|partner|suits?)',
        'who should(nt)? i (not )?(date|marry|avoid|stay away)',
      ),
    ],
    exclusion: matchWords(
      'colou?rs?|crystals?|stones?|directions?|careers?|jobs?|won|match my|get on with (my )?work',
    ),
    writeAnswer: answerAllies,
  },
];
