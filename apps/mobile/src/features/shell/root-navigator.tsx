import { Stack } from 'expo-router';

import { useSession, useSyncState } from '../../data/client-context';
import { useSyncTriggers } from '../../data/sync-triggers';

function useSessionStage() {
  const { account, profile } = useSession();
  const syncState = useSyncState();
  if (!account) return 'guest';
  if (profile) return 'seeker';
  // Only a finished pull shows that the account has no profile.
  return syncState.hasCompleted ? 'profileSetup' : 'firstSync';
}

/** When a guard closes the current screen, the router opens the first screen that is allowed. */
export function RootNavigator() {
  const stage = useSessionStage();
  useSyncTriggers();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'seeker'}>
        <Stack.Screen name="(seeker)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'guest'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="preview" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'firstSync'}>
        <Stack.Screen name="first-sync" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'profileSetup'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'guest'}>
        <Stack.Screen name="settings/delete-account" />
      </Stack.Protected>
    </Stack>
  );
}
