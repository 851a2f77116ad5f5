import {
  getItemAt,
  type DateActivity,
  type DateVerdict,
  type Rating,
  type Relaxation,
} from '@fsf/metaphysics';
import { describeObjection } from './date-objections';
import { describeFactor, listNeutralPoints } from './date-factors';
import { formatDay, formatDayAndMonth } from './dates';
import type { Explanation } from './explanation';
import { formatPerson, type NamedPerson } from './named-person';
import { formatList } from './names';

export const DATE_ACTIVITY_NAMES: Record<DateActivity, string> = {
  wedding: 'Wedding',
  moving: 'Moving in',
  opening: 'Opening a business',
  signing: 'Signing',
  travel: 'Travel',
  renovation: 'Renovation',
  clearing: 'Clearing out',
};

export const DATE_RATING_NAMES: Record<Rating, string> = {
  good: 'Favoured',
  neutral: 'Acceptable',
  caution: 'Best avoided',
};

const RATING_SUMMARIES: Record<Rating, string> = {
  good: 'No traditional rule excludes this day, and it has good reasons on its side.',
  neutral: 'No traditional rule excludes this day, though little recommends it over another.',
  caution:
    'Tradition would choose another day. If this one is fixed, use its good hours and enjoy it.',
};

/** `people` follows the order of the people in the search. */
export function explainDateVerdict(
  verdict: DateVerdict,
  people: readonly NamedPerson[],
): Explanation {
  const ratingName = DATE_RATING_NAMES[verdict.rating].toLowerCase();
  return {
    title: `Why is ${formatDayAndMonth(verdict.date)} ${ratingName}?`,
    summary: RATING_SUMMARIES[verdict.rating],
    points: [
      ...verdict.objections.map((objection) => describeObjection(objection, verdict, people)),
      ...verdict.factors.map((factor) => describeFactor(factor, verdict, people)),
      ...listNeutralPoints(verdict, people),
    ],
  };
}

export function formatDateCount(dateCount: number): string {
  if (dateCount === 0) return 'No suitable day';
  return dateCount === 1 ? '1 suitable day' : `${dateCount} suitable days`;
}

export function formatParticipants(people: readonly NamedPerson[]): string {
  return people.length > 0 ? `For ${formatList(people.map(formatPerson))}` : 'By the almanac alone';
}

export function formatRelaxation(relaxation: Relaxation, people: readonly NamedPerson[]): string {
  switch (relaxation.rule) {
    case 'weekdays':
      return 'Allow any weekday';
    case 'ghostMonth':
      return 'Allow Ghost Month';
    case 'home':
      return 'Ignore the home’s facing';
    case 'range':
      return `Search until ${formatDay(relaxation.to)}`;
    case 'person': {
      const { name, isSeeker } = getItemAt(people, relaxation.personIndex);
      return isSeeker ? 'Leave out your own chart' : `Leave out ${name}’s chart`;
    }
  }
}
