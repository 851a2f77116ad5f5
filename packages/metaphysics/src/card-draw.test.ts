import { expect, test } from 'vitest';
import { addDays, createRange, drawCardNumbers, getDailyCardNumber } from '.';

const CARD_NUMBERS = createRange(1, 64);
const DATES = createRange(1, 6400).map((index) => addDays('2027-01-01', index));

test('daily cards are spread evenly over 1 to 64', () => {
  const draws = DATES.map((date) => getDailyCardNumber('user', date));
  const counts = CARD_NUMBERS.map((number) => draws.filter((draw) => draw === number).length);

  // Each count has a mean of 100 and a standard deviation of 10.
  expect(Math.min(...counts)).toBeGreaterThan(60);
  expect(Math.max(...counts)).toBeLessThan(140);
});

test('two users share a daily card no more often than by chance', () => {
  const sharedDates = DATES.filter(
    (date) => getDailyCardNumber('user-1', date) === getDailyCardNumber('user-2', date),
  );

  expect(sharedDates.length).toBeLessThan(140);
});

test('a spread never repeats a card', () => {
  expect(new Set(drawCardNumbers(64, 'seed'))).toEqual(new Set(CARD_NUMBERS));
});

test('the seed decides the spread', () => {
  expect(drawCardNumbers(5, 'first')).toEqual(drawCardNumbers(5, 'first'));
  expect(drawCardNumbers(5, 'first')).not.toEqual(drawCardNumbers(5, 'second'));
});
