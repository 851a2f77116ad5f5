import fc from 'fast-check';

import { getCyclicItem } from '../src/cycle';
import {
  FURNITURE_KINDS,
  OPENING_KINDS,
  PLAN_ROOM_TYPES,
  SIDES,
  type FloorPlan,
} from '../src/home';
import {
  PLAN_TEMPLATES,
  addOpening,
  addPiece,
  addRoom,
  flipDoor,
  moveItem,
  moveWall,
  turnPiece,
} from '../src/home/editing';
import { buildCouplePlan } from './plans';

const editArbitrary = fc
  .record({
    index: fc.nat(50),
    editIndex: fc.nat(8),
    delta: fc.record({
      x: fc.integer({ min: -200, max: 200 }),
      y: fc.integer({ min: -200, max: 200 }),
    }),
    side: fc.constantFrom(...SIDES),
    roomType: fc.constantFrom(...PLAN_ROOM_TYPES),
    openingKind: fc.constantFrom(...OPENING_KINDS),
    furnitureKind: fc.constantFrom(...FURNITURE_KINDS),
  })
  .map(
    ({ index, editIndex, delta, side, roomType, openingKind, furnitureKind }) =>
      (plan: FloorPlan) => {
        const room = getCyclicItem(plan.rooms, index);
        const opening = getCyclicItem(plan.openings, index);
        const piece = getCyclicItem(plan.furniture, index);
        const edits = [
          () => addRoom(plan, roomType),
          () => moveItem(plan, { category: 'room', room }, delta, 20),
          () => moveWall(plan, room, side, delta, 20),
          () => addOpening(plan, room, openingKind),
          () => moveItem(plan, { category: 'opening', opening }, delta),
          () => flipDoor(plan, opening),
          () => addPiece(plan, room, furnitureKind),
          () => moveItem(plan, { category: 'furniture', piece }, delta),
          () => turnPiece(plan, piece),
        ];
        return getCyclicItem(edits, editIndex)();
      },
  );

/** A template at any bearing and period, after up to twelve random edits. */
export const planArbitrary: fc.Arbitrary<FloorPlan> = fc
  .record({
    template: fc.constantFrom(...PLAN_TEMPLATES.filter((template) => template !== 'empty')),
    degrees: fc.integer({ min: 0, max: 359 }),
    periodYear: fc.option(fc.integer({ min: 1900, max: 2026 }), { nil: undefined }),
    edits: fc.array(editArbitrary, { maxLength: 12 }),
  })
  .map(({ template, degrees, periodYear, edits }) =>
    edits.reduce<FloorPlan>((plan, applyEdit) => applyEdit(plan), {
      ...buildCouplePlan(template, degrees),
      periodYear,
    }),
  );
