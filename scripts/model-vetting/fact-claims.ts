import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ANIMAL_NAMES } from '@fsf/lore/names';
import { BRANCHES, getBranchRelation, getDayFacts, isHarmony } from '@fsf/metaphysics';
import { findMentionedDays, findSectors, findStars, splitSentences } from '@fsf/lore/mentions';
import { VALUE_CLAIMS } from './value-claims';

interface FactClaim {
  fact: string;
  quote: string;
  isTrue: boolean;
}

const COMPILED_CLAIMS = VALUE_CLAIMS.flatMap((claim) =>
  claim.phrasings.map((phrasing) => ({ ...claim, pattern: new RegExp(`\\b${phrasing}\\b`, 'g') })),
);

const normalizeValue = (value: unknown) => String(value).toLowerCase().replace('-', '');

function findValueClaims(text: string, facts: SeekerFacts): FactClaim[] {
  const dates = findMentionedDays(text, facts.day.date);
  const days = [facts.day, ...dates.map((date) => getDayFacts(facts.chart, date))];
  return COMPILED_CLAIMS.flatMap(({ fact, pattern, getTrueValues }) =>
    [...text.matchAll(pattern)].map((match) => ({
      fact,
      quote: match[0],
      isTrue: getTrueValues(facts, days)
        .map(normalizeValue)
        .includes(normalizeValue(match.at(-1))),
    })),
  );
}

/** A passage that names one star and one sector claims that the star is there. */
function findStarClaim(passage: string, { year, nextYear, month }: SeekerFacts): FactClaim[] {
  const [star, ...otherStars] = findStars(passage);
  const [sector, ...otherSectors] = findSectors(passage);
  if (!star || !sector || otherStars.length > 0 || otherSectors.length > 0) return [];
  const charts = /this year/i.test(passage) ? [year] : [year, nextYear, month];
  return [
    { fact: 'star', quote: passage, isTrue: charts.some(({ stars }) => stars[sector] === star) },
  ];
}

/** A sentence that names two animals, without negation, may claim a clash or a harmony. */
function findRelationClaim(sentence: string): FactClaim[] {
  const [first, second, third] = BRANCHES.filter((branch) =>
    sentence.includes(ANIMAL_NAMES[branch]),
  );
  if (!first || !second || third || /\b(neither|no|not)\b/.test(sentence)) return [];
  const relation = getBranchRelation(first, second);
  if (/\b(clash|opposite)/.test(sentence)) {
    return [{ fact: 'relation', quote: sentence, isTrue: relation === 'clash' }];
  }
  return /\b(harmon|sides? with|pairs? with|secret friend|allies|trine)/.test(sentence)
    ? [{ fact: 'relation', quote: sentence, isTrue: isHarmony(relation) }]
    : [];
}

/**
 * The statements of `text` that can be compared with `facts`. It recognizes common English
 * phrasings only, so a false statement in other words is missed.
 */
export function findFactClaims(text: string, facts: SeekerFacts): FactClaim[] {
  const sentences = splitSentences(text);
  const starClaims = sentences.flatMap((sentence) => findStarClaim(sentence, facts));
  return [
    ...findValueClaims(text, facts),
    ...(starClaims.length > 0 ? starClaims : findStarClaim(text, facts)),
    ...sentences.flatMap(findRelationClaim),
  ];
}
