import { expect, test } from 'vitest';

import { averageBearings } from './compass-readings';

test('averages readings on both sides of north', () => {
  expect(averageBearings([358, 0, 2])).toEqual({ degrees: 0, spread: 4, isScattered: false });
});

test('flags readings that differ by more than half a mountain', () => {
  expect(averageBearings([176, 180, 184])).toEqual({ degrees: 180, spread: 8, isScattered: true });
});

test('rejects an empty list', () => {
  expect(() => averageBearings([])).toThrow(RangeError);
});
