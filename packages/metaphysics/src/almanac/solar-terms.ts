import {
  countDaysInMonth,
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

/** Consecutive days that share a Gregorian month and a solar term. */
interface TermSpan {
  year: number;
  month: number;
  firstDay: number;
  lastDay: number;
  term: SolarTerm;
  /** Whether the term starts on `firstDay`. */
  includesTermStart: boolean;
  /** The term that starts on the day after `lastDay`, if any. */
  nextTerm: SolarTerm | undefined;
  /** In the almanac, the whole of a term's date belongs to the new month. */
  solarMonthIndex: number;
}

/** The span from `day` to the end of its term or its Gregorian month, whichever comes first. */
export function getTermSpan({ year, month, day }: DayParts): TermSpan {
  const termDays = getCalendarYear(year).termDays.slice((month - 1) * 2, month * 2);
  const startedTermCount = termDays.filter((termDay) => termDay <= day).length;
  const termIndex = (month - 1) * 2 + startedTermCount - 1;
  const nextTermDay = termDays[startedTermCount];
  return {
    year,
    month,
    firstDay: day,
    lastDay: nextTermDay ? nextTermDay - 1 : countDaysInMonth(year, month),
    term: getCyclicItem(SOLAR_TERMS, termIndex),
    includesTermStart: termDays.includes(day),
    nextTerm: nextTermDay ? SOLAR_TERMS[termIndex + 1] : undefined,
    solarMonthIndex: year * 12 + Math.floor(termIndex / 2) - 1,
  };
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
