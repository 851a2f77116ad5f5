import { expect, test } from 'vitest';
import { addDays, createRange, getAura, getDayFacts, rateDay } from '.';

const listDates = (dayCount: number) =>
  createRange(0, dayCount - 1).map((index) => addDays('2027-01-07', index));

test.each([
  ['wood', 'blue', 'earth', 'green'],
  ['fire', 'green', 'metal', 'red'],
  ['earth', 'red', 'water', 'yellow'],
  ['metal', 'yellow', 'wood', 'white'],
  ['water', 'white', 'fire', 'blue'],
] as const)(
  'a %s aura is %s, and on %s days %s',
  (yearElement, usualColor, shiftingElement, shiftedColor) => {
    for (const date of listDates(10)) {
      const { color, reason } = getAura(yearElement, date);
      expect(color, date).toBe(reason.dayElement === shiftingElement ? shiftedColor : usualColor);
    }
  },
);

test('a Tiger has three good days and one clash in twelve', () => {
  const ratedDays = listDates(12)
    .map((date) => rateDay('tiger', date))
    .filter(({ rating }) => rating !== 'neutral')
    .map(({ rating, reason }) => [reason.dayBranch, rating]);

  expect(Object.fromEntries(ratedDays)).toEqual({
    dog: 'good',
    pig: 'good',
    horse: 'good',
    monkey: 'caution',
  });
});

test('7 January 2027 is a Fire Dog day of the year 2026, in harmony with a Fire Tiger', () => {
  expect(getDayFacts({ zodiac: 'tiger', yearElement: 'fire' }, '2027-01-07')).toMatchObject({
    chineseYear: 2026,
    almanac: { pillar: { stem: 'bing', branch: 'dog' }, officer: 'receive' },
    dayElement: 'fire',
    elementRelation: 'same',
    dayRating: { rating: 'good', reason: { rule: 'trine' } },
    aura: { color: 'green' },
  });
});
