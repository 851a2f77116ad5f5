import { assertInAlmanacRange } from '../almanac/calendar-table';
import { getSolarMonthIndexAtInstant } from '../almanac/solar-terms';
import { getEpochDay, type CalendarDay } from '../calendar-day';
import { parseTime, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../clock-time';
import {
  getCyclePillar,
  getDayCycleIndex,
  getMonthPillar,
  getSolarYear,
  getYearPillar,
  type Pillar,
} from '../pillar';
import { getSolarCorrection } from './solar-time';
import { getOffsetAtClockTime } from './time-zone';

interface BirthMoment {
  date: CalendarDay;
  /** Wall-clock `HH:mm`. If unknown, noon is assumed and there is no hour pillar. */
  time?: string | null;
  /** IANA time zone. If unknown, UTC is assumed. */
  zone?: string;
  /** Degrees east. With it, day and hour follow true solar time; without it, the clock. */
  longitude?: number | null;
}

interface YearAndMonth {
  year: Pillar;
  month: Pillar;
}

export interface FourPillars extends YearAndMonth {
  day: Pillar;
  hour?: Pillar;
  /** The other possible year and month, if an unknown time or zone leaves them open. */
  other?: YearAndMonth;
  /** The year that began at the last Li Chun before the birth. */
  solarYear: number;
  /** Seconds since 1970-01-01 UTC. */
  instant: number;
  offsetSeconds: number;
  /** The clock or solar time that decides day and hour, in seconds since 1970-01-01 00:00. */
  localSeconds: number;
}

const MIN_OFFSET_SECONDS = -12 * SECONDS_PER_HOUR;
const MAX_OFFSET_SECONDS = 14 * SECONDS_PER_HOUR;

export function getYearAndMonth(solarMonthIndex: number): YearAndMonth {
  return {
    year: getYearPillar(getSolarYear(solarMonthIndex)),
    month: getMonthPillar(solarMonthIndex),
  };
}

/**
 * Double-hours run through the sixty-step cycle without a break, starting at 23:00. The hour
 * before midnight therefore takes its stem from the next day.
 */
function getHourPillar(localSeconds: number): Pillar {
  const doubleHourCount = Math.floor((localSeconds + SECONDS_PER_HOUR) / (2 * SECONDS_PER_HOUR));
  return getCyclePillar(getDayCycleIndex(0) * 12 + doubleHourCount);
}

/** The earliest and latest instants that an unknown time or zone allows. */
function getInstantBounds({ time, zone }: BirthMoment, assumedInstant: number): number[] {
  const earliest = time ? assumedInstant : assumedInstant - SECONDS_PER_DAY / 2;
  const latest = time ? assumedInstant : assumedInstant + SECONDS_PER_DAY / 2 - 1;
  return zone ? [earliest, latest] : [earliest - MAX_OFFSET_SECONDS, latest - MIN_OFFSET_SECONDS];
}

/** Year and month turn at a solar term's instant, worldwide at once. The day turns at midnight. */
export function fourPillars(birth: BirthMoment): FourPillars {
  const { date, time, zone, longitude } = birth;
  const clockSeconds = getEpochDay(date) * SECONDS_PER_DAY + parseTime(time ?? '12:00');
  assertInAlmanacRange(date);
  const offsetSeconds = zone === undefined ? 0 : getOffsetAtClockTime(zone, clockSeconds);
  const instant = clockSeconds - offsetSeconds;
  const localSeconds =
    longitude === undefined || longitude === null
      ? clockSeconds
      : clockSeconds + getSolarCorrection(instant, offsetSeconds, longitude);

  const monthIndex = getSolarMonthIndexAtInstant(instant);
  const otherMonthIndex = getInstantBounds(birth, instant)
    .map(getSolarMonthIndexAtInstant)
    .find((index) => index !== monthIndex);
  const { year, month } = getYearAndMonth(monthIndex);
  return {
    year,
    month,
    day: getCyclePillar(getDayCycleIndex(Math.floor(localSeconds / SECONDS_PER_DAY))),
    hour: time ? getHourPillar(localSeconds) : undefined,
    other: otherMonthIndex === undefined ? undefined : getYearAndMonth(otherMonthIndex),
    solarYear: getSolarYear(monthIndex),
    instant,
    offsetSeconds,
    localSeconds,
  };
}
