import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** No event reports a change of the setting, but it resizes an element that is sized in rem. */
function subscribeToFontSize(onChange: () => void) {
  if (Platform.OS !== 'web') return () => {};

  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position: fixed; width: 1rem';
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

function getFontScale(): number {
  if (Platform.OS !== 'web') return 1;
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

/**
 * The browser's font size setting, which react-native-web ignores because it sizes text in pixels.
 * On a phone it is 1, because the system scales text itself.
 */
export function useBrowserFontScale(): number {
  return useSyncExternalStore(subscribeToFontSize, getFontScale);
}
