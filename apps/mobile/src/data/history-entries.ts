import type { RecordPage, StoredRecord } from './record-store';

export type HistoryEntry =
  | ({ kind: 'reading' } & StoredRecord<'reading'>)
  | ({ kind: 'dailyReading' } & StoredRecord<'dailyReading'>);

function listEntries<Kind extends HistoryEntry['kind']>(kind: Kind, pages: RecordPage<Kind>[]) {
  const entries = pages.flatMap((page) => page.records).map((record) => ({ kind, ...record }));
  /** The last loaded entry, if the list has further pages. */
  const boundary = pages.at(-1)?.nextCursor && entries.at(-1);
  return { entries, boundary };
}

/**
 * Merges two paged lists, newest first. The result stops where either list has unloaded pages,
 * since those may hold entries that belong before the rest. `kindToLoad` names that list.
 */
export function mergeHistoryLists(
  readingPages: RecordPage<'reading'>[] = [],
  dailyPages: RecordPage<'dailyReading'>[] = [],
) {
  const readings = listEntries('reading', readingPages);
  const dailyReadings = listEntries('dailyReading', dailyPages);
  const entries: HistoryEntry[] = [...readings.entries, ...dailyReadings.entries].sort(
    (first, second) => Date.parse(second.data.createdAt) - Date.parse(first.data.createdAt),
  );
  const boundary = entries.find(
    (entry) => entry === readings.boundary || entry === dailyReadings.boundary,
  );
  return {
    entries: boundary ? entries.slice(0, entries.indexOf(boundary) + 1) : entries,
    kindToLoad: boundary?.kind,
  };
}
