import { getArea, getDistance } from '../geometry';
import type { Furniture, PlanRoomType } from '../plan';
import type { HomeAnalysis, Orientation } from './analysis';
import { checkPiece } from './checks/check-layout';
import { findClearanceProblem } from './clearance';
import { listPositions, listSidesFrom } from './positions';
import {
  createCandidate,
  getNatalCost,
  isSamePosition,
  listConcedingIds,
  rankCandidates,
  type Candidate,
  type CandidateGroup,
} from './ranking';
import { getRoomContext, type RoomContext } from './room-context';
import { evaluatePiece, type Verdict } from './verdict';
import { isBlockingWalkway } from './walkways';

export interface Suggestion extends Verdict {
  /** True if the piece already stands here. */
  isCurrent: boolean;
}

/** `too_small`: the piece exceeds its room. `obstructed`: doors, furniture or walkways rule it out. */
export type NoFitReason = 'too_small' | 'obstructed';

type Solution =
  { status: 'solved'; suggestions: Suggestion[] } | { status: 'no_fit'; reason: NoFitReason };

const SUGGESTION_COUNT = 3;
/** Two positions with the same heading count as separate options from this distance. */
const MIN_OPTION_DISTANCE = 60;
const DESK_ROOM_TYPES: PlanRoomType[] = ['study', 'bedroom', 'living_room'];

/** A bed may move to a bedroom that has none, and a desk to a room that nobody sleeps in. */
function canReceivePiece({ room, furniture, doorways }: RoomContext, piece: Furniture): boolean {
  if (room.id === piece.roomId || doorways.length === 0) return false;
  return piece.kind === 'bed'
    ? room.type === 'bedroom' && !furniture.some(({ kind }) => kind === 'bed')
    : DESK_ROOM_TYPES.includes(room.type) &&
        !furniture.some(({ kind, userIds }) => kind === 'bed' && userIds.length > 0);
}

/** The piece's own room, and the free room that the natal stars favour most (the largest on a tie). */
function selectCandidateRooms(
  piece: Furniture,
  { contexts, orientation, chineseYear }: HomeAnalysis,
): RoomContext[] {
  const [alternative] = [...contexts.values()]
    .filter((context) => canReceivePiece(context, piece))
    .map((context) => ({
      context,
      cost: getNatalCost(piece, context.room, orientation, chineseYear),
    }))
    .sort(
      (first, second) =>
        first.cost - second.cost || getArea(second.context.room) - getArea(first.context.room),
    );
  return [getRoomContext(contexts, piece.roomId), ...(alternative ? [alternative.context] : [])];
}

function listCandidateGroups(
  current: Furniture,
  context: RoomContext,
  { facing, grid }: Orientation,
): CandidateGroup[] {
  const { room } = context;
  const candidates = [current, ...listPositions(current, room, facing.side)]
    .filter((piece) => piece.roomId === room.id && !findClearanceProblem(piece, context))
    .map((piece) => createCandidate(piece, room, checkPiece(piece, context, grid)));
  return listSidesFrom(facing.side).map((backSide) => ({
    room,
    backSide,
    candidates: candidates.filter(({ piece }) => piece.backSide === backSide),
  }));
}

function isSameWall(first: Furniture, second: Furniture): boolean {
  return first.roomId === second.roomId && first.backSide === second.backSide;
}

/** Prefers one option per wall, so that they are real alternatives, but never at a serious fault. */
function pickOptions(
  ranked: readonly Candidate[],
  isWalkable: (candidate: Candidate) => boolean,
): Candidate[] {
  const options: Candidate[] = [];

  function addOptions(candidates: readonly Candidate[], minDistanceOnWall: number) {
    for (const candidate of candidates) {
      if (options.length === SUGGESTION_COUNT) return;
      const isDuplicate = options.some(
        ({ piece }) =>
          isSameWall(piece, candidate.piece) &&
          getDistance(piece, candidate.piece) < minDistanceOnWall,
      );
      if (!isDuplicate && isWalkable(candidate)) options.push(candidate);
    }
  }

  for (const candidates of [ranked.filter(({ faultCounts }) => faultCounts.high === 0), ranked]) {
    addOptions(candidates, Infinity);
    addOptions(candidates, MIN_OPTION_DISTANCE);
  }
  return options.sort((first, second) => ranked.indexOf(first) - ranked.indexOf(second));
}

/** Finds the best three positions of a bed or desk, leaving all other furniture where it is. */
export function solvePiece(analysis: HomeAnalysis, current: Furniture): Solution {
  const { contexts, orientation, skewedOrientations, plan } = analysis;

  // Fit and form do not depend on the compass, so the three orientations share these results.
  const groups = selectCandidateRooms(current, analysis).flatMap((context) =>
    listCandidateGroups(current, context, orientation),
  );
  const walkabilityCache = new Map<Furniture, boolean>();

  function isWalkable({ piece }: Candidate): boolean {
    const result =
      walkabilityCache.get(piece) ??
      !isBlockingWalkway(piece, getRoomContext(contexts, piece.roomId));
    walkabilityCache.set(piece, result);
    return result;
  }

  function findOptions(target: Orientation): Furniture[] {
    return pickOptions(rankCandidates(groups, current, analysis, target), isWalkable).map(
      ({ piece }) => piece,
    );
  }

  const options = findOptions(orientation);
  if (options.length === 0) {
    const { room } = getRoomContext(contexts, current.roomId);
    const isTooSmall = listPositions(current, room, plan.facing.side).length === 0;
    return { status: 'no_fit', reason: isTooSmall ? 'too_small' : 'obstructed' };
  }

  const skewedOptions = skewedOrientations.map(findOptions);
  const suggestions = options.map((piece, index) => {
    const verdict = evaluatePiece(analysis, piece);
    const isRankStable = skewedOptions.every(
      (pieces) => pieces[index] && isSameWall(pieces[index], piece),
    );
    return {
      ...verdict,
      isCurrent: isSamePosition(piece, current),
      isCompassSensitive: verdict.isCompassSensitive || !isRankStable,
    };
  });
  return { status: 'solved', suggestions };
}

/** The order in which to place pieces: a partner who concedes the bed chooses a desk first. */
export function listPiecesToPlace(analysis: HomeAnalysis, kind: 'bed' | 'desk'): Furniture[] {
  const concedingIds = kind === 'desk' ? listConcedingIds(analysis, analysis.orientation) : [];
  const getRank = ({ userIds }: Furniture) =>
    Number(userIds.length === 0) - Number(userIds.some((id) => concedingIds.includes(id)));
  return analysis.plan.furniture
    .filter((piece) => piece.kind === kind)
    .sort((first, second) => getRank(first) - getRank(second));
}
