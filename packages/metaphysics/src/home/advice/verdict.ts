import { getDirectionAtBearing, type Direction, type Sector } from '../../directions';
import { getAnnualStars, type Star } from '../../flying-stars';
import { rateDirection, type Kua, type KuaDirection } from '../../kua';
import type { Rating } from '../../rating';
import { getCenter } from '../geometry';
import type { Furniture } from '../plan';
import { getBearingAt, getSectorAt, getSideDirection } from '../sector-grid';
import { getFootprint } from '../shapes';
import type { HomeAnalysis, Resident } from './analysis';
import { LAYOUT_CHECKS } from './checks/catalog';
import { checkPiece } from './checks/check-layout';
import type { Finding } from './checks/finding';
import { findClearanceProblem, type FitProblem } from './clearance';
import { getNatalStar, type NatalStar } from './natal-stars';
import { getRoomContext } from './room-context';
import { isBlockingWalkway } from './walkways';

export interface UserRating extends KuaDirection {
  residentId: string;
  kua: Kua;
}

/** How well a piece stands where it is, with every reason. */
export interface Verdict {
  piece: Furniture;
  rating: Rating;
  fitProblem?: FitProblem;
  findings: Finding[];
  heading: Direction;
  userRatings: UserRating[];
  natalStar?: NatalStar;
  sector: Sector;
  /** The 45° wedge that holds the piece, if it differs from the nine-grid's `sector`. */
  wedgeSector?: Direction;
  annualStar: Star;
  /** True if the advice would change with the compass 10° out. */
  isCompassSensitive: boolean;
}

export function rateUsers(
  piece: Furniture,
  residents: readonly Resident[],
  heading: Direction,
): UserRating[] {
  return residents.flatMap(({ id, kua }) =>
    kua && piece.userIds.includes(id)
      ? [{ residentId: id, kua, ...rateDirection(kua, heading) }]
      : [],
  );
}

/** True if the heading is a caution for every user who has a Kua number. */
export function isHeadingUnsuitable(userRatings: readonly UserRating[]): boolean {
  return userRatings.length > 0 && userRatings.every(({ rating }) => rating === 'caution');
}

function hasSeriousFault(findings: readonly Finding[]): boolean {
  return findings.some(({ check }) => LAYOUT_CHECKS[check].severity === 'high');
}

function getOverallRating(
  findings: readonly Finding[],
  userRatings: readonly UserRating[],
): Rating {
  if (hasSeriousFault(findings)) return 'caution';
  const hasDrawback = findings.length > 0 || userRatings.some(({ rating }) => rating === 'caution');
  return hasDrawback ? 'neutral' : 'good';
}

/** Evaluates `piece` at its own position, which may differ from the one in the analysed plan. */
export function evaluatePiece(analysis: HomeAnalysis, piece: Furniture): Verdict {
  const { orientation, residents, chineseYear } = analysis;
  const context = getRoomContext(analysis.contexts, piece.roomId);
  const center = getCenter(getFootprint(piece));
  const fitProblem =
    findClearanceProblem(piece, context) ??
    (isBlockingWalkway(piece, context) ? 'blocks_walkway' : undefined);
  const findings = checkPiece(piece, context, orientation.grid);
  const heading = getSideDirection(orientation.facing, piece.backSide);
  const userRatings = rateUsers(piece, residents, heading);
  const sector = getSectorAt(orientation.grid, center);
  const wedgeSector = getDirectionAtBearing(getBearingAt(orientation.grid, center));

  return {
    piece,
    rating: fitProblem ? 'caution' : getOverallRating(findings, userRatings),
    fitProblem,
    findings,
    heading,
    userRatings,
    natalStar: getNatalStar(piece, context.room, orientation, chineseYear),
    sector,
    wedgeSector: sector === 'C' || sector === wedgeSector ? undefined : wedgeSector,
    annualStar: getAnnualStars(chineseYear)[sector],
    isCompassSensitive:
      userRatings.length > 0 &&
      analysis.skewedOrientations.some(
        ({ facing }) => getSideDirection(facing, piece.backSide) !== heading,
      ),
  };
}
