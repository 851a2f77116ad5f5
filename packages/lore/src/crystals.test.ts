import { BRANCHES, addDays, createRange } from '@fsf/metaphysics';
import { expect, test } from 'vitest';

import { getCrystalInsight } from './crystal-reasons';
import { CRYSTALS, getBirthCrystals } from './crystals';

test('there are at least 40 crystals', () => {
  expect(CRYSTALS.length).toBeGreaterThanOrEqual(40);
});

test.each(['id', 'use', 'placement', 'look'] as const)(
  'no two crystals share their %s',
  (field) => {
    const values = new Set(CRYSTALS.map((crystal) => JSON.stringify(crystal[field])));

    expect(values.size).toBe(CRYSTALS.length);
  },
);

test('no crystal text makes a health claim', () => {
  expect(JSON.stringify(CRYSTALS)).not.toMatch(
    /\b(heal|cure|pain|anxiety|immun|detox|insomnia|illness|blood)/i,
  );
});

test.each(BRANCHES)('the %s has at least three crystals', (zodiac) => {
  expect(CRYSTALS.filter(({ zodiacs }) => zodiacs.includes(zodiac)).length).toBeGreaterThanOrEqual(
    3,
  );
});

test('birth crystals list matches of both animal and month first, then of the animal', () => {
  const names = getBirthCrystals('horse', 12).map(({ name }) => name);

  expect(names.slice(0, 6)).toEqual([
    'Sapphire',
    'Peridot',
    'Carnelian',
    'Garnet',
    'Sunstone',
    'Black Obsidian',
  ]);
});

test('the insight relates the crystal to the day element', () => {
  // 7 January 2027 is a Fire Dog day, and Citrine is an Earth stone.
  expect(getCrystalInsight(['citrine'], '2027-01-07')?.text).toContain(
    'Today’s Fire feeds the Earth of your Citrine',
  );
});

test('each owned crystal gets the insight in turn', () => {
  const ownedIds = ['citrine', 'jade', 'pearl'];

  const featuredIds = createRange(0, 2).map(
    (offset) => getCrystalInsight(ownedIds, addDays('2027-01-07', offset))?.crystal.id,
  );

  expect(featuredIds.sort()).toEqual(ownedIds);
});

test('a collection without a known crystal has no insight', () => {
  expect(getCrystalInsight(['unknown'], '2027-01-07')).toBeUndefined();
});
