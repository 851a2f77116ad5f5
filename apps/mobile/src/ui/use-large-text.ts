import { useFontScale } from './font-scale';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system text size leaves no room for columns. */
export function useLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
