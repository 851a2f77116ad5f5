import fc from 'fast-check';
import { expect, test } from 'vitest';

import { planArbitrary } from '../../../test/plan-arbitraries';
import { analyzePlan, rotatePiece, rotatePlan } from '../../../test/plans';
import { getArea, getOverlapArea } from '../geometry';
import type { FloorPlan, Furniture } from '../plan';
import { getDoorSwing, getFootprint, getRoom, hasDoorLeaf } from '../shapes';
import { findPlanProblems } from './problems';
import { solvePiece, type Suggestion } from './solver';
import { listTasks } from './tasks';

const PARAMETERS = { seed: 20270204, numRuns: 70 };

function listSuggestions(plan: FloorPlan): Suggestion[] {
  const analysis = analyzePlan(plan);
  return plan.furniture
    .filter(({ kind }) => kind === 'bed' || kind === 'desk')
    .map((piece) => solvePiece(analysis, piece))
    .flatMap((solution) => (solution.status === 'solved' ? solution.suggestions : []));
}

/** All the advice on a plan, less the areas to highlight, which turn with the drawing. */
function collectAdvice(plan: FloorPlan, transformPiece: (piece: Furniture) => Furniture) {
  const omitAreas = (item: object) => ({ ...item, areas: undefined });
  const analysis = analyzePlan(plan);
  return {
    tasks: listTasks(analysis).map(omitAreas),
    problems: findPlanProblems(analysis).map(omitAreas),
    suggestions: listSuggestions(plan).map((suggestion) => ({
      ...suggestion,
      piece: transformPiece(suggestion.piece),
      findings: suggestion.findings.map(omitAreas),
    })),
  };
}

test('a suggestion never overlaps a wall, a door’s swing or other furniture', () => {
  let suggestionCount = 0;
  const property = fc.property(planArbitrary, (plan) => {
    const swings = plan.openings
      .filter(hasDoorLeaf)
      .map((door) => getDoorSwing(door, getRoom(plan, door.roomId)));
    for (const { piece } of listSuggestions(plan)) {
      const footprint = getFootprint(piece);
      const otherFootprints = plan.furniture.filter(({ id }) => id !== piece.id).map(getFootprint);
      const crossedRooms = plan.rooms.filter(
        (room) => getOverlapArea(room, footprint) % getArea(footprint) !== 0,
      );

      expect(getOverlapArea(getRoom(plan, piece.roomId), footprint)).toBe(getArea(footprint));
      expect(crossedRooms).toEqual([]);
      expect(
        [...swings, ...otherFootprints].filter((area) => getOverlapArea(area, footprint) > 0),
      ).toEqual([]);
      suggestionCount += 1;
    }
  });

  fc.assert(property, PARAMETERS);
  expect(suggestionCount).toBeGreaterThan(300);
});

test('turning the drawing together with its north changes no advice', () => {
  const property = fc.property(planArbitrary, (plan) => {
    expect(collectAdvice(rotatePlan(plan), (piece) => piece)).toEqual(
      collectAdvice(plan, rotatePiece),
    );
  });

  fc.assert(property, PARAMETERS);
});
