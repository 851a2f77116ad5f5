import { almanacDay, listAlmanacDays, type AlmanacDay } from '../almanac/almanac-day';
import { clampToAlmanacRange } from '../almanac/calendar-table';
import type { GoodHour } from '../almanac/good-hours';
import {
  addDays,
  countDaysBetween,
  WEEKDAYS,
  type CalendarDay,
  type Weekday,
} from '../calendar-day';
import type { Rating } from '../rating';
import type { Branch } from '../stems-branches';
import type { DateActivity } from './activities';
import { resolveConditions, type DateConditions, type ResolvedConditions } from './conditions';
import { FACTOR_POINTS, listFactors, type DateFactor } from './factors';
import { listObjections, type DateObjection } from './objections';

export interface DateQuery extends DateConditions {
  from: CalendarDay;
  /** Inclusive. */
  to: CalendarDay;
  /** Defaults to all seven. */
  weekdays?: readonly Weekday[];
}

export interface DateVerdict {
  date: CalendarDay;
  activity: DateActivity;
  almanac: AlmanacDay;
  /** `caution` exactly when there are objections. */
  rating: Rating;
  score: number;
  objections: DateObjection[];
  factors: DateFactor[];
  /** Each person's animal, indexed by `personIndex`. */
  zodiacs: Branch[];
  goodHours: GoodHour[];
}

const MIN_GOOD_SCORE = 4;
const NEARBY_DAY_COUNT = 90;
const MAX_BETTER_DATES = 3;

function createVerdict(day: AlmanacDay, conditions: ResolvedConditions): DateVerdict {
  const objections = listObjections(day, conditions);
  const factors = listFactors(day, conditions);
  const score = factors.reduce((total, { rule }) => total + FACTOR_POINTS[rule], 0);
  const passingRating = score >= MIN_GOOD_SCORE ? 'good' : 'neutral';
  return {
    date: day.date,
    activity: conditions.activity,
    almanac: day,
    rating: objections.length > 0 ? 'caution' : passingRating,
    score,
    objections,
    factors,
    zodiacs: conditions.zodiacs,
    goodHours: conditions.getGoodHours(day.pillar.branch),
  };
}

/** Every day without an objection, best first; equal scores are in date order. */
export function findDates(query: DateQuery): DateVerdict[] {
  const { from, to, weekdays = WEEKDAYS } = query;
  if (countDaysBetween(from, to) < 0) {
    throw new RangeError(`to (${to}) must not be before from (${from})`);
  }
  const conditions = resolveConditions(query);
  return listAlmanacDays(from, to)
    .filter((day) => weekdays.includes(day.weekday) && listObjections(day, conditions).length === 0)
    .map((day) => createVerdict(day, conditions))
    .sort((first, second) => second.score - first.score);
}

export function checkDate(date: CalendarDay, conditions: DateConditions): DateVerdict {
  return createVerdict(almanacDay(date), resolveConditions(conditions));
}

/** Up to three good days that improve on `date`, nearest first and not before `earliest`. */
export function findBetterDates(
  date: CalendarDay,
  conditions: Omit<DateQuery, 'from' | 'to'>,
  earliest: CalendarDay,
): DateVerdict[] {
  const current = checkDate(date, conditions);
  const from = clampToAlmanacRange(addDays(date, -NEARBY_DAY_COUNT));
  const to = clampToAlmanacRange(addDays(date, NEARBY_DAY_COUNT));
  const getDistance = (verdict: DateVerdict) => Math.abs(countDaysBetween(date, verdict.date));
  return findDates({ ...conditions, from, to })
    .filter((verdict) => verdict.date >= earliest && verdict.rating === 'good')
    .filter((verdict) => current.rating !== 'good' || verdict.score > current.score)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_BETTER_DATES);
}
