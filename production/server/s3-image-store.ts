import type { ImageStore } from '@fsf/server/services';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';

import type { S3Settings } from './settings';

const REQUEST_TIMEOUT_MS = 15_000;
const MARKER_PREFIX = 'markers/';

const listingSchema = z.object({
  ListBucketResult: z.object({
    IsTruncated: z.boolean(),
    Contents: z.array(z.object({ Key: z.string() })).default([]),
  }),
});
const errorSchema = z.object({ Error: z.object({ Code: z.string() }) });

function parseXml(body: Buffer): unknown {
  return new XMLParser({ isArray: (tagName) => tagName === 'Contents' }).parse(body);
}

function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

function getImageKey(userId: string, imageId: string): string {
  return `${getUserPrefix(userId)}${imageId}.jpg`;
}

export function createS3ImageStore(settings: S3Settings): ImageStore {
  const client = new AwsClient({
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    service: 's3',
    retries: 2,
  });
  const baseUrl = settings.S3_BUCKET_URL.replace(/\/$/, '');

  /** Resolves to the response body, or to undefined if the key does not exist. */
  async function sendRequest(method: string, path: string, init?: RequestInit) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${baseUrl}/${path}`, { method, signal, ...init });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;

    const errorCode = errorSchema.safeParse(parseXml(body)).data?.Error.Code;
    if (errorCode === 'NoSuchKey') return undefined;
    throw new Error(`S3 ${method} failed with status ${response.status} and code ${errorCode}`);
  }

  /** Resolves to at most 1,000 keys, in ascending order. */
  async function listKeys(prefix: string, afterName = '') {
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    if (afterName) query.set('start-after', `${prefix}${afterName}`);
    const body = await sendRequest('GET', `?${query.toString()}`);
    const listing = listingSchema.parse(body && parseXml(body)).ListBucketResult;
    return { keys: listing.Contents.map(({ Key }) => Key), isTruncated: listing.IsTruncated };
  }

  async function deleteUserImages(userId: string): Promise<void> {
    const { keys, isTruncated } = await listKeys(getUserPrefix(userId));
    for (const key of keys) await sendRequest('DELETE', key);
    if (isTruncated) await deleteUserImages(userId);
  }

  return {
    async putImage(userId, imageId, jpeg) {
      await sendRequest('PUT', getImageKey(userId, imageId), {
        headers: { 'content-type': 'image/jpeg' },
        body: new Uint8Array(jpeg),
      });
    },
    getImage: (userId, imageId) => sendRequest('GET', getImageKey(userId, imageId)),
    async deleteImage(userId, imageId) {
      await sendRequest('DELETE', getImageKey(userId, imageId));
    },
    deleteUserImages,
    async putMarker(name) {
      await sendRequest('PUT', `${MARKER_PREFIX}${name}`);
    },
    async listMarkers(afterName) {
      const { keys } = await listKeys(MARKER_PREFIX, afterName);
      // A console or a copy tool may have stored the prefix itself as a key, whose name is empty.
      return keys.map((key) => key.slice(MARKER_PREFIX.length)).filter(Boolean);
    },
    async deleteMarker(name) {
      await sendRequest('DELETE', `${MARKER_PREFIX}${name}`);
    },
  };
}
