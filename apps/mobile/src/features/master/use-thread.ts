import type { ChatMessage } from '@fsf/contract/chat';
import { useEffect, useMemo } from 'react';

import { useChatDraftWriter, useUnsentMessages } from '../../data/chat-drafts';
import { getLocalDate } from '../../data/local-date';
import { usePagedRecords } from '../../data/records';

export type ThreadMessage = { id: string; data: ChatMessage };

export function getMessageDate({ data }: ThreadMessage): string {
  return getLocalDate(new Date(data.createdAt));
}

/** The loaded pages and this device's unsent messages, newest first. */
export function useThread(sendingId: string | undefined) {
  const { records, ...paging } = usePagedRecords('chatMessage');
  const unsentMessages = useUnsentMessages();
  const { removeUnsent } = useChatDraftWriter();

  // A message is confirmed by its response or, if that was lost, by a later sync.
  const confirmedId = unsentMessages?.find(({ id }) =>
    records.some((record) => record.id === id && record.data.status === 'sent'),
  )?.id;
  useEffect(() => {
    if (confirmedId) removeUnsent(confirmedId);
  }, [confirmedId, removeUnsent]);

  const messages = useMemo(() => {
    const unsent = (unsentMessages ?? [])
      .filter(({ id }) => !records.some((record) => record.id === id))
      .map(({ id, ...fields }): ThreadMessage => ({
        id,
        data: { role: 'user', status: 'failed', ...fields },
      }));
    // The message being sent is the newest, whatever the device's clock says.
    const getSortKey = ({ id, data }: ThreadMessage) =>
      id === sendingId && data.status === 'failed' ? Infinity : Date.parse(data.createdAt);
    return [...unsent, ...records].sort((first, second) => getSortKey(second) - getSortKey(first));
  }, [records, unsentMessages, sendingId]);

  return { messages, ...paging };
}
