import { expect, test } from 'vitest';

import { deriveChart } from './chart';
import { getSectorRemedies } from './sector-remedies';

// Fire Tiger, Kua 1: Wood 30, Fire 40, Metal 30, and no Earth or Water.
const chart = deriveChart({ birthDate: '1986-09-12', gender: 'female' });

test('a lucky star in a good direction yields only enhancers', () => {
  expect(getSectorRemedies(chart, 'E', 2026)).toEqual({
    sector: 'E',
    star: 8,
    cures: [],
    enhancers: [
      { rule: 'useStar' },
      { rule: 'supplyMissing', element: 'water' },
      { rule: 'useDirection', mansion: 'tianYi' },
    ],
  });
});

test('a missing element is not added where it would control a lucky star', () => {
  // Star 9 is Fire, which Water controls.
  expect(getSectorRemedies(chart, 'SE', 2026).enhancers).toContainEqual({
    rule: 'supportSector',
    element: 'wood',
  });
});

test('no element is added where each candidate would strengthen star 5', () => {
  const { star, enhancers } = getSectorRemedies(chart, 'NE', 2025);

  expect({ star, enhancers }).toEqual({ star: 5, enhancers: [{ rule: 'keepClear' }] });
});

test('a sector that controls the year element is bridged', () => {
  expect(getSectorRemedies(chart, 'N', 2026).cures).toEqual([
    { rule: 'bridgeControl', element: 'wood' },
  ]);
});

test('a sector of the strongest element is drained', () => {
  expect(getSectorRemedies(chart, 'S', 2027).cures).toEqual([
    { rule: 'drainExcess', element: 'earth' },
  ]);
});

test('a caution star in a bad direction gets a cure for each', () => {
  expect(getSectorRemedies(chart, 'NW', 2026).cures).toEqual([
    { rule: 'drainStar' },
    { rule: 'avoidDirection', mansion: 'liuSha' },
  ]);
});
