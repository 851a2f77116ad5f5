import { Stack } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { subscribe } from 'valtio';

import type { Client } from '../data/client-context';
import { useStackOptions } from '../ui/use-stack-options';

function getSessionStage(client: Client | undefined) {
  if (!client?.session.account) return 'guest';
  if (client.session.profile) return 'seeker';
  // Only a finished pull shows that the account has no profile.
  return client.sync.state.hasCompleted ? 'profileSetup' : 'firstSync';
}

function useSessionStage(client: Client | undefined) {
  const subscribeToStage = useCallback(
    (onChange: () => void) => {
      const states = client ? [client.session, client.sync.state] : [];
      const unsubscribers = states.map((state) => subscribe(state, onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [client],
  );
  return useSyncExternalStore(subscribeToStage, () => getSessionStage(client));
}

function MountListener({ onMount, children }: { onMount: () => void; children: ReactNode }) {
  useEffect(() => {
    // An effect can run in the task that mounts the screen. A timer waits for that task to end.
    const timer = setTimeout(onMount);
    return () => clearTimeout(timer);
  }, [onMount]);
  return children;
}

type Props = { client: Client | undefined; onScreenMount: () => void };

/** When a guard closes the current screen, the router opens the first screen that is allowed. */
export function RootNavigator({ client, onScreenMount }: Props) {
  const stage = useSessionStage(client);
  const screenOptions = useStackOptions();

  return (
    <Stack
      screenOptions={screenOptions}
      screenLayout={({ children }) => (
        <MountListener onMount={onScreenMount}>{children}</MountListener>
      )}
    >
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
