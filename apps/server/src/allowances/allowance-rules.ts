import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import type { ErrorCode } from '@fsf/contract/errors';
import { MAX_CORRECTIONS } from '@fsf/contract/images';
import { DAILY_CEILINGS, FREE_ALLOWANCES, MAX_UNCHARGED_ATTEMPTS } from '@fsf/contract/limits';
import { and, desc, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../db/database';
import { allowanceUses } from '../db/schema';
import { hasEntitlement } from '../entitlements/entitlement-check';
import { ApiError } from '../http/api-error';

type FreeKind = keyof typeof FREE_ALLOWANCES;

/** What a request asks to use. */
export type AllowanceClaim =
  | { kind: FreeKind | 'daily' | 'chat_summary' }
  | { kind: 'spread'; productId: string }
  | { kind: 'correction'; imageId: string };

interface Allowance {
  /** Uses with the same bucket count against one `limit`. */
  bucket: string;
  limit: number;
  refusal: { code: ErrorCode; message?: string };
}

const FREE_ALLOWANCE_MESSAGES: Record<FreeKind, string> = {
  chat: `You’ve used today’s ${FREE_ALLOWANCES.chat} free messages.`,
  palm: 'You’ve used your free palm reading.',
  room: 'You’ve used your free room reading.',
};

export const isLeased = sql<boolean>`(${allowanceUses.status} = 'pending' and ${allowanceUses.leaseExpiresAt} > clock_timestamp())`;

/** An expired lease stops counting by itself, so a crash needs no refund. */
export const isCounted = sql<boolean>`(${allowanceUses.status} = 'done' or ${isLeased})`;

export function getFreeBucket(kind: FreeKind, date: string): string {
  return kind === 'chat' ? `free:chat:${date}` : `free:${kind}`;
}

function getFreeAllowance(kind: FreeKind, date: string): Allowance {
  return {
    bucket: getFreeBucket(kind, date),
    limit: FREE_ALLOWANCES[kind],
    refusal: { code: 'purchase_required', message: FREE_ALLOWANCE_MESSAGES[kind] },
  };
}

function getDailyCeiling(kind: keyof typeof DAILY_CEILINGS, date: string): Allowance {
  return {
    bucket: `${kind}:${date}`,
    limit: DAILY_CEILINGS[kind],
    refusal: { code: 'limit_reached' },
  };
}

/** The latest counted chat message allows one summary. */
async function getSummaryAllowance(tx: Transaction, userId: string): Promise<Allowance> {
  const [latestMessage] = await tx
    .select({ key: allowanceUses.key })
    .from(allowanceUses)
    .where(
      and(
        eq(allowanceUses.userId, userId),
        eq(allowanceUses.kind, 'chat'),
        eq(allowanceUses.status, 'done'),
      ),
    )
    .orderBy(desc(allowanceUses.leaseExpiresAt))
    .limit(1);
  if (!latestMessage) throw new ApiError('nothing_to_summarize');
  return {
    bucket: `chat_summary:${latestMessage.key}`,
    limit: 1,
    refusal: { code: 'nothing_to_summarize' },
  };
}

async function getAllowance(
  tx: Transaction,
  userId: string,
  date: string,
  claim: AllowanceClaim,
): Promise<Allowance> {
  switch (claim.kind) {
    case 'daily':
      return getDailyCeiling(claim.kind, date);
    case 'spread':
      if (!(await hasEntitlement(tx, userId, claim.productId)))
        throw new ApiError('purchase_required');
      return getDailyCeiling(claim.kind, date);
    case 'chat':
    case 'palm':
    case 'room':
      return (await hasEntitlement(tx, userId, SUBSCRIPTION_PRODUCT_ID))
        ? getDailyCeiling(claim.kind, date)
        : getFreeAllowance(claim.kind, date);
    case 'chat_summary':
      return getSummaryAllowance(tx, userId);
    case 'correction':
      return {
        bucket: `correction:${claim.imageId}`,
        limit: MAX_CORRECTIONS,
        refusal: {
          code: 'limit_reached',
          message: `A photo’s reading can be corrected ${MAX_CORRECTIONS} times.`,
        },
      };
  }
}

/** Returns the bucket that `claim` counts against, or throws if it is spent. Needs the account lock. */
export async function getAvailableBucket(
  tx: Transaction,
  userId: string,
  date: string,
  claim: AllowanceClaim,
): Promise<string> {
  const { bucket, limit, refusal } = await getAllowance(tx, userId, date, claim);
  const isRecentFailure = sql`not ${isCounted} and ${allowanceUses.leaseExpiresAt} > now() - interval '1 day'`;
  const { useCount, failureCount } = await tx
    .select({
      useCount: sql`count(*) filter (where ${isCounted})`.mapWith(Number),
      failureCount:
        sql`coalesce(sum(${allowanceUses.attempt}) filter (where ${isRecentFailure}), 0)`.mapWith(
          Number,
        ),
    })
    .from(allowanceUses)
    .where(and(eq(allowanceUses.userId, userId), eq(allowanceUses.bucket, bucket)))
    .then(getOnlyRow);
  if (useCount >= limit) throw new ApiError(refusal.code, refusal.message);
  if (failureCount >= MAX_UNCHARGED_ATTEMPTS) {
    throw new ApiError('limit_reached', 'Too many tries have failed. Try again tomorrow.');
  }
  return bucket;
}
