import sqlite from 'node-sqlite3-wasm';

import type { Device, SqlDatabase } from '../src/device/device';

/** Real SQLite behind expo-sqlite's async API. Without `filePath` it is in memory. */
export function openTestDatabase(filePath?: string): SqlDatabase {
  const database = new sqlite.Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
  };
}

/** A device whose database and session outlive a client, as they outlive a launch. */
export function createTestDevice(overrides: Partial<Device> = {}): Device {
  const database = openTestDatabase();
  let storedSession: string | null = null;
  const noop = async () => undefined;

  return {
    openDatabase: async () => database,
    sessionStorage: {
      read: async () => storedSession,
      write: async (value) => void (storedSession = value),
      clear: async () => void (storedSession = null),
    },
    haptics: { playEffect: () => undefined },
    photos: {
      pickPhoto: async () => ({ status: 'cancelled' }),
      readPhoto: async () => new ArrayBuffer(0),
      uploadPhoto: () => Promise.reject(new TypeError('Network request failed')),
      deletePickedPhotos: noop,
      cache: { getUri: noop, save: noop, retainOnly: noop },
    },
    sharing: { shareTextFile: noop, shareViewImage: noop, sharePdf: noop },
    ...overrides,
  };
}
