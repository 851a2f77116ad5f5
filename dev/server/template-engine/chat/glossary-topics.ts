import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { GLOSSARY, GLOSSARY_TERMS, type GlossaryTerm } from '@fsf/lore/glossary';
import { ELEMENT_NAMES, formatSector, formatStem } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { MANSIONS } from '@fsf/metaphysics';
import { formatCurrentYear, joinSentences } from './sentences';
import {
  findNamedItem,
  matchWords,
  normalizeText,
  type Answer,
  type ChatInput,
  type Topic,
} from './topic';

/** Each term's title, and the other spellings that people use. */
const TERM_NAMES: (readonly [name: string, term: GlossaryTerm])[] = [
  ...GLOSSARY_TERMS.map((term) => [GLOSSARY[term].title, term] as const),
  ['chi', 'qi'],
  ['sheng chi', 'shengQi'],
  ['luo pan', 'luopan'],
  ['yin', 'yinYang'],
  ['yang', 'yinYang'],
  ['kua', 'kua'],
  ['gua', 'kua'],
  ['ba zi', 'fourPillars'],
  ['5 elements', 'fiveElements'],
  ['8 mansions', 'eightMansions'],
  ['4 pillars', 'fourPillars'],
  ['3 killings', 'threeKillings'],
  ['5 yellow', 'fiveYellow'],
  ['grand duke', 'taiSui'],
  ['san sha', 'threeKillings'],
  ['lo shu', 'loShu'],
  ['trine', 'trine'],
  ['command position', 'commandingPosition'],
  ['yi jing', 'iChing'],
  ['pa kua', 'bagua'],
  ['ba gua', 'bagua'],
];

/** Terms that nobody types by accident, so any mention of one is a question about it. */
const PROPER_TERMS: readonly GlossaryTerm[] = [
  ...MANSIONS,
  'taiSui',
  'suiPo',
  'threeKillings',
  'fiveYellow',
  'ghostMonth',
  'liChun',
  'luopan',
  'missingCorner',
];

function describeOwnValue(term: GlossaryTerm, facts: SeekerFacts): string | undefined {
  const { taiSui, suiPo, threeKillings, fiveYellow } = facts.year.afflictions;
  const ownDirection = facts.directions.find(({ mansion }) => mansion === term)?.direction;
  if (ownDirection) return `For you, that direction is ${formatSector(ownDirection)}.`;
  const values: Partial<Record<GlossaryTerm, string>> = {
    kua: `You are Kua ${facts.chart.kua}.`,
    aura: `Your aura today is ${facts.day.aura.color}.`,
    fiveElements: `Your year element is ${ELEMENT_NAMES[facts.chart.yearElement]}.`,
    dayMaster: `Yours is ${formatStem(facts.fourPillars.dayMaster)}.`,
    solarTerm: `We are now in ${SOLAR_TERM_LORE[facts.day.almanac.term].name}.`,
    taiSui: `${formatCurrentYear(facts)} it is in the ${formatSector(taiSui.direction)}.`,
    suiPo: `${formatCurrentYear(facts)} it is in the ${formatSector(suiPo.direction)}.`,
    threeKillings: `${formatCurrentYear(facts)} they are in the ${formatSector(threeKillings.direction)}.`,
    fiveYellow: `${formatCurrentYear(facts)} it is in the ${formatSector(fiveYellow)}.`,
  };
  return values[term];
}

function answerTerm({ question, facts }: ChatInput): Answer | undefined {
  // In "What is qi in feng shui?", feng shui is only the setting.
  const subject = question.replace(/\bin feng ?shui\b/, '');
  const term = findNamedItem(subject, TERM_NAMES, ([name]) => name)?.[1];
  return (
    term && {
      text: joinSentences(
        `${GLOSSARY[term].title}. ${GLOSSARY[term].text}`,
        describeOwnValue(term, facts),
      ),
    }
  );
}

const subject = 'the meaning of a term';
const properNames = TERM_NAMES.filter(([, term]) => PROPER_TERMS.includes(term));

export const GLOSSARY_TOPICS: Topic[] = [
  {
    subject,
    patterns: [matchWords(...properNames.map(([name]) => normalizeText(name)))],
    writeAnswer: answerTerm,
  },
  {
    subject,
    patterns: [
      matchWords(
        'whats|what (\\w+ )?(is|are)|mean\\w*|explain\\w*|defin\\w+|tell me about|how (does|do) .* work|understand|heard|stands? for|eli5',
      ),
      /^(?!.*\b(my|mine|our|for me|todays?|best|should|this year|drew|shar? (qi|chi)|bed|desk|door|\w*room|kitchen|cures? for|(wealth|money|love|career|lucky) (sector|area|corner)|(hexagram|card|number) \d+)\b)/,
    ],
    writeAnswer: answerTerm,
  },
];

/** Tried last: a bare term, such as "Bagua?". */
export const BARE_TERM_TOPIC: Topic = {
  subject,
  patterns: [matchWords('ba ?gua|qi|chi|yin|yang|trigrams?|palm lines|ten gods|lo shu')],
  writeAnswer: answerTerm,
};
