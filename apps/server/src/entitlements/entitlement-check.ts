import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { entitlements } from '../db/schema';

export const isActive = sql<boolean>`(${entitlements.expiresAt} is null or ${entitlements.expiresAt} > now())`;

/** The subscription unlocks every product. */
export async function hasEntitlement(
  db: Queryable,
  userId: string,
  productId: string,
): Promise<boolean> {
  const activeCount = await db.$count(
    entitlements,
    and(
      eq(entitlements.userId, userId),
      inArray(entitlements.productId, [productId, SUBSCRIPTION_PRODUCT_ID]),
      isActive,
    ),
  );
  return activeCount > 0;
}
