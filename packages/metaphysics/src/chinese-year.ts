import { getLunarNewYear, getLunarYear } from './almanac/lunar-date';
import { createDay, parseDay, type CalendarDay } from './calendar-day';
import { getYearPillar } from './pillar';
import type { Branch } from './stems-branches';

export const EARLIEST_BIRTH_DATE: CalendarDay = '1900-02-04';

/** The year turns on a fixed 4 February. Only Four Pillars uses the true instant of Li Chun. */
export function getChineseYear(date: CalendarDay): number {
  const { year, month, day } = parseDay(date);
  return month === 1 || (month === 2 && day < 4) ? year - 1 : year;
}

export function getChineseYearRange(year: number): { from: CalendarDay; to: CalendarDay } {
  return {
    from: createDay({ year, month: 2, day: 4 }),
    to: createDay({ year: year + 1, month: 2, day: 3 }),
  };
}

/** The true Li Chun falls on 3 to 5 February, so these births may belong to either year. */
export function isCuspBirth(birthDate: CalendarDay): boolean {
  const { month, day } = parseDay(birthDate);
  return month === 2 && day >= 3 && day <= 5;
}

interface FestivalAnimal {
  animal: Branch;
  lunarNewYear: CalendarDay;
}

/** The popular animal, which turns at Lunar New Year, if it differs from the chart's. */
export function findFestivalAnimal(birthDate: CalendarDay): FestivalAnimal | undefined {
  const parts = parseDay(birthDate);
  const lunarYear = getLunarYear(parts);
  if (lunarYear === getChineseYear(birthDate)) return undefined;
  return { animal: getYearPillar(lunarYear).branch, lunarNewYear: getLunarNewYear(parts.year) };
}
