import type { CalendarDay } from './calendar-day';
import { getDayPillar } from './pillar';
import type { Rating } from './rating';
import { getBranchRelation, isHarmony, type Branch, type BranchRelation } from './stems-branches';

export interface DayRating {
  rating: Rating;
  reason: { rule: BranchRelation; dayBranch: Branch; zodiac: Branch };
}

export function rateBranchRelation(relation: BranchRelation): Rating {
  if (isHarmony(relation)) return 'good';
  return relation === 'clash' ? 'caution' : 'neutral';
}

export function rateDay(zodiac: Branch, date: CalendarDay): DayRating {
  const dayBranch = getDayPillar(date).branch;
  const relation = getBranchRelation(dayBranch, zodiac);
  return { rating: rateBranchRelation(relation), reason: { rule: relation, dayBranch, zodiac } };
}
