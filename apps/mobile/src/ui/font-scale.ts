import { useSyncExternalStore } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const MAX_ICON_SCALE = 1.35;

// react-native-web reports a `fontScale` of 1 and sizes text in pixels, so it ignores the browser's
// font size setting. On a phone this stays 1, because the system scales text itself.
let browserFontScale = 1;
const listeners = new Set<() => void>();

/** No event reports a change of the setting, but it resizes an element that is sized in rem. */
function observeBrowserFontSize() {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position: fixed; width: 1rem';

  function updateScale() {
    browserFontScale = probe.offsetWidth / DEFAULT_BROWSER_FONT_SIZE;
    listeners.forEach((listener) => listener());
  }

  updateScale();
  new ResizeObserver(updateScale).observe(probe);
}

if (Platform.OS === 'web') observeBrowserFontSize();

function subscribeToBrowserFontScale(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useBrowserFontScale(): number {
  return useSyncExternalStore(subscribeToBrowserFontScale, () => browserFontScale);
}

/** The text size that the user chose on the phone or in the browser. The default is 1. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useBrowserFontScale();
}

/** Icons grow with the text beside them, but must still fit inside a touch target. */
export function useIconSize(size: number): number {
  return size * Math.min(useFontScale(), MAX_ICON_SCALE);
}

/** Applies the browser's text size to `style`, up to `maxScale`. A phone gets `style` unchanged. */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  maxScale?: number | null,
): StyleProp<TextStyle> {
  const scale = Math.min(useBrowserFontScale(), maxScale ?? Infinity);
  if (scale === 1) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
