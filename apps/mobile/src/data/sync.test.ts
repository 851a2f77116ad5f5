import { SYNC_LIMITS } from '@fsf/contract/limits';
import { PROFILE_ID } from '@fsf/contract/records';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../../../server/test/api-client';
import { dumpDatabase, restoreDatabase } from '../../../server/test/database-dump';
import { createHomeRow, createProfileRow, SPREAD_REQUEST } from '../../../server/test/sample-data';
import { startServerForTest, startSuiteServer } from '../../../server/test/suite-server';
import { relaunchAfterEachStep } from '../../test/killed-client';
import {
  disconnectNetwork,
  launchClient,
  launchSignedInClient,
  listHomeNames,
} from '../../test/test-client';
import { flushEdits } from './account';
import type { Client } from './client-context';

const server = await startSuiteServer();

test('an outbox larger than one request is sent whole', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const rows = Array.from({ length: SYNC_LIMITS.changesPerRequest + 1 }, () =>
    createHomeRow('Flat'),
  );
  const reconnectNetwork = disconnectNetwork();
  for (const { id, data } of rows) await client.records.saveRecord('home', id, data);
  await flushEdits(client);
  reconnectNetwork();

  await client.sync.synchronize();

  expect(await seeker.pullRecords('home')).toEqual(rows);
});

test('a rejected edit is reported and replaced by the server’s version', async () => {
  const { client } = await launchSignedInClient(server);

  await client.records.saveRecord(
    'profile',
    PROFILE_ID,
    createProfileRow({ birthDate: '2099-01-01' }).data,
  );
  await client.sync.synchronize();

  expect(client.sync.state.rejections).toMatchObject([{ kind: 'profile' }]);
  expect(client.session.profile?.birthDate).toBe('1990-06-15');
});

test('a device that had synced past a restored backup keeps what it holds and syncs on', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const dump = await dumpDatabase(server.database.url);
  const laterHome = createHomeRow('After the backup');
  await seeker.pushRows([laterHome]);
  await seeker.buyProduct('spread.career');
  await seeker.requestReading(SPREAD_REQUEST);
  await client.sync.synchronize();
  const database = await restoreDatabase(dump);
  onTestFinished(() => database.drop());
  const restoredServer = await startServerForTest({ database });

  const restartedClient = await launchClient(restoredServer.url, client.device);
  await restartedClient.sync.synchronize();

  expect(await listHomeNames(restartedClient)).toEqual(['After the backup']);
  expect((await restartedClient.records.listRecords('reading')).records).toHaveLength(1);
  expect(await createApiClient(restoredServer.url, seeker.token).pullRecords('home')).toEqual([
    laterHome,
  ]);
});

test('a phone restored from its own backup loses no later edit', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const [oldHome, newHome] = [
    createHomeRow('After the backup'),
    createHomeRow('After the restore'),
  ];
  await client.records.saveRecord('home', oldHome.id, oldHome.data);
  await client.sync.synchronize();
  await client.database.query("DELETE FROM records WHERE kind = 'home'");
  await client.database.query('UPDATE sync_state SET last_edit = 0, cursor = 1');

  const restoredClient = await launchClient(server.url, client.device);
  await restoredClient.sync.synchronize();
  await restoredClient.records.saveRecord('home', newHome.id, newHome.data);
  await restoredClient.sync.synchronize();

  expect(await seeker.pullRecords('home')).toEqual([oldHome, newHome]);
});

test('a phone restored with an unsent edit loses no later edit', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const [unsentHome, laterHome, newHome] = [
    'Unsent in the backup',
    'After the backup',
    'After the restore',
  ].map((name) => createHomeRow(name));
  await client.records.writeRecords([unsentHome, laterHome]);
  await client.sync.synchronize();
  await client.database.query('UPDATE records SET edit = 1 WHERE id = ?', [unsentHome.id]);
  await client.database.query('UPDATE sync_state SET last_edit = 1, cursor = 1');

  const restoredClient = await launchClient(server.url, client.device);
  await restoredClient.records.writeRecords([newHome]);
  await restoredClient.sync.synchronize();

  expect(await seeker.pullRecords('home')).toContainEqual(newHome);
});

test('an edit made after a fast clock is corrected replaces the earlier one', async () => {
  const { client, seeker } = await launchSignedInClient(server);
  const { id, data } = createHomeRow('Before the correction');
  const fastClock = vi.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01'));
  const fastClient = await launchClient(server.url, client.device);
  fastClock.mockRestore();
  await fastClient.records.saveRecord('home', id, data);
  await fastClient.sync.synchronize();

  const correctedClient = await launchClient(server.url, client.device);
  await correctedClient.records.saveRecord('home', id, { ...data, name: 'After the correction' });
  await correctedClient.sync.synchronize();

  expect(await seeker.pullRecords('home')).toMatchObject([
    { data: { name: 'After the correction' } },
  ]);
});

test('an edit of two records, killed at any step, reaches the server whole or not at all', async () => {
  const homes = [createHomeRow('Flat'), createHomeRow('Loft')];
  async function saveHomes({ records, sync }: Client) {
    await records.writeRecords(homes);
    await sync.synchronize();
  }

  const homeCounts = new Set();
  for await (const { client, seeker } of relaunchAfterEachStep(server, saveHomes)) {
    const localCount = (await listHomeNames(client)).length;
    await client.sync.synchronize();

    expect(await seeker.pullRecords('home')).toHaveLength(localCount);
    homeCounts.add(localCount);
  }
  expect([...homeCounts]).toEqual([0, 2]);
});
