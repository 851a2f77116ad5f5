import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { CRYSTALS } from '@fsf/lore/crystals';
import { LUCKY_ITEMS, pickLuckyItems } from '@fsf/lore/lucky-items';
import {
  analyzeDayMaster,
  compareBirthHours,
  DATE_ACTIVITIES,
  deriveChart,
  getBirthPillars,
  getTenGod,
  getYearPillar,
  type DayFacts,
  getAfflictions,
  getAnnualStars,
  getChineseYearRange,
  getDayFacts,
  getElementBalance,
  getKuaDirections,
  getLuckiestSectors,
  getLuckyNumbers,
  getMonthlyStars,
  type CalendarDay,
  type Kua,
} from '@fsf/metaphysics';
import { summarizePlan } from '@fsf/metaphysics/home';
import type { Queryable } from '../db/database';
import { loadSeekerRecords, type SeekerDay, type SeekerRecords } from './seeker-records';

const MAX_SAVED_DATES = 5;

function getYearFacts(kua: Kua, chineseYear: number): YearFacts {
  return {
    chineseYear,
    ...getChineseYearRange(chineseYear),
    stars: getAnnualStars(chineseYear),
    luckiestSectors: getLuckiestSectors(kua, chineseYear),
    afflictions: getAfflictions(chineseYear),
  };
}

function getFourPillarsFacts(
  profile: SeekerRecords['profile'],
  day: DayFacts,
): SeekerFacts['fourPillars'] {
  const { stem, helpfulElements } = analyzeDayMaster(getBirthPillars(profile));
  return {
    dayMaster: stem,
    helpfulElements: profile.birthTime ? helpfulElements : compareBirthHours(profile).alwaysHelpful,
    tenGodOfDay: getTenGod(stem, day.almanac.pillar.stem),
    tenGodOfYear: getTenGod(stem, getYearPillar(day.chineseYear).stem),
  };
}

function listSavedDates({ savedDates = [] }: SeekerRecords, today: CalendarDay) {
  return DATE_ACTIVITIES.flatMap((activity) =>
    savedDates
      .filter((saved) => saved.activity === activity && saved.date >= today)
      .map(({ date }) => ({ date, activity })),
  )
    .sort((first, second) => first.date.localeCompare(second.date))
    .slice(0, MAX_SAVED_DATES);
}

export function buildSeekerFacts(records: SeekerRecords, date: CalendarDay): SeekerFacts {
  const { profile, floorPlan, crystalIds = [] } = records;
  const chart = deriveChart(profile);
  const day = getDayFacts(chart, date);
  const home = floorPlan && summarizePlan(floorPlan);
  return {
    chart,
    elementBalance: getElementBalance(chart.elementScores),
    directions: getKuaDirections(chart.kua),
    fourPillars: getFourPillarsFacts(profile, day),
    day,
    month: getMonthlyStars(date),
    year: getYearFacts(chart.kua, day.chineseYear),
    nextYear: getYearFacts(chart.kua, day.chineseYear + 1),
    luckyItems: pickLuckyItems(chart, date).map((id) => LUCKY_ITEMS[id].name),
    luckyNumbers: getLuckyNumbers(profile.birthDate, date),
    cardNumber: records.cardNumber,
    ownedCrystalIds: CRYSTALS.map(({ id }) => id).filter((id) => crystalIds.includes(id)),
    savedDates: listSavedDates(records, date),
    doorDirection: (home ?? records.home)?.doorDirection,
    home,
  };
}

export async function loadSeekerFacts(db: Queryable, seeker: SeekerDay): Promise<SeekerFacts> {
  return buildSeekerFacts(await loadSeekerRecords(db, seeker), seeker.date);
}
