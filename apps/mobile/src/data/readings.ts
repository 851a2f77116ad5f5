import { GENERATION_TIMEOUT_MS } from '@fsf/contract/limits';
import {
  readingResponseSchema,
  type ReadingRequest,
  type ReadingResponse,
} from '@fsf/contract/readings';
import type { ReadingBase } from '@fsf/contract/sections';
import { useEffect } from 'react';

import { useServices } from '../services';
import type { Api } from './api';
import { ApiError, createTransportError, hasErrorCode } from './api-error';
import { useClient } from './client-context';
import { refreshEntitlements } from './entitlements';
import {
  GENERATION_REQUEST_TIMEOUT_MS,
  MAX_POLL_COUNT,
  POLL_INTERVAL_MS,
  isGenerationFailure,
} from './generation';
import { createRecordQuery } from './record-queries';
import { useIsWithinTimeWindow } from './time-window';

/** No lease is this long, so a later end means that the device clock is behind. */
const MAX_LEASE_MS = 3 * GENERATION_TIMEOUT_MS;

type ReadingOutcome = Extract<ReadingResponse, { status: 'done' | 'no_subject' }>;

/** Repeats the request while an earlier one with the same key is still generating. */
async function fetchReading(
  api: Api,
  body: ReadingRequest,
  idempotencyKey: string | undefined,
): Promise<ReadingOutcome> {
  for (let pollCount = 0; pollCount <= MAX_POLL_COUNT; pollCount += 1) {
    const response = await api.request('/reading', {
      method: 'POST',
      body,
      idempotencyKey,
      schema: readingResponseSchema,
      timeoutMs: GENERATION_REQUEST_TIMEOUT_MS,
    });
    if (response.status === 'failed') {
      throw new ApiError(
        'generation_failed',
        'The reading couldn’t be written, and it has cost you nothing.',
      );
    }
    if (response.status !== 'pending') return response;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw createTransportError('timeout');
}

/**
 * Returns a function that requests a reading of any kind and stores its record. It rejects with
 * an `ApiError`. `readingId` is the idempotency key: a retry with the same one is charged once.
 */
export function useRequestReading() {
  const client = useClient();
  const { monitoring } = useServices();
  const { api, queryClient, records, sync } = client;

  return async (request: ReadingRequest, readingId?: string): Promise<ReadingOutcome> => {
    try {
      await sync.pushEdits();
      const outcome = await fetchReading(api, request, readingId);
      if (outcome.status === 'done') await sync.storeServerRows([outcome.record]);
      // The reading's screen opens next, and would suspend without this.
      if (readingId) {
        await queryClient.prefetchQuery(createRecordQuery(records, 'reading', readingId));
      }
      return outcome;
    } catch (error) {
      if (isGenerationFailure(error)) {
        monitoring.captureError(error, { task: 'reading', kind: request.kind });
        // The server may hold a failed or pending record, which History offers to retry.
        sync.requestSync();
      }
      // The Paywall opens next, and must not find the product unlocked in an outdated cache.
      if (hasErrorCode(error, 'purchase_required')) await refreshEntitlements(client);
      throw error;
    } finally {
      if (request.kind !== 'daily') void refreshEntitlements(client);
    }
  };
}

/** Reports a pending reading past its lease as failed. Until then, it polls for the result. */
export function useReadingStatus({ status, pendingUntil }: ReadingBase): ReadingBase['status'] {
  const { sync } = useClient();
  const leaseEndMs = status === 'pending' && pendingUntil ? Date.parse(pendingUntil) : 0;
  const isLeased = useIsWithinTimeWindow(leaseEndMs - MAX_LEASE_MS, leaseEndMs);

  useEffect(() => {
    if (!isLeased) return;
    const timer = setInterval(sync.requestSync, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLeased, sync]);

  return status === 'pending' && !isLeased ? 'failed' : status;
}
