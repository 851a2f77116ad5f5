import {
  createDay,
  fromEpochDay,
  toEpochDay,
  type CalendarDay,
  type DayParts,
} from '../calendar-day';
import { getItemAt } from '../cycle';
import { getCalendarYear } from './calendar-table';

export interface LunarDate {
  month: number;
  day: number;
  leap: boolean;
}

export function getLunarNewYear(year: number): CalendarDay {
  return createDay(fromEpochDay(getCalendarYear(year).newYear));
}

export function getLunarYear(parts: DayParts): number {
  return toEpochDay(parts) < getCalendarYear(parts.year).newYear ? parts.year - 1 : parts.year;
}

/** `year` is the Gregorian year of `epochDay`. */
export function getLunarDate(year: number, epochDay: number): LunarDate {
  const { newYear, leapMonth, monthLengths } = getCalendarYear(year);
  if (epochDay < newYear) return getLunarDate(year - 1, epochDay);
  let dayIndex = epochDay - newYear;
  let monthIndex = 0;
  while (dayIndex >= getItemAt(monthLengths, monthIndex)) {
    dayIndex -= getItemAt(monthLengths, monthIndex);
    monthIndex += 1;
  }
  // A leap month follows the month whose number it repeats.
  const hasReachedLeapMonth = leapMonth > 0 && monthIndex >= leapMonth;
  return {
    month: hasReachedLeapMonth ? monthIndex : monthIndex + 1,
    day: dayIndex + 1,
    leap: hasReachedLeapMonth && monthIndex === leapMonth,
  };
}
