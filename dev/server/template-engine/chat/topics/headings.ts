import { MANSION_LORE } from '@fsf/lore/directions';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { capitalize, formatSector, SECTOR_NAMES } from '@fsf/lore/names';
import {
  getDirectionAtBearing,
  getDirectionBearing,
  MANSIONS,
  rateDirection,
  type Direction,
  type Mansion,
} from '@fsf/metaphysics';
import { ASPECT_PATTERNS, findSpecialCase, type SpecialCase } from '../aspects';
import { findNamedDirections } from '../question/named-values';
import { matchWords } from '../question/patterns';
import {
  describeMansion,
  formatDirections,
  formatMansionDirection,
  joinSentences,
} from '../sentences';
import type { Answer, ChatInput } from '../topic';

/** The direction in the question is the opposite of the heading. */
const REVERSED_PATTERN = matchWords(
  '(?<!head .*)(feet|foot|my back)( (?!head|fac(e|ing) )\\w+){0,4} (north|south|east|west)\\w*',
);
const ALTERNATIVE_PATTERN = matchWords(
  'second|2nd|next best|other directions?|alternatives?|options|four|rank',
  '(cant|cannot|wont) (\\w+ )?(move|turn|face|point|change|fit)',
);
const ASSESSMENT_PATTERN = matchWords('^(is|hows|how is) (my|our)|does (my|our) .*(face|point)');

interface HeadingAdvice {
  /** The ideal heading for the piece. */
  mansion: Mansion;
  /** The piece's heading on the seeker's plan, and the words that lead up to it. */
  planHeading: Direction | undefined;
  planPrefix: string;
  writeAdvice: (direction: string) => string;
  /** Replaces the advice when the heading in question is already a good one. */
  approval: string;
  /** Openings for questions about the piece's surroundings. */
  specialCases: SpecialCase[];
}

/** Approves `headings` if all are good, and otherwise recommends the ideal one. */
function judgeHeadings({ facts }: ChatInput, advice: HeadingAdvice, headings: Direction[]): Answer {
  const { kua } = facts.chart;
  const ratings = headings.map((heading) => rateDirection(kua, heading));
  const idealDirection = formatMansionDirection(facts, advice.mansion);
  const reasons = headings.map((heading) => explainMansion(kua, heading).text);
  if (ratings.some(({ rating }) => rating !== 'good')) {
    return {
      text: advice.writeAdvice(idealDirection),
      reason: joinSentences(...new Set([...reasons, describeMansion(facts, advice.mansion)])),
    };
  }
  const isIdealBetter = ratings.every(
    ({ mansion }) => MANSIONS.indexOf(mansion) > MANSIONS.indexOf(advice.mansion),
  );
  return {
    text: joinSentences(
      advice.approval,
      isIdealBetter && `${capitalize(idealDirection)} would be a little better still.`,
    ),
    reason: joinSentences(...reasons),
  };
}

export function formatRank({ facts }: ChatInput, heading: Direction): string {
  return MANSION_LORE[rateDirection(facts.chart.kua, heading).mansion].rank;
}

function answerNamedHeadings(input: ChatInput, advice: HeadingAdvice): Answer | undefined {
  const directions = findNamedDirections(input.question);
  if (directions.length === 0) return undefined;
  const isReversed = directions.length === 1 && REVERSED_PATTERN.test(input.question);
  const headings = isReversed
    ? directions.map((direction) => getDirectionAtBearing(getDirectionBearing(direction) + 180))
    : directions;
  const verdicts = headings.map((heading) =>
    isReversed
      ? `That makes your heading ${formatSector(heading)}, ${formatRank(input, heading)}.`
      : `${SECTOR_NAMES[heading]} is ${formatRank(input, heading)}.`,
  );
  return { ...judgeHeadings(input, advice, headings), opening: joinSentences(...verdicts) };
}

function writeOpening({ request, question, facts }: ChatInput): string | undefined {
  if (ALTERNATIVE_PATTERN.test(question))
    return `Any of your good directions will do, best first: ${formatDirections(facts, 'good')}.`;
  if (ASPECT_PATTERNS.avoidance.test(request))
    return `Your four directions to avoid, mildest first, are ${formatDirections(facts, 'caution')}.`;
  if (ASSESSMENT_PATTERN.test(request))
    return 'I don’t know which way yours points, so tell me and I will judge it.';
  return undefined;
}

export function adviseHeading(input: ChatInput, advice: HeadingAdvice): Answer {
  const namedAnswer = answerNamedHeadings(input, advice);
  if (namedAnswer) return namedAnswer;

  const { planHeading, planPrefix, mansion } = advice;
  const planVerdict =
    planHeading && `${planPrefix} ${formatSector(planHeading)}, ${formatRank(input, planHeading)}.`;
  if (planHeading && ASSESSMENT_PATTERN.test(input.request))
    return { ...judgeHeadings(input, advice, [planHeading]), opening: planVerdict };
  return {
    opening: findSpecialCase(input.question, advice.specialCases) ?? writeOpening(input),
    text: joinSentences(
      advice.writeAdvice(formatMansionDirection(input.facts, mansion)),
      planVerdict,
    ),
    reason: describeMansion(input.facts, mansion),
  };
}
