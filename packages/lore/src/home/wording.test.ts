import { SECTORS, deriveChart } from '@fsf/metaphysics';
import {
  findPlanProblems,
  evaluatePiece,
  listTasks,
  planChangeover,
} from '@fsf/metaphysics/home/advice';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { planArbitrary } from '../../../metaphysics/test/plan-arbitraries';
import { analyzePlan, getPiece } from '../../../metaphysics/test/plans';
import { findBannedTerms } from '../banned-terms';
import { describeAfflictedRoom, describeCureMove } from './changeover';
import { formatLength, type NamedResident } from './labels';
import { listLayers } from './layers';
import { explainPlacement } from './placement-reasons';
import { describeProblem } from './problems';
import { describeTask, formatTaskLocation } from './tasks';

const TODAY = '2027-01-07';
const residents: NamedResident[] = [
  { id: 'profile', kua: 1, name: 'Mei', isSeeker: true },
  { id: 'partner', kua: 8, name: 'Sam', isSeeker: false },
];

test.each([
  [80, 'meters', '80 cm'],
  [365, 'meters', '3.65 m'],
  [10, 'feet', '4″'],
  [365, 'feet', '12′ 0″'],
] as const)('%i cm in %s reads %s', (centimeters, unit, expected) => {
  expect(formatLength(centimeters, unit)).toBe(expected);
});

test('the advice on any plan has no missing values and no banned terms', () => {
  const seekerChart = deriveChart({ birthDate: '1986-09-12', gender: 'female' });
  const property = fc.property(planArbitrary, (plan) => {
    const analysis = analyzePlan(plan);
    const layers = listLayers({
      seekerChart,
      residents,
      houseChart: analysis.orientation.chart,
      today: TODAY,
    });
    const { moves, afflictedRooms } = planChangeover(analysis, TODAY, []);
    const text = JSON.stringify([
      explainPlacement(evaluatePiece(analysis, getPiece(plan, 'bed')), [], residents, 2026),
      findPlanProblems(analysis).map((problem) => describeProblem(problem, plan)),
      listTasks(analysis).map((task) => [
        describeTask(task.reason, residents, 2026),
        formatTaskLocation(task, plan),
      ]),
      moves.map((move) => describeCureMove(move, plan)),
      afflictedRooms.map((room) => describeAfflictedRoom(room, plan, 2027)),
      layers.map((layer) => SECTORS.map(layer.describeSector)),
    ]);

    expect(text).not.toMatch(/undefined|NaN|\[object/);
    expect(findBannedTerms(text)).toEqual([]);
  });

  fc.assert(property, { seed: 20270204, numRuns: 30 });
});
