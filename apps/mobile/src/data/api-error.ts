import type { ErrorCode } from '@fsf/contract/errors';

const TRANSPORT_MESSAGES = {
  unreachable: 'We can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  invalid_response: 'The server isn’t answering properly. Try again in a moment.',
  account_changed: 'You were signed out before this finished.',
};

type TransportErrorCode = keyof typeof TRANSPORT_MESSAGES;

/** A failed request. `message` is written for the seeker. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | TransportErrorCode;

  constructor(code: ErrorCode | TransportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function createTransportError(code: TransportErrorCode): ApiError {
  return new ApiError(code, TRANSPORT_MESSAGES[code]);
}

export function hasErrorCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A sentence to show for any caught error. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
