import type { AlmanacDay } from '../almanac/almanac-day';
import { getBranchRelation, isHarmony } from '../stems-branches';
import { ACTIVITY_RULES } from './activities';
import type { ResolvedConditions } from './conditions';

/** A rule that ranks a day without excluding it. */
export type DateFactor =
  | { rule: 'listedFor' | 'preferredOfficer' | 'virtueStar' | 'yellowPath' }
  | { rule: 'sixHarmony' | 'trine' | 'birthDayClash'; personIndex: number };

export const FACTOR_POINTS: Record<DateFactor['rule'], number> = {
  listedFor: 4,
  preferredOfficer: 3,
  sixHarmony: 2,
  trine: 2,
  virtueStar: 1,
  yellowPath: 1,
  birthDayClash: -3,
};

export function listFactors(day: AlmanacDay, conditions: ResolvedConditions): DateFactor[] {
  const { activity, participants } = conditions;
  const factors: DateFactor[] = [];

  if (day.suits.includes(activity)) factors.push({ rule: 'listedFor' });
  if (ACTIVITY_RULES[activity].preferredOfficers.includes(day.officer)) {
    factors.push({ rule: 'preferredOfficer' });
  }
  participants.forEach(({ zodiac, dayBranch }, personIndex) => {
    const relation = getBranchRelation(day.pillar.branch, zodiac);
    if (isHarmony(relation)) factors.push({ rule: relation, personIndex });
    if (getBranchRelation(day.pillar.branch, dayBranch) === 'clash') {
      factors.push({ rule: 'birthDayClash', personIndex });
    }
  });
  if (day.hasVirtueStar) factors.push({ rule: 'virtueStar' });
  if (day.isYellowPath) factors.push({ rule: 'yellowPath' });

  return factors;
}
