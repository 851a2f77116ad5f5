import {
  entitlementsResponseSchema,
  isProductUnlocked,
  SUBSCRIPTION_PRODUCT_ID,
} from '@fsf/contract/entitlements';
import { FREE_ALLOWANCES } from '@fsf/contract/limits';
import { queryOptions, useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useCachedValue } from './cached-value';
import { useClient, type Client } from './client-context';
import { deletePurchaseAttempts, listPurchaseAttempts } from './purchase-attempts';
import { useIsWithinTimeWindow } from './time-window';
import { useToday } from './today';

const CACHE_KEY = 'entitlements';
const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const REFETCH_INTERVAL_MS = 60 * 60 * 1000;

const cachedEntitlementsSchema = entitlementsResponseSchema.extend({
  fetchedAtMs: z.number(),
  /** The latest time of any fetch, failed ones included. An earlier clock has been set back. */
  lastAttemptAtMs: z.number(),
});
type CachedEntitlements = z.infer<typeof cachedEntitlementsSchema>;

/** `unconfirmed`: the server has never answered, or its last "unlocked" is too old to trust. */
export type Access = 'unlocked' | 'locked' | 'unconfirmed';

async function fetchEntitlements({ api, cache }: Client): Promise<CachedEntitlements> {
  const previous = cache.getValue(CACHE_KEY, cachedEntitlementsSchema);
  if (previous && previous.lastAttemptAtMs < Date.now()) {
    await cache.setValue(CACHE_KEY, { ...previous, lastAttemptAtMs: Date.now() });
  }
  if (listPurchaseAttempts(cache).length > 0) {
    // If the store is down, the server's own table below is still the best answer.
    await Promise.allSettled([api.request('/entitlements/refresh', { method: 'POST' })]);
  }
  const response = await api.request('/entitlements', { schema: entitlementsResponseSchema });
  const entitlements = { ...response, fetchedAtMs: Date.now(), lastAttemptAtMs: Date.now() };
  const activeProductIds = response.entitlements
    .filter(({ active }) => active)
    .map(({ productId }) => productId);
  await Promise.all([
    cache.setValue(CACHE_KEY, entitlements),
    deletePurchaseAttempts(cache, activeProductIds),
  ]);
  return entitlements;
}

function createEntitlementsQuery(client: Client) {
  return queryOptions({ queryKey: ['entitlements'], queryFn: () => fetchEntitlements(client) });
}

/** Call after anything that uses an allowance or changes a purchase. It never rejects. */
export async function refreshEntitlements(client: Client): Promise<void> {
  const query = createEntitlementsQuery(client);
  // A fetch in progress may have been answered before the change, so it is followed by another.
  if (client.queryClient.isFetching(query) > 0) await client.queryClient.prefetchQuery(query);
  await client.queryClient.invalidateQueries({ queryKey: query.queryKey, refetchType: 'none' });
  await client.queryClient.prefetchQuery(query);
}

/** The server's last answer, however old it is. */
export function getCachedEntitlements({ cache }: Client) {
  return cache.getValue(CACHE_KEY, cachedEntitlementsSchema)?.entitlements ?? [];
}

function getSubscriptionEndMs(cached: CachedEntitlements | undefined): number {
  const expiresAt = cached?.entitlements.find(({ kind }) => kind === 'subscription')?.expiresAt;
  if (!cached || !expiresAt) return Infinity;
  // An end before the fetch means that the device clock is ahead. The server's `active` decides.
  return Date.parse(expiresAt) > cached.fetchedAtMs ? Date.parse(expiresAt) : Infinity;
}

/** Purchases and free allowances, from a cache that is trusted for 24 hours without the server. */
export function useEntitlements() {
  const client = useClient();
  const today = useToday();
  const cached = useCachedValue(CACHE_KEY, cachedEntitlementsSchema);
  const isCacheTrusted = useIsWithinTimeWindow(
    cached?.lastAttemptAtMs ?? 0,
    cached ? cached.fetchedAtMs + CACHE_LIFETIME_MS : 0,
  );
  const isSubscriptionCurrent = useIsWithinTimeWindow(0, getSubscriptionEndMs(cached));
  const { isFetching } = useQuery({
    ...createEntitlementsQuery(client),
    staleTime: isCacheTrusted ? STALE_TIME_MS : 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });

  const entitlements = cached?.entitlements ?? [];
  const trustedEntitlements = entitlements.filter(
    ({ kind }) => isCacheTrusted && (kind === 'spread' || isSubscriptionCurrent),
  );

  function getAccess(productId: string): Access {
    if (isProductUnlocked(trustedEntitlements, productId)) return 'unlocked';
    return !cached || isProductUnlocked(entitlements, productId) ? 'unconfirmed' : 'locked';
  }

  return {
    getAccess,
    isSubscribed: getAccess(SUBSCRIPTION_PRODUCT_ID) === 'unlocked',
    /** False until the server has answered once, so that a buyer never sees an ad. */
    isFreeTier: cached !== undefined && !entitlements.some(({ active }) => active),
    /** Undefined until the server has answered once. */
    freeRemaining: cached && {
      ...cached.freeRemaining,
      chat: cached.date === today ? cached.freeRemaining.chat : FREE_ALLOWANCES.chat,
    },
    isRefreshing: isFetching,
    refresh: () => void refreshEntitlements(client),
  };
}
