import { createHash } from 'node:crypto';
import type { RetakeReason } from '@fsf/contract/images';
import { GENERATION_TIMEOUT_MS } from '@fsf/contract/limits';
import type { RecordKind } from '@fsf/contract/records';
import { and, eq, sql } from 'drizzle-orm';
import { runAccountTransaction } from '../db/account-transaction';
import type { Database, Transaction } from '../db/database';
import { allowanceUses } from '../db/schema';
import { ApiError } from '../http/api-error';
import { isRecordDeleted } from '../records/record-store';
import { getAvailableBucket, isLeased, type AllowanceClaim } from './allowance-rules';

/** Outlasts the engine's deadline by enough to analyze a photo first and to save afterwards. */
const LEASE_MS = GENERATION_TIMEOUT_MS + 15_000;

type TransactionStep = (tx: Transaction) => Promise<void>;

/** Only `done` is charged. `save` commits together with the status, or not at all. */
interface Settlement {
  status: 'done' | 'no_subject' | 'failed';
  reason?: RetakeReason;
  save?: TransactionStep;
}

interface LeasedJob {
  userId: string;
  date: string;
  claim: AllowanceClaim;
  /** The idempotency key. Reusing it with another `request` is refused. */
  key: string;
  request: unknown;
  /** The kind of the record that is stored under the id `key`, if there is one. */
  recordKind?: RecordKind;
  /** Runs in the reserving transaction, before the allowance is checked. It may throw to refuse. */
  onReserve?: (tx: Transaction, leaseExpiresAt: Date) => Promise<void>;
  /** Runs while no database connection is held. */
  generate: () => Promise<Settlement>;
  /** Runs in the transaction that releases the lease after `generate` has thrown. */
  onFailure?: TransactionStep;
}

type JobOutcome =
  | { status: 'done' }
  | { status: 'pending' }
  | { status: 'failed' }
  | { status: 'no_subject'; reason?: RetakeReason };

function matchUse({ userId, key }: LeasedJob) {
  return and(eq(allowanceUses.userId, userId), eq(allowanceUses.key, key));
}

/** A deleted UUID cannot be written again, so its result would be charged and never stored. */
async function assertRecordNotDeleted(tx: Transaction, { userId, recordKind, key }: LeasedJob) {
  if (recordKind && (await isRecordDeleted(tx, userId, recordKind, key))) {
    throw new ApiError('not_found', 'This has been deleted, and it has cost you nothing.');
  }
}

async function reserveUse(
  tx: Transaction,
  job: LeasedJob,
): Promise<JobOutcome | { status: 'reserved'; attempt: number }> {
  const { userId, key, claim, date } = job;
  const requestHash = createHash('sha256')
    .update(JSON.stringify([key, claim.kind, job.request]))
    .digest('base64url');
  const [previous] = await tx
    .select({ use: allowanceUses, isLeased })
    .from(allowanceUses)
    .where(matchUse(job));
  if (previous) {
    const { status, retakeReason } = previous.use;
    if (previous.use.requestHash !== requestHash) throw new ApiError('idempotency_conflict');
    if (previous.isLeased) return { status: 'pending' };
    if (status === 'done') return { status };
    if (status === 'no_subject') return { status, reason: retakeReason ?? undefined };
  }

  await assertRecordNotDeleted(tx, job);
  await job.onReserve?.(tx, new Date(Date.now() + LEASE_MS));
  const lease = {
    bucket: await getAvailableBucket(tx, userId, date, claim),
    status: 'pending' as const,
    attempt: (previous?.use.attempt ?? 0) + 1,
    leaseExpiresAt: sql`clock_timestamp() + ${LEASE_MS} * interval '1 millisecond'`,
  };
  await tx
    .insert(allowanceUses)
    .values({ userId, key, requestHash, kind: claim.kind, ...lease })
    .onConflictDoUpdate({ target: [allowanceUses.userId, allowanceUses.key], set: lease });
  return { status: 'reserved', attempt: lease.attempt };
}

function settleUse(
  db: Database,
  job: LeasedJob,
  attempt: number,
  { status, reason, save }: Settlement,
): Promise<JobOutcome> {
  return runAccountTransaction(db, job.userId, async (tx) => {
    const { rowCount } = await tx
      .update(allowanceUses)
      .set({ status, retakeReason: reason })
      .where(and(matchUse(job), eq(allowanceUses.attempt, attempt), isLeased));
    // After the lease, the allowance may have gone to another request, so the result is dropped.
    if (rowCount === 0) return { status: 'failed' };
    if (status === 'done') await assertRecordNotDeleted(tx, job);
    await save?.(tx);
    return status === 'no_subject' ? { status, reason } : { status };
  });
}

/**
 * Reserves one use of an allowance, generates, and charges only if the result is saved.
 * A repeated key returns the earlier outcome without generating, unless that attempt failed.
 * `generation_failed` becomes the outcome `failed`; any other error is rethrown, also uncharged.
 */
export async function runLeasedJob(db: Database, job: LeasedJob): Promise<JobOutcome> {
  const reservation = await runAccountTransaction(db, job.userId, (tx) => reserveUse(tx, job));
  if (reservation.status !== 'reserved') return reservation;
  try {
    return await settleUse(db, job, reservation.attempt, await job.generate());
  } catch (error) {
    const outcome = await settleUse(db, job, reservation.attempt, {
      status: 'failed',
      save: job.onFailure,
    });
    if (error instanceof ApiError && error.code === 'generation_failed') return outcome;
    throw error;
  }
}
