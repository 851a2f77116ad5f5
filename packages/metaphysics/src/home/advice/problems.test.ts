import { expect, test } from 'vitest';

import { analyzePlan, buildPlan } from '../../../test/plans';
import { PLAN_TEMPLATES, type RoomSpec } from '../editing';
import { findPlanProblems } from './problems';

const HALL: RoomSpec = {
  type: 'hall',
  rect: [0, 0, 300, 300],
  openings: [['front_door', 'bottom', 100, 90]],
};

function listProblems(rooms: RoomSpec[]) {
  return findPlanProblems(analyzePlan(buildPlan(rooms)));
}

test.each(PLAN_TEMPLATES)('the %s template has no problems', (template) => {
  expect(findPlanProblems(analyzePlan(buildPlan(template)))).toEqual([]);
});

test('reports overlapping rooms', () => {
  const problems = listProblems([
    HALL,
    { type: 'study', rect: [290, 0, 300, 300], openings: [['door', 'left', 10, 80]] },
  ]);

  expect(problems).toMatchObject([{ rule: 'rooms_overlap' }]);
});

test('reports a room without a door', () => {
  expect(listProblems([HALL, { type: 'study', rect: [300, 0, 300, 300] }])).toMatchObject([
    { rule: 'no_door' },
  ]);
});

test('reports a plan without a front door', () => {
  expect(listProblems([{ ...HALL, openings: [['door', 'top', 10, 80]] }])).toMatchObject([
    { rule: 'no_front_door' },
  ]);
});

test('reports furniture in a door’s swing', () => {
  expect(listProblems([{ ...HALL, furniture: [['table', 100, 120, 'top']] }])).toMatchObject([
    { rule: 'piece_does_not_fit', fitProblem: 'blocks_door' },
  ]);
});
