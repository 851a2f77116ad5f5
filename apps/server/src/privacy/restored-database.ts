import { and, eq, lte, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../db/database';
import { accounts, consents } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { hasSyncEpoch } from '../records/sync-epoch';
import { deleteAccountRows } from './account-deletion';
import { saveConsent } from './consents';
import { iterateMarkers, type Marker, type MarkerDependencies } from './restore-markers';

/** Locks the accounts that `markers` refer to, and returns their ids by hash. */
async function lockMarkedAccounts(tx: Transaction, markers: Marker[]) {
  const idHash = sql<string>`encode(sha256(${accounts.id}::text::bytea), 'hex')`;
  const rows = await tx
    .select({ id: accounts.id, idHash })
    .from(accounts)
    .where(sql`${idHash} = any(${sql.param(markers.map((marker) => marker.userIdHash))})`)
    .orderBy(accounts.id)
    .for('update');
  return new Map(rows.map((row) => [row.idHash, row.id]));
}

/** Leaves a consent that was granted again after `marker` was written. */
async function repeatWithdrawal(tx: Transaction, userId: string, marker: Marker): Promise<void> {
  const earlierGrants = await tx
    .select()
    .from(consents)
    .where(
      and(
        eq(consents.userId, userId),
        eq(consents.isGranted, true),
        lte(consents.answeredAt, marker.createdAt),
      ),
    );
  const grant = earlierGrants.find(({ kind }) => kind === marker.subject);
  if (grant) await saveConsent(tx, { ...grant, isGranted: false });
}

/**
 * After a restore, repeats the deletions and withdrawals that followed the backup. It must finish
 * before `loadSyncEpoch` runs, so that the next start repeats it after a failure.
 */
export async function repairRestoredDatabase(
  dependencies: Pick<Dependencies, 'db'> & MarkerDependencies,
): Promise<void> {
  const { db } = dependencies;
  const isRestored = !(await hasSyncEpoch(db)) && (await db.$count(accounts)) > 0;
  if (!isRestored) return;

  const markers: Marker[] = [];
  for await (const marker of iterateMarkers(dependencies)) markers.push(marker);

  await runTransaction(db, async (tx) => {
    const userIdsByHash = await lockMarkedAccounts(tx, markers);
    for (const marker of markers) {
      const userId = userIdsByHash.get(marker.userIdHash);
      if (!userId) continue;

      if (marker.subject === 'account') {
        await deleteAccountRows(tx, userId);
        userIdsByHash.delete(marker.userIdHash);
      } else {
        await repeatWithdrawal(tx, userId, marker);
      }
    }
  });
}
