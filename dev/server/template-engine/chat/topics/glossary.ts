import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatLunarDate } from '@fsf/lore/dates';
import { GLOSSARY, GLOSSARY_TERMS, type GlossaryTerm } from '@fsf/lore/glossary';
import {
  addArticle,
  ELEMENT_NAMES,
  formatSector,
  formatStem,
  formatYearSign,
  KUA_GROUP_NAMES,
} from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { STAR_LORE } from '@fsf/lore/stars';
import { MANSIONS } from '@fsf/metaphysics';
import { withAskedYear } from '../asked-period';
import { findNamedItems } from '../question/named-values';
import { matchName, matchWords } from '../question/patterns';
import { formatYearPrefix, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

/** The other names and spellings that people use for a term. */
// prettier-ignore
const TERM_ALIASES: Partial<Record<GlossaryTerm, string>> = {
  qi: 'chi|ki', shengQi: 'sheng chi', luopan: 'luo pan|lo pan', yinYang: 'yin|yang',
  kua: 'kua|gua', kuaGroup: 'east group|west group', fourPillars: 'ba zi|4 pillars',
  fiveElements: '5 elements', eightMansions: '8 mansions|ba zhai', fiveYellow: '5 yellow|wu wang',
  threeKillings: '3 killings|san sha', taiSui: 'grand duke', loShu: 'lo shu|luo shu|magic square',
  commandingPosition: 'command position|power position', iChing: 'yi jing|book of changes',
  bagua: 'pa kua|ba gua|btb', almanac: 'tong shu|tong sheng|tung shing', mingTang: 'bright hall',
  generatingCycle: 'productive cycle|productive and|creative cycle', controllingCycle: 'destructive cycle',
  helpfulElements: 'favourable element|favorable element|useful god', zodiac: 'chinese zodiac',
};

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
  'mingTang',
  'commandingPosition',
];

/** Terms that are also everyday words, or part of most questions. */
// prettier-ignore
const EVERYDAY_TERMS: readonly GlossaryTerm[] = [
  'fengShui', 'sector', 'cure', 'form', 'harm', 'period', 'facing', 'sitting', 'punishment', 'mounts',
];

const DEFINITION_PATTERN = matchWords(
  'whats|what (\\w+ ){0,3}(is|are)|difference|mean\\w*|explain\\w*|defin\\w+|tell me about',
  'how (does|do) .* work|understand|heard|stands? for|eli5',
);

/** An everyday word is defined only when nothing else is asked. */
const EVERYDAY_DEFINITION_PATTERN = new RegExp(
  `^(what( exactly)?( is|s| are| does| means)|explain|define|how does|tell me about) (an? |the )?(feng shui )?(${EVERYDAY_TERMS.map((term) => matchName(GLOSSARY[term].title).source).join('|')})( (\\d|school|direction|means?|work|exactly|all|about|in tradition))*$`,
);

/** The question applies a term to the seeker's own case, and needs more than its definition. */
const APPLICATION_PATTERN = matchWords(
  'my|mine|our|for me|am i|i am|todays?|tomorrows?|(this|next) year|should|drew',
  'best|worst|good|bad|luckiest|bed|desk|door|\\w*room|kitchen|shar? (qi|chi)|cures? for',
  '(wealth|money|love|career|lucky) (sector|area|corner)|(hexagram|card|number|kua) \\d+',
);

const QUIET_SECTOR_CURE =
  'It needs no object. Use that side as usual, and put off any drilling there.';

const TERM_CURES: Partial<Record<GlossaryTerm, string>> = {
  fiveYellow: STAR_LORE[5].cure,
  taiSui: QUIET_SECTOR_CURE,
  suiPo: QUIET_SECTOR_CURE,
  threeKillings: QUIET_SECTOR_CURE,
};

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
    kuaGroup: `You are of the ${KUA_GROUP_NAMES[facts.chart.kuaGroup]}.`,
    zodiac: `You are ${addArticle(formatYearSign(facts.chart))}.`,
    aura: `Your aura today is ${facts.day.aura.color}.`,
    fiveElements: `Your year element is ${ELEMENT_NAMES[facts.chart.yearElement]}.`,
    dayMaster: `Yours is ${formatStem(facts.fourPillars.dayMaster)}.`,
    lunarDate: `Today is ${formatLunarDate(facts.day.almanac.lunar).toLowerCase()}.`,
    solarTerm: `We are now in ${SOLAR_TERM_LORE[facts.day.almanac.term].name}.`,
    taiSui: `${yearPrefix} the Grand Duke is in the ${formatSector(taiSui.direction)}.`,
    suiPo: `${yearPrefix} it is in the ${formatSector(suiPo.direction)}.`,
    threeKillings: `${yearPrefix} they are in the ${formatSector(threeKillings.direction)}.`,
    fiveYellow: `${yearPrefix} it is in the ${formatSector(fiveYellow)}.`,
  };
  return values[term];
}

function findTerms(text: string): GlossaryTerm[] {
  return findNamedItems(text, GLOSSARY_TERMS, (term) => [
    GLOSSARY[term].title,
    ...(TERM_ALIASES[term]?.split('|') ?? []),
  ]);
}

function isTechnicalTerm(term: GlossaryTerm): boolean {
  return !EVERYDAY_TERMS.includes(term);
}

function answerTerms({ request, question, facts }: ChatInput, year: YearFacts): Answer {
  const terms = [...new Set([...findTerms(request), ...findTerms(question)])];
  const technicalTerms = terms.filter(isTechnicalTerm).slice(0, 2);
  const asksOwnValue = matchWords('wheres?|my|mine').test(request);
  const definitions = (technicalTerms.length > 0 ? technicalTerms : terms.slice(0, 1)).map(
    (term) => {
      const { title, text } = GLOSSARY[term];
      const ownValue = describeOwnValue(term, facts, year);
      return joinSentences(`${title}.`, ...(asksOwnValue ? [ownValue, text] : [text, ownValue]));
    },
  );
  return { text: definitions.join('\n\n'), more: terms.flatMap((term) => TERM_CURES[term] ?? []) };
}

function createTermTopic(
  isIncluded: (term: GlossaryTerm) => boolean,
  ...patterns: RegExp[]
): Topic {
  return {
    subject: 'the meaning of a term',
    patterns: [...patterns, { test: (question) => findTerms(question).some(isIncluded) }],
    writeAnswer: withAskedYear(answerTerms),
  };
}

export const GLOSSARY_TOPICS: Topic[] = [
  createTermTopic((term) => PROPER_TERMS.includes(term)),
  { ...createTermTopic(isTechnicalTerm, DEFINITION_PATTERN), exclusion: APPLICATION_PATTERN },
  createTermTopic(isTechnicalTerm, matchWords('how .*(calculat\\w+|work(ed)? out)|comes? from')),
  createTermTopic(() => true, EVERYDAY_DEFINITION_PATTERN),
];

/** Takes a term that is a question on its own, such as "Bagua?", when no other topic matches. */
export const BARE_TERM_TOPIC = createTermTopic(isTechnicalTerm);
