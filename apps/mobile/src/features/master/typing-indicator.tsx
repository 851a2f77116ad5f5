import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { Row } from '../../ui/row';
import { RADII, useTheme } from '../../ui/theme';
import { HAS_NATIVE_DRIVER } from '../../ui/use-entrance';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { MasterTurn } from './master-turn';

const CYCLE_MS = 1200;
/** Each dot's opacity at the start and after each third of a cycle. */
const DOT_OPACITIES = [
  [1, 0.3, 0.6, 1],
  [0.6, 1, 0.3, 0.6],
  [0.3, 0.6, 1, 0.3],
];

export function TypingIndicator() {
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReducedMotion) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 3,
        duration: CYCLE_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isReducedMotion]);

  return (
    <MasterTurn>
      <Row
        accessible
        role="progressbar"
        aria-label="The master is writing"
        gap="xs"
        style={styles.dots}
      >
        {DOT_OPACITIES.map((outputRange, index) => (
          <Animated.View
            key={index}
            style={[
              styles.dot,
              {
                backgroundColor: colors.secondary,
                opacity: progress.interpolate({ inputRange: [0, 1, 2, 3], outputRange }),
              },
            ]}
          />
        ))}
      </Row>
    </MasterTurn>
  );
}

const styles = StyleSheet.create({
  dots: { height: 28 },
  dot: { width: 7, height: 7, borderRadius: RADII.round },
});
