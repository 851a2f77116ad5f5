import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { attemptCounters } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { getRateLimit } from '../http/rate-limits';
import type { RateLimits } from '../services';
import { hashWithSecret } from './keyed-hash';

type HourlyLimitName = Extract<keyof RateLimits, `${string}PerHour`>;

function describeWait(waitMs: number): string {
  const minutes = Math.ceil(waitMs / 60_000);
  return minutes > 1
    ? `Too many tries. Try again in ${minutes} minutes.`
    : 'Too many tries. Try again in a minute.';
}

/** Counts in PostgreSQL, so that the limit holds across processes. Keys are stored hashed. */
export function createAttemptLimiter(
  { db, settings }: Pick<Dependencies, 'db' | 'settings'>,
  name: HourlyLimitName,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(attemptCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: getRateLimit(settings, name),
    duration: 3600,
  });
  return {
    /** Throws `rate_limited` when `key` is over the limit. */
    async countAttempt(key: string): Promise<void> {
      try {
        await limiter.consume(hashWithSecret(settings.secret, key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError('rate_limited', describeWait(error.msBeforeNext));
      }
    },
    async clearAttempts(key: string): Promise<void> {
      await limiter.delete(hashWithSecret(settings.secret, key));
    },
  };
}
