import type { Reading } from '@fsf/contract/readings';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useClient } from './client-context';
import { mergeHistoryLists, type HistoryEntry } from './history-entries';
import { usePagedRecords } from './records';
import { deleteDraftOfReading } from './spread-draft';

export type HistoryFilter = 'all' | 'daily' | Reading['kind'];

/** Saved readings and daily readings as one list, newest first, loaded a page at a time. */
export function useHistory(filter: HistoryFilter) {
  const includesReadings = filter !== 'daily';
  const includesDaily = filter === 'all' || filter === 'daily';
  const readings = usePagedRecords('reading', includesDaily ? undefined : filter);
  const dailyReadings = usePagedRecords('dailyReading');
  const isLoading = readings.isLoading || dailyReadings.isLoading;
  const readingPages = includesReadings && !isLoading ? readings.pages : undefined;
  const dailyPages = includesDaily && !isLoading ? dailyReadings.pages : undefined;
  const { entries, kindToLoad } = useMemo(
    () => mergeHistoryLists(readingPages, dailyPages),
    [readingPages, dailyPages],
  );

  return {
    entries,
    isLoading,
    loadNextPage: () => {
      if (kindToLoad === 'reading') readings.loadNextPage();
      if (kindToLoad === 'dailyReading') dailyReadings.loadNextPage();
    },
  };
}

export function useDeleteHistoryEntry() {
  const { cache, records } = useClient();
  return useMutation({
    mutationFn: async ({ kind, id, data }: HistoryEntry) => {
      if (kind === 'reading' && data.kind === 'spread')
        await deleteDraftOfReading(cache, data.spreadId, id);
      await records.deleteRecord(kind, id);
    },
  });
}
