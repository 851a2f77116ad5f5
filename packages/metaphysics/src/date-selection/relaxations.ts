import { clampToAlmanacRange } from '../almanac/calendar-table';
import { addMonths, type CalendarDay } from '../calendar-day';
import { findDates, type DateQuery } from './find-dates';

export const MAX_SEARCH_MONTHS = 24;

type QueryChange =
  | { rule: 'weekdays' | 'ghostMonth' | 'home' }
  | { rule: 'range'; to: CalendarDay }
  | { rule: 'person'; personIndex: number };

/** One change to a query, and the number of days that then pass. */
export type Relaxation = QueryChange & { dateCount: number };

const EXTENSION_MONTH_COUNTS = [1, 3, 6, 12];

function applyChange(query: DateQuery, change: QueryChange): DateQuery {
  switch (change.rule) {
    case 'weekdays':
      return { ...query, weekdays: undefined };
    case 'ghostMonth':
      return { ...query, avoidGhostMonth: false };
    case 'home':
      return { ...query, homeFacing: undefined };
    case 'range':
      return { ...query, to: change.to };
    case 'person':
      return { ...query, people: query.people.filter((_, index) => index !== change.personIndex) };
  }
}

function filterEffectiveChanges(query: DateQuery, changes: QueryChange[]): Relaxation[] {
  return changes
    .map((change) => ({ ...change, dateCount: findDates(applyChange(query, change)).length }))
    .filter(({ dateCount }) => dateCount > 0);
}

/** For a query that finds nothing: each single change that would find something. */
export function listRelaxations(query: DateQuery): Relaxation[] {
  const extensions = EXTENSION_MONTH_COUNTS.map((monthCount) => addMonths(query.to, monthCount))
    .filter((to) => to <= addMonths(query.from, MAX_SEARCH_MONTHS))
    .map((to): QueryChange => ({ rule: 'range', to: clampToAlmanacRange(to) }));
  const omissions = query.people.map((_, personIndex): QueryChange => ({
    rule: 'person',
    personIndex,
  }));
  return [
    ...filterEffectiveChanges(query, [
      { rule: 'weekdays' },
      { rule: 'ghostMonth' },
      { rule: 'home' },
    ]),
    ...filterEffectiveChanges(query, extensions).slice(0, 1),
    ...filterEffectiveChanges(query, query.people.length > 1 ? omissions : []),
  ];
}
