import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SPACING } from './theme';

const SCROLL_THROTTLE_MS = 16;

/** Whether content continues under the header and under the footer. */
export type ScrollEdges = { hasContentAbove?: boolean; hasContentBelow?: boolean };

/** Spread the returned `scrollProps` on the scroll view to track. */
export function useScrollEdges() {
  const metrics = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(change: Partial<typeof metrics.current>) {
    metrics.current = { ...metrics.current, ...change };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setHasContentAbove(offset > 0);
    // The content ends in padding, which does not count.
    setHasContentBelow(contentHeight - viewportHeight - offset > SPACING.xl);
  }

  const scrollProps = {
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  } satisfies ScrollViewProps;

  return { edges: { hasContentAbove, hasContentBelow }, scrollProps };
}
