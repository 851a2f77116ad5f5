import {
  createDay,
  fromEpochDay,
  getEpochDay,
  getWeekdayOfEpochDay,
  type CalendarDay,
  type Weekday,
} from '../calendar-day';
import { getCyclicItem, getItemAt } from '../cycle';
import {
  getDayCycleIndex,
  getMonthPillar,
  getSolarYear,
  getYearPillar,
  type Pillar,
} from '../pillar';
import { assertInAlmanacRange } from './calendar-table';
import { getListings, type Listing } from './listings';
import { getLunarDate, type LunarDate } from './lunar-date';
import { getTermSpan, type SolarTerm } from './solar-terms';

/** The 28 lunar mansions: seven each in the east, north, west and south of the sky. */
// prettier-ignore
export const LUNAR_MANSIONS = [
  'horn', 'neck', 'root', 'room', 'heart', 'tail', 'basket',
  'dipper', 'ox', 'girl', 'emptiness', 'rooftop', 'encampment', 'wall',
  'legs', 'bond', 'stomach', 'mane', 'net', 'beak', 'triad',
  'well', 'ghost', 'willow', 'star', 'bow', 'wings', 'chariot',
] as const;
type LunarMansion = (typeof LUNAR_MANSIONS)[number];

/** 1970-01-01 is a Dipper day. */
const EPOCH_MANSION_INDEX = 7;

/** A page of the Chinese almanac, which follows China's dates (UTC+8) wherever it is read. */
export interface AlmanacDay extends Listing {
  date: CalendarDay;
  weekday: Weekday;
  monthPillar: Pillar;
  /** Turns on the date of Li Chun, which is not always 4 February. */
  yearPillar: Pillar;
  mansion: LunarMansion;
  lunar: LunarDate;
  /** The solar term in force. */
  term: SolarTerm;
  isTermStart: boolean;
  /** The solar term that starts on the next day, if any. */
  eveOfTerm: SolarTerm | undefined;
}

/** Up to `maxDayCount` days of one term span, whose shared values are looked up once. */
function listSpanDays(firstEpochDay: number, maxDayCount: number): AlmanacDay[] {
  const span = getTermSpan(fromEpochDay(firstEpochDay));
  const { year, month, firstDay, lastDay, solarMonthIndex } = span;
  const monthPillar = getMonthPillar(solarMonthIndex);
  const yearPillar = getYearPillar(getSolarYear(solarMonthIndex));
  const listings = getListings(monthPillar.branch);
  const days: AlmanacDay[] = [];
  for (let day = firstDay; day <= lastDay && days.length < maxDayCount; day += 1) {
    const epochDay = firstEpochDay + days.length;
    const listing = getItemAt(listings, getDayCycleIndex(epochDay));
    // A literal without a spread gives every day the same shape in this hot loop.
    days.push({
      date: createDay({ year, month, day }),
      weekday: getWeekdayOfEpochDay(epochDay),
      pillar: listing.pillar,
      monthPillar,
      yearPillar,
      officer: listing.officer,
      mansion: getCyclicItem(LUNAR_MANSIONS, epochDay + EPOCH_MANSION_INDEX),
      lunar: getLunarDate(year, epochDay),
      term: span.term,
      isTermStart: day === firstDay && span.includesTermStart,
      eveOfTerm: day === lastDay ? span.nextTerm : undefined,
      isYellowPath: listing.isYellowPath,
      suits: listing.suits,
      avoids: listing.avoids,
      restriction: listing.restriction,
      hasVirtueStar: listing.hasVirtueStar,
    });
  }
  return days;
}

function getAlmanacEpochDay(date: CalendarDay): number {
  const epochDay = getEpochDay(date);
  assertInAlmanacRange(date);
  return epochDay;
}

export function almanacDay(date: CalendarDay): AlmanacDay {
  return getItemAt(listSpanDays(getAlmanacEpochDay(date), 1), 0);
}

/** Every day from `from` to `to`, inclusive. */
export function listAlmanacDays(from: CalendarDay, to: CalendarDay): AlmanacDay[] {
  const firstEpochDay = getAlmanacEpochDay(from);
  const dayCount = getAlmanacEpochDay(to) - firstEpochDay + 1;
  const days: AlmanacDay[] = [];
  while (days.length < dayCount) {
    days.push(...listSpanDays(firstEpochDay + days.length, dayCount - days.length));
  }
  return days;
}
