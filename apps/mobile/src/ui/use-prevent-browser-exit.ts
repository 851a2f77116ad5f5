import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

function isBackward({ navigationType, destination }: NavigateEvent): boolean {
  const currentIndex = window.navigation.currentEntry?.index ?? 0;
  return navigationType === 'traverse' && destination.index < currentIndex;
}

/**
 * The browser's own Back, reload and close bypass `usePreventRemove`. For Back, `onBlocked` receives
 * a function that continues; for the others, the browser asks by itself. Forward only covers the
 * screen, so it is not blocked.
 */
export function usePreventBrowserExit(
  isEnabled: boolean,
  onBlocked: (blockedExit: { resume: () => void }) => void,
) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || !isEnabled) return;

      const listeners = new AbortController();
      const options = { signal: listeners.signal };

      function blockTraversal(event: NavigateEvent) {
        if (!isBackward(event) || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        onBlocked({
          resume() {
            listeners.abort();
            window.navigation.traverseTo(event.destination.key);
          },
        });
      }

      window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
      if ('navigation' in window)
        window.navigation.addEventListener('navigate', blockTraversal, options);
      return () => listeners.abort();
    }, [isEnabled, onBlocked]),
  );
}
