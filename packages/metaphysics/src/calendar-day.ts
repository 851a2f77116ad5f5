import { getItemAt, modulo } from './cycle';

/** A Gregorian date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type CalendarDay = string;

export interface DayParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334, 365];
const EPOCH_YEAR = 1970;
const EPOCH_WEEKDAY_INDEX = 3;
const MEAN_DAYS_PER_YEAR = 365.2425;

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function countLeapYearsThrough(year: number): number {
  return Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
}

function countDaysBeforeYear(year: number): number {
  const leapDayCount = countLeapYearsThrough(year - 1) - countLeapYearsThrough(EPOCH_YEAR - 1);
  return (year - EPOCH_YEAR) * 365 + leapDayCount;
}

function countDaysBeforeMonth(year: number, month: number): number {
  return getItemAt(DAYS_BEFORE_MONTH, month - 1) + (month > 2 && isLeapYear(year) ? 1 : 0);
}

export function countDaysInMonth(year: number, month: number): number {
  return countDaysBeforeMonth(year, month + 1) - countDaysBeforeMonth(year, month);
}

function tryParseDay(text: string): DayParts | undefined {
  if (!DAY_PATTERN.test(text)) return undefined;
  const year = Number(text.slice(0, 4));
  const month = Number(text.slice(5, 7));
  const day = Number(text.slice(8));
  const exists = month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
  return exists ? { year, month, day } : undefined;
}

export function isValidDay(text: string): boolean {
  return tryParseDay(text) !== undefined;
}

export function parseDay(date: CalendarDay): DayParts {
  const parts = tryParseDay(date);
  if (!parts) throw new RangeError(`date must be an existing YYYY-MM-DD date, received "${date}"`);
  return parts;
}

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Joins the parts without validating them; see `isValidDay`. */
export function createDay({ year, month, day }: DayParts): CalendarDay {
  return `${String(year).padStart(4, '0')}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
}

/** Days since 1970-01-01. */
export function toEpochDay({ year, month, day }: DayParts): number {
  return countDaysBeforeYear(year) + countDaysBeforeMonth(year, month) + day - 1;
}

export function fromEpochDay(epochDay: number): DayParts {
  // Both estimates are upper bounds, so each loop only steps backwards.
  let year = EPOCH_YEAR + Math.floor((epochDay + 2) / MEAN_DAYS_PER_YEAR);
  while (countDaysBeforeYear(year) > epochDay) year -= 1;
  const dayOfYear = epochDay - countDaysBeforeYear(year);
  let month = Math.min(12, Math.floor(dayOfYear / 29) + 1);
  while (countDaysBeforeMonth(year, month) > dayOfYear) month -= 1;
  return { year, month, day: dayOfYear - countDaysBeforeMonth(year, month) + 1 };
}

export function getEpochDay(date: CalendarDay): number {
  return toEpochDay(parseDay(date));
}

export function addDays(date: CalendarDay, dayCount: number): CalendarDay {
  return createDay(fromEpochDay(getEpochDay(date) + dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: CalendarDay, monthCount: number): CalendarDay {
  const parts = parseDay(date);
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = modulo(monthIndex, 12) + 1;
  return createDay({ year, month, day: Math.min(parts.day, countDaysInMonth(year, month)) });
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDay, to: CalendarDay): number {
  return getEpochDay(to) - getEpochDay(from);
}

export function getWeekdayOfEpochDay(epochDay: number): Weekday {
  return getItemAt(WEEKDAYS, modulo(epochDay + EPOCH_WEEKDAY_INDEX, 7));
}

export function getWeekday(date: CalendarDay): Weekday {
  return getWeekdayOfEpochDay(getEpochDay(date));
}
