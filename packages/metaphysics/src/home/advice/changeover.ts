import { addDays, type CalendarDay } from '../../calendar-day';
import { getChineseYear, getChineseYearRange } from '../../chinese-year';
import { findDates, type DateVerdict } from '../../date-selection/find-dates';
import type { Sector } from '../../directions';
import { getAnnualStarSector } from '../../flying-stars';
import type { HomeAnalysis } from './analysis';
import { CURED_STARS, getCureTaskKey, listAfflictedSectors, type CuredStar } from './annual-advice';
import { locateSector, type SectorLocation } from './sector-location';

export interface CureMove {
  star: CuredStar;
  from: SectorLocation;
  to: SectorLocation;
  /** The key of this cure's task in the new year's to-do list. */
  taskKey: string;
}

export interface AfflictedRoom {
  sector: Sector;
  roomId: string;
}

interface Changeover {
  /** The Chinese year that is about to begin. */
  chineseYear: number;
  deadline: CalendarDay;
  moves: CureMove[];
  /** Where building work should end before the deadline. */
  afflictedRooms: AfflictedRoom[];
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
    taskKey: getCureTaskKey(star, chineseYear),
  })).filter(({ from, to }) => from.roomId ?? to.roomId);
  const afflictedRooms = listAfflictedSectors(chineseYear).flatMap((sector) => {
    const { roomId } = locateSector(plan.rooms, orientation.grid, sector);
    return roomId === undefined ? [] : [{ sector, roomId }];
  });
  return { chineseYear, deadline, moves, afflictedRooms, day };
}
