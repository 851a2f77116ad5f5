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
      read: async () => localStorage.getItem(SESSION_KEY),
      write: async (value) => localStorage.setItem(SESSION_KEY, value),
      clear: async () => localStorage.removeItem(SESSION_KEY),
    },
    haptics,
    photos: browserPhotos,
    sharing,
  };
}
