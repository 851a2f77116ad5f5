import {
  SUBSCRIPTION_PRODUCT_ID,
  type Entitlement,
  type EntitlementsResponse,
} from '@fsf/contract/entitlements';
import { FREE_ALLOWANCES } from '@fsf/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { getFreeBucket, isCounted } from '../allowances/allowance-rules';
import { accounts, allowanceUses, entitlements } from '../db/schema';
import { ApiError } from '../http/api-error';
import { findLocalDate, getUtcDate } from '../http/request-headers';
import type { ErasureDependencies } from '../privacy/erasures';
import { isActive } from './entitlement-check';
import { refreshEntitlements } from './refresh-entitlements';

const FREE_KINDS = ['chat', 'palm', 'room'] as const;

export function prepareEntitlementStatus(dependencies: ErasureDependencies) {
  const { db, monitoring } = dependencies;
  const usedBuckets = db
    .select({ bucket: allowanceUses.bucket })
    .from(allowanceUses)
    .where(
      and(
        eq(allowanceUses.userId, sql.placeholder('userId')),
        sql`${allowanceUses.bucket} = any(${sql.placeholder('buckets')})`,
        isCounted,
      ),
    );
  const statusQuery = db
    .select({
      productId: entitlements.productId,
      expiresAt: entitlements.expiresAt,
      active: isActive,
      hasExpiredSinceStoreRead: sql<
        boolean | null
      >`${entitlements.expiresAt} between ${accounts.storeReadAt} and now()`,
      usedBuckets: sql<string[]>`array${usedBuckets}`,
    })
    .from(accounts)
    .leftJoin(entitlements, eq(entitlements.userId, accounts.id))
    .where(eq(accounts.id, sql.placeholder('userId')))
    .prepare('find_entitlement_status');

  return async function getEntitlementStatus({
    userId,
    headers,
  }: Pick<FastifyRequest, 'userId' | 'headers'>): Promise<EntitlementsResponse> {
    // A wrong device clock must not hide purchases, so an impossible date falls back to UTC's.
    const date = findLocalDate({ headers }) ?? getUtcDate();
    const parameters = { userId, buckets: FREE_KINDS.map((kind) => getFreeBucket(kind, date)) };
    let rows = await statusQuery.execute(parameters);
    // The webhook of a renewal can be late or lost, which must not lock a paying seeker out.
    if (rows.some((row) => row.hasExpiredSinceStoreRead)) {
      await refreshEntitlements(dependencies, userId).catch((error: unknown) =>
        monitoring.captureError(error, { task: 'check_renewal' }),
      );
      rows = await statusQuery.execute(parameters);
    }
    const [firstRow] = rows;
    if (!firstRow) throw new ApiError('account_deleted');

    const countRemaining = (kind: (typeof FREE_KINDS)[number]) =>
      FREE_ALLOWANCES[kind] -
      firstRow.usedBuckets.filter((bucket) => bucket === getFreeBucket(kind, date)).length;
    return {
      entitlements: rows.flatMap(({ productId, active, expiresAt }): Entitlement[] => {
        if (productId === null) return [];
        const kind = productId === SUBSCRIPTION_PRODUCT_ID ? 'subscription' : 'spread';
        return [{ productId, kind, active, expiresAt: expiresAt?.toISOString() ?? null }];
      }),
      freeRemaining: {
        chat: countRemaining('chat'),
        palm: countRemaining('palm'),
        room: countRemaining('room'),
      },
      date,
    };
  };
}
