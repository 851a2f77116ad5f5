import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../device';
import { DATABASE_NAME } from '../storage-names';

/** Resolves to whether the lock was granted. A granted lock is held until the tab closes. */
function acquireLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

/** SQLite's file handles are exclusive, so opening it in a second tab throws without this lock. */
export async function openDatabase(onBlocked: () => void): Promise<SqlDatabase> {
  if (!(await acquireLock({ ifAvailable: true }))) {
    onBlocked();
    await acquireLock({});
  }
  return openDatabaseAsync(DATABASE_NAME);
}
