import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useRequireConsent } from '../../data/consents';
import { useRequestReading } from '../../data/readings';
import { usePagedRecords } from '../../data/records';
import { showErrorToast } from '../../error-toast';
import { Button } from '../../ui/button';
import { BookmarkIcon, CheckIcon } from '../../ui/icons';
import { showToast } from '../../ui/toast';

/** Saves or opens the summary of the reply made at `repliedAt`. Key it by that reply. */
export function SaveSummaryButton({ repliedAt }: { repliedAt: string }) {
  const router = useRouter();
  const requireConsent = useRequireConsent();
  const requestReading = useRequestReading();
  const [readingId] = useState(randomUUID);
  const summary = usePagedRecords('reading', 'chat_summary').records.find(
    ({ data }) => data.status === 'done' && data.createdAt >= repliedAt,
  );
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await requireConsent('ai');
      await requestReading({ kind: 'chat_summary', inputs: {} }, readingId);
    },
    onSuccess: () => showToast('Summary saved to History'),
    onError: showErrorToast,
  });

  return summary ? (
    <Button
      label="Open summary"
      variant="text"
      icon={CheckIcon}
      onPress={() => router.push(`/readings/${summary.id}`)}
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
