import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { OracleCard, OracleCardBack } from './oracle-card';
import { HAS_NATIVE_DRIVER } from './use-entrance';
import { REDUCED_MOTION_FADE_MS, useReducedMotion } from './use-reduced-motion';

const FLIP_MS = 400;
const LINE_MS = 90;
const LINE_COUNT = 6;

type Props = { number: number; width: number; isFaceUp: boolean };

/** When `isFaceUp` becomes true, the card turns and its lines appear from the bottom up. */
export function FlipCard({ number, width, isFaceUp }: Props) {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isFaceUp ? 1 : 0));
  const [visibleLineCount] = useState(() => new Animated.Value(isFaceUp ? LINE_COUNT : 0));

  const wasFaceUp = useRef(isFaceUp);

  useEffect(() => {
    if (wasFaceUp.current === isFaceUp) return;
    wasFaceUp.current = isFaceUp;
    Animated.sequence([
      Animated.timing(progress, {
        toValue: isFaceUp ? 1 : 0,
        duration: isReducedMotion ? REDUCED_MOTION_FADE_MS : FLIP_MS,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
      Animated.timing(visibleLineCount, {
        toValue: isFaceUp ? LINE_COUNT : 0,
        duration: LINE_COUNT * LINE_MS,
        easing: Easing.linear,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    ]).start();
  }, [isFaceUp, isReducedMotion, progress, visibleLineCount]);

  function getSideStyle([startOpacity, endOpacity]: [number, number], angles: [string, string]) {
    if (isReducedMotion) {
      return {
        opacity: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [startOpacity, endOpacity],
        }),
      };
    }
    return {
      // The sides swap while the card is edge-on.
      opacity: progress.interpolate({
        inputRange: [0.499, 0.5],
        outputRange: [startOpacity, endOpacity],
        extrapolate: 'clamp',
      }),
      transform: [
        { perspective: width * 5 },
        { rotateY: progress.interpolate({ inputRange: [0, 1], outputRange: angles }) },
      ],
    };
  }

  return (
    <View>
      <Animated.View style={getSideStyle([1, 0], ['0deg', '180deg'])}>
        <OracleCardBack width={width} />
      </Animated.View>
      <Animated.View
        aria-hidden={!isFaceUp}
        style={[StyleSheet.absoluteFill, getSideStyle([0, 1], ['-180deg', '0deg'])]}
      >
        <OracleCard
          number={number}
          width={width}
          visibleLineCount={isReducedMotion ? undefined : visibleLineCount}
        />
      </Animated.View>
    </View>
  );
}
