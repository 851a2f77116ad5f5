import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDateArbitrary } from '../test/date-arbitraries';
import { addDays, createRange, getLotteryPicks, getLuckyNumbers } from '.';

const SETTINGS = { poolMax: 49, picks: 6 };

test('lottery picks are distinct, ascending and within the pool', () => {
  const settingsArbitrary = fc.record({
    poolMax: fc.integer({ min: 10, max: 90 }),
    picks: fc.integer({ min: 3, max: 8 }),
  });

  fc.assert(
    fc.property(
      createDateArbitrary('2027-01-01', '2040-01-01'),
      settingsArbitrary,
      (date, settings) => {
        const picks = getLotteryPicks('1986-09-12', date, settings);
        expect(picks).toHaveLength(settings.picks);
        expect(picks).toEqual(
          createRange(1, settings.poolMax).filter((value) => picks.includes(value)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('picks hold all day', () => {
  expect(getLotteryPicks('1986-09-12', '2027-01-07', SETTINGS)).toEqual(
    getLotteryPicks('1986-09-12', '2027-01-07', SETTINGS),
  );
});

test('picks depend on the birth date', () => {
  expect(getLotteryPicks('1986-09-12', '2027-01-07', SETTINGS)).not.toEqual(
    getLotteryPicks('1986-09-13', '2027-01-07', SETTINGS),
  );
});

test('more picks than the pool holds is an error', () => {
  expect(() => getLotteryPicks('1986-09-12', '2027-01-07', { poolMax: 5, picks: 6 })).toThrow(
    'count must be an integer from 0 to 5',
  );
});

test('lucky numbers reach exactly the 84 sets of three distinct digits', () => {
  const draws = createRange(1, 2000).map((index) =>
    getLuckyNumbers('1986-09-12', addDays('2027-01-01', index)).join(),
  );

  expect(new Set(draws).size).toBe(84);
});
