import type {
  Afflictions,
  CalendarDay,
  DateActivity,
  DayFacts,
  DayMaster,
  DerivedChart,
  Direction,
  ElementBalance,
  KuaDirection,
  LuckySector,
  MonthlyStars,
  StarChart,
  TenGod,
} from '@fsf/metaphysics';
import type { PlanSummary } from '@fsf/metaphysics/home';

export interface YearFacts {
  chineseYear: number;
  from: CalendarDay;
  to: CalendarDay;
  stars: StarChart;
  luckiestSectors: LuckySector[];
  afflictions: Afflictions;
}

/** The reading of the Four Pillars. The pillars themselves would give away the birth date. */
interface FourPillarsFacts {
  dayMaster: DayMaster['stem'];
  /** Without a birth time, only the elements that help at every possible hour. */
  helpfulElements: DayMaster['helpfulElements'];
  /** What the stems of this day and this year are to the day master. */
  tenGodOfDay: TenGod;
  tenGodOfYear: TenGod;
}

/**
 * Everything that an engine may know about a seeker on one day. It holds calculated values and
 * closed identifiers only: no field can carry a name, a birth date or text that a seeker typed.
 */
export interface SeekerFacts {
  chart: DerivedChart;
  elementBalance: ElementBalance;
  /** The four good directions, best first, then the four to avoid, mildest first. */
  directions: KuaDirection[];
  fourPillars: FourPillarsFacts;
  day: DayFacts;
  month: MonthlyStars;
  year: YearFacts;
  nextYear: YearFacts;
  /** Display names. */
  luckyItems: string[];
  luckyNumbers: number[];
  /** Today's free card. Absent until the seeker has turned it. */
  cardNumber?: number;
  ownedCrystalIds: string[];
  /** The next dates that the seeker has kept, nearest first. */
  savedDates: { date: CalendarDay; activity: DateActivity }[];
  /** From the newest saved home, with or without a floor plan. */
  doorDirection?: Direction;
  home?: PlanSummary;
}
