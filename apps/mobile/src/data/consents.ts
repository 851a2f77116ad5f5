import { configResponseSchema } from '@fsf/contract/config';
import { consentsResponseSchema, type ConsentKind } from '@fsf/contract/consents';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Api } from './api';
import { ApiError } from './api-error';
import { useClient } from './client-context';
import { DAILY_REQUEST_QUERY_KEY } from './daily-reading';

const REFUSAL_MESSAGES: Record<ConsentKind, string> = {
  ai: 'This reading is written by AI, which needs your permission.',
  palm: 'A palm reading needs your permission to measure the hand.',
};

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
      if (kind === 'ai' && granted) {
        void queryClient.resetQueries({ queryKey: DAILY_REQUEST_QUERY_KEY });
      }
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

/** Like `useEnsureConsent`, but the function rejects as the server would if consent is declined. */
export function useRequireConsent(): (kind: ConsentKind) => Promise<void> {
  const ensureConsent = useEnsureConsent();
  return async (kind) => {
    if (await ensureConsent(kind)) return;
    throw new ApiError(`${kind}_consent_required`, REFUSAL_MESSAGES[kind]);
  };
}
