import { describe, expect, test } from 'vitest';

import { CHECK_CASES } from '../../../../test/layout-check-cases';
import { analyzePlan, buildPlan } from '../../../../test/plans';
import { BED_SIZES, type RoomSpec } from '../../editing';
import { checkLayout } from './check-layout';

function listFailedChecks(rooms: RoomSpec[]): string[] {
  const { contexts, orientation } = analyzePlan(buildPlan(rooms));
  return checkLayout([...contexts.values()], orientation.grid).map(({ check }) => check);
}

describe.each(Object.entries(CHECK_CASES))('%s', (check, { failing, passing, build }) => {
  test(`fails at ${failing} cm`, () => {
    expect(listFailedChecks(build(failing))).toContain(check);
  });

  test(`passes at ${passing} cm`, () => {
    expect(listFailedChecks(build(passing))).not.toContain(check);
  });
});

test('a headboard under a window is not also reported as unsupported', () => {
  expect(listFailedChecks(CHECK_CASES.head_under_window.build(120))).toEqual(['head_under_window']);
});

test.each([
  [400, true],
  [401, false],
])('a door %i cm from the foot of the bed is reported: %s', (distance, isReported) => {
  const checks = listFailedChecks([
    {
      type: 'bedroom',
      rect: [0, 0, 400, BED_SIZES.double.depth + distance],
      openings: [['door', 'bottom', 100, 80]],
      furniture: [['bed', 100, 0, 'top']],
    },
  ]);

  expect(checks.includes('door_onto_bed')).toBe(isReported);
});

test('a wardrobe between the door and the bed blocks the door’s strip', () => {
  const checks = listFailedChecks([
    {
      type: 'bedroom',
      rect: [0, 0, 400, 450],
      openings: [['door', 'bottom', 100, 80]],
      furniture: [
        ['bed', 100, 0, 'top'],
        ['wardrobe', 80, 260, 'top'],
      ],
    },
  ]);

  expect(checks).not.toContain('door_onto_bed');
});

test('a wall between the front door and a window blocks their alignment', () => {
  const checks = listFailedChecks([
    { type: 'hall', rect: [0, 0, 400, 400], openings: [['front_door', 'bottom', 100, 90]] },
    { type: 'living_room', rect: [0, -400, 400, 400], openings: [['window', 'top', 100, 120]] },
  ]);

  expect(checks).not.toContain('straight_through');
});
