import { describe, expect, test } from 'vitest';
import { deriveChart } from '../chart';
import type { Furnishing, PhotographedRoom, RoomContents, RoomItem } from './room';
import { getRoomChart } from './room-chart';

/** A Fire Tiger of Kua 1, whose chart lacks Earth and Water. */
const CHART = deriveChart({ birthDate: '1986-09-12', gender: 'female' });
/** Star 5 is in the south, star 2 in the north-west and star 9 in the south-east. */
const YEAR = 2026;

function createItem(furnishing: Furnishing, centerX = 0.5): RoomItem {
  return { furnishing, box: { x: centerX - 0.05, y: 0.5, width: 0.1, height: 0.2 } };
}

function createRoomChart({
  roomType = 'bedroom',
  facing,
  ...contents
}: Partial<Omit<PhotographedRoom, 'contents'> & RoomContents>) {
  const palette = { wood: 5, fire: 5, earth: 40, metal: 45, water: 5 };
  const defaults: RoomContents = {
    aspectRatio: 4 / 3,
    isFurnishedRoom: true,
    items: [],
    palette,
    clutter: 'tidy',
  };
  return getRoomChart(CHART, YEAR, { roomType, facing, contents: { ...defaults, ...contents } });
}

describe('the view', () => {
  test.each([
    [0, 4 / 3, ['NW', 'N', 'NE']],
    [350, 3 / 4, ['NW', 'N']],
    [112, 4 / 3, ['E', 'SE']],
  ])(
    'at %d° with aspect ratio %d covers %j from left to right',
    (facing, aspectRatio, expected) => {
      expect(
        createRoomChart({ facing, aspectRatio }).view.map(({ direction }) => direction),
      ).toEqual(expected);
    },
  );

  test('places each item in the sector that it is seen in', () => {
    const { sectors } = createRoomChart({
      facing: 200,
      items: [createItem('bed', 0.2), createItem('plant', 0.9)],
    });

    expect(sectors.filter(({ furnishings }) => furnishings.length > 0)).toMatchObject([
      { sector: 'S', furnishings: ['bed'] },
      { sector: 'SW', furnishings: ['plant'] },
    ]);
  });

  test('without a facing lists nine sectors and places nothing', () => {
    const { sectors } = createRoomChart({ items: [createItem('bed')] });

    expect(sectors.map(({ furnishings }) => furnishings)).toEqual(Array(9).fill([]));
  });
});

describe('the priorities', () => {
  test('of a plain bedroom come from the chart and the year', () => {
    expect(createRoomChart({}).priorities).toEqual([
      { rule: 'face_direction', furnishing: 'bed', direction: 'E', mansion: 'tianYi' },
      { rule: 'add_element', element: 'water', sector: 'N' },
      { rule: 'use_lucky_sector', sector: 'SE', star: 9 },
    ]);
  });

  test.each([
    [{ rule: 'clear_clutter' }, { clutter: 'crowded' as const }],
    [
      { rule: 'calm_star', sector: 'S', star: 5, furnishing: 'bed' },
      { facing: 180, items: [createItem('bed')] },
    ],
    [{ rule: 'cover_at_night', furnishing: 'mirror' }, { items: [createItem('mirror')] }],
    [{ rule: 'see_door', furnishing: 'bed' }, { items: [createItem('bed'), createItem('door')] }],
    [{ rule: 'separate_fire_and_water' }, { items: [createItem('stove'), createItem('sink')] }],
    [{ rule: 'close_drains' }, { roomType: 'bathroom' as const }],
  ])('start with %j when the room calls for it', (expected, room) => {
    expect(createRoomChart(room).priorities[0]).toMatchObject(expected);
  });
});
