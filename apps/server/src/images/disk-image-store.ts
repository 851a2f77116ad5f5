import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ImageStore } from '../services';

async function writePrivateFile(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, bytes, { mode: 0o600, flush: true });
}

function ignoreMissingPath(error: unknown): undefined {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
  throw error;
}

/** Keeps each photo at `{directory}/users/{userId}/{imageId}.jpg`. */
export function createDiskImageStore(directory: string): ImageStore {
  const markerDirectory = join(directory, 'markers');
  const getUserDirectory = (userId: string) => join(directory, 'users', userId);
  const getImagePath = (userId: string, imageId: string) =>
    join(getUserDirectory(userId), `${imageId}.jpg`);

  return {
    putImage: (userId, imageId, jpeg) => writePrivateFile(getImagePath(userId, imageId), jpeg),
    getImage: (userId, imageId) => readFile(getImagePath(userId, imageId)).catch(ignoreMissingPath),
    deleteImage: (userId, imageId) => rm(getImagePath(userId, imageId), { force: true }),
    deleteUserImages: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
    putMarker: (name) => writePrivateFile(join(markerDirectory, name), new Uint8Array()),
    async listMarkers(afterName) {
      const names = (await readdir(markerDirectory).catch(ignoreMissingPath)) ?? [];
      return names.filter((name) => name > afterName).toSorted();
    },
    deleteMarker: (name) => rm(join(markerDirectory, name), { force: true }),
  };
}
