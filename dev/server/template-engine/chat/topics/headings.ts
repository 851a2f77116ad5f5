import { MANSION_LORE } from '@fsf/lore/directions';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { capitalize, formatSector, SECTOR_NAMES } from '@fsf/lore/names';
import { MANSIONS, rateDirection, type Direction, type Mansion } from '@fsf/metaphysics';
import { findNamedDirections } from '../question/named-values';
import { describeMansion, formatMansionDirection, joinSentences } from '../sentences';
import type { Answer, ChatInput } from '../topic';

interface HeadingAdvice {
  /** The ideal heading for the piece. */
  mansion: Mansion;
  /** The piece's heading on the seeker's plan, and the words that lead up to it. */
  planHeading: Direction | undefined;
  planPrefix: string;
  writeAdvice: (direction: string) => string;
  /** Replaces the advice when the heading in question is already a good one. */
  approval: string;
}

/** Evaluates the headings that the question or the plan gives, before recommending another. */
export function adviseHeading({ question, facts }: ChatInput, advice: HeadingAdvice): Answer {
  const { kua } = facts.chart;
  const namedHeadings = findNamedDirections(question);
  const planHeading = namedHeadings.length === 0 ? advice.planHeading : undefined;
  const headings = (planHeading ? [planHeading] : namedHeadings).map((heading) =>
    rateDirection(kua, heading),
  );
  const verdicts = headings.map(({ direction, mansion }) =>
    planHeading
      ? `${advice.planPrefix} ${formatSector(direction)}, ${MANSION_LORE[mansion].rank}.`
      : `${SECTOR_NAMES[direction]} is ${MANSION_LORE[mansion].rank}.`,
  );
  const idealDirection = formatMansionDirection(facts, advice.mansion);
  if (headings.length === 0 || headings.some(({ rating }) => rating !== 'good')) {
    return {
      text: joinSentences(...verdicts, advice.writeAdvice(idealDirection)),
      reason: describeMansion(facts, advice.mansion),
    };
  }

  const isIdealBetter = headings.every(
    ({ mansion }) => MANSIONS.indexOf(mansion) > MANSIONS.indexOf(advice.mansion),
  );
  return {
    text: joinSentences(
      ...verdicts,
      advice.approval,
      isIdealBetter && `${capitalize(idealDirection)} would be a little better still.`,
    ),
    reason: joinSentences(...headings.map(({ direction }) => explainMansion(kua, direction).text)),
  };
}
