import { randomUUID } from 'node:crypto';

import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';

import { openTestDatabase } from '../../test/test-device';
import { createDatabase } from './database';
import {
  findLoadedPages,
  getRecordsQueryKey,
  prefetchRecordLists,
  refreshRecordQueries,
} from './record-queries';
import { createRecordStore } from './record-store';
import { setOwner } from './sync-store';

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

describe('a prefetched first page', () => {
  async function prefetchEmptyStore() {
    const queryClient = new QueryClient();
    const database = await createDatabase(openTestDatabase());
    await setOwner(database, randomUUID());
    const store = createRecordStore(database, (kind) => refreshRecordQueries(queryClient, kind));
    prefetchRecordLists(queryClient, store);
    await expect.poll(() => queryClient.isFetching()).toBe(0);
    return { queryClient, store };
  }

  test('includes a record that was written later', async () => {
    const { queryClient, store } = await prefetchEmptyStore();
    const id = randomUUID();
    const createdAt = '2027-01-07T09:00:00.000Z';

    await store.saveRecord('chatMessage', id, {
      role: 'user',
      status: 'sent',
      text: 'Hi',
      createdAt,
    });

    expect(findLoadedPages(queryClient, store, 'chatMessage').pages).toMatchObject([
      { records: [{ id }] },
    ]);
  });

  test('is not used during its refresh', async () => {
    const { queryClient, store } = await prefetchEmptyStore();

    void refreshRecordQueries(queryClient, 'chatMessage');

    expect(findLoadedPages(queryClient, store, 'chatMessage')).toBeUndefined();
  });
});
