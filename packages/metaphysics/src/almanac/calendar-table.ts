import { isValidDay, type CalendarDay } from '../calendar-day';
import table from './calendar.generated.json';

export interface CalendarYear {
  /** The day of the month of each solar term in China (UTC+8): two a month, from January. */
  termDays: number[];
  /** For each month's first term: seconds from China's midnight on its date to its instant. */
  termSeconds: number[];
  /** Lunar New Year, as days since 1970-01-01. */
  newYear: number;
  /** The lunar month that repeats, or 0. */
  leapMonth: number;
  /** Lunar month lengths in order, the leap month included. */
  monthLengths: number[];
}

/** The table holds one more year at each end, for lookups that cross a year boundary. */
export const ALMANAC_RANGE: { from: CalendarDay; to: CalendarDay } = {
  from: '1900-01-01',
  to: '2100-12-31',
};

export function isAlmanacDate(text: string): boolean {
  return isValidDay(text) && text >= ALMANAC_RANGE.from && text <= ALMANAC_RANGE.to;
}

export function assertInAlmanacRange(date: CalendarDay): void {
  const { from, to } = ALMANAC_RANGE;
  if (date < from || date > to) {
    throw new RangeError(`date must be from ${from} to ${to}, received "${date}"`);
  }
}

export function clampToAlmanacRange(date: CalendarDay): CalendarDay {
  if (date < ALMANAC_RANGE.from) return ALMANAC_RANGE.from;
  return date > ALMANAC_RANGE.to ? ALMANAC_RANGE.to : date;
}

export function getCalendarYear(year: number): CalendarYear {
  const calendarYear = table.years[year - table.firstYear];
  if (!calendarYear) throw new RangeError(`year ${year} is outside the calendar table`);
  return calendarYear;
}
