import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoCache } from '../photos';

/** Not under `Paths.cache`, which the system may empty while the phone is offline. */
function getCacheDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const getFileName = (imageRef: string) => `${imageRef}.jpg`;

export const photoCache: PhotoCache = {
  getUri(imageRef) {
    const file = new File(getCacheDirectory(), getFileName(imageRef));
    return Promise.resolve(file.exists ? file.uri : undefined);
  },

  save(imageRef, bytes) {
    const file = new File(getCacheDirectory(), getFileName(imageRef));
    file.write(new Uint8Array(bytes));
    return Promise.resolve(file.uri);
  },

  retainOnly(imageRefs) {
    const retainedNames = new Set(imageRefs.map(getFileName));
    for (const file of getCacheDirectory().list()) {
      if (!retainedNames.has(file.name)) file.delete();
    }
    return Promise.resolve();
  },
};
