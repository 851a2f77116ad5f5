import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createHomeRow } from '../../../server/test/sample-data';
import { openTestDatabase } from '../../test/test-device';
import { createDatabase } from './database';
import { createRecordStore } from './record-store';
import { createSyncRequest, setOwner, writeServerRows } from './sync-store';

async function createStoreWithRows(rows) {
  const database = await createDatabase(openTestDatabase());
  await setOwner(database, randomUUID());
  await database.runTransaction((transaction) => writeServerRows(transaction, rows));
  return { database, ...createRecordStore(database, async () => undefined) };
}

test('an edit preserves a field that a newer version added', async () => {
  const { kind, id, data } = createHomeRow('Flat');
  const store = await createStoreWithRows([{ kind, id, data: { ...data, floorCount: 2 } }]);

  await store.saveRecord(kind, id, { ...data, name: 'Loft' });

  const { changes } = await createSyncRequest(store.database);
  expect(changes).toMatchObject([{ data: { name: 'Loft', floorCount: 2 } }]);
});

test('an edit can remove an optional field', async () => {
  const { kind, id, data } = createHomeRow('Flat');
  const store = await createStoreWithRows([{ kind, id, data: { ...data, notes: 'Top floor' } }]);

  await store.saveRecord(kind, id, data);

  expect(await store.findRecord(kind, id)).toEqual(data);
});

test('a reading of an unknown kind is left out of lists', async () => {
  const store = await createStoreWithRows([
    { kind: 'reading', id: randomUUID(), data: { kind: 'face' } },
  ]);

  expect((await store.listRecords('reading')).records).toEqual([]);
});

test('paging returns each record once when timestamps are equal', async () => {
  const rows = ['A', 'B', 'C'].map((name) => createHomeRow(name));
  const store = await createStoreWithRows(rows);

  const firstPage = await store.listRecords('home', { limit: 2 });
  const secondPage = await store.listRecords('home', { limit: 2, before: firstPage.nextCursor });

  const names = [...firstPage.records, ...secondPage.records].map(({ data }) => data.name);
  expect(names.sort()).toEqual(['A', 'B', 'C']);
  expect(secondPage.nextCursor).toBeUndefined();
});
