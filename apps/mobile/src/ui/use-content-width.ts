import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from './theme';

/** The width between a screen's gutters. Unlike a measured width, it is known on the first render. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}
