import { ApiError } from './http/api-error';
import type { ServerSettings } from './services';
import { runWithTimeout } from './timeout';

const DEFAULT_SERVICE_TIMEOUT_MS = 10_000;

const OUTAGE_MESSAGES = {
  mail: 'We couldn’t send the e-mail just now. Check the address, or try again shortly.',
  store: 'We couldn’t reach the store just now. Your purchases are safe. Try again shortly.',
  images: 'Photos can’t be stored or opened just now. Please try again shortly.',
  identity: 'That sign-in service can’t be reached just now. Please try again shortly.',
};

/** Calls an outside service with a timeout, and turns any failure into `service_unavailable`. */
export async function callService<Result>(
  { serviceTimeoutMs = DEFAULT_SERVICE_TIMEOUT_MS }: ServerSettings,
  service: keyof typeof OUTAGE_MESSAGES,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithTimeout(serviceTimeoutMs, operation);
  } catch (error) {
    throw new ApiError('service_unavailable', OUTAGE_MESSAGES[service], { cause: error });
  }
}
