import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/**
 * The browser's own Back, Forward, reload and close bypass `usePreventRemove`. For the first two,
 * `onBlocked` receives a function that continues; for the others, the browser asks by itself.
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
        if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable)
          return;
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
