import { expect, test } from 'vitest';
import { createRange, getCompatibility, getYearSign } from '.';

const SIGNS = createRange(1960, 2019).map((year) => getYearSign(`${year}-06-15`));
const PAIRS = SIGNS.flatMap((first) => SIGNS.map((second) => ({ first, second })));

test('a Metal Horse and a Wood Rat score 50 − 25 − 15', () => {
  expect(getCompatibility(getYearSign('1990-06-15'), getYearSign('1984-06-15'))).toEqual({
    score: 10,
    basePoints: 50,
    zodiac: { relation: 'clash', points: -25, first: 'horse', second: 'rat' },
    element: { relation: 'controls', points: -15, first: 'metal', second: 'wood' },
  });
});

test('the same sign adds no points', () => {
  const sign = getYearSign('1990-06-15');

  expect(getCompatibility(sign, sign).score).toBe(50);
});

test('only nine scores occur', () => {
  const scores = PAIRS.map(({ first, second }) => getCompatibility(first, second).score);

  expect(new Set(scores)).toEqual(new Set([10, 25, 35, 40, 50, 60, 65, 75, 90]));
});

test('the score is the same in either direction', () => {
  const asymmetricPairs = PAIRS.filter(
    ({ first, second }) =>
      getCompatibility(first, second).score !== getCompatibility(second, first).score,
  );

  expect(asymmetricPairs).toEqual([]);
});
