import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { HAS_NATIVE_DRIVER } from './use-entrance';
import { useReducedMotion } from './use-reduced-motion';

/** Runs linearly from 0 to 1 every `durationMs`. With reduced motion it does not move. */
export function useLoopProgress(durationMs: number): Animated.Value {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReducedMotion) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs, isReducedMotion]);

  return progress;
}
