import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../test/api-client';
import { dumpDatabase, restoreDatabase } from '../../test/database-dump';
import { describeRestoreAfterDeletion } from '../../test/restore-suite';
import { startRestoredServer, startServerForTest, startSuiteServer } from '../../test/suite-server';

const { database, services, createSeeker } = await startSuiteServer();
const { imageStore } = services;

describeRestoreAfterDeletion(imageStore);

test('a restored server does not start until it can read the restore markers', async () => {
  const seeker = await createSeeker();
  const restoredDatabase = await restoreDatabase(await dumpDatabase(database.url));
  onTestFinished(() => restoredDatabase.drop());
  await seeker.request('DELETE', '/account');
  const failingStore = {
    ...imageStore,
    listMarkers: vi.fn().mockRejectedValue(new Error('HTTP 503')),
  };

  await expect(
    startServerForTest({ database: restoredDatabase, imageStore: failingStore }),
  ).rejects.toThrow('restore markers');

  const { url } = await startServerForTest({ database: restoredDatabase, imageStore });
  expect((await createApiClient(url, seeker.token).get('/consents')).status).toBe(410);
});

async function getRestoredConsents(dump, seeker) {
  const { url } = await startRestoredServer(dump, { imageStore });
  return (await createApiClient(url, seeker.token).get('/consents')).body;
}

test.each([
  ['ai', { ai: 'declined', palm: 'granted' }],
  ['palm', { ai: 'granted', palm: 'declined' }],
])('a restore repeats the withdrawal of the %s consent alone', async (kind, expectedConsents) => {
  const seeker = await createSeeker();
  const dump = await dumpDatabase(database.url);

  await seeker.request('PUT', `/consents/${kind}`, { granted: false });

  expect(await getRestoredConsents(dump, seeker)).toEqual(expectedConsents);
});

test('a restore keeps a consent that was granted again before the backup', async () => {
  const seeker = await createSeeker();
  await seeker.request('PUT', '/consents/palm', { granted: false });
  await seeker.request('PUT', '/consents/palm', { granted: true });

  const dump = await dumpDatabase(database.url);

  expect((await getRestoredConsents(dump, seeker)).palm).toBe('granted');
});

test('a consent is withdrawn even if its marker cannot be written', async () => {
  const seeker = await createSeeker();
  vi.spyOn(imageStore, 'putMarker').mockRejectedValue(new Error('HTTP 503'));

  const { body } = await seeker.request('PUT', '/consents/ai', { granted: false });

  expect(body.ai).toBe('declined');
});
