import type { Direction } from '../../directions';
import { getBestDirection, rateDirection } from '../../kua';
import { replacePiece } from '../plan';
import { getDoorDirection } from '../summary';
import { analyzeHome, type HomeAnalysis } from './analysis';
import { findConcedingUsers } from './ranking';
import { solvePiece } from './solver';
import type { UserRating, Verdict } from './verdict';

/** What a partner gets elsewhere for conceding the direction of the bed. */
export interface Compensation {
  residentId: string;
  source: 'desk' | 'front_door' | 'seat';
  direction: Direction;
}

/** The heading of the best position for the resident's desk, if that heading suits them. */
function findGoodDeskHeading(
  analysis: HomeAnalysis,
  { residentId, kua }: UserRating,
): Direction | undefined {
  const desk = analysis.plan.furniture.find(
    ({ kind, userIds }) => kind === 'desk' && userIds.includes(residentId),
  );
  const solution = desk && solvePiece(analysis, desk);
  const heading = solution?.status === 'solved' ? solution.suggestions[0]?.heading : undefined;
  return heading && rateDirection(kua, heading).rating === 'good' ? heading : undefined;
}

export function findCompensations(
  { plan, residents, chineseYear }: HomeAnalysis,
  verdict: Verdict,
): Compensation[] {
  if (verdict.piece.kind !== 'bed') return [];
  return findConcedingUsers(verdict.userRatings).map((user) => {
    const { residentId, kua } = user;
    const analysis = analyzeHome(replacePiece(plan, verdict.piece), residents, chineseYear);
    const deskHeading = findGoodDeskHeading(analysis, user);
    if (deskHeading) return { residentId, source: 'desk', direction: deskHeading };

    const doorDirection = getDoorDirection(plan);
    return rateDirection(kua, doorDirection).rating === 'good'
      ? { residentId, source: 'front_door', direction: doorDirection }
      : { residentId, source: 'seat', direction: getBestDirection(kua) };
  });
}
