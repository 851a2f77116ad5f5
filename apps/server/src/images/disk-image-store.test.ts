import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { describeImageStore } from '../../test/image-store-suite';
import { createDiskImageStore } from './disk-image-store';

const directory = await mkdtemp(join(tmpdir(), 'fsf-disk-store-'));
afterAll(() => rm(directory, { recursive: true }));

describeImageStore('the disk image store', () => createDiskImageStore(directory));

test('keeps a photo under users/{userId}/', async () => {
  await createDiskImageStore(directory).putImage('user', 'image', Buffer.from('bytes'));

  expect(await readFile(join(directory, 'users/user/image.jpg'), 'utf8')).toBe('bytes');
});
