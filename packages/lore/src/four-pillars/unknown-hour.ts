import { getDoubleHour, type FourPillars, type HourComparison } from '@fsf/metaphysics';
import { formatDoubleHour } from '../dates';
import type { ExplanationPoint } from '../explanation';
import { formatList } from '../names';
import { formatElements } from './day-master';

function describeStrengths({ strengths }: HourComparison): ExplanationPoint {
  const names = formatList(
    strengths.map(({ strength }) => strength),
    'or',
  );
  if (strengths.length === 1) {
    return {
      rating: 'good',
      title: 'The strength holds',
      text: `The day master is ${names} in all twelve hours.`,
    };
  }
  const [, ...rarerStrengths] = [...strengths].sort(
    (first, second) => second.hours.length - first.hours.length,
  );
  const exceptions = rarerStrengths.map(
    ({ strength, hours }) =>
      `It is ${strength} only at ${formatList(hours.map(getDoubleHour).map(formatDoubleHour))}.`,
  );
  return {
    rating: 'neutral',
    title: 'The strength depends on the hour',
    text: `The day master may be ${names}. ${exceptions.join(' ')}`,
  };
}

function describeHelpfulElements({
  alwaysHelpful,
  sometimesHelpful,
}: HourComparison): ExplanationPoint {
  const certain =
    alwaysHelpful.length > 0
      ? `In all twelve hours the chart is helped by ${formatElements(alwaysHelpful)}.`
      : 'No element helps in all twelve hours.';
  return sometimesHelpful.length === 0
    ? { rating: 'good', title: 'The helpful elements hold', text: certain }
    : {
        rating: 'neutral',
        title: 'The helpful elements depend on the hour',
        text: `${certain} In some it is helped by ${formatElements(sometimesHelpful)}.`,
      };
}

export function describeHourComparison(
  comparison: HourComparison,
  { other }: FourPillars,
): ExplanationPoint[] {
  return [
    {
      rating: 'good',
      title: 'The day master holds',
      text: other
        ? 'The day pillar is the same in all twelve hours.'
        : 'The year, month and day pillars are the same in all twelve hours.',
    },
    describeStrengths(comparison),
    describeHelpfulElements(comparison),
    {
      rating: 'neutral',
      title: 'The hour pillar is unknown',
      text: 'Luck pillars are counted from noon, so each may begin two months earlier or later.',
    },
  ];
}
