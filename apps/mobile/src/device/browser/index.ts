import type { Device } from '../device';
import { haptics } from '../haptics';
import { SESSION_KEY } from '../storage-names';
import { openDatabase } from './database';
import { browserPhotos } from './photos';
import { sharing } from './sharing';

export function createBrowserDevice(): Device {
  return {
    openDatabase,
    sessionStorage: {
      read: () => Promise.resolve(localStorage.getItem(SESSION_KEY)),
      write: (value) => Promise.resolve(localStorage.setItem(SESSION_KEY, value)),
      clear: () => Promise.resolve(localStorage.removeItem(SESSION_KEY)),
    },
    haptics,
    photos: browserPhotos,
    sharing,
  };
}
