import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../test/api-client';
import { dumpDatabase, restoreDatabase } from '../../test/database-dump';
import { describeRestoreAfterDeletion } from '../../test/restore-suite';
import { startRestoredServer, startServerForTest, startSuiteServer } from '../../test/suite-server';

const { database, services, createSeeker } = await startSuiteServer();
const { imageStore } = services;

describeRestoreAfterDeletion(imageStore);

test('a restored server does not start until it can read the deletion markers', async () => {
  const seeker = await createSeeker();
  const restoredDatabase = await restoreDatabase(await dumpDatabase(database.url));
  onTestFinished(() => restoredDatabase.drop());
  await seeker.request('DELETE', '/account');
  const failingStore = {
    ...imageStore,
    listDeletionMarkers: vi.fn().mockRejectedValue(new Error('HTTP 503')),
  };

  await expect(
    startServerForTest({ database: restoredDatabase, imageStore: failingStore }),
  ).rejects.toThrow('deletion markers');

  const { url } = await startServerForTest({ database: restoredDatabase, imageStore });
  expect((await createApiClient(url, seeker.token).get('/consents')).status).toBe(410);
});

test('a restore does not bring back a consent that was withdrawn', async () => {
  const seeker = await createSeeker();
  const dump = await dumpDatabase(database.url);
  await seeker.request('PUT', '/consents/ai', { granted: false });

  const { url } = await startRestoredServer(dump);

  expect((await createApiClient(url, seeker.token).get('/consents')).body.ai).toBe('unasked');
});

test('a restart keeps consents', async () => {
  const seeker = await createSeeker();

  await startServerForTest({ database });

  expect((await seeker.get('/consents')).body).toEqual({ ai: 'granted', palm: 'granted' });
});
