import {
  createDay,
  isValidDay,
  parseDay,
  SECTORS,
  STARS,
  type CalendarDay,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { MONTH_NAMES } from './dates';
import { formatSector } from './names';

const SECTOR_PATTERN =
  /\b(?:(?:north|south)(?:[- ]?(?:east|west))?|east|west|cent(?:re|er))\b(?! group)/gi;
const DATE_PATTERN = new RegExp(`\\b(\\d{1,2}) (${MONTH_NAMES.join('|')})(?: (20\\d\\d))?\\b`, 'g');

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?])\s+/);
}

/** The distinct sectors that `text` names, in order of appearance. */
export function findSectors(text: string): Sector[] {
  const toKey = (name: string) =>
    name.toLowerCase().replace(/[- ]/, '').replace('center', 'centre');
  const keys = new Set(text.match(SECTOR_PATTERN)?.map(toKey));
  return [...keys].flatMap((key) =>
    SECTORS.filter((sector) => toKey(formatSector(sector)) === key),
  );
}

export function findStars(text: string): Star[] {
  return STARS.filter((star) => new RegExp(`\\b(star ${star}|${star} star)\\b`, 'i').test(text));
}

/** Dates written as "15 January". One without a year is its next occurrence. */
export function findMentionedDays(text: string, today: CalendarDay): CalendarDay[] {
  const thisYear = parseDay(today).year;
  const days = [...text.matchAll(DATE_PATTERN)].map(([, day, monthName, year]) => {
    const month = MONTH_NAMES.findIndex((name) => name === monthName) + 1;
    const getDayInYear = (candidate: number) =>
      createDay({ year: candidate, month, day: Number(day) });
    if (year) return getDayInYear(Number(year));
    return getDayInYear(getDayInYear(thisYear) < today ? thisYear + 1 : thisYear);
  });
  return [...new Set(days)].filter(isValidDay);
}
