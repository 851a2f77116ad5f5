import { getSolarMonthStartDay, getTermSpan } from './almanac/solar-terms';
import { addDays, parseDay, type CalendarDay } from './calendar-day';
import { getCyclicItem } from './cycle';
import { mapSectors, type Sector } from './directions';
import type { Element } from './elements';
import { getKuaDirections, type Kua, type Mansion } from './kua';
import { getMonthPillar, type Pillar } from './pillar';
import type { Rating } from './rating';

export const STARS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type Star = (typeof STARS)[number];
export type StarChart = Record<Sector, Star>;

export const FLIGHT_ORDER: readonly Sector[] = ['C', 'NW', 'W', 'NE', 'S', 'N', 'SW', 'E', 'SE'];

export const STAR_ELEMENTS: Record<Star, Element> = {
  1: 'water',
  2: 'earth',
  3: 'wood',
  4: 'wood',
  5: 'earth',
  6: 'metal',
  7: 'metal',
  8: 'earth',
  9: 'fire',
};

const LUCKY_STARS: readonly Star[] = [1, 4, 6, 8, 9];
/** Most serious first. */
const CAUTION_STARS: readonly Star[] = [5, 2];

export function rateStar(star: Star): Rating {
  if (LUCKY_STARS.includes(star)) return 'good';
  return CAUTION_STARS.includes(star) ? 'caution' : 'neutral';
}

/** Wraps any integer into 1..9. */
export function wrapStar(value: number): Star {
  return getCyclicItem(STARS, value - 1);
}

export function flyStars(centerStar: Star, order: 'forward' | 'backward' = 'forward'): StarChart {
  const step = order === 'forward' ? 1 : -1;
  return mapSectors((sector) => wrapStar(centerStar + step * FLIGHT_ORDER.indexOf(sector)));
}

/** The center star is 11 − (year mod 9), wrapped: 1 in 2026, 9 in 2027. */
export function getAnnualStars(chineseYear: number): StarChart {
  return flyStars(wrapStar(11 - (chineseYear % 9)));
}

export function getAnnualStarSector(chineseYear: number, star: Star): Sector {
  return getCyclicItem(FLIGHT_ORDER, star - getAnnualStars(chineseYear).C);
}

export interface MonthlyStars {
  pillar: Pillar;
  from: CalendarDay;
  to: CalendarDay;
  stars: StarChart;
}

/** The stars of the solar month that contains `date`. */
export function getMonthlyStars(date: CalendarDay): MonthlyStars {
  const monthIndex = getTermSpan(parseDay(date)).solarMonthIndex;
  // The center star is 8 in the first month of a Rat year, such as 1984, and falls by one a month.
  const centerStar = wrapStar(8 - (monthIndex - 1984 * 12));
  return {
    pillar: getMonthPillar(monthIndex),
    from: getSolarMonthStartDay(monthIndex),
    to: addDays(getSolarMonthStartDay(monthIndex + 1), -1),
    stars: flyStars(centerStar),
  };
}

export interface SectorStar {
  sector: Sector;
  star: Star;
}

export interface LuckySector extends SectorStar {
  mansion: Mansion;
}

/** The Kua's good directions that hold a lucky annual star, best mansion first. Never empty. */
export function getLuckiestSectors(kua: Kua, chineseYear: number): LuckySector[] {
  const stars = getAnnualStars(chineseYear);
  return getKuaDirections(kua)
    .filter(({ direction, rating }) => rating === 'good' && rateStar(stars[direction]) === 'good')
    .map(({ direction, mansion }) => ({ sector: direction, star: stars[direction], mansion }));
}

/** The sectors of the annual stars 5 and 2, in that order. */
export function getSectorsOfConcern(chineseYear: number): SectorStar[] {
  return CAUTION_STARS.map((star) => ({ sector: getAnnualStarSector(chineseYear, star), star }));
}
