import { isProductUnlocked } from '@fsf/contract/entitlements';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices, type PurchaseOutcome } from '../services';
import { useClient } from './client-context';
import { useEnsureConsent } from './consents';
import { getCachedEntitlements, refreshEntitlements, useEntitlements } from './entitlements';
import { deletePurchaseAttempts, savePurchaseAttempt } from './purchase-attempts';
import { useSeeker } from './seeker';

/** `purchased` means paid but not yet confirmed by the server; `unlocked` means confirmed. */
export type PurchaseResult = PurchaseOutcome | 'unlocked' | 'consentDeclined';

export function usePurchase() {
  const client = useClient();
  const { billing } = useServices();
  const { account } = useSeeker();
  const ensureConsent = useEnsureConsent();
  const { cache } = client;

  return useMutation({
    mutationFn: async (productId: string): Promise<PurchaseResult> => {
      // Every product unlocks readings written by AI, and is useless without that consent.
      if (!(await ensureConsent('ai'))) return 'consentDeclined';

      await savePurchaseAttempt(cache, productId, 'started');
      const outcome = await billing.purchase(account, productId);
      if (outcome === 'cancelled') {
        await deletePurchaseAttempts(cache, [productId]);
        return outcome;
      }
      // A `failed` attempt stays `started`: the store may have charged before its response was lost.
      if (outcome !== 'failed') await savePurchaseAttempt(cache, productId, outcome);
      await refreshEntitlements(client);
      return isProductUnlocked(getCachedEntitlements(client), productId) ? 'unlocked' : outcome;
    },
  });
}

/** Resolves to the entitlements that are active afterwards. */
export function useRestorePurchases() {
  const client = useClient();
  const { billing } = useServices();
  const { account } = useSeeker();

  return useMutation({
    mutationFn: async () => {
      await billing.restore(account);
      await billing.checkEntitlements(account);
      await refreshEntitlements(client);
      return getCachedEntitlements(client).filter(({ active }) => active);
    },
  });
}

/** The store's page for the seeker's subscription. Only a subscriber has one. */
export function useManagementUrl() {
  const { isSubscribed } = useEntitlements();
  const { billing } = useServices();
  const { account } = useSeeker();
  return useQuery({
    queryKey: ['managementUrl'],
    queryFn: () => billing.getManagementUrl(account),
    // In the browser, this call downloads the store's SDK.
    enabled: isSubscribed,
  }).data;
}
