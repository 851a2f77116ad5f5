import { ne, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../db/database';
import { syncEpochs } from '../db/schema';

/** Restoring a dump creates the table anew, with another OID or in another cluster. */
const databaseFingerprint = sql`(select system_identifier || ':' || 'records'::regclass::oid from pg_control_system())`;

/** Returns the database's epoch, which is new after a dump is restored or its row is deleted. */
export async function loadSyncEpoch(db: Database): Promise<string> {
  await db.delete(syncEpochs).where(ne(syncEpochs.databaseFingerprint, databaseFingerprint));
  await db.insert(syncEpochs).values({ databaseFingerprint }).onConflictDoNothing();
  return getOnlyRow(await db.select().from(syncEpochs)).epoch;
}
