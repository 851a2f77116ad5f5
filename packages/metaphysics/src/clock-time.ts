import { createDay, fromEpochDay, type CalendarDay } from './calendar-day';
import { modulo } from './cycle';

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
export const CHINA_OFFSET_SECONDS = 8 * SECONDS_PER_HOUR;

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Converts `HH:mm` to seconds after midnight. */
export function parseTime(time: string): number {
  if (!TIME_PATTERN.test(time)) {
    throw new RangeError(`time must be HH:mm from 00:00 to 23:59, received "${time}"`);
  }
  return Number(time.slice(0, 2)) * SECONDS_PER_HOUR + Number(time.slice(3)) * 60;
}

interface ClockParts {
  date: CalendarDay;
  hour: number;
  minute: number;
}

/** Splits a local time given in seconds since 1970-01-01 00:00. */
export function getClockParts(localSeconds: number): ClockParts {
  const minuteOfDay = Math.floor(modulo(localSeconds, SECONDS_PER_DAY) / 60);
  return {
    date: createDay(fromEpochDay(Math.floor(localSeconds / SECONDS_PER_DAY))),
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
  };
}
