import { describe, expect, test } from 'vitest';

import { analyzePlan, buildCouplePlan, buildPlan, getPiece } from '../../../test/plans';
import { createRange, getCyclicItem, getItemAt } from '../../cycle';
import { findPlanProblems } from '../advice';
import { PLAN_LIMITS, PLAN_ROOM_TYPES } from '../plan';
import { addPiece, translatePiece, turnPiece } from './edit-furniture';
import { addOpening, flipDoor, moveOpening } from './edit-openings';
import { addRoom, moveRoom, moveWall } from './edit-rooms';
import { removeResident, setPieceUsers } from './household';
import { removeItem } from './items';

const plan = buildPlan([
  {
    type: 'bedroom',
    rect: [0, 0, 400, 400],
    openings: [['door', 'right', 300, 80]],
    furniture: [['bed', 100, 0, 'top']],
  },
  { type: 'hall', rect: [400, 100, 300, 300] },
]);
const bedroom = getItemAt(plan.rooms, 0);
const hall = getItemAt(plan.rooms, 1);
const door = getItemAt(plan.openings, 0);
const bed = getPiece(plan, 'bed');

describe('rooms', () => {
  test('thirty added rooms never overlap', () => {
    const full = createRange(1, PLAN_LIMITS.rooms).reduce(
      (result, index) => addRoom(result, getCyclicItem(PLAN_ROOM_TYPES, index)),
      buildPlan('empty'),
    );

    expect(full.rooms).toHaveLength(30);
    expect(findPlanProblems(analyzePlan(full)).map(({ rule }) => rule)).not.toContain(
      'rooms_overlap',
    );
  });

  test('a room moves on the grid, with its furniture', () => {
    const moved = moveRoom(plan, bedroom, { x: -104, y: 27 });

    expect(moved.rooms[0]).toMatchObject({ x: -100, y: 30 });
    expect(moved.furniture[0]).toMatchObject({ x: 0, y: 30 });
  });

  test('a dragged room lines up with a nearby wall', () => {
    expect(moveRoom(plan, hall, { x: 18, y: -83 }, 20).rooms[1]).toMatchObject({ x: 400, y: 0 });
  });

  test('moving a wall leaves a door in another wall where it was', () => {
    const resized = moveWall(plan, bedroom, 'top', { x: 0, y: -100 });

    expect(resized.rooms[0]).toMatchObject({ y: -100, height: 500 });
    expect(resized.openings[0]).toMatchObject({ offset: 400 });
  });

  test('a room stops shrinking at the minimum size and keeps its contents', () => {
    const resized = moveWall(plan, bedroom, 'bottom', { x: 0, y: -900 });

    expect(resized).toMatchObject({
      rooms: [{ height: PLAN_LIMITS.minRoomSize }, hall],
      openings: [{ offset: 0, width: 80 }],
      furniture: [bed],
    });
  });

  test('removing a room removes its openings and furniture', () => {
    expect(removeItem(plan, bedroom.id)).toMatchObject({
      rooms: [hall],
      openings: [],
      furniture: [],
    });
  });
});

describe('openings', () => {
  test.each([
    ['door', 'left'],
    ['front_door', 'bottom'],
    ['window', 'top'],
  ] as const)('a new %s goes on the hall’s %s wall', (kind, side) => {
    expect(addOpening(plan, hall, kind).openings[1]).toMatchObject({ kind, side });
  });

  test('a dragged door lands on the nearest wall', () => {
    expect(moveOpening(plan, door, { x: -200, y: 40 }).openings[0]).toMatchObject({
      side: 'bottom',
      offset: 160,
    });
  });

  test('flipping a door swings it into the next room, in the same gap', () => {
    expect(flipDoor(plan, door).openings[0]).toMatchObject({
      roomId: hall.id,
      side: 'left',
      offset: 200,
    });
  });
});

describe('furniture', () => {
  test('a new piece is placed where it fits', () => {
    const rules = findPlanProblems(analyzePlan(addPiece(plan, bedroom, 'wardrobe'))).map(
      ({ rule }) => rule,
    );

    expect(rules).toEqual(['no_front_door']);
  });

  test('a dragged piece stops at an outside wall', () => {
    expect(translatePiece(plan, bed, { x: -500, y: 0 })).toMatchObject({
      x: 0,
      roomId: bedroom.id,
    });
  });

  test('a piece dragged into another room belongs to that room', () => {
    expect(translatePiece(plan, bed, { x: 350, y: 150 })).toMatchObject({
      x: 450,
      y: 150,
      roomId: hall.id,
    });
  });

  test('a piece turns clockwise about its centre', () => {
    expect(turnPiece(plan, bed).furniture[0]).toMatchObject({ backSide: 'right', x: 75, y: 25 });
  });
});

describe('household', () => {
  const couplePlan = buildCouplePlan('two_bedroom');

  test('a second resident shares the double bed and gets the free desk', () => {
    expect(getPiece(couplePlan, 'bed').userIds).toEqual(['profile', 'partner']);
    expect(getPiece(couplePlan, 'desk', 1).userIds).toEqual(['partner']);
  });

  test('taking another bed gives up the first', () => {
    const changed = setPieceUsers(couplePlan, getPiece(couplePlan, 'bed', 1), ['partner']);

    expect([0, 1].map((index) => getPiece(changed, 'bed', index).userIds)).toEqual([
      ['profile'],
      ['partner'],
    ]);
  });

  test('a resident who leaves is no longer referenced', () => {
    const changed = removeResident({ ...couplePlan, priorityResidentId: 'partner' }, 'partner');

    expect(JSON.stringify(changed)).not.toContain('partner');
  });
});
