import {
  createDay,
  fromEpochDay,
  getEpochDay,
  getWeekdayOfEpochDay,
  type CalendarDay,
  type Weekday,
} from '../calendar-day';
import { createRange, getCyclicItem } from '../cycle';
import {
  getCyclePillar,
  getDayCycleIndex,
  getMonthPillar,
  getSolarYear,
  getYearPillar,
  type Pillar,
} from '../pillar';
import { BRANCHES, type Branch } from '../stems-branches';
import { assertInAlmanacRange } from './calendar-table';
import { getListing, type Listing } from './listings';
import { getLunarDate, type LunarDate } from './lunar-date';
import {
  findTermStartingOn,
  getSolarMonthIndex,
  getSolarTerm,
  type SolarTerm,
} from './solar-terms';
import { isYellowPath } from './yellow-path';

// prettier-ignore
export const OFFICERS = [
  'establish', 'remove', 'full', 'balance', 'stable', 'initiate',
  'destruction', 'danger', 'success', 'receive', 'open', 'close',
] as const;
export type Officer = (typeof OFFICERS)[number];

/** The 28 lunar mansions: seven each in the east, north, west and south of the sky. */
// prettier-ignore
export const LUNAR_MANSIONS = [
  'horn', 'neck', 'root', 'room', 'heart', 'tail', 'basket',
  'dipper', 'ox', 'girl', 'emptiness', 'rooftop', 'encampment', 'wall',
  'legs', 'bond', 'stomach', 'mane', 'net', 'beak', 'triad',
  'well', 'ghost', 'willow', 'star', 'bow', 'wings', 'chariot',
] as const;
export type LunarMansion = (typeof LUNAR_MANSIONS)[number];

/** 1970-01-01 is a Dipper day. */
const EPOCH_MANSION_INDEX = 7;

/** A page of the Chinese almanac, which follows China's dates (UTC+8) wherever it is read. */
export interface AlmanacDay extends Listing {
  date: CalendarDay;
  weekday: Weekday;
  pillar: Pillar;
  monthPillar: Pillar;
  /** Turns on the date of Li Chun, which is not always 4 February. */
  yearPillar: Pillar;
  officer: Officer;
  mansion: LunarMansion;
  lunar: LunarDate;
  /** The solar term in force. */
  term: SolarTerm;
  isTermStart: boolean;
  /** The solar term that starts on the next day, if any. */
  eveOfTerm: SolarTerm | undefined;
  isYellowPath: boolean;
}

/** Establish falls on the month's own branch, so an officer repeats when the month turns. */
function getOfficer(monthBranch: Branch, dayBranch: Branch): Officer {
  return getCyclicItem(OFFICERS, BRANCHES.indexOf(dayBranch) - BRANCHES.indexOf(monthBranch));
}

function createAlmanacDay(epochDay: number): AlmanacDay {
  const parts = fromEpochDay(epochDay);
  const dayCycleIndex = getDayCycleIndex(epochDay);
  const solarMonthIndex = getSolarMonthIndex(parts);
  const pillar = getCyclePillar(dayCycleIndex);
  const monthPillar = getMonthPillar(solarMonthIndex);
  const listing = getListing(monthPillar.branch, dayCycleIndex);
  return {
    date: createDay(parts),
    weekday: getWeekdayOfEpochDay(epochDay),
    pillar,
    monthPillar,
    yearPillar: getYearPillar(getSolarYear(solarMonthIndex)),
    officer: getOfficer(monthPillar.branch, pillar.branch),
    mansion: getCyclicItem(LUNAR_MANSIONS, epochDay + EPOCH_MANSION_INDEX),
    lunar: getLunarDate(parts),
    term: getSolarTerm(parts),
    isTermStart: findTermStartingOn(parts) !== undefined,
    // No term starts on the first of a month, so its eve is always in the same month.
    eveOfTerm: findTermStartingOn({ year: parts.year, month: parts.month, day: parts.day + 1 }),
    isYellowPath: isYellowPath(monthPillar.branch, pillar.branch),
    suits: listing.suits,
    avoids: listing.avoids,
    restriction: listing.restriction,
    hasVirtueStar: listing.hasVirtueStar,
  };
}

function getAlmanacEpochDay(date: CalendarDay): number {
  const epochDay = getEpochDay(date);
  assertInAlmanacRange(date);
  return epochDay;
}

export function almanacDay(date: CalendarDay): AlmanacDay {
  return createAlmanacDay(getAlmanacEpochDay(date));
}

/** Every day from `from` to `to`, inclusive. */
export function listAlmanacDays(from: CalendarDay, to: CalendarDay): AlmanacDay[] {
  return createRange(getAlmanacEpochDay(from), getAlmanacEpochDay(to)).map(createAlmanacDay);
}
