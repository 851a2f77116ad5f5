import { describe, expect, test } from 'vitest';

import { analyzePlan, buildCouplePlan, buildPlan, getPiece } from '../../../test/plans';
import { getItemAt } from '../../cycle';
import type { RoomSpec } from '../editing';
import { replacePiece, type FloorPlan, type FurnitureKind } from '../plan';
import { findCompensations } from './compensation';
import { solvePiece, type Suggestion } from './solver';
import { evaluatePiece } from './verdict';

/** Large enough for a faultless position on every wall, so that directions decide. */
const LARGE_BEDROOM: RoomSpec = {
  type: 'bedroom',
  rect: [0, 0, 600, 600],
  openings: [['front_door', 'bottom', 260, 80]],
  furniture: [['bed', 220, 200, 'top']],
};

function listSuggestions(plan: FloorPlan, kind: FurnitureKind = 'bed'): Suggestion[] {
  const solution = solvePiece(analyzePlan(plan), getPiece(plan, kind));
  if (solution.status !== 'solved')
    throw new Error(`Expected a solution, received ${solution.reason}`);
  return solution.suggestions;
}

function getBestSuggestion(plan: FloorPlan, kind: FurnitureKind = 'bed'): Suggestion {
  return getItemAt(listSuggestions(plan, kind), 0);
}

describe('solvePiece', () => {
  test('offers three walls, in the order of the sleeper’s directions', () => {
    const headings = listSuggestions(buildPlan([LARGE_BEDROOM])).map(({ heading }) => heading);

    expect(headings).toEqual(['E', 'S', 'W']);
  });

  test('a bed prefers Tian Yi to Sheng Qi: north-west to south-west for Kua 8', () => {
    const plan = buildCouplePlan([LARGE_BEDROOM], 135);
    const partnerPlan = replacePiece(plan, { ...getPiece(plan, 'bed'), userIds: ['partner'] });

    expect(getBestSuggestion(partnerPlan).heading).toBe('NW');
  });

  test('a serious fault of form outranks the best direction', () => {
    const plan = buildPlan([
      {
        ...LARGE_BEDROOM,
        openings: [
          ['front_door', 'bottom', 260, 80],
          ['window', 'left', 0, 600],
        ],
      },
    ]);

    expect(getBestSuggestion(plan)).toMatchObject({ heading: 'S', findings: [] });
  });

  test('the natal stars choose between two free bedrooms', () => {
    // Period 8, facing N2: the mountain star is 5 in the south-east (top left) and 9 in the north-east.
    const rooms: RoomSpec[] = [
      { ...LARGE_BEDROOM, openings: [['door', 'right', 260, 80]] },
      { type: 'storage', rect: [0, 600, 600, 600] },
      { type: 'bedroom', rect: [0, 1200, 600, 600], openings: [['door', 'right', 260, 80]] },
      { type: 'hall', rect: [600, 0, 1200, 1800], openings: [['front_door', 'bottom', 600, 90]] },
    ];
    const best = getBestSuggestion({ ...buildPlan(rooms), periodYear: 2010 });

    expect(best).toMatchObject({ sector: 'NE', natalStar: { role: 'mountain', rating: 'good' } });
  });

  test('a desk gets a wall behind its chair and the door in view', () => {
    const plan = buildPlan([
      { ...LARGE_BEDROOM, type: 'study', furniture: [['desk', 0, 0, 'top']] },
    ]);

    expect(getBestSuggestion(plan, 'desk')).toMatchObject({
      heading: 'E',
      findings: [],
      rating: 'good',
    });
  });

  test('an accepted position stays first', () => {
    const plan = buildCouplePlan('two_bedroom');
    const accepted = replacePiece(plan, getBestSuggestion(plan).piece);

    expect(getBestSuggestion(accepted).isCurrent).toBe(true);
  });

  test('reports a bed that is larger than its room', () => {
    const plan = buildPlan([
      { type: 'bedroom', rect: [0, 0, 180, 180], furniture: [['bed', 0, 0, 'top']] },
    ]);

    expect(solvePiece(analyzePlan(plan), getPiece(plan, 'bed'))).toEqual({
      status: 'no_fit',
      reason: 'too_small',
    });
  });

  test('reports a bed that always blocks the door', () => {
    const plan = buildPlan([
      {
        type: 'bedroom',
        rect: [0, 0, 220, 220],
        openings: [['door', 'bottom', 70, 80]],
        furniture: [['bed', 0, 0, 'top']],
      },
    ]);

    expect(solvePiece(analyzePlan(plan), getPiece(plan, 'bed'))).toEqual({
      status: 'no_fit',
      reason: 'obstructed',
    });
  });

  test.each([
    [12, false],
    [13, true],
  ])('at a facing of %i°, compass sensitivity is %s', (degrees, expected) => {
    expect(getBestSuggestion(buildPlan([LARGE_BEDROOM], degrees)).isCompassSensitive).toBe(
      expected,
    );
  });
});

