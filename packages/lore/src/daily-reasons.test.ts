import { deriveChart, getDayFacts } from '@fsf/metaphysics';
import { expect, test } from 'vitest';
import { explainForecast, explainTip } from './daily-reasons';

// Fire Tiger, Kua 1, with no Earth and no Water.
const chart = deriveChart({ birthDate: '1986-09-12', gender: 'female' });

test.each([
  ['Switch on the lamp in your study. Star 9 is there.', 'Why star 9 in the south-east?'],
  ['Read facing north. It is the steadiest direction for Kua 1.', 'Why face north?'],
  ['Bring a pebble home. Earth is your weakest element.', 'Why strengthen Earth?'],
  ['Open a window.', undefined],
])('the tip "%s" is explained by "%s"', (tip, expectedTitle) => {
  expect(explainTip(tip, chart, '2027-01-07')?.title).toBe(expectedTitle);
});

test('a forecast’s explanation relates the day’s element to the year element', () => {
  const waterDay = getDayFacts(chart, '2027-01-13');

  expect(explainForecast(waterDay, 'ji').points).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('Water restrains the Fire') }),
  );
});
