import { IMAGE_FIELD_NAME, uploadResponseSchema } from '@fsf/contract/images';
import * as z from 'zod';

import type { Photos } from '../device/photos';
import type { Api, Transport } from './api';
import { createTransportError } from './api-error';

/** Enough for a megabyte on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

type Transfer = (...args: [...Parameters<Transport>, signal: AbortSignal]) => ReturnType<Transport>;

function createTransport(transfer: Transfer): Transport {
  return async (url, headers) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
    try {
      return await transfer(url, headers, controller.signal);
    } catch {
      throw createTransportError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Resolves to the photo's `imageRef`. */
export async function uploadPhoto(
  api: Api,
  photos: Photos,
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const transport = createTransport(async (url, headers, signal) => {
    const upload = { uri, url, headers, signal, onProgress, fieldName: IMAGE_FIELD_NAME };
    const { status, body } = await photos.uploadPhoto(upload);
    return { status, body: JSON.parse(body) as unknown };
  });
  const { id } = await api.requestWithTransport('/images', transport, uploadResponseSchema);
  return id;
}

export function downloadPhoto(api: Api, imageRef: string): Promise<ArrayBuffer> {
  const transport = createTransport(async (url, headers, signal) => {
    const response = await fetch(url, { headers, signal });
    const body: unknown = await (response.ok ? response.arrayBuffer() : response.json());
    return { status: response.status, body };
  });
  return api.requestWithTransport(`/images/${imageRef}`, transport, z.custom<ArrayBuffer>());
}
