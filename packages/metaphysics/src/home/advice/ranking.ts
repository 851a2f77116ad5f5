import { getItemAt } from '../../cycle';
import { getAnnualStars, rateStar } from '../../flying-stars';
import { MANSIONS, type Mansion } from '../../kua';
import { RATINGS } from '../../rating';
import { containsRect, getCenter, inflateRect, type Point, type Side } from '../geometry';
import type { Furniture, Room } from '../plan';
import { getSectorAt, getSideDirection } from '../sector-grid';
import { getFootprint } from '../shapes';
import type { HomeAnalysis, Orientation } from './analysis';
import { LAYOUT_CHECKS, type Severity } from './checks/catalog';
import type { Finding } from './checks/finding';
import { getNatalStar } from './natal-stars';
import { rateUsers, type UserRating } from './verdict';

/** A position that fits, with the costs that do not depend on the compass. */
export interface Candidate {
  piece: Furniture;
  center: Point;
  faultCounts: Record<Severity, number>;
  /** True if the piece touches no wall, which wastes the floor around it. */
  isFreestanding: boolean;
}

/** The candidates that share a room and a heading, and therefore their natal star and Kua ratings. */
export interface CandidateGroup {
  room: Room;
  backSide: Side;
  candidates: Candidate[];
}

export function createCandidate(
  piece: Furniture,
  room: Room,
  findings: readonly Finding[],
): Candidate {
  const footprint = getFootprint(piece);
  const faultCounts = { high: 0, medium: 0, low: 0 };
  for (const { check } of findings) faultCounts[LAYOUT_CHECKS[check].severity] += 1;
  return {
    piece,
    center: getCenter(footprint),
    faultCounts,
    isFreestanding: containsRect(inflateRect(room, -1), footprint),
  };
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

/** For sleep, Tian Yi comes before Sheng Qi. */
const BED_MANSIONS: readonly Mansion[] = [
  'tianYi',
  ...MANSIONS.filter((mansion) => mansion !== 'tianYi'),
];

/** In order: cautions for `priorityIds`, all cautions, the worst rank and the sum of ranks. */
function getHeadingCosts(
  piece: Furniture,
  userRatings: readonly UserRating[],
  priorityIds: readonly string[],
): number[] {
  const cautions = userRatings.filter(({ rating }) => rating === 'caution');
  const bestFirst = piece.kind === 'bed' ? BED_MANSIONS : MANSIONS;
  const ranks = userRatings.map(({ mansion }) => bestFirst.indexOf(mansion));
  return [
    cautions.filter(({ residentId }) => priorityIds.includes(residentId)).length,
    cautions.length,
    Math.max(0, ...ranks),
    ranks.reduce((sum, rank) => sum + rank, 0),
  ];
}

export function getNatalCost(
  piece: Furniture,
  room: Room,
  orientation: Orientation,
  chineseYear: number,
): number {
  return RATINGS.indexOf(getNatalStar(piece, room, orientation, chineseYear)?.rating ?? 'neutral');
}

function compareCosts(first: readonly number[], second: readonly number[]): number {
  for (let index = 0; index < first.length; index += 1) {
    const difference = getItemAt(first, index) - getItemAt(second, index);
    if (difference !== 0) return difference;
  }
  return 0;
}

/**
 * Sorts the candidates for `current`, best first. Costs compare in order and are never summed, so
 * no star or direction can outweigh a fault of form: form, natal stars, Kua, effort, annual stars.
 */
export function rankCandidates(
  groups: readonly CandidateGroup[],
  current: Furniture,
  analysis: HomeAnalysis,
  orientation: Orientation,
): Candidate[] {
  const { residents, chineseYear } = analysis;
  const annualStars = getAnnualStars(chineseYear);
  const priorityIds = getPriorityIds(current, analysis, orientation);

  return groups
    .flatMap(({ room, backSide, candidates }) => {
      const userRatings = rateUsers(
        current,
        residents,
        getSideDirection(orientation.facing, backSide),
      );
      const groupCosts = [
        getNatalCost(current, room, orientation, chineseYear),
        ...getHeadingCosts(current, userRatings, priorityIds),
      ];
      return candidates.map((candidate) => {
        const { piece, center, faultCounts, isFreestanding } = candidate;
        const costs = [faultCounts.high, faultCounts.medium, faultCounts.low].concat(groupCosts, [
          Number(isFreestanding),
          // An annual star lasts one year, which justifies a move within a room but not to another.
          Number(room.id !== current.roomId),
          RATINGS.indexOf(rateStar(annualStars[getSectorAt(orientation.grid, center)])),
          Number(!isSamePosition(piece, current)),
        ]);
        return { candidate, costs };
      });
    })
    .sort((first, second) => compareCosts(first.costs, second.costs))
    .map(({ candidate }) => candidate);
}
