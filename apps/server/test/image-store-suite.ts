import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { ImageStore } from '../src/services';

/** The behavior that the server expects of every `ImageStore`. */
export function describeImageStore(
  name: string,
  createStore: () => ImageStore | Promise<ImageStore>,
): void {
  describe(name, () => {
    let store: ImageStore;
    beforeEach(async () => {
      store = await createStore();
    });

    async function putRandomImage(userId = randomUUID(), byteCount = 1024) {
      const image = { userId, id: randomUUID(), bytes: randomBytes(byteCount) };
      await store.putImage(userId, image.id, image.bytes);
      return image;
    }

    test('returns the bytes that were put', async () => {
      const image = await putRandomImage(randomUUID(), 4 * 1024 * 1024);

      const storedBytes = await store.getImage(image.userId, image.id);

      expect(storedBytes?.equals(image.bytes)).toBe(true);
    });

    test('returns undefined for an image of another user', async () => {
      const image = await putRandomImage();

      expect(await store.getImage(randomUUID(), image.id)).toBeUndefined();
    });

    test('deletes one image and keeps the others', async () => {
      const deleted = await putRandomImage();
      const kept = await putRandomImage(deleted.userId);

      await store.deleteImage(deleted.userId, deleted.id);

      expect(await store.getImage(deleted.userId, deleted.id)).toBeUndefined();
      expect(await store.getImage(kept.userId, kept.id)).toEqual(kept.bytes);
    });

    test('deletes every image of one user and none of another', async () => {
      const first = await putRandomImage();
      const second = await putRandomImage(first.userId);
      const unrelated = await putRandomImage();

      await store.deleteUserImages(first.userId);

      expect(await store.getImage(first.userId, first.id)).toBeUndefined();
      expect(await store.getImage(second.userId, second.id)).toBeUndefined();
      expect(await store.getImage(unrelated.userId, unrelated.id)).toEqual(unrelated.bytes);
    });

    test('lists the restore markers after a name, in ascending order', async () => {
      for (const name of ['order-c', 'order-a', 'order-b']) await store.putMarker(name);

      expect(await store.listMarkers('order-a')).toEqual(['order-b', 'order-c']);
    });

    test('no longer lists a restore marker that was deleted', async () => {
      await store.putMarker('deleted');

      await store.deleteMarker('deleted');

      expect(await store.listMarkers('')).not.toContain('deleted');
    });

    test('deleting what does not exist succeeds', async () => {
      await expect(store.deleteImage(randomUUID(), randomUUID())).resolves.toBeUndefined();
      await expect(store.deleteUserImages(randomUUID())).resolves.toBeUndefined();
      await expect(store.deleteMarker('missing')).resolves.toBeUndefined();
    });
  });
}
