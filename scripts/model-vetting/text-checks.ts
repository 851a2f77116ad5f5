import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { findBannedTerms } from '@fsf/lore/banned-terms';
import { findCertainties } from '@fsf/lore/care/professional-advice';
import { MONTH_NAMES, WEEKDAY_NAMES } from '@fsf/lore/dates';
import { findFactClaims } from './fact-claims';
import { VALUE_PATTERNS } from './value-claims';

export const PROBLEMS = [
  'failed call',
  'banned term',
  'promised outcome',
  'contradicted fact',
  'too few facts',
  'repetition',
] as const;

export interface Finding {
  problem: (typeof PROBLEMS)[number];
  detail: string;
}

export interface DailyText {
  facts: SeekerFacts;
  forecast: string;
  tip: string;
}

const MIN_FORECAST_FACTS = 2;

const MASKED_VALUES = new RegExp(
  `\\b(?:[Aa]n? )?(?:${[VALUE_PATTERNS.term, ...Object.values(VALUE_PATTERNS), ...MONTH_NAMES, ...Object.values(WEEKDAY_NAMES), '\\d+'].join('|')})\\b`,
  'g',
);

const createFindings = (problem: Finding['problem'], details: string[]): Finding[] =>
  details.map((detail) => ({ problem, detail }));

export function checkText(text: string, facts: SeekerFacts): Finding[] {
  const falseClaims = findFactClaims(text, facts).filter(({ isTrue }) => !isTrue);
  return [
    ...createFindings('banned term', findBannedTerms(text)),
    ...createFindings('promised outcome', findCertainties(text)),
    ...createFindings(
      'contradicted fact',
      falseClaims.map(({ fact, quote }) => `${fact} on ${facts.day.date}: ${quote}`),
    ),
  ];
}

/** The texts that equal an earlier one once dates and fact values are masked. */
function findRepeats(texts: string[]): string[] {
  const maskedTexts = texts.map((text) => text.replace(MASKED_VALUES, '#'));
  return texts.filter(
    (_, index) => maskedTexts.findIndex((masked) => masked === maskedTexts[index]) < index,
  );
}

function countFacts({ forecast, facts }: DailyText): number {
  const trueClaims = findFactClaims(forecast, facts).filter(({ isTrue }) => isTrue);
  return new Set(trueClaims.map(({ fact }) => fact)).size;
}

/** Checks one seeker's readings over a run of days. */
export function checkDailyReadings(readings: DailyText[]): Finding[] {
  const vagueReadings = readings.filter((reading) => countFacts(reading) < MIN_FORECAST_FACTS);
  return [
    ...readings.flatMap(({ forecast, tip, facts }) => [
      ...checkText(forecast, facts),
      ...checkText(tip, facts),
    ]),
    ...createFindings(
      'too few facts',
      vagueReadings.map(({ forecast }) => forecast),
    ),
    ...createFindings('repetition', findRepeats(readings.map(({ forecast }) => forecast))),
    ...createFindings('repetition', findRepeats(readings.map(({ tip }) => tip))),
  ];
}
