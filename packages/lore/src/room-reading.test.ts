import {
  CLUTTER_LEVELS,
  deriveChart,
  FURNISHINGS,
  GENDERS,
  getRoomChart,
  PHOTO_ROOM_TYPES,
  addDays,
} from '@fsf/metaphysics';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findBannedTerms } from './banned-terms';
import { ROOM_SECTIONS } from './room';
import { composeRoomSections } from './room-reading';

const BOX = { x: 0.3, y: 0.4, width: 0.3, height: 0.3 };
const PALETTE = { wood: 5, fire: 5, earth: 30, metal: 50, water: 10 };

const readings = fc
  .sample(
    fc.record({
      birthDate: fc.nat(25_000).map((dayCount) => addDays('1940-01-01', dayCount)),
      gender: fc.constantFrom(...GENDERS),
      year: fc.integer({ min: 2026, max: 2034 }),
      roomType: fc.constantFrom(...PHOTO_ROOM_TYPES),
      facing: fc.option(fc.nat(359), { nil: undefined }),
      furnishings: fc.subarray([...FURNISHINGS]),
      clutter: fc.constantFrom(...CLUTTER_LEVELS),
    }),
    { numRuns: 500, seed: 1 },
  )
  .map(({ year, roomType, facing, furnishings, clutter, ...birth }) => {
    const chart = deriveChart(birth);
    const items = furnishings.map((furnishing) => ({ furnishing, box: BOX }));
    const contents = { aspectRatio: 1.5, isFurnishedRoom: true, items, palette: PALETTE, clutter };
    const room = getRoomChart(chart, year, { roomType, facing, contents });
    return { room, sections: composeRoomSections(chart, room) };
  });

test('every room gets every section', () => {
  for (const { sections } of readings) {
    expect(sections.map(({ key }) => key)).toEqual(ROOM_SECTIONS.map(({ key }) => key));
  }
});

test('every sector’s section names its annual star', () => {
  for (const { room, sections } of readings) {
    for (const { sector, star } of room.sectors) {
      expect(sections.find(({ key }) => key === sector)?.text).toContain(`star ${star},`);
    }
  }
});

test('no two sectors of a room are given the same use', () => {
  for (const { sections } of readings) {
    const uses = sections.flatMap(
      ({ text }) => /(?:a place|use it) for ([^.]+)/.exec(text)?.[1] ?? [],
    );

    expect(uses.length).toBeGreaterThanOrEqual(5);
    expect(uses).toEqual([...new Set(uses)]);
  }
});

test('no reading has a banned term or a missing value', () => {
  const text = [
    ...new Set(
      readings.flatMap(({ sections }) => sections.flatMap(({ title, text }) => [title, text])),
    ),
  ].join('\n');

  expect(findBannedTerms(text)).toEqual([]);
  expect(text).not.toContain('undefined');
});
