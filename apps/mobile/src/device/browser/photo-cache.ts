import type { PhotoCache } from '../photos';

const CACHE_NAME = 'photos';

const getCachePath = (imageRef: string) => `/cached-photos/${imageRef}`;
const createJpegUri = (bytes: ArrayBuffer) =>
  URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));

export const photoCache: PhotoCache = {
  async getUri(imageRef) {
    const response = await caches.match(getCachePath(imageRef), { cacheName: CACHE_NAME });
    return response && createJpegUri(await response.arrayBuffer());
  },

  async save(imageRef, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCachePath(imageRef), new Response(bytes));
    return createJpegUri(bytes);
  },

  async retainOnly(imageRefs) {
    const cache = await caches.open(CACHE_NAME);
    const retainedPaths = new Set(imageRefs.map(getCachePath));
    for (const request of await cache.keys()) {
      if (!retainedPaths.has(new URL(request.url).pathname)) await cache.delete(request);
    }
  },
};
