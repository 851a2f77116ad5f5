import fc from 'fast-check';
import { expect, test } from 'vitest';

import { planArbitrary } from '../../metaphysics/test/plan-arbitraries';
import { buildPlan } from '../../metaphysics/test/plans';
import { floorPlanSchema } from './floor-plan';

const RECORD_FIELDS = {
  homeId: '0b9f1f0e-6a5c-4c55-9d59-3f1d2f6a7b10',
  createdAt: '2027-01-07T09:00:00.000Z',
};
const record = { ...buildPlan('studio'), ...RECORD_FIELDS };

test('every plan that the editing functions produce is a valid record', () => {
  const property = fc.property(planArbitrary, (plan) => {
    expect(floorPlanSchema.safeParse({ ...plan, ...RECORD_FIELDS }).error).toBeUndefined();
  });

  fc.assert(property, { seed: 20270204, numRuns: 200 });
});

test('rejects a 31st room', () => {
  const extraRooms = Array.from({ length: 27 }, (_item, index) => ({
    ...record.rooms[0],
    id: `extra${index}`,
  }));

  expect(() =>
    floorPlanSchema.parse({ ...record, rooms: [...record.rooms, ...extraRooms] }),
  ).toThrow('up to 30 rooms');
});

test('rejects furniture in a room that does not exist', () => {
  expect(() => floorPlanSchema.parse({ ...record, rooms: record.rooms.slice(1) })).toThrow(
    'does not exist',
  );
});

test('rejects duplicate ids', () => {
  expect(() =>
    floorPlanSchema.parse({ ...record, rooms: [...record.rooms, ...record.rooms] }),
  ).toThrow('same id');
});
