import { eq, sql } from 'drizzle-orm';
import { runTransaction } from '../db/database';
import { accounts, consents } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { hasSyncEpoch } from '../records/sync-epoch';
import { deleteAccountRows } from './account-deletion';
import { iterateDeletionMarkers } from './deletion-markers';

/**
 * After a restore, deletes the accounts that were deleted since the backup, and forgets granted
 * consents, because any of them may have been withdrawn. It must finish before `loadSyncEpoch`
 * runs, so that the next start repeats it after a failure.
 */
export async function repairRestoredDatabase(
  dependencies: Pick<Dependencies, 'db' | 'imageStore' | 'settings'>,
): Promise<void> {
  const { db } = dependencies;
  const isRestored = !(await hasSyncEpoch(db)) && (await db.$count(accounts)) > 0;
  if (!isRestored) return;

  const deletedUserIds: string[] = [];
  for await (const { userId } of iterateDeletionMarkers(dependencies)) deletedUserIds.push(userId);

  await runTransaction(db, async (tx) => {
    const restoredAccounts = await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(sql`${accounts.id} = any(${sql.param(deletedUserIds)})`)
      .orderBy(accounts.id)
      .for('update');
    for (const { id } of restoredAccounts) await deleteAccountRows(tx, id);
    await tx.delete(consents).where(eq(consents.isGranted, true));
  });
}
