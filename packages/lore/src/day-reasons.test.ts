import { getAura, getDayFacts, getGoodHours } from '@fsf/metaphysics';
import { expect, test } from 'vitest';
import { explainAura, formatGoodHours, getDayHeadline, summarizeDay } from './day-reasons';

test('a day’s summary names both animals and the officer', () => {
  const facts = getDayFacts({ zodiac: 'tiger', yearElement: 'fire' }, '2027-01-07');

  expect(summarizeDay(facts)).toBe('Dog sides with Tiger, and the almanac marks this day Receive.');
});

test('an Open day’s headline does not invite a beginning from someone it clashes with', () => {
  const pigDay = getDayFacts({ zodiac: 'snake', yearElement: 'earth' }, '2027-01-08');

  expect(getDayHeadline(pigDay)).toBe('A day to take gently');
});

test('a shifted aura is explained with the usual color and the day that changed it', () => {
  const metalDay = '2027-01-11';

  expect(explainAura(getAura('fire', metalDay))).toMatchObject({
    title: 'Why is your aura red?',
    points: [
      { text: expect.stringContaining('Wood, which is green') },
      { text: expect.stringContaining('Metal controls Wood') },
    ],
  });
});

test('adjacent good hours are written as one span', () => {
  expect(formatGoodHours(getGoodHours('tiger', []))).toBe('07:00–11:00, 13:00–15:00');
});
