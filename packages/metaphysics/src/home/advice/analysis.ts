import { normalizeBearing } from '../../directions';
import { getPeriod, houseChart, type HouseChart } from '../../house-chart';
import type { Kua } from '../../kua';
import type { Facing, FloorPlan } from '../plan';
import { createSectorGrid, type SectorGrid } from '../sector-grid';
import { createRoomContexts, type RoomContext } from './room-context';

const COMPASS_ERROR_DEGREES = 10;

export interface Resident {
  id: string;
  /** Absent for a saved person whose gender is not recorded. */
  kua?: Kua;
}

/** Everything about a home that depends on the compass reading. */
export interface Orientation {
  facing: Facing;
  grid: SectorGrid;
  /** Absent until the plan has a `periodYear`. */
  chart?: HouseChart;
}

/** A plan, indexed once for all the advice that is derived from it. */
export interface HomeAnalysis {
  plan: FloorPlan;
  residents: readonly Resident[];
  chineseYear: number;
  contexts: ReadonlyMap<string, RoomContext>;
  orientation: Orientation;
  /** The orientation with the compass `COMPASS_ERROR_DEGREES` out, in each direction. */
  skewedOrientations: Orientation[];
}

function createOrientation(
  { rooms, facing, periodYear }: FloorPlan,
  errorDegrees: number,
): Orientation {
  const degrees = normalizeBearing(facing.degrees + errorDegrees);
  const skewedFacing = { ...facing, degrees };
  return {
    facing: skewedFacing,
    grid: createSectorGrid({ rooms, facing: skewedFacing }),
    chart:
      periodYear === undefined
        ? undefined
        : houseChart({ period: getPeriod(periodYear), facing: degrees }),
  };
}

export function analyzeHome(
  plan: FloorPlan,
  residents: readonly Resident[],
  chineseYear: number,
): HomeAnalysis {
  return {
    plan,
    residents,
    chineseYear,
    contexts: createRoomContexts(plan),
    orientation: createOrientation(plan, 0),
    skewedOrientations: [-COMPASS_ERROR_DEGREES, COMPASS_ERROR_DEGREES].map((error) =>
      createOrientation(plan, error),
    ),
  };
}
