import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { describeImageStore } from '../../../apps/server/test/image-store-suite';
import { describeRestoreAfterDeletion } from '../../../apps/server/test/restore-suite';
import { createS3ImageStore } from '../s3-image-store';
import { startSeaweedFs } from './seaweedfs';

const { settings, close } = await startSeaweedFs();
const store = createS3ImageStore(settings);
afterAll(close);

describeImageStore('the S3 image store', async () => store);
describeRestoreAfterDeletion(store);

test('deletes more images than one listing of 1,000 keys holds', async () => {
  const userId = randomUUID();
  const imageIds = Array.from({ length: 1001 }, (_, index) => String(1000 + index));
  for (const imageId of imageIds) await store.putImage(userId, imageId, Uint8Array.of(1));

  await store.deleteUserImages(userId);

  expect(await store.getImage(userId, '2000')).toBeUndefined();
});

test.each([
  ['SignatureDoesNotMatch', { S3_SECRET_ACCESS_KEY: 'wrong' }],
  ['NoSuchBucket', { S3_BUCKET_URL: `${settings.S3_BUCKET_URL}-missing` }],
])('rejects on %s instead of reporting a missing image', async (errorCode, overrides) => {
  const misconfiguredStore = createS3ImageStore({ ...settings, ...overrides });

  await expect(misconfiguredStore.getImage(randomUUID(), randomUUID())).rejects.toThrow(errorCode);
});
