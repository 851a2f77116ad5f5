import { expect, test } from 'vitest';

import { mergeHistoryLists } from './history-entries';

/** A page with one record on each of the given days of January, which are also the ids. */
function createPage(days: number[], hasNextPage: boolean) {
  const records = days.map((day) => ({
    id: String(day),
    data: { createdAt: `2027-01-${day}T09:00:00.000Z` },
  }));
  return { records, nextCursor: hasNextPage ? { id: 'cursor', createdAt: '' } : undefined };
}

test('complete lists merge newest first', () => {
  const { entries, kindToLoad } = mergeHistoryLists(
    [createPage([30, 12], false)],
    [createPage([29, 28, 11], false)],
  );

  expect(entries.map(({ id }) => id)).toEqual(['30', '29', '28', '12', '11']);
  expect(kindToLoad).toBeUndefined();
});

test('an entry is withheld while the other list may have newer ones to load', () => {
  const { entries, kindToLoad } = mergeHistoryLists(
    [createPage([30, 12], true)],
    [createPage([29, 28], true)],
  );

  expect(entries.map(({ id }) => id)).toEqual(['30', '29', '28']);
  expect(kindToLoad).toBe('dailyReading');
});
