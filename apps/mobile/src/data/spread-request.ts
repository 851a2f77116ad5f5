import type { ReadingOfKind } from '@fsf/contract/readings';
import { useMutation } from '@tanstack/react-query';

import { ApiError } from './api-error';
import { useEnsureConsent } from './consents';
import { useRequestReading } from './readings';

type SpreadRequest = Pick<ReadingOfKind<'spread'>, 'spreadId' | 'cardNumbers' | 'inputs'> & {
  readingId: string;
};

/** Requests the interpretation of drawn cards. The same `readingId` makes it a retry. */
export function useSpreadRequest() {
  const ensureConsent = useEnsureConsent();
  const requestReading = useRequestReading();

  return useMutation({
    mutationFn: async ({ readingId, spreadId, cardNumbers, inputs }: SpreadRequest) => {
      if (!(await ensureConsent('ai'))) {
        throw new ApiError(
          'ai_consent_required',
          'A spread is written by AI, which needs your permission.',
        );
      }
      await requestReading({ kind: 'spread', spreadId, cardNumbers, inputs }, readingId);
    },
  });
}
