import { getAnnualStars, rateStar } from '../../flying-stars';
import { MANSIONS } from '../../kua';
import { RATINGS } from '../../rating';
import { getCenter } from '../geometry';
import type { Furniture, Room } from '../plan';
import { getSectorAt, getSideDirection } from '../sector-grid';
import { getFootprint } from '../shapes';
import type { HomeAnalysis, Orientation } from './analysis';
import { LAYOUT_CHECKS, SEVERITIES } from './checks/catalog';
import type { Finding } from './checks/finding';
import { getNatalStar } from './natal-stars';
import { rateUsers, type UserRating } from './verdict';

export interface Candidate {
  piece: Furniture;
  room: Room;
  findings: Finding[];
}

export function isSamePosition(first: Furniture, second: Furniture): boolean {
  return first.x === second.x && first.y === second.y && first.backSide === second.backSide;
}

/** The users of a shared piece for whom its heading is a caution while it suits another user. */
export function findConcedingUsers(userRatings: readonly UserRating[]): UserRating[] {
  const cautions = userRatings.filter(({ rating }) => rating === 'caution');
  return cautions.length < userRatings.length ? cautions : [];
}

/** The residents who concede the direction of a shared bed, as the plan stands. */
export function listConcedingIds(
  { plan, residents }: HomeAnalysis,
  { facing }: Orientation,
): string[] {
  return plan.furniture
    .filter(({ kind }) => kind === 'bed')
    .flatMap((bed) =>
      findConcedingUsers(rateUsers(bed, residents, getSideDirection(facing, bed.backSide))),
    )
    .map(({ residentId }) => residentId);
}

/** At a bed, the household's choice. At a desk, whoever concedes the direction of their bed. */
function getPriorityIds(
  piece: Furniture,
  analysis: HomeAnalysis,
  orientation: Orientation,
): string[] {
  if (piece.kind === 'desk') return listConcedingIds(analysis, orientation);
  const { priorityResidentId } = analysis.plan;
  return priorityResidentId ? [priorityResidentId] : [];
}

/** Serves whoever has priority, then as many users as possible, then the user who fares worst. */
function getHeadingCosts(
  userRatings: readonly UserRating[],
  priorityIds: readonly string[],
): number[] {
  const cautions = userRatings.filter(({ rating }) => rating === 'caution');
  const ranks = userRatings.map(({ mansion }) => MANSIONS.indexOf(mansion));
  return [
    cautions.filter(({ residentId }) => priorityIds.includes(residentId)).length,
    cautions.length,
    Math.max(0, ...ranks),
    ranks.reduce((sum, rank) => sum + rank, 0),
  ];
}

function compareCosts(first: readonly number[], second: readonly number[]): number {
  const index = first.findIndex((cost, costIndex) => cost !== second[costIndex]);
  return (first[index] ?? 0) - (second[index] ?? 0);
}

/**
 * Sorts the candidates for `current`, best first. Costs compare in order and are never summed, so
 * no star or direction can outweigh a fault of form: form, natal stars, Kua, annual stars, effort.
 */
export function rankCandidates(
  candidates: readonly Candidate[],
  current: Furniture,
  analysis: HomeAnalysis,
  orientation: Orientation,
): Candidate[] {
  const { residents, chineseYear } = analysis;
  const annualStars = getAnnualStars(chineseYear);
  const priorityIds = getPriorityIds(current, analysis, orientation);

  function getCosts({ piece, room, findings }: Candidate): number[] {
    const heading = getSideDirection(orientation.facing, piece.backSide);
    const sector = getSectorAt(orientation.grid, getCenter(getFootprint(piece)));
    return [
      ...SEVERITIES.map(
        (severity) =>
          findings.filter(({ check }) => LAYOUT_CHECKS[check].severity === severity).length,
      ),
      RATINGS.indexOf(getNatalStar(piece, room, orientation, chineseYear)?.rating ?? 'neutral'),
      ...getHeadingCosts(rateUsers(piece, residents, heading), priorityIds),
      // An annual star lasts one year, which justifies a move within a room but not to another.
      Number(room.id !== current.roomId),
      RATINGS.indexOf(rateStar(annualStars[sector])),
      Number(!isSamePosition(piece, current)),
    ];
  }

  return candidates
    .map((candidate) => ({ candidate, costs: getCosts(candidate) }))
    .sort((first, second) => compareCosts(first.costs, second.costs))
    .map(({ candidate }) => candidate);
}
