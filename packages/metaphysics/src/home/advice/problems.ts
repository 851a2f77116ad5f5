import { getIntersection, isIntersecting, type Rect } from '../geometry';
import type { FurnitureKind } from '../plan';
import { getFootprint } from '../shapes';
import type { HomeAnalysis } from './analysis';
import { findClearanceProblem, type FitProblem } from './clearance';

/** A mistake in the drawing. The plan is still saved, and still advised on as drawn. */
export type PlanProblem = { areas: Rect[] } & (
  | { rule: 'rooms_overlap'; roomId: string; otherRoomId: string }
  | { rule: 'no_door'; roomId: string }
  | { rule: 'no_front_door' }
  | {
      rule: 'piece_does_not_fit';
      pieceId: string;
      kind: FurnitureKind;
      roomId: string;
      fitProblem: FitProblem;
    }
);

export function findPlanProblems({ plan, contexts }: HomeAnalysis): PlanProblem[] {
  const overlaps = plan.rooms.flatMap((room, index) =>
    plan.rooms
      .slice(0, index)
      .filter((other) => isIntersecting(room, other))
      .map((other): PlanProblem => ({
        rule: 'rooms_overlap',
        roomId: room.id,
        otherRoomId: other.id,
        areas: [getIntersection(room, other)],
      })),
  );
  const doorProblems = [...contexts.values()]
    .filter(({ doorways }) => doorways.length === 0)
    .map(({ room }): PlanProblem => ({ rule: 'no_door', roomId: room.id, areas: [room] }));
  const fitProblems = [...contexts.values()].flatMap((context) =>
    context.furniture.flatMap((piece): PlanProblem[] => {
      const fitProblem = findClearanceProblem(piece, context);
      // The piece that is blocked reports the same fault as `no_access`.
      if (!fitProblem || fitProblem === 'blocks_access') return [];
      return [
        {
          rule: 'piece_does_not_fit',
          pieceId: piece.id,
          kind: piece.kind,
          roomId: piece.roomId,
          fitProblem,
          areas: [getFootprint(piece)],
        },
      ];
    }),
  );
  const problems = [...overlaps, ...doorProblems, ...fitProblems];
  if (plan.rooms.length > 0 && !plan.openings.some(({ kind }) => kind === 'front_door')) {
    problems.push({ rule: 'no_front_door', areas: [] });
  }
  return problems;
}
