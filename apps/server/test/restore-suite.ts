import { describe, expect, test } from 'vitest';
import type { ImageStore } from '../src/services';
import { createApiClient } from './api-client';
import { dumpDatabase } from './database-dump';
import { SAMPLE_PHOTOS } from './sample-photos';
import { findStoredTraces } from './stored-traces';
import { POLLING, startRestoredServer, startServerForTest } from './suite-server';

const [{ jpeg: PHOTO }] = SAMPLE_PHOTOS;

/** What must hold with every `ImageStore` when a backup predates the deletion of an account. */
export function describeRestoreAfterDeletion(imageStore: ImageStore): void {
  async function restoreAfterDeletion() {
    const { createSeeker, database } = await startServerForTest({ imageStore });
    const [seeker, otherSeeker] = await Promise.all([createSeeker(), createSeeker()]);
    const { body: image } = await seeker.uploadImage(PHOTO);
    const dump = await dumpDatabase(database.url);
    await seeker.request('DELETE', '/account');

    await imageStore.putImage(seeker.userId, image.id, PHOTO);
    return { seeker, otherSeeker, image, server: await startRestoredServer(dump, { imageStore }) };
  }

  describe('restoring a backup that holds a deleted account', () => {
    test('answers that account’s first request with 410', async () => {
      const { seeker, server } = await restoreAfterDeletion();

      const { status } = await createApiClient(server.url, seeker.token).get('/account/export');

      expect(status).toBe(410);
    });

    test('erases its rows and photos again', async () => {
      const { seeker, image, server } = await restoreAfterDeletion();

      await expect
        .poll(() => findStoredTraces(server, [seeker.userId, seeker.email]), POLLING)
        .toEqual([]);
      expect(await imageStore.getImage(seeker.userId, image.id)).toBeUndefined();
    });

    test('keeps the other accounts', async () => {
      const { otherSeeker, server } = await restoreAfterDeletion();

      const profiles = await createApiClient(server.url, otherSeeker.token).pullRecords('profile');

      expect(profiles).toHaveLength(1);
    });
  });
}
