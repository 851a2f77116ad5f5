import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLL_THROTTLE_MS = 16;

/** Tracks whether content has scrolled under the header. Spread `scrollProps` on the scroll view. */
export function useScrollEdge() {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsScrolled(nativeEvent.contentOffset.y > 0);

  return { isScrolled, scrollProps: { onScroll, scrollEventThrottle: SCROLL_THROTTLE_MS } };
}
