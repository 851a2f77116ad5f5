import { createContext, use } from 'react';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 760;

interface Display {
  /** `narrow` is a small phone, and `wide` a tablet or a desktop window. */
  sizeClass: 'narrow' | 'regular' | 'wide';
  /** The text size that the user chose on the phone or in the browser. The default is 1. */
  fontScale: number;
  /** The part of `fontScale` that the platform does not apply to text by itself. */
  browserFontScale: number;
}

/** Every Text reads this. With `useWindowDimensions`, each would add a listener of its own. */
export const DisplayContext = createContext<Display>({
  sizeClass: 'regular',
  fontScale: 1,
  browserFontScale: 1,
});

export function getSizeClass(windowWidth: number): Display['sizeClass'] {
  if (windowWidth < MIN_REGULAR_WIDTH) return 'narrow';
  return windowWidth < MIN_WIDE_WIDTH ? 'regular' : 'wide';
}

export function useDisplay(): Display {
  return use(DisplayContext);
}
