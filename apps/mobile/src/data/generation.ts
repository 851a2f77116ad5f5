import { GENERATION_TIMEOUT_MS } from '@fsf/contract/limits';

import { hasErrorCode } from './api-error';

/** Longer than the server's deadline, so that its failure response can still arrive. */
export const GENERATION_REQUEST_TIMEOUT_MS = GENERATION_TIMEOUT_MS + 5000;

// A request is repeated while an earlier one with the same idempotency key is still running.
export const POLL_INTERVAL_MS = 2000;
export const MAX_POLL_COUNT = 25;

/** False for a refusal, such as a spent allowance, and for a missing connection. */
export function isGenerationFailure(error: unknown): boolean {
  return hasErrorCode(error, 'generation_failed', 'timeout', 'invalid_response');
}
