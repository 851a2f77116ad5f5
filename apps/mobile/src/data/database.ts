import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlValue } from '../device/device';
import { MIGRATIONS } from './migrations';

export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  runTransaction<Result>(task: (transaction: SqlDatabase) => Promise<Result>): Promise<Result>;
}

/**
 * Migrates `connection` and serializes access to it. expo-sqlite's own transaction admits
 * unrelated queries, and its exclusive variant is unavailable in the browser.
 */
export async function createDatabase(connection: SqlDatabase): Promise<Database> {
  const mutex = new Mutex();
  const database: Database = {
    query: (sql, params = []) => mutex.runExclusive(() => connection.getAllAsync(sql, params)),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        await connection.execAsync('BEGIN');
        try {
          const result = await task(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          await connection.execAsync('ROLLBACK');
          throw error;
        }
      }),
  };
  // Without secure_delete, a wiped account's rows stay readable in the file's free pages.
  await connection.execAsync('PRAGMA secure_delete = ON');
  await applyMigrations(database);
  return database;
}

async function applyMigrations(database: Database): Promise<void> {
  const [pragma] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = MIGRATIONS.slice(pragma?.user_version);
  if (pendingMigrations.length === 0) return;

  await database.runTransaction(async (transaction) => {
    for (const migration of pendingMigrations) await transaction.execAsync(migration);
    await transaction.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
