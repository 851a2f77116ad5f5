import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../test/suite-server';
import { deleteExpiredMarkers } from './erasures';

const DAY_MS = 24 * 60 * 60 * 1000;

const { db, services, store } = await startSuiteServer();
const { imageStore } = services;

async function putMarker(ageInDays: number, userId = randomUUID()): Promise<string> {
  const name = `${new Date(Date.now() - ageInDays * DAY_MS).toISOString().slice(0, 10)}_${userId}`;
  await imageStore.putDeletionMarker(name);
  return name;
}

test('a deletion marker outlasts a 30-day backup and then expires', async () => {
  await putMarker(36);
  const recentName = await putMarker(31);

  await deleteExpiredMarkers({ ...services, db });

  expect(await imageStore.listDeletionMarkers('')).toEqual([recentName]);
});

test('a store customer recreated after the deletion goes when the marker expires', async () => {
  const userId = randomUUID();
  await store.recordPurchase(userId, 'subscription');
  await putMarker(36, userId);

  await deleteExpiredMarkers({ ...services, db });

  expect(await store.getPurchases(userId, new AbortController().signal)).toEqual([]);
});
