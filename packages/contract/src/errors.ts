import * as z from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_local_date: 400,
  invalid_image: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_id_token: 401,
  purchase_required: 402,
  ai_consent_required: 403,
  palm_consent_required: 403,
  not_found: 404,
  profile_required: 409,
  idempotency_conflict: 409,
  request_pending: 409,
  nothing_to_summarize: 409,
  account_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  limit_reached: 429,
  internal_error: 500,
  generation_failed: 502,
  service_unavailable: 503,
  busy: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** Written for the seeker: the app may show it as it is. */
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
