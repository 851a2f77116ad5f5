import { expect, test } from 'vitest';
import { startSuiteServer } from '../../test/suite-server';
import { deleteExpiredMarkers } from './restore-markers';

const DAY_MS = 24 * 60 * 60 * 1000;

const { services } = await startSuiteServer();
const { imageStore } = services;

async function putMarker(ageInDays: number): Promise<string> {
  const name = `${Date.now() - ageInDays * DAY_MS}_account_${'0'.repeat(64)}`;
  await imageStore.putMarker(name);
  return name;
}

test('a marker outlasts a 30-day backup and then expires', async () => {
  await putMarker(36);
  const recentName = await putMarker(31);

  await deleteExpiredMarkers(services);

  expect(await imageStore.listMarkers('')).toEqual([recentName]);
});
