import { getCyclicItem } from './cycle';
import { mapSectors, type Sector } from './directions';
import { FLIGHT_ORDER, flyStars, STARS, wrapStar, type Star, type StarChart } from './flying-stars';
import { getMountain, getMountainAtBearing, type Mountain } from './mountains';

/** One of the nine twenty-year periods. */
export type Period = Star;

type HouseChartType = 'prosperous' | 'reversed' | 'double-facing' | 'double-sitting';

interface HouseStars {
  mountain: Star;
  water: Star;
  base: Star;
}

export interface HouseChart {
  period: Period;
  facing: Mountain;
  sitting: Mountain;
  type: HouseChartType;
  sectors: Record<Sector, HouseStars>;
}

const PERIOD_1_START_YEAR = 1864;

export function getPeriod(chineseYear: number): Period {
  return wrapStar(Math.floor((chineseYear - PERIOD_1_START_YEAR) / 20) + 1);
}

/**
 * Flies the base star of `mountain`'s sector from the center. The mountain at the same position in
 * that star's own Luo Shu sector sets the order: yang forward, yin backward. Star 5 has no outer
 * sector and takes the polarity of `mountain` itself.
 */
function flyFromMountain(baseStars: StarChart, mountain: Mountain): StarChart {
  const star = baseStars[mountain.direction];
  const luoShuSector = getCyclicItem(FLIGHT_ORDER, star - 5);
  const { polarity } =
    luoShuSector === 'C' ? mountain : getMountain(luoShuSector, mountain.position);
  return flyStars(star, polarity === 'yang' ? 'forward' : 'backward');
}

function classifyChart(isMountainAtSitting: boolean, isWaterAtFacing: boolean): HouseChartType {
  if (isMountainAtSitting) return isWaterAtFacing ? 'prosperous' : 'double-sitting';
  return isWaterAtFacing ? 'double-facing' : 'reversed';
}

/** A home's Xuan Kong natal chart, without replacement stars. `facing` is in degrees. */
export function houseChart(house: { period: Period; facing: number }): HouseChart {
  const { period } = house;
  if (!STARS.includes(period)) {
    throw new RangeError(`period must be an integer from 1 to 9, received ${period}`);
  }
  const facing = getMountainAtBearing(house.facing);
  const sitting = getMountainAtBearing(house.facing + 180);
  const baseStars = flyStars(period);
  const mountainStars = flyFromMountain(baseStars, sitting);
  const waterStars = flyFromMountain(baseStars, facing);
  return {
    period,
    facing,
    sitting,
    type: classifyChart(
      mountainStars[sitting.direction] === period,
      waterStars[facing.direction] === period,
    ),
    sectors: mapSectors((sector) => ({
      mountain: mountainStars[sector],
      water: waterStars[sector],
      base: baseStars[sector],
    })),
  };
}
