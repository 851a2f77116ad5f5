import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system text size leaves no room for columns. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
