import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/database';
import { pendingErasures, type Identity } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { callService } from '../outside-service';
import { saveMarker } from './restore-markers';

const ERASURES_PER_RUN = 50;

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

/** Every step can be repeated. The erasure's row stays until all of them succeed in one attempt. */
export async function attemptErasure(
  dependencies: ErasureDependencies,
  erasure: Erasure,
): Promise<void> {
  const { db, identityProviders, imageStore, monitoring, settings, store } = dependencies;
  const results = await Promise.allSettled([
    saveMarker(dependencies, 'account', erasure.userId),
    callService(settings, 'images', () => imageStore.deleteUserImages(erasure.userId)),
    callService(settings, 'store', (signal) => store.deleteCustomer(erasure.userId, signal)),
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
