import { getEpochDay, type CalendarDay } from './calendar-day';
import { createRange, getCyclicItem, modulo } from './cycle';
import { BRANCHES, STEMS, type Branch, type Stem } from './stems-branches';

export interface Pillar {
  readonly stem: Stem;
  readonly branch: Branch;
}

/** 1970-01-01 is Xin Snake, which makes 1949-10-01 Jia Rat (GB/T 33661-2017). */
const EPOCH_DAY_CYCLE_INDEX = 17;
const JIA_RAT_YEAR = 1984;

const CYCLE_PILLARS = createRange(0, 59).map((index) => ({
  stem: getCyclicItem(STEMS, index),
  branch: getCyclicItem(BRANCHES, index),
}));

/** The pillar at an index of the sixty-step cycle, which starts at Jia Rat and wraps around. */
export function getCyclePillar(cycleIndex: number): Pillar {
  return getCyclicItem(CYCLE_PILLARS, cycleIndex);
}

export function getDayCycleIndex(epochDay: number): number {
  return modulo(epochDay + EPOCH_DAY_CYCLE_INDEX, 60);
}

export function getDayPillar(date: CalendarDay): Pillar {
  return getCyclePillar(getDayCycleIndex(getEpochDay(date)));
}

export function getYearPillar(chineseYear: number): Pillar {
  return getCyclePillar(chineseYear - JIA_RAT_YEAR);
}

/**
 * A solar month index is `solarYear * 12` plus the months since that year's Li Chun.
 * A Jia year opens with the Bing Tiger month, index 2 of the cycle.
 */
export function getMonthPillar(solarMonthIndex: number): Pillar {
  return getCyclePillar(solarMonthIndex - JIA_RAT_YEAR * 12 + 2);
}

export function getSolarYear(solarMonthIndex: number): number {
  return Math.floor(solarMonthIndex / 12);
}
