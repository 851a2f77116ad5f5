import { IMAGE_FIELD_NAME, uploadResponseSchema } from '@fsf/contract/images';
import * as z from 'zod';

import type { Photos } from '../device/photos';
import type { Api } from './api';
import { createDownloadTransport, createTransport } from './transport';

/** Enough for a megabyte on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

/** Resolves to the photo's `imageRef`. */
export async function uploadPhoto(
  api: Api,
  photos: Photos,
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const transport = createTransport(TRANSFER_TIMEOUT_MS, async (url, headers, signal) => {
    const upload = { uri, url, headers, signal, onProgress, fieldName: IMAGE_FIELD_NAME };
    const { status, body } = await photos.uploadPhoto(upload);
    return { status, body: JSON.parse(body) as unknown };
  });
  const { id } = await api.requestWithTransport('/images', transport, uploadResponseSchema);
  return id;
}

export function downloadPhoto(api: Api, imageRef: string): Promise<ArrayBuffer> {
  const transport = createDownloadTransport(TRANSFER_TIMEOUT_MS, (response) =>
    response.arrayBuffer(),
  );
  return api.requestWithTransport(`/images/${imageRef}`, transport, z.custom<ArrayBuffer>());
}
