import { randomUUID } from 'node:crypto';
import type { EntitlementsResponse } from '@fsf/contract/entitlements';
import type { ErrorResponse } from '@fsf/contract/errors';
import type { ReadingResponse } from '@fsf/contract/readings';
import type { SyncResponse, SyncRow } from '@fsf/contract/sync';

type RequestHeaders = Record<string, string>;

export interface ApiResponse<Body = ErrorResponse> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content. */
  body: Body;
}

/** A client over real HTTP that never throws on a status. */
export function createApiClient(baseUrl: string, token?: string, signal?: AbortSignal) {
  async function request<Body = ErrorResponse>(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ): Promise<ApiResponse<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      signal,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (hasJson ? JSON.parse(bytes.toString()) : bytes) as Body,
    };
  }

  const get = <Body = ErrorResponse>(path: string, headers?: RequestHeaders) =>
    request<Body>('GET', path, undefined, headers);
  const post = <Body = ErrorResponse>(path: string, body?: unknown, headers?: RequestHeaders) =>
    request<Body>('POST', path, body, headers);

  return {
    request,
    get,
    post,
    requestReading: (body: object, headers?: RequestHeaders) =>
      post<ReadingResponse>('/reading', body, headers),

    async getEntitlements(headers?: RequestHeaders): Promise<EntitlementsResponse> {
      return (await get<EntitlementsResponse>('/entitlements', headers)).body;
    },

    uploadImage(bytes: Uint8Array) {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
      return post<{ id: string }>('/images', form);
    },

    /** Pushes `rows` as a new device. */
    async pushRows(rows: SyncRow[]): Promise<SyncResponse> {
      const changes = rows.map((row, index) => ({ ...row, edit: index + 1 }));
      return (await post<SyncResponse>('/sync', { deviceId: randomUUID(), cursor: 0, changes }))
        .body;
    },

    /** Every record of `kind` that a new device would hold, oldest write first. */
    async pullRecords(kind: string): Promise<SyncRow[]> {
      const rows = new Map<string, SyncRow>();
      let page: Pick<SyncResponse, 'cursor' | 'more' | 'rows'> = {
        cursor: 0,
        more: true,
        rows: [],
      };
      while (page.more) {
        page = (
          await post<SyncResponse>('/sync', {
            deviceId: 'reader',
            cursor: page.cursor,
            changes: [],
          })
        ).body;
        for (const row of page.rows) if (row.kind === kind) rows.set(row.id, row);
      }
      return [...rows.values()].filter((row) => row.data !== null);
    },
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;
