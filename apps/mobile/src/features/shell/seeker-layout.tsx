import { deriveChart } from '@fsf/metaphysics';
import { Stack } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useClient, useSession } from '../../data/client-context';
import { usePhotoCachePruning } from '../../data/photo-cache';
import { prefetchRecordLists } from '../../data/record-queries';
import { SeekerContext } from '../../data/seeker';
import { useStackOptions } from '../../ui/use-stack-options';
import { ConsentPromptProvider } from './consent-prompt-provider';
import { ErrorScreen } from './error-screen';
import { RejectedEditsSheet } from './rejected-edits-sheet';
import { ReminderScheduler } from './reminder-scheduler';

export function SeekerLayout() {
  const { queryClient, records } = useClient();
  const { account, profile } = useSession();
  const seeker = useMemo(
    () =>
      account &&
      profile && { userId: account.userId, account, profile, chart: deriveChart(profile) },
    [account, profile],
  );
  useEffect(() => prefetchRecordLists(queryClient, records), [queryClient, records]);
  usePhotoCachePruning();
  const stackOptions = useStackOptions();

  // The session ends one render before the root navigator removes this layout.
  if (!seeker) return null;

  return (
    <SeekerContext value={seeker}>
      <ConsentPromptProvider>
        <Stack screenOptions={stackOptions} unstable_screenErrorBoundary={ErrorScreen}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </ConsentPromptProvider>
      <RejectedEditsSheet />
      <ReminderScheduler />
    </SeekerContext>
  );
}
