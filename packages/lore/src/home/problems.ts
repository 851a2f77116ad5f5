import type { Furniture, Layout } from '@fsf/metaphysics/home';
import type { FitProblem, NoFitReason, PlanProblem } from '@fsf/metaphysics/home/advice';

import { FURNITURE_NAMES } from '../plan-names';
import { formatRoom } from './labels';

export interface ProblemLore {
  title: string;
  text: string;
}

export const FIT_PROBLEM_TEXTS: Record<FitProblem, string> = {
  crosses_wall: 'It runs through a wall.',
  overlaps_furniture: 'It overlaps other furniture.',
  blocks_door: 'It stands in the way of a door.',
  no_access: 'There is too little floor beside it to use it.',
  blocks_access: 'It blocks the way to other furniture.',
  blocks_walkway: 'It leaves no way through the room.',
};

export function describeProblem(problem: PlanProblem, layout: Layout): ProblemLore {
  switch (problem.rule) {
    case 'rooms_overlap':
      return {
        title: 'Two rooms overlap',
        text: `Move or resize ${formatRoom(layout, problem.roomId)} until it only shares a wall with ${formatRoom(layout, problem.otherRoomId)}.`,
      };
    case 'no_door':
      return {
        title: 'A room has no door',
        text: `There is no way into ${formatRoom(layout, problem.roomId)}. Select it, then add a door or an archway.`,
      };
    case 'no_front_door':
      return {
        title: 'The home has no front door',
        text: 'Select the room that you walk into first, then add a front door.',
      };
    case 'piece_does_not_fit':
      return {
        title: `The ${FURNITURE_NAMES[problem.kind].toLowerCase()} in ${formatRoom(layout, problem.roomId)} doesn’t fit`,
        text: FIT_PROBLEM_TEXTS[problem.fitProblem],
      };
  }
}

export function describeNoFit(reason: NoFitReason, piece: Furniture, layout: Layout): ProblemLore {
  const name = FURNITURE_NAMES[piece.kind].toLowerCase();
  const room = formatRoom(layout, piece.roomId);
  const texts: Record<NoFitReason, string> = {
    too_small: `It is larger than ${room}. Check the room’s size, or choose a smaller ${name}. Nothing has been moved.`,
    obstructed: `Every position in ${room} would block a door, other furniture or the way through. Move something out, or choose a smaller ${name}. Nothing has been moved.`,
  };
  return { title: `This ${name} fits nowhere`, text: texts[reason] };
}
