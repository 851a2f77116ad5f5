import { expect, test, vi } from 'vitest';

import { createHomeRow, DAILY_REQUEST } from '../../../server/test/sample-data';
import { startSuiteServer } from '../../../server/test/suite-server';
import { relaunchAfterEachStep } from '../../test/killed-client';
import {
  disconnectNetwork,
  launchClient,
  launchSignedInClient,
  listHomeNames,
  signIn,
} from '../../test/test-client';
import { countOtherAccountEdits, deleteAccount, flushEdits, signOut } from './account';
import type { Client } from './client-context';
import { findLoadedPages, prefetchRecordLists } from './record-queries';

const server = await startSuiteServer();

async function saveHomeOffline(client: Client, name: string) {
  const reconnectNetwork = disconnectNetwork();
  const { id, data } = createHomeRow(name);
  await client.records.saveRecord('home', id, data);
  await flushEdits(client);
  reconnectNetwork();
}

async function listNonEmptyTables({ database }: Client) {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = await Promise.all(
    tables.map(({ name }) => database.query(`SELECT 1 FROM ${name}`)),
  );
  return tables.filter((_table, index) => rowsByTable[index].length > 0);
}

test('a restart resumes the session and profile offline', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  disconnectNetwork();

  const { session } = await launchClient(server.url, client.device);

  expect(session).toMatchObject({
    account: { userId: seeker.userId },
    profile: { birthDate: '1990-06-15' },
  });
});

test('edits unsent when the token expires are sent after the next sign-in', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  await saveHomeOffline(client, 'Flat');
  await seeker.post('/auth/sign-out');
  await expect(client.sync.synchronize()).rejects.toMatchObject({ code: 'unauthenticated' });

  const returningSeeker = await server.createSeeker({ email: seeker.email });
  await signIn(client, returningSeeker);

  expect(await returningSeeker.pullRecords('home')).toMatchObject([{ data: { name: 'Flat' } }]);
});

test('another account’s unsent edits are counted before a sign-in discards them', async () => {
  const { client } = await launchSignedInClient(server);
  await saveHomeOffline(client, 'Flat');

  const otherSeeker = await server.createSeeker();

  expect(await countOtherAccountEdits(client, otherSeeker.userId)).toBe(1);
});

test('a second account on the device receives nothing of the first', async () => {
  const { client } = await launchSignedInClient(server);
  await saveHomeOffline(client, 'Flat');
  const otherSeeker = await server.createSeeker();

  await signIn(client, otherSeeker);

  expect(await listHomeNames(client)).toEqual([]);
  expect(await otherSeeker.pullRecords('home')).toEqual([]);
});

test('a second account does not open History with the first account’s prefetched page', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const { queryClient, records } = client;
  await seeker.requestReading(DAILY_REQUEST);
  await client.sync.synchronize();
  prefetchRecordLists(queryClient, records);
  const findLoadedReadings = () =>
    findLoadedPages(queryClient, records, 'dailyReading')?.pages[0]?.records;
  await expect.poll(findLoadedReadings).toHaveLength(1);

  await signIn(client, await server.createSeeker());

  expect(findLoadedReadings()).toBeUndefined();
});

test('a response that arrives after a change of account is rejected', async () => {
  const { client } = await launchSignedInClient(server);
  const otherSeeker = await server.createSeeker();

  const request = client.api.request('/entitlements');
  client.session.account = otherSeeker;

  await expect(request).rejects.toMatchObject({ code: 'account_changed' });
});

test('signing out offline empties every table', async () => {
  const { client } = await launchSignedInClient(server);
  await client.cache.setValue('draft', 'A question');
  disconnectNetwork();

  await signOut(client);

  expect(await listNonEmptyTables(client)).toEqual([]);
  expect(await client.device.sessionStorage.read()).toBeNull();
});

test('a device wipes itself when it learns that the account was deleted', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const otherClient = await launchClient(server.url);
  await signIn(otherClient, await server.createSeeker({ email: seeker.email }));
  await deleteAccount(client);

  await expect(otherClient.sync.synchronize()).rejects.toMatchObject({ code: 'account_deleted' });

  expect(await listNonEmptyTables(otherClient)).toEqual([]);
});

test('deleting the account removes the device’s photos and shared files', async () => {
  const { client } = await launchSignedInClient(server);
  const { photos, sharing } = client.device;
  const retainOnly = vi.spyOn(photos.cache, 'retainOnly');
  const deletePickedPhotos = vi.spyOn(photos, 'deletePickedPhotos');
  const deleteSharedFiles = vi.fn();
  sharing.deleteSharedFiles = deleteSharedFiles;

  await deleteAccount(client);

  expect(retainOnly).toHaveBeenCalledWith([]);
  expect(deletePickedPhotos).toHaveBeenCalled();
  expect(deleteSharedFiles).toHaveBeenCalled();
});

test('a sign-out killed at any step either has not begun or is finished by the next launch', async () => {
  const outcomes = [];
  for await (const { client } of relaunchAfterEachStep(server, signOut)) {
    await Promise.allSettled([client.sync.synchronize()]);
    const hasData = (await listNonEmptyTables(client)).length > 0;
    outcomes.push({ isSignedIn: client.session.account !== null, hasData });
  }

  const [firstOutcome, ...laterOutcomes] = outcomes;
  expect(firstOutcome).toEqual({ isSignedIn: true, hasData: true });
  expect(laterOutcomes).toEqual(laterOutcomes.map(() => ({ isSignedIn: false, hasData: false })));
});

test('a deletion killed at any step leaves nothing on the device once it connects', async () => {
  for await (const { client } of relaunchAfterEachStep(server, deleteAccount)) {
    await Promise.allSettled([client.sync.synchronize()]);

    expect(await listNonEmptyTables(client)).toEqual([]);
    expect(await client.device.sessionStorage.read()).toBeNull();
  }
});
