import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatLunarDate } from '@fsf/lore/dates';
import { GLOSSARY, GLOSSARY_TERMS, type GlossaryTerm } from '@fsf/lore/glossary';
import { ELEMENT_NAMES, formatSector, formatStem } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { MANSIONS } from '@fsf/metaphysics';
import { withAskedYear } from '../asked-period';
import { matchName, matchWords } from '../question/patterns';
import { formatYearPrefix, joinSentences } from '../sentences';
import type { Topic } from '../topic';

type TermName = readonly [name: string, term: GlossaryTerm];

/** Each term's title, and the other spellings that people use. */
const TERM_NAMES: TermName[] = [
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

/** Terms that are a question on their own, such as "Bagua?", when no other topic matches. */
const BARE_TERMS: readonly GlossaryTerm[] = [
  'bagua',
  'qi',
  'yinYang',
  'trigram',
  'tenGods',
  'loShu',
];

const DEFINITION_PATTERN = matchWords(
  'whats|what (\\w+ )?(is|are)|mean\\w*|explain\\w*|defin\\w+|tell me about',
  'how (does|do) .* work|understand|heard|stands? for|eli5',
);

/** The question applies a term to the seeker's own case, and needs more than its definition. */
const APPLICATION_PATTERN = matchWords(
  'my|mine|our|for me|todays?|(this|next) year|should|drew',
  'best|worst|good|bad|luckiest|bed|desk|door|\\w*room|kitchen|shar? (qi|chi)|cures? for',
  '(wealth|money|love|career|lucky) (sector|area|corner)|(hexagram|card|number) \\d+',
);

function describeOwnValue(
  term: GlossaryTerm,
  facts: SeekerFacts,
  year: YearFacts,
): string | undefined {
  const { taiSui, suiPo, threeKillings, fiveYellow } = year.afflictions;
  const yearPrefix = formatYearPrefix(facts, year);
  const ownDirection = facts.directions.find(({ mansion }) => mansion === term)?.direction;
  if (ownDirection) return `For you, that direction is ${formatSector(ownDirection)}.`;
  const values: Partial<Record<GlossaryTerm, string>> = {
    kua: `You are Kua ${facts.chart.kua}.`,
    aura: `Your aura today is ${facts.day.aura.color}.`,
    fiveElements: `Your year element is ${ELEMENT_NAMES[facts.chart.yearElement]}.`,
    dayMaster: `Yours is ${formatStem(facts.fourPillars.dayMaster)}.`,
    lunarDate: `Today is ${formatLunarDate(facts.day.almanac.lunar).toLowerCase()}.`,
    solarTerm: `We are now in ${SOLAR_TERM_LORE[facts.day.almanac.term].name}.`,
    taiSui: `${yearPrefix} it is in the ${formatSector(taiSui.direction)}.`,
    suiPo: `${yearPrefix} it is in the ${formatSector(suiPo.direction)}.`,
    threeKillings: `${yearPrefix} they are in the ${formatSector(threeKillings.direction)}.`,
    fiveYellow: `${yearPrefix} it is in the ${formatSector(fiveYellow)}.`,
  };
  return values[term];
}

/** One topic for each name of `terms`. Longer names come first, so "sheng qi" wins over "qi". */
function createTermTopics(terms: readonly GlossaryTerm[]): Topic[] {
  return TERM_NAMES.filter(([, term]) => terms.includes(term))
    .sort(([first], [second]) => second.length - first.length)
    .map(([name, term]) => ({
      subject: 'the meaning of a term',
      patterns: [matchName(name)],
      writeAnswer: withAskedYear(({ facts }, year) => ({
        text: joinSentences(
          `${GLOSSARY[term].title}. ${GLOSSARY[term].text}`,
          describeOwnValue(term, facts, year),
        ),
      })),
    }));
}

export const GLOSSARY_TOPICS: Topic[] = [
  ...createTermTopics(PROPER_TERMS),
  ...createTermTopics(GLOSSARY_TERMS).map((topic) => ({
    ...topic,
    patterns: [DEFINITION_PATTERN, ...topic.patterns],
    exclusion: APPLICATION_PATTERN,
  })),
];

export const BARE_TERM_TOPICS = createTermTopics(BARE_TERMS);
