import { getLunarYear } from '../almanac/lunar-date';
import { getSolarMonthIndexAtInstant } from '../almanac/solar-terms';
import { parseDay } from '../calendar-day';
import { getChineseYear } from '../chinese-year';
import { CHINA_OFFSET_SECONDS, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../clock-time';
import { calculateKua, KUA_YEAR_RANGE, type Kua } from '../kua';
import { getCyclePillar, getDayCycleIndex, getYearPillar, type Pillar } from '../pillar';
import { getBirthPillars, type BirthDetails } from './birth-details';
import { getYearAndMonth } from './four-pillars';
import { PILLAR_POSITIONS, type PillarPosition, type Pillars } from './positions';

const CONVENTIONS = ['lunarNewYear', 'chinaTime', 'solarTime', 'clockTime', 'dayAt23'] as const;
export type Convention = (typeof CONVENTIONS)[number];

interface ConventionChart {
  convention: Convention;
  pillars: Pillars;
  changedPositions: PillarPosition[];
}

function isSamePillar(first: Pillar | undefined, second: Pillar | undefined): boolean {
  return first?.stem === second?.stem && first?.branch === second?.branch;
}

/** The conventions of other calculators that would change this chart, each applied alone. */
export function listDifferingConventions(person: BirthDetails): ConventionChart[] {
  const birth = getBirthPillars(person);
  const instantIfInChina = birth.instant + birth.offsetSeconds - CHINA_OFFSET_SECONDS;
  const epochDayFrom23 = Math.floor((birth.localSeconds + SECONDS_PER_HOUR) / SECONDS_PER_DAY);
  const charts: Record<Convention, Pillars> = {
    lunarNewYear: { ...birth, year: getYearPillar(getLunarYear(parseDay(person.birthDate))) },
    chinaTime: { ...birth, ...getYearAndMonth(getSolarMonthIndexAtInstant(instantIfInChina)) },
    solarTime: getBirthPillars(person, 'solar'),
    clockTime: getBirthPillars(person, 'clock'),
    dayAt23: { ...birth, day: getCyclePillar(getDayCycleIndex(epochDayFrom23)) },
  };
  return CONVENTIONS.map((convention) => ({
    convention,
    pillars: charts[convention],
    changedPositions: PILLAR_POSITIONS.filter(
      (position) => !isSamePillar(charts[convention][position], birth[position]),
    ),
  })).filter(({ changedPositions }) => changedPositions.length > 0);
}

export interface BirthYear {
  pillar: Pillar;
  /** Absent without a gender, or before the Kua formula's first year. */
  kua?: Kua;
}

export interface YearDisagreement {
  byDate: BirthYear;
  byInstant: BirthYear;
}

/** Both years, if the fixed 4 February and the true instant of Li Chun are known to disagree. */
export function findYearDisagreement(person: BirthDetails): YearDisagreement | undefined {
  const chineseYear = getChineseYear(person.birthDate);
  const { solarYear, other } = getBirthPillars(person);
  if (other || chineseYear === solarYear) return undefined;
  const getBirthYear = (year: number): BirthYear => ({
    pillar: getYearPillar(year),
    kua:
      person.gender && year >= KUA_YEAR_RANGE.min ? calculateKua(year, person.gender) : undefined,
  });
  return { byDate: getBirthYear(chineseYear), byInstant: getBirthYear(solarYear) };
}
