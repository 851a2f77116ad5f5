import { getSolarMonthIndexAtInstant, getSolarMonthStartInstant } from '../almanac/solar-terms';
import { addDays, addMonths, createDay, fromEpochDay, type CalendarDay } from '../calendar-day';
import { SECONDS_PER_DAY } from '../clock-time';
import { createRange, modulo } from '../cycle';
import type { Gender } from '../kua';
import { getMonthPillar, type Pillar } from '../pillar';
import { getStemPolarity } from '../stems-branches';
import type { FourPillars } from './four-pillars';

export interface LuckPillar {
  pillar: Pillar;
  /** In completed years. */
  startAge: number;
  from: CalendarDay;
  to: CalendarDay;
}

export interface LuckCycle {
  order: 'forward' | 'backward';
  startAge: { years: number; months: number };
  pillars: LuckPillar[];
}

const LUCK_PILLAR_COUNT = 10;
/** Three days between birth and the solar term count as a year of twelve 30-day months. */
const LIFE_SECONDS_PER_SECOND = 120;
const SECONDS_PER_MONTH = 30 * SECONDS_PER_DAY;

function getStartDate(birth: FourPillars, monthCount: number, extraSeconds: number): CalendarDay {
  const clockSeconds = birth.instant + birth.offsetSeconds;
  const { year, month, day } = fromEpochDay(Math.floor(clockSeconds / SECONDS_PER_DAY));
  const firstOfMonth = addMonths(createDay({ year, month, day: 1 }), monthCount);
  const secondOfDay = modulo(clockSeconds, SECONDS_PER_DAY);
  return addDays(
    firstOfMonth,
    day - 1 + Math.floor((secondOfDay + extraSeconds) / SECONDS_PER_DAY),
  );
}

/**
 * Luck pillars step from the month pillar: forward for a man born in a yang year or a woman born
 * in a yin year, otherwise backward. The time to the month's boundary on that side sets the start.
 */
export function getLuckCycle(birth: FourPillars, gender: Gender): LuckCycle {
  const isForward = (getStemPolarity(birth.year.stem) === 'yang') === (gender === 'male');
  const monthIndex = getSolarMonthIndexAtInstant(birth.instant);
  const boundaryInstant = getSolarMonthStartInstant(isForward ? monthIndex + 1 : monthIndex);
  const lifeSeconds = Math.abs(boundaryInstant - birth.instant) * LIFE_SECONDS_PER_SECOND;
  const monthCount = Math.floor(lifeSeconds / SECONDS_PER_MONTH);
  const startDate = getStartDate(birth, monthCount, lifeSeconds % SECONDS_PER_MONTH);
  const startAge = { years: Math.floor(monthCount / 12), months: monthCount % 12 };
  return {
    order: isForward ? 'forward' : 'backward',
    startAge,
    pillars: createRange(0, LUCK_PILLAR_COUNT - 1).map((decade) => ({
      pillar: getMonthPillar(monthIndex + (isForward ? 1 : -1) * (decade + 1)),
      startAge: startAge.years + decade * 10,
      from: addMonths(startDate, decade * 120),
      to: addDays(addMonths(startDate, (decade + 1) * 120), -1),
    })),
  };
}
