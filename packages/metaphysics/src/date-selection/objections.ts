import { getThreeKillings } from '../afflictions';
import type { AlmanacActivity } from '../almanac/activities';
import type { AlmanacDay } from '../almanac/almanac-day';
import type { SolarTerm } from '../almanac/solar-terms';
import { getClashingBranch } from '../stems-branches';
import { ACTIVITY_RULES } from './activities';
import type { ResolvedConditions } from './conditions';

/** A rule that excludes a day. Values that the day's almanac page holds are not repeated. */
export type DateObjection =
  | { rule: 'yearBreaker' | 'monthBreaker' | 'threeKillings' | 'sittingClash' | 'ghostMonth' }
  | { rule: 'avoidedOfficer' | 'restricted' }
  | { rule: 'personalClash' | 'cuspClash'; personIndex: number }
  | { rule: 'separation' | 'extinction'; term: SolarTerm }
  | { rule: 'listedAgainst'; entry: AlmanacActivity };

const EQUINOXES_AND_SOLSTICES: readonly SolarTerm[] = ['chunfen', 'xiazhi', 'qiufen', 'dongzhi'];
const SEASON_STARTS: readonly SolarTerm[] = ['lichun', 'lixia', 'liqiu', 'lidong'];
const GHOST_MONTH = 7;

/** Every objection to a day, in the traditional order of elimination. */
export function listObjections(day: AlmanacDay, conditions: ResolvedConditions): DateObjection[] {
  const { activity, participants, avoidGhostMonth, sittingBranch } = conditions;
  const { affectsHome, avoidedOfficers, almanacEntries } = ACTIVITY_RULES[activity];
  const clashingBranch = getClashingBranch(day.pillar.branch);
  const objections: DateObjection[] = [];

  if (clashingBranch === day.yearPillar.branch) objections.push({ rule: 'yearBreaker' });
  if (clashingBranch === day.monthPillar.branch) objections.push({ rule: 'monthBreaker' });

  participants.forEach(({ zodiac, yearBranch }, personIndex) => {
    if (clashingBranch === zodiac) objections.push({ rule: 'personalClash', personIndex });
    else if (clashingBranch === yearBranch) objections.push({ rule: 'cuspClash', personIndex });
  });

  const term = day.eveOfTerm;
  if (term && EQUINOXES_AND_SOLSTICES.includes(term)) objections.push({ rule: 'separation', term });
  if (term && SEASON_STARTS.includes(term)) objections.push({ rule: 'extinction', term });

  if (affectsHome && getThreeKillings(day.yearPillar.branch).branches.includes(day.pillar.branch)) {
    objections.push({ rule: 'threeKillings' });
  }
  if (affectsHome && clashingBranch === sittingBranch) objections.push({ rule: 'sittingClash' });
  if (avoidGhostMonth && day.lunar.month === GHOST_MONTH) objections.push({ rule: 'ghostMonth' });

  if (avoidedOfficers.includes(day.officer)) objections.push({ rule: 'avoidedOfficer' });

  const entry = almanacEntries.find((candidate) => day.avoids.includes(candidate));
  if (entry) objections.push({ rule: 'listedAgainst', entry });
  const isUnlisted = day.restriction === 'unlisted' && !day.suits.includes(activity);
  if (day.restriction === 'everything' || isUnlisted) objections.push({ rule: 'restricted' });

  return objections;
}
