import { eq, ne, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../db/database';
import { syncEpochs } from '../db/schema';

/** Restoring a dump creates the table anew, with another OID or in another cluster. */
const databaseFingerprint = sql`(select system_identifier || ':' || 'records'::regclass::oid from pg_control_system())`;

/** False for a new or restored database, until `loadSyncEpoch` runs. */
export async function hasSyncEpoch(db: Database): Promise<boolean> {
  return (await db.$count(syncEpochs, eq(syncEpochs.databaseFingerprint, databaseFingerprint))) > 0;
}

/** Returns the database's epoch, which is new after a dump is restored or its row is deleted. */
export async function loadSyncEpoch(db: Database): Promise<string> {
  await db.delete(syncEpochs).where(ne(syncEpochs.databaseFingerprint, databaseFingerprint));
  await db.insert(syncEpochs).values({ databaseFingerprint }).onConflictDoNothing();
  return getOnlyRow(await db.select().from(syncEpochs)).epoch;
}
