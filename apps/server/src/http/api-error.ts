import { ERROR_STATUSES, type ErrorCode } from '@fsf/contract/errors';

const DEFAULT_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'That request couldn’t be understood.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_local_date: 'Your device’s date looks wrong. Correct it, then try again.',
  invalid_image: 'That photo couldn’t be read. Try another one.',
  unauthenticated: 'Please sign in again.',
  invalid_credentials: 'That e-mail address and password don’t match.',
  invalid_id_token: 'That sign-in couldn’t be confirmed. Please try again.',
  purchase_required: 'Unlock this reading to continue.',
  ai_consent_required: 'This needs your permission to use an outside AI service.',
  palm_consent_required: 'This needs your permission to measure your hand.',
  not_found: 'That couldn’t be found. It may have been deleted.',
  profile_required: 'Add your birth details first.',
  idempotency_conflict: 'That request was already sent with different details. Start a new one.',
  request_pending: 'That’s still being written. Try again in a moment.',
  nothing_to_summarize: 'Ask the master something new before saving a summary.',
  account_deleted: 'This account has been deleted.',
  payload_too_large: 'That’s too large to send.',
  unsupported_media_type: 'That kind of content can’t be sent here.',
  rate_limited: 'Too many tries. Please wait a little, then try again.',
  limit_reached: 'You’ve reached today’s limit. It starts again tomorrow.',
  internal_error: 'Something went wrong on our side. Please try again.',
  generation_failed: 'That couldn’t be written just now. Nothing was used up, so please try again.',
  service_unavailable: 'The service isn’t available just now. Please try again shortly.',
  busy: 'We’re busy just now. Please try again in a moment.',
};

/** An error that the client receives as `{ code, message }`. `message` is shown to the seeker. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message = DEFAULT_MESSAGES[code], options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
  }
}
