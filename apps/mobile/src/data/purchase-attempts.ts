import * as z from 'zod';

import type { CacheStore } from './cache-store';
import { useCachedValue } from './cached-value';
import { useIsWithinTimeWindow } from './time-window';

const CACHE_KEY = 'purchaseAttempts';
/** How long the app keeps asking the store about a purchase whose result it has not seen. */
const ATTEMPT_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

const attemptsSchema = z.array(
  z.object({
    productId: z.string(),
    status: z.enum(['started', 'pending', 'purchased']),
    expiresAtMs: z.number(),
  }),
);
type PurchaseAttempt = z.infer<typeof attemptsSchema>[number];

/** Purchases that the store may have charged for, and that the server has not confirmed yet. */
export function listPurchaseAttempts(cache: CacheStore): PurchaseAttempt[] {
  const attempts = cache.getValue(CACHE_KEY, attemptsSchema) ?? [];
  return attempts.filter(({ expiresAtMs }) => Date.now() < expiresAtMs);
}

export function savePurchaseAttempt(
  cache: CacheStore,
  productId: string,
  status: PurchaseAttempt['status'],
): Promise<void> {
  return cache.setValue(CACHE_KEY, [
    ...listPurchaseAttempts(cache).filter((attempt) => attempt.productId !== productId),
    { productId, status, expiresAtMs: Date.now() + ATTEMPT_LIFETIME_MS },
  ]);
}

export function deletePurchaseAttempts(cache: CacheStore, productIds: string[]): Promise<void> {
  return cache.setValue(
    CACHE_KEY,
    listPurchaseAttempts(cache).filter(({ productId }) => !productIds.includes(productId)),
  );
}

export function usePurchaseAttemptStatus(productId: string): PurchaseAttempt['status'] | undefined {
  const attempt = useCachedValue(CACHE_KEY, attemptsSchema)?.find(
    (candidate) => candidate.productId === productId,
  );
  return useIsWithinTimeWindow(0, attempt?.expiresAtMs ?? 0) ? attempt?.status : undefined;
}
