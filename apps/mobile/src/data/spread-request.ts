import type { ReadingOfKind } from '@fsf/contract/readings';
import { useMutation } from '@tanstack/react-query';

import { useClient } from './client-context';
import { useRequireConsent } from './consents';
import { useRequestReading } from './readings';
import { createRecordQuery } from './record-queries';

type SpreadRequest = Pick<ReadingOfKind<'spread'>, 'spreadId' | 'cardNumbers' | 'inputs'> & {
  readingId: string;
};

/** Requests the interpretation of drawn cards. The same `readingId` makes it a retry. */
export function useSpreadRequest() {
  const { queryClient, records } = useClient();
  const requireConsent = useRequireConsent();
  const requestReading = useRequestReading();

  return useMutation({
    mutationFn: async ({ readingId, spreadId, cardNumbers, inputs }: SpreadRequest) => {
      // A resumed draw may be read already, and then opens without a connection.
      const stored = await queryClient.fetchQuery(createRecordQuery(records, 'reading', readingId));
      if (stored?.status === 'done') return;

      await requireConsent('ai');
      await requestReading({ kind: 'spread', spreadId, cardNumbers, inputs }, readingId);
    },
  });
}
