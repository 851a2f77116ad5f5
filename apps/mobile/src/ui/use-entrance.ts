import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { REDUCED_MOTION_FADE_MS, useReducedMotion } from './use-reduced-motion';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

type Entrance = {
  durationMs: number;
  delayMs?: number;
  /** The distance below its final position at which the view starts. */
  offset: number;
  isEnabled?: boolean;
};

/** Returns an animated style that raises and fades in a view on mount. Reduced motion only fades. */
export function useEntrance({ durationMs, delayMs = 0, offset, isEnabled = true }: Entrance) {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isEnabled ? 0 : 1));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isReducedMotion ? REDUCED_MOTION_FADE_MS : durationMs,
      delay: isReducedMotion ? 0 : delayMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, isReducedMotion, durationMs, delayMs]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isReducedMotion ? 0 : offset, 0],
  });
  return { opacity: progress, transform: [{ translateY }] };
}
