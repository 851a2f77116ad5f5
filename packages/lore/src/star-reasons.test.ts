import { getAnnualStars } from '@fsf/metaphysics';
import { expect, test } from 'vitest';

import { describeAfflictions, explainAnnualCenter, explainSectorStar } from './star-reasons';

test.each([
  [2026, '2026 divided by 9 leaves 1, and 11 − 1 = 10. Taking away 9 gives 1.'],
  [2027, '2027 divided by 9 leaves 2, and 11 − 2 = 9.'],
])('explainAnnualCenter shows the arithmetic for %i', (year, expected) => {
  expect(explainAnnualCenter(year).text).toBe(expected);
});

test('explainSectorStar traces the flight as far as the sector', () => {
  const { points } = explainSectorStar(1, 'W', getAnnualStars(2026), explainAnnualCenter(2026));

  expect(points.at(-1)?.text).toMatch(/centre 1, north-west 2, west 3\.$/);
});

test('describeAfflictions locates the afflictions of a Horse year', () => {
  expect(describeAfflictions(2026).map(({ name, location }) => `${name}: ${location}`)).toEqual([
    'Tai Sui: South, 172.5° to 187.5°',
    'Sui Po: North, 352.5° to 7.5°',
    'Three Killings: The whole north side',
  ]);
});

test.each([
  ['SE', true],
  ['S', false],
  ['C', false],
])(
  'for Kua 1 in 2026, the explanation of %s calls the sector "yours": %s',
  (sector, isLuckiest) => {
    const { summary } = explainSectorStar(
      1,
      sector,
      getAnnualStars(2026),
      explainAnnualCenter(2026),
    );

    expect(summary.includes('yours')).toBe(isLuckiest);
  },
);
