import {
  createDay,
  fromEpochDay,
  toEpochDay,
  type CalendarDay,
  type DayParts,
} from '../calendar-day';
import { CHINA_OFFSET_SECONDS, SECONDS_PER_DAY } from '../clock-time';
import { getCyclicItem, getItemAt, modulo } from '../cycle';
import { getCalendarYear } from './calendar-table';

/** Two a Gregorian month, from January. The first of each pair starts a solar month. */
// prettier-ignore
export const SOLAR_TERMS = [
  'xiaohan', 'dahan', 'lichun', 'yushui', 'jingzhe', 'chunfen',
  'qingming', 'guyu', 'lixia', 'xiaoman', 'mangzhong', 'xiazhi',
  'xiaoshu', 'dashu', 'liqiu', 'chushu', 'bailu', 'qiufen',
  'hanlu', 'shuangjiang', 'lidong', 'xiaoxue', 'daxue', 'dongzhi',
] as const;
export type SolarTerm = (typeof SOLAR_TERMS)[number];

/** The index in `SOLAR_TERMS` of the term in force, or -1 before the year's first term. */
function getSolarTermIndex({ year, month, day }: DayParts): number {
  const { termDays } = getCalendarYear(year);
  const firstIndex = (month - 1) * 2;
  if (day >= getItemAt(termDays, firstIndex + 1)) return firstIndex + 1;
  return day >= getItemAt(termDays, firstIndex) ? firstIndex : firstIndex - 1;
}

export function getSolarTerm(parts: DayParts): SolarTerm {
  return getCyclicItem(SOLAR_TERMS, getSolarTermIndex(parts));
}

export function findTermStartingOn({ year, month, day }: DayParts): SolarTerm | undefined {
  const { termDays } = getCalendarYear(year);
  const firstIndex = (month - 1) * 2;
  if (day === termDays[firstIndex]) return SOLAR_TERMS[firstIndex];
  return day === termDays[firstIndex + 1] ? SOLAR_TERMS[firstIndex + 1] : undefined;
}

/** In the almanac, the whole of a term's date belongs to the new month. */
export function getSolarMonthIndex(parts: DayParts): number {
  return parts.year * 12 + Math.floor(getSolarTermIndex(parts) / 2) - 1;
}

function getSolarMonthStart(solarMonthIndex: number): DayParts {
  // A solar year's first month starts in February.
  const year = Math.floor((solarMonthIndex + 1) / 12);
  const month = modulo(solarMonthIndex + 1, 12) + 1;
  return { year, month, day: getItemAt(getCalendarYear(year).termDays, (month - 1) * 2) };
}

export function getSolarMonthStartDay(solarMonthIndex: number): CalendarDay {
  return createDay(getSolarMonthStart(solarMonthIndex));
}

/** The instant, in seconds since 1970-01-01 UTC, at which a solar month starts worldwide. */
export function getSolarMonthStartInstant(solarMonthIndex: number): number {
  const start = getSolarMonthStart(solarMonthIndex);
  const secondOfDay = getItemAt(getCalendarYear(start.year).termSeconds, start.month - 1);
  return toEpochDay(start) * SECONDS_PER_DAY + secondOfDay - CHINA_OFFSET_SECONDS;
}

export function getSolarMonthIndexAtInstant(instant: number): number {
  const { year, month } = fromEpochDay(Math.floor(instant / SECONDS_PER_DAY));
  const startingMonthIndex = year * 12 + month - 2;
  const hasStarted = instant >= getSolarMonthStartInstant(startingMonthIndex);
  return hasStarted ? startingMonthIndex : startingMonthIndex - 1;
}
