import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImageStore } from '../services';

/** Keeps each photo at `{directory}/users/{userId}/{imageId}.jpg`. */
export function createDiskImageStore(directory: string): ImageStore {
  const getUserDirectory = (userId: string) => join(directory, 'users', userId);
  const getImagePath = (userId: string, imageId: string) =>
    join(getUserDirectory(userId), `${imageId}.jpg`);

  return {
    async putImage(userId, imageId, jpeg) {
      await mkdir(getUserDirectory(userId), { recursive: true, mode: 0o700 });
      await writeFile(getImagePath(userId, imageId), jpeg, { mode: 0o600, flush: true });
    },
    async getImage(userId, imageId) {
      try {
        return await readFile(getImagePath(userId, imageId));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
        throw error;
      }
    },
    deleteImage: (userId, imageId) => rm(getImagePath(userId, imageId), { force: true }),
    deleteUserImages: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}
