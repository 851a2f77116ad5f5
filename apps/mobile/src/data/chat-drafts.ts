import * as z from 'zod';

import { useCachedValue } from './cached-value';
import type { OutgoingMessage } from './chat';
import { useClient } from './client-context';

const DRAFT_KEY = 'chatDraft';
const UNSENT_KEY = 'chatUnsent';

const draftSchema = z.string();
const unsentSchema = z.array(z.object({ id: z.string(), text: z.string(), createdAt: z.string() }));

export function useChatDraft(): string {
  return useCachedValue(DRAFT_KEY, draftSchema) ?? '';
}

/** Messages that the server has not confirmed. They are sent again only when the seeker asks. */
export function useUnsentMessages() {
  return useCachedValue(UNSENT_KEY, unsentSchema);
}

/** Writes what a seeker has typed to this device, so that it survives a restart. */
export function useChatDraftWriter() {
  const { cache } = useClient();
  const listOtherUnsent = (id: string) =>
    (cache.getValue(UNSENT_KEY, unsentSchema) ?? []).filter((message) => message.id !== id);

  return {
    getDraft: () => cache.getValue(DRAFT_KEY, draftSchema) ?? '',
    setDraft: (text: string) => void cache.setValue(DRAFT_KEY, text),
    addUnsent: (message: OutgoingMessage) => {
      const unsent = { ...message, createdAt: new Date().toISOString() };
      void cache.setValue(UNSENT_KEY, [...listOtherUnsent(message.id), unsent]);
    },
    removeUnsent: (id: string) => void cache.setValue(UNSENT_KEY, listOtherUnsent(id)),
  };
}
