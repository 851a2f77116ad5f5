import { createTransportError } from './api-error';

type RequestHeaders = Record<string, string>;
type TransportResponse = { status: number; body: unknown };

/** Sends one request. It resolves for every HTTP status and rejects with an `ApiError` otherwise. */
export type Transport = (url: string, headers: RequestHeaders) => Promise<TransportResponse>;

export function createTransport(
  timeoutMs: number,
  sendRequest: (
    url: string,
    headers: RequestHeaders,
    signal: AbortSignal,
  ) => Promise<TransportResponse>,
): Transport {
  return async (url, headers) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await sendRequest(url, headers, controller.signal);
    } catch {
      throw createTransportError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  };
}

/** For a GET whose successful body goes to `readBody` instead of being parsed as JSON. */
export function createDownloadTransport(
  timeoutMs: number,
  readBody: (response: Response) => Promise<unknown>,
): Transport {
  return createTransport(timeoutMs, async (url, headers, signal) => {
    const response = await fetch(url, { headers, signal });
    const body: unknown = await (response.ok ? readBody(response) : response.json());
    return { status: response.status, body };
  });
}