describe('a Kua 1 and Kua 8 couple', () => {
  const plan = buildCouplePlan([LARGE_BEDROOM]);

  test('without a priority, one gains a good direction and the other concedes the mildest', () => {
    const mansions = getBestSuggestion(plan).userRatings.map(({ mansion }) => mansion);

    expect(mansions.sort()).toEqual(['huoHai', 'yanNian']);
  });

  test.each([
    ['profile', 'S'],
    ['partner', 'W'],
  ])('with priority for %s, the headboard points %s', (priorityResidentId, heading) => {
    expect(getBestSuggestion({ ...plan, priorityResidentId }).heading).toBe(heading);
  });

  function listCompensations(couplePlan: FloorPlan, priorityResidentId: string) {
    const prioritized = { ...couplePlan, priorityResidentId };
    return findCompensations(analyzePlan(prioritized), getBestSuggestion(prioritized));
  }

  test('the one who concedes gets a good direction at their desk', () => {
    const withDesk = buildCouplePlan([
      {
        ...LARGE_BEDROOM,
        furniture: [
          ['bed', 220, 200, 'top'],
          ['desk', 0, 0, 'top'],
        ],
      },
    ]);

    expect(listCompensations(withDesk, 'partner')).toEqual([
      { residentId: 'profile', source: 'desk', direction: 'E' },
    ]);
  });

  test('without a desk, a front door that suits them makes up for it', () => {
    expect(listCompensations(plan, 'partner')).toEqual([
      { residentId: 'profile', source: 'front_door', direction: 'N' },
    ]);
  });

  test('without either, they get a seat that faces their best direction', () => {
    expect(listCompensations(plan, 'profile')).toEqual([
      { residentId: 'partner', source: 'seat', direction: 'SW' },
    ]);
  });

  test('a shared desk favours the one who concedes the bed', () => {
    const base = buildCouplePlan([
      {
        ...LARGE_BEDROOM,
        furniture: [
          ['bed', 60, 0, 'top'],
          ['desk', 400, 0, 'top'],
        ],
      },
    ]);
    const shared = replacePiece(base, { ...getPiece(base, 'desk'), userIds: base.residentIds });

    expect(getBestSuggestion(shared, 'desk').heading).toBe('W');
  });
});

describe('evaluatePiece', () => {
  test.each([
    [259, 'blocks_walkway'],
    [260, undefined],
  ])('a 200 cm bed across a %i cm through-room has fit problem %s', (width, expected) => {
    const plan = buildPlan([
      {
        type: 'bedroom',
        rect: [0, 0, width, 500],
        openings: [
          ['front_door', 'bottom', 100, 80],
          ['door', 'top', 100, 80],
        ],
        furniture: [['bed', 0, 180, 'left']],
      },
    ]);

    expect(evaluatePiece(analyzePlan(plan), getPiece(plan, 'bed')).fitProblem).toBe(expected);
  });

  test('judges a dragged piece at its new position', () => {
    const plan = buildPlan([LARGE_BEDROOM]);
    const analysis = analyzePlan(plan);
    const bed = getPiece(plan, 'bed');

    expect(evaluatePiece(analysis, bed).rating).toBe('caution');
    expect(evaluatePiece(analysis, { ...bed, x: 60, y: 0 }).rating).toBe('good');
  });
});
