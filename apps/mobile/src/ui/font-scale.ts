import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { useDisplay } from './display';

const MAX_ICON_SCALE = 1.35;

export function useFontScale(): number {
  return useDisplay().fontScale;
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
  const scale = Math.min(useDisplay().browserFontScale, maxScale ?? Infinity);
  if (scale === 1) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
