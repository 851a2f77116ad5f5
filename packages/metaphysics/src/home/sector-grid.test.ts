import { expect, test } from 'vitest';

import { buildPlan } from '../../test/plans';
import type { RoomSpec } from './editing';
import { createSectorGrid } from './sector-grid';
import { summarizePlan } from './summary';

const SQUARE: RoomSpec = { type: 'living_room', rect: [0, 0, 900, 900] };

test.each([
  [0, 'SE S SW E C W NE N NW'],
  [135, 'W NW N SW C NE S SE E'],
])('with the bottom facing %i°, the sectors read %s', (degrees, expected) => {
  const { cells } = createSectorGrid(buildPlan([SQUARE], degrees));

  expect(cells.map(({ sector }) => sector).join(' ')).toBe(expected);
});

test('the notch of an L-shaped home is missing', () => {
  const { cells } = createSectorGrid(
    buildPlan([
      { type: 'living_room', rect: [0, 300, 900, 600] },
      { type: 'bedroom', rect: [0, 0, 600, 300] },
    ]),
  );

  expect(cells.filter(({ isMissing }) => isMissing).map(({ sector }) => sector)).toEqual(['SW']);
});

test('the L-shaped template has a missing corner', () => {
  const { cells } = createSectorGrid(buildPlan('l_shaped'));

  expect(cells.find(({ sector }) => sector === 'SW')?.isMissing).toBe(true);
});

test.each<[string, RoomSpec]>([
  ['a projection under half its wall', { type: 'study', rect: [0, -300, 440, 300] }],
  ['a balcony', { type: 'balcony', rect: [0, -300, 900, 300] }],
])('%s is left out of the grid', (_name, room) => {
  expect(createSectorGrid(buildPlan([SQUARE, room])).frame).toEqual({
    x: 0,
    y: 0,
    width: 900,
    height: 900,
  });
});

test('a summary holds only room types and directions', () => {
  const plan = buildPlan([
    { type: 'bedroom', rect: [0, 0, 300, 300], furniture: [['bed', 0, 70, 'left']] },
    { type: 'study', rect: [300, 0, 300, 300], openings: [['front_door', 'right', 10, 90]] },
  ]);

  expect(summarizePlan(plan)).toEqual({
    facing: 'N',
    doorDirection: 'W',
    rooms: [
      { type: 'bedroom', sector: 'E' },
      { type: 'study', sector: 'W' },
    ],
    bed: { roomType: 'bedroom', sector: 'E', heading: 'E' },
  });
});
