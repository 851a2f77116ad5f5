import { getAfflictions } from '../../afflictions';
import type { Direction, Sector } from '../../directions';
import { getAnnualStarSector, type Star } from '../../flying-stars';
import type { Mountain } from '../../mountains';
import { getSideDirection } from '../sector-grid';
import { getFootprint, getRoom } from '../shapes';
import type { HomeAnalysis, Orientation } from './analysis';
import { CURED_STARS, type CuredStar } from './changeover';
import { LAYOUT_CHECKS, SEVERITIES, type LayoutCheck, type Severity } from './checks/catalog';
import { checkLayout } from './checks/check-layout';
import { getNatalStar } from './natal-stars';
import { locateSector } from './sector-location';
import type { Rect } from '../geometry';
import { isHeadingUnsuitable, rateUsers } from './verdict';

export type Affliction = 'tai_sui' | 'sui_po' | 'three_killings';

export type TaskReason =
  | { rule: 'layout'; check: LayoutCheck; sector?: Sector }
  | { rule: 'heading'; pieceId: string; heading: Direction }
  | { rule: 'natal_star'; star: Star }
  | { rule: 'annual_star'; star: CuredStar; sector: Sector }
  | { rule: 'affliction'; affliction: Affliction; sector: Sector; mountains: Mountain[] };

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
    if (isHeadingUnsuitable(rateUsers(piece, residents, heading))) {
      const reason = { rule: 'heading', pieceId: piece.id, heading } as const;
      tasks.push({ key: `heading.${piece.id}`, reason, severity: 'low', ...common });
    }
    const natalStar = getNatalStar(piece, getRoom(plan, piece.roomId), orientation, chineseYear);
    if (piece.kind === 'bed' && natalStar?.rating === 'caution') {
      const reason = { rule: 'natal_star', star: natalStar.star } as const;
      tasks.push({ key: `natal_star.${piece.roomId}`, reason, severity: 'low', ...common });
    }
  }
  return tasks;
}

function listAnnualTasks({ plan, chineseYear }: HomeAnalysis, { grid }: Orientation): TaskDraft[] {
  const { taiSui, suiPo, threeKillings } = getAfflictions(chineseYear);
  const afflictions: { affliction: Affliction; sector: Sector; mountains: Mountain[] }[] = [
    { affliction: 'tai_sui', sector: taiSui.direction, mountains: [taiSui] },
    { affliction: 'sui_po', sector: suiPo.direction, mountains: [suiPo] },
    {
      affliction: 'three_killings',
      sector: threeKillings.direction,
      mountains: threeKillings.mountains,
    },
  ];

  function createTask(
    name: string,
    severity: Severity,
    reason: TaskReason & { sector: Sector },
  ): TaskDraft {
    const { roomId, areas } = locateSector(plan.rooms, grid, reason.sector);
    return { key: `${name}.${chineseYear}`, reason, severity, isFree: true, roomId, areas };
  }

  return [
    ...CURED_STARS.map((star) =>
      createTask(`star_${star}`, star === 5 || star === 2 ? 'medium' : 'low', {
        rule: 'annual_star',
        star,
        sector: getAnnualStarSector(chineseYear, star),
      }),
    ),
    ...afflictions.map((details) =>
      createTask(details.affliction, 'low', { rule: 'affliction', ...details }),
    ),
  ].filter(({ roomId }) => roomId !== undefined);
}

function listDrafts(analysis: HomeAnalysis, orientation: Orientation): Map<string, TaskDraft> {
  const drafts = [listLayoutTasks, listPieceTasks, listAnnualTasks].flatMap((list) =>
    list(analysis, orientation),
  );
  return new Map(drafts.map((draft) => [draft.key, draft]));
}

/** The to-do list: most serious first, and within one severity, free remedies before purchases. */
export function listTasks(analysis: HomeAnalysis): HomeTask[] {
  const skewedDrafts = analysis.skewedOrientations.map((orientation) =>
    listDrafts(analysis, orientation),
  );
  return [...listDrafts(analysis, analysis.orientation).values()]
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
