import { expect, test } from 'vitest';
import { getDirectionAtBearing, getSectorGrid } from '.';

test.each([
  [0, 'N'],
  [22.4, 'N'],
  [22.5, 'NE'],
  [337.4, 'NW'],
  [337.5, 'N'],
  [-90, 'W'],
])('a bearing of %d° is %s', (degrees, expected) => {
  expect(getDirectionAtBearing(degrees)).toBe(expected);
});

test('a bearing that is not a number is rejected', () => {
  expect(() => getDirectionAtBearing(NaN)).toThrow('bearing must be a finite number');
});

test.each([
  ['S', 'NW N NE W C E SW S SE'],
  ['N', 'SE S SW E C W NE N NW'],
  ['SE', 'W NW N SW C NE S SE E'],
] as const)('the grid with %s at the bottom is rotated, not mirrored', (bottom, expected) => {
  expect(getSectorGrid(bottom).join(' ')).toBe(expected);
});
