import { errorResponseSchema } from '@fsf/contract/errors';
import { ofetch } from 'ofetch';
import type { ZodType } from 'zod';

import { ApiError, createTransportError } from './api-error';
import type { Session } from './session';
import { getLocalDate } from './local-date';
import { createTransport, type Transport } from './transport';

const DEFAULT_TIMEOUT_MS = 20_000;

interface RequestOptions<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  body?: object;
  /** Validates the response body. Without it the request resolves to undefined. */
  schema?: ZodType<Result>;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export type Api = ReturnType<typeof createApi>;

export function createApi(
  apiUrl: string,
  session: Pick<Session, 'account'>,
  onTokenRefused: (code: 'unauthenticated' | 'account_deleted') => Promise<void>,
) {
  /** For requests that are not JSON, such as an upload with progress. */
  async function requestWithTransport<Result = void>(
    path: string,
    transport: Transport,
    schema?: ZodType<Result>,
  ): Promise<Result> {
    const token = session.account?.token;
    const { status, body } = await transport(`${apiUrl}${path}`, {
      'Local-Date': getLocalDate(),
      ...(token && { Authorization: `Bearer ${token}` }),
    });
    // A late response must not be stored in the database of whoever signed in next.
    if (session.account?.token !== token) throw createTransportError('account_changed');

    if (status >= 400) {
      const { code, message } = parseBody(errorResponseSchema, body);
      if (token && (code === 'unauthenticated' || code === 'account_deleted')) {
        await onTokenRefused(code);
      }
      throw new ApiError(code, message);
    }
    return schema ? parseBody(schema, body) : (undefined as Result);
  }

  function request<Result = void>(path: string, options: RequestOptions<Result> = {}) {
    return requestWithTransport(path, createJsonTransport(options), options.schema);
  }

  return { request, requestWithTransport };
}

function createJsonTransport(options: RequestOptions<unknown>): Transport {
  const { method = 'GET', body, idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const isIdempotent = method === 'GET' || idempotencyKey !== undefined;
  // ofetch's own timeout stops at the response headers. One signal covers the body and the retry.
  return createTransport(timeoutMs, async (url, headers, signal) => {
    const response = await ofetch.raw<unknown>(url, {
      method,
      body,
      headers: { ...headers, ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) },
      signal,
      retry: isIdempotent ? 1 : 0,
      // With this option, ofetch retries only a request that got no response.
      ignoreResponseError: true,
    });
    return { status: response.status, body: response._data };
  });
}

function parseBody<Result>(schema: ZodType<Result>, body: unknown): Result {
  const result = schema.safeParse(body);
  if (!result.success) throw createTransportError('invalid_response');
  return result.data;
}
