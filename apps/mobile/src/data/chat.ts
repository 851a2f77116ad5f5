import { chatResponseSchema } from '@fsf/contract/chat';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services';
import { hasErrorCode } from './api-error';
import { useClient } from './client-context';
import { useEnsureConsent } from './consents';
import { refreshEntitlements } from './entitlements';
import {
  GENERATION_REQUEST_TIMEOUT_MS,
  MAX_POLL_COUNT,
  POLL_INTERVAL_MS,
  isGenerationFailure,
} from './generation';

/** `id` is the idempotency key, so sending the same message again is charged once. */
export type OutgoingMessage = { id: string; text: string };

/** Sends a message, and stores it together with its reply. */
export function useSendChatMessage() {
  const client = useClient();
  const { monitoring } = useServices();
  const ensureConsent = useEnsureConsent();
  const { api, sync } = client;

  function postMessage({ id, text }: OutgoingMessage) {
    return api.request('/chat', {
      method: 'POST',
      body: { text },
      idempotencyKey: id,
      schema: chatResponseSchema,
      timeoutMs: GENERATION_REQUEST_TIMEOUT_MS,
    });
  }

  return useMutation({
    mutationFn: async (message: OutgoingMessage) => {
      await sync.pushEdits();
      // Consent is asked only when the server wants it, so a message about self-harm never waits.
      const response = await postMessage(message).catch(async (error: unknown) => {
        if (hasErrorCode(error, 'ai_consent_required') && (await ensureConsent('ai'))) {
          return postMessage(message);
        }
        throw error;
      });
      await sync.storeServerRows(
        response.records.map((record) => ({ kind: 'chatMessage', ...record })),
      );
      return response;
    },
    retry: (pollCount, error) =>
      hasErrorCode(error, 'request_pending') && pollCount < MAX_POLL_COUNT,
    retryDelay: POLL_INTERVAL_MS,
    onError: (error) => {
      if (isGenerationFailure(error)) {
        monitoring.captureError(error, { task: 'reading', kind: 'chat' });
      }
    },
    onSettled: () => void refreshEntitlements(client),
  });
}
