import { configResponseSchema } from '@fsf/contract/config';
import { consentsResponseSchema, type ConsentKind } from '@fsf/contract/consents';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Api } from './api';
import { useClient } from './client-context';

function createConsentsQuery(api: Api) {
  return queryOptions({
    queryKey: ['consents'],
    queryFn: async () => {
      const [{ aiProviderName }, statuses] = await Promise.all([
        api.request('/config', { schema: configResponseSchema }),
        api.request('/consents', { schema: consentsResponseSchema }),
      ]);
      return { aiProviderName, ...statuses };
    },
    staleTime: 60_000,
  });
}

/** Each consent's status, and the outside AI provider. Without a provider, `ai` is not needed. */
export function useConsents() {
  return useQuery(createConsentsQuery(useClient().api));
}

export function useSetConsent() {
  const { api, queryClient, sync } = useClient();
  return useMutation({
    mutationFn: async ({ kind, granted }: { kind: ConsentKind; granted: boolean }) => {
      await api.request(`/consents/${kind}`, { method: 'PUT', body: { granted } });
      await queryClient.invalidateQueries(createConsentsQuery(api));
      // Withdrawing a consent can delete the readings that depended on it.
      sync.requestSync();
    },
  });
}

/** Shows the consent sheet and resolves to whether consent was granted. */
export const ConsentPromptContext = createContext<((kind: ConsentKind) => Promise<boolean>) | null>(
  null,
);

/**
 * Returns a function that resolves to whether the feature may proceed, asking the seeker first if
 * needed. It rejects with an `ApiError` when the server is unreachable.
 */
export function useEnsureConsent(): (kind: ConsentKind) => Promise<boolean> {
  const { api, queryClient } = useClient();
  const promptForConsent = use(ConsentPromptContext);
  if (!promptForConsent)
    throw new Error('useEnsureConsent requires a ConsentPromptContext provider');

  return async (kind) => {
    const consents = await queryClient.fetchQuery(createConsentsQuery(api));
    const isNeeded = kind !== 'ai' || consents.aiProviderName !== null;
    return !isNeeded || consents[kind] === 'granted' || promptForConsent(kind);
  };
}
