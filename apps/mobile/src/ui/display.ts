import { createContext, use } from 'react';

import { MAX_CONTENT_WIDTH, SIDE_DOCK_WIDTH } from './theme';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 760;
export const TWO_COLUMN_WIDTH = MAX_CONTENT_WIDTH + SIDE_DOCK_WIDTH;

interface Display {
  /** `narrow` is a small phone, and `wide` a tablet or a desktop window. */
  sizeClass: 'narrow' | 'regular' | 'wide';
  /** Whether a screen's dock fits beside its content. */
  hasSideDock: boolean;
  /** The text size that the user chose on the phone or in the browser. The default is 1. */
  fontScale: number;
  /** The part of `fontScale` that the platform does not apply to text by itself. */
  browserFontScale: number;
}

/** Every Text reads this. With `useWindowDimensions`, each would add a listener of its own. */
export const DisplayContext = createContext<Display>({
  sizeClass: 'regular',
  hasSideDock: false,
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
