import { expect, test } from 'vitest';
import { findBannedTerms } from './banned-terms';
import { getSpreadSections, SPREADS } from './spreads';

test('there are eleven spreads, of one to ten cards', () => {
  const cardCounts = SPREADS.map(({ cardCount }) => cardCount).sort((left, right) => left - right);

  expect(cardCounts).toEqual([1, 2, 3, 3, 4, 4, 5, 6, 7, 9, 10]);
});

test('every spread has a layout of its own', () => {
  const layouts = SPREADS.map(({ positions }) =>
    positions
      .map(({ column, row }) => `${column},${row}`)
      .sort()
      .join(' '),
  );

  expect(new Set(layouts).size).toBe(SPREADS.length);
});

test.each(SPREADS)('no two cards of $id overlap', ({ positions }) => {
  const overlapping = positions.filter((position) =>
    positions.some(
      (other) =>
        other !== position &&
        Math.abs(other.column - position.column) < 1 &&
        Math.abs(other.row - position.row) < 1,
    ),
  );

  expect(overlapping).toEqual([]);
});

test.each(SPREADS)('the sections of $id have distinct keys', (spread) => {
  const keys = getSpreadSections(spread).map(({ key }) => key);

  expect(new Set(keys).size).toBe(spread.cardCount + 3);
});

test('no spread uses a term of Western astrology or tarot', () => {
  expect(findBannedTerms(JSON.stringify(SPREADS))).toEqual([]);
});
