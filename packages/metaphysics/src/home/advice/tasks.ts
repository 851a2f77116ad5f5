import type { Sector } from '../../directions';
import { getAnnualStarSector } from '../../flying-stars';
import type { Rect } from '../geometry';
import type { FurnitureKind } from '../plan';
import { getSideDirection } from '../sector-grid';
import { getFootprint, getRoom } from '../shapes';
import type { HomeAnalysis, Orientation } from './analysis';
import { CURED_STARS, getCureTaskKey, listAfflictedSectors, type CuredStar } from './annual-advice';
import { LAYOUT_CHECKS, SEVERITIES, type LayoutCheck, type Severity } from './checks/catalog';
import { checkLayout } from './checks/check-layout';
import { getNatalStar, type NatalStar } from './natal-stars';
import { locateSector } from './sector-location';
import { solvePiece } from './solver';
import { isHeadingUnsuitable, rateUsers, type UserRating } from './verdict';

export type TaskReason =
  | { rule: 'layout'; check: LayoutCheck; sector?: Sector }
  | { rule: 'heading'; pieceId: string; kind: FurnitureKind; userRatings: UserRating[] }
  | { rule: 'natal_star'; natalStar: NatalStar }
  | { rule: 'annual_star'; star: CuredStar; sector: Sector }
  | { rule: 'affliction'; sector: Sector };

interface TaskDraft {
  /** Stable across edits of the plan, so that a ticked item stays ticked. */
  key: string;
  reason: TaskReason;
  severity: Severity;
  isFree: boolean;
  roomId?: string;
  areas: Rect[];
}

export interface HomeTask extends TaskDraft {
  /** True if the item would disappear or change rooms with the compass 10° out. */
  isCompassSensitive: boolean;
}

function listLayoutTasks({ contexts }: HomeAnalysis, { grid }: Orientation): TaskDraft[] {
  const checkOrder = Object.keys(LAYOUT_CHECKS);
  return checkLayout([...contexts.values()], grid)
    .sort((first, second) => checkOrder.indexOf(first.check) - checkOrder.indexOf(second.check))
    .map(({ check, subjectId, roomId, sector, areas }) => ({
      key: `${check}.${subjectId}`,
      reason: { rule: 'layout', check, sector },
      ...LAYOUT_CHECKS[check],
      roomId,
      areas,
    }));
}

function listPieceTasks(
  { plan, residents, chineseYear }: HomeAnalysis,
  orientation: Orientation,
): TaskDraft[] {
  const tasks: TaskDraft[] = [];
  for (const piece of plan.furniture.filter(({ userIds }) => userIds.length > 0)) {
    const common = { isFree: true, roomId: piece.roomId, areas: [getFootprint(piece)] };
    const heading = getSideDirection(orientation.facing, piece.backSide);
    const userRatings = rateUsers(piece, residents, heading);
    if (isHeadingUnsuitable(userRatings)) {
      const reason = { rule: 'heading', pieceId: piece.id, kind: piece.kind, userRatings } as const;
      tasks.push({ key: `heading.${piece.id}`, reason, severity: 'low', ...common });
    }
    const natalStar = getNatalStar(piece, getRoom(plan, piece.roomId), orientation, chineseYear);
    if (piece.kind === 'bed' && natalStar?.rating === 'caution') {
      const reason = { rule: 'natal_star', natalStar } as const;
      tasks.push({ key: `natal_star.${piece.roomId}`, reason, severity: 'low', ...common });
    }
  }
  return tasks;
}

function listAnnualTasks({ plan, chineseYear }: HomeAnalysis, { grid }: Orientation): TaskDraft[] {
  function createTask(
    key: string,
    severity: Severity,
    reason: TaskReason & { sector: Sector },
  ): TaskDraft {
    const { roomId, areas } = locateSector(plan.rooms, grid, reason.sector);
    return { key, reason, severity, isFree: true, roomId, areas };
  }

  return [
    ...CURED_STARS.map((star) =>
      createTask(getCureTaskKey(star, chineseYear), star === 5 || star === 2 ? 'medium' : 'low', {
        rule: 'annual_star',
        star,
        sector: getAnnualStarSector(chineseYear, star),
      }),
    ),
    ...listAfflictedSectors(chineseYear).map((sector) =>
      createTask(`affliction_${sector}.${chineseYear}`, 'low', { rule: 'affliction', sector }),
    ),
  ].filter(({ roomId }) => roomId !== undefined);
}

function listDrafts(analysis: HomeAnalysis, orientation: Orientation): Map<string, TaskDraft> {
  const drafts = [listLayoutTasks, listPieceTasks, listAnnualTasks].flatMap((list) =>
    list(analysis, orientation),
  );
  return new Map(drafts.map((draft) => [draft.key, draft]));
}

/** False if even the best position has an unsuitable heading: that compromise is settled. */
function canImproveHeading(analysis: HomeAnalysis, pieceId: string): boolean {
  const piece = analysis.plan.furniture.find(({ id }) => id === pieceId);
  const solution = piece && solvePiece(analysis, piece);
  const best = solution?.status === 'solved' ? solution.suggestions[0] : undefined;
  return best !== undefined && !isHeadingUnsuitable(best.userRatings);
}

/** The to-do list: most serious first, and within one severity, free remedies before purchases. */
export function listTasks(analysis: HomeAnalysis): HomeTask[] {
  const skewedDrafts = analysis.skewedOrientations.map((orientation) =>
    listDrafts(analysis, orientation),
  );
  return [...listDrafts(analysis, analysis.orientation).values()]
    .filter(
      ({ reason }) => reason.rule !== 'heading' || canImproveHeading(analysis, reason.pieceId),
    )
    .map((task) => ({
      ...task,
      isCompassSensitive: skewedDrafts.some(
        (drafts) => !drafts.has(task.key) || drafts.get(task.key)?.roomId !== task.roomId,
      ),
    }))
    .sort(
      (first, second) =>
        SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
        Number(second.isFree) - Number(first.isFree),
    );
}
