import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const APP_NAME = 'Feng Shui Fortune';

/** Names the browser's tab and history entry when the screen gains focus. */
export function usePageTitle(title: string | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || !title) return;

      const pageTitle = `${title} · ${APP_NAME}`;
      document.title = pageTitle;
      return () => {
        // The next screen may already have set its own title.
        if (document.title === pageTitle) document.title = APP_NAME;
      };
    }, [title]),
  );
}
