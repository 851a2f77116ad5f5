import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useEnsureConsent } from '../../data/consents';
import { useRequestReading } from '../../data/readings';
import { showErrorToast } from '../../error-toast';
import { Button } from '../../ui/button';
import { BookmarkIcon, CheckIcon } from '../../ui/icons';
import { showToast } from '../../ui/toast';

/** Saves one summary. Key it by the latest reply, since each new reply allows another. */
export function SaveSummaryButton() {
  const router = useRouter();
  const ensureConsent = useEnsureConsent();
  const requestReading = useRequestReading();
  const [readingId] = useState(randomUUID);
  const {
    mutate,
    isPending,
    data: isSaved,
  } = useMutation({
    mutationFn: async () => {
      if (!(await ensureConsent('ai'))) return false;
      await requestReading({ kind: 'chat_summary', inputs: {} }, readingId);
      showToast('Summary saved to History');
      return true;
    },
    onError: showErrorToast,
  });

  return isSaved ? (
    <Button
      label="Open summary"
      variant="text"
      icon={CheckIcon}
      onPress={() => router.push(`/readings/${readingId}`)}
    />
  ) : (
    <Button
      label="Save summary"
      variant="text"
      icon={BookmarkIcon}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
