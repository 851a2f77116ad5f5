import { useEffect, useState } from 'react';
import * as z from 'zod';

import type { CacheStore } from './cache-store';
import { useClient } from './client-context';

const spreadDrawSchema = z.object({
  /** The idempotency key of the reading of these cards. */
  readingId: z.uuid(),
  cardNumbers: z.array(z.int()),
  /** Position indexes, in the order in which the seeker turned them. */
  turnedIndexes: z.array(z.int()),
});
export type SpreadDraw = z.infer<typeof spreadDrawSchema>;

const spreadDraftSchema = z.object({ question: z.string(), draw: spreadDrawSchema.optional() });
type SpreadDraft = z.infer<typeof spreadDraftSchema>;

const getCacheKey = (spreadId: string) => `spreadDraft:${spreadId}`;

/** A spread in progress. It is stored on the device, so it survives a restart. */
export function useSpreadDraft(spreadId: string) {
  const { cache } = useClient();
  const cacheKey = getCacheKey(spreadId);
  const [draft, setDraft] = useState<SpreadDraft>(
    () => cache.getValue(cacheKey, spreadDraftSchema) ?? { question: '' },
  );

  return {
    draft,
    saveDraft: (nextDraft: SpreadDraft) => {
      setDraft(nextDraft);
      void cache.setValue(cacheKey, nextDraft);
    },
  };
}

/** Deletes the draft of `spreadId` if its cards belong to `readingId`. */
export async function deleteDraftOfReading(
  cache: CacheStore,
  spreadId: string,
  readingId: string,
): Promise<void> {
  const draft = cache.getValue(getCacheKey(spreadId), spreadDraftSchema);
  if (draft?.draw?.readingId === readingId) await cache.deleteValue(getCacheKey(spreadId));
}

/** Ends a spread in progress once its reading is shown, from whichever screen it was opened. */
export function useFinishSpreadDraft(spreadId: string, readingId: string): void {
  const { cache } = useClient();
  useEffect(
    () => void deleteDraftOfReading(cache, spreadId, readingId),
    [cache, spreadId, readingId],
  );
}
