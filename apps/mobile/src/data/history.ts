import type { Reading } from '@fsf/contract/readings';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useClient } from './client-context';
import { mergeHistoryLists, type HistoryEntry } from './history-entries';
import { createPagedQuery } from './record-queries';
import { deleteDraftOfReading } from './spread-draft';

export type HistoryFilter = 'all' | 'daily' | Reading['kind'];

/** Saved readings and daily readings as one list, newest first, loaded a page at a time. */
export function useHistory(filter: HistoryFilter) {
  const { records } = useClient();
  const includesReadings = filter !== 'daily';
  const includesDaily = filter === 'all' || filter === 'daily';
  const readings = useInfiniteQuery({
    ...createPagedQuery(records, 'reading', includesDaily ? undefined : filter),
    throwOnError: true,
  });
  const dailyReadings = useInfiniteQuery({
    ...createPagedQuery(records, 'dailyReading', undefined),
    throwOnError: true,
  });
  const isLoading = readings.isPending || dailyReadings.isPending;
  const readingPages = includesReadings && !isLoading ? readings.data?.pages : undefined;
  const dailyPages = includesDaily && !isLoading ? dailyReadings.data?.pages : undefined;
  const { entries, kindToLoad } = useMemo(
    () => mergeHistoryLists(readingPages, dailyPages),
    [readingPages, dailyPages],
  );

  return {
    entries,
    isLoading,
    loadNextPage: () => {
      if (!kindToLoad) return;
      void (kindToLoad === 'reading' ? readings : dailyReadings).fetchNextPage({
        cancelRefetch: false,
      });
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
