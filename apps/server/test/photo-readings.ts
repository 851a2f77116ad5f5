import { createHash } from 'node:crypto';
import type { PhotoKind } from '@fsf/contract/images';
import type { ReadingOfKind } from '@fsf/contract/readings';
import { createPhotoAnalyzer, type PhotoAnalyzer } from '@fsf/vision/photo-analyzer';
import { assert } from 'vitest';
import type { TestSeeker } from './test-server';

/** The real pool, which analyzes each distinct photo once. */
export function createMemoizedAnalyzer(): PhotoAnalyzer {
  const analyzer = createPhotoAnalyzer();
  const results = new Map();
  return {
    close: analyzer.close,
    analyzePhoto(subject, jpeg) {
      const key = createHash('sha256').update(subject).update(jpeg).digest('hex');
      if (!results.has(key)) results.set(key, analyzer.analyzePhoto(subject, jpeg));
      return results.get(key);
    },
  };
}

export async function uploadPhoto(seeker: TestSeeker, jpeg: Buffer): Promise<string> {
  const { status, body } = await seeker.uploadImage(jpeg);
  assert(status === 200, JSON.stringify(body));
  return body.id;
}

/** Requests a reading that must succeed, and returns its record. */
export async function createPhotoReading<Kind extends PhotoKind>(
  seeker: TestSeeker,
  kind: Kind,
  imageRef: string,
  inputs: object = {},
) {
  const { body } = await seeker.requestReading({ kind, imageRef, inputs });
  assert(body.status === 'done', JSON.stringify(body));
  return { id: body.record.id, ...(body.record.data as Required<ReadingOfKind<Kind>>) };
}

export function deleteReading(seeker: TestSeeker, id: string) {
  return seeker.pushRows([{ kind: 'reading', id, data: null }]);
}
