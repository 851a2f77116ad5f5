import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/database';
import { pendingErasures, type Identity } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { callService } from '../outside-service';
import { iterateDeletionMarkers, saveDeletionMarker } from './deletion-markers';

const ERASURES_PER_RUN = 50;
/** Longer than the 30 days for which the privacy policy allows a backup to be kept. */
const MARKER_LIFETIME_MS = 35 * 24 * 60 * 60 * 1000;

export type ErasureDependencies = Pick<
  Dependencies,
  'db' | 'identityProviders' | 'imageStore' | 'monitoring' | 'settings' | 'store'
>;

type Erasure = typeof pendingErasures.$inferSelect;

export function insertErasure(
  db: Queryable,
  userId: string,
  linkedIdentities: Identity[],
): Promise<Erasure> {
  return db
    .insert(pendingErasures)
    .values({ userId, identities: linkedIdentities })
    .returning()
    .then(getOnlyRow);
}

function deletePhotosAndCustomer(
  { imageStore, settings, store }: ErasureDependencies,
  userId: string,
): Promise<void>[] {
  return [
    callService(settings, 'images', () => imageStore.deleteUserImages(userId)),
    callService(settings, 'store', (signal) => store.deleteCustomer(userId, signal)),
  ];
}

/** Every step can be repeated. The erasure's row stays until all of them succeed in one attempt. */
export async function attemptErasure(
  dependencies: ErasureDependencies,
  erasure: Erasure,
): Promise<void> {
  const { db, identityProviders, monitoring, settings } = dependencies;
  const results = await Promise.allSettled([
    saveDeletionMarker(dependencies, erasure.userId),
    ...deletePhotosAndCustomer(dependencies, erasure.userId),
    ...erasure.identities.map(({ provider, grant }) =>
      callService(settings, 'identity', async () => {
        if (grant)
          await identityProviders[provider]?.grants?.revokeToken(
            grant.refreshToken,
            grant.clientId,
          );
      }),
    ),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const failure of failures)
    monitoring.captureError(failure.reason, { task: 'erase_account' });

  const isThisErasure = eq(pendingErasures.id, erasure.id);
  if (failures.length === 0) await db.delete(pendingErasures).where(isThisErasure);
  else
    await db
      .update(pendingErasures)
      .set({ attemptedAt: sql`now()` })
      .where(isThisErasure);
}

/** For a request that wrote to an outside service while its account was being deleted. */
export async function repeatErasure(
  dependencies: ErasureDependencies,
  userId: string,
): Promise<void> {
  await attemptErasure(dependencies, await insertErasure(dependencies.db, userId, []));
}

/** Finishes the deletions that a crash or an outage interrupted. */
export async function retryErasures(dependencies: ErasureDependencies): Promise<void> {
  const erasures = await dependencies.db
    .select()
    .from(pendingErasures)
    .orderBy(pendingErasures.attemptedAt)
    .limit(ERASURES_PER_RUN);
  await Promise.all(erasures.map((erasure) => attemptErasure(dependencies, erasure)));
}

/**
 * Erases each account once more before its marker goes: the store's SDK on a phone that had not
 * yet learned of the deletion may have recreated the customer.
 */
export async function deleteExpiredMarkers(dependencies: ErasureDependencies): Promise<void> {
  const { imageStore, settings } = dependencies;
  let deletedCount = 0;
  for await (const { name, deletedOn, userId } of iterateDeletionMarkers(dependencies)) {
    const isExpired = Date.parse(deletedOn) + MARKER_LIFETIME_MS < Date.now();
    if (!isExpired || deletedCount === ERASURES_PER_RUN) return;
    await Promise.all(deletePhotosAndCustomer(dependencies, userId));
    await callService(settings, 'images', () => imageStore.deleteDeletionMarker(name));
    deletedCount += 1;
  }
}
