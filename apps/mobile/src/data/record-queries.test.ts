import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { getRecordsQueryKey, refreshRecordQueries } from './record-queries';

const queryKey = [...getRecordsQueryKey('home'), 'record', 'id'];

test('a write refreshes an unmounted query that only ever had initial data', async () => {
  const queryClient = new QueryClient();
  new QueryObserver(queryClient, { queryKey, queryFn: async () => 'after', initialData: 'before' });

  await refreshRecordQueries(queryClient, 'home');

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

test('a write during a read is followed by another read', async () => {
  const queryClient = new QueryClient();
  let storedValue = 'before';
  void queryClient.prefetchQuery({ queryKey, queryFn: async () => storedValue });

  storedValue = 'after';
  await refreshRecordQueries(queryClient, 'home');

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});
