import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { SPREADS } from '@fsf/lore/spreads';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../db/database';
import { accounts, entitlements } from '../db/schema';
import { callService } from '../outside-service';
import { repeatErasure, type ErasureDependencies } from '../privacy/erasures';
import type { StorePurchase } from '../services';

export const PRODUCT_IDS: string[] = [
  SUBSCRIPTION_PRODUCT_ID,
  ...SPREADS.map((spread) => spread.productId),
];

async function replaceEntitlements(
  tx: Transaction,
  userId: string,
  purchases: StorePurchase[],
  readAt: string,
): Promise<void> {
  // A slow answer to an earlier request must not undo a later purchase or refund.
  const { rowCount } = await tx
    .update(accounts)
    .set({ storeReadAt: readAt })
    .where(
      and(
        eq(accounts.id, userId),
        or(isNull(accounts.storeReadAt), lt(accounts.storeReadAt, readAt)),
      ),
    );
  if (rowCount === 0) return;

  await tx.delete(entitlements).where(eq(entitlements.userId, userId));
  const rows = purchases.map((purchase) => ({ userId, ...purchase }));
  if (rows.length > 0) await tx.insert(entitlements).values(rows);
}

/** Replaces the account's entitlements with the store's. An unknown account is left alone. */
export async function refreshEntitlements(
  dependencies: ErasureDependencies,
  userId: string,
): Promise<void> {
  const { db, store, settings } = dependencies;
  const findAccount = () =>
    db
      .select({ readAt: sql<string>`clock_timestamp()` })
      .from(accounts)
      .where(eq(accounts.id, userId));

  const [account] = await findAccount();
  if (!account) return;
  try {
    const purchases = await callService(settings, 'store', async (signal) => {
      const allPurchases = await store.getPurchases(userId, signal);
      return allPurchases.filter((purchase) => PRODUCT_IDS.includes(purchase.productId));
    });
    await runTransaction(db, (tx) => replaceEntitlements(tx, userId, purchases, account.readAt));
  } finally {
    // Reading a customer creates it, even if the account was deleted in the meantime.
    if ((await findAccount()).length === 0) await repeatErasure(dependencies, userId);
  }
}
