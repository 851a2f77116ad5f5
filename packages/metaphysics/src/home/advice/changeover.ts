import { addDays, type CalendarDay } from '../../calendar-day';
import { getChineseYear, getChineseYearRange } from '../../chinese-year';
import { findDates, type DateVerdict } from '../../date-selection/find-dates';
import { getAnnualStarSector } from '../../flying-stars';
import type { HomeAnalysis } from './analysis';
import { locateSector, type SectorLocation } from './sector-location';

/** The annual stars whose cure or enhancer moves to their new sector, by priority. */
export const CURED_STARS = [5, 2, 3, 7, 9, 8] as const;
export type CuredStar = (typeof CURED_STARS)[number];

export interface CureMove {
  star: CuredStar;
  from: SectorLocation;
  to: SectorLocation;
}

interface Changeover {
  /** The Chinese year that is about to begin. */
  chineseYear: number;
  deadline: CalendarDay;
  moves: CureMove[];
  /** Absent if no day that is left before the deadline suits everyone. */
  day?: DateVerdict;
}

const CHANGEOVER_WINDOW_DAYS = 21;

export function planChangeover(
  { plan, orientation }: HomeAnalysis,
  today: CalendarDay,
  people: readonly { birthDate: CalendarDay }[],
): Changeover {
  const chineseYear = getChineseYear(today) + 1;
  const deadline = getChineseYearRange(chineseYear).from;
  const windowStart = addDays(deadline, -CHANGEOVER_WINDOW_DAYS);
  const [day] = findDates({
    activity: 'clearing',
    from: today > windowStart ? today : windowStart,
    to: addDays(deadline, -1),
    people,
  });
  const locateStar = (star: CuredStar, year: number) =>
    locateSector(plan.rooms, orientation.grid, getAnnualStarSector(year, star));
  const moves = CURED_STARS.map((star) => ({
    star,
    from: locateStar(star, chineseYear - 1),
    to: locateStar(star, chineseYear),
  })).filter(({ from, to }) => from.roomId ?? to.roomId);
  return { chineseYear, deadline, moves, day };
}
